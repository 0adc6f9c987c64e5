import { openRecipe, pressButton } from '../../support/previewActions.mjs'

async function openManualEntry(page) {
  await pressButton(page, 'Add a recipe')
  await pressButton(page, 'Manual')
}

async function openEdit(page) {
  await openRecipe(page, 'Leek and goat cheese tart')
  await pressButton(page, 'Edit')
}

export const scenes = [
  { name: 'editor-new', prepare: openManualEntry },
  {
    name: 'editor-suggestions',
    async prepare(page) {
      await openManualEntry(page)
      await page.getByLabel('Title').fill('Carrot soup')
      await page.getByLabel('Ingredient 1 name').fill('3 ca')
    },
  },
  {
    name: 'editor-errors',
    async prepare(page) {
      await openManualEntry(page)
      await page.getByLabel('Servings').fill('0')
      await page.getByLabel('Ingredient 1 quantity').fill('1/0')
      await page.getByLabel('Ingredient 1 name').fill('flour')
      await pressButton(page, 'Save recipe')
    },
  },
  {
    name: 'editor-discard',
    async prepare(page) {
      await openManualEntry(page)
      await page.getByLabel('Title').fill('Carrot soup')
      await pressButton(page, 'Close')
    },
  },
  { name: 'editor-edit', prepare: openEdit },
  {
    name: 'editor-details',
    async prepare(page) {
      await openEdit(page)
      await page.getByLabel('Fat g').scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'editor-storage-full',
    query: 'storage=full',
    async prepare(page) {
      await openEdit(page)
      await page.getByRole('textbox', { name: 'Step 2' }).click()
      await pressButton(page, 'Save recipe')
    },
  },
  { name: 'editor-large-text', query: 'textScale=2', prepare: openEdit },
]
