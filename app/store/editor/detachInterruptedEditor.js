/**
 * Makes an interrupted edit of a deleted recipe reopen as a new recipe. The `interruptedEditor` setting holds the route
 * parameters and the `formState` of an editor that the system ended.
 */
export async function detachInterruptedEditor({ recipes, settings }) {
  const { recipeId, ...parameters } = settings.values.interruptedEditor ?? {}
  if (!recipeId || recipes.getSummary(recipeId)) return
  await settings.update({ interruptedEditor: parameters }).catch(() => {})
}
