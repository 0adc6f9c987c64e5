/** Returns `includeVarieties(ingredientIds)`, which adds the ids of their varieties at any depth. */
export function createVarietyFinder(ingredients) {
  const varietyIdsByParentId = new Map()
  for (const { id, parentId } of ingredients) {
    if (!parentId) continue
    if (!varietyIdsByParentId.has(parentId)) varietyIdsByParentId.set(parentId, [])
    varietyIdsByParentId.get(parentId).push(id)
  }

  return function includeVarieties(ingredientIds) {
    // A Set's iterator also visits the elements that are added during iteration.
    const allIds = new Set(ingredientIds)
    for (const id of allIds) varietyIdsByParentId.get(id)?.forEach(varietyId => allIds.add(varietyId))
    return [...allIds]
  }
}
