import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

import { BackupError } from '../BackupError'

// Replacement characters would silently change the user's text, so invalid UTF-8 is an error.
const decoder = new TextDecoder('utf-8', { fatal: true })

/** Parses UTF-8 JSON, with or without a byte order mark. */
export function parseJsonBytes(bytes) {
  try {
    return JSON.parse(decoder.decode(bytes))
  } catch (cause) {
    throw new BackupError(cause.name === 'SyntaxError' ? 'damaged' : 'wrongEncoding', cause.message, { cause })
  }
}
