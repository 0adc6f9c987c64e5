import { decodeCannedPhoto } from './cannedPhoto'

/** Returns a textRecognizer that reads canned photos. Any other file is a blank page. */
export function createCannedTextRecognizer(fileStorage) {
  const recognizedUris = []

  async function recognize(uri) {
    recognizedUris.push(uri)
    const photo = decodeCannedPhoto(fileStorage.readUri(uri)) ?? {}
    const { lines = [], frames, rotation = 0, uprightRotation = 0, error } = photo

    if (error) throw new Error(error)
    if (rotation !== uprightRotation) return { lines: [], frames: [] }
    return frames ? { lines, frames } : { lines }
  }

  return { recognize, recognizedUris }
}
