import { readQuantity } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { PARTITIVE_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { isMeasureUnit } from '../../domain/quantities/units'
import {
  DEGREE_WORDS,
  MEAT_CUT_WORDS,
  PREPARATION_WORDS,
  PRODUCT_PHRASES,
  UNIT_MODIFIERS,
  VAGUE_QUANTITY_WORDS,
} from './descriptorWords'
import { readCount } from './readCount'
import { readSecondAmounts, skipSize } from './readSecondAmounts'
import { skipQuantityPrefix } from './skipQuantityPrefix'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

// Without a name after them, these are the ingredient: "6 cloves", "4 ribs".
const EDIBLE_UNITS = new Set(['clove', 'stalk', 'fillet', 'leaf', 'wedge', 'ear'])
// Without a number before them, these start a name: "leaf gelatine", "pot barley", "square noodles".
const NAME_STARTING_UNITS = new Set(['leaf', 'container', 'cube', 'square', 'ball', 'bar', 'fillet', 'glass', 'stick'])
const WORDS_BEFORE_UNIT = new Set([...SIZE_WORDS, ...UNIT_MODIFIERS, ...DEGREE_WORDS, ...PREPARATION_WORDS])

const isUnitModifier = token => WORDS_BEFORE_UNIT.has(token.word)

function isPartOfName(tokens, unitIndex, match) {
  const nextWord = tokens[match.end]?.word ?? ','
  if (nextWord === ',') return EDIBLE_UNITS.has(match.unit)
  const { word } = tokens[unitIndex]
  if (word === 't' && nextWord === 'bone') return true
  return MEAT_CUT_WORDS.has(nextWord) && !isMeasureUnit(match.unit) && !word.endsWith('s')
}

function readUnitBeforeName(tokens, index) {
  const match = readUnit(tokens, index)
  return match && !isPartOfName(tokens, index, match) ? match : null
}

/** Reads an optional size ("400g", "large") and an optional unit. Claims the size, but not the unit. */
function readSizeAndUnit(tokens, start) {
  const sizeStart = skipWhile(tokens, start, isUnitModifier)
  const sizeEnd = skipSize(tokens, sizeStart)
  if (sizeEnd === sizeStart)
    return { unitMatch: readUnitBeforeName(tokens, sizeEnd), unitIndex: sizeEnd, endWithoutUnit: start }

  assignRole(tokens, sizeStart, sizeEnd, ROLES.pieceSize)
  const unitIndex = skipWhile(tokens, sizeEnd, isUnitModifier)
  return { unitMatch: readUnitBeforeName(tokens, unitIndex), unitIndex, endWithoutUnit: sizeEnd }
}

/** Returns the index after an alternative count ("6 large or 8 medium", "2 or more"), or `start`. */
function skipAlternativeCount(tokens, start) {
  const index = skipWhile(tokens, start, isUnitModifier)
  if (tokens[index]?.word !== 'or') return start
  const nextWord = tokens[index + 1]?.word
  return nextWord === 'more' || nextWord === 'so' ? index + 2 : (readQuantity(tokens, index + 1)?.end ?? start)
}

function readCountedAmount(tokens, { quantity, quantityMax, end }) {
  const adjacentMatch = readUnitBeforeName(tokens, end)
  const { unitMatch, unitIndex, endWithoutUnit } = adjacentMatch
    ? { unitMatch: adjacentMatch, unitIndex: end, endWithoutUnit: end }
    : readSizeAndUnit(tokens, skipAlternativeCount(tokens, end))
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
