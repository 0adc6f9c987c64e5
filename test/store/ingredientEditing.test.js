import { autorun } from 'mobx'

import { StorageError } from '../../app/database/StorageError'
import { openTestLibrary } from '../support/openTestLibrary'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'

/** Opens a library whose one recipe uses leeks and the user-created ingredient "lekes". */
async function openLibrary() {
  const store = await openTestLibrary([{ ingredients: ['1 leek', '2 lekes'] }])
  const recipe = await store.recipes.loadRecipe(store.recipes.summaries[0].id)
  return { store, recipe, createdId: recipe.ingredients[1].ingredientId }
}

async function saveAndGetIngredientIds(store, line) {
  return store.recipes.getSummary(await saveTestRecipe(store, { ingredients: [line] })).ingredientIds
}

const addToShoppingList = (store, recipe) => store.shopping.addRecipeRows(recipe, recipe.ingredients, recipe.servings)

test('applies every month toggle of a quick succession', async () => {
  const { ingredients } = await openTestLibrary([])

  await Promise.all([3, 1, 2].map(month => ingredients.toggleSeasonMonth('flour', month)))

  expect(ingredients.getById('flour').seasonMonths).toEqual([1, 2, 3])
})

test.each(['tomatoes', 'tomatoe', 'tomatto', ' TOMATO '])('finds the tomato by the name "%s"', async query => {
  const { ingredients } = await openTestLibrary([])

  expect(ingredients.findByName(query).map(({ ingredient }) => ingredient.id)).toContain('tomato')
})

describe('rename', () => {
  test.each(['1 calçot', '3 lekes'])('links the later row "%s" to the renamed ingredient', async line => {
    const { store, createdId } = await openLibrary()

    await store.ingredients.rename(createdId, 'Calçots')

    expect(await saveAndGetIngredientIds(store, line)).toEqual([createdId])
  })

  test('refuses a catalogue ingredient', async () => {
    const { store } = await openLibrary()

    await expect(store.ingredients.rename('leek', 'Calçot')).rejects.toThrow('not user-created')
  })
})

describe('merge', () => {
  test('moves the recipe rows and deletes the source', async () => {
    const { store, recipe, createdId } = await openLibrary()

    await store.ingredients.merge(createdId, 'leek')

    expect(store.recipes.getSummary(recipe.id).ingredientIds).toEqual(['leek'])
    expect(store.ingredients.getById(createdId)).toBeUndefined()
  })

  test('sums the shopping rows of both ingredients', async () => {
    const { store, recipe, createdId } = await openLibrary()
    await addToShoppingList(store, recipe)

    await store.ingredients.merge(createdId, 'leek')

    expect(store.shopping.checklist.snapshot).toMatchObject([{ ingredientId: 'leek', quantity: 3 }])
  })

  test("links the source's name to the target after a restart", async () => {
    const { store, createdId } = await openLibrary()
    await store.ingredients.merge(createdId, 'leek')

    const restartedStore = await openTestStore(store.services)

    expect(await saveAndGetIngredientIds(restartedStore, '4 lekes')).toEqual(['leek'])
  })

  test("moves the source's varieties without making the target its own parent", async () => {
    const { store, createdId } = await openLibrary()
    for (const id of ['leek', 'shallot']) await store.ingredients.update(id, { parentId: createdId })

    await store.ingredients.merge(createdId, 'leek')

    expect(store.ingredients.getByIds(['leek', 'shallot']).map(({ parentId }) => parentId)).toEqual([null, 'leek'])
  })

  test('never exposes a recipe with a missing ingredient', async () => {
    const { store, createdId } = await openLibrary()
    const observedIngredients = []
    autorun(() => {
      for (const id of store.recipes.summaries[0].ingredientIds) observedIngredients.push(store.ingredients.getById(id))
    })

    await store.ingredients.merge(createdId, 'leek')

    expect(observedIngredients).not.toContain(undefined)
  })

  test('changes nothing when the last write fails', async () => {
    const { store, recipe, createdId } = await openLibrary()
    store.services.database.failWhen(sql => sql.includes('DELETE FROM ingredient'))

    await expect(store.ingredients.merge(createdId, 'leek')).rejects.toThrow(StorageError)

    expect(await store.recipes.loadRecipe(recipe.id)).toEqual(recipe)
  })
})

describe('a user-created ingredient whose recipe is deleted', () => {
  async function restartWithoutRecipe(prepare) {
    const { store, recipe, createdId } = await openLibrary()
    await prepare?.({ store, recipe, createdId })
    await store.recipes.delete(recipe.id)
    return (await openTestStore(store.services)).ingredients.getById(createdId)
  }

  test('is deleted at the next start-up', async () => {
    expect(await restartWithoutRecipe()).toBeUndefined()
  })

  test.each([
    ['it was edited', ({ store, createdId }) => store.ingredients.toggleSeasonMonth(createdId, 1)],
    ['it is on the shopping list', ({ store, recipe }) => addToShoppingList(store, recipe)],
    ['the write fails', ({ store }) => store.services.database.failWhen(sql => sql.includes('DELETE FROM ingredient'))],
  ])('stays when %s', async (_, prepare) => {
    expect(await restartWithoutRecipe(prepare)).toMatchObject({ displayName: 'Lekes' })
  })
})
