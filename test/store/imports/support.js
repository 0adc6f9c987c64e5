import { when } from 'mobx'

import { selectImportJobs } from '../../../app/database/importJobRepository'
import { createRecipeFromDraft } from '../../../app/domain/createRecipeFromDraft'
import { openTestStore } from '../../support/openTestStore'

/** Resolves once all work that needs no timer has finished. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve))

export const waitForQueue = ({ imports }) => when(() => imports.photos.progress === null).then(flushPromises)

export const addPhotos = (store, photos) => store.imports.photos.addPhotos(photos.map(store.services.createPhoto))

/** Opens a fresh store and reads the canned `photos`. */
export async function openStoreWithPhotos(photos) {
  const store = await openTestStore()
  await addPhotos(store, photos)
  await waitForQueue(store)
  return store
}

export async function restartStore(store) {
  await store.close()
  return openTestStore(store.services)
}

export const selectStoredJobs = store => store.database.run(selectImportJobs)

export async function listImageNames({ services }) {
  const names = await services.fileStorage.listNames()
  return names.filter(name => !name.startsWith('thumbnail-'))
}

/** Saves the draft of `job` as the editor does. `fields` override the recipe's. */
export function saveJob({ categories, imports }, job, fields) {
  const recipe = createRecipeFromDraft(job.draft, {
    categoryId: categories.getDefault().id,
    ingredients: [],
    source: job.kind,
    imageUri: job.imageUri,
    sourceImageUris: job.pageUris,
    ...fields,
  })
  return imports.saveRecipe(job.id, recipe)
}
