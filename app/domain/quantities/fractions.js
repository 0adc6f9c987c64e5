import { getUnit, isSpoonOrCup } from './units'

export const FRACTION_VALUES = new Map([
  ['½', 1 / 2],
  ['⅓', 1 / 3],
  ['⅔', 2 / 3],
  ['¼', 1 / 4],
  ['¾', 3 / 4],
  ['⅕', 1 / 5],
  ['⅖', 2 / 5],
  ['⅗', 3 / 5],
  ['⅘', 4 / 5],
  ['⅙', 1 / 6],
  ['⅚', 5 / 6],
  ['⅐', 1 / 7],
  ['⅛', 1 / 8],
  ['⅜', 3 / 8],
  ['⅝', 5 / 8],
  ['⅞', 7 / 8],
  ['⅑', 1 / 9],
  ['⅒', 1 / 10],
])

const QUARTER_GLYPHS = ['¼', '½', '¾']
const KITCHEN_GLYPHS = [...QUARTER_GLYPHS, '⅛', '⅓', '⅔']
// Spoons and cups show these only for an exact value. No amount is rounded to them.
const EXACT_GLYPHS = ['⅜', '⅝', '⅞']
const EXACT_GLYPH_TOLERANCE = 1e-6

/** Returns true when amounts in `unitId` show only quarters, and otherwise decimals. */
export const isDecimalUnit = unitId => getUnit(unitId)?.system === 'metric'

/**
 * Returns the mixed number that `unitId` can show within `tolerance` of `quantity`, as `{ value, text }`, or null.
 * `tolerance` is below 1/24, half the distance between ¼ and ⅓, so at most one fraction matches.
 */
export function findFraction(quantity, unitId, tolerance) {
  const wholePart = Math.floor(quantity)
  const glyphs = isDecimalUnit(unitId) ? QUARTER_GLYPHS : KITCHEN_GLYPHS
  const getDistance = glyph => Math.abs(wholePart + FRACTION_VALUES.get(glyph) - quantity)
  const exactGlyph = isSpoonOrCup(unitId) && EXACT_GLYPHS.find(glyph => getDistance(glyph) <= EXACT_GLYPH_TOLERANCE)
  const glyph = exactGlyph || glyphs.find(glyph => getDistance(glyph) <= tolerance)
  return glyph ? { value: wholePart + FRACTION_VALUES.get(glyph), text: `${wholePart || ''}${glyph}` } : null
}

/** Returns the whole number or the mixed number with a kitchen fraction that is nearest to `quantity`. */
export function findNearestKitchenNumber(quantity) {
  const wholePart = Math.floor(quantity)
  const values = [0, 1, ...KITCHEN_GLYPHS.map(glyph => FRACTION_VALUES.get(glyph))].map(value => wholePart + value)
  return values.reduce((nearest, value) =>
    Math.abs(value - quantity) < Math.abs(nearest - quantity) ? value : nearest,
  )
}
