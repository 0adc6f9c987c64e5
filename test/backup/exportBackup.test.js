import { exportBackup } from '../../app/backup/exportBackup'
import { ProgressTracker } from '../../app/backup/ProgressTracker'
import { createTestServices } from '../support/createTestServices'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { exportBytes, exportDocument, importContents, importDocument, readLibrary } from './support/library'
import { openSampleStore } from './support/sampleLibrary'

test('shares one JSON file named after the local date', async () => {
  const clock = { getTime: () => new Date(2027, 2, 5, 23, 30).getTime() }
  const store = await openTestStore(await createTestServices({ clock }))

  await store.backup.exportLibrary()

  expect(store.services.sharing.sharedFiles).toMatchObject([
    { name: 'pipkin-backup-2027-03-05.json', mimeType: 'application/json' },
  ])
})

test('exports the preferences and no state of the device', async () => {
  const store = await openTestStore()
  await store.settings.update({ interruptedEditor: { title: 'Unsaved' }, cookingProgress: [] })

  const { settings } = await exportDocument(store)

  expect(Object.keys(settings)).toEqual(['unitSystem', 'hemisphere', 'appearance', 'shoppingCategoryOrder'])
})

test("restores a hemisphere that was only the device's default", async () => {
  const services = await createTestServices()
  services.device.regionCode = 'NZ'
  const target = await openTestStore()

  await importDocument(target, await exportDocument(await openTestStore(services)))

  expect(target.settings.values.hemisphere).toBe('southern')
})

test('reports an image that cannot be read and exports the rest', async () => {
  const store = await openSampleStore()
  jest.spyOn(store.services.fileStorage, 'readFile').mockRejectedValueOnce(new Error('EIO'))

  await store.backup.exportLibrary()

  expect(store.backup.state.result).toMatchObject({
    recipeCount: 2,
    imageCount: 2,
    notices: [{ recipeTitle: 'Leek tart', code: 'missingAtExport' }],
  })
})

test('restores a recipe that is at every limit', async () => {
  const source = await openTestStore()
  await saveTestRecipe(source, {
    title: 'T'.repeat(120),
    ...{ servings: 99, prepMin: 1440, cookMin: 1440, restMin: 43_200 },
    ingredients: Array(300).fill('1 leek'),
    steps: Array(200).fill('Stir.'),
  })
  const target = await openTestStore()

  await importContents(target, await exportBytes(source))

  expect(await readLibrary(target)).toEqual(await readLibrary(source))
})

test('restores a library of several batches in the same order', async () => {
  const source = await openTestStore(await createTestServices({ clock: { getTime: () => 0 } }))
  for (let index = 0; index < 205; index++) await saveTestRecipe(source, { title: `Soup ${index}`, steps: ['Stir.'] })
  const target = await openTestStore()

  await importContents(target, await exportBytes(source))

  expect(await readLibrary(target)).toEqual(await readLibrary(source))
})

test('splits a library that is too large for one file into parts that restore it', async () => {
  const source = await openSampleStore()
  const target = await openTestStore()

  const { files } = await exportBackup(source, new ProgressTracker(source.services.clock, () => {}), 1)
  for (const file of files) await importContents(target, source.services.fileStorage.readUri(file.uri))

  expect(files).toHaveLength(2)
  expect(await readLibrary(target)).toEqual(await readLibrary(source))
})

test('shares nothing and leaves no file on a full disk', async () => {
  const { backup, services } = await openSampleStore()
  services.fileStorage.isFull = true

  await expect(backup.exportLibrary()).rejects.toMatchObject({ name: 'StorageError' })

  expect(services.sharing.sharedFiles).toEqual([])
  expect(services.fileStorage.listTemporaryUris()).toEqual([])
})

test('shares nothing and leaves no file when cancelled', async () => {
  const { backup, services } = await openSampleStore()
  jest.spyOn(services.fileStorage, 'readFile').mockImplementationOnce(async () => backup.cancel())

  await backup.exportLibrary()

  expect(backup.state).toMatchObject({ status: 'failed', errorCode: 'cancelled' })
  expect(services.sharing.sharedFiles).toEqual([])
  expect(services.fileStorage.listTemporaryUris()).toEqual([])
})
