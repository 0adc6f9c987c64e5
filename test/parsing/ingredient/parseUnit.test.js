import { parseUnit } from '../../../app/parsing/ingredient/parseUnit'

test.each([
  ['g', 'g'],
  [' Grams ', 'g'],
  ['T', 'tbsp'],
  ['t', 'tsp'],
  ['Tbsp.', 'tbsp'],
  ['fl. oz.', 'floz'],
  ['tins', 'can'],
  ['cuillere a soupe', 'tbsp'],
  ['Esslöffel', 'tbsp'],
])('reads %j as %s', (text, unitId) => {
  expect(parseUnit(text)).toBe(unitId)
})

test.each(['', 'ladle', 'cup of', 'constructor'])('returns null for %j', text => {
  expect(parseUnit(text)).toBeNull()
})
