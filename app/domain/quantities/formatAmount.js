import { formatQuantityRange } from './formatQuantity'
import { formatUnit } from './units'

/** Returns '300 g', '2–3 cloves', '4', or '' for an empty amount. A unit without a quantity is plural: 'sprigs'. */
export function formatAmount(amount) {
  const unitLabel = formatUnit(amount.unit, amount.quantityMax ?? amount.quantity ?? Infinity)
  return `${formatQuantityRange(amount)} ${unitLabel}`.trim()
}
