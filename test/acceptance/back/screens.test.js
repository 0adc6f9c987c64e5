import { screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { SAMPLE_LINKS } from '../../../dev/standIns/fixturePages'
import {
  expectBackToUndo,
  pressButtons,
  renderCategories,
  renderIngredient,
  renderIngredientList,
  renderRecipe,
  renderSearch,
  renderShopping,
} from '../../support/backNavigation'
import { startPausedImport } from '../../support/backupScreens'
import { TART } from '../../support/cookMode'
import { importLink, openAddOption, openQueue, openReview, pasteText } from '../../support/importDriver'
import { SOUP_PHOTO, STEW_PHOTO } from '../../support/importFixtures'
import { renderApp } from '../../support/renderApp'
import { getHomeTab, getResultTitles } from '../../support/screenQueries'
import { renderSettings } from '../../support/settingsScreens'
import { chooseListAction } from '../../support/shoppingScreen'

afterEach(() => jest.restoreAllMocks())

const renderHome = () => renderApp({ recipes: [TART] })
const renderFilledSettings = () => renderSettings({ recipes: [TART] })
const openFirstCard = app => app.user.press(screen.getAllByRole('button', { name: /^Leek tart,/ })[0])
const openCategoryOrder = app => chooseListAction(app, 'Reorder categories')
const chooseAddOption = name => app => openAddOption(app, name)

async function openEditedReview() {
  const app = await openReview()
  await app.enterText('Title', 'Winter soup')
  return app
}

test('exits the app from Home', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp')
  const app = await renderHome()

  await app.pressBack()

  expect(exitApp).toHaveBeenCalledTimes(1)
})

test('closes a sheet, then its screen, then the tab, before it exits', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp')
  const app = await renderRecipe()
  await app.press('More')

  for (let pressCount = 0; pressCount < 3; pressCount += 1) await app.pressBack()

  expect(getHomeTab()).toBeSelected()
  expect(exitApp).not.toHaveBeenCalled()
})

test.each(['Search', 'Shopping', 'Settings'])('returns from the %s tab to Home', async tabName => {
  const app = await renderHome()
  await app.openTab('Search')
  await app.openTab(tabName)

  await app.pressBack()

  expect(getHomeTab()).toBeSelected()
})

test.each([
  ['Recipe detail to Home', renderHome, openFirstCard, 'Cook mode'],
  ['Recipe detail to Search', renderSearch, pressButtons(/^Leek tart,/), 'Cook mode'],
  ['an unchanged new recipe to Home', renderApp, pressButtons('Manual'), 'New recipe'],
  ['an unchanged editor to the recipe', renderRecipe, pressButtons('Edit'), 'Edit recipe'],
  ['Cook mode to the recipe', renderRecipe, pressButtons('Cook mode'), 'Step 1 of 3'],
  ['an ingredient to the recipe', renderRecipe, pressButtons('2 leeks'), 'Leek'],
  ['the source page to the edited Review', openEditedReview, pressButtons(/^Read from your photo/), 'Original page'],
  ['Review to the queue', () => openQueue([SOUP_PHOTO, STEW_PHOTO]), pressButtons(/^Bean stew,/), 'Review'],
  ['Web import to Home', renderApp, chooseAddOption('Web URL'), 'Web import'],
  ['Paste text to Home', renderApp, chooseAddOption('Paste recipe text'), 'Paste text'],
  ['the ingredient filter to Search', renderSearch, pressButtons('Ingredients'), 'Cook with'],
  ['the category order to Shopping', renderShopping, openCategoryOrder, 'Category order'],
  ['Categories to Settings', renderSettings, pressButtons(/Categories/), 'Add a category'],
  ['reordering to Categories', renderCategories, pressButtons('Reorder'), 'Done'],
  ['the ingredient list to Settings', renderFilledSettings, pressButtons(/^Ingredients/), 'In your recipes'],
  ['an ingredient to the filtered list', renderIngredientList, pressButtons(/^Lekes,/), 'Rename'],
  ['the merge picker to the ingredient', renderIngredient, pressButtons(/^Merge into/), 'Merge into'],
  ['Export to Settings', renderSettings, pressButtons(/Export a backup/), 'Create backup'],
  ['Import to Settings', renderSettings, pressButtons(/Import a backup/), 'Choose a file'],
  ['About to Settings', renderSettings, pressButtons(/About Pipkin/), 'Credits'],
])('returns from %s', async (_, render, open, openedText) => {
  await expectBackToUndo(await render(), open, openedText)
})

test('returns from the search suggestions to the results', async () => {
  const app = await renderSearch()
  await app.enterText('Search recipes', '')

  await app.pressBack()

  expect(getResultTitles()).toEqual([TART.title])
})

test('returns from the queue to Home, which offers the drafts', async () => {
  const app = await openQueue([SOUP_PHOTO, STEW_PHOTO])

  await app.pressBack()

  expect(screen.getByRole('button', { name: /^2 recipes to review/ })).toBeOnTheScreen()
})

test('keeps the draft for later when Review is left', async () => {
  const app = await openReview()

  await app.pressBack()

  expect(screen.getByRole('button', { name: '1 recipe to review, Leek soup' })).toBeOnTheScreen()
})

test('cancels the request of a running web import', async () => {
  const app = await renderApp()
  await importLink(app, SAMPLE_LINKS.unresponsive)

  await app.pressBack()

  expect(app.services.fetch.requests[0].signal.aborted).toBe(true)
  expect(getHomeTab()).toBeSelected()
})

test('leaves Paste text without a question once the text is cleared', async () => {
  const app = await pasteText('Leek soup')
  await app.press('Clear')

  await app.pressBack()

  expect(getHomeTab()).toBeSelected()
})

test('leaves the summary of a backup import, which starts afresh the next time', async () => {
  const { app, resume } = await startPausedImport()
  await resume()

  await app.pressBack()
  await app.press(/Import a backup/)

  expect(screen.getByText('Bring your recipes in')).toBeOnTheScreen()
})
