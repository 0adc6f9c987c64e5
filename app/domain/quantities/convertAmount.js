import { removeFloatingPointError, roundQuantity } from './roundQuantity'
import { convertQuantity, getUnit } from './units'

// Recipes write 450 g for 1 lb and 235 ml for 1 cup.
const ALMOST_ONE = 0.97

// Largest first. An amount takes the first unit of which it has at least `minQuantity`.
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
      { unitId: 'oz', minQuantity: 0 },
    ],
    volume: [
      { unitId: 'cup', minQuantity: 0.24 },
      { unitId: 'tbsp', minQuantity: ALMOST_ONE },
      { unitId: 'tsp', minQuantity: 0 },
    ],
  },
}

/** An exact result, such as the 125 g of one cup of flour, is not rounded. */
function roundConvertedQuantity(quantity, unitId) {
  const exactQuantity = removeFloatingPointError(quantity)
  if (Number.isInteger(exactQuantity)) return exactQuantity
  return quantity >= ALMOST_ONE && quantity < 1 ? 1 : roundQuantity(quantity, unitId)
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

  const isWeighed = unit === 'cup' && gramsPerCup > 0
  const convert = (value, unitId) =>
    isWeighed ? convertQuantity(value * gramsPerCup, 'g', unitId) : convertQuantity(value, unit, unitId)
  const targets = TARGET_UNITS[unitSystem][isWeighed ? 'mass' : sourceUnit.dimension]
  const { unitId } = targets.find(target => convert(quantity, target.unitId) >= target.minQuantity)
  const convertAndRound = value => (value === null ? null : roundConvertedQuantity(convert(value, unitId), unitId))
  return { quantity: convertAndRound(quantity), quantityMax: convertAndRound(quantityMax), unit: unitId }
}
