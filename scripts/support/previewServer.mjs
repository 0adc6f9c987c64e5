import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

const STARTUP_TIMEOUT_MS = 120_000
const POLL_INTERVAL_MS = 250
const PREVIEW_DIRECTORY = new URL('../../dev/', import.meta.url)

// CI turns off prompts and file watching.
const SERVER_ENVIRONMENT = {
  CI: '1',
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
}

async function findFreePort() {
  const server = createServer().listen(0, 'localhost')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

function isResponding(url) {
  return fetch(url).then(
    response => response.ok,
    () => false,
  )
}

/**
 * Unless PREVIEW_URL is set, starts a server on the loopback interface and sets PREVIEW_URL to it, for this process
 * and its children. Returns a function that stops the server that this call started.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return () => {}

  execFileSync(process.execPath, ['copyRecognizerFiles.mjs'], { cwd: PREVIEW_DIRECTORY })
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
  const server = spawn(process.execPath, [expoCliPath, 'start', '--web', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const stopServer = () => server.kill()
  process.once('exit', stopServer)

  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isResponding(url))) {
    if (server.exitCode !== null) throw new Error(`The preview server exited with code ${server.exitCode}`)
    if (Date.now() > deadline) throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`)
    await sleep(POLL_INTERVAL_MS)
  }

  process.env.PREVIEW_URL = url
  return stopServer
}
