import { makeObservable, observableRef, runInAction } from 'mobx'

import { PRESELECTED_CATEGORY_NAME } from '../data/defaultCategories'
import { selectCategories } from '../database/categoryRepository'
import { seedCategories } from '../database/seedDatabase'
import { normalizeText } from '../domain/normalizeText'

export class CategoryStore {
  all = []
  #database
  #createId

  constructor({ database, services }) {
    this.#database = database
    this.#createId = services.createId
    makeObservable(this, { all: observableRef })
  }

  async load() {
    await this.#database.run(connection => seedCategories(connection, this.#createId))
    const categories = await this.#database.run(selectCategories)
    runInAction(() => (this.all = categories))
  }

  getById(categoryId) {
    return this.all.find(category => category.id === categoryId)
  }

  findByName(name) {
    const normalizedName = normalizeText(name.trim())
    return this.all.find(category => normalizeText(category.name) === normalizedName)
  }

  /** Returns the category for a new recipe: the one named `suggestedName`, otherwise Main, otherwise the first. */
  getDefault(suggestedName) {
    return this.findByName(suggestedName ?? '') ?? this.findByName(PRESELECTED_CATEGORY_NAME) ?? this.all[0]
  }
}
