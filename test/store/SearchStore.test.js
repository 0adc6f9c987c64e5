import { RecipeIndex } from '../../app/domain/search/RecipeIndex'
import { openTestLibrary } from '../support/openTestLibrary'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'

const findTitles = (store, query = '') => store.search.findRecipes(query).matches.map(({ title }) => title)

describe('ingredient matches', () => {
  let store
  beforeAll(async () => {
    store = await openTestLibrary([
      { title: 'Caponata', ingredients: ['1 aubergine', '4 cherry tomatoes'] },
      { title: 'Omelette', ingredients: ['3 eggs', '50 g cheddar'] },
      { title: 'Clafoutis', ingredients: ['400 g cherries'] },
      { title: 'Tacos', ingredients: ['500 g beef mince', '100 ml sour cream', '1 tomato'] },
      { title: 'Stir-fry', ingredients: ['200 g broccoli'] },
    ])
  })

  test.each([
    ['a plural', 'tomatoes', ['Tacos', 'Caponata']],
    ['an unfinished plural', 'tomatoe', ['Tacos', 'Caponata']],
    ['the start of a name', 'auber', ['Caponata']],
    ['an alias', 'eggplant', ['Caponata']],
    ['an alias of two words', 'ground beef', ['Tacos']],
    ['a variety', 'cheese', ['Omelette']],
    ['a misspelling', 'brocoli', ['Stir-fry']],
    ['a title word with an ingredient', 'tomato tacos', ['Tacos']],
    ['a whole word rather than a longer one', 'egg', ['Omelette']],
    ['no single word of an alias', 'salad', []],
    ['no misspelling of a short word', 'soup', []],
  ])('matches %s: "%s"', (_, query, expectedTitles) => {
    expect(findTitles(store, query)).toEqual(expectedTitles)
  })

  test('names the variety that the recipe uses', () => {
    const { matches, getMatchedIngredientIds } = store.search.findRecipes('cheese')

    expect(getMatchedIngredientIds(matches[0])).toEqual(['cheddar'])
  })
})

describe('index', () => {
  afterEach(() => jest.restoreAllMocks())

  async function openIndexedLibrary() {
    const store = await openTestLibrary([{ title: 'Pea soup' }, { title: 'Leek tart', ingredients: ['3 leeks'] }])
    findTitles(store, 'leek')
    return { store, recipeId: store.recipes.summaries[0].id }
  }

  test('indexes only the saved recipe', async () => {
    const { store } = await openIndexedLibrary()
    const addSpy = jest.spyOn(RecipeIndex.prototype, 'add')

    await saveTestRecipe(store, { title: 'Minestrone' })

    expect(findTitles(store, 'minestorne')).toEqual(['Minestrone'])
    expect(addSpy).toHaveBeenCalledTimes(1)
  })

  test('forgets the previous title and ingredients of an edited recipe', async () => {
    const { store, recipeId } = await openIndexedLibrary()

    await store.recipes.save({ ...(await store.recipes.loadRecipe(recipeId)), title: 'Flan', ingredients: [] })

    expect(findTitles(store, 'leeks')).toEqual([])
  })

  test('forgets a deleted recipe', async () => {
    const { store, recipeId } = await openIndexedLibrary()

    await store.recipes.delete(recipeId)

    expect(store.search.countRecipesWithIngredient('leek')).toBe(0)
  })
})

describe('filters', () => {
  test('counts rest time against the time filter and rejects a recipe without a time', async () => {
    const store = await openTestLibrary([
      { title: 'Toast', cookMin: 30 },
      { title: 'Focaccia', cookMin: 20, restMin: 600 },
      { title: 'Salad' },
    ])

    store.search.updateFilters({ maxMinutes: 30 })

    expect(findTitles(store)).toEqual(['Toast'])
  })

  test('ignores a category that no longer exists', async () => {
    const store = await openTestLibrary([{ title: 'Toast' }])

    store.search.updateFilters({ categoryIds: ['deleted-category'] })

    expect(findTitles(store)).toEqual(['Toast'])
  })
})

describe('history', () => {
  test.each([
    ['keeps the five latest queries', ['a', 'b', 'c', 'd', 'e', 'f'], ['f', 'e', 'd', 'c', 'b']],
    ['keeps only the latest spelling of a query', ['creme', 'soup', ' Crème '], ['Crème', 'soup']],
    ['ignores a blank query', ['  '], []],
    ['stores quotes and wildcards as text', [`mum's "100%" pie`], [`mum's "100%" pie`]],
  ])('%s', async (_, queries, expectedQueries) => {
    const { history } = (await openTestLibrary([])).search

    for (const query of queries) await history.add(query)

    expect(history.queries).toEqual(expectedQueries)
  })
})

describe('start-up', () => {
  async function listStartupStatements(recipeCount) {
    const { services } = await openTestLibrary(Array(recipeCount).fill({ ingredients: ['1 leek'], steps: ['Chop.'] }))
    services.database.statements.length = 0
    await openTestStore(services)
    return services.database.statements
  }

  test('issues the same statements for any library size', async () => {
    expect(await listStartupStatements(20)).toEqual(await listStartupStatements(1))
  })

  test('reads no steps', async () => {
    expect((await listStartupStatements(1)).join('\n')).not.toMatch(/FROM step\b/)
  })
})

test('lists the recipes of a category that the query names, after title matches', async () => {
  const store = await openTestLibrary([
    { title: 'Dessert wine jelly', steps: ['Chill.'] },
    { title: 'Flan', categoryName: 'Dessert', steps: ['Bake.'] },
    { title: 'Stew', steps: ['Simmer.'] },
  ])

  expect(findTitles(store, 'Desserts ')).toEqual(['Dessert wine jelly', 'Flan'])
})
