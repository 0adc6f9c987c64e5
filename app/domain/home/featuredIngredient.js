import { createWordSet } from '../createWordSet'
import { sortByKey } from '../search/sortByKey'
import { isIngredientInSeason } from '../seasons'

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000
const PRODUCE_CATEGORIES = ['vegetables', 'fruit']
const HERB_ILLUSTRATION_ID = 'herbs-bundle'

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

/** Recipes created since `dayStart` count only until one supplies an ingredient, so that a save keeps the day's choice. */
function getUsedIngredients(ratedRecipes, seasonMonth, dayStart) {
  const usedIngredients = new Set()
  for (let index = ratedRecipes.length - 1; index >= 0; index--) {
    const { summary, season, seasonalIngredients } = ratedRecipes[index]
    if (season.inSeasonCount === 0) continue
    if (usedIngredients.size > 0 && summary.createdAt >= dayStart) break
    seasonalIngredients.forEach(ingredient => usedIngredients.add(ingredient))
  }
  return [...usedIngredients].filter(ingredient => isIngredientInSeason(ingredient, seasonMonth))
}

/**
 * Picks an in-season ingredient by date: illustrated produce from `ratedRecipes` (newest first), otherwise any of their
 * ingredients, otherwise one of `seasonalProduce`. Returns null when there is none.
 */
export function getFeaturedIngredient({ ratedRecipes, seasonalProduce, seasonMonth, today: { year, month, day } }) {
  const usedIngredients = getUsedIngredients(ratedRecipes, seasonMonth, new Date(year, month - 1, day).toISOString())
  const candidateLists = [usedIngredients.filter(isIllustratedProduce), usedIngredients, seasonalProduce]
  const candidates = candidateLists.find(list => list.length > 0)
  if (!candidates) return null

  const dayNumber = Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY
  return sortByKey(candidates, ({ id }) => id)[dayNumber % candidates.length]
}
