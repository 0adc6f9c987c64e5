import { tokenize } from '../../domain/quantities/text/tokenize'
import { isMeasureUnit } from '../../domain/quantities/units'
import { separateBrackets } from './brackets'
import { buildNameAndNote } from './buildText'
import { cleanLine } from './cleanLine'
import { readLeadingAmount } from './readLeadingAmount'
import { readName } from './readName'
import { readTrailingAmount, readUnitAfterName } from './readTrailingAmount'
import { removeLabel } from './skipQuantityPrefix'
import { joinSpacedThousand } from './spacedThousand'
import { assignRole, ROLES } from './tokenRoles'

/** In "2 (6 oz) salmon fillets" the brackets that directly follow the count hold the size of one piece. */
function claimBracketedSize(mainTokens, bracketedTokens) {
  const wordIndex = mainTokens.findIndex(token => token.startOffset > bracketedTokens[0].startOffset)
  const followsCount = mainTokens[wordIndex - 1]?.isNumeric && mainTokens[wordIndex - 1].role === ROLES.amount
  if (followsCount) assignRole(bracketedTokens, 0, bracketedTokens.length, ROLES.pieceSize)
}

/** Assigns the roles of the amount's and the name's tokens, and returns the amount. */
function claimAmountAndName(text, tokens) {
  const { unbracketedTokens, bracketedTokens } = separateBrackets(text, tokens)
  const mainTokens = removeLabel(unbracketedTokens)
  const amount = readLeadingAmount(mainTokens)
  const nameEnd = readName(mainTokens, amount)
  if (amount.quantity === null) {
    return (amount.unit ? null : readTrailingAmount(mainTokens, nameEnd, bracketedTokens)) ?? amount
  }

  if (bracketedTokens && !isMeasureUnit(amount.unit)) claimBracketedSize(mainTokens, bracketedTokens)
  return amount.unit ? amount : { ...amount, unit: readUnitAfterName(mainTokens, nameEnd) }
}

function parseCleanLine(text) {
  const tokens = tokenize(text)
  const { quantity, quantityMax, unit } = claimAmountAndName(text, tokens)
  const { name, note } = buildNameAndNote(text, tokens, unit)
  return { quantity, quantityMax, unit, name, note }
}

/**
 * Returns `{ quantity, quantityMax, unit, name, note }` for one ingredient line, with null for each absent part. The
 * note is everything that is neither the first amount nor the name. Takes linear time and does not throw.
 */
export function parseIngredientLine(line) {
  const text = cleanLine(line ?? '')
  const row = parseCleanLine(text)
  const joinedText = row.unit === null && row.note !== null ? joinSpacedThousand(text, row) : null
  return joinedText ? parseCleanLine(joinedText) : row
}
