import { fromBase64 } from '@exodus/bytes/base64.js'

import { StorageError } from '../../database/StorageError'
import { MAX_PAGE_COUNT } from '../../domain/limits'

/**
 * Stores the first readable of the base64 `photos` as the recipe's photo and the next ones as its source pages.
 * Returns `{ imageUri, sourceImageUris, noticeCode }`, where `noticeCode` says why a photo was left out.
 */
export async function storePhotos(photos, { images, trackImage, tracker }) {
  const names = []
  let noticeCode = null
  for (const base64 of photos) {
    if (names.length > MAX_PAGE_COUNT) {
      noticeCode = 'tooManyPhotos'
      break
    }
    await tracker.checkCancellation()
    try {
      const uri = await images.writeTemporaryImage(fromBase64(base64.replace(/\s+/g, '')))
      names.push(trackImage(await (names.length === 0 ? images.storePhoto(uri) : images.storePage(uri))))
    } catch (error) {
      if (error instanceof StorageError) throw error
      noticeCode = 'unreadablePhoto'
    }
  }
  const [imageUri = null, ...sourceImageUris] = names
  return { imageUri, sourceImageUris, noticeCode }
}
