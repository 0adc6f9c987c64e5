import { StorageError } from '../database/StorageError'

export const SAVE_ERROR_MESSAGE = "Couldn't save — storage full?"

/** Awaits `write` and returns whether it succeeded. A StorageError shows the toast; any other error is rethrown. */
export async function attemptWrite({ showToast }, write) {
  try {
    await write()
    return true
  } catch (error) {
    if (!(error instanceof StorageError)) throw error
    showToast({ text: SAVE_ERROR_MESSAGE })
    return false
  }
}
