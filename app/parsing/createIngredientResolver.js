import { DEFAULT_SHOPPING_CATEGORY } from '../domain/shoppingCategories'
import { normalizeIngredientName } from './ingredient/ingredientName'

/**
 * Links written names to ingredients for one transaction. An unknown name becomes a new all-year ingredient, once;
 * the caller stores `getCreatedIngredients()` before the rows that refer to them.
 */
export function createIngredientResolver({ matchIngredient, createId }) {
  const createdIngredientsByName = new Map()

  function resolveIngredient({ name: writtenName, note, unit, quantity }) {
    // A count without a size is of medium pieces, which tells "1 pepper" from "pepper, to taste".
    const knownIngredient = matchIngredient(writtenName, note ?? (quantity && !unit ? 'medium' : null), unit)
    if (knownIngredient) return knownIngredient

    const name = normalizeIngredientName(writtenName, note, unit)
    if (!createdIngredientsByName.has(name)) {
      const trimmedName = writtenName.trim()
      createdIngredientsByName.set(name, {
        id: createId(),
        name,
        displayName: trimmedName.charAt(0).toUpperCase() + trimmedName.slice(1),
        shoppingCategory: DEFAULT_SHOPPING_CATEGORY,
        seasonMonths: [],
        aliases: [],
        parentId: null,
        illustrationId: null,
        gramsPerCup: null,
        isUserCreated: true,
        isUserEdited: false,
      })
    }
    return createdIngredientsByName.get(name)
  }

  return { resolveIngredient, getCreatedIngredients: () => [...createdIngredientsByName.values()] }
}
