import { FIXTURE_PAGES, SAMPLE_LINKS } from './fixturePages'

const CHUNK_SIZE = 64 * 1024
const DEFAULT_HEADERS = { 'content-type': 'text/html; charset=utf-8' }

function waitForAbort(signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('fetch failed: The operation was aborted.')))
  })
}

function createReader(bytes) {
  let offset = 0
  return {
    async read() {
      if (offset >= bytes.length) return { done: true, value: undefined }
      const value = bytes.subarray(offset, offset + CHUNK_SIZE)
      offset += value.length
      return { done: false, value }
    },
    async cancel() {
      offset = bytes.length
    },
    releaseLock() {},
  }
}

// Node's Response needs WebAssembly, which --jitless removes, and its url cannot be set.
function createResponse({ url, status = 200, headers, body = '' }) {
  const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body
  const headerEntries = Object.entries({ ...DEFAULT_HEADERS, ...headers })
  const headerValues = new Map(headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]))
  return {
    url,
    status,
    ok: status >= 200 && status < 300,
    headers: { get: name => headerValues.get(name.toLowerCase()) ?? null },
    body: { getReader: () => createReader(bytes) },
  }
}

/**
 * Returns a fetch that answers from FIXTURE_PAGES, and with 404 for any other URL, without a real request.
 * `readFixture(fileName)` returns the bytes of a fixture file.
 */
export function createFixtureFetch(readFixture) {
  const pagesByUrl = new Map(Object.entries(FIXTURE_PAGES))

  async function fetchFixture(url, options = {}) {
    fetchFixture.requests.push({ url, ...options })
    if (fetchFixture.isOffline) throw new Error('fetch failed: The Internet connection appears to be offline.')

    const page = pagesByUrl.get(url) ?? FIXTURE_PAGES[SAMPLE_LINKS.notFound]
    if (page.isUnresponsive) return waitForAbort(options.signal)

    const body = page.fileName ? await readFixture(page.fileName) : page.body
    return createResponse({ url, ...page, body })
  }

  fetchFixture.isOffline = false
  fetchFixture.requests = []

  /** `page` is HTML text or { body, status, headers, url, isUnresponsive }, where url is the target of a redirect. */
  fetchFixture.addPage = (url, page) => {
    pagesByUrl.set(url, typeof page === 'string' ? { body: page } : page)
  }

  return fetchFixture
}
