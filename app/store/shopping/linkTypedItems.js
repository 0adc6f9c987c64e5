import { getProductKey } from '../../domain/shopping/mergeItems'

const getNameKey = customName => getProductKey({ customName })

/** Links each item that was typed before its ingredient existed to that ingredient, once another item has it. */
export function linkTypedItems(items, { getIngredient }) {
  if (items.every(item => item.ingredientId !== null)) return items

  const ingredientsByNameKey = new Map(
    items.flatMap(({ ingredientId, customName }) => {
      const ingredient = getIngredient(ingredientId)
      if (!ingredient?.isUserCreated) return []
      return [ingredient.name, customName].map(name => [getNameKey(name), ingredient])
    }),
  )
  return items.map(item => {
    const ingredient = item.ingredientId === null && ingredientsByNameKey.get(getNameKey(item.customName))
    return ingredient ? { ...item, ingredientId: ingredient.id, shoppingCategory: ingredient.shoppingCategory } : item
  })
}
