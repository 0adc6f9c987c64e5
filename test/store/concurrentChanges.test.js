import { selectCategories } from '../../app/database/categoryRepository'
import { exportBytes, importContents, loadRecipeByTitle } from '../backup/support/library'
import { openSampleStore } from '../backup/support/sampleLibrary'
import { SOUP_PHOTO } from '../support/importFixtures'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { addTypedLines, getRowTexts } from '../support/shopping'
import { addPhotos, waitForQueue } from './imports/support'

let store

beforeEach(async () => (store = await openTestStore()))

const findUserIngredients = () => store.ingredients.all.filter(ingredient => ingredient.isUserCreated)

describe('during a backup import', () => {
  let bytes

  beforeAll(async () => (bytes = await exportBytes(await openSampleStore())))

  /** Calls `change` inside the import's transaction, and waits for both. */
  async function changeDuringImport(change) {
    const { fileStorage } = store.services
    const { writeFile } = fileStorage
    let result
    jest.spyOn(fileStorage, 'writeFile').mockImplementationOnce((...parameters) => {
      result = change()
      return writeFile(...parameters)
    })
    await importContents(store, bytes)
    await result
  }

  test('a recipe in a default category that the import replaces is saved in the imported one', async () => {
    await changeDuringImport(() => saveTestRecipe(store, { title: 'Flan' }))

    expect((await loadRecipeByTitle(store, 'Flan')).categoryId).toBe(store.categories.getDefault().id)
  })

  test('a saved recipe uses the imported ingredient of the same name', async () => {
    await changeDuringImport(() => saveTestRecipe(store, { ingredients: ['1 kg rowanberries'] }))

    expect(findUserIngredients()).toHaveLength(1)
  })

  test('a new category does not bring back the replaced defaults', async () => {
    await changeDuringImport(() => store.categories.add('Bread'))

    expect(await store.database.run(selectCategories)).toHaveLength(8)
  })

  test('a typed item is summed with the imported one', async () => {
    await changeDuringImport(() => addTypedLines(store, ['2 leeks']))

    expect(getRowTexts(store)).toEqual(['5 leeks', 'candles'])
  })

  test('a shared photo is read', async () => {
    await changeDuringImport(() => addPhotos(store, [SOUP_PHOTO]))
    await waitForQueue(store)

    expect(store.imports.readyJobs).toMatchObject([{ draft: { title: 'Leek soup' } }])
  })
})

describe('during an ingredient merge', () => {
  let recipeId
  let sourceId

  beforeEach(async () => {
    recipeId = await saveTestRecipe(store, { ingredients: ['2 quandongs', '1 leek', '1 peach'] })
    sourceId = findUserIngredients()[0].id
  })

  test('an edit of the merged ingredient does not bring it back', async () => {
    await Promise.all([store.ingredients.merge(sourceId, 'peach'), store.ingredients.toggleSeasonMonth(sourceId, 1)])

    store = await openTestStore(store.services)

    expect(findUserIngredients()).toEqual([])
  })

  test('a second tap on Merge leaves each ingredient in the summary once, in row order', async () => {
    await Promise.all([store.ingredients.merge(sourceId, 'peach'), store.ingredients.merge(sourceId, 'peach')])

    expect(store.recipes.getSummary(recipeId).ingredientIds).toEqual(['peach', 'leek'])
  })
})
