import { act, screen, within } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { advanceTime, matchPrefix, renderApp } from '../support/renderApp'
import { getRecipeTitles, getResultTitles } from '../support/screenQueries'

const LEEK_TART = { title: 'Leek tart', ingredients: ['3 leeks', '200 g flour'] }
const WINTER_SALAD = { title: 'Winter salad', categoryName: 'Side', ingredients: ['1 leek', '2 tomatoes'] }
const STRAWBERRY_FOOL = {
  title: 'Strawberry fool',
  categoryName: 'Dessert',
  ingredients: ['400 g strawberries'],
  isFavorite: true,
}
const PANCAKES = { title: 'Pancakes', categoryName: 'Breakfast', ingredients: ['2 eggs', '100 g flour'] }
const RECIPES = [LEEK_TART, WINTER_SALAD, STRAWBERRY_FOOL, PANCAKES]

describe('on a fresh install', () => {
  test('shows the empty state with the Photo, Web and Manual buttons (acceptance check 1)', async () => {
    await renderApp()

    expect(screen.getByText('Add your first recipe')).toBeOnTheScreen()
    for (const name of ['Photo', 'Web', 'Manual']) expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  test('opens the editor from Manual', async () => {
    const app = await renderApp()

    await app.press('Manual')

    expect(screen.getByLabelText('Title')).toBeOnTheScreen()
  })

  test('opens an ingredient that is in season', async () => {
    const app = await renderApp()

    await app.press('Leek')

    expect(screen.getByText('In season until April')).toBeOnTheScreen()
  })
})

describe('sections', () => {
  test('lists the recipes with a score of at least 0.5, best first', async () => {
    await renderApp({ recipes: RECIPES })

    expect(getRecipeTitles('In season now')).toEqual(['Leek tart', 'Winter salad'])
  })

  test('features an ingredient with the recipes that use it', async () => {
    await renderApp({ recipes: RECIPES })

    expect(screen.getByRole('button', { name: 'Featured ingredient: Leek, in season until April' })).toBeOnTheScreen()
    expect(getRecipeTitles('Featured ingredient')).toEqual(['Winter salad', 'Leek tart'])
  })

  test('has a row only for the categories with seasonal recipes', async () => {
    await renderApp({ recipes: RECIPES })

    expect(getRecipeTitles('Side')).toEqual(['Winter salad'])
    expect(screen.queryByRole('heading', { name: 'Dessert' })).not.toBeOnTheScreen()
  })

  test('marks an all-year recipe in its category row', async () => {
    await renderApp({ recipes: RECIPES })

    expect(within(screen.getByTestId('Breakfast')).getByText('All year')).toBeOnTheScreen()
  })

  test('still lists the library when nothing is in season', async () => {
    await renderApp({ recipes: [STRAWBERRY_FOOL] })

    expect(screen.getByText(/^None of your recipes is at its best/)).toBeOnTheScreen()
    expect(getRecipeTitles('Recently added')).toEqual(['Strawberry fool'])
  })

  test('shifts the seasons in the southern hemisphere', async () => {
    await renderApp({
      recipes: [LEEK_TART, STRAWBERRY_FOOL],
      prepare: store => store.settings.update({ hemisphere: 'southern' }),
    })

    expect(getRecipeTitles('In season now')).toEqual(['Strawberry fool'])
  })

  test('opens a recipe from its card', async () => {
    const app = await renderApp({ recipes: RECIPES })

    await app.user.press(
      within(screen.getByTestId('Favourites')).getByRole('button', { name: matchPrefix('Strawberry fool') }),
    )

    expect(await screen.findByRole('heading', { name: 'Strawberry fool' })).toBeOnTheScreen()
  })
})

describe('See all', () => {
  test.each([
    ['In season now', ['Pancakes', 'Winter salad', 'Leek tart']],
    ['Side', ['Winter salad']],
    ['Favourites', ['Strawberry fool']],
  ])('opens Search with the filters of %s', async (sectionTitle, expectedTitles) => {
    const app = await renderApp({ recipes: RECIPES })

    await app.press(`See all: ${sectionTitle}`)

    expect(getResultTitles()).toEqual(expectedTitles)
  })

  test('replaces an earlier search', async () => {
    const app = await renderApp({ recipes: RECIPES, initialTab: 'Search' })
    await app.enterText('Search recipes', 'tart')
    await app.openTab('Home')

    await app.press('See all: Recently added')

    expect(getResultTitles()).toHaveLength(RECIPES.length)
  })
})

describe('device clock', () => {
  test('changes the month and its recipes at midnight', async () => {
    await renderApp({ recipes: [LEEK_TART, STRAWBERRY_FOOL], date: new Date(2027, 3, 30, 23, 59) })

    await advanceTime(60_000)

    expect(screen.getByRole('heading', { name: 'May' })).toBeOnTheScreen()
    expect(getRecipeTitles('In season now')).toEqual(['Strawberry fool'])
  })

  test('changes the month on return to the foreground', async () => {
    AppState.addEventListener.mockClear()
    await renderApp({ recipes: RECIPES })
    jest.setSystemTime(new Date(2027, 5, 15))

    await act(async () => {
      for (const [eventName, listener] of [...AppState.addEventListener.mock.calls])
        if (eventName === 'change') listener('active')
    })

    expect(screen.getByRole('heading', { name: 'June' })).toBeOnTheScreen()
  })
})
