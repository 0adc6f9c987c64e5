import fastCheck from 'fast-check'

import { getUnit } from '../../../app/domain/quantities/units'
import { getCompatibilityKey, hasAmount, NO_AMOUNT } from '../../../app/domain/shopping/amounts'
import { createGroups } from '../../../app/domain/shopping/createGroups'
import { formatShoppingAmount } from '../../../app/domain/shopping/formatShoppingAmount'
import { groupByKey } from '../../../app/domain/groupByKey'
import { mergeItems } from '../../../app/domain/shopping/mergeItems'
import { SHOPPING_CATEGORIES } from '../../../app/domain/shoppingCategories'

const { array, boolean, constant, constantFrom, integer, oneof, record, shuffledSubarray, tuple } = fastCheck

const UNITS = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'oz', 'lb', 'clove', null]
const CATALOGUE = { getIngredient: () => undefined, matchIngredient: () => null }

const quantities = tuple(integer({ min: 1, max: 2000 }), constantFrom(1, 3, 4, 10)).map(([a, b]) => a / b)
const amounts = oneof(
  { weight: 6, arbitrary: record({ quantity: quantities, unit: constantFrom(...UNITS), packageSize: constant(null) }) },
  record({ quantity: quantities, unit: constant('can'), packageSize: constantFrom(null, '400 g', '800 g') }),
  constant(NO_AMOUNT),
)
const itemLists = array(tuple(constantFrom('rice', 'salt', 'fennel'), amounts, boolean()), {
  maxLength: 40,
  size: 'max',
}).map(entries =>
  entries.map(([name, amount, checked], index) => ({
    ...amount,
    id: `item-${index}`,
    ingredientId: name,
    customName: name,
    sourceRecipeIds: [`recipe-${index}`],
    checked,
    shoppingCategory: 'other',
    position: index,
  })),
)

const checkProperty = (arbitrary, predicate) => fastCheck.assert(fastCheck.property(arbitrary, predicate))
const getKey = item => `${item.ingredientId} ${getCompatibilityKey(item)}`
const selectUnchecked = items => items.filter(item => !item.checked)
const addOneByOne = items =>
  items.reduce((list, item, position) => mergeItems([...list, { ...item, position }], CATALOGUE), [])

/** Returns the totals in grams, millilitres or pieces, by ingredient and kind of unit. */
function getTotals(items) {
  const getBaseQuantity = item => item.quantity * (getUnit(item.unit)?.size ?? 1)
  const sumGroup = group => group.reduce((sum, item) => sum + getBaseQuantity(item), 0)
  return Object.fromEntries(
    [...groupByKey(items.filter(hasAmount), getKey)].map(([key, group]) => [key, sumGroup(group)]),
  )
}

test('conserves the totals', () => {
  checkProperty(itemLists, items => {
    const expectedTotals = Object.entries(getTotals(items)).map(([key, total]) => [key, expect.closeTo(total, 3)])

    expect(getTotals(addOneByOne(items))).toEqual(Object.fromEntries(expectedTotals))
  })
})

test('shows the same amounts in any order of adding', () => {
  const formatItems = items => items.map(item => `${item.ingredientId} ${formatShoppingAmount(item)}`).sort()
  const permutations = itemLists.chain(items =>
    tuple(constant(items), shuffledSubarray(items, { minLength: items.length })),
  )

  checkProperty(permutations, ([items, shuffledItems]) => {
    expect(formatItems(addOneByOne(shuffledItems))).toEqual(formatItems(addOneByOne(items)))
  })
})

test('leaves no unchecked twins', () => {
  checkProperty(itemLists, items => {
    const keys = selectUnchecked(mergeItems(items, CATALOGUE)).map(getKey)

    expect(new Set(keys).size).toBe(keys.length)
  })
})

test('never changes a checked item', () => {
  checkProperty(itemLists, items => {
    expect(mergeItems(items, CATALOGUE).filter(item => item.checked)).toEqual(items.filter(item => item.checked))
  })
})

test('keeps every source recipe', () => {
  const getSources = items => items.flatMap(item => item.sourceRecipeIds).sort()

  checkProperty(itemLists, items => {
    expect(getSources(addOneByOne(items))).toEqual(getSources(items))
  })
})

test('changes no item of a merged list', () => {
  checkProperty(itemLists, items => {
    const mergedItems = mergeItems(items, CATALOGUE)

    expect(mergeItems(mergedItems, CATALOGUE).filter(item => !mergedItems.includes(item))).toEqual([])
  })
})

test.each(['asWritten', 'metric', 'imperial'])('shows each item in exactly one row in %s units', unitSystem => {
  checkProperty(itemLists, items => {
    const groups = createGroups(items, { ...CATALOGUE, unitSystem, categoryOrder: SHOPPING_CATEGORIES })
    const itemIds = groups.flatMap(group => group.rows.flatMap(row => row.itemIds))

    expect(itemIds.sort()).toEqual(items.map(item => item.id).sort())
  })
})
