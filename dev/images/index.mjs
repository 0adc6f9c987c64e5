// Renders the sample pages and dish photos, which are committed. Run from the repository root: node dev/images/index.mjs
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { launchBrowser } from '../../scripts/support/browser.mjs'
import { drawMushroomRisotto, drawStrawberryTart, drawTomatoGalette } from './dishes.mjs'
import { BLANK_PAGE, SECOND_PAGE, SIDEWAYS_PAGE, SINGLE_COLUMN_PAGE, TWO_COLUMN_PAGE } from './samplePages.mjs'

const JPEG_QUALITY = 72

// Each document has one <main> element, which becomes the image.
const HTML_BY_OUTPUT_PATH = {
  'dev/public/samples/singleColumn.jpg': SINGLE_COLUMN_PAGE,
  'dev/public/samples/twoColumns.jpg': TWO_COLUMN_PAGE,
  'dev/public/samples/secondPage.jpg': SECOND_PAGE,
  'dev/public/samples/sideways.jpg': SIDEWAYS_PAGE,
  'dev/public/samples/blank.jpg': BLANK_PAGE,
  'dev/public/photos/mushroomRisotto.jpg': drawMushroomRisotto(),
  'dev/public/photos/strawberryTart.jpg': drawStrawberryTart(),
  'test/fixtures/pages/tomatoGalette.jpg': drawTomatoGalette(),
}

const browser = await launchBrowser()
const page = await browser.newPage({ viewport: { width: 1700, height: 1700 } })

for (const [outputPath, html] of Object.entries(HTML_BY_OUTPUT_PATH)) {
  await page.setContent(html)
  mkdirSync(path.dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, await page.locator('main').screenshot({ type: 'jpeg', quality: JPEG_QUALITY }))
}

await browser.close()
