import { findFraction, isDecimalUnit } from './fractions'
import { removeFloatingPointError, roundToSignificantFigures } from './roundQuantity'

const EXACT_TOLERANCE = 1e-9
// Reads 0.33, 0.66 and 0.13 as the fractions that they abbreviate.
const ABBREVIATED_FRACTION_TOLERANCE = 0.011
const MAX_EXACT_DECIMAL_COUNT = 4
const REPEATING_DECIMAL_COUNT = 2
const MAX_INPUT_DENOMINATOR = 64

const isShortDecimal = quantity =>
  Number(quantity.toFixed(MAX_EXACT_DECIMAL_COUNT)) === removeFloatingPointError(quantity)

/** Returns the digits of `quantity`, without the exponent that `String` uses below 1e-6. */
function formatDecimal(quantity) {
  const [mantissa, exponent] = String(quantity).split('e-')
  return exponent ? `0.${'0'.repeat(exponent - 1)}${mantissa.replace('.', '')}` : mantissa
}

function formatQuantity(quantity, unitId) {
  const tolerance = isDecimalUnit(unitId) ? EXACT_TOLERANCE : ABBREVIATED_FRACTION_TOLERANCE
  const fraction = findFraction(quantity, unitId, tolerance)
  if (fraction) return fraction.text
  if (isShortDecimal(quantity)) return formatDecimal(removeFloatingPointError(quantity))
  return formatDecimal(
    quantity < 1 ? roundToSignificantFigures(quantity) : Number(quantity.toFixed(REPEATING_DECIMAL_COUNT)),
  )
}

/** Returns a value such as 1/6 as '1/6', or null when no small denominator represents `quantity`. */
function formatRatio(quantity) {
  const wholePart = Math.floor(quantity)
  for (let denominator = 2; denominator <= MAX_INPUT_DENOMINATOR; denominator += 1) {
    const numerator = Math.round((quantity - wholePart) * denominator)
    const isExact = Math.abs(wholePart + numerator / denominator - quantity) < EXACT_TOLERANCE
    if (isExact && numerator % denominator > 0) return `${wholePart || ''} ${numerator}/${denominator}`.trim()
  }
  return null
}

function formatLosslessQuantity(quantity) {
  const fraction = findFraction(quantity, null, EXACT_TOLERANCE)
  if (fraction) return fraction.text
  const ratio = isShortDecimal(quantity) ? null : formatRatio(quantity)
  return ratio ?? formatDecimal(removeFloatingPointError(quantity))
}

function joinRange(quantities, formatValue, separator) {
  const texts = quantities.filter(quantity => typeof quantity === 'number').map(formatValue)
  return [...new Set(texts)].join(separator)
}

/** Returns the quantity or range for display, without its unit: '1½', '2–3', or '' when there is none. */
export function formatQuantityRange({ quantity, quantityMax, unit }) {
  return joinRange([quantity, quantityMax], value => formatQuantity(value, unit), '–')
}

/** Returns the text of the editor's quantity field, which `parseQuantity` reads back to the same values. */
export function formatQuantityInput({ quantity, quantityMax }) {
  // A hyphen alone would turn the range from 0 to ½ into a mixed number.
  const separator = quantityMax < 1 && quantity === 0 ? ' to ' : '-'
  return joinRange([quantity, quantityMax], formatLosslessQuantity, separator)
}
