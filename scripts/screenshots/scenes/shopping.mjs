import { dragLeft, openRecipe, openTab, pressButton } from '../../support/previewActions.mjs'

const LIST_QUERY = 'library=shopping'
const LONG_PRESS_MS = 800
const REORDER_TIMEOUT_MS = 1600
const SHEET_TIMEOUT_MS = 1000

const getRow = (page, name) => page.getByRole('checkbox', { name })
const openList = page => openTab(page, 'Shopping')

async function typeItem(page, text) {
  await openList(page)
  await page.getByLabel('Add an item').fill(text)
}

async function addItem(page, text) {
  await typeItem(page, text)
  await page.keyboard.press('Enter')
}

async function openRowMenu(page) {
  await openList(page)
  await getRow(page, 'leeks').click({ delay: LONG_PRESS_MS })
}

async function openAmountDialog(page) {
  await openRowMenu(page)
  await pressButton(page, 'Change amount')
}

async function openListMenu(page) {
  await openList(page)
  await pressButton(page, 'List options')
}

async function openCategoryOrder(page) {
  await openListMenu(page)
  await pressButton(page, 'Reorder categories')
  await pressButton(page, 'Move Dairy up')
}

async function openChecklist(page, title) {
  await openRecipe(page, title)
  await pressButton(page, 'Add to shopping list')
  // A click on a sheet that is still opening would scroll its container.
  await page.waitForTimeout(SHEET_TIMEOUT_MS)
}

async function dragRow(page, distance) {
  await openList(page)
  await dragLeft(page, getRow(page, 'potatoes'), distance)
}

async function checkEverything(page) {
  await addItem(page, '2 lemons, 500 g flour, 6 eggs, bin bags')
  for (const name of ['lemons', 'eggs', 'flour', 'bin bags']) await getRow(page, name).click()
  await page.waitForTimeout(REORDER_TIMEOUT_MS)
}

async function addLongRecipe(page) {
  await openChecklist(page, 'Slow-roasted winter vegetable')
  await page.getByRole('button', { name: /^Add \d+ items/ }).click()
  await pressButton(page, 'View')
}

export const scenes = [
  { name: 'shopping-list', query: LIST_QUERY, prepare: openList },
  { name: 'shopping-empty', prepare: openList },
  { name: 'shopping-done', prepare: checkEverything },
  { name: 'shopping-long-names', query: 'library=stress', prepare: addLongRecipe },
  { name: 'shopping-suggestions', query: LIST_QUERY, prepare: page => typeItem(page, '3 pe') },
  { name: 'shopping-added', query: LIST_QUERY, prepare: page => addItem(page, '3 lemons') },
  { name: 'shopping-storage-full', query: `${LIST_QUERY}&storage=full`, prepare: page => addItem(page, '3 lemons') },
  {
    name: 'shopping-removed',
    query: LIST_QUERY,
    async prepare(page) {
      await dragRow(page, 200)
      await page.mouse.up()
    },
  },
  { name: 'shopping-row-menu', query: LIST_QUERY, prepare: openRowMenu },
  {
    name: 'shopping-amount',
    query: LIST_QUERY,
    async prepare(page) {
      await openAmountDialog(page)
      await page.getByLabel('Quantity').fill('lots')
      await pressButton(page, 'Save')
    },
  },
  { name: 'shopping-list-menu', query: LIST_QUERY, prepare: openListMenu },
  { name: 'shopping-order', prepare: openCategoryOrder },
  { name: 'shopping-checklist', prepare: page => openChecklist(page, 'Mushroom risotto') },
  {
    name: 'shopping-checklist-again',
    query: LIST_QUERY,
    async prepare(page) {
      await openChecklist(page, 'Leek and potato soup')
      await pressButton(page, 'Untick basics')
    },
  },
  {
    name: 'shopping-checklist-large-text',
    query: 'library=stress&textScale=2',
    prepare: page => openChecklist(page, 'Slow-roasted winter vegetable'),
  },
  { name: 'shopping-swipe', query: LIST_QUERY, prepare: page => dragRow(page, 130) },
  { name: 'shopping-list-large-text', query: `${LIST_QUERY}&textScale=2`, prepare: openList },
  { name: 'shopping-done-large-text', query: 'textScale=2', prepare: checkEverything },
  { name: 'shopping-amount-large-text', query: `${LIST_QUERY}&textScale=2`, prepare: openAmountDialog },
  { name: 'shopping-order-large-text', query: 'textScale=2', prepare: openCategoryOrder },
]
