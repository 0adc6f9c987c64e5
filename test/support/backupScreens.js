import { exportBytes } from '../backup/support/library'
import { openSampleStore } from '../backup/support/sampleLibrary'
import { advanceTime } from './renderApp'
import { renderSettings } from './settingsScreens'

export async function importFile(app, contents) {
  app.services.documentPicker.queueFile('file', contents)
  await app.press(/Import a backup/)
  await app.press(/Choose a file/)
}

/** Makes the next call of `fileStorage[methodName]` wait, and returns the function that lets it continue. */
export function pauseNextCall({ fileStorage }, methodName) {
  const method = fileStorage[methodName]
  let resume
  const pause = new Promise(resolve => (resume = resolve))
  jest.spyOn(fileStorage, methodName).mockImplementationOnce((...values) => pause.then(() => method(...values)))
  return () => {
    resume()
    return advanceTime(100)
  }
}

/** Starts a backup import that waits at its first image. `resume()` lets it continue. */
export async function startPausedImport() {
  const bytes = await exportBytes(await openSampleStore())
  const app = await renderSettings()
  const resume = pauseNextCall(app.services, 'writeFile')
  await importFile(app, bytes)
  return { app, resume }
}
