import { action, computed, makeObservable, observableRef, runInAction } from 'mobx'

import { upsertIngredients } from '../database/ingredientRepository'
import {
  deleteRecipe,
  selectRecipes,
  selectRecipeSummaries,
  updateRecipeFavorite,
  upsertRecipes,
} from '../database/recipeRepository'
import { createRecipeFromDraft } from '../domain/createRecipeFromDraft'
import { getRecipeCover } from '../domain/recipeCover'
import { getRecipeSeason } from '../domain/seasons'

const getImageNames = recipe => (recipe ? [recipe.imageUri, ...recipe.sourceImageUris] : [])

/** Holds an immutable summary of every recipe, newest first. Ingredient rows and steps load on demand. */
export class RecipeStore {
  summaries = []
  #dependencies
  #listeners = []

  constructor({ database, services, calendar, categories, images, ingredients }) {
    this.#dependencies = { database, services, calendar, categories, images, ingredients }
    makeObservable(this, {
      summaries: observableRef,
      summariesById: computed({ keepAlive: true }),
      replaceSummary: action,
    })
  }

  get summariesById() {
    const summariesById = new Map()
    for (const summary of this.summaries) summariesById.set(summary.id, summary)
    return summariesById
  }

  /** Calls `listener({ type, recipeId })` after each change. `type` is 'loaded', 'saved' or 'deleted'. */
  addChangeListener(listener) {
    this.#listeners.push(listener)
  }

  async load() {
    const summaries = await this.#dependencies.database.run(selectRecipeSummaries)
    runInAction(() => {
      this.summaries = summaries
      this.#notifyListeners({ type: 'loaded' })
    })
  }

  getSummary(recipeId) {
    return this.summariesById.get(recipeId)
  }

  getSeason(summary) {
    const { calendar, ingredients } = this.#dependencies
    return getRecipeSeason(ingredients.getByIds(summary.ingredientIds), calendar.seasonMonth)
  }

  getCover({ title, categoryId, ingredientIds }) {
    const { categories, ingredients } = this.#dependencies
    const categoryName = categories.getById(categoryId)?.name
    return getRecipeCover({ title, categoryName, ingredients: ingredients.getByIds(ingredientIds) })
  }

  /** Returns the complete recipe, or null. */
  async loadRecipe(recipeId) {
    const [recipe = null] = await this.#dependencies.database.run(connection => selectRecipes(connection, [recipeId]))
    return recipe
  }

  /**
   * Stores a valid recipe in one transaction and returns its id. Missing ids are generated, and a row without an
   * `ingredientId` is linked by its name. `writeRelatedRows(connection, recipeId)` joins the same transaction.
   */
  async save(recipe, writeRelatedRows) {
    const { database, images, ingredients } = this.#dependencies
    const { summary, createdIngredients, previousRecipe } = await database.runInTransaction(async connection => {
      const resolver = ingredients.createResolver()
      const storedRecipe = this.#completeRecipe(recipe, resolver)
      const [previousRecipe] = recipe.id ? await selectRecipes(connection, [recipe.id]) : []
      const createdIngredients = resolver.getCreatedIngredients()

      await upsertIngredients(connection, createdIngredients)
      await upsertRecipes(connection, [storedRecipe])
      await writeRelatedRows?.(connection, storedRecipe.id)

      const [summary] = await selectRecipeSummaries(connection, storedRecipe.id)
      return { summary, createdIngredients, previousRecipe }
    })

    runInAction(() => {
      ingredients.cacheIngredients(createdIngredients)
      this.replaceSummary(summary.id, summary)
    })
    const currentImageNames = getImageNames(recipe)
    await images.deleteUnreferenced(getImageNames(previousRecipe).filter(name => !currentImageNames.includes(name)))
    return summary.id
  }

  /** Stores a parser's `draft` with every row confirmed. `fields` supplies `source` and overrides any other field. */
  saveDraft(draft, fields) {
    const categoryId = this.#dependencies.categories.getDefault(draft.categoryName).id
    const ingredients = draft.ingredients.map(row => ({ ...row, confirmed: true }))
    return this.save(createRecipeFromDraft(draft, { categoryId, ingredients, ...fields }))
  }

  /** `updatedAt` stays, so that marking a favourite never makes an older text win a backup merge. */
  async setFavorite(recipeId, isFavorite) {
    await this.#dependencies.database.run(connection => updateRecipeFavorite(connection, recipeId, isFavorite))
    this.replaceSummary(recipeId, { ...this.getSummary(recipeId), isFavorite })
  }

  async delete(recipeId) {
    const { database, images } = this.#dependencies
    const recipe = await this.loadRecipe(recipeId)
    await database.runInTransaction(connection => deleteRecipe(connection, recipeId))
    this.replaceSummary(recipeId, null)
    await images.deleteUnreferenced(getImageNames(recipe))
  }

  /** Updates memory after a commit: inserts or replaces `summary`, or removes the recipe when it is null. */
  replaceSummary(recipeId, summary) {
    const summaries = [...this.summaries]
    const index = summaries.findIndex(({ id }) => id === recipeId)
    if (index >= 0) summaries.splice(index, 1)
    if (summary) summaries.splice(Math.max(index, 0), 0, summary)
    this.summaries = summaries
    this.#notifyListeners({ type: summary ? 'saved' : 'deleted', recipeId })
  }

  #notifyListeners(change) {
    for (const listener of this.#listeners) listener(change)
  }

  #completeRecipe(recipe, resolver) {
    const { clock, createId } = this.#dependencies.services
    const timestamp = new Date(clock.getTime()).toISOString()
    const assignId = entity => ({ ...entity, id: entity.id ?? createId() })
    const linkIngredient = row => ({
      ...row,
      ingredientId: row.ingredientId ?? resolver.resolveIngredient(row).id,
    })
    return {
      ...assignId(recipe),
      createdAt: recipe.createdAt ?? timestamp,
      updatedAt: timestamp,
      ingredients: recipe.ingredients.map(assignId).map(linkIngredient),
      steps: recipe.steps.map(assignId),
    }
  }
}
