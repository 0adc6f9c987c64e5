// Usage: npm run screenshots -- [nameFilter] [--width 320] [--scheme dark]
import { mkdirSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { launchBrowser } from '../support/browser.mjs'
import { startPreviewServer } from '../support/previewServer.mjs'
import { captureScene } from './captureScene.mjs'
import { writeContactSheets } from './writeContactSheets.mjs'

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

async function captureGroup(browser, { groupName, scenes }, colorScheme, widths) {
  const screenshots = []
  for (const width of widths) {
    for (const scene of scenes) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}-${colorScheme}-${width}.png`)
      const { image, problems } = await captureScene(browser, scene, { colorScheme, width, outputPath })

      console.log(problems.length > 0 ? `FAILED ${outputPath}\n${problems.join('\n')}` : outputPath)
      if (problems.length > 0) process.exitCode = 1
      if (image) screenshots.push({ caption: `${scene.name} · ${width}`, width, image })
    }
  }

  const pathPrefix = path.join(OUTPUT_DIRECTORY, `sheet-${groupName}-${colorScheme}`)
  const sheetPaths = await writeContactSheets(browser, screenshots, pathPrefix)
  sheetPaths.forEach(sheetPath => console.log(sheetPath))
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
  for (const colorScheme of values.scheme) await captureGroup(browser, group, colorScheme, values.width.map(Number))
}

await browser.close()
stopServer()
