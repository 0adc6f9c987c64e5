import { getConversionOptions } from '../quantities/conversionOptions'
import { convertAmount } from '../quantities/convertAmount'
import { getAmountRank, getCompatibilityKey, sumAmounts } from './amounts'
import { groupByKey } from '../groupByKey'
import { collectSourceRecipeIds, getProductKey } from './mergeItems'

/**
 * Splits the items of one product into those that show as one row: the ones that only the Units setting makes
 * compatible. Checked items that could have been summed were bought separately, and stay apart.
 */
function groupRowItems(items, getDisplayedAmount) {
  const rowItemLists = []
  for (const item of items) {
    const canJoin = other =>
      other.checked === item.checked &&
      getCompatibilityKey(other) !== getCompatibilityKey(item) &&
      getCompatibilityKey(getDisplayedAmount(other)) === getCompatibilityKey(getDisplayedAmount(item))
    const rowItems = rowItemLists.find(candidates => candidates.every(canJoin))
    if (rowItems) rowItems.push(item)
    else rowItemLists.push([item])
  }
  return rowItemLists
}

function createProductRows(items, ingredient, unitSystem) {
  const conversionOptions = getConversionOptions(ingredient, unitSystem)
  const getDisplayedAmount = item => ({ ...convertAmount(item, conversionOptions), packageSize: item.packageSize })

  const rows = groupRowItems(items, getDisplayedAmount).map(rowItems => ({
    id: rowItems[0].id,
    itemIds: rowItems.map(item => item.id),
    productKey: getProductKey(rowItems[0]),
    ingredientId: rowItems[0].ingredientId,
    name: rowItems[0].customName,
    amount: sumAmounts(rowItems.map(getDisplayedAmount)),
    sourceRecipeIds: collectSourceRecipeIds(rowItems),
    checked: rowItems[0].checked,
    shoppingCategory: ingredient?.shoppingCategory ?? rowItems[0].shoppingCategory,
  }))
  return rows.sort((a, b) => getAmountRank(a.amount) - getAmountRank(b.amount))
}

/**
 * Returns the list as `[{ shoppingCategory, rows }]` in `categoryOrder`. Rows keep the order of adding, with the
 * varieties of an ingredient together and the checked rows last.
 */
export function createGroups(items, { getIngredient, unitSystem, categoryOrder }) {
  const rows = [...groupByKey(items, getProductKey).values()].flatMap(productItems =>
    createProductRows(productItems, getIngredient(productItems[0].ingredientId), unitSystem),
  )
  const getFamilyKey = row => getIngredient(row.ingredientId)?.parentId ?? row.productKey
  const rowsByCategory = groupByKey([...groupByKey(rows, getFamilyKey).values()].flat(), row => row.shoppingCategory)

  return categoryOrder
    .filter(shoppingCategory => rowsByCategory.has(shoppingCategory))
    .map(shoppingCategory => ({
      shoppingCategory,
      rows: rowsByCategory.get(shoppingCategory).sort((a, b) => a.checked - b.checked),
    }))
}
