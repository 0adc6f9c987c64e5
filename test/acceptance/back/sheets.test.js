import { screen } from '@testing-library/react-native'

import {
  expectBackToUndo,
  pressButtons,
  renderIngredient,
  renderRecipe,
  renderSearch,
  renderShopping,
} from '../../support/backNavigation'
import { renderCookMode, renderWithTimer } from '../../support/cookMode'
import { openChangedEditor } from '../../support/editorActions'
import { openReview, shareToApp } from '../../support/importDriver'
import { renderApp } from '../../support/renderApp'
import { renderSettings } from '../../support/settingsScreens'
import { chooseRowAction, openRowMenu } from '../../support/shoppingScreen'

const openLeekMenu = app => openRowMenu(app, '2 leeks')
const openRowCategories = app => chooseRowAction(app, 'Change category')

async function renderRecipeWithTimer() {
  const app = await renderWithTimer()
  await app.pressBack()
  return app
}

test.each([
  ['the Add sheet', renderApp, pressButtons('Add a recipe'), 'Web URL'],
  ["a recipe's menu", renderRecipe, pressButtons('More'), 'Share as text'],
  ['the add-to-list checklist', renderRecipe, pressButtons('Add to shopping list'), /^Add \d+ items$/],
  ["the editor's categories", openChangedEditor, pressButtons('Category, Main'), 'Dessert'],
  ["the editor's photo sources", openChangedEditor, pressButtons('Add a photo'), 'Photo of the dish'],
  ["Review's page sources", openReview, pressButtons('Add page'), 'Take a photo'],
  ['the ingredient drawer', renderCookMode, pressButtons(/^Ingredients,/), 'For the filling'],
  ['the timers in Cook mode', renderWithTimer, pressButtons('Timer options'), 'Timers'],
  ['the timers outside Cook mode', renderRecipeWithTimer, pressButtons('Timer options'), 'Timers'],
  ['the sort order', renderSearch, pressButtons('Sort recipes'), 'Sort recipes'],
  ['the time filter', renderSearch, pressButtons('Time'), 'Total time'],
  ['the category filter', renderSearch, pressButtons('Category'), 'Dessert'],
  ["the shopping list's menu", renderShopping, pressButtons('List options'), 'Clear all'],
  ["a shopping row's menu", renderShopping, openLeekMenu, 'Change amount'],
  ["a shopping row's categories", renderShopping, openRowCategories, 'Shopping category'],
  ["an ingredient's categories", renderIngredient, pressButtons('Shopping category: Other'), 'Bakery'],
  ['the unit systems', renderSettings, pressButtons(/Units/), 'Grams and millilitres'],
  ['the hemispheres', renderSettings, pressButtons(/Seasons/), 'Summer is June to August'],
  ['the appearances', renderSettings, pressButtons(/Appearance/), 'Follows your phone'],
])('closes only %s', async (_, render, open, openedText) => {
  await expectBackToUndo(await render(), open, openedText)
})

describe.each([
  ['the Add sheet', renderSearch, 'Add a recipe', 'Web URL'],
  ["a recipe's menu", renderRecipe, 'More', 'Share as text'],
])('%s', (_, render, buttonName, openedText) => {
  test('hides its screen from screen readers', async () => {
    const app = await render()

    await app.press(buttonName)

    expect(screen.queryByRole('button', { name: buttonName })).not.toBeOnTheScreen()
    expect(screen.getByLabelText(buttonName, { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('closes when a share covers its screen, so that Back leaves the share', async () => {
    const app = await render()

    async function shareOverSheet() {
      await app.press(buttonName)
      await shareToApp(app, { text: 'See you at eight' })
      expect(screen.queryByText(openedText)).not.toBeOnTheScreen()
      await app.press('Clear')
    }

    await expectBackToUndo(app, shareOverSheet, 'Paste text')
  })
})
