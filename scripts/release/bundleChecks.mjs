import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { before, describe, test } from 'node:test'

import { RECOGNIZER_PACKAGES } from './packageChecks.mjs'
import { REPOSITORY_DIRECTORY, runExpo } from './runExpo.mjs'

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/release')
const PLATFORMS = ['android', 'ios']
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n

// The Hermes compiler has no Linux Arm executable.
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'))

function exportBundles() {
  const commandArguments = [
    ...['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--max-workers', '2'],
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]
  runExpo('cli', commandArguments, REPOSITORY_DIRECTORY)
}

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
}

/** Returns the paths of the bundled modules, relative to the repository and with a leading slash. */
function listSources(platform) {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources
}

export function describeBundles() {
  describe('Bundles', () => {
    before(exportBundles)

    for (const platform of PLATFORMS) {
      test(`${platform} is Hermes bytecode`, { skip: !canCompileBytecode }, () => {
        assert.equal(readFileSync(getBundlePath(platform)).readBigUInt64LE(), HERMES_MAGIC_NUMBER)
      })

      test(`${platform} contains the phone's services`, () => {
        assert.ok(listSources(platform).includes('/app/services/createPhoneServices.js'))
      })

      test(`${platform} contains nothing from dev/, test/ or scripts/`, () => {
        const developmentSources = listSources(platform).filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
        assert.deepEqual(developmentSources, [])
      })

      test(`${platform} contains only its own recognizer`, () => {
        const sources = listSources(platform)
        const bundledRecognizers = Object.values(RECOGNIZER_PACKAGES).filter(name =>
          sources.some(source => source.includes(`node_modules/${name}/`)),
        )
        assert.deepEqual(bundledRecognizers, [RECOGNIZER_PACKAGES[platform]])
      })
    }
  })
}
