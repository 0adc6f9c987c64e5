import { createWordSet } from '../createWordSet'
import { sortByKey } from '../search/sortByKey'
import { isIngredientInSeason } from '../seasons'

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000
const PRODUCE_CATEGORIES = ['vegetables', 'fruit']
const HERB_ILLUSTRATION_ID = 'herbs-bundle'
// The newest seasonal recipes supply enough candidates for a month, at a cost that does not grow with the library.
const MAX_COUNTED_RECIPE_COUNT = 300

// Produce that every cook knows and that has a recognizable drawing, in display order.
const FAMILIAR_PRODUCE_IDS = createWordSet(`asparagus strawberry tomato pumpkin leek cherry beetroot pear pea peach
  aubergine orange cabbage raspberry sweetcorn apple new-potato radish bell-pepper grape broccoli watermelon kiwi`)

/** Returns the familiar fruit and vegetables that are in season. */
export function getSeasonalProduce(ingredientsById, seasonMonth) {
  return [...FAMILIAR_PRODUCE_IDS]
    .map(id => ingredientsById.get(id))
    .filter(ingredient => ingredient && isIngredientInSeason(ingredient, seasonMonth))
}

const isIllustratedProduce = ({ shoppingCategory, illustrationId }) =>
  PRODUCE_CATEGORIES.includes(shoppingCategory) && illustrationId && illustrationId !== HERB_ILLUSTRATION_ID

/** Counts the recipes created before `dayStart`, otherwise the oldest, so that a save keeps the day's choice. */
function getUsedIngredients(ratedRecipes, inSeasonIngredients, dayStart) {
  const recipes = ratedRecipes.filter(recipe => recipe.season.inSeasonCount > 0)
  const earlierRecipes = recipes.filter(recipe => recipe.summary.createdAt < dayStart)
  const countedRecipes =
    earlierRecipes.length > 0 ? earlierRecipes.slice(0, MAX_COUNTED_RECIPE_COUNT) : recipes.slice(-1)
  const usedIds = new Set([].concat(...countedRecipes.map(recipe => recipe.summary.ingredientIds)))
  return inSeasonIngredients.filter(ingredient => usedIds.has(ingredient.id))
}

/**
 * Picks an in-season ingredient by date: illustrated produce from `ratedRecipes` (newest first), otherwise any of their
 * ingredients, otherwise one of `seasonalProduce`. Returns null when there is none.
 */
export function getFeaturedIngredient({ ratedRecipes, ingredients, seasonalProduce, seasonMonth, today }) {
  const { year, month, day } = today
  const inSeasonIngredients = ingredients.filter(ingredient => isIngredientInSeason(ingredient, seasonMonth))
  const usedIngredients = getUsedIngredients(
    ratedRecipes,
    inSeasonIngredients,
    new Date(year, month - 1, day).toISOString(),
  )
  const candidateLists = [usedIngredients.filter(isIllustratedProduce), usedIngredients, seasonalProduce]
  const candidates = candidateLists.find(list => list.length > 0)
  if (!candidates) return null

  const dayNumber = Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY
  return sortByKey(candidates, ({ id }) => id)[dayNumber % candidates.length]
}
