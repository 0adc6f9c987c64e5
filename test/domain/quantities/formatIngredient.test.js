import fc from 'fast-check'
import { formatIngredient } from '../../../app/domain/quantities/formatIngredient'
import { UNIT_IDS } from '../../../app/domain/quantities/units'

const createRow = (quantity, unit, name = 'flour', note = null) => ({ quantity, quantityMax: null, unit, name, note })

test('returns the amount, the name, the note and their text', () => {
  expect(formatIngredient(createRow(200, 'g', 'flour', 'sifted'), { scale: 6 / 4 })).toEqual({
    amount: '300 g',
    name: 'flour',
    note: 'sifted',
    text: '300 g flour',
  })
})

test('leaves a row without a quantity unchanged at any scale', () => {
  expect(formatIngredient(createRow(null, null, 'butter', 'for the dish'), { scale: 3 })).toEqual({
    amount: '',
    name: 'butter',
    note: 'for the dish',
    text: 'butter',
  })
})

test.each([
  [175, 'g', '175 g'],
  [0.625, 'kg', '0.625 kg'],
  [0.26, 'kg', '0.26 kg'],
  [0.1 + 0.2, 'l', '0.3 l'],
  [1.5, 'kg', '1½ kg'],
  [0.125, 'kg', '0.125 kg'],
  [0.125, 'tsp', '⅛ tsp'],
  [0.33, 'cup', '⅓ cup'],
  [5 / 3, 'cup', '1⅔ cups'],
  [1 / 6, 'cup', '0.17 cup'],
  [2, 'constructor', '2 constructor'],
  [null, 'sprig', 'sprigs'],
])('shows %d %s at the original servings as %j', (quantity, unit, amount) => {
  expect(formatIngredient(createRow(quantity, unit)).amount).toBe(amount)
})

test.each([
  [500, 'g', 2 / 3, '330 g'],
  [2 / 3, 'tsp', 3, '2 tsp'],
  [2.5, 'cup', 0.5, '1¼ cups'],
  [1, 'cup', 4 / 3, '1⅓ cups'],
  [0.25, 'cup', 1.5, '⅜ cup'],
  [1, 'kg', 4 / 3, '1.3 kg'],
  [0.125, 'tsp', 0.5, '0.063 tsp'],
  [14, null, 13 / 14, '13'],
])('scales %d %s by %d to %j', (quantity, unit, scale, amount) => {
  expect(formatIngredient(createRow(quantity, unit), { scale }).amount).toBe(amount)
})

test('scales both ends of a range', () => {
  expect(formatIngredient({ ...createRow(2, 'tbsp'), quantityMax: 3 }, { scale: 1.5 }).amount).toBe('3–4½ tbsp')
})

test('shows one number when both ends of a range round to it', () => {
  expect(formatIngredient({ ...createRow(100, 'g'), quantityMax: 101 }, { scale: 2 }).amount).toBe('200 g')
})

test('never shows a positive amount as zero', () => {
  const quantityArbitrary = fc.double({ min: 1e-9, max: 1e4, noNaN: true })
  const optionsArbitrary = fc.record({
    scale: fc.constantFrom(1 / 99, 1 / 3, 1, 2.5),
    unitSystem: fc.constantFrom('asWritten', 'metric', 'imperial'),
  })
  fc.assert(
    fc.property(quantityArbitrary, fc.constantFrom(...UNIT_IDS), optionsArbitrary, (quantity, unit, options) => {
      expect(formatIngredient(createRow(quantity, unit), options).amount).toMatch(/^[\d.]*[1-9¼½¾⅛⅓⅔][\d.]* /)
    }),
    { numRuns: 1000 },
  )
})

test.each([
  [createRow(1, null, 'leek'), 3, '3 leeks'],
  [createRow(2, null, 'bay leaves'), 0.5, '1 bay leaf'],
  [createRow(2, null, 'leeks'), 0.25, '½ leek'],
  [createRow(1, 'clove', 'garlic'), 2, '2 cloves garlic'],
  [createRow(2, 'can', 'tomatoes'), 0.5, '1 can tomatoes'],
  [createRow(2, null, 'Eier'), 2, '4 Eier'],
  [createRow(1, null, 'Zwiebel'), 2, '2 Zwiebel'],
  [createRow(1, null, 'pomme de terre'), 2, '2 pomme de terre'],
  [createRow(1, null, 'eggplant'), 2, '2 eggplants'],
  [createRow(1, null, 'jalapeño'), 2, '2 jalapeños'],
  [createRow(1, null, 'block tofu'), 2, '2 blocks tofu'],
  [createRow(1, null, 'apple or pear'), 2, '2 apples or pears'],
])('makes %j agree with its amount at scale %d', (row, scale, text) => {
  expect(formatIngredient(row, { scale }).text).toBe(text)
})

