import INGREDIENTS from '../../data/ingredients.json'
import { singularizeWord } from '../../domain/inflection'
import { normalizeText } from '../../domain/normalizeText'
import { getWords as getFactWords } from '../facts/words'
import { VOCABULARY_WORDS } from './vocabularyWords'

/** Returns the normalized words of `text`, without numbers and punctuation. */
export const splitWords = text => normalizeText(text).match(/[a-z\u0370-\u1fff\u3040-\ud7ff]+/g) ?? []

const createVocabularySet = (...keys) =>
  new Set(Object.values(VOCABULARY_WORDS).flatMap(table => keys.flatMap(key => splitWords(table[key] ?? ''))))
const createFactWordSet = (...keys) => new Set(getFactWords(...keys).flatMap(splitWords))

export const VERBS = createVocabularySet('verbs', 'generalVerbs')
export const FINAL_VERBS = createVocabularySet('finalVerbs')
export const LEAD_INS = createVocabularySet('leadIns')
export const METHOD_WORDS = createVocabularySet('kitchenWords', 'methodWords')
export const COOKING_WORDS = createVocabularySet('verbs', 'finalVerbs', 'kitchenWords')
export const NARRATIVE_WORDS = createVocabularySet('narrativeWords', 'firstPersonWords')
export const FIRST_PERSON_WORDS = createVocabularySet('firstPersonWords')
export const CONNECTIVES = createVocabularySet('connectives')
export const REMARKS = createVocabularySet('remarks')
export const STAPLES = createVocabularySet('staples')

export const TIME_UNITS = createFactWordSet('days', 'hours', 'minutes', 'seconds')
export const NUTRIENT_WORDS = createFactWordSet('kcal', 'proteinG', 'carbsG', 'fatG', 'otherNutrients')
export const FACT_LABEL_WORDS = createFactWordSet(
  ...['servingsLabels', 'servingsNouns', 'yieldLabels', 'prepMin', 'cookMin', 'restMin', 'totalMin', 'timeNouns'],
)

const CATALOGUE_NAMES = INGREDIENTS.flatMap(({ name, aliases }) => [name, ...aliases]).map(splitWords)
// The last word of a catalogue name is its noun: the "oil" of "extra virgin olive oil".
const CATALOGUE_NOUNS = CATALOGUE_NAMES.map(words => words.at(-1)).filter(word => word?.length > 1)
const FOODS = new Set([...createVocabularySet('foods'), ...CATALOGUE_NOUNS])
const COMPOUND_FOODS = new Set(CATALOGUE_NAMES.map(words => words.slice(-2).join(' ')))

export const isFoodWord = word => FOODS.has(word) || FOODS.has(singularizeWord(word))

/** Returns whether two words name one food, as "vanilla" and "extract" do. */
export const isCompoundFood = (firstWord, secondWord) =>
  COMPOUND_FOODS.has(`${firstWord} ${singularizeWord(secondWord ?? '')}`)

const COMMON_WORD_SETS = [
  VERBS,
  FINAL_VERBS,
  LEAD_INS,
  METHOD_WORDS,
  NARRATIVE_WORDS,
  CONNECTIVES,
  REMARKS,
  FACT_LABEL_WORDS,
]

export const isKnownWord = word => isFoodWord(word) || COMMON_WORD_SETS.some(wordSet => wordSet.has(word))

export const countWords = (words, wordSet) => words.filter(word => wordSet.has(word)).length

export const hasAnyWord = (words, wordSet) => words.some(word => wordSet.has(word))
