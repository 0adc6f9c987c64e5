import { createWordSet } from '../../domain/createWordSet'
import { isEnglishName } from '../../domain/shopping/itemNames'
import { getRowDescriptors } from '../../parsing/ingredient/ingredientName'

const CAPITALIZED_WORDS = createWordSet(`
  american asian bbq brussels cajun chinese dijon dutch english french greek indian italian japanese mexican msg
  spanish swiss tabasco thai worcestershire
`)

// Opening words that mean something in the kitchen and nothing in a shop.
const KITCHEN_WORDS_PATTERN =
  /^(?:(?:boiling|ice[- ]cold|cold|iced|warm|tepid|crispy|additional|more|your|favou?rite)\s+)+/i

/** "Olive Oil" becomes lowercase. "Dijon mustard" and the German "Zwiebeln" keep their capitals. */
export function normalizeLetterCase(name, ingredient) {
  if (!isEnglishName(name, ingredient)) return name
  return name.replace(/\S+/g, word => (CAPITALIZED_WORDS.has(word.toLowerCase()) ? word : word.toLowerCase()))
}

/**
 * Returns what to buy for a recipe row, in the cook's words: "boiling water" is "water". The list shows no notes, so
 * one that decides the purchase joins the name: "thyme, dried" is "dried thyme".
 */
export function getPurchaseName({ name, note, unit, ingredientId }, matchIngredient) {
  const describedNames = getRowDescriptors(note).map(descriptor => `${descriptor} ${name}`)
  const candidates = [name.replace(KITCHEN_WORDS_PATTERN, ''), name, ...describedNames]
  return candidates.find(candidate => matchIngredient(candidate, null, unit)?.id === ingredientId) ?? name
}
