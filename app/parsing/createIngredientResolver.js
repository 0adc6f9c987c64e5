import { DEFAULT_SHOPPING_CATEGORY } from '../domain/shoppingCategories'
import { normalizeIngredientName } from './ingredient/ingredientName'
import { matchRow } from './ingredient/matchRow'

/**
 * Links written names to ingredients for one transaction. An unknown name becomes a new all-year ingredient, once;
 * the caller stores `getCreatedIngredients()` before the rows that refer to them.
 */
export function createIngredientResolver({ matchIngredient, createId }) {
  const createdIngredientsByName = new Map()

  function resolveIngredient(row) {
    const knownIngredient = matchRow(row, matchIngredient)
    if (knownIngredient) return knownIngredient

    const { name: writtenName, note, unit } = row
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
