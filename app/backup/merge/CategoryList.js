import { upsertCategories } from '../../database/categoryRepository'
import { findCategoryByName } from '../../domain/categoryNames'

/** The stored categories, and those that one import appends to them. */
export class CategoryList {
  addedCount = 0
  #connection
  #categories

  constructor(connection, storedCategories) {
    this.#connection = connection
    this.#categories = [...storedCategories]
  }

  /** Returns the category with `id`, otherwise the one called `name`, otherwise a new one with both. */
  async findOrAdd({ id, name }) {
    const categories = this.#categories
    const storedCategory = categories.find(category => category.id === id) ?? findCategoryByName(categories, name)
    if (storedCategory) return storedCategory

    const category = { id, name, position: (categories.at(-1)?.position ?? -1) + 1 }
    await upsertCategories(this.#connection, [category])
    categories.push(category)
    this.addedCount++
    return category
  }
}
