import { getPackageSize } from '../../../app/domain/quantities/packageSize'

test.each([
  ['400g', '400 g'],
  ['400 grams each, drained', '400 g'],
  ['400g/14oz', '400 g'],
  ['large, 14.5-ounce', '14½ oz'],
  ['drained (15 oz.)', '15 oz'],
])('reads the note %j as %j', (note, size) => {
  expect(getPackageSize({ unit: 'can', note })).toBe(size)
})

test.each([
  ['can', null],
  ['can', 'drained'],
  ['can', '800 g total'],
  ['can', 'or 150 g dried'],
  ['cup', '400 g'],
  ['constructor', '400 g'],
])('finds no size for the unit %s and the note %j', (unit, note) => {
  expect(getPackageSize({ unit, note })).toBeNull()
})
