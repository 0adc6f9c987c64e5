const hasTime = recipe => Boolean(recipe.prepMin || recipe.cookMin || recipe.totalMin)
const hasSteps = recipe => recipe.stepLines.length > 0
// Some sites put the whole list into one string, and some give only the names.
const hasIngredientList = ({ ingredientLines }) =>
  ingredientLines.length > 1 && ingredientLines.some(line => /[\d¼-¾⅐-⅞]/.test(line))

/** A list of names is replaced only by a list of the same length, which is then the same list with its amounts. */
const canReplaceIngredients = (lines, fallbackLines) =>
  lines.length > 1 ? fallbackLines.length === lines.length : fallbackLines.length > lines.length

/** Returns whether `recipe` has every field that is worth tokenizing the whole page for. */
export const isComplete = recipe =>
  Boolean(recipe.title && recipe.servings) && hasTime(recipe) && hasIngredientList(recipe) && hasSteps(recipe)

/** Returns `recipe` with what it lacks taken from `fallback`. Times, like nutrition, come from one of the two only. */
export function completeRecipe(recipe, fallback) {
  const statedFields = Object.fromEntries(Object.entries(recipe).filter(([, value]) => value !== null))
  const { prepMin, cookMin, restMin, totalMin } = hasTime(recipe) ? recipe : fallback
  const keepsIngredients =
    hasIngredientList(recipe) || !canReplaceIngredients(recipe.ingredientLines, fallback.ingredientLines)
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
