import { FRACTION_VALUES } from '../fractions'
import { isMeasureUnit } from '../units'
import { readUnit } from './readUnit'
import { isAttached } from './tokenize'
import { NUMBER_WORD_VALUES } from './vocabulary'

export const DOZEN = 12

const MAX_NUMBER_LENGTH = 24
const INTEGER_PATTERN = /^\d+$/
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/
const SLASHES = new Set(['/', '⁄', '∕', '\\'])
const ORDINAL_SUFFIXES = new Set(['th', 'ths', 'rd', 'rds'])
const THOUSANDFOLD_UNITS = new Set(['g', 'ml', 'mg'])
const MIXED_NUMBER_JOINERS = new Set(['and', '&', '+', '-', 'et', 'e', 'y'])
export const ARTICLES = new Set(['a', 'an'])
const DOZEN_WORDS = new Set(['dozen', 'doz', 'douzaine', 'docena', 'dutzend', 'duzia'])
const CONTINUATION_WORDS = new Set([...MIXED_NUMBER_JOINERS, ...ARTICLES, ...DOZEN_WORDS, 'of'])
// Words that multiply the number word before them.
const FACTORS_BY_WORD = new Map([
  ['thirds', 1 / 3],
  ['quarters', 1 / 4],
  ['hundred', 100],
])

const isInteger = token => token !== undefined && token.isNumeric && INTEGER_PATTERN.test(token.word)

/** "1,250" and "1.250" are thousands of grams or millilitres, and decimals of larger units. */
function isThousandsSeparator(digits, unitId) {
  return isMeasureUnit(unitId) ? THOUSANDFOLD_UNITS.has(unitId) : digits.includes(',')
}

function parseDigits(tokens, index) {
  const digits = tokens[index].word
  if (digits.length > MAX_NUMBER_LENGTH) return NaN
  if (digits.length === 1 || isInteger(tokens[index])) return Number(digits)

  const isAmbiguous = AMBIGUOUS_SEPARATOR_PATTERN.test(digits)
  const isDecimal = isAmbiguous && !isThousandsSeparator(digits, readUnit(tokens, index + 1)?.unit)
  const groups = isDecimal ? null : GROUPED_NUMBER_PATTERN.exec(digits)
  return Number(groups ? `${groups[1].replace(/[.,]/g, '')}.${groups[3] ?? 0}` : digits.replace(',', '.'))
}

function readNumeral(tokens, index) {
  const glyphValue = FRACTION_VALUES.get(tokens[index].word)
  if (glyphValue) return { value: glyphValue, end: index + 1, isFraction: true }

  const isFraction = SLASHES.has(tokens[index + 1]?.word) && isInteger(tokens[index]) && isInteger(tokens[index + 2])
  const value = parseDigits(tokens, index) / (isFraction ? parseDigits(tokens, index + 2) : 1)
  if (!Number.isFinite(value)) return null
  if (!isFraction) return { value, end: index + 1, isFraction }

  // "1/4th cup".
  return { value, end: ORDINAL_SUFFIXES.has(tokens[index + 3]?.word) ? index + 4 : index + 3, isFraction }
}

/** Returns the factor that `nextWord` applies to `value` ("a half", "three quarters", "two hundred"), or 0. */
function getFactor(value, nextWord) {
  const nextValue = NUMBER_WORD_VALUES.get(nextWord)
  return FACTORS_BY_WORD.get(nextWord) ?? (value === 1 && nextValue < 1 ? nextValue : 0)
}

function readNumberWord(tokens, index) {
  const { word } = tokens[index]
  const value = NUMBER_WORD_VALUES.get(word)
  if (value === undefined) return null

  const nextWord = tokens[index + 1]?.word
  const twoWordValue = NUMBER_WORD_VALUES.get(`${word}-${nextWord}`) ?? value * getFactor(value, nextWord)
  if (twoWordValue) return { value: twoWordValue, end: index + 2, isFraction: twoWordValue < 1 }
  return { value, end: index + 1, isFraction: value < 1 }
}

function readSimpleNumber(tokens, index) {
  if (index >= tokens.length) return null
  return tokens[index].isNumeric ? readNumeral(tokens, index) : readNumberWord(tokens, index)
}

/** Extends the whole number at `index` with its fraction: "1 1/2", "1-1/2", "one and a half". */
function addFraction(tokens, index, number) {
  if (number.isFraction || !Number.isInteger(number.value)) return number

  const hasJoiner = MIXED_NUMBER_JOINERS.has(tokens[number.end]?.word)
  const fractionIndex = hasJoiner ? number.end + 1 : number.end
  // In "2 half chickens" the fraction is part of the name.
  if (!hasJoiner && !(tokens[index].isNumeric && tokens[fractionIndex]?.isNumeric)) return number

  const fraction = readSimpleNumber(tokens, fractionIndex)
  if (!fraction?.isFraction || fraction.value >= 1) return number
  return { value: number.value + fraction.value, end: fraction.end, isFraction: true }
}

/** Skips the article that follows a fraction: "half a lemon", "¼ of an onion". */
function skipArticle(tokens, index) {
  const articleIndex = tokens[index]?.word === 'of' ? index + 1 : index
  return ARTICLES.has(tokens[articleIndex]?.word) && !isAttached(tokens, articleIndex) ? articleIndex + 1 : index
}

/** Reads a number in digits or words at `index`. Returns `{ value, end }`, where `end` is the next index, or null. */
export function readNumber(tokens, index) {
  const simpleNumber = readSimpleNumber(tokens, index)
  const nextToken = simpleNumber && tokens[simpleNumber.end]
  if (!nextToken || !(nextToken.isNumeric || CONTINUATION_WORDS.has(nextToken.word))) return simpleNumber

  const number = addFraction(tokens, index, simpleNumber)
  const end = number.value < 1 && number.isFraction ? skipArticle(tokens, number.end) : number.end
  const isDozen = DOZEN_WORDS.has(tokens[end]?.word)
  return isDozen ? { value: number.value * DOZEN, end: end + 1, isDozen } : { value: number.value, end, isDozen }
}
