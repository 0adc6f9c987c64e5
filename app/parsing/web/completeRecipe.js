import { isSubheading } from './page/ingredientSubheadings'

const hasTime = recipe => Boolean(recipe.prepMin || recipe.cookMin || recipe.totalMin)
const hasSteps = recipe => recipe.stepLines.length > 0
// Some sites put the whole list into one string, and some give only the names.
const hasIngredientList = ({ ingredientLines }) =>
  ingredientLines.length > 1 && ingredientLines.some(line => /[\d¼-¾⅐-⅞]/.test(line))

/** Returns the row that mentions each of `names`, in order, or null when one has none. */
function findRowsByName(names, rows) {
  const foundRows = []
  for (const row of rows) {
    const name = names[foundRows.length]
    if (name && row.toLowerCase().includes(name.toLowerCase())) foundRows.push(row)
  }
  return foundRows.length === names.length ? foundRows : null
}

/** A list of names is replaced only by the same list with its amounts: one as long, or the rows that mention them. */
function completeIngredientLines(lines, fallbackLines) {
  if (lines.length <= 1) return fallbackLines.length > lines.length ? fallbackLines : lines

  const fallbackRows = fallbackLines.filter(line => !isSubheading(line))
  return fallbackRows.length === lines.length ? fallbackRows : (findRowsByName(lines, fallbackRows) ?? lines)
}

/** Returns whether `recipe` has every field that is worth tokenizing the whole page for. */
export const isComplete = recipe =>
  Boolean(recipe.title && recipe.servings) && hasTime(recipe) && hasIngredientList(recipe) && hasSteps(recipe)

/** Returns `recipe` with what it lacks taken from `fallback`. Times, like nutrition, come from one of the two only. */
export function completeRecipe(recipe, fallback) {
  const statedFields = Object.fromEntries(Object.entries(recipe).filter(([, value]) => value !== null))
  const { prepMin, cookMin, restMin, totalMin } = hasTime(recipe) ? recipe : fallback
  return {
    ...fallback,
    ...statedFields,
    prepMin,
    cookMin,
    restMin,
    totalMin,
    nutrition: (Object.values(recipe.nutrition).some(Boolean) ? recipe : fallback).nutrition,
    ingredientLines: hasIngredientList(recipe)
      ? recipe.ingredientLines
      : completeIngredientLines(recipe.ingredientLines, fallback.ingredientLines),
    stepLines: (hasSteps(recipe) ? recipe : fallback).stepLines,
  }
}
