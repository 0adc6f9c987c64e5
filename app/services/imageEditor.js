import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.85

export const imageEditor = {
  async renderJpeg(uri, { maxSide, rotationDegrees = 0 }) {
    const context = ImageManipulator.manipulate(uri)
    try {
      // Loading applies the EXIF orientation, so this is the upright size.
      const { width, height } = await withRenderedImage(context, getSize)
      if (Math.max(width, height) > maxSide) context.resize(width >= height ? { width: maxSide } : { height: maxSide })
      if (rotationDegrees !== 0) context.rotate(rotationDegrees)

      const savedImage = await withRenderedImage(context, saveJpeg)
      return savedImage.uri
    } finally {
      context.release()
    }
  },
}

/** Releases the bitmap after `callback`. A 12-megapixel photo holds 48 MB, too much to leave to garbage collection. */
async function withRenderedImage(context, callback) {
  const image = await context.renderAsync()
  try {
    return await callback(image)
  } finally {
    image.release()
  }
}

function getSize(image) {
  return { width: image.width, height: image.height }
}

function saveJpeg(image) {
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
}
