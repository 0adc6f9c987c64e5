import { formatRow } from '../../app/domain/shopping/formatRow'
import { parseTypedItems } from '../../app/store/shopping/itemFields'
import { saveTestRecipe } from './openTestStore'

export const getRowTexts = store => store.shopping.checklist.rows.map(row => formatRow(row).text)

export const findRow = (store, text) => store.shopping.checklist.rows.find(row => formatRow(row).text === text)

/** Adds each of `lines` as if it were typed into the item field. */
export async function addTypedLines({ ingredients, shopping }, lines) {
  for (const line of lines) await shopping.addTypedItems(parseTypedItems(line, ingredients.matchIngredient).fieldsList)
}

/** Saves a recipe with the ingredient `lines`, adds all of them to the list, and returns the recipe's id. */
export async function addRecipeLines(store, lines, { chosenServings = 4, ...fields } = {}) {
  const recipeId = await saveTestRecipe(store, { servings: 4, ingredients: lines, ...fields })
  const recipe = await store.recipes.loadRecipe(recipeId)
  await store.shopping.addRecipeRows(recipe, recipe.ingredients, chosenServings)
  return recipeId
}

/** Toggles the row that reads `text`, and reorders the list without the delay. */
export async function toggleRow(store, text) {
  await store.shopping.checklist.toggle(findRow(store, text))
  await store.shopping.checklist.mergeAndRefresh()
}
