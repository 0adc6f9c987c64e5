import { formatQuantityInput } from '../../domain/quantities/formatQuantity'
import { formatUnit } from '../../domain/quantities/units'
import { createAmount } from '../../domain/shopping/amounts'
import { toReadableUnit } from '../../domain/shopping/formatShoppingAmount'
import { parseQuantity } from '../../parsing/ingredient/parseQuantity'
import { parseUnit } from '../../parsing/ingredient/parseUnit'

const QUANTITY_WITH_UNIT_PATTERN = /^([^a-z]+)([a-z].*)$/i

/** Returns the texts `{ quantity, unit }` that edit `amount`. */
export function createAmountInputs(amount) {
  const { quantity, unit } = toReadableUnit(amount)
  return { quantity: formatQuantityInput({ quantity }), unit: formatUnit(unit, quantity) }
}

/** A known unit typed with the quantity, as in "500g", replaces the text of the unit field. */
function separateUnit(inputs) {
  const [, quantity, unit] = QUANTITY_WITH_UNIT_PATTERN.exec(inputs.quantity) ?? []
  return unit && parseUnit(unit) ? { quantity, unit } : inputs
}

/** Returns `{ amount }` or `{ error }`. A blank quantity is no amount. The package size stays while the unit does. */
export function parseAmountInputs(typedInputs, previousAmount) {
  const inputs = separateUnit(typedInputs)
  const range = parseQuantity(inputs.quantity)
  if (!range || (range.quantityMax ?? range.quantity) === 0) return { error: 'Enter an amount like 2, 1½ or 0.5' }

  const unit = parseUnit(inputs.unit) ?? (inputs.unit.trim() || null)
  return { amount: createAmount({ ...range, unit }, unit === previousAmount.unit ? previousAmount.packageSize : null) }
}
