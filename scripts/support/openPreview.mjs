// The first request after a server start waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 300_000
const STARTUP_TIMEOUT_MS = 90_000
const ACTION_TIMEOUT_MS = 20_000
const METRO_SOCKET_PATHS = ['/hot', '/message', '/expo-dev-plugins/broadcast']

/** Waits until the app hides its splash screen. */
async function waitForApp(page) {
  await page.locator('#splash').waitFor({ state: 'detached', timeout: STARTUP_TIMEOUT_MS })
}

/** Reloads the page, which restarts the app with its stored data. */
export async function restartApp(page) {
  await page.reload()
  await waitForApp(page)
}

async function recordProblems(page, origin, problems) {
  page.on('pageerror', error => problems.push(`Uncaught error: ${error.stack}`))
  page.on('console', message => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`)
  })

  await page.context().route(
    url => url.origin !== origin,
    route => {
      problems.push(`Foreign request: ${route.request().url()}`)
      return route.abort()
    },
  )

  // No socket reaches a server, so a source edit never reloads a page in the middle of a run.
  await page.context().routeWebSocket(/./, socket => {
    const url = new URL(socket.url())
    const isMetroSocket = url.host === new URL(origin).host && METRO_SOCKET_PATHS.includes(url.pathname)
    if (!isMetroSocket) problems.push(`Foreign socket: ${url}`)
  })
}

/**
 * Opens the preview at PREVIEW_URL in a fresh context and waits until the app is shown. `query` is a query string or an
 * object. Returns { page, problems, close }; `problems` collects console errors and requests to other origins.
 */
export async function openPreview(
  browser,
  { query, colorScheme = 'light', reducedMotion, width = 390, height = 844 } = {},
) {
  const url = new URL(process.env.PREVIEW_URL)
  url.search = new URLSearchParams(query)
  url.searchParams.set('frame', 'none')

  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    reducedMotion,
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS)
  const page = await context.newPage()
  const problems = []
  await recordProblems(page, url.origin, problems)

  const startupFailure = new Promise((resolve, reject) => {
    page.once('pageerror', reject)
    page.on('response', response => {
      if (response.status() === 500) response.text().then(text => reject(new Error(text.slice(0, 1000))), reject)
    })
  })

  try {
    await Promise.race([page.goto(url.href).then(() => waitForApp(page)), startupFailure])
  } catch (error) {
    await context.close()
    throw new Error([`The app did not start at ${url}: ${error.message}`, ...problems].join('\n'))
  }
  return { page, problems, close: () => context.close() }
}
