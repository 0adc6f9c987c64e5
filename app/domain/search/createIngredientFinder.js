import { singularizeWord } from '../inflection'
import { findSimilarTerms, getCharacterMask } from './editDistance'
import { splitWords, toSearchText } from './searchText'

// A shorter word is too often one edit from an unrelated food: "soup" and "sour cream".
const MIN_MISSPELLED_WORD_LENGTH = 6

/** Also completes a plural that lacks its last letter, so that "cherrie" gives "cherry". */
const getSingular = word => singularizeWord(word.endsWith('s') ? word : `${word}s`)

const isSameWord = (nameWord, queryWord) => nameWord === queryWord || nameWord === getSingular(queryWord)
const isWordStart = (nameWord, queryWord) => nameWord.startsWith(queryWord) || isSameWord(nameWord, queryWord)

function createEntry(ingredient) {
  const nameWords = splitWords(toSearchText(ingredient.displayName))
  return { ingredient, nameWords, text: ` ${nameWords.join(' ')} ${toSearchText(ingredient.aliases.join(' '))}` }
}

function createTerms(entries) {
  return entries.flatMap(entry => entry.nameWords.map(word => ({ word, characterMask: getCharacterMask(word), entry })))
}

/** An alias counts only when the query has all of its words, so that "salad" does not find "salad tomato". */
function getMatchableWords({ ingredient, nameWords }, queryWords) {
  const isInQuery = aliasWord => queryWords.some(queryWord => isWordStart(aliasWord, queryWord))
  const aliases = ingredient.aliases.map(alias => splitWords(toSearchText(alias)))
  return nameWords.concat(...aliases.filter(aliasWords => aliasWords.every(isInQuery)))
}

/**
 * Returns `findIngredients(queryWord, queryWords)`, which lists the ingredients that one word of a query names: those
 * with that word in their name, otherwise those with a word that it starts, otherwise those with a similar word.
 */
export function createIngredientFinder(ingredients) {
  const entries = ingredients.map(createEntry)
  let terms = null

  function findEntries(queryWord, queryWords) {
    const [wordStart, singularStart] = [` ${queryWord}`, ` ${getSingular(queryWord)}`]
    const candidates = entries
      .filter(({ text }) => text.includes(wordStart) || text.includes(singularStart))
      .map(entry => ({ entry, words: getMatchableWords(entry, queryWords) }))

    for (const isMatch of [isSameWord, isWordStart]) {
      const matches = candidates.filter(({ words }) => words.some(word => isMatch(word, queryWord)))
      if (matches.length > 0) return matches
    }
    if (queryWord.length < MIN_MISSPELLED_WORD_LENGTH) return []

    terms ??= createTerms(entries)
    return findSimilarTerms(terms, queryWord)
  }

  return (queryWord, queryWords) => findEntries(queryWord, queryWords).map(({ entry }) => entry.ingredient)
}
