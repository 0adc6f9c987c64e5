import { readBytes } from './fileTransfer'

const JPEG_QUALITY = 0.9

export function createCanvasImageEditor(fileStorage) {
  async function renderJpeg(uri, { maxSide = Infinity, rotationDegrees = 0 } = {}) {
    const bitmap = await createImageBitmap(new Blob([fileStorage.readUri(uri)]))
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height))
    const width = Math.round(bitmap.width * scale)
    const height = Math.round(bitmap.height * scale)

    const isQuarterTurn = rotationDegrees % 180 !== 0
    const canvas = isQuarterTurn ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    context.fillStyle = 'white'
    context.fillRect(0, 0, canvas.width, canvas.height)
    context.translate(canvas.width / 2, canvas.height / 2)
    context.rotate((rotationDegrees * Math.PI) / 180)
    context.imageSmoothingQuality = 'high'
    context.drawImage(bitmap, -width / 2, -height / 2, width, height)

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
    return fileStorage.addTemporaryFile('render.jpg', await readBytes(jpeg))
  }

  return { renderJpeg }
}
