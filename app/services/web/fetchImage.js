import { download } from './download'

// AVIF is not requested, because older phones cannot decode it.
const ACCEPT = 'image/jpeg,image/png,image/webp,*/*;q=0.5'

/** Downloads the image at `url` and returns its bytes, which are not validated. Rejects with a DownloadError. */
export async function fetchImage(url, { fetch, signal }) {
  const { bytes } = await download(url, { fetch, signal, accept: ACCEPT })
  return bytes
}
