import {
  DASHES,
  MULTIPLICATION_SIGNS,
  readDimensions,
  readLengthUnit,
  readQuantity,
} from '../../domain/quantities/text/readAmount'
import { readNumber } from '../../domain/quantities/text/readNumber'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isAttached } from '../../domain/quantities/text/tokenize'
import { getUnit } from '../../domain/quantities/units'
import { PLACEHOLDER_UNITS, VAGUE_QUANTITY_WORDS } from './descriptorWords'
import { startsSharedList } from './sharedList'
import { assignRole, ROLES } from './tokenRoles'

// A number before these belongs to the name: "five spice", "2% milk", "half and half".
const NUMBERS_BY_NAME_WORD = new Map([
  ['%', /./],
  ['percent', /./],
  ['spice', /^(?:5|7|five|seven)$/],
  ['grain', /^(?:7|9|seven|nine)$/],
  ['up', /^(?:7|seven)$/],
  ['and', /^half$/],
  ['&', /^half$/],
])
const FLOUR_GRADE = '00'
const COUNT_SUFFIXES = new Set([...MULTIPLICATION_SIGNS, ...DASHES, ...PLACEHOLDER_UNITS])
// "2-14 oz cans" is a count and a size; "14-16 oz can" is a range.
const MIN_SIZE_TO_COUNT_RATIO = 3

function isCountWithPackageSize(tokens, range) {
  if (range.quantityMax < range.quantity * MIN_SIZE_TO_COUNT_RATIO) return false
  const sizeUnit = readUnit(tokens, DASHES.has(tokens[range.end]?.word) ? range.end + 1 : range.end)
  return sizeUnit !== null && getUnit(readUnit(tokens, sizeUnit.end)?.unit)?.isPackage === true
}

function readCountValue(tokens, start) {
  const range = readQuantity(tokens, start)
  if (!range) return null
  if (range.quantityMax !== null && isCountWithPackageSize(tokens, range)) {
    return { quantity: range.quantity, quantityMax: null, end: readNumber(tokens, start).end }
  }

  const isBetween = start > 0 && tokens[start - 1].word === 'between' && tokens[range.end]?.word === 'and'
  const maxNumber = isBetween ? readNumber(tokens, range.end + 1) : null
  if (maxNumber?.value > range.quantity) {
    tokens[start - 1].role = ROLES.amount
    return { quantity: range.quantity, quantityMax: maxNumber.value, end: maxNumber.end }
  }

  // "⅔ + ¼ cup".
  const addend = range.quantityMax === null && tokens[range.end]?.word === '+' && readNumber(tokens, range.end + 1)
  return addend ? { quantity: range.quantity + addend.value, quantityMax: null, end: addend.end } : range
}

function isCount(tokens, start, end) {
  if (end === tokens.length) return true
  const { word, isNumeric } = tokens[start]
  const nextWord = tokens[end].word
  if (word === FLOUR_GRADE || NUMBERS_BY_NAME_WORD.get(nextWord)?.test(word)) return false
  if (!isNumeric && VAGUE_QUANTITY_WORDS.has(nextWord)) return false
  // "9x13-inch" is an area, but "2 x 5cm pieces" starts with a count.
  if (MULTIPLICATION_SIGNS.has(nextWord)) return !(isAttached(tokens, end) && readDimensions(tokens, start))
  return !readLengthUnit(tokens, end)
}

/**
 * Claims the number or range at `start`, with the "x" or "units" after it. Returns `{ quantity, quantityMax, end }`, or
 * null when there is none or when it is a length or part of the name.
 */
export function readCount(tokens, start) {
  const count = readCountValue(tokens, start)
  if (!count || !isCount(tokens, start, count.end)) return null

  const end =
    COUNT_SUFFIXES.has(tokens[count.end]?.word) && !startsSharedList(tokens, count.end) ? count.end + 1 : count.end
  assignRole(tokens, start, end, ROLES.amount)
  return { quantity: count.quantity, quantityMax: count.quantityMax, end }
}
