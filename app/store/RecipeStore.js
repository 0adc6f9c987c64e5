import { action, makeObservable, observableRef, runInAction } from 'mobx'

import { getRecipeImageNames } from '../database/imageRepository'
import { upsertIngredients } from '../database/ingredientRepository'
import {
  deleteRecipe,
  selectRecipes,
  selectRecipeSummaries,
  updateRecipeFavorite,
  upsertRecipes,
} from '../database/recipeRepository'
import { getRecipeCover } from '../domain/recipeCover'
import { recipeContentSchema } from '../domain/recipeSchema'
import { getRecipeSeason } from '../domain/seasons'
import { cachedComputed } from './cachedComputed'

/** Holds an immutable summary of every recipe, newest first. Ingredient rows and steps load on demand. */
export class RecipeStore {
  summaries = []
  #dependencies
  #listeners = []

  constructor({ database, services, calendar, categories, images, ingredients }) {
    this.#dependencies = { database, services, calendar, categories, images, ingredients }
    makeObservable(this, {
      summaries: observableRef,
      summariesById: cachedComputed,
      setSummaries: action,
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

  setSummaries(summaries) {
    this.summaries = summaries
    this.#notifyListeners({ type: 'loaded' })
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
   * Stores `recipe` in one transaction and returns its id. Missing ids are generated, and a row without a known
   * `ingredientId` is linked by its name. `writeRelatedRows(connection, recipeId)` joins the transaction, and
   * `onCommit(recipeId)` updates memory for it. Content that a backup import would refuse is a ZodError.
   */
  async save(recipe, { writeRelatedRows, onCommit } = {}) {
    const { database, images, ingredients } = this.#dependencies
    recipeContentSchema.parse(recipe)

    const { summary, previousRecipe } = await database.runInTransaction(
      connection => this.#writeRecipe(connection, recipe, writeRelatedRows),
      action(({ summary, createdIngredients }) => {
        ingredients.cacheIngredients(createdIngredients)
        this.#replaceSummary(summary.id, summary)
        onCommit?.(summary.id)
      }),
    )
    if (previousRecipe) {
      const currentImageNames = getRecipeImageNames(recipe)
      await images.deleteUnreferenced(
        getRecipeImageNames(previousRecipe).filter(name => !currentImageNames.includes(name)),
      )
    }
    return summary.id
  }

  /** `updatedAt` stays, so that marking a favourite never makes an older text win a backup merge. */
  setFavorite(recipeId, isFavorite) {
    return this.#dependencies.database.run(async connection => {
      await updateRecipeFavorite(connection, recipeId, isFavorite)
      const summary = this.getSummary(recipeId)
      if (summary) this.#replaceSummary(recipeId, { ...summary, isFavorite })
    })
  }

  async delete(recipeId) {
    const { database, images } = this.#dependencies
    const imageNames = await database.runInTransaction(
      async connection => {
        const recipes = await selectRecipes(connection, [recipeId])
        await deleteRecipe(connection, recipeId)
        return recipes.flatMap(getRecipeImageNames)
      },
      () => this.#replaceSummary(recipeId, null),
    )
    await images.deleteUnreferenced(imageNames)
  }

  /** Updates memory after a commit: inserts or replaces `summary`, or removes the recipe when it is null. */
  #replaceSummary(recipeId, summary) {
    const summaries = [...this.summaries]
    const index = summaries.findIndex(({ id }) => id === recipeId)
    if (index >= 0) summaries.splice(index, 1)
    if (summary) summaries.splice(Math.max(index, 0), 0, summary)
    runInAction(() => {
      this.summaries = summaries
      this.#notifyListeners({ type: summary ? 'saved' : 'deleted', recipeId })
    })
  }

  #notifyListeners(change) {
    for (const listener of this.#listeners) listener(change)
  }

  async #writeRecipe(connection, recipe, writeRelatedRows) {
    const resolver = this.#dependencies.ingredients.createResolver()
    const [previousRecipe] = recipe.id ? await selectRecipes(connection, [recipe.id]) : []
    const storedRecipe = this.#completeRecipe(recipe, previousRecipe, resolver)
    const createdIngredients = resolver.getCreatedIngredients()

    await upsertIngredients(connection, createdIngredients)
    await upsertRecipes(connection, [storedRecipe])
    await writeRelatedRows?.(connection, storedRecipe.id)

    const [summary] = await selectRecipeSummaries(connection, storedRecipe.id)
    return { summary, createdIngredients, previousRecipe }
  }

  /** While an editor was open, its category can have been deleted and an ingredient merged into another. */
  #completeRecipe(recipe, previousRecipe, resolver) {
    const { categories, ingredients, services } = this.#dependencies
    const assignId = entity => ({ ...entity, id: entity.id ?? services.createId() })
    const linkIngredient = row => ({
      ...row,
      ingredientId: (ingredients.getById(row.ingredientId) ?? resolver.resolveIngredient(row)).id,
    })
    // An edit must win a backup merge against the version it replaces, also when that one is ahead of the clock.
    const earliestTime = previousRecipe ? Date.parse(previousRecipe.updatedAt) + 1 : 0
    const timestamp = new Date(Math.max(services.clock.getTime(), earliestTime)).toISOString()
    return {
      ...assignId(recipe),
      categoryId: (categories.getById(recipe.categoryId) ?? categories.getDefault()).id,
      createdAt: recipe.createdAt ?? timestamp,
      updatedAt: timestamp,
      ingredients: recipe.ingredients.map(assignId).map(linkIngredient),
      steps: recipe.steps.map(assignId),
    }
  }
}
