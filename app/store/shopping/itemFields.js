// Turns recipe rows and typed text into the fields of new items: a name, an ingredient, a category and an amount.
import { toSingular } from '../../domain/inflection'
import { includeAddition } from '../../domain/quantities/noteAmounts'
import { getPackageSize } from '../../domain/quantities/packageSize'
import { scaleAmount } from '../../domain/quantities/scaleAmount'
import { createAmount, NO_AMOUNT } from '../../domain/shopping/amounts'
import { inflectItemName } from '../../domain/shopping/itemNames'
import { DEFAULT_SHOPPING_CATEGORY } from '../../domain/shoppingCategories'
import { parseIngredientLine } from '../../parsing/ingredient/parseIngredientLine'
import { getPurchaseName, normalizeLetterCase } from './purchaseName'

const MAX_TYPED_LENGTH = 120
// In a recipe, "2 garlic" and "1 Knoblauchzehe" count cloves.
const IMPLIED_UNITS = new Map([['garlic', 'clove']])
// A comma before a digit is a decimal separator, and one in brackets is part of a remark.
const LIST_SEPARATOR_PATTERN = /[;\n]|,(?!\d|[^(]*\))/

function createFields({ name, writtenAmount, amount, ingredient }) {
  return {
    ...amount,
    ingredientId: ingredient?.id ?? null,
    customName: inflectItemName(normalizeLetterCase(name, ingredient), writtenAmount, amount, ingredient),
    shoppingCategory: ingredient?.shoppingCategory ?? DEFAULT_SHOPPING_CATEGORY,
  }
}

export function getRecipeRowFields(row, scale, { getIngredient, matchIngredient }) {
  const ingredient = getIngredient(row.ingredientId)
  const impliedUnit = row.unit ? null : IMPLIED_UNITS.get(row.ingredientId)
  return createFields({
    name: impliedUnit && row.quantity ? ingredient.name : getPurchaseName(row, matchIngredient),
    writtenAmount: createAmount(row),
    amount: createAmount(
      scaleAmount({ ...includeAddition(row), unit: row.unit ?? impliedUnit }, scale),
      getPackageSize(row),
    ),
    ingredient,
  })
}

function parseTypedItem(text, matchIngredient) {
  const row = includeAddition(parseIngredientLine(text))
  const ingredient = matchIngredient(row.name, row.note, row.unit)
  // The parser reads "can opener" as one can.
  const hasTypedAmount = row.quantity !== null && (!row.unit || /[\d½¼¾]/.test(text))
  const isPlainName = !row.name || (!ingredient && !hasTypedAmount)
  if (isPlainName) return createFields({ name: text, writtenAmount: NO_AMOUNT, amount: NO_AMOUNT })

  const packageSize = getPackageSize(row)
  const amount = createAmount(row, packageSize)
  const fields = { writtenAmount: amount, amount }
  if (!row.note || packageSize) return createFields({ ...fields, name: row.name, ingredient })

  const describedName = `${row.note} ${row.name}`
  if (text.includes(describedName)) return createFields({ ...fields, name: describedName, ingredient })

  // A remark, as in "milk (lactose free)", would be lost in a merge, so the item only takes the ingredient's category.
  const name = amount.quantity === null ? text : `${row.name} (${row.note})`
  return { ...createFields({ ...fields, name, ingredient }), ingredientId: null }
}

/** Returns `{ fieldsList }` for the text of the item field, or `{ error }`. "Milk, eggs" is two items. */
export function parseTypedItems(typedText, matchIngredient) {
  if (typedText.trim().length > MAX_TYPED_LENGTH) return { error: `Keep it to ${MAX_TYPED_LENGTH} characters` }

  const text = typedText.replace(/[^\S\n]+/g, ' ').trim()
  const parts = text.split(LIST_SEPARATOR_PATTERN).flatMap(part => part.trim() || [])
  const { name, quantity } = parseIngredientLine(text)
  if (parts.length === 0 || (!name && quantity !== null)) return { error: 'Say what to buy, like “2 lemons”' }

  const partFieldsList = parts.map(part => parseTypedItem(part, matchIngredient))
  const isList = parts.length !== 2 || partFieldsList[1].ingredientId !== null
  return { fieldsList: isList ? partFieldsList : [parseTypedItem(text, matchIngredient)] }
}

/** Returns `[{ ingredient, label, text }]`: names from the catalogue that complete `typedText`, and the line with each. */
export function suggestTypedItems(typedText, suggestIngredients, maxCount) {
  const row = parseIngredientLine(typedText)
  const nameIndex = row.name ? typedText.lastIndexOf(row.name) : -1
  if (nameIndex === -1) return []

  return suggestIngredients(toSingular(row.name), maxCount).map(({ ingredient, label: name }) => {
    const label = inflectItemName(name.toLowerCase(), NO_AMOUNT, createAmount(row), ingredient)
    const text = typedText.slice(0, nameIndex) + label + typedText.slice(nameIndex + row.name.length)
    return { ingredient, label, text }
  })
}
