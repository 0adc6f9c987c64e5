import { splitWords, toSearchText } from './searchText'

const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, fuzzy: 4, ingredient: 5 }

// A shorter query or word starts the name of some ingredient in nearly every recipe.
const MIN_INGREDIENT_QUERY_LENGTH = 3
const MIN_INGREDIENT_WORD_LENGTH = 2

/**
 * A recipe that does not start with the query ranks as its worst word does. Every word of `criteria` must be known to
 * match `entry`. A query of one letter ranks the whole library, so this function calls no other.
 */
function getRank(entry, queryText, criteria) {
  const { titleText } = entry
  if (titleText.startsWith(queryText)) return titleText === queryText ? RANKS.exact : RANKS.prefix

  let rank = RANKS.wordPrefix
  for (let index = 0; index < criteria.length; index++) {
    const { word, wordStart, similarEntries } = criteria[index]
    if (titleText.includes(wordStart)) continue

    const wordIndex = titleText.indexOf(word)
    if (wordIndex > 0 && rank < RANKS.substring) rank = RANKS.substring
    if (wordIndex >= 0) continue
    if (!similarEntries.has(entry)) return RANKS.ingredient
    rank = RANKS.fuzzy
  }
  return rank
}

/**
 * Searches `entries` of `index` and returns `{ matches, getMatchedIngredientIds }`. `matches` are the summaries that
 * match every word of `query`, best first and otherwise in their given order. `getMatchedIngredientIds(summary)` lists
 * an ingredient for each word that the title lacks. `findIngredientIds(word, words)` gives a word's ingredients.
 */
export function searchRecipes(entries, query, { index, findIngredientIds }) {
  const queryText = toSearchText(query)
  const words = [...new Set(splitWords(queryText))]
  const criteria = []
  let matchingEntries = entries

  for (const word of words) {
    if (matchingEntries.length === 0) break

    const canNameIngredient =
      queryText.length >= MIN_INGREDIENT_QUERY_LENGTH && word.length >= MIN_INGREDIENT_WORD_LENGTH
    const ingredientIds = canNameIngredient ? findIngredientIds(word, words) : []
    const ingredientEntries = index.findByIngredients(ingredientIds)
    const similarEntries = index.findBySimilarWord(word)
    criteria.push({ word, wordStart: ` ${word}`, ingredientIds, similarEntries })
    matchingEntries = matchingEntries.filter(
      entry => entry.titleText.includes(word) || similarEntries.has(entry) || ingredientEntries.has(entry),
    )
  }

  function getMatchedIngredientIds(summary) {
    const entry = index.getEntry(summary.id)
    // A list can render a row once more after its recipe is deleted.
    if (!entry) return []

    const matchedIds = criteria
      .filter(({ word, similarEntries }) => !entry.titleText.includes(word) && !similarEntries.has(entry))
      .map(({ ingredientIds }) => ingredientIds.find(id => summary.ingredientIds.includes(id)))
    return [...new Set(matchedIds)]
  }

  const summariesByRank = Object.values(RANKS).map(() => [])
  matchingEntries.forEach(entry => summariesByRank[getRank(entry, queryText, criteria)].push(entry.summary))
  return { matches: [].concat(...summariesByRank), getMatchedIngredientIds }
}
