import { sumAmounts } from '../../../app/domain/shopping/amounts'
import { completeCategoryOrder } from '../../../app/domain/shopping/categoryOrder'
import { formatRow } from '../../../app/domain/shopping/formatRow'
import { formatShoppingAmount } from '../../../app/domain/shopping/formatShoppingAmount'
import { SHOPPING_CATEGORIES } from '../../../app/domain/shoppingCategories'

function parseAmount(text) {
  const [quantity, unit = null] = text.split(' ')
  return { quantity: Number(quantity), unit, packageSize: null }
}

test.each([
  ['125 g, 250 g', '375 g'],
  ['700 g, 500 g', '1.2 kg'],
  ['1 kg, 125 g', '1.125 kg'],
  ['200 g, 0.1 kg', '300 g'],
  ['0.1 l, 0.2 l', '300 ml'],
  ['75 cl, 750 ml', '1½ l'],
  ['2 tsp, 2 tsp', '4 tsp'],
  ['3 tsp, 3 tsp', '2 tbsp'],
  ['1 tbsp, 1 tsp', '4 tsp'],
  ['8 tbsp, 1 tsp', '8 tbsp + 1 tsp'],
  ['8 tbsp, 8 tbsp', '16 tbsp'],
  ['1 cup, 2 tbsp', '1⅛ cups'],
  ['2 cup, 1 tbsp', '2 cups + 1 tbsp'],
  ['0.25 cup, 1 tbsp', '5 tbsp'],
  ['0.5 cup, 1 tsp', '8 tbsp + 1 tsp'],
  ['1.125 tsp, 2.25 tsp', '3⅜ tsp'],
  ['2.625 cup, 0.33333333 cup', '3 cups'],
  ['0.3 tsp, 0.4 tsp', '¾ tsp'],
  ['0.25 cup, 0.17 cup', '6 tbsp + 2½ tsp'],
  ['0.67 cup', '⅔ cup'],
  ['0.063 tsp', '0.063 tsp'],
  ['12 oz, 12 oz', '1½ lb'],
  ['1 lb, 3 oz', '1 lb + 3 oz'],
  ['2.1 floz, 0.75 tbsp, 0.008 tbsp', '2.48 fl oz'],
  ['1 clove, 2 clove', '3 cloves'],
])('shows the sum of %s as %s', (amounts, expectedText) => {
  expect(formatShoppingAmount(sumAmounts(amounts.split(', ').map(parseAmount)))).toBe(expectedText)
})

describe('fractional counts', () => {
  const formatOnions = (quantity, sourceRecipeIds) =>
    formatRow({ amount: { quantity, unit: null }, name: 'onions', sourceRecipeIds })

  test('rounds a count from a recipe up and states the exact one', () => {
    expect(formatOnions(1.5, ['soup'])).toMatchObject({ text: '2 onions', neededText: '1½ needed' })
  })

  test('does not round up the error of abbreviated thirds', () => {
    expect(formatOnions(2.01, ['soup'])).toMatchObject({ text: '2 onions', neededText: '' })
  })

  test('keeps a typed fraction', () => {
    expect(formatOnions(1.5, [])).toMatchObject({ text: '1½ onions', neededText: '' })
  })
})

test('completes a stored category order and drops unknown categories', () => {
  const expectedOrder = ['other', ...SHOPPING_CATEGORIES.slice(0, -1)]

  expect(completeCategoryOrder(['other', 'toys', 'other'])).toEqual(expectedOrder)
})
