const BASIC_INGREDIENT_IDS = new Set(['salt', 'black-pepper', 'water', 'oil'])

/** Returns whether most kitchens already have `ingredient`: salt, pepper, water, oil, or a direct variety of one. */
export const isBasicIngredient = ingredient =>
  BASIC_INGREDIENT_IDS.has(ingredient.id) || BASIC_INGREDIENT_IDS.has(ingredient.parentId)
