import { parseRecipeLines } from '../text/parseRecipeLines'
import { readPageLines } from './readPageLines'
import { readRecognizedIngredient } from './readRecognizedIngredient'
import { repairNutrition } from './repairNutrition'

/** Returns the draft of the recipe on the recognized `pages`, each { lines, frames }, or null when they hold none. */
export function parseRecipePages(pages) {
  const draft = parseRecipeLines(pages.flatMap(readPageLines), readRecognizedIngredient)
  return draft && { ...draft, nutrition: repairNutrition(draft.nutrition) }
}
