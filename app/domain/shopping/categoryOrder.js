import { SHOPPING_CATEGORIES } from '../shoppingCategories'

/** Returns every shopping category once, in `storedOrder`, which can come from a backup of another release. */
export const completeCategoryOrder = storedOrder =>
  [...new Set([...storedOrder, ...SHOPPING_CATEGORIES])].filter(category => SHOPPING_CATEGORIES.includes(category))
