import { splitWords, toSearchText } from './searchText'

const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, fuzzy: 4, ingredient: 5, none: 6 }

// A shorter query starts the name of some ingredient in nearly every recipe.
const MIN_INGREDIENT_QUERY_LENGTH = 3

/** Returns `(recipeId, titleText) => rank` for one query word. */
function createWordRanker(word, ingredientIds, index) {
  const wordStart = ` ${word}`
  const similarRecipeIds = index.findBySimilarWord(word)
  const ingredientRecipeIds = index.findByIngredients(ingredientIds)

  return function getWordRank(recipeId, titleText) {
    if (titleText.includes(word)) {
      return titleText.startsWith(word) || titleText.includes(wordStart) ? RANKS.wordPrefix : RANKS.substring
    }
    if (similarRecipeIds.has(recipeId)) return RANKS.fuzzy
    return ingredientRecipeIds.has(recipeId) ? RANKS.ingredient : RANKS.none
  }
}

/**
 * Returns `{ matches, getMatchedIngredientIds }`. `matches` are the `summaries` that match every word of `query`, best
 * first and otherwise in their given order. `getMatchedIngredientIds(summary)` lists an ingredient for each word that
 * its title lacks. `findIngredientIds(word, words)` gives the ingredients that a word denotes.
 */
export function searchRecipes(summaries, query, { index, findIngredientIds }) {
  const queryText = toSearchText(query)
  const words = [...new Set(splitWords(queryText))]
  const criteria = words.map(word => {
    const ingredientIds = queryText.length >= MIN_INGREDIENT_QUERY_LENGTH ? findIngredientIds(word, words) : []
    return { ingredientIds, getWordRank: createWordRanker(word, ingredientIds, index) }
  })

  function getRank(recipeId) {
    const titleText = index.getTitleText(recipeId)
    let rank = RANKS.wordPrefix
    for (let wordIndex = 0; wordIndex < criteria.length; wordIndex++) {
      const wordRank = criteria[wordIndex].getWordRank(recipeId, titleText)
      if (wordRank === RANKS.none) return wordRank
      if (wordRank > rank) rank = wordRank
    }
    if (!titleText.startsWith(queryText)) return rank
    return titleText === queryText ? RANKS.exact : RANKS.prefix
  }

  function getMatchedIngredientIds(summary) {
    const matchedIds = criteria
      .filter(({ getWordRank }) => getWordRank(summary.id, index.getTitleText(summary.id)) === RANKS.ingredient)
      .map(({ ingredientIds }) => ingredientIds.find(id => summary.ingredientIds.includes(id)))
    return [...new Set(matchedIds)]
  }

  const summariesByRank = Object.values(RANKS).map(() => [])
  summaries.forEach(summary => summariesByRank[getRank(summary.id)].push(summary))
  return { matches: [].concat(...summariesByRank.slice(0, RANKS.none)), getMatchedIngredientIds }
}
