// Sold among the drinks, but weighed.
const DRY_DRINK_IDS = new Set(['coffee', 'instant-coffee', 'tea', 'green-tea', 'matcha', 'hot-chocolate'])

const isDrink = ({ id, name, shoppingCategory }) =>
  (shoppingCategory === 'drinks' && !DRY_DRINK_IDS.has(id)) || name.endsWith(' juice')

/** Returns the options of `convertAmount` for an amount of `ingredient`, which is optional. */
export const getConversionOptions = (ingredient, unitSystem) => ({
  unitSystem,
  gramsPerCup: ingredient?.gramsPerCup,
  hasFluidOunces: Boolean(ingredient) && isDrink(ingredient),
})
