import { action, computed, makeObservable, observableRef, runInAction } from 'mobx'

import catalogue from '../data/ingredients.json'
import { upsertIngredients } from '../database/ingredientRepository'
import { seedIngredients } from '../database/seedDatabase'
import { createIngredientSuggester } from '../domain/createIngredientSuggester'
import { createIngredientResolver } from '../parsing/createIngredientResolver'
import { createIngredientMatcher } from '../parsing/ingredient/createIngredientMatcher'

const cachedComputed = computed({ keepAlive: true })

/** Every ingredient, as immutable objects. A change replaces the object and the `byId` map. */
export class IngredientStore {
  byId = new Map()
  #database
  #createId

  constructor({ database, services }) {
    this.#database = database
    this.#createId = services.createId
    makeObservable(this, {
      byId: observableRef,
      all: cachedComputed,
      matchIngredient: cachedComputed,
      suggestIngredients: cachedComputed,
      cacheIngredients: action,
    })
  }

  get all() {
    return [...this.byId.values()]
  }

  /** `(name, note) => Ingredient | null`, built on first use. */
  get matchIngredient() {
    return createIngredientMatcher(this.all)
  }

  /** `(query, maxCount) => [{ ingredient, label }]`, built on first use. */
  get suggestIngredients() {
    return createIngredientSuggester(this.all)
  }

  async load() {
    const ingredients = await this.#database.run(connection => seedIngredients(connection, catalogue))
    runInAction(() => (this.byId = new Map(ingredients.map(ingredient => [ingredient.id, ingredient]))))
  }

  getById(ingredientId) {
    return this.byId.get(ingredientId)
  }

  getByIds(ingredientIds) {
    const { byId } = this
    return ingredientIds.map(ingredientId => byId.get(ingredientId))
  }

  createResolver() {
    return createIngredientResolver({ matchIngredient: this.matchIngredient, createId: this.#createId })
  }

  /** Stores the user's `changes` to an ingredient, which then no longer follows catalogue updates. */
  async update(ingredientId, changes) {
    await this.#database.run(async connection => {
      const ingredient = { ...this.getById(ingredientId), ...changes, isUserEdited: true }
      await upsertIngredients(connection, [ingredient])
      this.cacheIngredients([ingredient])
    })
  }

  /** Makes ingredients that a committed transaction stored visible in memory. */
  cacheIngredients(ingredients) {
    if (ingredients.length === 0) return
    this.byId = new Map([...this.byId, ...ingredients.map(ingredient => [ingredient.id, ingredient])])
  }
}
