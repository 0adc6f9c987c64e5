import { concatenateBytes } from '../../app/domain/concatenateBytes'

/**
 * Implements the fileStorage service in memory. `createUri(path, bytes)` returns the URI of a new file.
 * `persistFile(name, bytes)` is awaited on each change to a stored file, with null bytes for a deletion.
 */
export function createMemoryFileStorage({
  createUri = path => `file:///${path}`,
  initialFiles = [],
  persistFile,
} = {}) {
  const bytesByUri = new Map()
  const storedUrisByName = new Map()
  const clearableUris = new Set()
  let temporaryFileCount = 0

  function addFile(path, bytes) {
    const uri = createUri(path, bytes)
    bytesByUri.set(uri, bytes)
    return uri
  }

  function addStoredFile(name, bytes) {
    storedUrisByName.set(name, addFile(`images/${name}`, bytes))
  }

  function assertWritable() {
    if (fileStorage.isFull) throw new Error('ENOSPC: no space left on device')
  }

  const fileStorage = {
    /** While true, every write fails. */
    isFull: false,

    /** Adds a file as the image picker or editor does: clearTemporaryFiles leaves it. Returns its URI. */
    addTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1
      return addFile(`cache/${temporaryFileCount}/${fileName}`, bytes)
    },

    /** Returns the bytes of a stored or temporary file. */
    readUri(uri) {
      if (!bytesByUri.has(uri)) throw new Error(`ENOENT: no file at uri ${uri}`)
      return bytesByUri.get(uri)
    },

    listTemporaryUris() {
      const storedUris = new Set(storedUrisByName.values())
      return [...bytesByUri.keys()].filter(uri => !storedUris.has(uri))
    },

    getUri: name => storedUrisByName.get(name) ?? createUri(`images/${name}`, new Uint8Array()),
    listNames: async () => [...storedUrisByName.keys()],
    readFile: async name => bytesByUri.get(storedUrisByName.get(name)) ?? null,

    async storeFile(temporaryUri, name) {
      await fileStorage.writeFile(name, fileStorage.readUri(temporaryUri))
      bytesByUri.delete(temporaryUri)
    },

    async writeFile(name, bytes) {
      assertWritable()
      addStoredFile(name, bytes)
      await persistFile?.(name, bytes)
    },

    async deleteFile(name) {
      bytesByUri.delete(storedUrisByName.get(name))
      storedUrisByName.delete(name)
      await persistFile?.(name, null)
    },

    createTemporaryFile(fileName) {
      const chunks = []
      return {
        writeBytes(bytes) {
          assertWritable()
          chunks.push(Uint8Array.from(bytes))
        },
        close() {
          const uri = fileStorage.addTemporaryFile(fileName, concatenateBytes(chunks))
          clearableUris.add(uri)
          return uri
        },
      }
    },

    openTemporaryFile(uri) {
      const bytes = fileStorage.readUri(uri)
      return { size: bytes.length, readBytes: (offset, length) => bytes.slice(offset, offset + length), close() {} }
    },

    async deleteTemporaryFile(uri) {
      bytesByUri.delete(uri)
    },

    async clearTemporaryFiles() {
      clearableUris.forEach(uri => bytesByUri.delete(uri))
      clearableUris.clear()
    },
  }

  initialFiles.forEach(([name, bytes]) => addStoredFile(name, bytes))
  return fileStorage
}

/** Returns the document picker's reply for a temporary copy of `bytes`. */
export function createPickedDocument(fileStorage, name, bytes) {
  const file = fileStorage.createTemporaryFile(name)
  file.writeBytes(bytes)
  return { uri: file.close(), name }
}