test('rounds once, after scaling and converting', () => {
  expect(formatIngredient(createRow(7, 'oz'), { scale: 1.5, unitSystem: 'metric' }).amount).toBe('300 g')
})

test('shows a row without an amount as the phrase that was written', () => {
  const row = { ...createRow(null, null, 'oil', 'for the tin'), sourceText: 'oil for the tin' }

  expect(formatIngredient(row, { scale: 3 })).toMatchObject({ text: 'oil for the tin', note: '' })
})

test('converts pounds and ounces as one amount', () => {
  const row = createRow(1, 'lb', 'potatoes', 'plus 2oz')

  expect(formatIngredient(row, { unitSystem: 'metric' })).toMatchObject({ amount: '510 g', note: '' })
})

test('does not weigh a cooked food as the raw one', () => {
  const row = createRow(1, 'cup', 'cooked pasta')

  expect(formatIngredient(row, { unitSystem: 'metric', gramsPerCup: 100 }).amount).toBe('240 ml')
})

test.each(['6 oz/180g', '180 g / 6 oz'])('takes the weight from the note %j', note => {
  const row = createRow(1, 'cup', 'chocolate chips', note)

  expect(formatIngredient(row, { unitSystem: 'metric', gramsPerCup: 170 })).toMatchObject({
    amount: '180 g',
    note: '6 oz',
  })
})

test('converts the ounces of a drink as fluid ounces', () => {
  const row = createRow(1.5, 'oz', 'vodka')

  expect(formatIngredient(row, { unitSystem: 'metric', hasFluidOunces: true }).amount).toBe('44 ml')
})

describe('note', () => {
  test.each([
    ['cup', 'plus 2 tbsp', 'plus 4 tbsp'],
    ['g', '7oz, sifted', '14 oz, sifted'],
    ['g', '1lb 4oz', '2½ lb'],
    [null, 'grated (about 1½ cups)', 'grated (about 3 cups)'],
    ['tbsp', 'from 1 large lime', 'from 2 large limes'],
    ['cup', 'about 1 large', 'about 2 large'],
    ['stick', '½ cup', '1 cup'],
    ['can', '800 g total', '1600 g total'],
    ['can', '400 g, or 150 g dried', '400 g, or 300 g dried'],
    ['g', 'or 1 400 g can', 'or 2 400 g can'],
  ])('of a row in %s doubles %j to %j', (unit, note, expected) => {
    expect(formatIngredient(createRow(2, unit, 'flour', note), { scale: 2 }).note).toBe(expected)
  })

  test.each([
    ['can', '400g'],
    ['piece', '2-inch'],
    [null, '3-pound'],
    [null, 'about 150 g each'],
    [null, 'cut into 8 wedges'],
    ['g', 'divided into 50 g balls'],
    ['g', '70% cocoa'],
    ['g', '00 or plain'],
    ['lb', '21-25'],
    ['lb', '16/20'],
    ['cup', 'about 110°F'],
    ['ml', 'at 40C'],
    ['cup', 'soaked for about 2 hours'],
    ['cup', 'see note 2'],
    ['tbsp', '1 tbsp per batch'],
  ])('of a row in %s does not scale %j', (unit, note) => {
    expect(formatIngredient(createRow(2, unit, 'flour', note), { scale: 2 }).note).toBe(note)
  })

  test('supplies the converted amount when it states one', () => {
    const row = createRow(1, 'cup', 'flour', '120 g, sifted')

    expect(formatIngredient(row, { unitSystem: 'metric', gramsPerCup: 125 })).toMatchObject({
      amount: '120 g',
      note: 'sifted',
    })
  })

  test('supplies the converted amount from among several equivalents', () => {
    const row = createRow(1, 'cup', 'butter', '2 sticks; 225g')

    expect(formatIngredient(row, { unitSystem: 'metric', gramsPerCup: 227 }).amount).toBe('225 g')
  })

  test('does not supply a converted amount that includes an addition', () => {
    const row = createRow(1, 'cup', 'flour', 'plus 2 tbsp, 140 g')

    expect(formatIngredient(row, { unitSystem: 'metric', gramsPerCup: 125 }).amount).toBe('125 g')
  })
})
