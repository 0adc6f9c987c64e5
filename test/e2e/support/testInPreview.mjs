import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { launchBrowser } from '../../../scripts/support/browser.mjs'
import { openPreview } from '../../../scripts/support/openPreview.mjs'
import { startPreviewServer } from '../../../scripts/support/previewServer.mjs'

let browser
let stopServer

before(async () => {
  stopServer = await startPreviewServer()
  browser = await launchBrowser()
})

after(async () => {
  await browser?.close()
  stopServer?.()
})

/**
 * Declares a test that calls `run(page)` in a fresh preview, and fails on any console error or foreign request.
 * `previewOptions` are those of openPreview.
 */
export function testInPreview(title, previewOptions, run) {
  test(title, async context => {
    const { page, problems, close } = await openPreview(browser, previewOptions)
    try {
      await run(page)
      assert.deepEqual(problems, [])
    } finally {
      problems.forEach(problem => context.diagnostic(problem))
      await close()
    }
  })
}
