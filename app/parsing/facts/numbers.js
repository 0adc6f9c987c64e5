import { readNumber } from '../../domain/quantities/text/readNumber'
import { tokenize } from '../../domain/quantities/text/tokenize'
import { createWordSource } from './patterns'

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const VALUE_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1]),
  ...Object.entries({ fifteen: 15, twenty: 20, 'twenty-five': 25, thirty: 30, forty: 40, 'forty-five': 45, sixty: 60 }),
])

const FRACTION = '(?:[¼-¾⅐-⅞]|[1-7][/⁄][2-8](?!\\d))'
const FRACTION_PATTERN = new RegExp(`${FRACTION}$`)

// Digits can follow a letter directly ("2h20", "Serves4"), but a number word cannot.
export const NUMBER_START = '(?:(?=[\\d¼-¾⅐-⅞])(?<!\\d[.,/]?)|\\b(?=[a-z]))'
export const DIGIT_NUMBER = `(?:(?:\\d{1,2}(?: |-(?=\\d))?)??${FRACTION}|\\d{1,6}(?:[.,]\\d{1,3})?(?!\\d))`
export const WORD_NUMBER = createWordSource(VALUE_BY_WORD.keys())

/** Returns the value of a match of DIGIT_NUMBER or WORD_NUMBER. */
export function parseNumber(text) {
  // The inserted space makes "11/2", a mixed number that lost its space, 1½.
  return VALUE_BY_WORD.get(text) ?? readNumber(tokenize(text.replace(FRACTION_PATTERN, ' $&')), 0).value
}
