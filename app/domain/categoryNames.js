import { PRESELECTED_CATEGORY_NAME } from '../data/defaultCategories'
import { normalizeText } from './normalizeText'

export const MAX_CATEGORY_NAME_LENGTH = 40

export const cleanCategoryName = text => text.trim().replace(/\s+/g, ' ')

const getNameKey = name => normalizeText(cleanCategoryName(name))

/** Ignores case, accents and spacing. */
export function findCategoryByName(categories, name) {
  const nameKey = getNameKey(name)
  return categories.find(category => getNameKey(category.name) === nameKey)
}

/** Returns the message for a `text` that cannot be a name beside `otherCategories`, or null. */
export function validateCategoryName(text, otherCategories) {
  const name = cleanCategoryName(text)
  if (name === '') return 'Give the category a name'
  if (name.length > MAX_CATEGORY_NAME_LENGTH) {
    return `Shorten the name to ${MAX_CATEGORY_NAME_LENGTH} characters or fewer`
  }
  const duplicate = findCategoryByName(otherCategories, name)
  return duplicate ? `You already have a category called “${duplicate.name}”` : null
}

/** Returns the category of a recipe that names none. */
export const findDefaultCategory = categories =>
  findCategoryByName(categories, PRESELECTED_CATEGORY_NAME) ?? categories[0]
