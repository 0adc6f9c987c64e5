import { openTestStore, saveTestRecipe } from '../../support/openTestStore'
import { addShoppingItem, createImageBytes } from './library'

/** Stores a small library that has one of everything that a backup holds. */
export async function fillSampleLibrary(store) {
  const { categories, images, ingredients, recipes, settings } = store
  await categories.add('Preserves')
  await categories.rename(categories.getDefault('Side').id, 'On the side')
  await settings.update({ unitSystem: 'metric', hemisphere: 'southern', appearance: 'dark' })

  const tartId = await saveTestRecipe(store, {
    title: 'Leek tart',
    description: 'With crème fraîche, "as in Picardy".',
    ingredients: ['For the pastry:', '200 g flour', 'For the filling:', '2-3 leeks, sliced'],
    steps: ['Make the pastry.', 'Fill and bake.'],
    ...{ servings: 6, prepMin: 20, cookMin: 35, restMin: 30, isFavorite: true, userNotes: 'Less salt.\nMore leek.' },
    nutrition: { kcal: 410, proteinG: 9.5, carbsG: 31, fatG: 27 },
    source: 'photo',
    imageUri: await images.storeBytes(createImageBytes(1)),
    sourceImageUris: [await images.storeBytes(createImageBytes(2)), await images.storeBytes(createImageBytes(3))],
  })
  const jamId = await saveTestRecipe(store, {
    title: 'Rowanberry jam',
    categoryName: 'Preserves',
    ingredients: ['1 kg rowanberries'],
    source: 'web',
    sourceUrl: 'https://example.com/jam',
  })

  const [rowanberryId] = recipes.getSummary(jamId).ingredientIds
  await ingredients.update(rowanberryId, { shoppingCategory: 'fruit', seasonMonths: [9, 10] })
  await ingredients.update('leek', { seasonMonths: [1, 2] })
  const leeks = { ingredientId: 'leek', customName: 'leeks', quantity: 3, shoppingCategory: 'vegetables' }
  await addShoppingItem(store, { ...leeks, sourceRecipeIds: [tartId] })
  await addShoppingItem(store, { customName: 'candles', checked: true })
}

export async function openSampleStore() {
  const store = await openTestStore()
  await fillSampleLibrary(store)
  return store
}
