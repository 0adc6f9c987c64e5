const hasTime = recipe => Boolean(recipe.prepMin || recipe.cookMin || recipe.totalMin)
const hasSteps = recipe => recipe.stepLines.length > 0
// A single ingredient is usually a whole list in one string.
const hasIngredientList = recipe => recipe.ingredientLines.length > 1

/** Returns whether `recipe` has every field that is worth tokenizing the whole page for. */
export const isComplete = recipe =>
  Boolean(recipe.title && recipe.servings) && hasTime(recipe) && hasIngredientList(recipe) && hasSteps(recipe)

/** Returns `recipe` with what it lacks taken from `fallback`. Times, like nutrition, come from one of the two only. */
export function completeRecipe(recipe, fallback) {
  const statedFields = Object.fromEntries(Object.entries(recipe).filter(([, value]) => value !== null))
  const { prepMin, cookMin, restMin, totalMin } = hasTime(recipe) ? recipe : fallback
  const keepsIngredients = hasIngredientList(recipe) || fallback.ingredientLines.length === 0
  return {
    ...fallback,
    ...statedFields,
    prepMin,
    cookMin,
    restMin,
    totalMin,
    nutrition: (Object.values(recipe.nutrition).some(Boolean) ? recipe : fallback).nutrition,
    ingredientLines: (keepsIngredients ? recipe : fallback).ingredientLines,
    stepLines: (hasSteps(recipe) ? recipe : fallback).stepLines,
  }
}
