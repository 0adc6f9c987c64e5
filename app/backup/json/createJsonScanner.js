import { BackupError } from '../BackupError'
import { checkEntrySize } from '../limitChecks'

const CHUNK_BYTES = 256 * 1024

const getCodes = characters => [...characters].map(character => character.charCodeAt(0))
const [QUOTE, BACKSLASH] = getCodes('"\\')
const WHITESPACE = new Set(getCodes(' \t\r\n'))
const OPENING_BRACKETS = new Set(getCodes('[{'))
const CLOSING_BRACKETS = new Set(getCodes(']}'))
const VALUE_TERMINATORS = new Set(getCodes(',:]}'))

/**
 * Returns a cursor that finds the boundaries of JSON values in `file` from `startOffset` on, and leaves their syntax
 * to JSON.parse. Unlike a streaming parser it skips a string with one native search, and images are strings.
 */
export function createJsonScanner(file, startOffset) {
  let offset = startOffset
  let chunk = new Uint8Array()
  let chunkOffset = 0

  function getByte(byteOffset) {
    if (byteOffset < chunkOffset || byteOffset >= chunkOffset + chunk.length) {
      chunk = file.readBytes(byteOffset, CHUNK_BYTES)
      chunkOffset = byteOffset
      if (chunk.length === 0) throw new BackupError('truncated', `The JSON ends at offset ${byteOffset}`)
    }
    return chunk[byteOffset - chunkOffset]
  }

  function findQuote(fromOffset) {
    for (let searchOffset = fromOffset; ; searchOffset = chunkOffset + chunk.length) {
      getByte(searchOffset)
      const index = chunk.indexOf(QUOTE, searchOffset - chunkOffset)
      if (index >= 0) return chunkOffset + index
    }
  }

  function isEscaped(quoteOffset) {
    let backslashCount = 0
    while (getByte(quoteOffset - backslashCount - 1) === BACKSLASH) backslashCount++
    return backslashCount % 2 === 1
  }

  function moveToClosingQuote() {
    do offset = findQuote(offset + 1)
    while (isEscaped(offset))
  }

  function skipWhitespace() {
    while (offset < file.size && WHITESPACE.has(getByte(offset))) offset++
  }

  /** Moves past the next character if it is `character`, and returns whether it was. */
  function accept(character) {
    skipWhitespace()
    const isMatch = getByte(offset) === character.charCodeAt(0)
    if (isMatch) offset++
    return isMatch
  }

  function expect(character) {
    if (!accept(character)) throw new BackupError('damaged', `Expected ${character} at offset ${offset}`)
  }

  function expectEnd() {
    skipWhitespace()
    if (offset < file.size) throw new BackupError('damaged', `Unexpected content at offset ${offset}`)
  }

  /** Moves past one value and returns its byte range, `{ offset, length }`. */
  function skipValue() {
    const valueOffset = offset
    let depth = 0
    for (let byte = getByte(offset); depth > 0 || !VALUE_TERMINATORS.has(byte); byte = getByte(++offset)) {
      if (byte === QUOTE) moveToClosingQuote()
      else if (OPENING_BRACKETS.has(byte)) depth++
      else if (CLOSING_BRACKETS.has(byte)) depth--
      else continue
      checkEntrySize(offset - valueOffset)
    }
    checkEntrySize(offset - valueOffset)
    return { offset: valueOffset, length: offset - valueOffset }
  }

  return { accept, expect, expectEnd, skipValue, getOffset: () => offset }
}
