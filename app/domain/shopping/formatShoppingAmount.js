import { formatAmount } from '../quantities/formatAmount'
import { findFraction, isDecimalUnit } from '../quantities/fractions'
import { removeFloatingPointError } from '../quantities/roundQuantity'
import { convertQuantity, isMeasureUnit, isSpoonOrCup } from '../quantities/units'
import { hasAmount } from './amounts'

const TOLERANCE = 1e-6
const QUARTER = 0.25
const MAX_DECIMAL_COUNT = 2
// "4 tsp" reads better than "1 tbsp + 1 tsp".
const MIN_SPLIT_QUANTITIES = { tbsp: 2 }
// In teaspoons, largest first: whole tablespoons from 1 cup, half teaspoons from 2 tbsp, eighths from ⅛ tsp.
const MEASURING_STEPS = [
  { minTeaspoons: 48, step: 3 },
  { minTeaspoons: 6, step: 0.5 },
  { minTeaspoons: 0.125, step: 0.125 },
]
// 0.67 cup is ⅔ cup.
const WRITTEN_FRACTION_TOLERANCE = 0.005

// Spoons never grow into cups, which a metric cook does not use.
const LARGER_UNITS = { mg: 'g', g: 'kg', ml: 'l', cl: 'l', dl: 'l', tsp: 'tbsp', oz: 'lb' }
const SMALLER_UNITS = { kg: 'g', l: 'ml', lb: 'oz', tbsp: 'tsp', cup: 'tbsp', floz: 'tbsp', pint: 'cup', quart: 'cup' }

const roundDown = (quantity, step) => Math.floor(quantity / step + TOLERANCE) * step
const roundUp = (quantity, step) => Math.ceil(quantity / step - TOLERANCE) * step
const isMultiple = (quantity, step) => quantity - roundDown(quantity, step) < TOLERANCE
const isKitchenNumber = ({ quantity, unit }) =>
  isMultiple(quantity, 1) || findFraction(quantity, unit, TOLERANCE) !== null
const isWrittenFraction = ({ quantity, unit }) => findFraction(quantity, unit, WRITTEN_FRACTION_TOLERANCE) !== null
const convertTo = ({ quantity, unit }, unitId) => ({ quantity: convertQuantity(quantity, unit, unitId), unit: unitId })

/** Returns `amount` in its most readable unit: 1200 g as 1.2 kg, 0.8 l as 800 ml, 6 tsp as 2 tbsp. */
export function toReadableUnit(amount) {
  if (!hasAmount(amount) || !isMeasureUnit(amount.unit)) return amount

  const isDecimal = isDecimalUnit(amount.unit)
  const largerAmount = LARGER_UNITS[amount.unit] && convertTo(amount, LARGER_UNITS[amount.unit])
  if (largerAmount?.quantity >= 1 && (isDecimal || isMultiple(largerAmount.quantity, QUARTER))) return largerAmount

  const smallerUnit = SMALLER_UNITS[amount.unit]
  return isDecimal && smallerUnit && amount.quantity < 1 ? convertTo(amount, smallerUnit) : amount
}

/** Rounds spoons and cups up to an amount that can be measured: 2.96 cups to 3 cups. */
function roundUpToMeasure(amount) {
  if (!isSpoonOrCup(amount.unit) || isWrittenFraction(amount)) return amount

  const teaspoons = convertTo(amount, 'tsp').quantity
  const step = MEASURING_STEPS.find(({ minTeaspoons }) => teaspoons >= minTeaspoons)?.step
  if (!step) return amount
  const quantity = convertQuantity(roundUp(teaspoons, step), 'tsp', amount.unit)
  return { quantity: removeFloatingPointError(quantity), unit: amount.unit }
}

/** Splits an amount that no measure holds exactly into two that do: 2.0625 cups are 2 cups and 1 tbsp. */
function splitMeasure(amount) {
  const { quantity, unit } = amount
  const isMeasurable = unit === 'tbsp' ? isMultiple(quantity, QUARTER) : isKitchenNumber(amount)
  if (isMeasurable || isDecimalUnit(unit) || !SMALLER_UNITS[unit]) return [amount]

  const mainQuantity =
    quantity < (MIN_SPLIT_QUANTITIES[unit] ?? 1) ? 0 : roundDown(quantity, unit === 'cup' ? QUARTER : 1)
  const remainder = convertTo({ quantity: quantity - mainQuantity, unit }, SMALLER_UNITS[unit])
  if (mainQuantity === 0 && (isKitchenNumber(remainder) || (unit === 'cup' && !isWrittenFraction(amount))))
    return splitMeasure(remainder)
  if (isKitchenNumber(remainder)) return [{ quantity: mainQuantity, unit }, remainder]
  return [quantity > 1 ? { quantity: Number(quantity.toFixed(MAX_DECIMAL_COUNT)), unit } : amount]
}

/** Returns '1.2 kg', '2 cups + 1 tbsp', '2 cans (400 g)', or '' when there is no amount. */
export function formatShoppingAmount(amount) {
  if (!hasAmount(amount)) return ''
  if (isMeasureUnit(amount.unit))
    return splitMeasure(toReadableUnit(roundUpToMeasure(amount)))
      .map(formatAmount)
      .join(' + ')
  return amount.packageSize ? `${formatAmount(amount)} (${amount.packageSize})` : formatAmount(amount)
}
