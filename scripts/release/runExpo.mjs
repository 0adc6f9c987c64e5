import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs an executable of the expo package, `cli` or `autolinking`, and returns its standard output. */
export function runExpo(executableName, commandArguments, workingDirectory) {
  const executablePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin', executableName)
  return execFileSync(process.execPath, [executablePath, ...commandArguments], {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  })
}
