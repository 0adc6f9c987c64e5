import { findFraction } from './fractions'

const SIGNIFICANT_FIGURE_COUNT = 2
const NOISE_FREE_FIGURE_COUNT = 12

// From 10 upwards, both significant figures are in the whole part.
export const MAX_FRACTION_QUANTITY = 10
const MAX_FRACTION_DISTANCE = 0.04
const MAX_FRACTION_RELATIVE_DISTANCE = 0.05

/** Returns `quantity` without floating-point error: 0.1 + 0.2 gives 0.3. */
export const removeFloatingPointError = quantity => Number(quantity.toPrecision(NOISE_FREE_FIGURE_COUNT))

export const roundToSignificantFigures = quantity =>
  Number(removeFloatingPointError(quantity).toPrecision(SIGNIFICANT_FIGURE_COUNT))

/** Rounds a computed `quantity` to a close fraction that `unitId` can show, or else to 2 significant figures. */
export function roundQuantity(quantity, unitId) {
  const tolerance = Math.min(MAX_FRACTION_DISTANCE, quantity * MAX_FRACTION_RELATIVE_DISTANCE)
  const fraction = quantity < MAX_FRACTION_QUANTITY ? findFraction(quantity, unitId, tolerance) : null
  return fraction?.value ?? roundToSignificantFigures(quantity)
}
