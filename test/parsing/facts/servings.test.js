import fc from 'fast-check'
import { parseServings } from '../../../app/parsing/facts/servings'

test.each([
  ['4', 4],
  ['Serves4', 4],
  ['serves six', 6],
  ['8 serving(s)', 8],
  ['Pour 6 personnes', 6],
  ['Serves 4/6', 4],
  ['2 dozen', 24],
  ['One 9-inch pie', 1],
  ['1 loaf, serves 8', 8],
  ['4 servings 2 cups each', 4],
  ['Makes 120', 120],
])('reads %j as %d servings', (text, servings) => {
  expect(parseServings(text)).toBe(servings)
})

test.each(['', '0', 'a crowd', '9x13 pan', '20 minutes'])('returns null for %j', text => {
  expect(parseServings(text)).toBeNull()
})

test('takes the lower end of a range', () => {
  const separator = fc.constantFrom('-', ' – ', ' to ', ' or ', ' à ')
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 90 }), separator, (count, separatorText) => {
      const range = `${count}${separatorText}${count + 2}`
      expect([range, `Serves ${range}`, `${range} people`].map(parseServings)).toEqual([count, count, count])
    }),
  )
})

test.each([
  ['Makes twenty-four', 24],
  ['makes half a dozen', 6],
  ['Makes 12 x 50g rolls', 12],
  ['Enough for 4', 4],
])('reads the count of %j', (text, servings) => {
  expect(parseServings(text)).toBe(servings)
})

test.each(['Makes 500g', '350 ml'])('does not take the measure %j for servings', text => {
  expect(parseServings(text)).toBeNull()
})
