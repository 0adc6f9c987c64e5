import { createPickedDocument } from '../../../dev/standIns/memoryFileStorage'

/** Returns an imagePicker that replies with the queued results in order, then with a cancellation. */
export function createTestImagePicker() {
  const queuedResults = []

  function takeResult(request, maxCount) {
    imagePicker.requests.push(request)
    const result = queuedResults.shift() ?? { status: 'cancelled' }
    if (result instanceof Error) throw result
    return { status: result.status ?? 'picked', uris: (result.uris ?? []).slice(0, maxCount) }
  }

  const imagePicker = {
    requests: [],
    pendingUris: [],

    /** `result` is { status, uris }, where status defaults to 'picked', or an Error to reject with. */
    queueResult(result) {
      queuedResults.push(result)
    },

    takePhoto: async () => takeResult({ source: 'camera' }, 1),
    pickPhotos: async maxCount => takeResult({ source: 'gallery', maxCount }, maxCount),
    getPendingPhotos: async () => imagePicker.pendingUris.splice(0),
  }
  return imagePicker
}

/** Returns a documentPicker that replies with the queued files in order, then with a cancellation. */
export function createTestDocumentPicker(fileStorage) {
  const queuedFiles = []

  return {
    /** `contents` is a Uint8Array or a string. */
    queueFile(name, contents) {
      queuedFiles.push({ name, bytes: typeof contents === 'string' ? new TextEncoder().encode(contents) : contents })
    },

    async pickDocument() {
      const file = queuedFiles.shift()
      return file ? createPickedDocument(fileStorage, file.name, file.bytes) : null
    },
  }
}
