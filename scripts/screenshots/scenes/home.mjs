import { addRecipe } from '../../support/addRecipe.mjs'

export const scenes = [
  { name: 'home' },
  { name: 'home-empty', query: 'library=empty' },
  { name: 'home-one-recipe', query: 'library=empty', prepare: page => addRecipe(page, 'Leek tart', 'leeks') },
  { name: 'home-nothing-in-season', query: 'library=empty', prepare: page => addRecipe(page, 'Flatbread', 'flour') },
  { name: 'home-all-rows', query: 'library=stress', height: 2400 },
  { name: 'home-summer', query: 'month=7', height: 2400 },
  { name: 'home-large-text', query: 'library=stress&textScale=2', height: 2400 },
  { name: 'home-empty-large-text', query: 'library=empty&textScale=2', height: 1100 },
]
