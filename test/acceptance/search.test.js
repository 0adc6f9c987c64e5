import { screen, within } from '@testing-library/react-native'

import { advanceTime, matchPrefix, renderApp } from '../support/renderApp'
import { getResultTitles } from '../support/screenQueries'

const FIELD_LABEL = 'Search recipes'
const RECIPES = [
  { title: 'Ratatouille', ingredients: ['1 aubergine'], cookMin: 60 },
  { title: 'Tofu scramble', ingredients: ['200 g tofu'], cookMin: 10 },
  { title: 'Rødgrød', ingredients: ['500 g raspberries'] },
  { title: 'Smoky bean stew', ingredients: ['2 onions'], cookMin: 45 },
  { title: 'Green curry', ingredients: ['200 g tofu'], cookMin: 30 },
]

const openSearch = () => renderApp({ recipes: RECIPES, initialTab: 'Search' })

async function submitQuery(app, query) {
  await app.enterText(FIELD_LABEL, '')
  await app.user.type(screen.getByLabelText(FIELD_LABEL), query, { submitEditing: true })
  await advanceTime(0)
}

const focusEmptyField = app => app.enterText(FIELD_LABEL, '')

describe('without a query', () => {
  test('lists the whole library, newest first', async () => {
    await openSearch()

    expect(getResultTitles()).toEqual(['Green curry', 'Smoky bean stew', 'Rødgrød', 'Tofu scramble', 'Ratatouille'])
  })

  test.each([
    ['A to Z', ['Green curry', 'Ratatouille', 'Rødgrød', 'Smoky bean stew', 'Tofu scramble']],
    ['Quickest first', ['Tofu scramble', 'Green curry', 'Smoky bean stew', 'Ratatouille', 'Rødgrød']],
  ])('sorts by "%s"', async (optionTitle, expectedTitles) => {
    const app = await openSearch()

    await app.press('Sort recipes')
    await app.press(optionTitle, 'radio')

    expect(getResultTitles()).toEqual(expectedTitles)
  })

  test('offers the ways to add a recipe when the library is empty', async () => {
    await renderApp({ initialTab: 'Search' })

    expect(within(screen.getByTestId('search-results')).getByRole('button', { name: 'Manual' })).toBeOnTheScreen()
  })
})

describe('with a query', () => {
  test('finds a title despite a typo (acceptance check 8)', async () => {
    const app = await openSearch()

    await app.enterText(FIELD_LABEL, 'ratatoulle')

    expect(getResultTitles()).toEqual(['Ratatouille'])
  })

  test.each([
    ['stew smoky', 'Smoky bean stew'],
    ['rodgrod', 'Rødgrød'],
  ])('"%s" finds %s', async (query, expectedTitle) => {
    const app = await openSearch()

    await app.enterText(FIELD_LABEL, query)

    expect(getResultTitles()).toEqual([expectedTitle])
  })

  test('lists an ingredient match after the title matches', async () => {
    const app = await openSearch()

    await app.enterText(FIELD_LABEL, 'tofu')

    expect(getResultTitles()).toEqual(['Tofu scramble', 'Green curry'])
  })

  test('says when the match is an ingredient', async () => {
    const app = await openSearch()

    await app.enterText(FIELD_LABEL, 'tofu')

    expect(screen.getByText('Uses tofu')).toBeOnTheScreen()
  })

  test('keeps every typed character while the results update', async () => {
    const app = await openSearch()

    await app.enterText(FIELD_LABEL, 'minestrone')

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('minestrone')
  })

  test('offers a way back to the library when nothing matches', async () => {
    const app = await openSearch()
    await submitQuery(app, 'zabaglione')
    expect(screen.getByText('No recipes match — clear filters')).toBeOnTheScreen()

    await app.press('Clear search')

    expect(getResultTitles()).toHaveLength(RECIPES.length)
  })
})

describe('suggestions', () => {
  test('lists recent searches, then titles, after a restart', async () => {
    const app = await openSearch()
    await submitQuery(app, 'stew')
    await app.restart()

    await focusEmptyField(app)

    const [recentSearch, title] = screen.getAllByText(/^(stew|Green curry)$/)
    expect(recentSearch).toHaveTextContent('stew')
    expect(title).toHaveTextContent('Green curry')
  })

  test('remembers the query with which a recipe was opened', async () => {
    const app = await openSearch()
    await app.enterText(FIELD_LABEL, 'stew')
    await app.press(matchPrefix('Smoky bean stew,'))

    const store = await app.openStoredLibrary()

    expect(store.search.history.queries).toEqual(['stew'])
  })

  test('repeats a recent search', async () => {
    const app = await openSearch()
    await submitQuery(app, 'stew')
    await focusEmptyField(app)

    await app.press('stew')

    expect(getResultTitles()).toEqual(['Smoky bean stew'])
  })

  test('removes a recent search', async () => {
    const app = await openSearch()
    await submitQuery(app, 'stew')
    await focusEmptyField(app)

    await app.press('Remove from recent searches: stew')

    expect(screen.queryByText('stew')).not.toBeOnTheScreen()
  })

  test('opens the recipe of a suggested title', async () => {
    const app = await openSearch()
    await focusEmptyField(app)

    await app.press('Ratatouille')

    expect(screen.getByRole('heading', { name: 'Ratatouille' })).toBeOnTheScreen()
  })
})
