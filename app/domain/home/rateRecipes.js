import { getRecipeSeason } from '../seasons'

/** Returns `{ summary, seasonalIngredients, season }` for each summary, in the same order. */
export function rateRecipes(summaries, ingredients, seasonMonth) {
  const seasonalIngredientsById = new Map(
    ingredients.filter(({ seasonMonths }) => seasonMonths.length > 0).map(ingredient => [ingredient.id, ingredient]),
  )

  // These run for every ingredient of the library. Without a JIT, a bound method takes half the time of a closure.
  const hasSeason = seasonalIngredientsById.has.bind(seasonalIngredientsById)
  const getIngredient = seasonalIngredientsById.get.bind(seasonalIngredientsById)

  return summaries.map(summary => {
    const seasonalIngredients = summary.ingredientIds.filter(hasSeason).map(getIngredient)
    return { summary, seasonalIngredients, season: getRecipeSeason(seasonalIngredients, seasonMonth) }
  })
}
