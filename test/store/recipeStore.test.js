import { StorageError } from '../../app/database/StorageError'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'

const findUserIngredients = store => store.ingredients.all.filter(ingredient => ingredient.isUserCreated)

const storePhoto = store => store.images.storePhoto(store.services.createPhoto())

test('stores text with SQL and JSON syntax unchanged', async () => {
  const store = await openTestStore()
  const text = `'); DROP TABLE recipe; -- "?" \\ ["$"] 🍋`

  const recipeId = await saveTestRecipe(store, { title: text, steps: [text, '12'] })

  expect(await store.recipes.loadRecipe(recipeId)).toMatchObject({ title: text, steps: [{ text }, { text: '12' }] })
})

test('creates one all-year ingredient in "other" for an unknown name', async () => {
  const store = await openTestStore()

  await Promise.all([
    saveTestRecipe(store, { ingredients: ['2 Quandongs', '1 quandong'] }),
    saveTestRecipe(store, { ingredients: ['3 ripe quandongs'] }),
  ])

  expect(findUserIngredients(store)).toMatchObject([{ name: 'quandong', shoppingCategory: 'other', seasonMonths: [] }])
})

test('leaves the library unchanged when any statement of a save fails', async () => {
  const store = await openTestStore()
  const { database } = store.services
  const recipeId = await saveTestRecipe(store, { ingredients: ['2 leeks'], steps: ['Chop.'] })
  const expectedRecipe = await store.recipes.loadRecipe(recipeId)
  const saveEdit = () =>
    saveTestRecipe(store, { id: recipeId, title: 'Jam', ingredients: ['1 quandong'], steps: ['Boil.'] })

  let failedIndex = 0
  for (; ; failedIndex++) {
    let statementIndex = 0
    database.failWhen(() => statementIndex++ === failedIndex)
    const error = await saveEdit().then(
      () => null,
      reason => reason,
    )
    database.failWhen(null)
    if (!error) break

    expect(error).toBeInstanceOf(StorageError)
    expect(store.recipes.summaries).toMatchObject([{ title: expectedRecipe.title }])
    await store.changeLibrary(() => {})
    expect(await store.recipes.loadRecipe(recipeId)).toEqual(expectedRecipe)
    expect(findUserIngredients(store)).toEqual([])
  }
  expect(failedIndex).toBeGreaterThan(5)
})

test("deletes a recipe's images with it", async () => {
  const store = await openTestStore()
  const recipeId = await saveTestRecipe(store, {
    imageUri: await storePhoto(store),
    sourceImageUris: [await storePhoto(store)],
  })

  await store.recipes.delete(recipeId)

  expect(await store.services.fileStorage.listNames()).toEqual([])
})

test('keeps an image that another recipe refers to', async () => {
  const store = await openTestStore()
  const imageUri = await storePhoto(store)
  await saveTestRecipe(store, { sourceImageUris: [imageUri] })

  await store.recipes.delete(await saveTestRecipe(store, { imageUri }))

  expect(await store.services.fileStorage.listNames()).toContain(imageUri)
})

test('deletes only the unreferenced images at the next launch', async () => {
  const store = await openTestStore()
  const imageUri = await storePhoto(store)
  await saveTestRecipe(store, { imageUri })
  await storePhoto(store)
  await store.close()

  await openTestStore(store.services)

  expect((await store.services.fileStorage.listNames()).sort()).toEqual([imageUri, `thumbnail-${imageUri}`].sort())
})

test('refuses content that a backup import would refuse', async () => {
  const store = await openTestStore()

  await expect(saveTestRecipe(store, { servings: 0 })).rejects.toThrow('Servings must be')

  expect(store.recipes.summaries).toEqual([])
})

test.each([
  ['a NUL', '\0Flan', '\ufffdFlan'],
  ['half a surrogate pair', '🍋 Flan \ud83c', '🍋 Flan \ufffd'],
])('stores %s as one replacement character', async (description, title, expectedTitle) => {
  const store = await openTestStore()

  const recipeId = await saveTestRecipe(store, { title })

  expect((await store.recipes.loadRecipe(recipeId)).title).toBe(expectedTitle)
})

test('lists no recipe after marking a deleted one as a favourite', async () => {
  const store = await openTestStore()
  const recipeId = await saveTestRecipe(store, {})
  await store.recipes.delete(recipeId)

  await store.recipes.setFavorite(recipeId, true)

  expect(store.recipes.summaries).toEqual([])
})

test('dates an edit after the previous version when the clock has moved back', async () => {
  const store = await openTestStore()
  const recipe = await store.recipes.loadRecipe(await saveTestRecipe(store, {}))
  store.services.clock.getTime = () => 0

  await store.recipes.save(recipe)

  expect(Date.parse(store.recipes.getSummary(recipe.id).updatedAt)).toBeGreaterThan(Date.parse(recipe.updatedAt))
})
