import { addRecipe } from '../../support/addRecipe.mjs'
import { openTab, pressButton } from '../../support/previewActions.mjs'

async function openList(page, query = '') {
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: /^Ingredients/ }).click()
  await page.getByLabel('Search ingredients').fill(query)
}

async function openIngredient(page, name) {
  await openList(page, name)
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click()
}

async function openCreatedIngredient(page) {
  await addRecipe(page, 'Lamb flatbreads', 'Tasmanian pepperberry')
  await openIngredient(page, 'Tasmanian pepperberry')
}

export const scenes = [
  { name: 'ingredient', prepare: page => openIngredient(page, 'Leek') },
  { name: 'ingredient-unused', prepare: page => openIngredient(page, 'Purple sprouting broccoli') },
  { name: 'ingredient-created', query: 'library=empty', prepare: openCreatedIngredient },
  { name: 'ingredient-large-text', query: 'textScale=2', prepare: page => openIngredient(page, 'Strawberry') },
  {
    name: 'ingredient-rename',
    query: 'library=empty',
    async prepare(page) {
      await openCreatedIngredient(page)
      await pressButton(page, 'Rename')
      await page.getByLabel('Name', { exact: true }).fill('paprika')
      await pressButton(page, 'Save')
    },
  },
  {
    name: 'ingredient-merge',
    query: 'library=empty',
    async prepare(page) {
      await openCreatedIngredient(page)
      await pressButton(page, 'Merge into another ingredient')
      await page.getByRole('button', { name: /^Allspice,/ }).click()
    },
  },
  { name: 'ingredient-list', query: 'library=stress', prepare: openList },
  { name: 'ingredient-list-no-match', prepare: page => openList(page, 'zabaglione') },
]
