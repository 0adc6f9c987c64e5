import { readNumber } from '../../domain/quantities/text/readNumber'
import { tokenize } from '../../domain/quantities/text/tokenize'
import { getEnglishNumberWords } from '../../domain/quantities/text/vocabulary'
import { createWordSource } from './patterns'

const createNumberWordSource = (min, max) => createWordSource(getEnglishNumberWords(min, max).map(([word]) => word))

const FRACTION = '(?:[¼-¾⅐-⅞]|[1-7][/⁄][2-8](?!\\d))'
const FRACTION_PATTERN = new RegExp(`${FRACTION}$`)

// Digits can follow a letter directly ("2h20", "Serves4"), but a number word cannot.
export const NUMBER_START = '(?:(?=[\\d¼-¾⅐-⅞])(?<!\\d[.,/]?)|\\b(?=[a-z]))'
export const DIGIT_NUMBER = `(?:(?:\\d{1,2}(?: |-(?=\\d))?)??${FRACTION}|\\d{1,6}(?:[.,]\\d{1,3})?(?!\\d))`
export const WORD_NUMBER = `(?:${createNumberWordSource(20, 90)}(?:[ -]${createNumberWordSource(1, 9)})?|${createNumberWordSource(1, 19)})`

/** Returns the value of a match of DIGIT_NUMBER or WORD_NUMBER. */
export function parseNumber(text) {
  // The inserted space makes "11/2", a mixed number that lost its space, 1½.
  return readNumber(tokenize(text.replace(FRACTION_PATTERN, ' $&')), 0).value
}
