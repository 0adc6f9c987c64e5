import fc from 'fast-check'
import { formatIngredient } from '../../../app/domain/quantities/formatIngredient'
import { getUnit, UNIT_IDS } from '../../../app/domain/quantities/units'
import { parseIngredientLine } from '../../../app/parsing/ingredient/parseIngredientLine'

const FRAGMENTS = `1 2 0 400 1/2 ½ 1,5 . , ( ) / - + x a of or to and plus about half dozen g oz lb cup can cloves inch
  large finely chopped fresh juice few each flour constructor __proto__`.split(/\s+/)

const fragmentArbitrary = fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', ''))
const lineArbitrary = fc.oneof(
  fc.array(fragmentArbitrary, { maxLength: 12 }).map(fragments => fragments.flat().join('')),
  fc.string({ unit: 'binary' }),
)
const rowArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: 8000 }).map(eighths => eighths / 8),
  quantityMax: fc.constant(null),
  unit: fc.constantFrom('tsp', 'tbsp', 'cup', 'oz', 'lb', 'can', 'slice', null),
  name: fc.constantFrom('rye flour', 'crème fraîche', 'goat’s cheese', 'sun-dried tomatoes'),
  note: fc.constantFrom(null, 'sifted', 'plus more for serving'),
})

const formatLine = row => [formatIngredient(row).text, row.note].filter(Boolean).join(', ')

test('returns a valid amount for any text', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      const { quantity, quantityMax, unit } = parseIngredientLine(line)

      expect(quantity === null || (Number.isFinite(quantity) && quantity >= 0)).toBe(true)
      expect(quantityMax === null || quantityMax > quantity).toBe(true)
      expect([null, ...UNIT_IDS]).toContain(unit)
    }),
    { numRuns: 3000 },
  )
})

test('returns a row that can be scaled and converted, for any text', () => {
  fc.assert(
    fc.property(lineArbitrary, fc.constantFrom('metric', 'imperial'), (line, unitSystem) => {
      const { amount } = formatIngredient(parseIngredientLine(line), { scale: 1.5, unitSystem })

      expect(amount).not.toMatch(/NaN|Infinity|undefined|null/)
    }),
    { numRuns: 3000 },
  )
})

test('keeps every ordinary word in the name or the note', () => {
  const fragmentsArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 6 })
  fc.assert(
    fc.property(fragmentsArbitrary, fragmentsArbitrary, (fragmentsBefore, fragmentsAfter) => {
      const { name, note } = parseIngredientLine([...fragmentsBefore, 'quince', ...fragmentsAfter].join(' '))

      expect(`${name} ${note}`).toContain('quince')
    }),
    { numRuns: 3000 },
  )
})

test('reads back a formatted row', () => {
  fc.assert(
    fc.property(rowArbitrary, row => {
      expect(parseIngredientLine(formatLine(row))).toEqual(row)
    }),
  )
})

test('ignores the kind and the length of each space', () => {
  fc.assert(
    fc.property(rowArbitrary, fc.constantFrom('  ', '\t', '\u00a0', ' \u200b', '\n'), (row, space) => {
      expect(parseIngredientLine(formatLine(row).replaceAll(' ', space))).toEqual(row)
    }),
  )
})

test.each(UNIT_IDS)('reads the plural label of the unit %s', unit => {
  expect(parseIngredientLine(`2 ${getUnit(unit).pluralLabel} quince`).unit).toBe(unit)
})
