export const MAX_MINUTES_OPTIONS = [15, 30, 45, 60, 90]

export const NO_FILTERS = { ingredientIds: [], categoryIds: [], maxMinutes: null, isInSeason: false, isFavorite: false }

export function hasActiveFilter({ ingredientIds, categoryIds, maxMinutes, isInSeason, isFavorite }) {
  return ingredientIds.length > 0 || categoryIds.length > 0 || maxMinutes !== null || isInSeason || isFavorite
}

/**
 * Returns the `summaries` that pass every filter. `findRecipeIds(ingredientId)` gives the set of recipes that use an
 * ingredient or one of its varieties, and `getSeason(summary)` the result of getRecipeSeason.
 */
export function filterRecipes(summaries, filters, { findRecipeIds, getSeason }) {
  const { ingredientIds, categoryIds, maxMinutes, isInSeason, isFavorite } = filters
  const predicates = [
    isFavorite && (summary => summary.isFavorite),
    categoryIds.length > 0 && (summary => categoryIds.includes(summary.categoryId)),
    maxMinutes !== null && (summary => summary.totalMin !== null && summary.totalMin <= maxMinutes),
    ...ingredientIds.map(findRecipeIds).map(recipeIds => summary => recipeIds.has(summary.id)),
    isInSeason && (summary => getSeason(summary).status !== 'outOfSeason'),
  ]
  return predicates.filter(Boolean).reduce((matches, predicate) => matches.filter(predicate), summaries)
}
