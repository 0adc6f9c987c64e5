import { tokenize } from '../../domain/quantities/text/tokenize'
import { isMeasureUnit } from '../../domain/quantities/units'
import { separateBrackets } from './brackets'
import { buildName, buildNote, groupByRole } from './buildText'
import { cleanLine } from './cleanLine'
import { readLeadingAmount } from './readLeadingAmount'
import { readName } from './readName'
import { readTrailingAmount, readUnitAfterName } from './readTrailingAmount'
import { assignRole, ROLES } from './tokenRoles'

/** In "2 (6 oz) salmon fillets" the brackets that directly follow the count hold the size of one piece. */
function claimBracketedSize(mainTokens, group) {
  const wordIndex = mainTokens.findIndex(token => token.startOffset > group[0].startOffset)
  const followsCount = mainTokens[wordIndex - 1]?.isNumeric && mainTokens[wordIndex - 1].role === ROLES.amount
  if (followsCount) assignRole(group, 0, group.length, ROLES.pieceSize)
}

/** Assigns the roles of the amount's and the name's tokens, and returns the amount. */
function claimAmountAndName(tokens) {
  const { mainTokens, bracketGroups } = separateBrackets(tokens)
  const amount = readLeadingAmount(mainTokens)
  const nameEnd = readName(mainTokens, amount)
  if (amount.quantity === null) {
    return (amount.unit ? null : readTrailingAmount(mainTokens, nameEnd, bracketGroups)) ?? amount
  }

  if (bracketGroups.length > 0 && !isMeasureUnit(amount.unit)) claimBracketedSize(mainTokens, bracketGroups[0])
  return amount.unit ? amount : { ...amount, unit: readUnitAfterName(mainTokens, nameEnd) }
}

/**
 * Returns `{ quantity, quantityMax, unit, name, note }` for one ingredient line, with null for each absent part. The
 * note is everything that is neither the first amount nor the name. Takes linear time and does not throw.
 */
export function parseIngredientLine(line) {
  const text = cleanLine(line)
  const tokens = tokenize(text)
  const { quantity, quantityMax, unit } = claimAmountAndName(tokens)
  const runs = groupByRole(tokens)
  return { quantity, quantityMax, unit, name: buildName(text, runs), note: buildNote(text, runs, unit) }
}
