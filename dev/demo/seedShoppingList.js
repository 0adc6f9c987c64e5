import { parseTypedItems } from '../../app/store/shopping/itemFields'

const RECIPE_TITLES = ['Leek and goat cheese tart', 'Leek and potato soup', 'Pear and almond cake']
const TYPED_ITEMS = 'bin bags, 2 lemons'
const CHECKED_INGREDIENT_IDS = ['onion', 'egg']

/** Fills the shopping list of a library that holds the demo recipes. */
export async function seedShoppingList({ ingredients, recipes, shopping }) {
  for (const title of RECIPE_TITLES) {
    const recipe = await recipes.loadRecipe(recipes.summaries.find(summary => summary.title === title).id)
    await shopping.addRecipeRows(recipe, recipe.ingredients, recipe.servings)
  }
  await shopping.addTypedItems(parseTypedItems(TYPED_ITEMS, ingredients.matchIngredient).fieldsList)

  const checkedRows = shopping.checklist.rows.filter(row => CHECKED_INGREDIENT_IDS.includes(row.ingredientId))
  for (const row of checkedRows) await shopping.checklist.toggle(row)
}
