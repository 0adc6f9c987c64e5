import { concatenateBytes } from '../../domain/concatenateBytes'
import { MAX_DOWNLOAD_BYTES } from '../../domain/limits'
import { resolveLink } from '../../domain/links'
import { DownloadError } from './DownloadError'

const TIMEOUT_MS = 15_000

// Many recipe sites refuse a request that does not look like a browser's.
const BROWSER_HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  'Accept-Language': 'en,*;q=0.5',
}

function getErrorCode(status) {
  if (status === 404 || status === 410) return 'not-found'
  return status >= 500 ? 'server-error' : 'refused'
}

function checkByteCount(byteCount) {
  if (byteCount > MAX_DOWNLOAD_BYTES) {
    throw new DownloadError('too-large', `The response body exceeds ${MAX_DOWNLOAD_BYTES} bytes`)
  }
}

async function readBody(body) {
  const chunks = []
  let byteCount = 0
  const reader = body.getReader()
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length
    checkByteCount(byteCount)
    chunks.push(result.value)
  }
  return concatenateBytes(chunks)
}

async function sendRequest(url, { fetch, signal, accept, checkContentType }) {
  const response = await fetch(url, { signal, credentials: 'omit', headers: { ...BROWSER_HEADERS, Accept: accept } })
  if (!response.ok) throw new DownloadError(getErrorCode(response.status), `HTTP status ${response.status} for ${url}`)

  const contentType = response.headers.get('content-type') ?? ''
  checkContentType?.(contentType)
  checkByteCount(Number(response.headers.get('content-length')))
  const bytes = response.body ? await readBody(response.body) : new Uint8Array()
  return { bytes, contentType, url: response.url || url }
}

/**
 * Sends one GET request without cookies and returns { bytes, contentType, url }, where `url` follows redirects.
 * `checkContentType(contentType)` can throw to stop before the body is read. Rejects with a DownloadError.
 */
export async function download(url, { fetch, signal, accept, checkContentType }) {
  const requestUrl = resolveLink(url)
  if (!requestUrl) throw new DownloadError('invalid-url', `Expected an absolute http or https URL, received ${url}`)

  const createCancellationError = () => new DownloadError('cancelled', `The request for ${url} was cancelled`)
  if (signal?.aborted) throw createCancellationError()

  // On Android a body read can stay pending after an abort, so the request is raced against its interruption.
  let interrupt
  const interruption = new Promise((resolve, reject) => (interrupt = reject))
  const cancel = () => interrupt(createCancellationError())
  const timeoutId = setTimeout(
    () => interrupt(new DownloadError('offline', `The request for ${url} timed out after ${TIMEOUT_MS} ms`)),
    TIMEOUT_MS,
  )
  signal?.addEventListener('abort', cancel)
  const controller = new AbortController()
  try {
    const request = sendRequest(requestUrl, { fetch, signal: controller.signal, accept, checkContentType })
    return await Promise.race([request, interruption])
  } catch (error) {
    if (error instanceof DownloadError) throw error
    throw new DownloadError('offline', `The request for ${url} failed: ${error.message}`, { cause: error })
  } finally {
    clearTimeout(timeoutId)
    signal?.removeEventListener('abort', cancel)
    controller.abort()
  }
}
