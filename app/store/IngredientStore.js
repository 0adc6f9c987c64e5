import { action, makeObservable, observableRef } from 'mobx'

import { replaceIngredient, upsertIngredients } from '../database/ingredientRepository'
import { createIngredientSuggester } from '../domain/createIngredientSuggester'
import { MAX_TITLE_LENGTH } from '../domain/limits'
import { createIngredientFinder } from '../domain/search/createIngredientFinder'
import { createVarietyFinder } from '../domain/search/createVarietyFinder'
import { splitWords, toSearchText } from '../domain/search/searchText'
import { toggleItem } from '../domain/search/toggleItem'
import { createIngredientResolver } from '../parsing/createIngredientResolver'
import { createIngredientMatcher } from '../parsing/ingredient/createIngredientMatcher'
import { normalizeIngredientName } from '../parsing/ingredient/ingredientName'
import { cachedComputed } from './cachedComputed'

/** Returns the aliases of `ingredient` with `names` added, without duplicates or the ingredient's own name. */
const addAliases = (ingredient, names) =>
  [...new Set([...ingredient.aliases, ...names])].filter(alias => alias !== ingredient.name)

/** Every ingredient, as immutable objects. A change replaces the object and the `byId` map. */
export class IngredientStore {
  byId = new Map()
  #database
  #createId
  #changeLibrary

  constructor({ database, services, changeLibrary }) {
    this.#database = database
    this.#createId = services.createId
    this.#changeLibrary = changeLibrary
    makeObservable(this, {
      byId: observableRef,
      all: cachedComputed,
      matchIngredient: cachedComputed,
      suggestIngredients: cachedComputed,
      findByWord: cachedComputed,
      includeVarieties: cachedComputed,
      setIngredients: action,
    })
  }

  get all() {
    return [...this.byId.values()]
  }

  /** `(name, note, unit) => Ingredient | null`, built on first use. */
  get matchIngredient() {
    return createIngredientMatcher(this.all)
  }

  /** `(query, maxCount) => [{ ingredient, label }]`, built on first use. */
  get suggestIngredients() {
    return createIngredientSuggester(this.all)
  }

  /** `(queryWord, queryWords) => Ingredient[]`, built on first use. */
  get findByWord() {
    return createIngredientFinder(this.all)
  }

  /** `ingredientIds => ingredientIds`, built on first use. */
  get includeVarieties() {
    return createVarietyFinder(this.all)
  }

  setIngredients(ingredients) {
    this.byId = new Map(ingredients.map(ingredient => [ingredient.id, ingredient]))
  }

  getById(ingredientId) {
    return this.byId.get(ingredientId)
  }

  /** Skips unknown ids: a screen can still render a summary from before a merge. */
  getByIds(ingredientIds) {
    const { byId } = this
    return ingredientIds.map(ingredientId => byId.get(ingredientId)).filter(Boolean)
  }

  createResolver() {
    return createIngredientResolver({ matchIngredient: this.matchIngredient, createId: this.#createId })
  }

  /** Returns `{ ingredient, label }` for the suggestions for `query`, then for matches of a plural or a misspelling. */
  findByName(query) {
    const suggestions = this.suggestIngredients(query, Infinity)
    const suggestedIngredients = new Set(suggestions.map(({ ingredient }) => ingredient))
    const words = splitWords(toSearchText(query))
    const [matches = [], ...otherMatchLists] = words.map(word => this.findByWord(word, words))
    const furtherMatches = [...new Set(matches)].filter(
      ingredient => !suggestedIngredients.has(ingredient) && otherMatchLists.every(list => list.includes(ingredient)),
    )
    return [...suggestions, ...furtherMatches.map(ingredient => ({ ingredient, label: ingredient.displayName }))]
  }

  /** Stores the user's `changes` to an ingredient, which then no longer follows catalogue updates. */
  update(ingredientId, changes) {
    return this.#applyChanges(ingredientId, () => changes)
  }

  toggleSeasonMonth(ingredientId, seasonMonth) {
    return this.#applyChanges(ingredientId, ({ seasonMonths }) => ({
      seasonMonths: toggleItem(seasonMonths, seasonMonth).sort((first, second) => first - second),
    }))
  }

  /** Returns the message that explains why the ingredient cannot be named `displayName`, or null. */
  getNameError(ingredientId, displayName) {
    if (toSearchText(displayName) === '') return 'Enter a name'
    if (displayName.trim().length > MAX_TITLE_LENGTH) return `Use ${MAX_TITLE_LENGTH} characters or fewer`

    const existingIngredient = this.matchIngredient(displayName.trim())
    if (!existingIngredient || existingIngredient.id === ingredientId) return null
    return `${existingIngredient.displayName} is already an ingredient. Merge the two instead.`
  }

  /** Renames a user-created ingredient. Its previous name becomes an alias, because recipe rows still spell it so. */
  async rename(ingredientId, displayName) {
    this.#assertUserCreated(ingredientId)
    await this.#applyChanges(ingredientId, ingredient => {
      const name = normalizeIngredientName(displayName)
      return { name, displayName: displayName.trim(), aliases: addAliases({ ...ingredient, name }, [ingredient.name]) }
    })
  }

  /** Replaces the user-created ingredient `sourceId` with `targetId` everywhere, and makes its names aliases. */
  async merge(sourceId, targetId) {
    this.#assertUserCreated(sourceId)
    await this.#changeLibrary(async connection => {
      const [source, target] = this.getByIds([sourceId, targetId])
      // An earlier merge in the queue has removed one of the two.
      if (!target) return

      const isVarietyOfSource = this.includeVarieties([sourceId]).includes(targetId)
      await replaceIngredient(connection, sourceId, {
        ...target,
        aliases: addAliases(target, [source.name, ...source.aliases]),
        parentId: isVarietyOfSource ? source.parentId : target.parentId,
        isUserEdited: true,
      })
    })
  }

  /** Makes ingredients that a committed transaction stored visible in memory. */
  cacheIngredients(ingredients) {
    if (ingredients.length > 0) this.setIngredients([...this.byId.values(), ...ingredients])
  }

  /** `getChanges(ingredient)` runs in the database queue, so that it sees the result of every earlier change or merge. */
  #applyChanges(ingredientId, getChanges) {
    return this.#database.run(async connection => {
      const previousIngredient = this.getById(ingredientId)
      if (!previousIngredient) return

      const ingredient = { ...previousIngredient, ...getChanges(previousIngredient), isUserEdited: true }
      await upsertIngredients(connection, [ingredient])
      this.cacheIngredients([ingredient])
    })
  }

  #assertUserCreated(ingredientId) {
    if (this.getById(ingredientId)?.isUserCreated === false)
      throw new Error(`Ingredient "${ingredientId}" is not user-created`)
  }
}
