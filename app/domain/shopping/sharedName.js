// The unchecked items of one ingredient share a name, which must be true of each of them.
import { readUnit } from '../quantities/text/readUnit'
import { tokenize } from '../quantities/text/tokenize'
import { getUnit } from '../quantities/units'
import { hasAmount } from './amounts'
import { getGrammaticalNumber, getWordKey, inflectItemName, splitWords } from './itemNames'

const CONNECTING_WORDS = new Set(['and', 'or', 'with'])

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

/** Returns, for each of `names`, the final words that all share. */
function getSharedEndings(names) {
  const wordCount = countSharedWords(names)
  return names.map(name => (wordCount > 0 ? splitWords(name).slice(-wordCount).join(' ') : ''))
}

/** Returns, for each of `names`, the words that all contain: "broccoli" for "broccoli stems" and "broccoli florets". */
function getCommonWords(names) {
  const keyLists = names.map(name => splitWords(name).map(getWordKey))
  const isCommon = word => !CONNECTING_WORDS.has(word) && keyLists.every(keys => keys.includes(getWordKey(word)))
  return names.map(name => splitWords(name).filter(isCommon).join(' '))
}

/** Returns the name of `ingredient`, with its last word in the number that `names` use: "tinned tomatoes". */
function getCatalogueName(ingredient, names) {
  const words = splitWords(ingredient.displayName.toLowerCase())
  const lastWord = words.pop()
  const writtenWord = names.flatMap(splitWords).find(word => getWordKey(word) === getWordKey(lastWord))
  return [...words, writtenWord ?? lastWord].join(' ')
}

/** Returns a name for each of `items`, without the words that apply to only some. They differ at most in number. */
function generalizeNames(items, ingredient, matchIngredient) {
  const names = items.map(item => item.customName)
  if (!ingredient || names.every(name => isSameWord(name, names[0]))) return names

  const denotesIngredient = (name, index) => matchIngredient(name, null, items[index].unit)?.id === ingredient.id
  const sharedNames = [getSharedEndings(names), getCommonWords(names)].find(list => list.every(denotesIngredient))
  return sharedNames ?? names.map(() => getCatalogueName(ingredient, names))
}

/** Returns `getName(amount)`, the one name of all `items` of an ingredient, in agreement with `amount`. */
export function createSharedNamer(items, { getIngredient, matchIngredient }) {
  const ingredient = getIngredient(items[0].ingredientId)
  const names = generalizeNames(items, ingredient, matchIngredient)

  return function getName(amount) {
    const number = getGrammaticalNumber(amount)
    const index = Math.max(
      items.findIndex(item => getGrammaticalNumber(item) === number),
      0,
    )
    return inflectItemName(names[index], items[index], amount, ingredient)
  }
}

/** Moves a counted word that `sharedName` lacks into the unit: "10 basil leaves" under "basil" is "10 leaves basil". */
export function preserveCountedUnit(item, sharedName) {
  if (!hasAmount(item) || item.unit) return item

  const lastWord = splitWords(item.customName).at(-1)
  const unit = readUnit(tokenize(lastWord), 0)?.unit
  const isLost = getUnit(unit)?.dimension === 'count' && !getWordKey(sharedName).endsWith(getWordKey(lastWord))
  return isLost ? { ...item, unit } : item
}
