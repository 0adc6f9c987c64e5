import fc from 'fast-check'
import { toPlural, toSingular } from '../../app/domain/inflection'

const INFLECTION_PAIRS = [
  ['leek', 'leeks'],
  ['bay leaf', 'bay leaves'],
  ['olive', 'olives'],
  ['tomato', 'tomatoes'],
  ['avocado', 'avocados'],
  ['sloe', 'sloes'],
  ['red chilli', 'red chillies'],
  ['kiwi', 'kiwis'],
  ['anchovy', 'anchovies'],
  ['turkey', 'turkeys'],
  ['cookie', 'cookies'],
  ['peach', 'peaches'],
  ['brioche', 'brioches'],
  ['radish', 'radishes'],
  ['octopus', 'octopuses'],
  ['jalapeño', 'jalapeños'],
  ['clove of garlic', 'cloves of garlic'],
  ['anchovy in oil', 'anchovies in oil'],
  ['egg, beaten', 'eggs, beaten'],
  ['lemon (unwaxed)', 'lemons (unwaxed)'],
  ['Granny Smith Apple', 'Granny Smith Apples'],
  ['BAY LEAF', 'BAY LEAVES'],
]

const INVARIANT_NAMES = [
  'asparagus',
  'couscous',
  'molasses',
  'hummus',
  'watercress',
  'rolled oats',
  'plain flour',
  'crème fraîche',
  'cream of tartar',
  "Pimm's",
  'морковь',
  '豆腐',
  '',
]

const phraseArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[A-Za-z ]{0,12}(s|es|ies|y|ch)$/))

describe.each(INFLECTION_PAIRS)('"%s" and "%s"', (singular, plural) => {
  test('toPlural returns the plural of either form', () => {
    expect([toPlural(singular), toPlural(plural)]).toEqual([plural, plural])
  })

  test('toSingular returns the singular of either form', () => {
    expect([toSingular(singular), toSingular(plural)]).toEqual([singular, singular])
  })
})

test.each(INVARIANT_NAMES)('leaves "%s" unchanged', name => {
  expect([toSingular(name), toPlural(name)]).toEqual([name, name])
})

test.each([
  ['chillis', 'chilli'],
  ['mangos', 'mango'],
  ['cheeses', 'cheese'],
])('toSingular reads the less common plural "%s"', (plural, singular) => {
  expect(toSingular(plural)).toBe(singular)
})

test.each([
  ['toSingular', toSingular],
  ['toPlural', toPlural],
])('%s is idempotent', (_, inflect) => {
  fc.assert(
    fc.property(phraseArbitrary, phrase => {
      expect(inflect(inflect(phrase))).toBe(inflect(phrase))
    }),
  )
})
