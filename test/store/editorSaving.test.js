import { EditorStore } from '../../app/store/editor/EditorStore'
import { SOUP_PHOTO } from '../support/importFixtures'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { flushPromises, listImageNames, openStoreWithPhotos, restartStore } from './imports/support'

let store
let recipeId

const storePhoto = () => store.images.storePhoto(store.services.createPhoto())
const openEdit = async parameters =>
  new EditorStore(store, { recipe: await store.recipes.loadRecipe(recipeId), ...parameters })

async function saveEditor(editor) {
  await editor.save()
  return store.recipes.loadRecipe(editor.savedRecipeId)
}

/** Stores the form of `editor` as the screen does in the background, restarts, and returns the route parameters. */
async function interruptEditor(editor, parameters) {
  await store.settings.update({ interruptedEditor: { ...parameters, formState: editor.form.getState() } })
  store = await restartStore(store)
  return store.settings.values.interruptedEditor
}

describe('an edit', () => {
  beforeEach(async () => {
    store = await openTestStore()
    await store.categories.add('Jam')
    recipeId = await saveTestRecipe(store, {
      categoryName: 'Jam',
      ingredients: ['2 quandongs'],
      imageUri: await storePhoto(),
      sourceImageUris: [await storePhoto()],
    })
  })

  test('keeps a favourite that was marked while it was open', async () => {
    const editor = await openEdit()
    await store.recipes.setFavorite(recipeId, true)

    expect((await saveEditor(editor)).isFavorite).toBe(true)
  })

  test('keeps the photo that another editor saved while it was open', async () => {
    const [editor, otherEditor] = [await openEdit(), await openEdit()]
    await otherEditor.setPhoto(store.services.createPhoto())
    const { imageUri } = await saveEditor(otherEditor)

    expect((await saveEditor(editor)).imageUri).toBe(imageUri)
  })

  test('links a row to the ingredient that its own was merged into', async () => {
    const editor = await openEdit()
    await store.ingredients.merge(store.recipes.getSummary(recipeId).ingredientIds[0], 'peach')

    expect((await saveEditor(editor)).ingredients).toMatchObject([{ ingredientId: 'peach' }])
  })

  test('stores a deleted recipe again without its deleted images', async () => {
    const editor = await openEdit()
    await store.recipes.delete(recipeId)

    expect(await saveEditor(editor)).toMatchObject({ title: 'Leek soup', imageUri: null, sourceImageUris: [] })
  })

  test('takes the default category when its own was deleted', async () => {
    const editor = await openEdit()
    await store.recipes.delete(recipeId)
    await store.categories.delete(editor.form.fields.categoryId)

    expect((await saveEditor(editor)).categoryId).toBe(store.categories.getDefault().id)
  })

  test('keeps its new photo when the system ends the app', async () => {
    const editor = await openEdit()
    await editor.setPhoto(store.services.createPhoto())
    const { formState } = await interruptEditor(editor, { recipeId })

    await saveEditor(await openEdit({ formState }))

    expect(await listImageNames(store)).toContain(editor.form.fields.imageUri)
  })

  test('reopens as a new recipe when its recipe is gone at launch', async () => {
    const editor = await openEdit()
    await store.recipes.delete(recipeId)

    expect(await interruptEditor(editor, { recipeId })).toEqual({ formState: editor.form.getState() })
  })
})

describe('manual entry', () => {
  beforeEach(async () => (store = await openTestStore()))

  test('deletes the photo of a restored form that is discarded', async () => {
    const editor = new EditorStore(store, {})
    await editor.setPhoto(store.services.createPhoto())
    const parameters = await interruptEditor(editor, {})

    await store.settings.update({ interruptedEditor: null })
    new EditorStore(store, parameters).close()
    await flushPromises()

    expect(await listImageNames(store)).toEqual([])
  })

  test('keeps the images of a stored form when Android unmounts the screen', async () => {
    const sourceImageUris = [await storePhoto()]
    const editor = new EditorStore(store, { sourceImageUris })
    await editor.setPhoto(store.services.createPhoto())
    await store.settings.update({ interruptedEditor: { sourceImageUris, formState: editor.form.getState() } })

    editor.close()
    await flushPromises()

    expect(await listImageNames(store)).toHaveLength(2)
  })

  test('deletes a photo that is stored after the editor has closed', async () => {
    const editor = new EditorStore(store, {})

    const storing = editor.setPhoto(store.services.createPhoto())
    editor.close()
    await storing
    await flushPromises()

    expect(await listImageNames(store)).toEqual([])
  })
})

describe('a review', () => {
  let job
  const openReview = () => new EditorStore(store, { importJobId: job.id })

  beforeEach(async () => {
    store = await openStoreWithPhotos([SOUP_PHOTO])
    ;[job] = store.imports.readyJobs
  })

  test('keeps the source pages when another editor has saved the same job', async () => {
    const editor = openReview()
    await saveEditor(openReview())

    expect((await saveEditor(editor)).sourceImageUris).toEqual(job.pageUris)
  })

  test('refers to no deleted page when its job was discarded', async () => {
    const editor = openReview()
    await store.imports.discardJob(job.id)

    expect(await saveEditor(editor)).toMatchObject({ title: 'Leek soup', sourceImageUris: [] })
  })
})
