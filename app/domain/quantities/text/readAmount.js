import { convertQuantity } from '../units'
import { DOZEN, readNumber } from './readNumber'
import { readUnit, skipPeriod } from './readUnit'
import { isAttached } from './tokenize'
import { NUMBER_WORD_VALUES, RANGE_WORDS } from './vocabulary'

export const DASHES = new Set(['-', '–', '—', '−', '‐', '‑', '~'])
export const MULTIPLICATION_SIGNS = new Set(['x', '×', '*', 'by'])
const LENGTH_UNIT_PATTERN = /^(?:inch|inches|in|cm|mm|centimet(?:er|re)s?|millimet(?:er|re)s?|["”″])(?:-|$)/
const SPELLED_LENGTHS = new Set(['quarter', 'half', 'one', 'two', 'three', 'four', 'six'].map(word => `${word}-inch`))
const MAX_DIMENSION_COUNT = 3
// A larger number before "C" is a temperature.
const MAX_ABBREVIATED_CUP_COUNT = 16
const REMAINDER_UNITS = new Map([
  ['kg', 'g'],
  ['lb', 'oz'],
  ['pint', 'floz'],
])

export const startsWithNumber = token =>
  token !== undefined && (token.isNumeric || NUMBER_WORD_VALUES.has(token.word) || SPELLED_LENGTHS.has(token.word))

/** Returns the index after the range separator at `index` ("-", "to", "- to"), or `index` when there is none. */
export function skipRangeSeparator(tokens, index) {
  const wordIndex = DASHES.has(tokens[index]?.word) ? index + 1 : index
  if (!RANGE_WORDS.has(tokens[wordIndex]?.word)) return wordIndex
  return DASHES.has(tokens[wordIndex + 1]?.word) ? wordIndex + 2 : wordIndex + 1
}

/** Reads a number or an ascending range at `index`. Returns `{ quantity, quantityMax, end }` or null. */
export function readQuantity(tokens, index) {
  const number = readNumber(tokens, index)
  if (!number) return null

  const maxIndex = skipRangeSeparator(tokens, number.end)
  const maxNumber = maxIndex > number.end ? readNumber(tokens, maxIndex) : null
  if (!maxNumber || maxNumber.value < number.value)
    return { quantity: number.value, quantityMax: null, end: number.end }

  // In "2 to 3 dozen" both ends are dozens; in "6 to 1 dozen" only the upper end is.
  const sharesDozen = maxNumber.isDozen && !number.isDozen && number.value * DOZEN < maxNumber.value
  const quantity = sharesDozen ? number.value * DOZEN : number.value
  return { quantity, quantityMax: maxNumber.value > quantity ? maxNumber.value : null, end: maxNumber.end }
}

/** Reads a quantity and its optional unit. Returns `{ quantity, quantityMax, unit, isHyphenated, end }` or null. */
export function readSimpleAmount(tokens, index) {
  const range = readQuantity(tokens, index)
  if (!range) return null

  const hasHyphen =
    DASHES.has(tokens[range.end]?.word) && (isAttached(tokens, range.end) || isAttached(tokens, range.end + 1))
  const isTemperature = tokens[range.end]?.word === 'c' && range.quantity > MAX_ABBREVIATED_CUP_COUNT
  const unitMatch = isTemperature ? null : readUnit(tokens, hasHyphen ? range.end + 1 : range.end)
  return {
    quantity: range.quantity,
    quantityMax: range.quantityMax,
    unit: unitMatch?.unit ?? null,
    isHyphenated: hasHyphen && unitMatch !== null,
    end: unitMatch?.end ?? range.end,
  }
}

/** Returns true when `amount` continues `previousAmount` in a smaller unit: "1lb 2oz", "1 pint 6 fl oz". */
export function isRemainder(previousAmount, amount) {
  return previousAmount.quantityMax === null && REMAINDER_UNITS.get(previousAmount.unit) === amount?.unit
}

/** Like `readSimpleAmount`, but adds a remainder in a smaller unit: "1lb 2oz" is 1.125 lb. */
export function readAmount(tokens, index) {
  const amount = readSimpleAmount(tokens, index)
  const remainder = REMAINDER_UNITS.has(amount?.unit) ? readSimpleAmount(tokens, amount.end) : null
  if (!remainder || !isRemainder(amount, remainder)) return amount

  const quantity = amount.quantity + convertQuantity(remainder.quantity, remainder.unit, amount.unit)
  return { ...amount, quantity, end: remainder.end }
}

/** Reads the unit of a length at `start`, with the hyphen before it. Returns `{ end }` or null. */
export function readLengthUnit(tokens, start) {
  const index = DASHES.has(tokens[start]?.word) ? start + 1 : start
  return index < tokens.length && LENGTH_UNIT_PATTERN.test(tokens[index].word)
    ? { end: skipPeriod(tokens, index + 1) }
    : null
}

/** Reads a length or an area at `index`: "2-inch", "5cm", "9 x 13 inch". Returns `{ end }` or null. */
export function readDimensions(tokens, index) {
  if (SPELLED_LENGTHS.has(tokens[index]?.word)) return { end: index + 1 }

  let end = index
  for (let dimensionCount = 0; dimensionCount < MAX_DIMENSION_COUNT; dimensionCount += 1) {
    const range = readQuantity(tokens, end)
    if (!range) return null
    const lengthUnit = readLengthUnit(tokens, range.end)
    if (lengthUnit) return lengthUnit

    end = DASHES.has(tokens[range.end]?.word) ? range.end + 1 : range.end
    if (!MULTIPLICATION_SIGNS.has(tokens[end]?.word)) return null
    end += DASHES.has(tokens[end + 1]?.word) ? 2 : 1
  }
  return null
}
