import { groupByKey } from '../groupByKey'

/** Returns `includeVarieties(ingredientIds)`, which adds the ids of their varieties at any depth. */
export function createVarietyFinder(ingredients) {
  const varietiesByParentId = groupByKey(ingredients, ingredient => ingredient.parentId)

  return function includeVarieties(ingredientIds) {
    // forEach also visits the elements that are added to the Set during iteration.
    const allIds = new Set(ingredientIds)
    allIds.forEach(id => varietiesByParentId.get(id)?.forEach(variety => allIds.add(variety.id)))
    return [...allIds]
  }
}
