import { findNearestKitchenNumber } from './fractions'
import { MAX_FRACTION_QUANTITY, removeFloatingPointError, roundQuantity } from './roundQuantity'
import { convertQuantity, getUnit } from './units'

// Recipes write 450 g for 1 lb and 235 ml for 1 cup.
const ALMOST_ONE = 0.97
// Recipes write 1 cup for 250 ml, which is 5.4% more.
const MAX_KITCHEN_NUMBER_ERROR = 0.06

// Largest first. An amount takes the first unit of which it has at least `minQuantity`, and is unchanged without one.
const TARGET_UNITS = {
  metric: {
    mass: [
      { unitId: 'kg', minQuantity: 1 },
      { unitId: 'g', minQuantity: 0 },
    ],
    volume: [
      { unitId: 'l', minQuantity: 1 },
      { unitId: 'ml', minQuantity: 0 },
    ],
  },
  imperial: {
    mass: [
      { unitId: 'lb', minQuantity: ALMOST_ONE },
      { unitId: 'oz', minQuantity: 0.24 },
    ],
    volume: [
      // No measuring cup shows 0.42.
      { unitId: 'cup', minQuantity: 0.24, needsKitchenNumber: true },
      { unitId: 'floz', minQuantity: 2 },
      { unitId: 'tbsp', minQuantity: ALMOST_ONE, needsKitchenNumber: true },
      { unitId: 'tsp', minQuantity: 0 },
    ],
  },
}

/** Returns the whole or mixed number that can stand for `quantity` of an imperial unit, or null. */
function findKitchenNumber(quantity) {
  const value = quantity < MAX_FRACTION_QUANTITY ? findNearestKitchenNumber(quantity) : roundQuantity(quantity)
  return Math.abs(value - quantity) <= quantity * MAX_KITCHEN_NUMBER_ERROR ? value : null
}

/** An exact result, such as the 125 g of one cup of flour, is not rounded. */
function roundConvertedQuantity(quantity, unitId, unitSystem) {
  const exactQuantity = removeFloatingPointError(quantity)
  if (Number.isInteger(exactQuantity)) return exactQuantity
  return (unitSystem === 'imperial' ? findKitchenNumber(quantity) : null) ?? roundQuantity(quantity, unitId)
}

const suitsTarget = (quantity, { minQuantity, needsKitchenNumber }) =>
  quantity >= minQuantity && (!needsKitchenNumber || findKitchenNumber(quantity) !== null)

/**
 * Returns `{ quantity, quantityMax, unit }` as `unitSystem` displays it, rounded when converted. Spoons, counts,
 * unknown units, amounts already in `unitSystem` and masses below ¼ oz are unchanged. With `hasFluidOunces`, 'oz' converts
 * as a volume.
 */
export function convertAmount(amount, { unitSystem = 'asWritten', gramsPerCup = null, hasFluidOunces = false } = {}) {
  const { quantity = null, quantityMax = null, unit = null } = amount
  const sourceUnitId = unit === 'oz' && hasFluidOunces ? 'floz' : unit
  const sourceUnit = getUnit(sourceUnitId)
  const needsConversion = unitSystem in TARGET_UNITS && sourceUnit?.system && sourceUnit.system !== unitSystem
  if (!needsConversion || quantity === null) return { quantity, quantityMax, unit }

  const isWeighed = unit === 'cup' && gramsPerCup > 0
  const convert = (value, unitId) =>
    isWeighed ? convertQuantity(value * gramsPerCup, 'g', unitId) : convertQuantity(value, sourceUnitId, unitId)
  const targets = TARGET_UNITS[unitSystem][isWeighed ? 'mass' : sourceUnit.dimension]
  const unitId = targets.find(target => suitsTarget(convert(quantity, target.unitId), target))?.unitId
  if (!unitId) return { quantity, quantityMax, unit }

  const convertAndRound = value =>
    value === null ? null : roundConvertedQuantity(convert(value, unitId), unitId, unitSystem)
  return { quantity: convertAndRound(quantity), quantityMax: convertAndRound(quantityMax), unit: unitId }
}
