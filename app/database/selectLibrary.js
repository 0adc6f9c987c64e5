import { selectCategories } from './categoryRepository'
import { selectIngredients } from './ingredientRepository'
import { selectRecipeSummaries } from './recipeRepository'
import { selectSettings } from './settingRepository'
import { selectShoppingItems } from './shoppingRepository'

/** Returns everything that the stores hold of the library in memory. `knownIngredients` spares reading them again. */
export async function selectLibrary(connection, knownIngredients) {
  return {
    settings: await selectSettings(connection),
    categories: await selectCategories(connection),
    ingredients: knownIngredients ?? (await selectIngredients(connection)),
    summaries: await selectRecipeSummaries(connection),
    shoppingItems: await selectShoppingItems(connection),
  }
}
