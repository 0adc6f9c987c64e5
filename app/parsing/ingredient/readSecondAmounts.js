import {
  readAmount,
  readDimensions,
  readSimpleAmount,
  skipRangeSeparator,
} from '../../domain/quantities/text/readAmount'
import { isMeasureUnit } from '../../domain/quantities/units'
import { assignRole, ROLES } from './tokenRoles'

const EQUIVALENT_SEPARATORS = new Set(['/', '|', '=', 'or'])
const ADJUSTMENT_WORDS = new Set(['plus', '+', 'and', '&', 'minus', 'less'])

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
  const measurement = readMeasurement(tokens, start)
  return measurement ? skipEquivalents(tokens, measurement.end) : start
}

/** Reads the ounces of "1lb 2oz" or the "plus 2 tbsp" of "1 cup plus 2 tbsp". Returns the next index. */
function readAdjustment(tokens, start) {
  const hasAdjustmentWord = ADJUSTMENT_WORDS.has(tokens[start]?.word)
  const amount = readSimpleAmount(tokens, hasAdjustmentWord ? start + 1 : start)
  if (!amount?.unit || !(hasAdjustmentWord || tokens[start].isNumeric)) return start

  const previousUnit = tokens[start - 1].word
  const isOuncesAfterPounds = !hasAdjustmentWord && amount.unit === 'oz' && /^(?:lb|pound)/.test(previousUnit)
  assignRole(tokens, start, amount.end, isOuncesAfterPounds ? ROLES.addedAmount : ROLES.secondAmount)
  return amount.end
}

function readEquivalents(tokens, start) {
  const end = skipEquivalents(tokens, start)
  assignRole(tokens, start, end, ROLES.secondAmount)
  return end
}

/** Reads the upper end of a range that repeats its unit: "250g - 400g". */
function readRepeatedUnitRange(tokens, start, amount) {
  const maxIndex = skipRangeSeparator(tokens, start)
  const maxAmount = maxIndex > start ? readSimpleAmount(tokens, maxIndex) : null
  if (!maxAmount?.unit) return null

  const isRange = maxAmount.unit === amount.unit && maxAmount.quantity > amount.quantity
  assignRole(tokens, start, maxAmount.end, isRange ? ROLES.amount : ROLES.secondAmount)
  return { quantityMax: isRange ? maxAmount.quantity : amount.quantityMax, end: maxAmount.end }
}

/** Extends `amount` over the amounts that directly follow its unit. The first amount wins; the others join the note. */
export function readSecondAmounts(tokens, amount) {
  const adjacentRange = readRepeatedUnitRange(tokens, amount.end, amount)
  const end = readEquivalents(tokens, readAdjustment(tokens, adjacentRange?.end ?? amount.end))
  const range = adjacentRange || end === amount.end ? null : readRepeatedUnitRange(tokens, end, amount)
  return {
    quantity: amount.quantity,
    quantityMax: (adjacentRange ?? range ?? amount).quantityMax,
    unit: amount.unit,
    end: range ? readEquivalents(tokens, range.end) : end,
  }
}
