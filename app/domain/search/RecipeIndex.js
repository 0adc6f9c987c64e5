import { getCharacterMask, findSimilarTerms } from './editDistance'
import { splitWords, toSearchText } from './searchText'

const NO_IDS = []

const excludeId = (recipeIds, recipeId) => recipeIds.filter(id => id !== recipeId)

/** An inverted index of recipe summaries by title word and by ingredient, updated one recipe at a time. */
export class RecipeIndex {
  #entriesById = new Map()
  #terms = []
  #termsByWord = new Map()
  #recipeIdsByIngredientId = new Map()

  constructor(summaries) {
    for (const summary of summaries) this.add(summary)
  }

  /** The index must not already hold `summary.id`. */
  add({ id, title, ingredientIds }) {
    const titleText = toSearchText(title)
    this.#entriesById.set(id, { titleText, ingredientIds })
    for (const word of splitWords(titleText)) (this.#termsByWord.get(word) ?? this.#addTerm(word)).recipeIds.push(id)

    const recipeIdsByIngredientId = this.#recipeIdsByIngredientId
    for (const ingredientId of ingredientIds) {
      const recipeIds = recipeIdsByIngredientId.get(ingredientId)
      if (recipeIds) recipeIds.push(id)
      else recipeIdsByIngredientId.set(ingredientId, [id])
    }
  }

  /** Does nothing for an unknown `recipeId`. */
  remove(recipeId) {
    const entry = this.#entriesById.get(recipeId)
    if (!entry) return

    this.#entriesById.delete(recipeId)
    for (const word of splitWords(entry.titleText)) {
      const term = this.#termsByWord.get(word)
      term.recipeIds = excludeId(term.recipeIds, recipeId)
    }
    for (const ingredientId of entry.ingredientIds) {
      this.#recipeIdsByIngredientId.set(ingredientId, excludeId(this.getRecipeIds(ingredientId), recipeId))
    }
  }

  /** Returns the recipe's title as toSearchText gives it. */
  getTitleText(recipeId) {
    return this.#entriesById.get(recipeId).titleText
  }

  getRecipeIds(ingredientId) {
    return this.#recipeIdsByIngredientId.get(ingredientId) ?? NO_IDS
  }

  /** Returns the set of ids of the recipes that use at least one of `ingredientIds`. */
  findByIngredients(ingredientIds) {
    return new Set(NO_IDS.concat(...ingredientIds.map(ingredientId => this.getRecipeIds(ingredientId))))
  }

  /** Returns the set of ids of the recipes with a title word that is a permitted misspelling of `queryWord`. */
  findBySimilarWord(queryWord) {
    return new Set(findSimilarTerms(this.#terms, queryWord).flatMap(term => term.recipeIds))
  }

  #addTerm(word) {
    const term = { word, characterMask: getCharacterMask(word), recipeIds: [] }
    this.#terms.push(term)
    this.#termsByWord.set(word, term)
    return term
  }
}
