import { ILLUSTRATIONS } from '../../app/data/illustrations'

const TINTS = ['green', 'red', 'yellow', 'purple']

const findIds = predicate => Object.keys(ILLUSTRATIONS).filter(id => predicate(ILLUSTRATIONS[id]))

test('every illustration has a known tint', () => {
  expect(findIds(({ tint }) => !TINTS.includes(tint))).toEqual([])
})

test('every illustration has SVG content that takes the tint', () => {
  expect(findIds(({ icon }) => !icon.body.includes('currentColor'))).toEqual([])
})
