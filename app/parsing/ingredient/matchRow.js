import { getNameWords, getRowDescriptors } from './ingredientName'
import { isFoodWord } from './nameTerm'

const SEASONING_UNITS = new Set(['tsp', 'pinch', 'dash'])
const FRESH_NOTE_PATTERN = /leaves|sprig|chiffonade|paste|root/i
// A teaspoon of these is as often fresh as dried.
const FRESH_BY_DEFAULT_IDS = new Set(['garlic', 'onion', 'parsley', 'chive', 'mushroom'])

/** "1 tsp ginger" is the dried spice. Any descriptor, such as "fresh" or "grated", keeps the fresh `ingredient`. */
function impliesDriedForm({ name, note, unit }, ingredient) {
  return (
    SEASONING_UNITS.has(unit) &&
    ingredient.shoppingCategory === 'vegetables' &&
    !FRESH_BY_DEFAULT_IDS.has(ingredient.id) &&
    getNameWords(name).every(isFoodWord) &&
    getRowDescriptors(note).length === 0 &&
    !FRESH_NOTE_PATTERN.test(note ?? '')
  )
}

/** Like `matchIngredient`, but also uses what the amount of a recipe `row` implies. */
export function matchRow(row, matchIngredient) {
  const { name, note, unit, quantity } = row
  // A count without a size is of medium pieces, which tells "1 pepper" from "pepper, to taste".
  const ingredient = matchIngredient(name, note ?? (quantity && !unit ? 'medium' : null), unit)
  const driedForm = ingredient && impliesDriedForm(row, ingredient) ? matchIngredient(name, 'dried, ground') : null
  return driedForm ?? ingredient
}
