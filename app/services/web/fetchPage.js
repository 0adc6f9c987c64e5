import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import sniffHtmlEncoding from 'html-encoding-sniffer'
import { download } from './download'
import { DownloadError } from './DownloadError'

const ACCEPT = 'text/html,application/xhtml+xml,*/*;q=0.8'
const CHARSET_PATTERN = /;\s*charset="?([^";\s]+)/i

function checkContentType(contentType) {
  if (contentType && !/html/i.test(contentType)) {
    throw new DownloadError('not-html', `Expected an HTML response, received ${contentType}`)
  }
}

/** Downloads the page at `url` and returns { html, url }, where `url` follows redirects. Rejects with a DownloadError. */
export async function fetchPage(url, { fetch, signal }) {
  const response = await download(url, { fetch, signal, accept: ACCEPT, checkContentType })
  const encoding = sniffHtmlEncoding(response.bytes, {
    transportLayerEncodingLabel: CHARSET_PATTERN.exec(response.contentType)?.[1],
    defaultEncoding: 'UTF-8',
  })
  return { html: legacyHookDecode(response.bytes, encoding), url: response.url }
}
