import { DEFAULT_CATEGORY_NAMES } from '../../data/defaultCategories'
import { deleteCategories, selectCategories } from '../../database/categoryRepository'
import { findCategoryByName } from '../../domain/categoryNames'
import { CategoryList } from './CategoryList'

const hasDefaultNames = categories =>
  categories.map(({ name }) => name).join('\n') === DEFAULT_CATEGORY_NAMES.join('\n')

/**
 * Adds the backup's missing categories and returns `{ ids, addedCount }`, where `ids` maps the backup's to the stored
 * ones. In a new installation they replace the defaults, so that a default which the user renamed, moved or deleted
 * does not come back.
 */
export async function mergeCategories(connection, backupCategories, { hasRecipes }) {
  const storedCategories = await selectCategories(connection)
  const shouldReplace = !hasRecipes && hasDefaultNames(storedCategories) && backupCategories.length > 0
  const replacedIds = shouldReplace ? storedCategories.map(category => category.id) : []
  await deleteCategories(connection, replacedIds)

  const categoryList = new CategoryList(connection, shouldReplace ? [] : storedCategories)
  const ids = new Map()
  let addedCount = 0
  for (const backupCategory of [...backupCategories].sort((first, second) => first.position - second.position)) {
    const category = await categoryList.findOrAdd(backupCategory)
    ids.set(backupCategory.id, category.id)
    if (!findCategoryByName(storedCategories, category.name)) addedCount++
  }
  return { ids, addedCount }
}
