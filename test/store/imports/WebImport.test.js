import { SAMPLE_LINKS } from '../../../dev/standIns/fixturePages'
import { createRecipePage } from '../../support/importFixtures'
import { openTestStore, saveTestRecipe } from '../../support/openTestStore'
import { flushPromises, listImageNames, restartStore, saveJob, selectStoredJobs } from './support'

const LINK = 'https://example.com/barley-soup'
const PHOTO_LINK = 'https://example.com/images/tomato-galette.jpg'

let store
let webImport

const getRequestedUrls = () => store.services.fetch.requests.map(request => request.url)

beforeEach(async () => {
  store = await openTestStore()
  webImport = store.imports.createWebImport()
})

afterEach(() => webImport.reset())

test('requests only the page and its photo', async () => {
  await webImport.start(SAMPLE_LINKS.jsonLd)

  expect(getRequestedUrls()).toEqual([SAMPLE_LINKS.jsonLd, PHOTO_LINK])
})

test('upgrades the page and its photo to https', async () => {
  store.services.fetch.addPage(LINK, createRecipePage({ image: PHOTO_LINK.replace('https', 'http') }))

  await webImport.start(LINK.replace('https', 'http'))

  expect(getRequestedUrls()).toEqual([LINK, PHOTO_LINK])
})

test('keeps a ready job and its photo after the screen is left and the app restarts', async () => {
  await webImport.start(SAMPLE_LINKS.jsonLd)
  webImport.reset()

  const restartedStore = await restartStore(store)

  const [imageUri] = await listImageNames(restartedStore)
  expect(restartedStore.imports.readyJobs).toMatchObject([{ kind: 'web', attempts: 1, imageUri }])
})

test('records a failure on the job', async () => {
  await webImport.start(SAMPLE_LINKS.forbidden)

  expect(await selectStoredJobs(store)).toMatchObject([{ kind: 'web', state: 'failed', error: 'refused' }])
})

test('removes a failed job when the screen is left', async () => {
  await webImport.start(SAMPLE_LINKS.forbidden)

  webImport.reset()

  expect(await selectStoredJobs(store)).toEqual([])
})

test('removes a job that is not ready at the next launch', async () => {
  await webImport.start(SAMPLE_LINKS.forbidden)

  expect(await selectStoredJobs(await restartStore(store))).toEqual([])
})

test('leaves nothing when cancelled before the job is written', async () => {
  const importing = webImport.start(SAMPLE_LINKS.jsonLd)

  webImport.reset()
  await importing

  expect(await selectStoredJobs(store)).toEqual([])
  expect(getRequestedUrls()).toEqual([])
})

test('leaves nothing when cancelled during the photo download', async () => {
  store.services.fetch.addPage(PHOTO_LINK, { isUnresponsive: true })
  const importing = webImport.start(SAMPLE_LINKS.jsonLd)
  await flushPromises()

  webImport.reset()
  await importing

  expect(webImport.state.status).toBe('idle')
  expect(await selectStoredJobs(store)).toEqual([])
})

test('completes without the photo when it cannot be stored', async () => {
  store.services.fileStorage.isFull = true

  await webImport.start(SAMPLE_LINKS.jsonLd)

  expect(store.imports.readyJobs).toMatchObject([{ imageUri: null }])
})

test('reopens the ready draft of the same link', async () => {
  await webImport.start(SAMPLE_LINKS.jsonLd)
  const expectedState = webImport.state

  await webImport.start(`${SAMPLE_LINKS.jsonLd}?utm_medium=social`)

  expect(webImport.state).toEqual(expectedState)
  expect(await selectStoredJobs(store)).toHaveLength(1)
})

test('recognizes a saved recipe behind a redirect', async () => {
  const recipeId = await saveTestRecipe(store, { steps: ['Simmer.'], sourceUrl: LINK })
  store.services.fetch.addPage('https://example.com/s/1', { url: LINK, body: createRecipePage() })

  await webImport.start('example.com/s/1')

  expect(webImport.state).toEqual({ status: 'duplicate', recipeId })
  expect(await selectStoredJobs(store)).toEqual([])
})

test('ignores a stored source that is not a link', async () => {
  await saveTestRecipe(store, { steps: ['Simmer.'], sourceUrl: 'Copied from example.com' })

  await webImport.start(SAMPLE_LINKS.jsonLd)

  expect(webImport.state.status).toBe('ready')
})

test('deletes the downloaded photo when the recipe is saved without it', async () => {
  await webImport.start(SAMPLE_LINKS.jsonLd)

  await saveJob(store, store.imports.readyJobs[0], { imageUri: null })

  expect(await listImageNames(store)).toEqual([])
})
