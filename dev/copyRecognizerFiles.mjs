// Copies the files that tesseract.js loads at run time to public/, so that the preview needs no CDN.
import { copyFileSync, mkdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
]

const require = createRequire(import.meta.url)
const outputDirectory = new URL('public/recognizer/', import.meta.url)

mkdirSync(outputDirectory, { recursive: true })
for (const modulePath of MODULE_PATHS) {
  copyFileSync(require.resolve(modulePath), new URL(path.basename(modulePath), outputDirectory))
}
