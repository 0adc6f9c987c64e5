// An item's `customName` is in the cook's words and agrees with the item's own amount.
import { inflectCountedName, toSingular } from '../inflection'
import { normalizeText } from '../normalizeText'
import { hasAmount } from './amounts'

const GERMANIC_PLURAL_SUFFIXES = ['n', 'en', 'er']
const ENGLISH_ENDING_PATTERN = /(?:^|\s)[a-z-]+$/i

export const splitWords = name => name.split(/\s+/)
export const getWordKey = text => toSingular(normalizeText(text))

/** Returns the grammatical number that `amount` demands of a name: 'singular', 'plural' or 'any'. */
export function getGrammaticalNumber(amount) {
  if (!hasAmount(amount) || amount.unit) return 'any'
  return amount.quantity > 1 ? 'plural' : 'singular'
}

/** Returns whether `name` shares a word with a catalogue entry's name, which is English. `ingredient` is optional. */
export function isEnglishName(name, ingredient) {
  if (!ingredient || ingredient.isUserCreated || !ENGLISH_ENDING_PATTERN.test(name)) return false
  const catalogueWords = splitWords(ingredient.name).map(getWordKey)
  return splitWords(name).some(word => catalogueWords.includes(getWordKey(word)))
}

/** A German or Dutch plural is taken from the aliases, which list both forms: "Zwiebel" and "Zwiebeln". */
function inflectFromAliases(name, number, ingredient) {
  const key = normalizeText(name)
  const forms = [ingredient.name, ...ingredient.aliases]
  if (!forms.includes(key)) return null

  const nameSuffix = GERMANIC_PLURAL_SUFFIXES.find(
    suffix => key.endsWith(suffix) && forms.includes(key.slice(0, -suffix.length)),
  )
  if (nameSuffix) return number === 'plural' ? name : name.slice(0, -nameSuffix.length)

  const pluralSuffix = GERMANIC_PLURAL_SUFFIXES.find(suffix => forms.includes(key + suffix))
  if (!pluralSuffix) return null
  return number === 'plural' ? name + pluralSuffix : name
}

/** Returns `name`, which was written for `writtenAmount`, in agreement with `amount`. `ingredient` is optional. */
export function inflectItemName(name, writtenAmount, amount, ingredient) {
  const number = getGrammaticalNumber(amount)
  if (number === 'any') return name

  const englishForm = inflectCountedName(name, number === 'plural')
  if (isEnglishName(name, ingredient)) return englishForm
  if (number === getGrammaticalNumber(writtenAmount)) return name
  return (ingredient && inflectFromAliases(name, number, ingredient)) ?? englishForm
}
