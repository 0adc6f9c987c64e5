import { exportBytes, importContents } from '../backup/support/library'
import { openSampleStore } from '../backup/support/sampleLibrary'
import { createTestServices } from '../support/createTestServices'
import { openTestStore } from '../support/openTestStore'

const waitForBackgroundWork = () => new Promise(resolve => setImmediate(resolve))
const countThumbnails = async ({ fileStorage }) =>
  (await fileStorage.listNames()).filter(name => name.startsWith('thumbnail-')).length

test('creates the thumbnails of restored images after the import', async () => {
  const store = await openTestStore()

  await importContents(store, await exportBytes(await openSampleStore()))
  await waitForBackgroundWork()

  expect(await countThumbnails(store.services)).toBe(3)
})

test('finishes the import before the thumbnails, and resumes them after a restart', async () => {
  const store = await openTestStore()
  jest.spyOn(store.services.imageEditor, 'renderJpeg').mockReturnValueOnce(new Promise(() => {}))
  await importContents(store, await exportBytes(await openSampleStore()))
  await waitForBackgroundWork()
  await store.close()

  await openTestStore(store.services)
  await waitForBackgroundWork()

  expect(await countThumbnails(store.services)).toBe(3)
})

test('deletes an exported file at the next launch', async () => {
  const { backup, services } = await openTestStore()
  await backup.exportLibrary()
  expect(services.fileStorage.listTemporaryUris()).toHaveLength(1)

  await openTestStore(services)

  expect(services.fileStorage.listTemporaryUris()).toEqual([])
})

test('stays idle when the picker is dismissed', async () => {
  const { backup } = await openTestStore()

  await backup.pickAndImport()

  expect(backup.state).toEqual({ status: 'idle' })
})

test('reports a picker that fails', async () => {
  const { backup, services } = await openTestStore()
  jest.spyOn(services.documentPicker, 'pickDocument').mockRejectedValue(new Error('Could not copy the file'))

  await backup.pickAndImport()

  expect(backup.state).toEqual({ status: 'failed', errorCode: 'unexpected' })
})

test('exports once for a double tap', async () => {
  const { backup, services } = await openTestStore()

  await Promise.all([backup.exportLibrary(), backup.exportLibrary()])

  expect(services.sharing.sharedFiles).toHaveLength(1)
})

test('lets a timer cancel a long import', async () => {
  let time = 0
  const store = await openTestStore(await createTestServices({ clock: { getTime: () => (time += 10) } }))
  const bytes = await exportBytes(await openSampleStore())

  setTimeout(() => store.backup.cancel(), 0)
  const state = await importContents(store, bytes)

  expect(state.errorCode).toBe('cancelled')
})
