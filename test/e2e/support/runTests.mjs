// Runs the end-to-end test files against one preview server. An argument selects the files whose name contains it.
import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import path from 'node:path'

import { startPreviewServer } from '../../../scripts/support/previewServer.mjs'

const TEST_DIRECTORY = 'test/e2e'

const [nameFilter = ''] = process.argv.slice(2)
const testPaths = readdirSync(TEST_DIRECTORY)
  .filter(fileName => fileName.endsWith('.test.mjs') && fileName.includes(nameFilter))
  .map(fileName => path.join(TEST_DIRECTORY, fileName))
if (testPaths.length === 0) throw new Error(`No test file in ${TEST_DIRECTORY} matches "${nameFilter}"`)

const stopServer = await startPreviewServer()
const nodeArguments = ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths]
const { status } = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' })
stopServer()
process.exitCode = status ?? 1
