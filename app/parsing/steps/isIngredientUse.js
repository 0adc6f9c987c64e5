import { PART_WORDS } from '../ingredient/descriptorWords'
import { isFoodWord } from '../ingredient/nameTerm'
import { getStem } from './ingredientPhrases'
import {
  COMPOUND_NOUNS,
  FUNCTION_WORDS,
  INGREDIENT_VERBS,
  isWord,
  TAP_WATER_WORDS,
  VERB_COMPLEMENTS,
} from './stepWords'

const TAP_WATER_CONTEXT_TOKEN_COUNT = 6

const getWords = (tokens, start, end) => tokens.slice(Math.max(start, 0), end).map(token => token.word)

function isVerb(tokens, { start, end }) {
  if (end - start > 1 || !INGREDIENT_VERBS.has(tokens[start].word) || tokens[start - 1]?.word === 'the') return false

  const [nextWord, ...laterWords] = getWords(tokens, end, end + 3)
  const hasSecondVerb = nextWord === 'and' && INGREDIENT_VERBS.has(laterWords[0])
  const startsSentence = start === 0 || tokens[start - 1].word === '.'
  return startsSentence || VERB_COMPLEMENTS.has(hasSecondVerb ? laterWords[1] : nextWord)
}

function isTapWater(tokens, { end }) {
  if (tokens[end - 1].word !== 'water') return false
  const words = getWords(tokens, end - 1 - TAP_WATER_CONTEXT_TOKEN_COUNT, end)
  return words.slice(words.lastIndexOf('.') + 1).some(word => TAP_WATER_WORDS.has(word))
}

/** The pepper of "salt and pepper" is never a vegetable. */
function isUnlistedSeasoning(tokens, { start, end, rows }, { getIngredient }) {
  const isVegetable = row => getIngredient(row.ingredientId)?.shoppingCategory === 'vegetables'
  return getWords(tokens, start - 2, end).join(' ') === 'salt and pepper' && rows.every(isVegetable)
}

const isModifier = (word = '') => isWord(word) && !FUNCTION_WORDS.has(word) && !PART_WORDS.has(word) && isFoodWord(word)

/** With a neighbouring word, the phrase can name a food that the recipe does not list: "peanut butter" for butter. */
function namesOtherFood(tokens, { start, end, rows }, { matchIngredient, getIngredient }) {
  const isRelated = (food, { ingredientId }) =>
    [food.id, food.parentId].includes(ingredientId) || getIngredient(ingredientId)?.parentId === food.id
  const isOtherFood = words => {
    const food = matchIngredient(words.join(' '))
    return food !== null && !rows.some(row => isRelated(food, row))
  }

  return (
    (isModifier(tokens[start - 1]?.word) && isOtherFood(getWords(tokens, start - 1, end))) ||
    (isModifier(tokens[end]?.word) && isOtherFood(getWords(tokens, start, end + 1)))
  )
}

/** Returns whether the `phrase` from token `start` to `end` stands for one of its `rows` in this sentence. */
export function isIngredientUse(tokens, phrase, catalogue) {
  return !(
    COMPOUND_NOUNS.has(getStem(tokens[phrase.end]?.word ?? '')) ||
    isVerb(tokens, phrase) ||
    isTapWater(tokens, phrase) ||
    isUnlistedSeasoning(tokens, phrase, catalogue) ||
    namesOtherFood(tokens, phrase, catalogue)
  )
}
