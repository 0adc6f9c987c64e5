import { roundQuantity } from './roundQuantity'

/**
 * Returns `quantity` × `scale`, where `scale` is chosenServings / recipe.servings: unchanged at scale 1, otherwise
 * rounded as it is shown. `unitId` (null for a count) decides which fractions survive the rounding. The default keeps
 * only quarters, which every unit shows.
 */
export function scaleQuantity(quantity, scale, unitId = 'g') {
  if (typeof quantity !== 'number') return null
  return scale === 1 ? quantity : roundQuantity(quantity * scale, unitId)
}
