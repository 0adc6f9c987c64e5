import { selectShoppingItems, upsertShoppingItems } from '../../database/shoppingRepository'
import { getProductKey } from '../../domain/shopping/mergeItems'

/**
 * Adds the backup's items for products that the list lacks, and returns their count. Matching by id alone is not
 * enough: the list sums rows of one product under one id, so every import would add the amount again.
 */
export async function mergeShoppingItems(connection, backupItems, { ingredientIds, recipeIds }) {
  const storedItems = await selectShoppingItems(connection)
  const storedIds = new Set(storedItems.map(item => item.id))
  const storedProductKeys = new Set(storedItems.map(getProductKey))
  const positionOffset = (storedItems.at(-1)?.position ?? -1) + 1

  const addedItems = backupItems
    .map(item => ({
      ...item,
      ingredientId: ingredientIds.get(item.ingredientId) ?? null,
      sourceRecipeIds: item.sourceRecipeIds.filter(recipeId => recipeIds.has(recipeId)),
      position: positionOffset + item.position,
    }))
    .filter(item => !storedIds.has(item.id) && !storedProductKeys.has(getProductKey(item)))
  await upsertShoppingItems(connection, addedItems)
  return addedItems.length
}
