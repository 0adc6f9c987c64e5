import { utf8fromString } from '@exodus/bytes/utf8.js'

import { wrapStorageErrors } from '../../database/StorageError'

/** Writes one JSON object to `file` piece by piece, one entry on each line. A failed write is a StorageError. */
export class JsonFileWriter {
  byteCount = 0
  #file
  #pendingText = '{'
  #isContainerEmpty = true

  constructor(file) {
    this.#file = file
  }

  /** Appends `value` to the innermost open container. `key` is given for an object and omitted for an array. */
  writeValue(value, key) {
    this.#startEntry(key)
    return this.#flush(JSON.stringify(value))
  }

  /** Writes the member `key` with the `brackets` '[]' or '{}' around what `writeEntries` appends. */
  async writeContainer(key, brackets, writeEntries) {
    this.#startEntry(key)
    this.#pendingText += brackets[0]
    this.#isContainerEmpty = true
    await writeEntries()
    this.#pendingText += `\n${brackets[1]}`
    this.#isContainerEmpty = false
  }

  finish() {
    return this.#flush('\n}\n')
  }

  #startEntry(key) {
    this.#pendingText += this.#isContainerEmpty ? '\n' : ',\n'
    if (key !== undefined) this.#pendingText += `${JSON.stringify(key)}: `
    this.#isContainerEmpty = false
  }

  #flush(text) {
    const bytes = utf8fromString(this.#pendingText + text)
    this.#pendingText = ''
    this.byteCount += bytes.length
    return wrapStorageErrors(() => this.#file.writeBytes(bytes))
  }
}
