import { openRecipe, pressButton } from '../../support/previewActions.mjs'

const openTart = page => openRecipe(page, 'Leek and goat cheese tart')

export const scenes = [
  { name: 'recipe', prepare: openTart },
  { name: 'recipe-photo', prepare: page => openRecipe(page, 'Mushroom risotto') },
  {
    name: 'recipe-method',
    async prepare(page) {
      await openTart(page)
      await page.getByText('Protein').scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'recipe-menu',
    async prepare(page) {
      await openTart(page)
      await pressButton(page, 'More')
    },
  },
  {
    name: 'recipe-delete',
    async prepare(page) {
      await openTart(page)
      await pressButton(page, 'More')
      await pressButton(page, 'Delete')
    },
  },
  { name: 'recipe-long', query: 'library=stress', prepare: page => openRecipe(page, 'Slow-roasted winter') },
  { name: 'recipe-minimal', query: 'library=stress', prepare: page => openRecipe(page, 'Cheese and pickle plate') },
  { name: 'recipe-large-text', query: 'textScale=2', prepare: openTart },
]
