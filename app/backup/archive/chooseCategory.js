import { findCategoryByName, findDefaultCategory, MAX_CATEGORY_NAME_LENGTH } from '../../domain/categoryNames'
import { toSingular } from '../../domain/inflection'
import { shortenText } from '../shortenText'

const findSimilarCategory = (categories, name) =>
  findCategoryByName(categories, name) ?? findCategoryByName(categories, toSingular(name.toLowerCase()))

/**
 * Chooses one category for a recipe with any number of `names`: the first that `storedCategories` has, also in the
 * singular, otherwise the first. Returns `{ name, otherNames }`, where `otherNames` are those that it does not cover.
 */
export function chooseCategory(names, storedCategories) {
  if (names.length === 0) return { name: findDefaultCategory(storedCategories).name, otherNames: [] }

  const knownName = names.find(name => findSimilarCategory(storedCategories, name))
  const name = knownName
    ? findSimilarCategory(storedCategories, knownName).name
    : shortenText(names[0], MAX_CATEGORY_NAME_LENGTH)
  return { name, otherNames: names.filter(otherName => otherName !== (knownName ?? name)) }
}
