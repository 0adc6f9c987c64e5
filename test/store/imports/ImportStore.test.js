import { BLANK_PHOTO, NEXT_PAGE_PHOTO, pauseRecognition, SOUP_PHOTO, STEW_PHOTO } from '../../support/importFixtures'
import {
  addPhotos,
  flushPromises,
  listImageNames,
  openStoreWithPhotos,
  restartStore,
  saveJob,
  selectStoredJobs,
  waitForQueue,
} from './support'

async function openStoreWithDraft(otherPhotos = []) {
  const store = await openStoreWithPhotos([SOUP_PHOTO, ...otherPhotos])
  return { store, job: store.imports.readyJobs[0] }
}

const addPage = ({ imports, services }, job, photo) => imports.pages.addPage(job, services.createPhoto(photo))

describe('saveRecipe', () => {
  test('marks the job as saved', async () => {
    const { store, job } = await openStoreWithDraft()

    const recipeId = await saveJob(store, job)

    expect(await selectStoredJobs(store)).toMatchObject([{ state: 'saved', recipeId }])
  })

  test('stores no recipe when the job cannot be written', async () => {
    const { store, job } = await openStoreWithDraft()
    store.services.database.failWhen(sql => sql.includes('INSERT INTO importJob'))

    await expect(saveJob(store, job)).rejects.toThrow('disk is full')

    const { imports, recipes } = await restartStore(store)
    expect(recipes.summaries).toEqual([])
    expect(imports.readyJobs).toHaveLength(1)
  })

  test('hands the page over to the recipe, which deletes it with itself', async () => {
    const { store, job } = await openStoreWithDraft()
    const recipeId = await saveJob(store, job)
    expect(await listImageNames(store)).toEqual(job.pageUris)

    await store.recipes.delete(recipeId)

    expect(await listImageNames(store)).toEqual([])
  })
})

describe('a saved job', () => {
  test('is cleared at the next launch', async () => {
    const { store, job } = await openStoreWithDraft([STEW_PHOTO])
    await saveJob(store, job)

    expect(await selectStoredJobs(await restartStore(store))).toMatchObject([{ state: 'ready' }])
  })

  test('is cleared when a new batch starts', async () => {
    const { store, job } = await openStoreWithDraft()
    await saveJob(store, job)

    await addPhotos(store, [STEW_PHOTO])
    await waitForQueue(store)

    expect(await selectStoredJobs(store)).toMatchObject([{ state: 'ready' }])
  })

  test('leaves the queue when its recipe is deleted', async () => {
    const { store, job } = await openStoreWithDraft()

    await store.recipes.delete(await saveJob(store, job))

    expect(store.imports.queuedJobs).toEqual([])
  })
})

test('deletes the images of a discarded job', async () => {
  const { store, job } = await openStoreWithDraft()

  await store.imports.discardJob(job.id)

  expect(await store.services.fileStorage.listNames()).toEqual([])
})

describe('adding a page', () => {
  test('recognizes only the new page', async () => {
    const { store, job } = await openStoreWithDraft()

    await addPage(store, job, NEXT_PAGE_PHOTO)

    expect(store.services.textRecognizer.recognizedUris).toHaveLength(2)
  })

  test('survives a restart', async () => {
    const { store, job } = await openStoreWithDraft()
    const { draft } = await addPage(store, job, NEXT_PAGE_PHOTO)

    const { imports } = await restartStore(store)

    expect(imports.getJob(job.id)).toMatchObject({ draft, pageUris: [job.inputUri, expect.any(String)] })
  })

  test('leaves no image when the page is refused', async () => {
    const { store, job } = await openStoreWithDraft()

    await addPage(store, job, BLANK_PHOTO)

    expect(await listImageNames(store)).toEqual(job.pageUris)
  })

  test('is dropped when the recipe is saved first', async () => {
    const { store, job } = await openStoreWithDraft()
    const resumeRecognition = pauseRecognition(store.services)
    const addition = addPage(store, job, NEXT_PAGE_PHOTO)
    await flushPromises()

    await saveJob(store, job)
    resumeRecognition()
    await addition

    expect(await selectStoredJobs(store)).toMatchObject([{ state: 'saved' }])
    expect(await listImageNames(store)).toEqual(job.pageUris)
  })
})
