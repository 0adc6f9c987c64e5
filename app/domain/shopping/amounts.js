// An amount is `{ quantity, unit, packageSize }`. An item without an amount has a null `quantity`.
import { removeFloatingPointError } from '../quantities/roundQuantity'
import { convertQuantity, getUnit, isMeasureUnit } from '../quantities/units'

const DIMENSION_ORDER = ['mass', 'volume', 'count']

export const NO_AMOUNT = { quantity: null, unit: null, packageSize: null }

export const hasAmount = amount => amount.quantity !== null

/** Returns the amount to buy: a range counts as its upper end, and a missing or zero quantity as no amount. */
export function createAmount({ quantity, quantityMax, unit }, packageSize = null) {
  const upperQuantity = quantityMax ?? quantity
  return upperQuantity > 0 ? { quantity: upperQuantity, unit: unit ?? null, packageSize } : NO_AMOUNT
}

/** Returns a key that is equal for amounts that can be summed. Spoons belong with cups, not with millilitres. */
export function getCompatibilityKey(amount) {
  if (!hasAmount(amount)) return 'none'
  if (!isMeasureUnit(amount.unit)) return `count:${amount.unit?.toLowerCase() ?? ''}:${amount.packageSize ?? ''}`

  const { dimension, system } = getUnit(amount.unit)
  return `${dimension}:${system ?? 'imperial'}`
}

/** Returns the sort rank of an amount: mass, volume, count, then no amount. */
export function getAmountRank(amount) {
  if (!hasAmount(amount)) return DIMENSION_ORDER.length
  return DIMENSION_ORDER.indexOf(getUnit(amount.unit)?.dimension ?? 'count')
}

/** Sums compatible `amounts` in the largest of their units, so that the result does not depend on their order. */
export function sumAmounts(amounts) {
  const [firstAmount] = amounts
  if (!hasAmount(firstAmount)) return NO_AMOUNT

  const isMeasure = isMeasureUnit(firstAmount.unit)
  const { unit } = amounts.reduce((largest, amount) =>
    isMeasure && getUnit(amount.unit).size > getUnit(largest.unit).size ? amount : largest,
  )
  const getQuantity = amount => (isMeasure ? convertQuantity(amount.quantity, amount.unit, unit) : amount.quantity)
  const quantity = amounts.reduce((sum, amount) => sum + getQuantity(amount), 0)
  return { quantity: removeFloatingPointError(quantity), unit, packageSize: firstAmount.packageSize }
}
