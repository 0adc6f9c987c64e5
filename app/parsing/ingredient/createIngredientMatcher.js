import { pluralizeWord, singularizeWord } from '../../domain/inflection'
import { EXCLUDED_CATEGORIES_BY_FORM, FORM_SYNONYMS, NEUTRAL_WORDS, PART_WORDS } from './matchingWords'
import { getNameWords, getNoteDescriptors } from './ingredientName'

// The round trip gives both numbers of a word one stem, even where the singular is ambiguous ("pasties").
function getStem(word) {
  const stem = singularizeWord(pluralizeWord(word.replaceAll("'", '')))
  return FORM_SYNONYMS.get(stem) ?? stem
}

const isDescriptor = stem => NEUTRAL_WORDS.has(stem) || PART_WORDS.has(stem) || EXCLUDED_CATEGORIES_BY_FORM.has(stem)

/** Splits `words` into a `key` that identifies the food and `descriptors`. The key has no spaces: "lemon grass". */
function createTerm(words) {
  const descriptors = []
  let key = ''
  for (const word of words) {
    const stem = NEUTRAL_WORDS.has(word) ? word : getStem(word)
    if (isDescriptor(stem)) descriptors.push(stem)
    else key += stem
  }
  // In "whole cloves" every word is a descriptor, so the last one names the food.
  return { key: key || descriptors.pop(), descriptors, lastWord: words[words.length - 1] }
}

function createIndex(ingredients) {
  const candidatesByKey = new Map()
  const addCandidate = (ingredient, name) => {
    const { key, descriptors, lastWord } = createTerm(getNameWords(name))
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, [])
    candidatesByKey.get(key).push({ ingredient, descriptors, lastWord })
  }

  // Names come first, so that a name wins a tie with another ingredient's alias.
  for (const ingredient of ingredients) addCandidate(ingredient, ingredient.name)
  for (const ingredient of ingredients) ingredient.aliases?.forEach(alias => addCandidate(ingredient, alias))
  return candidatesByKey
}

function isCompatible(candidate, descriptors) {
  const isExcluded = descriptor =>
    EXCLUDED_CATEGORIES_BY_FORM.get(descriptor)?.includes(candidate.ingredient.shoppingCategory) &&
    !candidate.descriptors.includes(descriptor)

  return candidate.descriptors.every(descriptor => descriptors.includes(descriptor)) && !descriptors.some(isExcluded)
}

function findIngredient(candidatesByKey, words, noteDescriptors) {
  const term = createTerm(words)
  const descriptors = [...term.descriptors, ...noteDescriptors]
  let bestIngredient = null
  let bestScore = -1
  for (const candidate of candidatesByKey.get(term.key) ?? []) {
    // The most specific candidate wins. The exact spelling breaks a tie: "pepper" is a spice and "peppers" are not.
    const score = 2 * candidate.descriptors.length + (candidate.lastWord === term.lastWord ? 1 : 0)
    if (score > bestScore && isCompatible(candidate, descriptors)) {
      bestIngredient = candidate.ingredient
      bestScore = score
    }
  }
  return bestIngredient
}

/** Returns the readings of the first alternative in `words`: "chicken or beef stock" means chicken stock. */
function getFirstAlternativeReadings(words) {
  const separatorIndex = words.indexOf('or')
  if (separatorIndex < 1) return []

  const firstWords = words.slice(0, separatorIndex)
  const lastWords = words.slice(words.lastIndexOf('or') + 1)
  const readings = [2, 1].map(sharedWordCount => [...firstWords, ...lastWords.slice(-sharedWordCount)])
  // A longer last alternative may hold a noun that both share, and "peach or apricot jam" is not a peach.
  return firstWords.length >= lastWords.length ? [...readings, firstWords] : readings
}

/**
 * Returns `matchIngredient(name, note)`, which gives the element of `ingredients` that `name` denotes, or null.
 * Every word of `name` must belong to the ingredient's name or alias, or be a descriptor. `note` is optional.
 */
export function createIngredientMatcher(ingredients) {
  let candidatesByKey = null

  return function matchIngredient(name, note) {
    const words = getNameWords(name ?? '')
    if (words.length === 0) return null

    // The index is built on first use, which keeps it out of the app's start-up.
    candidatesByKey ??= createIndex(ingredients)
    const noteDescriptors = getNoteDescriptors(note)
    for (const reading of [words, ...getFirstAlternativeReadings(words)]) {
      const ingredient = findIngredient(candidatesByKey, reading, noteDescriptors)
      if (ingredient) return ingredient
    }
    return null
  }
}
