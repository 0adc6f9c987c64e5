import { singularizeWord } from '../inflection'
import { findSimilarTerms, getCharacterMask } from './editDistance'
import { groupByKey } from '../groupByKey'
import { splitWords, toSearchText } from './searchText'

// A shorter word is too often one edit from an unrelated food: "soup" and "sour cream".
const MIN_MISSPELLED_WORD_LENGTH = 6

/** Also completes a plural that lacks its last letter, so that "cherrie" gives "cherry". */
const getSingular = word => singularizeWord(word.endsWith('s') ? word : `${word}s`)

/**
 * Returns the occurrences of each word in the names and aliases. An alias counts only when the query has all of its
 * `requiredWords`, so that "salad" does not find "salad tomato".
 */
function indexOccurrences(ingredients) {
  const occurrences = []
  function addName(ingredient, name, isAlias) {
    const words = splitWords(toSearchText(name))
    const requiredWords = isAlias && words.length > 1 ? words : null
    words.forEach(word => occurrences.push({ word, ingredient, requiredWords }))
  }

  ingredients.forEach(ingredient => {
    addName(ingredient, ingredient.displayName, false)
    ingredient.aliases.forEach(alias => addName(ingredient, alias, true))
  })
  return groupByKey(occurrences, occurrence => occurrence.word)
}

/**
 * Returns `findIngredients(queryWord, queryWords)`, which lists the ingredients that one word of a query names: those
 * with that word in their name, otherwise those with a word that it starts, otherwise those with a similar word that
 * has the same first letter. An ingredient can be listed twice.
 */
export function createIngredientFinder(ingredients) {
  const occurrencesByWord = indexOccurrences(ingredients)
  const allTerms = [...occurrencesByWord.keys()].map(word => ({ word, characterMask: getCharacterMask(word) }))
  const termsByInitial = groupByKey(allTerms, term => term.word[0])

  return function findIngredients(queryWord, queryWords) {
    const querySingulars = queryWords.map(getSingular)
    const isInQuery = word => querySingulars.includes(word) || queryWords.some(other => word.startsWith(other))
    const isUsable = ({ requiredWords }) =>
      !requiredWords || (requiredWords.length <= queryWords.length && requiredWords.every(isInQuery))
    const getIngredients = terms =>
      terms
        .flatMap(({ word }) => occurrencesByWord.get(word) ?? [])
        .filter(isUsable)
        .map(occurrence => occurrence.ingredient)

    const exactMatches = getIngredients([{ word: queryWord }, { word: getSingular(queryWord) }])
    if (exactMatches.length > 0) return exactMatches

    const terms = termsByInitial.get(queryWord[0]) ?? []
    const prefixMatches = getIngredients(terms.filter(term => term.word.startsWith(queryWord)))
    if (prefixMatches.length > 0 || queryWord.length < MIN_MISSPELLED_WORD_LENGTH) return prefixMatches
    return getIngredients(findSimilarTerms(terms, queryWord))
  }
}
