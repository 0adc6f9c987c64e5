import { includeAddition } from '../../../app/domain/quantities/noteAmounts'

const createRow = (quantity, unit, note) => ({ quantity, quantityMax: null, unit, name: 'flour', note })

test.each([
  ['lb', 'plus 4 oz, sifted', 1.25, 'sifted'],
  ['cup', '+ 2 tbsp', 1.125, ''],
])('sums 1 %s and the addition in %j', (unit, note, quantity, remainingNote) => {
  expect(includeAddition(createRow(1, unit, note))).toEqual(createRow(quantity, unit, remainingNote))
})

test.each([['plus 20 g for the tin'], ['plus 2 tbsp'], ['or 20 g'], [null]])('adds nothing from %j to grams', note => {
  const row = createRow(100, 'g', note)

  expect(includeAddition(row)).toBe(row)
})
