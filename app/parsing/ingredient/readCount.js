import {
  isDash,
  isMultiplicationSign,
  readDimensions,
  readLengthUnit,
  readQuantity,
} from '../../domain/quantities/text/readAmount'
import { readNumber } from '../../domain/quantities/text/readNumber'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isAttached } from '../../domain/quantities/text/tokenize'
import { getUnit } from '../../domain/quantities/units'
import { PLACEHOLDER_UNITS, VAGUE_QUANTITY_WORDS } from './descriptorWords'
import { assignRole, ROLES } from './tokenRoles'

// These numbers belong to the name: "five spice", "2% milk", "half and half", "00 flour".
const NUMBERED_NAME_PATTERN = /^(?:\S+ (?:%|percent$)|(?:5|7|five|seven) (?:spice|up|grain)$|half (?:and|&)$|0{2,3} )/
// "2-14 oz cans" is a count and a size; "14-16 oz can" is a range.
const MIN_SIZE_TO_COUNT_RATIO = 3

function isCountWithPackageSize(tokens, range) {
  if (range.quantityMax === null || range.quantityMax < range.quantity * MIN_SIZE_TO_COUNT_RATIO) return false
  const sizeUnit = readUnit(tokens, isDash(tokens[range.end]) ? range.end + 1 : range.end)
  return sizeUnit !== null && getUnit(readUnit(tokens, sizeUnit.end)?.unit)?.isPackage === true
}

function readCountValue(tokens, start) {
  const range = readQuantity(tokens, start)
  if (!range) return null
  if (isCountWithPackageSize(tokens, range)) {
    return { quantity: range.quantity, quantityMax: null, end: readNumber(tokens, start).end }
  }

  // "⅔ + ¼ cup".
  const addend = range.quantityMax === null && tokens[range.end]?.word === '+' && readNumber(tokens, range.end + 1)
  return addend ? { quantity: range.quantity + addend.value, quantityMax: null, end: addend.end } : range
}

/**
 * Claims the number or range at `start`, with the "x" or "units" after it. Returns `{ quantity, quantityMax, end }`, or
 * null when there is none or when it is a length or part of the name.
 */
export function readCount(tokens, start) {
  const count = readCountValue(tokens, start)
  if (!count) return null

  const nextToken = tokens[count.end]
  const nextWord = nextToken?.word ?? ''
  const isVague = !tokens[start].isNumeric && VAGUE_QUANTITY_WORDS.has(nextWord)
  const isName = NUMBERED_NAME_PATTERN.test(`${tokens[start].word} ${nextWord}`)
  // "9x13-inch" is an area, but "2 x 5cm pieces" starts with a count.
  const isArea = isMultiplicationSign(nextToken) && isAttached(tokens, count.end) && readDimensions(tokens, start)
  if (isVague || isName || isArea || readLengthUnit(tokens, count.end)) return null

  const hasSuffix = isMultiplicationSign(nextToken) || isDash(nextToken) || PLACEHOLDER_UNITS.has(nextWord)
  const end = hasSuffix ? count.end + 1 : count.end
  assignRole(tokens, start, end, ROLES.amount)
  return { quantity: count.quantity, quantityMax: count.quantityMax, end }
}
