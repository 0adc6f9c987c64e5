import { decodeCannedPhoto, encodeCannedPhoto } from '../../../dev/standIns/cannedPhoto'

const JPEG_SIGNATURE = [0xff, 0xd8]
const PNG_SIGNATURE = [0x89, 0x50]

function hasImageSignature(bytes) {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some(signature => signature.every((byte, index) => bytes[index] === byte))
}

/** Returns an imageEditor that copies a JPEG, a PNG or a canned photo, and records the rotation in the last. */
export function createTestImageEditor(fileStorage) {
  const renders = []

  async function renderJpeg(uri, options = {}) {
    renders.push({ uri, ...options })
    const bytes = fileStorage.readUri(uri)
    const photo = decodeCannedPhoto(bytes)
    if (!photo && !hasImageSignature(bytes)) throw new Error(`The file at uri ${uri} is not an image`)
    if (!photo || !options.rotationDegrees) return fileStorage.addTemporaryFile('render.jpg', bytes)

    const rotation = ((photo.rotation ?? 0) + options.rotationDegrees + 360) % 360
    return fileStorage.addTemporaryFile('render.jpg', encodeCannedPhoto({ ...photo, rotation }))
  }

  return { renderJpeg, renders }
}
