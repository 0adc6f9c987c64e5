import { MAX_INGREDIENT_COUNT } from '../limits'
import { groupByKey } from '../search/groupByKey'

const MAX_ROW_LENGTH = 10

/** Orders by score, then by the number of ingredients in season. */
const compareSeasons = (first, second) => second.score - first.score || second.inSeasonCount - first.inSeasonCount

/** Returns the in-season recipes, best first. A library has few distinct ratings, so only those are sorted. */
function rankInSeasonRecipes(ratedRecipes) {
  const inSeasonRecipes = ratedRecipes.filter(recipe => recipe.season.status === 'inSeason')
  // One number for each pair of counts.
  const getRating = ({ season }) => season.seasonalCount * (MAX_INGREDIENT_COUNT + 1) + season.inSeasonCount
  const groups = [...groupByKey(inSeasonRecipes, getRating).values()]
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

function createFeaturedSection(ratedRecipes, ingredient) {
  const isFeatured = ({ id, parentId }) => id === ingredient.id || parentId === ingredient.id
  const recipes = takeRow(ratedRecipes, recipe => recipe.seasonalIngredients.some(isFeatured))
  return { type: 'featured', key: 'featured', ingredient, recipes }
}

/**
 * Returns the sections of Home for `ratedRecipes` (newest first). Each has a `type` ('carousel', 'featured' or 'row'),
 * a `key` and its `recipes`. The `filters` of a carousel or a row select its recipes in Search.
 */
export function createHomeSections({ ratedRecipes, categories, featuredIngredient }) {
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
    ...(featuredIngredient ? [createFeaturedSection(ratedRecipes, featuredIngredient)] : []),
    ...rows.filter(row => row.recipes.length > 0).map(row => ({ type: 'row', ...row })),
  ]
}
