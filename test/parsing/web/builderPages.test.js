import { INGREDIENTS, NON_RECIPE_PAGES, RECIPE_PAGES, STEPS, TITLE } from './builderPages'
import { getIngredientLines, getStepTexts, parsePage, parseRecipeNode, RECIPE_NODE, renderList } from './pages'

const RECIPE_CARD = `<h2>Ingredients</h2>${renderList(INGREDIENTS)}<h2>Method</h2>${renderList(STEPS, 'ol')}`

test.each(Object.keys(RECIPE_PAGES))('reads the recipe from %s', pageName => {
  const draft = parsePage(RECIPE_PAGES[pageName])

  expect([draft.title, draft.servings, getIngredientLines(draft), getStepTexts(draft)]).toEqual([
    TITLE,
    4,
    INGREDIENTS,
    STEPS,
  ])
})

test.each(Object.keys(NON_RECIPE_PAGES))('finds no recipe on %s', pageName => {
  expect(parsePage(NON_RECIPE_PAGES[pageName])).toBeNull()
})

test('reads facts from a table with its labels above its values', () => {
  const table = '<table><tr><th>Prep time</th><th>Yields</th></tr><tr><td>15 minutes</td><td>6 bowls</td></tr></table>'

  expect(parsePage(table + RECIPE_CARD)).toMatchObject({ prepMin: 15, servings: 6 })
})

describe('a group that the markup omits', () => {
  const parseWithGroup = (title, rows) =>
    parseRecipeNode(
      {},
      `<div class="ingredients">${renderList(RECIPE_NODE.recipeIngredient)}<h3>${title}</h3>${renderList(rows)}</div>`,
    )

  test('is added from the page', () => {
    const rows = ['2 slices bread', '1 tbsp oil', '20 g cheese']

    expect(getIngredientLines(parseWithGroup('For the croutons', rows))).toEqual([
      ...RECIPE_NODE.recipeIngredient,
      ...rows,
    ])
  })

  test('is left out when it repeats the list in other units', () => {
    expect(getIngredientLines(parseWithGroup('US', ['2 leeks', '4 cups stock']))).toEqual(RECIPE_NODE.recipeIngredient)
  })
})

test('reads a recipe that follows megabytes of scripts', () => {
  const script = `<script>${'x'.repeat(3_000_000)}</script>`

  expect(getIngredientLines(parsePage(script + RECIPE_CARD))).toEqual(INGREDIENTS)
})

test('reads a recipe that follows a script tag in a comment', () => {
  expect(getIngredientLines(parsePage(`<!-- <script src="old.js"> -->${RECIPE_CARD}`))).toEqual(INGREDIENTS)
})

test('reads JSON-LD from an attribute that holds a ">"', () => {
  const json = JSON.stringify({ ...RECIPE_NODE, name: 'Leeks > onions' }).replaceAll('"', '&quot;')

  expect(parsePage(`<script children="${json}" type="application/ld+json"></script>`).title).toBe('Leeks > onions')
})
