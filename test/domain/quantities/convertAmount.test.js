import { convertAmount } from '../../../app/domain/quantities/convertAmount'

const createAmount = (quantity, unit) => ({ quantity, quantityMax: null, unit })

test.each([
  [1, 'lb', 450, 'g'],
  [3, 'lb', 1.4, 'kg'],
  [2, 'oz', 57, 'g'],
  [1, 'cup', 240, 'ml'],
  [1, 'pint', 470, 'ml'],
  [2, 'quart', 1.9, 'l'],
  [2, 'floz', 59, 'ml'],
])('converts %d %s to %d %s in metric', (quantity, unit, expectedQuantity, expectedUnit) => {
  expect(convertAmount(createAmount(quantity, unit), { unitSystem: 'metric' })).toEqual(
    createAmount(expectedQuantity, expectedUnit),
  )
})

test.each([
  [100, 'g', 3.5, 'oz'],
  [450, 'g', 1, 'lb'],
  [235, 'ml', 1, 'cup'],
  [1, 'kg', 2.25, 'lb'],
  [200, 'g', 7, 'oz'],
  [250, 'ml', 1, 'cup'],
  [150, 'ml', 2 / 3, 'cup'],
  [200, 'ml', 6.75, 'floz'],
  [5, 'g', 5, 'g'],
  [120, 'ml', 0.5, 'cup'],
  [30, 'ml', 2, 'tbsp'],
  [5, 'ml', 1, 'tsp'],
])('converts %d %s to %d %s in imperial', (quantity, unit, expectedQuantity, expectedUnit) => {
  expect(convertAmount(createAmount(quantity, unit), { unitSystem: 'imperial' })).toEqual(
    createAmount(expectedQuantity, expectedUnit),
  )
})

test('weighs cups of an ingredient that has gramsPerCup', () => {
  expect(convertAmount(createAmount(1, 'cup'), { unitSystem: 'metric', gramsPerCup: 125 })).toEqual(
    createAmount(125, 'g'),
  )
})

test('converts both ends of a range to one unit', () => {
  expect(convertAmount({ quantity: 2, quantityMax: 3, unit: 'lb' }, { unitSystem: 'metric' })).toEqual({
    quantity: 910,
    quantityMax: 1400,
    unit: 'g',
  })
})

test.each([
  ['tbsp', 'metric'],
  ['clove', 'imperial'],
  [null, 'metric'],
  ['constructor', 'metric'],
  ['g', 'metric'],
  ['cup', 'imperial'],
  ['cup', 'asWritten'],
])('does not change an amount in %s with the setting %s', (unit, unitSystem) => {
  expect(convertAmount(createAmount(125, unit), { unitSystem, gramsPerCup: 200 })).toEqual(createAmount(125, unit))
})
