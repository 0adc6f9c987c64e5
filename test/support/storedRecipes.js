/** Closes the app and returns every stored recipe in full. */
export async function loadStoredRecipes(app) {
  const { recipes } = await app.openStoredLibrary()
  return Promise.all(recipes.summaries.map(({ id }) => recipes.loadRecipe(id)))
}

/** Closes the app, asserts that it stored exactly one recipe, and returns that recipe. */
export async function loadOnlyRecipe(app) {
  const recipes = await loadStoredRecipes(app)
  expect(recipes).toHaveLength(1)
  return recipes[0]
}
