import { createTestServices } from '../../support/createTestServices'
import {
  BLANK_PHOTO,
  failWrites,
  LETTER_PHOTO,
  pauseRecognition,
  SOUP_PHOTO,
  STEW_PHOTO,
} from '../../support/importFixtures'
import { openTestStore } from '../../support/openTestStore'
import {
  addPhotos,
  flushPromises,
  listImageNames,
  openStoreWithPhotos,
  restartStore,
  selectStoredJobs,
  waitForQueue,
} from './support'

async function openPausedStore(photos) {
  const store = await openTestStore()
  const resumeRecognition = pauseRecognition(store.services)
  await addPhotos(store, photos)
  await flushPromises()
  return { store, resumeRecognition }
}

test('processes one image at a time', async () => {
  const { store } = await openPausedStore([SOUP_PHOTO, STEW_PHOTO])

  expect(await selectStoredJobs(store)).toMatchObject([{ state: 'processing' }, { state: 'pending' }])
})

test.each([
  ['no-text', BLANK_PHOTO],
  ['no-recipe', LETTER_PHOTO],
  ['unreadable', { error: 'RECOGNITION_FAILED' }],
])('fails with the error %s after one attempt', async (error, photo) => {
  const store = await openStoreWithPhotos([photo])

  expect(await selectStoredJobs(store)).toMatchObject([{ state: 'failed', error, attempts: 1 }])
})

test('counts a retry as another attempt', async () => {
  const store = await openStoreWithPhotos([BLANK_PHOTO])

  await store.imports.photos.retryJob(store.imports.failedJobs[0].id)
  await waitForQueue(store)

  expect(await selectStoredJobs(store)).toMatchObject([{ state: 'failed', attempts: 2 }])
})

test('recognizes an upright page once', async () => {
  const store = await openStoreWithPhotos([SOUP_PHOTO])

  expect(store.services.textRecognizer.recognizedUris).toHaveLength(1)
})

test('reads a sideways page within one attempt, to the same draft', async () => {
  const store = await openStoreWithPhotos([SOUP_PHOTO, { ...SOUP_PHOTO, uprightRotation: 90 }])

  const [uprightJob, sidewaysJob] = store.imports.readyJobs
  expect(sidewaysJob).toMatchObject({ attempts: 1, draft: uprightJob.draft })
})

test('keeps only the upright copy of a sideways page', async () => {
  const store = await openStoreWithPhotos([{ ...SOUP_PHOTO, uprightRotation: 270 }])

  const names = await listImageNames(store)
  expect(names).toEqual(store.imports.readyJobs[0].pageUris)
  expect(await store.services.textRecognizer.recognize(store.images.getUri(names[0]))).toEqual(SOUP_PHOTO)
})

test("deletes the picker's temporary files", async () => {
  const store = await openStoreWithPhotos([SOUP_PHOTO, BLANK_PHOTO])

  expect(store.services.fileStorage.listTemporaryUris()).toEqual([])
})

test('fails the interrupted job and continues the pending one after a restart', async () => {
  const { store, resumeRecognition } = await openPausedStore([SOUP_PHOTO, STEW_PHOTO])
  await store.close()
  resumeRecognition()

  const restartedStore = await openTestStore(store.services)
  await waitForQueue(restartedStore)

  expect(await selectStoredJobs(restartedStore)).toMatchObject([
    { state: 'failed', error: 'interrupted', attempts: 1 },
    { state: 'ready', attempts: 1 },
  ])
})

test('does not read a failed photo again after a restart', async () => {
  const store = await restartStore(await openStoreWithPhotos([BLANK_PHOTO]))

  await waitForQueue(store)

  expect(await selectStoredJobs(store)).toMatchObject([{ state: 'failed', attempts: 1 }])
})

test('queues a pick that Android interrupted', async () => {
  const services = await createTestServices()
  services.imagePicker.pendingUris.push(services.createPhoto(SOUP_PHOTO))

  const store = await openTestStore(services)
  await flushPromises()

  expect(store.imports.readyJobs).toHaveLength(1)
})

test('fails each job once when every write fails', async () => {
  const { store, resumeRecognition } = await openPausedStore([SOUP_PHOTO, STEW_PHOTO])
  failWrites(store.services)

  resumeRecognition()
  await waitForQueue(store)

  expect(store.imports.queuedJobs).toMatchObject(Array(2).fill({ state: 'failed', error: 'storage' }))
})

test('starts up with an interrupted job while every write fails', async () => {
  const { store } = await openPausedStore([SOUP_PHOTO])
  failWrites(store.services)

  const restartedStore = await restartStore(store)

  expect(restartedStore.imports.queuedJobs).toMatchObject([{ state: 'failed', error: 'interrupted' }])
})

test('leaves no image and no progress when a job cannot be written', async () => {
  const store = await openTestStore()
  failWrites(store.services)

  await expect(addPhotos(store, [SOUP_PHOTO, STEW_PHOTO])).rejects.toThrow('disk is full')

  expect(await listImageNames(store)).toEqual([])
  expect(store.imports.photos.progress).toBeNull()
})
