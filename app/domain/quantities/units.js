const GRAMS_PER_OUNCE = 28.349523125
const MILLILITRES_PER_TEASPOON = 4.92892159375

const defineUnit = (dimension, size, system, singularLabel, pluralLabel = singularLabel) => ({
  dimension,
  size,
  system,
  singularLabel,
  pluralLabel,
  isPackage: false,
})
const defineMetricUnit = (dimension, size, label) => defineUnit(dimension, size, 'metric', label)
const defineImperialMass = (ounces, label) => defineUnit('mass', ounces * GRAMS_PER_OUNCE, 'imperial', label)
const defineUsVolume = (teaspoons, ...labels) =>
  defineUnit('volume', teaspoons * MILLILITRES_PER_TEASPOON, 'imperial', ...labels)
const defineSpoon = (teaspoons, label) => ({ ...defineUsVolume(teaspoons, label), system: null })
const definePiece = (label, pluralLabel = `${label}s`) => defineUnit('count', 1, null, label, pluralLabel)
const definePackage = (...labels) => ({ ...definePiece(...labels), isPackage: true })

const UNITS = new Map(
  Object.entries({
    g: defineMetricUnit('mass', 1, 'g'),
    ml: defineMetricUnit('volume', 1, 'ml'),
    tsp: defineSpoon(1, 'tsp'),
    tbsp: defineSpoon(3, 'tbsp'),
    cup: defineUsVolume(48, 'cup', 'cups'),
    kg: defineMetricUnit('mass', 1000, 'kg'),
    l: defineMetricUnit('volume', 1000, 'l'),
    oz: defineImperialMass(1, 'oz'),
    lb: defineImperialMass(16, 'lb'),
    clove: definePiece('clove'),
    can: definePackage('can'),
    pinch: definePiece('pinch', 'pinches'),
    slice: definePiece('slice'),
    bunch: definePiece('bunch', 'bunches'),
    sprig: definePiece('sprig'),
    package: definePackage('package'),
    handful: definePiece('handful'),
    piece: definePiece('piece'),
    stalk: definePiece('stalk'),
    head: definePiece('head'),
    stick: definePiece('stick'),
    floz: defineUsVolume(6, 'fl oz'),
    pint: defineUsVolume(96, 'pint', 'pints'),
    quart: defineUsVolume(192, 'quart', 'quarts'),
    dash: definePiece('dash', 'dashes'),
    jar: definePackage('jar'),
    bottle: definePackage('bottle'),
    bag: definePackage('bag'),
    container: definePackage('container'),
    envelope: definePackage('envelope'),
    box: definePackage('box', 'boxes'),
    carton: definePackage('carton'),
    sheet: definePiece('sheet'),
    bulb: definePiece('bulb'),
    drop: definePiece('drop'),
    splash: definePiece('splash', 'splashes'),
    knob: definePiece('knob'),
    loaf: definePiece('loaf', 'loaves'),
    ear: definePiece('ear'),
    strip: definePiece('strip'),
    cube: definePiece('cube'),
    leaf: definePiece('leaf', 'leaves'),
    fillet: definePiece('fillet'),
    wedge: definePiece('wedge'),
    ball: definePiece('ball'),
    bar: definePackage('bar'),
    punnet: definePackage('punnet'),
    scoop: definePiece('scoop'),
    square: definePiece('square'),
    glass: definePiece('glass', 'glasses'),
    gallon: defineUsVolume(768, 'gallon', 'gallons'),
    cl: defineMetricUnit('volume', 10, 'cl'),
    dl: defineMetricUnit('volume', 100, 'dl'),
    mg: defineMetricUnit('mass', 0.001, 'mg'),
  }),
)

/** Commonest first. */
export const UNIT_IDS = [...UNITS.keys()]

/**
 * Returns `{ dimension, size, system, singularLabel, pluralLabel, isPackage }`, or null for an unknown `unitId`.
 * `dimension` is 'mass' (`size` in grams), 'volume' (`size` in millilitres) or 'count'. `system` is 'metric',
 * 'imperial', or null for the units that never convert: spoons and counts.
 */
export function getUnit(unitId) {
  return UNITS.get(unitId) ?? null
}

/** Returns true when `unitId` measures a mass or a volume. */
export function isMeasureUnit(unitId) {
  return (UNITS.get(unitId)?.dimension ?? 'count') !== 'count'
}

export const isSpoonOrCup = unitId => ['tsp', 'tbsp', 'cup'].includes(unitId)

/** Converts `quantity` between two known units of one dimension, without rounding. */
export function convertQuantity(quantity, sourceUnitId, targetUnitId) {
  return quantity * (UNITS.get(sourceUnitId).size / UNITS.get(targetUnitId).size)
}

/** Returns the label that agrees with `quantity`. An unknown `unitId` is free text and is returned unchanged. */
export function formatUnit(unitId, quantity) {
  const unit = getUnit(unitId)
  if (!unit) return unitId ?? ''
  return quantity > 1 ? unit.pluralLabel : unit.singularLabel
}
