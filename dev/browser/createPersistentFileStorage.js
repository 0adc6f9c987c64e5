import { createStore, del, entries, set } from 'idb-keyval'

import { createMemoryFileStorage } from '../standIns/memoryFileStorage'

/** Returns a fileStorage with object URLs, whose stored files persist in the IndexedDB database `databaseName`. */
export async function createPersistentFileStorage(databaseName) {
  const store = createStore(databaseName, 'files')

  return createMemoryFileStorage({
    initialFiles: await entries(store),
    createUri: (path, bytes) => `${URL.createObjectURL(new Blob([bytes]))}#${path}`,
    persistFile: (name, bytes) => (bytes ? set(name, bytes, store) : del(name, store)),
  })
}
