import { isDash, isMultiplicationSign, readDimensions, readQuantity } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isAttached } from '../../domain/quantities/text/tokenize'
import { APPROXIMATION_WORDS, PARTITIVE_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { getUnit, isMeasureUnit } from '../../domain/quantities/units'
import { PART_WORDS, PLACEHOLDER_UNITS, UNIT_MODIFIERS, VAGUE_QUANTITY_WORDS } from './descriptorWords'
import { readSecondAmounts, skipSize } from './readSecondAmounts'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

const MAX_PART_PREFIX_LENGTH = 8
const PREFIX_WORDS = new Set(['~', '.', ':', 'optional', 'up', 'to', 'at', 'least', 'just', 'over', 'under', 'plus'])
// A number before these belongs to the name: "five spice", "2% milk", "half and half".
const NUMBERED_NAME_PATTERN = /^(?:\d+ (?:%|percent|up$|grain$)|(?:5|7|five|seven) spice|half (?:and|&)|0{2,3} )/

const isUnitModifier = ({ word }) => SIZE_WORDS.has(word) || UNIT_MODIFIERS.has(word)

/** Returns the index after a prefix that names a part: "juice of", "finely grated zest of", "leaves from". */
function skipPartPrefix(tokens) {
  let hasPartWord = false
  for (let index = 0; index < Math.min(tokens.length, MAX_PART_PREFIX_LENGTH); index += 1) {
    const { word, isNumeric } = tokens[index]
    if (hasPartWord && (isNumeric || PARTITIVE_WORDS.has(word) || word === 'from')) {
      const amountIndex = skipWhile(tokens, isNumeric ? index : index + 1, token => APPROXIMATION_WORDS.has(token.word))
      if (!readQuantity(tokens, amountIndex)) return 0
      if (!isNumeric) tokens[index].role = ROLES.amount
      return amountIndex
    }
    if (isNumeric || word === ',') return 0
    hasPartWord ||= PART_WORDS.has(word)
  }
  return 0
}

/** Returns the index after the words that precede a quantity and belong to the note: "about", "scant", "juice of". */
function skipPrefix(tokens) {
  const isPrefix = ({ word }) => APPROXIMATION_WORDS.has(word) || PREFIX_WORDS.has(word) || SIZE_WORDS.has(word)
  const isArticleBeforePrefix = (token, index) =>
    token.word === 'a' && index + 1 < tokens.length && isPrefix(tokens[index + 1])
  const end = skipWhile(tokens, 0, (token, index) => isPrefix(token) || isArticleBeforePrefix(token, index))
  return end > 0 && readQuantity(tokens, end) ? end : skipPartPrefix(tokens)
}

function readCount(tokens, start) {
  const range = readQuantity(tokens, start)
  if (!range || readDimensions(tokens, start)) return null

  const nextWord = tokens[range.end]?.word ?? ''
  if (NUMBERED_NAME_PATTERN.test(`${tokens[start].word} ${nextWord}`)) return null
  if (VAGUE_QUANTITY_WORDS.has(nextWord) && tokens[start].word === 'a') return null

  const hasSuffix = isMultiplicationSign(tokens[range.end]) || PLACEHOLDER_UNITS.has(nextWord)
  const hasHyphen = isDash(tokens[range.end])
  const end = hasSuffix || hasHyphen ? range.end + 1 : range.end
  assignRole(tokens, start, end, ROLES.amount)
  return { quantity: range.quantity, quantityMax: range.quantityMax, end }
}

/** A unit word that no name follows is itself the name: "6 cloves", "4 ribs". */
function readUnitBeforeName(tokens, index) {
  const match = readUnit(tokens, index)
  if (!match) return null
  const nextWord = tokens[match.end]?.word
  const isFollowedByName = nextWord !== undefined && nextWord !== ','
  const isHyphenatedName = isDash(tokens[match.end]) && isAttached(tokens, match.end) && !isMeasureUnit(match.unit)
  return isMeasureUnit(match.unit) || getUnit(match.unit).isPackage || (isFollowedByName && !isHyphenatedName)
    ? match
    : null
}

/** Reads what follows a number: an optional size ("400g", "large") and an optional unit. */
function readCountedUnit(tokens, count) {
  const sizeStart = skipWhile(tokens, count.end, isUnitModifier)
  const sizeEnd = skipSize(tokens, sizeStart)
  const unitIndex = skipWhile(tokens, sizeEnd, isUnitModifier)
  const match = readUnitBeforeName(tokens, unitIndex)
  assignRole(tokens, sizeStart, sizeEnd, ROLES.pieceSize)
  if (match) assignRole(tokens, unitIndex, match.end, ROLES.amount)

  const end = match?.end ?? (sizeEnd > sizeStart ? sizeEnd : count.end)
  return { quantity: count.quantity, quantityMax: count.quantityMax, unit: match?.unit ?? null, end }
}

/** Reads a unit without a number. "Pinch of salt" is one pinch; "a few sprigs" has no quantity. */
function readUncountedUnit(tokens) {
  const isVagueWord = ({ word }) => VAGUE_QUANTITY_WORDS.has(word)
  const sizeStart = skipWhile(
    tokens,
    0,
    token => isUnitModifier(token) || isVagueWord(token) || token.word === 'a' || token.word === 'of',
  )
  const sizeEnd = skipSize(tokens, sizeStart)
  const unitIndex = skipWhile(tokens, sizeEnd, isUnitModifier)
  const match = readUnitBeforeName(tokens, unitIndex)
  assignRole(tokens, sizeStart, sizeEnd, ROLES.pieceSize)
  if (!match || !isUnitWithoutNumber(tokens, unitIndex, match))
    return { quantity: null, quantityMax: null, unit: null, end: sizeEnd > sizeStart ? sizeEnd : 0 }

  assignRole(tokens, unitIndex, match.end, ROLES.amount)
  const isPlural = tokens[unitIndex].word.endsWith('s') && match.unit !== 'glass'
  const isVague = isPlural || tokens.slice(0, unitIndex).some(isVagueWord)
  return { quantity: isVague ? null : 1, quantityMax: null, unit: match.unit, end: match.end }
}

// These also start names ("fillet steak", "rib eye", "pot barley"), as abbreviations do ("T-bone", "pound cake").
const NAME_STARTING_UNITS = new Set(['fillet', 'leaf', 'container', 'cube', 'strip', 'square', 'ball', 'bar', 'stalk'])

function isUnitWithoutNumber(tokens, unitIndex, match) {
  if (match.end === tokens.length) return false
  const isAmbiguous = isMeasureUnit(match.unit) || NAME_STARTING_UNITS.has(match.unit)
  return !isAmbiguous || PARTITIVE_WORDS.has(tokens[match.end].word) || (unitIndex > 0 && !isMeasureUnit(match.unit))
}

/**
 * Reads the amount that starts the line and claims its tokens. Returns `{ quantity, quantityMax, unit, end }`, where
 * `end` is the index from which the name is searched.
 */
export function readLeadingAmount(tokens) {
  const count = readCount(tokens, tokens[0]?.isNumeric ? 0 : skipPrefix(tokens))
  const firstAmount = count ? readCountedUnit(tokens, count) : readUncountedUnit(tokens)
  return firstAmount.unit ? readSecondAmounts(tokens, firstAmount) : firstAmount
}
