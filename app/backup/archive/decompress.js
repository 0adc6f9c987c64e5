import { Gunzip, Inflate } from 'fflate'

import { concatenateBytes } from '../../domain/concatenateBytes'
import { checkEntrySize } from '../limitChecks'

// DEFLATE expands at most about 1,000 times, so one chunk cannot overshoot the size limit by more than 32 MB.
const CHUNK_BYTES = 32 * 1024

async function decompress(Decompressor, bytes, tracker) {
  const chunks = []
  let byteCount = 0
  const decompressor = new Decompressor(chunk => {
    byteCount += chunk.length
    checkEntrySize(byteCount)
    chunks.push(chunk)
  })
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    decompressor.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length)
    await tracker.checkCancellation()
  }
  return concatenateBytes(chunks)
}

export const isGzip = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b

export const gunzip = (bytes, tracker) => decompress(Gunzip, bytes, tracker)

export const inflate = (bytes, tracker) => decompress(Inflate, bytes, tracker)
