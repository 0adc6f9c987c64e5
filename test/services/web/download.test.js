import { MAX_DOWNLOAD_BYTES } from '../../../app/domain/limits'
import { DownloadError } from '../../../app/services/web/DownloadError'
import { fetchImage } from '../../../app/services/web/fetchImage'
import { fetchPage } from '../../../app/services/web/fetchPage'
import { startServer } from './startServer'

const HTML_HEADERS = { 'Content-Type': 'text/html' }
const TIMEOUT_MS = 15_000

let server

async function serve(handleRequest) {
  server = await startServer(handleRequest)
  return server.url
}

const serveBody = (body, headers = HTML_HEADERS, status = 200) =>
  serve((request, response) => response.writeHead(status, headers).end(body))

/** Starts fetchPage on a body that never ends. Resolves once the headers have arrived. */
async function startStalledDownload(signal) {
  let notifyClosed, notifyHeaders
  const connectionClosed = new Promise(resolve => (notifyClosed = resolve))
  const headersReceived = new Promise(resolve => (notifyHeaders = resolve))
  const url = await serve((request, response) =>
    response
      .on('close', () => notifyClosed(true))
      .writeHead(200, HTML_HEADERS)
      .write('<p>'),
  )
  const result = fetchPage(url, { fetch: (...parameters) => fetch(...parameters).finally(notifyHeaders), signal })
  const failure = result.catch(error => error)
  await headersReceived
  return { failure, connectionClosed }
}

afterEach(async () => {
  jest.useRealTimers()
  await server?.close()
})

describe('fetchPage', () => {
  test('returns the page and the URL after a redirect', async () => {
    const url = await serve((request, response) =>
      request.url === '/'
        ? response.writeHead(301, { Location: '/soup' }).end()
        : response.writeHead(200, HTML_HEADERS).end('<p>Soup'),
    )

    expect(await fetchPage(url, { fetch })).toEqual({ html: '<p>Soup', url: `${url}soup` })
  })

  test('sends browser headers and omits credentials', async () => {
    const recordingFetch = jest.fn(fetch)

    await fetchPage(await serveBody(''), { fetch: recordingFetch })

    const [[, options]] = recordingFetch.mock.calls
    expect(options).toMatchObject({ credentials: 'omit', headers: { 'User-Agent': expect.stringMatching(/^Mozilla/) } })
  })

  test.each([
    ['UTF-8 without a declaration', 'text/html', Buffer.from('Crème')],
    ['Latin-1 declared in the header', 'text/html; charset="ISO-8859-1"', Buffer.from('Crème', 'latin1')],
    ['Latin-1 declared in the page', 'text/html', Buffer.from('<meta charset=iso-8859-1>Crème', 'latin1')],
    ['UTF-16 with a byte order mark', 'text/html', Buffer.from('\ufeffCrème', 'utf16le')],
    ['an unknown encoding as UTF-8', 'text/html; charset=unknown', Buffer.from('Crème')],
  ])('decodes %s', async (description, contentType, body) => {
    const { html } = await fetchPage(await serveBody(body, { 'Content-Type': contentType }), { fetch })

    expect(html).toMatch(/Crème$/)
  })

  test('decodes a multi-byte legacy encoding', async () => {
    const url = await serveBody(Buffer.from([0x89, 0x96]), { 'Content-Type': 'text/html; charset=Shift_JIS' })

    expect((await fetchPage(url, { fetch })).html).toBe('塩')
  })

  test.each([
    [403, 'refused'],
    [429, 'refused'],
    [404, 'not-found'],
    [410, 'not-found'],
    [500, 'server-error'],
  ])('reports status %d as %s', async (status, code) => {
    await expect(fetchPage(await serveBody('', HTML_HEADERS, status), { fetch })).rejects.toMatchObject({ code })
  })

  test('rejects a response that is not HTML', async () => {
    const url = await serveBody('%PDF', { 'Content-Type': 'application/pdf' })

    await expect(fetchPage(url, { fetch })).rejects.toMatchObject({ code: 'not-html' })
  })

  test('accepts a body of exactly the size limit', async () => {
    const { html } = await fetchPage(await serveBody('a'.repeat(MAX_DOWNLOAD_BYTES)), { fetch })

    expect(html).toHaveLength(MAX_DOWNLOAD_BYTES)
  })

  test('stops reading a body that exceeds the size limit', async () => {
    const url = await serve((request, response) =>
      response.writeHead(200, HTML_HEADERS).write(Buffer.alloc(MAX_DOWNLOAD_BYTES + 1)),
    )

    await expect(fetchPage(url, { fetch })).rejects.toMatchObject({ code: 'too-large' })
  })

  test('rejects an oversize Content-Length without waiting for the body', async () => {
    const headers = { ...HTML_HEADERS, 'Content-Length': MAX_DOWNLOAD_BYTES + 1 }
    const url = await serve((request, response) => response.writeHead(200, headers).flushHeaders())

    await expect(fetchPage(url, { fetch })).rejects.toMatchObject({ code: 'too-large' })
  })

  test.each(['file:///soup.html', 'ftp://recipes.example/', 'soup'])('sends no request for %s', async url => {
    const unusedFetch = jest.fn()

    await expect(fetchPage(url, { fetch: unusedFetch })).rejects.toMatchObject({ code: 'invalid-url' })
    expect(unusedFetch).not.toHaveBeenCalled()
  })

  test('reports a dropped connection as offline', async () => {
    const error = await fetchPage(await serve(request => request.socket.destroy()), { fetch }).catch(error => error)

    expect(error).toBeInstanceOf(DownloadError)
    expect(error.code).toBe('offline')
  })

  test('reports a stalled body as offline after the timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    const { failure } = await startStalledDownload()

    jest.advanceTimersByTime(TIMEOUT_MS)

    expect(await failure).toMatchObject({ code: 'offline' })
  })

  test('times out when a body read ignores the abort, as on Android', async () => {
    jest.useFakeTimers()
    const body = { getReader: () => ({ read: () => new Promise(() => {}) }) }
    const stalledFetch = async () => ({ ok: true, headers: new Headers(HTML_HEADERS), body })
    const failure = fetchPage('https://recipes.example/', { fetch: stalledFetch }).catch(error => error)

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS)

    expect(await failure).toMatchObject({ code: 'offline' })
  })

  test('closes the connection when the caller cancels', async () => {
    const controller = new AbortController()
    const { failure, connectionClosed } = await startStalledDownload(controller.signal)

    controller.abort()

    expect(await failure).toMatchObject({ code: 'cancelled' })
    expect(await connectionClosed).toBe(true)
  })

  test('sends no request when the caller has already cancelled', async () => {
    const options = { fetch: jest.fn(), signal: AbortSignal.abort() }

    await expect(fetchPage('https://recipes.example/', options)).rejects.toMatchObject({ code: 'cancelled' })
    expect(options.fetch).not.toHaveBeenCalled()
  })
})

describe('fetchImage', () => {
  test('returns the bytes of the response', async () => {
    const url = await serveBody(Buffer.from([0xff, 0xd8, 0xff]), { 'Content-Type': 'image/jpeg' })

    expect(await fetchImage(url, { fetch })).toEqual(new Uint8Array([0xff, 0xd8, 0xff]))
  })

  test('applies the size limit', async () => {
    const url = await serveBody(Buffer.alloc(MAX_DOWNLOAD_BYTES + 1), { 'Content-Type': 'image/jpeg' })

    await expect(fetchImage(url, { fetch })).rejects.toMatchObject({ code: 'too-large' })
  })
})
