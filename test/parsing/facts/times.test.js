import fc from 'fast-check'
import { resolveTimes } from '../../../app/parsing/facts/times'

test('returns nulls when no time is stated', () => {
  expect(resolveTimes({})).toEqual({ prepMin: null, cookMin: null, restMin: null })
})

test('makes a lone total the cooking time', () => {
  expect(resolveTimes({ totalMin: 1440 })).toEqual({ prepMin: null, cookMin: 1440, restMin: null })
})

test('makes a lone total above one day the resting time', () => {
  expect(resolveTimes({ totalMin: 1441 })).toEqual({ prepMin: null, cookMin: null, restMin: 1441 })
})

test('makes the remainder of a total the resting time', () => {
  expect(resolveTimes({ prepMin: 10, cookMin: 20, totalMin: 750 })).toEqual({ prepMin: 10, cookMin: 20, restMin: 720 })
})

test('sums to the larger of the stated total and the stated parts', () => {
  const minutes = fc.option(fc.nat(3000))
  const sumTimes = ({ prepMin, cookMin, restMin }) => prepMin + cookMin + restMin
  fc.assert(
    fc.property(fc.record({ prepMin: minutes, cookMin: minutes, restMin: minutes, totalMin: minutes }), times => {
      expect(sumTimes(resolveTimes(times))).toBe(Math.max(sumTimes(times), times.totalMin))
    }),
  )
})
