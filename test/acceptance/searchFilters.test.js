import { screen } from '@testing-library/react-native'

import { matchPrefix, renderApp } from '../support/renderApp'
import { getResultTitles } from '../support/screenQueries'

const JUNE = new Date(2027, 5, 15, 12)
const RECIPES = [
  { title: 'Bruschetta', categoryName: 'Starter', ingredients: ['4 tomatoes', '1 baguette'], prepMin: 10, cookMin: 20 },
  { title: 'Slow sauce', ingredients: ['1 kg tomatoes'], cookMin: 90, isFavorite: true },
  { title: 'Winter bake', ingredients: ['2 tomatoes', '2 leeks', '3 parsnips'], cookMin: 25 },
  { title: 'Pea soup', ingredients: ['500 g peas'], cookMin: 15 },
  { title: 'Summer salad', categoryName: 'Side', ingredients: ['250 g cherry tomatoes'] },
]

const openSearch = () => renderApp({ recipes: RECIPES, date: JUNE, initialTab: 'Search' })

async function selectIngredients(app, names) {
  await app.press('Ingredients')
  for (const name of names) {
    await app.enterText('Search ingredients', name)
    await app.press(matchPrefix(`${name},`), 'checkbox')
  }
  await app.press(/^Show \d/)
}

test('combines the ingredient, time and season filters (acceptance check 9)', async () => {
  const app = await openSearch()

  await selectIngredients(app, ['Tomato'])
  await app.press('In season', 'checkbox')
  await app.press('Time')
  await app.press('Up to 30 min', 'radio')

  expect(getResultTitles()).toEqual(['Bruschetta'])
})

test('counts a variety as its ingredient', async () => {
  const app = await openSearch()

  await selectIngredients(app, ['Tomato'])

  expect(getResultTitles()).toEqual(['Summer salad', 'Winter bake', 'Slow sauce', 'Bruschetta'])
})

test('requires every selected ingredient', async () => {
  const app = await openSearch()

  await selectIngredients(app, ['Tomato', 'Leek'])

  expect(getResultTitles()).toEqual(['Winter bake'])
})

test('removes an ingredient filter through its chip', async () => {
  const app = await openSearch()
  await selectIngredients(app, ['Leek'])

  await app.press('Remove filter: Leek')

  expect(getResultTitles()).toHaveLength(RECIPES.length)
})

test('lists the recipes of any selected category', async () => {
  const app = await openSearch()

  await app.press('Category')
  await app.press('Starter', 'checkbox')
  await app.press('Side', 'checkbox')
  await app.press('Show 2 recipes')

  expect(getResultTitles()).toEqual(['Summer salad', 'Bruschetta'])
})

test('lists only favourites', async () => {
  const app = await openSearch()

  await app.press('Favourites', 'checkbox')

  expect(getResultTitles()).toEqual(['Slow sauce'])
})

test('clears the filters and keeps the query when nothing matches', async () => {
  const app = await openSearch()
  await app.press('Favourites', 'checkbox')
  await app.enterText('Search recipes', 'soup')
  expect(screen.getByText('No recipes match — clear filters')).toBeOnTheScreen()

  await app.press('Clear filters')

  expect(getResultTitles()).toEqual(['Pea soup'])
})

test('suggests an ingredient whose name has a ligature', async () => {
  const app = await renderApp({ recipes: [{ title: 'Tartare', ingredients: ['200 g bœuf'] }], initialTab: 'Search' })
  await app.press('Ingredients')

  await app.enterText('Search ingredients', 'boeuf')

  expect(screen.getByRole('checkbox', { name: 'Beef, Also called boeuf, 1 recipe' })).toBeOnTheScreen()
})
