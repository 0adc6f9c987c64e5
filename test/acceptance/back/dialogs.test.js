import { screen } from '@testing-library/react-native'

import { listTitles } from '../../backup/support/library'
import {
  expectBackToUndo,
  pressButtons,
  renderCategories,
  renderIngredient,
  renderRecipe,
  renderShopping,
} from '../../support/backNavigation'
import { startPausedImport } from '../../support/backupScreens'
import { renderCookMode, renderWithFinishedTimer } from '../../support/cookMode'
import { openChangedEditor } from '../../support/editorActions'
import { openQueue, pasteText } from '../../support/importDriver'
import { SOUP_PHOTO, STEW_PHOTO } from '../../support/importFixtures'
import { getHeading } from '../../support/screenQueries'
import { chooseRowAction } from '../../support/shoppingScreen'

const pressBack = app => app.pressBack()
const renderPastedText = () => pasteText('Leek soup')
const renderRunningImport = async () => (await startPausedImport()).app
const openAmountDialog = app => chooseRowAction(app, 'Change amount')

async function denyCamera(app) {
  app.services.imagePicker.queueResult({ status: 'denied' })
  await app.press('Add a photo')
  await app.press('Take a photo')
}

async function renderSecondStep() {
  const app = await renderCookMode()
  await app.press('Next')
  return app
}

async function renderEditableQueue() {
  const app = await openQueue([SOUP_PHOTO, STEW_PHOTO])
  await app.press('Edit')
  return app
}

async function renderMergePicker() {
  const app = await renderIngredient()
  await app.press(/^Merge into/)
  await app.enterText('Search ingredients', 'Leek')
  return app
}

test('asks before it discards the changes in the editor (acceptance check 12)', async () => {
  const app = await openChangedEditor()

  await app.pressBack()

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

test.each([
  ["the editor's discard prompt", openChangedEditor, pressBack, 'Discard changes?'],
  ["the editor's permission prompt", openChangedEditor, denyCamera, 'Pipkin needs your permission'],
  ['the discard prompt of pasted text', renderPastedText, pressBack, 'Discard changes?'],
  ['the discard prompt of a draft', renderEditableQueue, pressButtons('Discard Leek soup'), 'Discard this recipe?'],
  ['the deletion of a recipe', renderRecipe, pressButtons('More', 'Delete'), 'Delete this recipe?'],
  ['the restart of Cook mode', renderSecondStep, pressButtons('Start again'), 'Start again?'],
  ["a shopping row's amount", renderShopping, openAmountDialog, 'Save'],
  ['the renaming of an ingredient', renderIngredient, pressButtons('Rename'), 'Rename ingredient'],
  ['the merge confirmation', renderMergePicker, pressButtons(/^Leek,/), 'Merge into Leek?'],
  ['a new category', renderCategories, pressButtons(/Add a category/), 'New category'],
  ['the renaming of a category', renderCategories, pressButtons('Rename Main'), 'Rename category'],
  ['the deletion of a category', renderCategories, pressButtons('Delete Side'), 'Delete “Side”?'],
  ['the refusal to delete a category', renderCategories, pressButtons('Delete Main'), "Can't delete “Main”"],
  ['the cancel prompt of a backup import', renderRunningImport, pressBack, 'Cancel the import?'],
])('closes only %s', async (_, render, open, openedText) => {
  await expectBackToUndo(await render(), open, openedText)
})

test('closes the alert of a timer, which stays marked as finished', async () => {
  const app = await renderWithFinishedTimer()
  expect(getHeading("Time's up")).toBeOnTheScreen()

  await app.pressBack()

  expect(screen.queryByRole('heading', { name: "Time's up" })).not.toBeOnTheScreen()
  expect(screen.getByRole('button', { name: "Step 1 · bake the crust, Time's up" })).toBeOnTheScreen()
})

test('offers to cancel a running backup import', async () => {
  const { app, resume } = await startPausedImport()

  await app.pressBack()
  await app.press('Cancel import')
  await resume()

  expect(screen.getByText('Import cancelled')).toBeOnTheScreen()
  expect(listTitles(await app.openStoredLibrary())).toEqual([])
})

test('hides the screen beneath a dialog from screen readers', async () => {
  const app = await openChangedEditor()

  await app.pressBack()

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen()
})
