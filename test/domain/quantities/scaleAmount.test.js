import fc from 'fast-check'
import { scaleAmount } from '../../../app/domain/quantities/scaleAmount'

const scaleQuantity = (quantity, scale, unit = 'g') => scaleAmount({ quantity, unit }, scale).quantity

test('does not round at scale 1', () => {
  expect(scaleQuantity(0.375, 1)).toBe(0.375)
})

test('rounds to 2 significant figures at another scale', () => {
  expect(scaleQuantity(125, 3)).toBe(380)
})

test('keeps a third that the unit can show', () => {
  expect(scaleQuantity(1, 4 / 3, 'cup')).toBeCloseTo(4 / 3, 9)
})

test('returns null for no quantity', () => {
  expect(scaleQuantity(null, 2)).toBeNull()
})

test('stays within 5% of the exact product', () => {
  const servingsArbitrary = fc.integer({ min: 1, max: 99 })
  const quantityArbitrary = fc.integer({ min: 1, max: 100_000 }).map(hundredths => hundredths / 100)
  fc.assert(
    fc.property(quantityArbitrary, servingsArbitrary, servingsArbitrary, (quantity, chosenServings, servings) => {
      const scale = chosenServings / servings

      expect(Math.abs(scaleQuantity(quantity, scale, 'cup') / (quantity * scale) - 1)).toBeLessThanOrEqual(0.0501)
    }),
  )
})
