import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js'

import { BackupError } from '../BackupError'
import { createJsonScanner } from './createJsonScanner'
import { parseJsonBytes } from './parseJsonBytes'

const UTF8_BOM_LENGTH = 3
// Above what the largest valid backup holds. It bounds the memory that an unrelated JSON file can take.
const MAX_ENTRY_COUNT = 1_000_000

/** Returns the value in a byte `range` of `file`. */
export const readJsonValue = (file, range) => parseJsonBytes(file.readBytes(range.offset, range.length))

/**
 * Scans the JSON object in `file` once, so that its values can be read one at a time and in any order. Returns a Map
 * from each key to `{ elements }` (an array of byte ranges), `{ members }` (a Map of byte ranges) or `{ range }`.
 */
export async function indexJsonFile(file, tracker) {
  const bomEncoding = getBOMEncoding(file.readBytes(0, UTF8_BOM_LENGTH))
  if (bomEncoding && bomEncoding !== 'utf-8') throw new BackupError('wrongEncoding', `The encoding is ${bomEncoding}`)

  const scanner = createJsonScanner(file, bomEncoding ? UTF8_BOM_LENGTH : 0)
  let entryCount = 0

  async function scanEntries(closingBracket, scanEntry) {
    if (scanner.accept(closingBracket)) return
    do {
      if (++entryCount > MAX_ENTRY_COUNT) throw new BackupError('foreign', `More than ${MAX_ENTRY_COUNT} entries`)
      await scanEntry()
      await tracker.report('checking', scanner.getOffset(), file.size)
    } while (scanner.accept(','))
    scanner.expect(closingBracket)
  }

  async function scanMembers(scanValue) {
    const members = new Map()
    await scanEntries('}', async () => {
      const key = readJsonValue(file, scanner.skipValue())
      if (typeof key !== 'string') throw new BackupError('damaged', `The key ${key} is not a string`)
      scanner.expect(':')
      members.set(key, await scanValue())
    })
    return members
  }

  async function scanTopLevelValue() {
    if (scanner.accept('{')) return { members: await scanMembers(scanner.skipValue) }
    if (!scanner.accept('[')) return { range: scanner.skipValue() }

    const elements = []
    await scanEntries(']', () => elements.push(scanner.skipValue()))
    return { elements }
  }

  if (!scanner.accept('{')) throw new BackupError('foreign', 'The file is not a JSON object')
  const index = await scanMembers(scanTopLevelValue)
  scanner.expectEnd()
  return index
}
