import catalogue from '../../../app/data/ingredients.json'
import { createIngredientResolver } from '../../../app/parsing/createIngredientResolver'
import { createIngredientMatcher } from '../../../app/parsing/ingredient/createIngredientMatcher'
import { parseIngredientLine } from '../../../app/parsing/ingredient/parseIngredientLine'
import { parseQuantity } from '../../../app/parsing/ingredient/parseQuantity'

describe('a space before three digits', () => {
  test.each([
    ['1 500 g flour', 1500, 'g'],
    ['1\u00a0250 ml lait', 1250, 'ml'],
    ['1\u202f500 g Mehl', 1500, 'g'],
    ['1 500g de farine', 1500, 'g'],
    ['1 200 g tomatoes', 1200, 'g'],
    ['2 500 g flour', 2500, 'g'],
  ])('separates thousands in %j', (line, quantity, unit) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, note: null })
  })

  test.each([
    ['1 400 g tin tomatoes', 1, 'can'],
    ['1 800 g chicken', 1, null],
    ['1 200g feta', 1, null],
    ['2 200 g salmon', 2, null],
    ['2 500 g steaks', 2, null],
  ])('separates a count from a size in %j', (line, quantity, unit) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit })
  })

  test('separates thousands in the quantity field', () => {
    expect(parseQuantity('1 500').quantity).toBe(1500)
  })
})

test.each([
  [',5 l milk', 0.5, 'l', 'milk'],
  ['1,125 cups flour', 1.125, 'cup', 'flour'],
  ['1/4th cup sugar', 0.25, 'cup', 'sugar'],
  ['1\\2 tsp salt', 0.5, 'tsp', 'salt'],
  ['twenty five almonds', 25, null, 'almonds'],
  ['two hundred grams flour', 200, 'g', 'flour'],
  ['2 msk olja', 2, 'tbsp', 'olja'],
  ['onion 1 large', 1, null, 'onion'],
  ['Green chillies - 2 nos', 2, null, 'Green chillies'],
  ['3 celery sticks', 3, 'stick', 'celery'],
  ['For the sauce: 2 tbsp soy sauce', 2, 'tbsp', 'soy sauce'],
  ['To garnish: parsley', null, null, 'parsley'],
  ['1 tbsp cornflour mixed with 2 tbsp water', 1, 'tbsp', 'cornflour'],
  ['1 tsp EACH cumin, coriander and paprika, to taste', 1, 'tsp', 'EACH cumin, coriander and paprika'],
  ['1 each red and yellow pepper', 1, null, 'each red and yellow pepper'],
])('reads the amount and the name of %j', (line, quantity, unit, name) => {
  expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name })
})

test('reads "between" and "and" as a range', () => {
  expect(parseIngredientLine('between 2 and 3 cups stock')).toMatchObject({ quantity: 2, quantityMax: 3, unit: 'cup' })
})

test.each([
  ['1 tsp ginger', 'ground-ginger'],
  ['1 tsp fresh ginger', 'ginger'],
  ['1 tsp ginger, grated', 'ginger'],
  ['20 g ginger', 'ginger'],
  ['pinch of thyme', 'dried-thyme'],
  ['2 tsp thyme, leaves only', 'thyme'],
  ['1 tsp garlic', 'garlic'],
  ['1 pepper', 'bell-pepper'],
  ['pepper', 'black-pepper'],
  ['1 tube tomato paste', 'tomato-puree'],
  ['2 sausage rolls', 'new'],
  ['500g 5% fat beef mince', 'beef-mince'],
  ['100g crispy onions', 'crispy-onion'],
])('links %j to the ingredient %j', (line, id) => {
  const resolver = createIngredientResolver({
    matchIngredient: createIngredientMatcher(catalogue),
    createId: () => 'new',
  })

  expect(resolver.resolveIngredient(parseIngredientLine(line)).id).toBe(id)
})
