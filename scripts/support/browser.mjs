import { existsSync } from 'node:fs'
import path from 'node:path'

import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe']

// Chromium makes no request of its own with these arguments.
const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--disable-quic',
]

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH

  const directories = process.env.PATH.split(path.delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)))
  const executablePath = candidates.find(candidate => existsSync(candidate))
  if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is not set`)
  return executablePath
}

/** Returns a Playwright browser: the headless Chromium in CHROMIUM_PATH or on PATH. */
export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: LAUNCH_ARGUMENTS })
}
