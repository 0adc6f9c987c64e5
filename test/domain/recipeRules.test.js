import { getHemisphere } from '../../app/domain/hemisphere'
import { validateRecipeContent } from '../../app/domain/recipeSchema'
import { formatMinutes } from '../../app/domain/recipeTime'
import { getRecipeSeason, shiftMonth } from '../../app/domain/seasons'

const VALID_RECIPE = {
  ...{ title: 'Soup', description: null, servings: 4, prepMin: null, cookMin: null, restMin: null, userNotes: null },
  nutrition: { kcal: null, proteinG: null, carbsG: null, fatG: null },
  ingredients: [],
  steps: [{ text: 'Simmer.' }],
}

const SALT_ROW = { name: 'salt', quantity: null, quantityMax: null, unit: null, note: null, sectionTitle: null }

const findInvalidFields = fields => validateRecipeContent({ ...VALID_RECIPE, ...fields }).map(issue => issue.path[0])

test.each([
  ['title', 'x'.repeat(120), 'x'.repeat(121)],
  ['title', 'x', ' '],
  ['servings', 1, 0],
  ['servings', 99, 100],
  ['servings', 2, 2.5],
  ['prepMin', 0, -1],
  ['cookMin', 1440, 1441],
  ['restMin', 43_200, 43_201],
  ['ingredients', Array(300).fill(SALT_ROW), Array(301).fill(SALT_ROW)],
  ['steps', Array(200).fill({ text: 'Stir.' }), Array(201).fill({ text: 'Stir.' })],
])('enforces a limit of %s (case %#)', (field, validValue, invalidValue) => {
  expect(findInvalidFields({ [field]: validValue })).toEqual([])
  expect(findInvalidFields({ [field]: invalidValue })).toEqual([field])
})

test.each([
  [0, '0 min'],
  [55, '55 min'],
  [60, '1 hr'],
  [1510, '25 hr 10 min'],
  [2880, '2 days'],
  [3070, '2 days 3 hr'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText)
})

test.each([
  ['inSeason', [[1], [6], []]],
  ['outOfSeason', [[1], [6], [7]]],
  ['allYear', [[], []]],
])('rates a recipe as %s in January for the seasons %j', (expectedStatus, seasons) => {
  const ingredients = seasons.map(seasonMonths => ({ seasonMonths }))

  expect(getRecipeSeason(ingredients, 1).status).toBe(expectedStatus)
})

test('shifts months by six in the southern hemisphere', () => {
  expect([1, 6, 7, 12].map(month => shiftMonth(month, 'southern'))).toEqual([7, 12, 1, 6])
})

test.each([
  ['NZ', 'southern'],
  ['GB', 'northern'],
  [null, 'northern'],
])('maps the region %s to the %s hemisphere', (regionCode, expectedHemisphere) => {
  expect(getHemisphere(regionCode)).toBe(expectedHemisphere)
})
