/** Every shopping category, in the default order of the shopping list. */
export const SHOPPING_CATEGORIES = [
  'vegetables',
  'fruit',
  'dairy',
  'meat',
  'fish',
  'bakery',
  'dry goods',
  'spices',
  'frozen',
  'drinks',
  'other',
]

export const DEFAULT_SHOPPING_CATEGORY = 'other'

export const formatShoppingCategory = shoppingCategory => shoppingCategory[0].toUpperCase() + shoppingCategory.slice(1)
