import { DASHES, MULTIPLICATION_SIGNS, readDimensions, readSimpleAmount } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { APPROXIMATION_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { PLACEHOLDER_UNITS } from './descriptorWords'
import { readSecondAmounts } from './readSecondAmounts'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

// "3 garlic cloves" counts cloves. "2 bay leaves" and "2 cinnamon sticks" count what the shop sells.
const UNITS_AFTER_NAME = new Set(['clove', 'sprig', 'slice', 'stalk', 'bulb', 'head', 'wedge', 'bunch', 'stick'])
// Elsewhere these words are the ingredient: "whole cloves", "short ribs", "fish heads".
const REQUIRED_NAME_PATTERNS = new Map([
  ['clove', /^garlic$/],
  ['rib', /^celery$/],
  ['stick', /^celery$/],
  ['head', /^(?:garlic|lettuce|cabbage|cauliflower|broccoli|chicory|endive|fennel|radicchio|romaine)$/],
])
const INTRODUCERS = new Set([',', ':', '=', '.', '…', '→'])

/** Claims the unit that is the last word of the name, before index `nameEnd`. Returns its identifier or null. */
export function readUnitAfterName(tokens, nameEnd) {
  if (nameEnd < 2 || tokens[nameEnd - 2].role !== ROLES.name) return null
  const unit = readUnit(tokens, nameEnd - 1)?.unit
  if (!UNITS_AFTER_NAME.has(unit)) return null

  const requiredPattern = REQUIRED_NAME_PATTERNS.get(tokens[nameEnd - 1].word.replace(/s$/, ''))
  if (requiredPattern && !requiredPattern.test(tokens[nameEnd - 2].word)) return null
  tokens[nameEnd - 1].role = ROLES.amount
  return unit
}

// "No" abbreviates "number" here, but not before a name: "1 no salt added stock cube".
const isCountSuffix = word => PLACEHOLDER_UNITS.has(word) || word === 'no'

/** Returns whether the clause ends at `index`, or holds only a size or a placeholder from there: "2 large", "2 nos". */
export function endsCount(tokens, index) {
  const word = tokens[index]?.word
  const end = SIZE_WORDS.has(word) || isCountSuffix(word) ? index + 1 : index
  return end === tokens.length || (end > index && tokens[end].word === ',')
}

/** Claims the amount at `start`. A number without a unit must fill its clause, unlike the one in "Cocoa, 70% fat". */
function readClauseAmount(tokens, start) {
  const isIntroducer = token =>
    INTRODUCERS.has(token.word) || DASHES.has(token.word) || APPROXIMATION_WORDS.has(token.word)
  const index = skipWhile(tokens, start, isIntroducer)
  const amountIndex = MULTIPLICATION_SIGNS.has(tokens[index]?.word) ? index + 1 : index
  const amount = readDimensions(tokens, amountIndex) ? null : readSimpleAmount(tokens, amountIndex)
  if (!amount) return null

  const isLastInClause = endsCount(tokens, amount.end) || tokens[amount.end].word === ','
  const isCount = isLastInClause && tokens[amountIndex].isNumeric && amount.quantity > 0
  if (!amount.unit && !isCount) return null
  const hasSuffix = !amount.unit && isCountSuffix(tokens[amount.end]?.word)
  assignRole(tokens, index, hasSuffix ? amount.end + 1 : amount.end, ROLES.amount)
  return amount.unit ? readSecondAmounts(tokens, amount) : amount
}

/** Claims an amount that directly follows the name: "Sugar, 8 ounces", "Eggs (2)". Returns it or null. */
export function readTrailingAmount(mainTokens, nameEnd, bracketedTokens) {
  const amount = readClauseAmount(mainTokens, nameEnd)
  if (amount || !bracketedTokens) return amount

  const followsName = nameEnd >= mainTokens.length || bracketedTokens[0].startOffset < mainTokens[nameEnd].startOffset
  return followsName ? readClauseAmount(bracketedTokens, 0) : null
}
