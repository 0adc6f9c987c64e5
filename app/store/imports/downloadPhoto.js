import { upgradeToHttps } from '../../domain/importLinks'
import { fetchImage } from '../../services/web/fetchImage'

function writeTemporaryFile({ fileStorage, createId }, bytes) {
  const file = fileStorage.createTemporaryFile(`${createId()}.jpg`)
  try {
    file.writeBytes(bytes)
  } catch (error) {
    file.close()
    throw error
  }
  return file.close()
}

/** Stores the photo at `url` and returns its name. Any failure returns null, because it must not fail the import. */
export async function downloadPhoto(url, { images, services, signal }) {
  try {
    const bytes = await fetchImage(upgradeToHttps(url), { fetch: services.fetch, signal })
    const temporaryUri = writeTemporaryFile(services, bytes)
    try {
      return await images.storePhoto(temporaryUri)
    } finally {
      await services.fileStorage.deleteTemporaryFile(temporaryUri)
    }
  } catch {
    return null
  }
}
