import { parseRecipeLines } from '../text/parseRecipeLines'
import { readPageLines } from './readPageLines'
import { readRecognizedIngredient } from './readRecognizedIngredient'

/** Returns the draft of the recipe on the recognized `pages`, each { lines, frames }, or null when they hold none. */
export function parseRecipePages(pages) {
  return parseRecipeLines(pages.flatMap(readPageLines), readRecognizedIngredient)
}
