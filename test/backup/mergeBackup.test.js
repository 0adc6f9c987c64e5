import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import {
  addShoppingItem,
  createImageBytes,
  exportDocument,
  importDocument,
  listTitles,
  loadRecipeByTitle,
  readLibrary,
  readStorage,
} from './support/library'
import { openSampleStore } from './support/sampleLibrary'

const FUTURE_TIMESTAMP = '2099-01-01T00:00:00.000Z'
const PAST_TIMESTAMP = '2001-01-01T00:00:00.000Z'

const listCategoryNames = store => store.categories.all.map(category => category.name)
const findIngredients = (store, name) => store.ingredients.all.filter(ingredient => ingredient.name === name)

let store
let document

beforeEach(async () => {
  store = await openSampleStore()
  document = await exportDocument(store)
})

/** Returns another installation that is already in use. */
async function openOtherStore(recipe) {
  const otherStore = await openTestStore()
  await saveTestRecipe(otherStore, { title: 'Flan', steps: ['Bake.'], ...recipe })
  return otherStore
}

describe('recipes', () => {
  test('keeps the recipes that the backup lacks', async () => {
    const otherStore = await openOtherStore()

    await importDocument(otherStore, document)

    expect(listTitles(otherStore)).toEqual(['Flan', 'Leek tart', 'Rowanberry jam'])
  })

  test('replaces a recipe with a newer version', async () => {
    Object.assign(document.recipes[0], { title: 'Leek quiche', steps: [], updatedAt: FUTURE_TIMESTAMP })

    const { summary } = await importDocument(store, document)

    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 1, unchangedCount: 1 })
    expect((await loadRecipeByTitle(store, 'Leek quiche')).steps).toEqual([])
  })

  test('keeps a recipe that is newer than the backup', async () => {
    Object.assign(document.recipes[0], { title: 'Leek quiche', updatedAt: PAST_TIMESTAMP })

    await importDocument(store, document)

    expect(listTitles(store)).toEqual(['Leek tart', 'Rowanberry jam'])
  })

  test('keeps a favourite when a newer version is not one', async () => {
    Object.assign(document.recipes[0], { isFavorite: false, updatedAt: FUTURE_TIMESTAMP })

    await importDocument(store, document)

    expect((await loadRecipeByTitle(store, 'Leek tart')).isFavorite).toBe(true)
  })

  test("changes nothing when importing the library's own backup", async () => {
    const expectedStorage = await readStorage(store)

    await importDocument(store, document)

    expect(await readStorage(store)).toEqual(expectedStorage)
  })
})

describe('images', () => {
  test('deletes the images of a replaced version', async () => {
    Object.assign(document.recipes[0], { sourceImageUris: [], updatedAt: FUTURE_TIMESTAMP })

    await importDocument(store, document)

    expect((await readStorage(store)).fileNames).toEqual([(await loadRecipeByTitle(store, 'Leek tart')).imageUri])
  })

  test('keeps the stored images when those of a newer version were missing at export', async () => {
    const { imageUri, sourceImageUris } = document.recipes[0]
    Object.assign(document.images, { [imageUri]: null, [sourceImageUris[0]]: null })
    document.recipes[0].updatedAt = FUTURE_TIMESTAMP

    await importDocument(store, document)

    expect((await readStorage(store)).fileNames).toEqual([imageUri, ...sourceImageUris].sort())
  })

  test('brings back an image that is missing from an otherwise equal recipe', async () => {
    const { fileStorage } = store.services
    await fileStorage.deleteFile(document.recipes[0].imageUri)
    const restartedStore = await openTestStore(store.services)

    await importDocument(restartedStore, document)

    const { imageUri } = await loadRecipeByTitle(restartedStore, 'Leek tart')
    expect(await fileStorage.readFile(imageUri)).toEqual(createImageBytes(1))
  })

  test('never uses a name from the file as a file name', async () => {
    document.images['../../pipkin.db'] = document.images[document.recipes[0].imageUri]
    document.recipes[0].imageUri = '../../pipkin.db'
    const otherStore = await openTestStore()

    await importDocument(otherStore, document)

    expect((await readStorage(otherStore)).fileNames).toEqual(
      Array(3).fill(expect.stringMatching(/^[\da-f-]{36}\.jpg$/)),
    )
  })
})

describe('categories', () => {
  test('matches by name, ignoring case, and appends the others', async () => {
    const otherStore = await openOtherStore()
    await otherStore.categories.add('PRESERVES')

    await importDocument(otherStore, document)

    expect(listCategoryNames(otherStore).slice(3)).toEqual(['Side', 'Breakfast', 'Drink', 'PRESERVES', 'On the side'])
    expect((await loadRecipeByTitle(otherStore, 'Rowanberry jam')).categoryId).toBe(otherStore.categories.all[6].id)
  })

  test('does not bring back the old name of a renamed category', async () => {
    await store.categories.rename(store.categories.all[6].id, 'Jars')

    await importDocument(store, document)

    expect(listCategoryNames(store).slice(6)).toEqual(['Jars'])
  })
})

describe('ingredients', () => {
  test("matches another installation's own ingredient by name and applies the edits", async () => {
    const otherStore = await openOtherStore({ ingredients: ['2 rowanberries'] })

    await importDocument(otherStore, document)

    const [ingredient, ...duplicates] = findIngredients(otherStore, 'rowanberry')
    expect(duplicates).toEqual([])
    expect(ingredient).toMatchObject({ shoppingCategory: 'fruit', seasonMonths: [9, 10] })
    expect((await loadRecipeByTitle(otherStore, 'Rowanberry jam')).ingredients[0].ingredientId).toBe(ingredient.id)
  })

  test('keeps an edit made on this installation', async () => {
    await store.ingredients.update('leek', { seasonMonths: [7] })

    await importDocument(store, document)

    expect(store.ingredients.getById('leek').seasonMonths).toEqual([7])
  })

  test('does not bring back an ingredient that was merged into another', async () => {
    await store.ingredients.merge(findIngredients(store, 'rowanberry')[0].id, 'cranberry')

    await importDocument(store, document)

    expect(findIngredients(store, 'rowanberry')).toEqual([])
  })
})

test('does not add to the amount of a product that is already on the shopping list', async () => {
  const otherStore = await openOtherStore()
  await addShoppingItem(otherStore, { ingredientId: 'leek', customName: 'leeks', quantity: 5 })

  await importDocument(otherStore, document)
  await importDocument(otherStore, document)

  expect((await readLibrary(otherStore)).shoppingItems).toMatchObject([
    { customName: 'leeks', quantity: 5 },
    { customName: 'candles' },
  ])
})

test('restores only the settings that the user has not chosen on this installation', async () => {
  const otherStore = await openTestStore()
  await otherStore.settings.update({ appearance: 'light' })

  await importDocument(otherStore, document)

  expect(otherStore.settings.values).toMatchObject({ appearance: 'light', unitSystem: 'metric' })
})
