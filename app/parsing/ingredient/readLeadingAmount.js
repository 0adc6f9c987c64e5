import { isDash, isMultiplicationSign, readDimensions, readQuantity } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { PARTITIVE_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { isMeasureUnit } from '../../domain/quantities/units'
import {
  DEGREE_WORDS,
  MEAT_CUT_WORDS,
  PLACEHOLDER_UNITS,
  PREPARATION_WORDS,
  PRODUCT_PHRASES,
  UNIT_MODIFIERS,
  VAGUE_QUANTITY_WORDS,
} from './descriptorWords'
import { readSecondAmounts, skipSize } from './readSecondAmounts'
import { skipQuantityPrefix } from './skipQuantityPrefix'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

// These numbers belong to the name: "five spice", "2% milk", "half and half", "00 flour".
const NUMBERED_NAME_PATTERN = /^(?:\S+ (?:%|percent$)|(?:5|7|five|seven) (?:spice|up|grain)$|half (?:and|&)$|0{2,3} )/
// Without a name after them, these are the ingredient: "6 cloves", "4 ribs".
const EDIBLE_UNITS = new Set(['clove', 'stalk', 'fillet', 'leaf', 'wedge', 'ear'])
// Without a number before them, these start a name: "leaf gelatine", "pot barley", "square noodles".
const NAME_STARTING_UNITS = new Set(['leaf', 'container', 'cube', 'square', 'ball', 'bar', 'fillet', 'glass', 'stick'])

const isUnitModifier = ({ word }) =>
  SIZE_WORDS.has(word) || UNIT_MODIFIERS.has(word) || DEGREE_WORDS.has(word) || PREPARATION_WORDS.has(word)

/** Claims the number or range at `start`, with the "x" or "units" after it. Returns it, or null. */
function readCount(tokens, start) {
  const range = readQuantity(tokens, start)
  if (!range) return null

  const nextToken = tokens[range.end]
  const nextWord = nextToken?.word ?? ''
  const isVague = !tokens[start].isNumeric && VAGUE_QUANTITY_WORDS.has(nextWord)
  const isName = NUMBERED_NAME_PATTERN.test(`${tokens[start].word} ${nextWord}`)
  // In "2 x 5cm pieces" the first number is a count, not a width.
  const isLength = !isMultiplicationSign(nextToken) && readDimensions(tokens, start)
  if (isVague || isName || isLength) return null

  const hasSuffix = isMultiplicationSign(nextToken) || isDash(nextToken) || PLACEHOLDER_UNITS.has(nextWord)
  const end = hasSuffix ? range.end + 1 : range.end
  assignRole(tokens, start, end, ROLES.amount)
  return { quantity: range.quantity, quantityMax: range.quantityMax, end }
}

function isPartOfName(tokens, unitIndex, match) {
  const nextWord = tokens[match.end]?.word ?? ','
  if (nextWord === ',') return EDIBLE_UNITS.has(match.unit)
  const { word } = tokens[unitIndex]
  if (word === 't' && nextWord === 'bone') return true
  return !isMeasureUnit(match.unit) && !word.endsWith('s') && MEAT_CUT_WORDS.has(nextWord)
}

/** Reads an optional size ("400g", "large") and an optional unit. Claims the size, but not the unit. */
function readSizeAndUnit(tokens, start) {
  const sizeStart = skipWhile(tokens, start, isUnitModifier)
  const sizeEnd = skipSize(tokens, sizeStart)
  assignRole(tokens, sizeStart, sizeEnd, ROLES.pieceSize)

  const hasSize = sizeEnd > sizeStart
  const unitIndex = hasSize ? skipWhile(tokens, sizeEnd, isUnitModifier) : sizeEnd
  const match = readUnit(tokens, unitIndex)
  const unitMatch = match && !isPartOfName(tokens, unitIndex, match) ? match : null
  return { unitMatch, unitIndex, endWithoutUnit: hasSize ? sizeEnd : start }
}

function readCountedAmount(tokens, { quantity, quantityMax, end }) {
  const { unitMatch, unitIndex, endWithoutUnit } = readSizeAndUnit(tokens, end)
  if (!unitMatch) return { quantity, quantityMax, unit: null, end: endWithoutUnit }

  assignRole(tokens, unitIndex, unitMatch.end, ROLES.amount)
  return { quantity, quantityMax, unit: unitMatch.unit, end: unitMatch.end }
}

/** Returns the index after "a few", "some" or "a drizzle of" at the start of the line, or 0. */
function skipVagueQuantity(tokens) {
  const index = tokens[0] && !tokens[0].isNumeric && readQuantity(tokens, 0)?.quantity === 1 ? 1 : 0
  const word = tokens[index]?.word
  const isVague = VAGUE_QUANTITY_WORDS.has(word) && !PRODUCT_PHRASES.has(`${word} ${tokens[index + 1]?.word}`)
  return isVague && index + 1 < tokens.length ? index + 1 : 0
}

/** Reads a unit without a number. "Pinch of salt" is one pinch; "a few sprigs" has no quantity. */
function readUncountedAmount(tokens) {
  const vagueEnd = skipVagueQuantity(tokens)
  const start = vagueEnd > 0 && tokens[vagueEnd].word === 'of' ? vagueEnd + 1 : vagueEnd
  const { unitMatch, unitIndex, endWithoutUnit } = readSizeAndUnit(tokens, start)
  const nextWord = unitMatch && tokens[unitMatch.end]?.word
  const mayStartName = unitIndex === 0 && (isMeasureUnit(unitMatch?.unit) || NAME_STARTING_UNITS.has(unitMatch?.unit))
  if (!nextWord || (mayStartName && !PARTITIVE_WORDS.has(nextWord))) {
    return { quantity: null, quantityMax: null, unit: null, end: endWithoutUnit }
  }

  assignRole(tokens, unitIndex, unitMatch.end, ROLES.amount)
  const isPlural = /[^s]s$/.test(tokens[unitIndex].word)
  return { quantity: vagueEnd > 0 || isPlural ? null : 1, quantityMax: null, unit: unitMatch.unit, end: unitMatch.end }
}

/**
 * Claims the amount that starts the line. Returns `{ quantity, quantityMax, unit, end }`, where `end` is the index from
 * which the name is searched.
 */
export function readLeadingAmount(tokens) {
  const count = readCount(tokens, skipQuantityPrefix(tokens))
  const amount = count ? readCountedAmount(tokens, count) : readUncountedAmount(tokens)
  return amount.unit && amount.quantity !== null ? readSecondAmounts(tokens, amount) : amount
}
