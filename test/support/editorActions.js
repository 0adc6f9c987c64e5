import { fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from './renderApp'

/** Renders a fresh installation and opens manual entry. */
export async function openManualEntry() {
  const app = await renderApp()
  await app.press('Manual')
  return app
}

/** Renders the app with `recipe` in its library and opens its editor. */
export async function openRecipeEditor(recipe) {
  const app = await renderApp({ recipes: [recipe] })
  await app.openRecipe(recipe.title)
  await app.press('Edit')
  return app
}

export const focusInput = label => fireEvent(screen.getByLabelText(label), 'focus')

/** Returns the displayed `[quantity, unit, name]` of every ingredient row. */
export function getIngredientRows() {
  const getValues = inputName =>
    screen.queryAllByLabelText(new RegExp(`^Ingredient \\d+ ${inputName}$`)).map(input => input.props.value)
  const [quantities, units] = [getValues('quantity'), getValues('unit')]
  return getValues('name').map((name, index) => [quantities[index], units[index], name])
}

/** Closes the app and returns every stored recipe in full. */
export async function loadStoredRecipes(app) {
  const { recipes } = await app.openStoredLibrary()
  return Promise.all(recipes.summaries.map(({ id }) => recipes.loadRecipe(id)))
}
