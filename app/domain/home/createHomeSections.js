import { groupByKey } from '../groupByKey'

const MAX_ROW_LENGTH = 10

/** Orders by score, then by the number of ingredients in season. */
const compareSeasons = (first, second) => second.score - first.score || second.inSeasonCount - first.inSeasonCount

/** Returns the in-season recipes, best first. Only the few distinct `season` objects are sorted. */
function rankInSeasonRecipes(ratedRecipes) {
  const inSeasonRecipes = ratedRecipes.filter(recipe => recipe.season.status === 'inSeason')
  const groups = [...groupByKey(inSeasonRecipes, recipe => recipe.season).values()]
  return [].concat(...groups.sort(([first], [second]) => compareSeasons(first.season, second.season)))
}

function takeRow(ratedRecipes, predicate) {
  const row = []
  for (let index = 0; index < ratedRecipes.length && row.length < MAX_ROW_LENGTH; index++) {
    if (predicate(ratedRecipes[index])) row.push(ratedRecipes[index])
  }
  return row
}

function createCategorySections(seasonalRecipes, categories) {
  const recipesByCategoryId = groupByKey(seasonalRecipes, recipe => recipe.summary.categoryId)
  return categories.map(({ id, name }) => ({
    key: id,
    title: name,
    recipes: recipesByCategoryId.get(id)?.slice(0, MAX_ROW_LENGTH) ?? [],
    filters: { categoryIds: [id], isInSeason: true },
  }))
}

function createFeaturedSection(ratedRecipes, ingredient, includeVarieties) {
  const featuredIds = new Set(includeVarieties([ingredient.id]))
  const isFeatured = id => featuredIds.has(id)
  const recipes = takeRow(
    ratedRecipes,
    ({ summary, season }) => season.inSeasonCount > 0 && summary.ingredientIds.some(isFeatured),
  )
  return { type: 'featured', key: 'featured', ingredient, recipes }
}

/**
 * Returns the sections of Home for `ratedRecipes` (newest first). Each has a `type` ('carousel', 'featured' or 'row'),
 * a `key` and its `recipes`. The `filters` of a carousel or a row select its recipes in Search.
 */
export function createHomeSections({ ratedRecipes, categories, featuredIngredient, includeVarieties }) {
  const inSeasonRecipes = rankInSeasonRecipes(ratedRecipes)
  const allYearRecipes = ratedRecipes.filter(recipe => recipe.season.status === 'allYear')
  const favoriteRecipes = takeRow(ratedRecipes, recipe => recipe.summary.isFavorite)
  const rows = [
    ...createCategorySections(inSeasonRecipes.concat(allYearRecipes), categories),
    { key: 'favorites', title: 'Favourites', recipes: favoriteRecipes, filters: { isFavorite: true } },
    { key: 'recent', title: 'Recently added', recipes: ratedRecipes.slice(0, MAX_ROW_LENGTH), filters: {} },
  ]

  return [
    {
      type: 'carousel',
      key: 'inSeason',
      title: 'In season now',
      recipes: inSeasonRecipes.slice(0, MAX_ROW_LENGTH),
      filters: { isInSeason: true },
    },
    ...(featuredIngredient ? [createFeaturedSection(ratedRecipes, featuredIngredient, includeVarieties)] : []),
    ...rows.filter(row => row.recipes.length > 0).map(row => ({ type: 'row', ...row })),
  ]
}
