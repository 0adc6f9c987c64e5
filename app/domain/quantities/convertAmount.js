import { removeFloatingPointError, roundQuantity } from './roundQuantity'
import { getUnit } from './units'

// Largest first. An amount takes the first unit of which it has at least `minQuantity`.
const TARGET_UNITS = {
  metric: {
    mass: [
      { unitId: 'kg', minQuantity: 0.995 },
      { unitId: 'g', minQuantity: 0 },
    ],
    volume: [
      { unitId: 'l', minQuantity: 0.995 },
      { unitId: 'ml', minQuantity: 0 },
    ],
  },
  imperial: {
    mass: [
      { unitId: 'lb', minQuantity: 0.97 },
      { unitId: 'oz', minQuantity: 0 },
    ],
    volume: [
      { unitId: 'cup', minQuantity: 0.24 },
      { unitId: 'tbsp', minQuantity: 0.97 },
      { unitId: 'tsp', minQuantity: 0 },
    ],
  },
}

/** An exact result, such as the 125 g of one cup of flour, is not rounded. */
function roundConvertedQuantity(quantity, unitId) {
  const exactQuantity = removeFloatingPointError(quantity)
  return Number.isInteger(exactQuantity) ? exactQuantity : roundQuantity(quantity, unitId)
}

/**
 * Returns `{ quantity, quantityMax, unit }` as `unitSystem` displays it, rounded when converted. Spoons, counts,
 * unknown units and amounts already in `unitSystem` are unchanged.
 */
export function convertAmount(amount, { unitSystem = 'asWritten', gramsPerCup = null } = {}) {
  const { quantity = null, quantityMax = null, unit = null } = amount
  const sourceUnit = getUnit(unit)
  const needsConversion = unitSystem in TARGET_UNITS && sourceUnit?.system && sourceUnit.system !== unitSystem
  if (!needsConversion || quantity === null) return { quantity, quantityMax, unit }

  const { dimension, size } = unit === 'cup' && gramsPerCup ? { dimension: 'mass', size: gramsPerCup } : sourceUnit
  const convertQuantity = (value, unitId) => (value * size) / getUnit(unitId).size
  const { unitId } = TARGET_UNITS[unitSystem][dimension].find(
    target => convertQuantity(quantity, target.unitId) >= target.minQuantity,
  )
  const convertAndRound = value => roundConvertedQuantity(convertQuantity(value, unitId), unitId)
  return {
    quantity: convertAndRound(quantity),
    quantityMax: quantityMax === null ? null : convertAndRound(quantityMax),
    unit: unitId,
  }
}
