import { formatQuantityRange } from '../quantities/formatQuantity'
import { getUnit } from '../quantities/units'
import { formatShoppingCategory } from '../shoppingCategories'
import { hasAmount } from './amounts'
import { formatShoppingAmount } from './formatShoppingAmount'

// Three thirds that were stored as 0.34 are one piece, not two.
const WHOLE_COUNT_TOLERANCE = 0.03

const isCount = amount => hasAmount(amount) && (!amount.unit || getUnit(amount.unit)?.dimension === 'count')

/**
 * Returns the strings `{ amount, name, text, neededText }` of a row. A shop sells whole pieces, so a count from recipes
 * is rounded up and `neededText` states the exact one: "2 onions", "1½ needed". Otherwise `neededText` is empty.
 */
export function formatRow({ amount, name, sourceRecipeIds }) {
  const wholeCount = Math.max(Math.ceil(amount.quantity - WHOLE_COUNT_TOLERANCE), 1)
  const isRounded = sourceRecipeIds.length > 0 && isCount(amount)
  const amountText = formatShoppingAmount(isRounded ? { ...amount, quantity: wholeCount } : amount)
  const neededText =
    isRounded && wholeCount > amount.quantity + WHOLE_COUNT_TOLERANCE ? `${formatQuantityRange(amount)} needed` : ''
  return { amount: amountText, name, text: `${amountText} ${name}`.trim(), neededText }
}

/** Returns where typed items went, with their totals: "5 lemons under Fruit". */
export function formatAddedRows(rows) {
  const categories = new Set(rows.map(row => row.shoppingCategory))
  const location = categories.size === 1 ? `under ${formatShoppingCategory(rows[0].shoppingCategory)}` : 'on your list'
  return `${rows.map(row => formatRow(row).text).join(', ')} ${location}`
}

/** Returns `groups` as plain text for a message. */
export function formatListText(groups) {
  const formatGroup = ({ shoppingCategory, rows }) =>
    [formatShoppingCategory(shoppingCategory), ...rows.map(row => `- ${formatRow(row).text}`)].join('\n')
  return ['Shopping list', ...groups.map(formatGroup)].join('\n\n')
}
