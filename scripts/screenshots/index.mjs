// Usage: npm run screenshots -- [nameFilter] [--width 320] [--scheme dark]
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { launchBrowser } from '../support/browser.mjs'
import { startPreviewServer } from '../support/previewServer.mjs'
import { captureScene } from './captureScene.mjs'
import { renderContactSheets } from './renderContactSheets.mjs'

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url)
const OUTPUT_DIRECTORY = 'build/screenshots'

/** Returns a { groupName, scenes } for each scene file, with the scenes whose name or file name has `nameFilter`. */
async function loadSceneGroups(nameFilter) {
  const groups = []
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const groupName = path.basename(fileName, '.mjs')
    const { scenes } = await import(new URL(fileName, SCENE_DIRECTORY))
    const matchingScenes = scenes.filter(({ name }) => groupName.includes(nameFilter) || name.includes(nameFilter))
    if (matchingScenes.length > 0) groups.push({ groupName, scenes: matchingScenes })
  }
  if (groups.length === 0) throw new Error(`No scene matches nameFilter "${nameFilter}"`)
  return groups
}

function writeImage(name, image) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`)
  writeFileSync(outputPath, image)
  console.log(outputPath)
}

async function captureGroup(browser, { groupName, scenes }, { colorSchemes, widths }) {
  const screenshots = []
  for (const width of widths) {
    for (const scene of scenes) {
      const { images, problems } = await captureScene(browser, scene, { colorSchemes, width })

      for (const { colorScheme, image } of images) {
        writeImage(`${scene.name}-${colorScheme}-${width}`, image)
        screenshots.push({ caption: `${scene.name} · ${width}`, colorScheme, width, image })
      }
      if (problems.length > 0) {
        console.error([`FAILED ${scene.name} at width ${width}`, ...problems].join('\n'))
        process.exitCode = 1
      }
    }
  }

  for (const colorScheme of colorSchemes) {
    const schemeScreenshots = screenshots.filter(screenshot => screenshot.colorScheme === colorScheme)
    const sheets = await renderContactSheets(browser, schemeScreenshots)
    sheets.forEach((sheet, index) => writeImage(`sheet-${groupName}-${colorScheme}-${index + 1}`, sheet))
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['390', '320'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
})

const groups = await loadSceneGroups(positionals[0] ?? '')
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
const stopServer = await startPreviewServer()
const browser = await launchBrowser()

for (const group of groups) {
  await captureGroup(browser, group, { colorSchemes: values.scheme, widths: values.width.map(Number) })
}

await browser.close()
stopServer()
