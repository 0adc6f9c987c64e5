import { removeFloatingPointError } from '../../domain/quantities/roundQuantity'
import {
  DASHES,
  isRemainder,
  readAmount,
  readDimensions,
  readSimpleAmount,
  skipRangeSeparator,
  startsWithNumber,
} from '../../domain/quantities/text/readAmount'
import { RANGE_WORDS } from '../../domain/quantities/text/vocabulary'
import { convertQuantity, getUnit, isMeasureUnit } from '../../domain/quantities/units'
import { assignRole, ROLES } from './tokenRoles'

const EQUIVALENT_SEPARATORS = new Set(['/', '|', '=', 'or'])
const ADJUSTMENT_WORDS = new Set(['plus', '+', 'and', '&', 'minus', 'less'])
const LINK_WORDS = new Set([...EQUIVALENT_SEPARATORS, ...ADJUSTMENT_WORDS])
const SECOND_AMOUNT_STARTS = new Set([...LINK_WORDS, ...DASHES, ...RANGE_WORDS])

/** Reads a mass, a volume or a length at `index`. Returns `{ end }` or null. */
function readMeasurement(tokens, index) {
  const amount = readAmount(tokens, index)
  return isMeasureUnit(amount?.unit) ? amount : readDimensions(tokens, index)
}

/** Returns the index after the equivalents that start at `start`: "/7oz/1 cup". */
function skipEquivalents(tokens, start) {
  let end = start
  while (EQUIVALENT_SEPARATORS.has(tokens[end]?.word)) {
    const amount = readAmount(tokens, end + 1)
    const equivalent = amount?.unit ? amount : readDimensions(tokens, end + 1)
    if (!equivalent) break
    end = equivalent.end
  }
  return end
}

/** Returns the index after the size of a package or piece at `start` ("400g/14oz", "2-inch"), or `start`. */
export function skipSize(tokens, start) {
  if (!startsWithNumber(tokens[start])) return start
  const measurement = readMeasurement(tokens, start)
  return measurement ? skipEquivalents(tokens, measurement.end) : start
}

/** Returns the upper end in the unit of `amount` when `nextAmount` closes a range ("800g - 1kg"), or null. */
function getRangeEnd(amount, nextAmount) {
  const unit = getUnit(amount.unit)
  const nextUnit = getUnit(nextAmount.unit)
  const isComparable =
    unit === nextUnit ||
    (isMeasureUnit(amount.unit) && unit.dimension === nextUnit.dimension && unit.system === nextUnit.system)
  if (!isComparable || amount.quantityMax !== null) return null

  const quantityMax = removeFloatingPointError(convertQuantity(nextAmount.quantity, nextAmount.unit, amount.unit))
  return quantityMax > amount.quantity ? quantityMax : null
}

/** Claims one further amount at `amount.end`, with the word that links it. Returns the extended amount or null. */
function readSecondAmount(tokens, amount, isFirst) {
  const start = amount.end
  const rangeIndex = skipRangeSeparator(tokens, start)
  const index = LINK_WORDS.has(tokens[start]?.word) ? start + 1 : rangeIndex
  const nextAmount = index > start || tokens[index]?.isNumeric ? readSimpleAmount(tokens, index) : null
  if (!nextAmount?.unit) return null

  const quantityMax = rangeIndex > start ? getRangeEnd(amount, nextAmount) : null
  const isAdded = isFirst && index === start && isRemainder(amount, nextAmount)
  const noteRole = isAdded ? ROLES.addedAmount : ROLES.secondAmount
  assignRole(tokens, start, nextAmount.end, quantityMax === null ? noteRole : ROLES.amount)
  const { quantity, unit } = amount
  return { quantity, quantityMax: quantityMax ?? amount.quantityMax, unit, end: nextAmount.end }
}

/**
 * Extends `firstAmount` over the amounts that follow its unit: "200g/7oz", "1 cup plus 2 tbsp", "1lb 2oz". The first
 * amount wins and the others join the note, except the upper end of a range.
 */
export function readSecondAmounts(tokens, firstAmount) {
  if (!SECOND_AMOUNT_STARTS.has(tokens[firstAmount.end]?.word) && !tokens[firstAmount.end]?.isNumeric)
    return firstAmount

  let amount = firstAmount
  for (;;) {
    const extendedAmount = readSecondAmount(tokens, amount, amount === firstAmount)
    if (!extendedAmount) return amount
    amount = extendedAmount
  }
}
