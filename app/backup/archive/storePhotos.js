import { fromBase64 } from '@exodus/bytes/base64.js'

import { StorageError, wrapStorageErrors } from '../../database/StorageError'
import { MAX_PAGE_COUNT } from '../../domain/limits'

/** Passes `bytes` to `storeImage(uri)` as a temporary file. The decoder tells the image type by its content. */
async function storeThroughFile(bytes, storeImage, { fileStorage, createId }) {
  const file = await wrapStorageErrors(() => fileStorage.createTemporaryFile(`${createId()}.jpg`))
  let uri
  try {
    await wrapStorageErrors(() => file.writeBytes(bytes)).finally(() => (uri = file.close()))
    return await storeImage(uri)
  } finally {
    await fileStorage.deleteTemporaryFile(uri)
  }
}

/**
 * Stores the first readable of the base64 `photos` as the recipe's photo and the next ones as its source pages.
 * Returns `{ imageUri, sourceImageUris, noticeCode }`, where `noticeCode` says why a photo was left out.
 */
export async function storePhotos(photos, { services, images, trackImage, tracker }) {
  const names = []
  let noticeCode = null
  for (const base64 of photos) {
    if (names.length > MAX_PAGE_COUNT) {
      noticeCode = 'tooManyPhotos'
      break
    }
    await tracker.checkCancellation()
    const storeImage = uri => (names.length === 0 ? images.storePhoto(uri) : images.storePage(uri))
    try {
      names.push(trackImage(await storeThroughFile(fromBase64(base64.replace(/\s+/g, '')), storeImage, services)))
    } catch (error) {
      if (error instanceof StorageError) throw error
      noticeCode = 'unreadablePhoto'
    }
  }
  const [imageUri = null, ...sourceImageUris] = names
  return { imageUri, sourceImageUris, noticeCode }
}
