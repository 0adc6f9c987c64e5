import { action, computed, makeObservable, observableRef } from 'mobx'

import { deleteCategories, upsertCategories } from '../database/categoryRepository'
import {
  cleanCategoryName,
  findCategoryByName,
  findDefaultCategory,
  validateCategoryName,
} from '../domain/categoryNames'
import { moveItem } from '../domain/moveItem'

export class CategoryStore {
  all = []
  #root

  // `root.recipes` is read on use, because the recipe store is created after this one.
  constructor(root) {
    this.#root = root
    makeObservable(this, { all: observableRef, recipeCountsById: computed, setCategories: action })
  }

  get recipeCountsById() {
    const counts = new Map(this.all.map(category => [category.id, 0]))
    for (const { categoryId } of this.#root.recipes.summaries) counts.set(categoryId, counts.get(categoryId) + 1)
    return counts
  }

  setCategories(categories) {
    this.all = categories
  }

  getById(categoryId) {
    return this.all.find(category => category.id === categoryId)
  }

  /** Returns the category for a new recipe: the one named `suggestedName`, otherwise Main, otherwise the first. */
  getDefault(suggestedName) {
    return findCategoryByName(this.all, suggestedName ?? '') ?? findDefaultCategory(this.all)
  }

  /** Returns the message for an unusable `name`, or null. `categoryId` is the category being renamed, if any. */
  validateName(name, categoryId) {
    return validateCategoryName(name, this.#getOthers(categoryId))
  }

  /** Returns 'inUse', 'last' or null. An empty table would be filled with the default categories again. */
  getDeletionRestriction(categoryId) {
    if (this.recipeCountsById.get(categoryId) > 0) return 'inUse'
    return this.all.length === 1 ? 'last' : null
  }

  /** Appends a category. A `name` that `validateName` refuses changes nothing. */
  add(name) {
    return this.#update(() => {
      if (this.validateName(name)) return this.all
      return [...this.all, { id: this.#root.services.createId(), name: cleanCategoryName(name) }]
    })
  }

  /** A `name` that `validateName` refuses changes nothing. */
  rename(categoryId, name) {
    return this.#update(() => {
      if (this.validateName(name, categoryId)) return this.all
      return this.all.map(category =>
        category.id === categoryId ? { ...category, name: cleanCategoryName(name) } : category,
      )
    })
  }

  move(categoryId, offset) {
    return this.#update(() => {
      const index = this.all.indexOf(this.getById(categoryId))
      return moveItem(this.all, index, index + offset)
    })
  }

  /** A category with a deletion restriction stays. */
  delete(categoryId) {
    return this.#update(() => (this.getDeletionRestriction(categoryId) ? this.all : this.#getOthers(categoryId)))
  }

  #getOthers(categoryId) {
    return this.all.filter(category => category.id !== categoryId)
  }

  /** `getCategories` runs inside the database queue, so a second tap sees the result of the first. */
  #update(getCategories) {
    return this.#root.database.run(async connection => {
      const categories = getCategories().map((category, position) => ({ ...category, position }))
      const deletedIds = this.all.map(({ id }) => id).filter(id => !categories.some(category => category.id === id))

      // One statement each: a deletion leaves a gap in the stored positions, which keeps the order.
      if (deletedIds.length > 0) await deleteCategories(connection, deletedIds)
      else await upsertCategories(connection, categories)
      this.setCategories(categories)
    })
  }
}
