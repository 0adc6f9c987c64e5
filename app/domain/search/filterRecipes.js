export const MAX_MINUTES_OPTIONS = [15, 30, 45, 60, 90]

export const NO_FILTERS = { ingredientIds: [], categoryIds: [], maxMinutes: null, isInSeason: false, isFavorite: false }

export function hasActiveFilter({ ingredientIds, categoryIds, maxMinutes, isInSeason, isFavorite }) {
  return ingredientIds.length > 0 || categoryIds.length > 0 || maxMinutes !== null || isInSeason || isFavorite
}

/**
 * Returns the summaries of the `ratedRecipes` (see rateRecipes) that pass every filter. `findSummaries(ingredientId)`
 * gives the set of summaries that use an ingredient or one of its varieties.
 */
export function filterRecipes(ratedRecipes, filters, findSummaries) {
  const { ingredientIds, categoryIds, maxMinutes, isInSeason, isFavorite } = filters
  const predicates = [
    isFavorite && (({ summary }) => summary.isFavorite),
    isInSeason && (({ season }) => season.status !== 'outOfSeason'),
    categoryIds.length > 0 && (({ summary }) => categoryIds.includes(summary.categoryId)),
    maxMinutes !== null && (({ summary }) => summary.totalMin !== null && summary.totalMin <= maxMinutes),
    ...ingredientIds.map(findSummaries).map(
      summaries =>
        ({ summary }) =>
          summaries.has(summary),
    ),
  ]
  return predicates
    .filter(Boolean)
    .reduce((matches, predicate) => matches.filter(predicate), ratedRecipes)
    .map(({ summary }) => summary)
}
