import { openTab, pressButton } from '../../support/previewActions.mjs'

const openSearch = page => openTab(page, 'Search')

const pressInSearch = buttonName => async page => {
  await openSearch(page)
  await pressButton(page, buttonName)
}

const searchFor = query => async page => {
  await openSearch(page)
  await page.getByLabel('Search recipes').fill(query)
}

async function pickLeek(page) {
  await pressInSearch('Ingredients')(page)
  await page.getByLabel('Search ingredients').fill('le')
  await page.getByRole('checkbox', { name: /^Leek/ }).click()
}

async function applyFilters(page) {
  await pickLeek(page)
  await page.getByRole('button', { name: /^Show \d/ }).click()
  await page.getByRole('checkbox', { name: 'In season', exact: true }).click()
}

export const scenes = [
  { name: 'search', query: 'library=stress', prepare: openSearch },
  { name: 'search-filters', prepare: applyFilters },
  { name: 'search-ingredient-match', prepare: searchFor('lemon') },
  {
    name: 'search-suggestions',
    query: 'library=stress',
    async prepare(page) {
      for (const query of ['soup', 'ratatoulle']) {
        await searchFor(query)(page)
        await page.keyboard.press('Enter')
      }
      await pressButton(page, 'Clear text')
      await page.getByLabel('Search recipes').focus()
    },
  },
  { name: 'search-no-match', prepare: searchFor('zabaglione') },
  { name: 'search-empty', query: 'library=empty', prepare: openSearch },
  { name: 'search-time', prepare: pressInSearch('Time') },
  { name: 'search-category', prepare: pressInSearch('Category') },
  { name: 'search-sort', prepare: pressInSearch('Sort recipes') },
  { name: 'search-picker', prepare: pressInSearch('Ingredients') },
  { name: 'search-picker-query', prepare: pickLeek },
  { name: 'search-large-text', query: 'library=stress&textScale=2', prepare: applyFilters },
]
