import { action, computed, makeObservable, observableRef } from 'mobx'

import { findCategoryByName } from '../domain/categoryNames'
import { toSingular } from '../domain/inflection'
import { filterRecipes, hasActiveFilter, NO_FILTERS } from '../domain/search/filterRecipes'
import { groupIngredients } from '../domain/search/groupIngredients'
import { RecipeIndex } from '../domain/search/RecipeIndex'
import { searchRecipes } from '../domain/search/searchRecipes'
import { toSearchText } from '../domain/search/searchText'
import { sortByKey } from '../domain/search/sortByKey'
import { toggleItem } from '../domain/search/toggleItem'
import { SearchHistoryStore } from './SearchHistoryStore'
import { cachedComputed } from './cachedComputed'

const DEFAULT_SORT_ORDER = 'newest'
const SORT_KEY_GETTERS = { name: entry => entry.titleText, time: entry => entry.summary.totalMin ?? Infinity }
const MAX_SUGGESTED_RECIPE_COUNT = 8

/** The query, filters and sort order of Search, and look-ups in the recipe index. */
export class SearchStore {
  query = ''
  /** 'newest', 'name' or 'time'. */
  sortOrder = DEFAULT_SORT_ORDER
  selectedFilters = NO_FILTERS
  #dependencies
  #index = null

  constructor({ database, services, categories, home, ingredients, recipes }) {
    this.#dependencies = { categories, home, ingredients, recipes }
    this.history = new SearchHistoryStore({ database, services })
    recipes.addChangeListener(change => this.#updateIndex(change))
    makeObservable(this, {
      query: observableRef,
      sortOrder: observableRef,
      selectedFilters: observableRef,
      filters: cachedComputed,
      filteredSummaries: cachedComputed,
      sortedEntries: cachedComputed,
      sortedSummaries: cachedComputed,
      ingredientGroups: computed,
      setQuery: action,
      setSortOrder: action,
      updateFilters: action,
      reset: action,
    })
  }

  /** The selected filters, without any category or ingredient that has since been deleted. */
  get filters() {
    const { categories, ingredients } = this.#dependencies
    const { categoryIds, ingredientIds } = this.selectedFilters
    return {
      ...this.selectedFilters,
      categoryIds: categoryIds.filter(id => categories.getById(id)),
      ingredientIds: ingredientIds.filter(id => ingredients.getById(id)),
    }
  }

  get hasFilters() {
    return hasActiveFilter(this.filters)
  }

  get filteredSummaries() {
    const { ratedRecipes } = this.#dependencies.home
    return filterRecipes(ratedRecipes, this.filters, ingredientId => this.#findSummaries(ingredientId))
  }

  /** The index entries of `filteredSummaries`, in the sort order. */
  get sortedEntries() {
    const index = this.#getIndex()
    const entries = this.filteredSummaries.map(summary => index.getEntry(summary.id))
    const getSortKey = SORT_KEY_GETTERS[this.sortOrder]
    return getSortKey ? sortByKey(entries, getSortKey) : entries
  }

  /** The default order needs no index, so Search opens without building it. */
  get sortedSummaries() {
    if (this.sortOrder === DEFAULT_SORT_ORDER) return this.filteredSummaries
    return this.sortedEntries.map(entry => entry.summary)
  }

  get suggestedSummaries() {
    return this.filteredSummaries.slice(0, MAX_SUGGESTED_RECIPE_COUNT)
  }

  get ingredientGroups() {
    const { all, includeVarieties } = this.#dependencies.ingredients
    const index = this.#getIndex()
    return groupIngredients(all, ingredientId =>
      includeVarieties([ingredientId]).some(id => index.getIngredientEntries(id).length > 0),
    )
  }

  load() {
    return this.history.load()
  }

  setQuery(query) {
    this.query = query
  }

  setSortOrder(sortOrder) {
    this.sortOrder = sortOrder
  }

  updateFilters(changes) {
    this.selectedFilters = { ...this.filters, ...changes }
  }

  /** Adds `id` to the filter `listName` ('ingredientIds' or 'categoryIds'), or removes it. */
  toggleFilterItem(listName, id) {
    this.updateFilters({ [listName]: toggleItem(this.filters[listName], id) })
  }

  clearFilters() {
    this.updateFilters(NO_FILTERS)
  }

  /** Starts a new search with only `filters`. */
  reset(filters) {
    this.query = ''
    this.sortOrder = DEFAULT_SORT_ORDER
    this.selectedFilters = { ...NO_FILTERS, ...filters }
  }

  /** Returns the result of searchRecipes for `query` among the filtered recipes, then those of a category it names. */
  findRecipes(query) {
    if (toSearchText(query) === '') return { matches: this.sortedSummaries, getMatchedIngredientIds: () => [] }

    const { categories, ingredients } = this.#dependencies
    const result = searchRecipes(this.sortedEntries, query, {
      index: this.#getIndex(),
      findIngredientIds: (word, words) =>
        ingredients.includeVarieties(ingredients.findByWord(word, words).map(({ id }) => id)),
    })
    const category =
      findCategoryByName(categories.all, query) ?? findCategoryByName(categories.all, toSingular(query.trim()))
    if (!category) return result

    const categorySummaries = this.sortedSummaries.filter(summary => summary.categoryId === category.id)
    return { ...result, matches: [...new Set([...result.matches, ...categorySummaries])] }
  }

  /** Counts the recipes that use an ingredient or one of its varieties. */
  countRecipesWithIngredient(ingredientId) {
    return this.#findEntries(ingredientId).size
  }

  /** Returns the summaries that use an ingredient or one of its varieties, newest first. */
  findRecipesWithIngredient(ingredientId) {
    const summaries = this.#findSummaries(ingredientId)
    return this.#dependencies.recipes.summaries.filter(summary => summaries.has(summary))
  }

  #findEntries(ingredientId) {
    return this.#getIndex().findByIngredients(this.#dependencies.ingredients.includeVarieties([ingredientId]))
  }

  #findSummaries(ingredientId) {
    return new Set([...this.#findEntries(ingredientId)].map(entry => entry.summary))
  }

  /** Builds the index on first use, which keeps it out of start-up. */
  #getIndex() {
    // Reading `summaries` on every call makes the caller's reaction depend on the library.
    const { summaries } = this.#dependencies.recipes
    return (this.#index ??= new RecipeIndex(summaries))
  }

  #updateIndex({ type, recipeId }) {
    if (type === 'loaded') this.#index = null
    if (!this.#index) return

    this.#index.remove(recipeId)
    if (type === 'saved') this.#index.add(this.#dependencies.recipes.summaries.find(({ id }) => id === recipeId))
  }
}
