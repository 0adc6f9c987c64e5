import { formatQuantityInput } from '../../../app/domain/quantities/formatQuantity'

test.each([
  [null, null, ''],
  [0, null, '0'],
  [125, null, '125'],
  [1.5, null, '1½'],
  [1 / 3, null, '⅓'],
  [0.33, null, '0.33'],
  [0.375, null, '0.375'],
  [7 / 6, null, '1 1/6'],
  [0.1 + 0.2, null, '0.3'],
  [2, 3, '2-3'],
  [0, 0.5, '0 to ½'],
])('writes %d to %d as %j in the editor', (quantity, quantityMax, text) => {
  expect(formatQuantityInput({ quantity, quantityMax })).toBe(text)
})
