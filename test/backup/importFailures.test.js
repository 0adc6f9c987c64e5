import { toBase64 } from '@exodus/bytes/base64.js'

import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { createPaprikaArchive } from './support/archives'
import { createImageBytes, exportDocument, importContents, listTitles, readStorage } from './support/library'
import { openSampleStore } from './support/sampleLibrary'

/** Returns an installation with an older version of the sample's first recipe, and the sample's backup. */
async function prepareBackup() {
  const document = await exportDocument(await openSampleStore())
  document.recipes[0].updatedAt = '2099-01-01T00:00:00.000Z'
  const store = await openTestStore()
  const imageUri = await store.images.storeBytes(createImageBytes(9))
  await saveTestRecipe(store, { id: document.recipes[0].id, title: 'Old tart', steps: ['Bake.'], imageUri })
  return { store, contents: JSON.stringify(document) }
}

async function prepareArchive() {
  const photo_data = toBase64(createImageBytes(1))
  const contents = createPaprikaArchive([
    { name: 'Plum cake', photo_data, categories: ['Baking'] },
    { name: 'Rowan jelly', photo_data, ingredients: '1 kg rowanberries' },
  ])
  return { store: await openTestStore(), contents }
}

/** Replaces the second image write of `store` with `intercept(write)`. */
function interceptSecondWrite({ services: { fileStorage } }, intercept) {
  const { writeFile } = fileStorage
  let writeCount = 0
  fileStorage.writeFile = (name, bytes) =>
    ++writeCount === 2 ? intercept(() => writeFile(name, bytes)) : writeFile(name, bytes)
}

describe.each([
  ['a backup', prepareBackup],
  ['an archive', prepareArchive],
])('importing %s', (description, prepareImport) => {
  let store
  let contents
  let expectedStorage

  beforeEach(async () => {
    ;({ store, contents } = await prepareImport())
    expectedStorage = await readStorage(store)
  })

  test('changes nothing when any one statement up to the commit fails', async () => {
    const { database } = store.services
    let failedSql = null

    for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex++) {
      const startIndex = database.statements.length
      database.failWhen(() => database.statements.length - 1 === startIndex + failingIndex)
      const state = await importContents(store, contents)
      database.failWhen(null)
      failedSql = database.statements[startIndex + failingIndex]

      expect(state).toMatchObject({ status: 'failed', errorCode: 'storageFull' })
      expect(await readStorage(store)).toEqual(expectedStorage)
    }
    expect((await importContents(store, contents)).status).toBe('imported')
  })

  test('changes nothing when the disk fills up between two images', async () => {
    interceptSecondWrite(store, write => {
      store.services.fileStorage.isFull = true
      return write()
    })

    const state = await importContents(store, contents)

    expect(state.errorCode).toBe('storageFull')
    expect(await readStorage(store)).toEqual(expectedStorage)
  })

  test('changes nothing when cancelled between two images', async () => {
    interceptSecondWrite(store, write => write().then(() => store.backup.cancel()))

    const state = await importContents(store, contents)

    expect(state.errorCode).toBe('cancelled')
    expect(await readStorage(store)).toEqual(expectedStorage)
  })

  test('leaves no row or file when the app is killed between two images', async () => {
    await new Promise(resolve => {
      interceptSecondWrite(store, write => write().then(() => new Promise(() => resolve())))
      importContents(store, contents)
    })

    expect(await readStorage(await openTestStore(store.services))).toEqual(expectedStorage)
  })

  test('needs no read after the commit to show the recipes', async () => {
    const { database } = store.services
    const startIndex = database.statements.length
    database.failWhen(() => database.statements.slice(startIndex, -1).includes('COMMIT'))

    const state = await importContents(store, contents)

    expect(state.status).toBe('imported')
    expect(listTitles(store)).toHaveLength(2)
  })
})
