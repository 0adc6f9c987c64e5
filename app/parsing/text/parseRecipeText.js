import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { parseRecipeLines } from './parseRecipeLines'
import { readTextLines } from './readTextLines'

/** Returns the draft of the recipe in the plain or Markdown `text`, or null. Typed amounts are never repaired. */
export function parseRecipeText(text) {
  return parseRecipeLines(readTextLines(text), row => parseIngredientLine(row.text))
}
