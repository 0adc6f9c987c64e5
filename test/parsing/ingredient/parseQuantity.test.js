import fc from 'fast-check'
import { formatQuantityInput } from '../../../app/domain/quantities/formatQuantity'
import { parseQuantity } from '../../../app/parsing/ingredient/parseQuantity'

test.each([
  ['2', 2],
  [' 2 ', 2],
  ['0', 0],
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',5', 0.5],
  ['2.', 2],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1.125', 1.125],
  ['1,500', 1500],
])('reads %j', (text, quantity) => {
  expect(parseQuantity(text)).toEqual({ quantity, quantityMax: null })
})

test.each(['2-3', '2 – 3', '2 to 3'])('reads the range %j', text => {
  expect(parseQuantity(text)).toEqual({ quantity: 2, quantityMax: 3 })
})

test.each(['', '  '])('reads %j as no quantity', text => {
  expect(parseQuantity(text)).toEqual({ quantity: null, quantityMax: null })
})

test.each(['-2', '1/0', 'two', 'lots', '3-2', '2-', '2 g', '1.2.3', '1e3', '2 3', '9'.repeat(400)])(
  'rejects %j',
  text => {
    expect(parseQuantity(text)).toBeNull()
  },
)

test('reads back every range that the editor shows', () => {
  const quantityArbitrary = fc
    .tuple(fc.nat(5000), fc.constantFrom(1, 2, 3, 4, 6, 7, 8, 16, 100, 1000, 1e9))
    .map(([numerator, denominator]) => numerator / denominator)

  fc.assert(
    fc.property(quantityArbitrary, quantityArbitrary, (quantity, difference) => {
      const quantityMax = quantity + difference + 0.25
      const range = parseQuantity(formatQuantityInput({ quantity, quantityMax }))

      expect(range).toEqual({ quantity: expect.closeTo(quantity, 7), quantityMax: expect.closeTo(quantityMax, 7) })
    }),
    { numRuns: 2000 },
  )
})
