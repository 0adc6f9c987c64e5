import { findSimilarTerms, getCharacterMask } from './editDistance'
import { splitWords, toSearchText } from './searchText'

const NO_ENTRIES = []

const excludeEntry = (entries, entry) => entries.filter(other => other !== entry)
const uniteLists = lists => new Set(NO_ENTRIES.concat(...lists))

/**
 * An inverted index of recipes by title word and by ingredient, updated one recipe at a time. It holds an entry,
 * `{ summary, titleText }`, for each recipe, where `titleText` is the title as toSearchText gives it.
 */
export class RecipeIndex {
  #entriesById = new Map()
  #entriesByIngredientId = new Map()
  #terms = []
  #termsByWord = new Map()

  constructor(summaries) {
    summaries.forEach(summary => this.add(summary))
  }

  /** The index must not already hold `summary.id`. */
  add(summary) {
    const entry = { summary, titleText: toSearchText(summary.title) }
    this.#entriesById.set(summary.id, entry)
    splitWords(entry.titleText).forEach(word =>
      (this.#termsByWord.get(word) ?? this.#addTerm(word)).entries.push(entry),
    )

    const entriesByIngredientId = this.#entriesByIngredientId
    summary.ingredientIds.forEach(ingredientId => {
      const entries = entriesByIngredientId.get(ingredientId)
      if (entries) entries.push(entry)
      else entriesByIngredientId.set(ingredientId, [entry])
    })
  }

  /** Does nothing for an unknown `recipeId`. */
  remove(recipeId) {
    const entry = this.getEntry(recipeId)
    if (!entry) return

    this.#entriesById.delete(recipeId)
    for (const word of splitWords(entry.titleText)) {
      const term = this.#termsByWord.get(word)
      term.entries = excludeEntry(term.entries, entry)
    }
    for (const ingredientId of entry.summary.ingredientIds) {
      this.#entriesByIngredientId.set(ingredientId, excludeEntry(this.getIngredientEntries(ingredientId), entry))
    }
  }

  getEntry(recipeId) {
    return this.#entriesById.get(recipeId)
  }

  getIngredientEntries(ingredientId) {
    return this.#entriesByIngredientId.get(ingredientId) ?? NO_ENTRIES
  }

  /** Returns the set of entries that use at least one of `ingredientIds`. */
  findByIngredients(ingredientIds) {
    return uniteLists(ingredientIds.map(ingredientId => this.getIngredientEntries(ingredientId)))
  }

  /** Returns the set of entries with a title word that is a permitted misspelling of `queryWord`. */
  findBySimilarWord(queryWord) {
    return uniteLists(findSimilarTerms(this.#terms, queryWord).map(term => term.entries))
  }

  #addTerm(word) {
    const term = { word, characterMask: getCharacterMask(word), entries: [] }
    this.#terms.push(term)
    this.#termsByWord.set(word, term)
    return term
  }
}
