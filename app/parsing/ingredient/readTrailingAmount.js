import { isDash, isMultiplicationSign, readDimensions, readSimpleAmount } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { APPROXIMATION_WORDS } from '../../domain/quantities/text/vocabulary'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

// "3 garlic cloves" counts cloves. "2 bay leaves" and "2 cinnamon sticks" count what the shop sells.
const UNITS_AFTER_NAME = new Set(['clove', 'sprig', 'slice', 'stalk', 'bulb', 'head', 'wedge', 'bunch'])
const INTRODUCERS = new Set([',', ':', '=', '.', '…'])

/** Claims the unit that ends the name, whose last token is at `nameEnd` - 1. Returns its identifier or null. */
export function readUnitAfterName(tokens, nameEnd) {
  if (nameEnd < 2 || tokens[nameEnd - 2].role !== ROLES.name) return null
  const unit = readUnit(tokens, nameEnd - 1)?.unit
  if (!UNITS_AFTER_NAME.has(unit)) return null

  const hasWord = word => tokens.some(token => token.role === ROLES.name && token.word === word)
  if (unit === 'clove' && !hasWord('garlic')) return null
  if (tokens[nameEnd - 1].word.startsWith('rib') && !hasWord('celery')) return null
  tokens[nameEnd - 1].role = ROLES.amount
  return unit
}

function readCompleteAmount(tokens, start) {
  const isIntroducer = token => INTRODUCERS.has(token.word) || isDash(token) || APPROXIMATION_WORDS.has(token.word)
  const index = skipWhile(tokens, start, isIntroducer)
  const amountIndex = isMultiplicationSign(tokens[index]) ? index + 1 : index
  const amount = readDimensions(tokens, amountIndex) ? null : readSimpleAmount(tokens, amountIndex)
  if (!amount) return null

  const isLastInClause = amount.end === tokens.length || tokens[amount.end].word === ','
  if (!amount.unit && !(isLastInClause && tokens[amountIndex].isNumeric)) return null
  assignRole(tokens, index, amount.end, ROLES.amount)
  return amount
}

/** Returns the index at which an amount ends a name without a separator ("Flour 200 g", "Eggs x2"), or -1. */
export function findUnseparatedAmount(tokens, start) {
  const index = skipWhile(tokens, start, token => !token.isNumeric && token.word !== ',')
  if (index === start || !tokens[index]?.isNumeric) return -1
  if (isMultiplicationSign(tokens[index - 1])) return index - 1
  const amount = readSimpleAmount(tokens, index)
  return amount?.unit || (amount?.end === tokens.length && amount.quantity > 0 && amount.quantity <= 24) ? index : -1
}

/** Claims an amount that follows the name: "Sugar, 8 ounces", "Milk: 1 cup", "Eggs (2)". Returns it or null. */
export function readTrailingAmount(mainTokens, nameEnd, bracketGroups) {
  const amount = readCompleteAmount(mainTokens, nameEnd)
  return amount ?? (bracketGroups.length > 0 ? readCompleteAmount(bracketGroups[0], 0) : null)
}
