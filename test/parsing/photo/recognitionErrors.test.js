import fastCheck from 'fast-check'
import { parseRecipePages } from '../../../app/parsing/photo/parseRecipePages'

const parseLines = (...lines) => parseRecipePages([{ lines: ['Ingredients', '2 eggs', ...lines] }])
const parseRow = line => parseLines(line).ingredients[1]

test.each([
  ['l cup milk', 1, 'cup'],
  ['I/2 tsp salt', 0.5, 'tsp'],
  ['2OO g flour', 200, 'g'],
  ['2 Ibs potatoes', 2, 'lb'],
  ['300m! milk', 300, 'ml'],
  ['3 thsp honey', 3, 'tbsp'],
  ['2 tablespoens oil', 2, 'tbsp'],
  ['V2 cup sugar', 0.5, 'cup'],
  ['[J 3 cups stock', 3, 'cup'],
  ['e 3 cups stock', 3, 'cup'],
])('repairs "%s" without a warning', (line, quantity, unit) => {
  expect(parseRow(line)).toMatchObject({ quantity, unit, warningCode: null })
})

test.each([
  ['11/2 cups flour', 1.5],
  ['12 cup sugar', 0.5],
  ['14 teaspoon salt', 0.25],
  ['134 cups flour', 1.75],
])('marks the fraction of "%s" as repaired', (line, quantity) => {
  expect(parseRow(line)).toMatchObject({ quantity, warningCode: 'amount-repaired' })
})

test.each([
  '% cup milk',
  'V cup milk',
  '1% cups milk',
  '2 cup milk',
  '1 cups milk',
  '12 tbsp butter',
  '14 onion',
  '0 g flour',
  '.5 oz yeast',
  '|2 eggs',
])('marks the amount of "%s" as doubtful', line => {
  expect(parseRow(line).warningCode).toBe('amount-doubtful')
})

test.each(['tsp ground cumin', 'medium onion', 'onions, chopped', 'l milk', 'Up to y cup water'])(
  'marks the amount of "%s" as missing',
  line => {
    expect(parseRow(line)).toMatchObject({ quantity: null, warningCode: 'amount-missing' })
  },
)

test.each(['12 tomatoes', '14 oz tomatoes', 'Pinch of salt', 'Salt and pepper', 'Lime wedges', '1 cup 2% milk'])(
  'does not warn about "%s"',
  line => {
    expect(parseRow(line).warningCode).toBeNull()
  },
)

test.each(['2 lemon', '2/5 cup raisins', '1, teaspoon cinnamon'])('doubts the amount of %j', line => {
  expect(parseRow(line).warningCode).toBe('amount-doubtful')
})

test('keeps the line as read in sourceText', () => {
  expect(parseRow('% Ib potatoes').sourceText).toBe('% Ib potatoes')
})

test('leaves every clean metric amount unchanged', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.integer({ min: 1, max: 2000 }),
      fastCheck.constantFrom('g', 'ml'),
      (quantity, unit) => {
        expect(parseRow(`${quantity} ${unit} yogurt`)).toMatchObject({ quantity, unit, warningCode: null })
      },
    ),
  )
})

test('repairs a zero in a time', () => {
  expect(parseLines('Serves 4 · 3O min').cookMin).toBe(30)
})

test('does not read a degree sign as a zero', () => {
  expect(parseLines('Method', 'Bake at 180o C.').steps).toEqual([{ text: 'Bake at 180o C.' }])
})

test('drops a unit that was read as a 9 from a nutrient', () => {
  expect(parseLines('Calories: 400 | Carbs: 369 | Protein: 19').nutrition).toMatchObject({ carbsG: 36, proteinG: 19 })
})

test.each(['3 tbep olive oil', '2 t 8blespoons butter', 'B1bsps butter'])('marks the garbled unit of "%s"', line => {
  expect(parseRow(line).warningCode).toBe('amount-doubtful')
})
