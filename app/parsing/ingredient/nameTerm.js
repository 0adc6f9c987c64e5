import { pluralizeWord, singularizeWord } from '../../domain/inflection'
import { EXCLUDED_CATEGORIES_BY_FORM, FORM_SYNONYMS, NEUTRAL_WORDS, QUALIFIER_WORDS } from './matchingWords'

// A number, or the empty stem of a lone apostrophe.
const NON_WORD_PATTERN = /^\d*$/

// Names and aliases repeat few words, and the inflection rules are the slowest part of indexing them.
const MAX_CACHED_WORD_COUNT = 10_000
const classifiedWords = new Map()

// The round trip gives the singular and the plural one stem, even where the singular is ambiguous ("pasties").
function getStem(word) {
  if (NEUTRAL_WORDS.has(word)) return word

  const stem = singularizeWord(pluralizeWord(word.replaceAll("'", '')))
  return FORM_SYNONYMS.get(stem) ?? stem
}

const isDescriptor = stem =>
  NEUTRAL_WORDS.has(stem) ||
  QUALIFIER_WORDS.has(stem) ||
  EXCLUDED_CATEGORIES_BY_FORM.has(stem) ||
  NON_WORD_PATTERN.test(stem)

function classifyWord(word) {
  let classification = classifiedWords.get(word)
  if (!classification) {
    const stem = getStem(word)
    classification = { stem, isFood: !isDescriptor(stem) }
    if (classifiedWords.size < MAX_CACHED_WORD_COUNT) classifiedWords.set(word, classification)
  }
  return classification
}

/** Returns whether `word` names a food and is not a descriptor. */
export const isFoodWord = word => classifyWord(word).isFood

/** Splits `words` into `descriptors` and a `key` for the food. The key has no spaces: "lemon grass" is "lemongrass". */
export function createTerm(words) {
  const descriptors = []
  let key = ''
  for (const word of words) {
    const { stem, isFood } = classifyWord(word)
    if (isFood) key += stem
    else descriptors.push(stem)
  }
  // In "whole cloves" every word is a descriptor, so the last one names the food.
  return { key: key || descriptors.pop(), descriptors, lastWord: words[words.length - 1] }
}
