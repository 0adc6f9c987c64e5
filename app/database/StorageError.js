/** A failed database or file operation. `cause` holds the original error. */
export class StorageError extends Error {
  name = 'StorageError'
}

/** Awaits `operation` and rethrows any failure as a StorageError. */
export async function wrapStorageErrors(operation) {
  try {
    return await operation()
  } catch (cause) {
    throw new StorageError(cause.message, { cause })
  }
}
