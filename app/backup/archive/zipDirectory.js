// fflate reads a ZIP file either whole or by its local headers, which can lack the sizes. This reads the central
// directory instead, and then one entry at a time. Field offsets are those of PKWARE's APPNOTE, section 4.3.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js'

import { BackupError } from '../BackupError'
import { checkEntrySize } from '../limitChecks'
import { inflate } from './decompress'

const END_RECORD = { signature: 0x06054b50, length: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 }
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 }
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 }
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 }

const MAX_COMMENT_LENGTH = 0xffff
const ZIP64_MARKER = 0xffffffff
const ZIP64_EXTRA_FIELD_ID = 1
const ENCRYPTED_FLAG = 1
const STORED_METHOD = 0

/** Returns little-endian readers for `bytes`. A read past the end throws a RangeError. */
function createReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const getUint16 = offset => view.getUint16(offset, true)
  const getUint32 = offset => view.getUint32(offset, true)
  return { getUint16, getUint32, getUint64: offset => getUint32(offset) + getUint32(offset + 4) * 2 ** 32 }
}

/** Returns a reader for the record at `offset`, or null when its signature is not there. */
function findRecord(file, offset, { signature, length }) {
  if (offset < 0 || offset + length > file.size) return null
  const record = createReader(file.readBytes(offset, length))
  return record.getUint32(0) === signature ? record : null
}

function readRecord(file, offset, recordType) {
  const record = findRecord(file, offset, recordType)
  if (!record) throw new BackupError('damaged', `Expected signature ${recordType.signature} at offset ${offset}`)
  return record
}

function findEndRecordOffset(file) {
  const tailOffset = Math.max(0, file.size - END_RECORD.length - MAX_COMMENT_LENGTH)
  const tail = createReader(file.readBytes(tailOffset, file.size - tailOffset))
  for (let offset = file.size - END_RECORD.length; offset >= tailOffset; offset--) {
    if (tail.getUint32(offset - tailOffset) === END_RECORD.signature) return offset
  }
  throw new BackupError('truncated', 'The ZIP file has no end of central directory record')
}

function locateDirectory(file) {
  const endOffset = findEndRecordOffset(file)
  const locator = findRecord(file, endOffset - ZIP64_LOCATOR.length, ZIP64_LOCATOR)
  if (locator) {
    const record = readRecord(file, locator.getUint64(8), ZIP64_END_RECORD)
    return { entryCount: record.getUint64(32), directoryOffset: record.getUint64(48) }
  }
  const record = readRecord(file, endOffset, END_RECORD)
  return { entryCount: record.getUint16(10), directoryOffset: record.getUint32(16) }
}

/** Replaces each of `values` that is ZIP64_MARKER with the next 64-bit value of the ZIP64 extra field. */
function resolveZip64Values(values, extraBytes) {
  if (!values.includes(ZIP64_MARKER)) return values

  const extra = createReader(extraBytes)
  let offset = 0
  while (extra.getUint16(offset) !== ZIP64_EXTRA_FIELD_ID) offset += 4 + extra.getUint16(offset + 2)
  let valueIndex = 0
  return values.map(value => (value === ZIP64_MARKER ? extra.getUint64(offset + 4 + 8 * valueIndex++) : value))
}

export const isZip = bytes => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x08

/** Yields the directory entries of the ZIP `file`. `path` is only text: nothing is ever written to it. */
export function* readZipDirectory(file) {
  const { entryCount, directoryOffset } = locateDirectory(file)
  let offset = directoryOffset
  for (let index = 0; index < entryCount; index++) {
    const header = readRecord(file, offset, CENTRAL_HEADER)
    const [pathLength, extraLength, commentLength] = [28, 30, 32].map(header.getUint16)
    const variableBytes = file.readBytes(offset + CENTRAL_HEADER.length, pathLength + extraLength)
    const [size, compressedSize, headerOffset] = resolveZip64Values(
      [24, 20, 42].map(header.getUint32),
      variableBytes.subarray(pathLength),
    )
    yield {
      path: utf8toStringLoose(variableBytes.subarray(0, pathLength)),
      isEncrypted: (header.getUint16(8) & ENCRYPTED_FLAG) !== 0,
      isCompressed: header.getUint16(10) !== STORED_METHOD,
      ...{ size, compressedSize, headerOffset },
    }
    offset += CENTRAL_HEADER.length + pathLength + extraLength + commentLength
  }
}

/** Returns the decompressed bytes of an `entry` of readZipDirectory. */
export async function readZipEntry(file, entry, tracker) {
  checkEntrySize(Math.max(entry.size, entry.compressedSize))
  const header = readRecord(file, entry.headerOffset, LOCAL_HEADER)
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + header.getUint16(26) + header.getUint16(28)
  const bytes = file.readBytes(dataOffset, entry.compressedSize)
  return entry.isCompressed ? inflate(bytes, tracker) : bytes
}
