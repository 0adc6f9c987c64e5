import { tokenize } from '../../domain/quantities/text/tokenize'
import { isMeasureUnit } from '../../domain/quantities/units'
import { separateBrackets } from './brackets'
import { buildName, buildNote, groupByRole } from './buildText'
import { cleanLine } from './cleanLine'
import { readLeadingAmount } from './readLeadingAmount'
import { readName } from './readName'
import { findUnseparatedAmount, readTrailingAmount, readUnitAfterName } from './readTrailingAmount'
import { assignRole, ROLES } from './tokenRoles'

/** In "2 (6 oz) salmon fillets" the brackets between the count and the name hold the size of one piece. */
function claimBracketedSize(mainTokens, bracketGroups, amount) {
  const [group] = bracketGroups
  if (!group?.length || amount.quantity === null || isMeasureUnit(amount.unit)) return
  const firstWord = mainTokens.find(
    token =>
      token.role === ROLES.name || (token.role === ROLES.amount && amount.unit && token === mainTokens[amount.end - 1]),
  )
  if (firstWord && group[0].startOffset < firstWord.startOffset) assignRole(group, 0, group.length, ROLES.pieceSize)
}

function readAmountAndName(mainTokens, bracketGroups) {
  const amount = readLeadingAmount(mainTokens)
  if (amount.quantity === null && amount.unit === null) {
    const amountIndex = findUnseparatedAmount(mainTokens, amount.end)
    const nameEnd = readName(amountIndex === -1 ? mainTokens : mainTokens.slice(0, amountIndex), amount.end)
    return readTrailingAmount(mainTokens, nameEnd, bracketGroups) ?? amount
  }

  const nameEnd = readName(mainTokens, amount.end)
  claimBracketedSize(mainTokens, bracketGroups, amount)
  return amount.unit ? amount : { ...amount, unit: readUnitAfterName(mainTokens, nameEnd) }
}

/** Returns `{ quantity, quantityMax, unit, name, note }` for one ingredient line, with null for each absent part. */
export function parseIngredientLine(line) {
  const text = cleanLine(line)
  const tokens = tokenize(text)
  const { mainTokens, bracketGroups } = separateBrackets(tokens)
  const { quantity, quantityMax, unit } = readAmountAndName(mainTokens, bracketGroups)
  const runs = groupByRole(tokens)
  return { quantity, quantityMax, unit, name: buildName(text, runs), note: buildNote(text, runs, unit) }
}
