import { getRecipeSeason } from '../seasons'

/** Returns `{ summary, seasonalIngredients, season }` for each summary, in the same order. */
export function rateRecipes(summaries, ingredients, seasonMonth) {
  const seasonalIngredientsById = new Map(
    ingredients.filter(({ seasonMonths }) => seasonMonths.length > 0).map(ingredient => [ingredient.id, ingredient]),
  )

  return summaries.map(summary => {
    const { ingredientIds } = summary
    const seasonalIngredients = []
    // This runs for every ingredient of the library. Without a JIT, an iterator or a callback doubles its time.
    for (let index = 0; index < ingredientIds.length; index++) {
      const ingredient = seasonalIngredientsById.get(ingredientIds[index])
      if (ingredient) seasonalIngredients.push(ingredient)
    }
    return { summary, seasonalIngredients, season: getRecipeSeason(seasonalIngredients, seasonMonth) }
  })
}
