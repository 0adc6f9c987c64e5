import { toSingular } from '../inflection'
import { normalizeText } from '../normalizeText'
import { getAmountRank, getCompatibilityKey, hasAmount, sumAmounts } from './amounts'
import { groupByKey } from '../groupByKey'
import { createSharedNamer, preserveCountedUnit } from './sharedName'

/** Returns a key that is equal for items of one ingredient or, without an ingredient, of one name. */
export const getProductKey = item => item.ingredientId ?? `name:${toSingular(normalizeText(item.customName))}`

export const collectSourceRecipeIds = items => [...new Set(items.flatMap(item => item.sourceRecipeIds))]

/** Groups the items of one product by compatible unit. Items without an amount join the first group by rank. */
function groupCompatibleItems(items) {
  const groups = [...groupByKey(items.filter(hasAmount), getCompatibilityKey).values()]
  const [firstGroup = [], ...otherGroups] = groups.sort((a, b) => getAmountRank(a[0]) - getAmountRank(b[0]))
  return [items.filter(item => !hasAmount(item) || firstGroup.includes(item)), ...otherGroups]
}

function mergeProductItems(items, catalogue) {
  if (items.length === 1) return items

  const getName = createSharedNamer(items, catalogue)
  const countedItems = items.map(item => preserveCountedUnit(item, getName(item)))
  return groupCompatibleItems(countedItems).map(group => {
    const [firstItem] = group
    const amount = sumAmounts(group.some(hasAmount) ? group.filter(hasAmount) : group)
    const customName = getName(amount)
    if (group.length === 1 && customName === firstItem.customName) return firstItem
    return { ...firstItem, ...amount, customName, sourceRecipeIds: collectSourceRecipeIds(group) }
  })
}

/**
 * Returns `items` with the unchecked ones of one product and a compatible unit summed into the first of them, ordered
 * by position. An unchanged item keeps its identity. `catalogue` is `{ getIngredient(id), matchIngredient(name) }`.
 */
export function mergeItems(items, catalogue) {
  const uncheckedItems = items.filter(item => !item.checked)
  const mergedItems = [...groupByKey(uncheckedItems, getProductKey).values()].flatMap(productItems =>
    mergeProductItems(productItems, catalogue),
  )
  return [...mergedItems, ...items.filter(item => item.checked)].sort((a, b) => a.position - b.position)
}
