import { fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from './renderApp'

export const FLAN = { title: 'Flan', steps: ['Bake.'] }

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

export async function openChangedEditor() {
  const app = await openRecipeEditor(FLAN)
  await app.enterText('Title', 'Flann')
  return app
}
