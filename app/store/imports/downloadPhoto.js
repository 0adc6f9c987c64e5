import { upgradeToHttps } from '../../domain/importLinks'
import { fetchImage } from '../../services/web/fetchImage'

/** Stores the photo at `url` and returns its name. Any failure returns null, because it must not fail the import. */
export async function downloadPhoto(url, { images, services, signal }) {
  try {
    const bytes = await fetchImage(upgradeToHttps(url), { fetch: services.fetch, signal })
    return await images.storePhoto(await images.writeTemporaryImage(bytes))
  } catch {
    return null
  }
}
