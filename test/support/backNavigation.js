import { screen } from '@testing-library/react-native'

import { TART } from './cookMode'
import { finishAnimations, renderApp } from './renderApp'
import { openCategories, renderSettings } from './settingsScreens'
import { renderList } from './shoppingScreen'

const MISSPELLED_RECIPE = { title: 'Winter broth', ingredients: ['2 lekes'] }

/** Returns a function that presses the buttons `names` of an app in order. */
export const pressButtons =
  (...names) =>
  async app => {
    for (const name of names) await app.press(name)
  }

export const renderSearch = () => renderApp({ recipes: [TART], initialTab: 'Search' })

export const renderShopping = () => renderList(['2 leeks', '6 eggs', 'foil'])

export const renderCategories = () => openCategories({ recipes: [TART] })

export async function renderRecipe() {
  const app = await renderApp({ recipes: [TART] })
  await app.openRecipe(TART.title)
  return app
}

/** Renders the ingredient list, filtered to "Lekes": an ingredient of the user's, which can be renamed and merged. */
export async function renderIngredientList() {
  const app = await renderSettings({ recipes: [MISSPELLED_RECIPE] })
  await app.press(/^Ingredients/)
  await app.enterText('Search ingredients', 'Lekes')
  return app
}

export async function renderIngredient() {
  const app = await renderIngredientList()
  await app.press(/^Lekes,/)
  return app
}

/** Returns the text of `element`, with a placeholder for a countdown, which changes as the test runs. */
function getStableText(element) {
  const text = element.children.filter(child => typeof child === 'string').join('')
  return /^\d+:\d\d$/.test(text) ? 'countdown' : text
}

/** Returns the texts and input values that are not hidden from screen readers. */
const getScreenContent = () => ({
  texts: screen.queryAllByText(/./).map(getStableText),
  inputValues: screen.queryAllByDisplayValue(/./).map(input => input.props.value),
})

/** Asserts that `open(app)` shows `openedText`, and that one press of Back then restores the earlier content. */
export async function expectBackToUndo(app, open, openedText) {
  await finishAnimations()
  const expectedContent = getScreenContent()
  await open(app)
  expect(screen.getByText(openedText)).toBeOnTheScreen()

  await app.pressBack()
  await finishAnimations()

  expect(screen.queryByText(openedText)).not.toBeOnTheScreen()
  expect(getScreenContent()).toEqual(expectedContent)
}
