import { CONNECTIVES, FACT_LABEL_WORDS, NUTRIENT_WORDS, splitWords, TIME_UNITS } from './vocabulary'

const MAX_VALUE_WORD_COUNT = 4
const QUALIFIER_WORDS = new Set(['dont', 'of', 'which', 'g', 'kj', 'mg', 'per'])
const VALUE_UNITS = new Set(['g', 'mg', 'kj', 'kcal', 'cal', 'people', 's'])

/** Returns whether `text` only names times, servings or nutrients: "Prep time:", "Fat (g)". */
export function isFactLabel(text) {
  if (/\d/.test(text)) return false
  const words = splitWords(text).filter(word => !QUALIFIER_WORDS.has(word))
  return words.length > 0 && words.every(word => FACT_LABEL_WORDS.has(word) || NUTRIENT_WORDS.has(word))
}

/** Returns whether `text` is only a value for such a label: "1 hr 10 mins", "4 to 6", "21 g". */
export function isFactValue(text) {
  if (!/^[<~]?\d/.test(text) || /^\d+[.)](?!\d)/.test(text)) return false
  const words = splitWords(text)
  const isValueWord = word =>
    [VALUE_UNITS, TIME_UNITS, FACT_LABEL_WORDS, CONNECTIVES].some(wordSet => wordSet.has(word))
  return words.length <= MAX_VALUE_WORD_COUNT && words.every(isValueWord)
}
