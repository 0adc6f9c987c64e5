import { formatUnit, getUnit } from '../../../app/domain/quantities/units'

test.each([
  ['kg', 'g', 1000],
  ['lb', 'oz', 16],
  ['tbsp', 'tsp', 3],
  ['cup', 'tbsp', 16],
  ['pint', 'floz', 16],
])('sizes one %s in %s as %d', (largerUnitId, smallerUnitId, ratio) => {
  expect(getUnit(largerUnitId).size / getUnit(smallerUnitId).size).toBeCloseTo(ratio, 9)
})

test.each(['ladle', 'constructor', null])('does not know the unit %j', unitId => {
  expect(getUnit(unitId)).toBeNull()
})

test.each([
  ['pinch', 1, 'pinch'],
  ['pinch', 2, 'pinches'],
  ['cup', 0.5, 'cup'],
  ['floz', 2, 'fl oz'],
  ['constructor', 2, 'constructor'],
  [null, 2, ''],
])('labels %s for the quantity %d as %j', (unitId, quantity, label) => {
  expect(formatUnit(unitId, quantity)).toBe(label)
})
