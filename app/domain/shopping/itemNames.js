// An item's `customName` is in the cook's words and agrees with the item's own amount.
import { inflectCountedName, toSingular } from '../inflection'
import { normalizeText } from '../normalizeText'
import { hasAmount } from './amounts'

const GERMANIC_PLURAL_SUFFIXES = ['n', 'en', 'er']
const ENGLISH_ENDING_PATTERN = /(?:^|\s)[a-z-]+$/i

const splitWords = name => name.split(/\s+/)
const getWordKey = text => toSingular(normalizeText(text))

/** Returns the grammatical number that `amount` demands of a name: 'singular', 'plural' or 'any'. */
function getGrammaticalNumber(amount) {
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

/** Returns how many final words all of `names` share, whatever their number: 1 for "ripe pears" and "firm pear". */
function countSharedWords(names) {
  const [firstWords, ...otherWordLists] = names.map(name => splitWords(name).map(getWordKey).reverse())
  const index = firstWords.findIndex((word, wordIndex) => otherWordLists.some(words => words[wordIndex] !== word))
  return index === -1 ? firstWords.length : index
}

/** Returns whether two names differ at most in their ending: "uovo" and "uova". */
function isSameWord(firstName, secondName) {
  const [shorterKey, longerKey] = [firstName, secondName].map(getWordKey).sort((a, b) => a.length - b.length)
  return longerKey.length - shorterKey.length <= 2 && longerKey.startsWith(shorterKey.slice(0, -1))
}

/** Returns the items whose wording all rows of the ingredient use, without the words that apply to only some. */
function selectNamingItems(items, denotesIngredient) {
  const sharedWordCount = countSharedWords(items.map(item => item.customName))
  const getSharedName = item => splitWords(item.customName).slice(-sharedWordCount).join(' ')
  if (sharedWordCount > 0 && denotesIngredient(getSharedName(items[0]))) {
    return items.map(item => ({ ...item, customName: getSharedName(item) }))
  }

  // The shortest name claims the least: "flour" also suits the row that was written as "farine de blé T55".
  const shortestItems = [...items].sort((a, b) => splitWords(a.customName).length - splitWords(b.customName).length)
  const { customName } = shortestItems.find(item => denotesIngredient(item.customName)) ?? items[0]
  return items.filter(item => isSameWord(item.customName, customName))
}

/** Returns `getName(amount)`, the one name of all `items` of an ingredient, in agreement with `amount`. */
export function createSharedNamer(items, { getIngredient, matchIngredient }) {
  const ingredient = getIngredient(items[0].ingredientId)
  const hasOneName = items.every(item => getWordKey(item.customName) === getWordKey(items[0].customName))
  const namingItems = hasOneName
    ? items
    : selectNamingItems(items, name => matchIngredient(name)?.id === ingredient?.id)

  return function getName(amount) {
    const number = getGrammaticalNumber(amount)
    const item = namingItems.find(candidate => getGrammaticalNumber(candidate) === number) ?? namingItems[0]
    return inflectItemName(item.customName, item, amount, ingredient)
  }
}
