import { findNoteAmounts } from './findNoteAmounts'
import { formatAmount } from './formatAmount'
import { inflectName } from './inflectName'
import { scaleAmount } from './scaleAmount'
import { convertQuantity, getUnit, isMeasureUnit } from './units'

const ADDITION_PREFIX_PATTERN = /^(?:plus|and|[+&]) ?$/i
const LEADING_SLASH_PATTERN = /^ ?\/ ?/
const TRAILING_SLASH_PATTERN = / ?\/ ?$/
const CLAUSE_END_PATTERN = /^\s*(?:$|[,;(])/

/** Returns `note` with each second amount ("plus 2 tbsp", "about 2 cups") times `scale`. Sizes are unchanged. */
export function scaleNote(note, rowUnitId, scale) {
  if (scale === 1) return note

  let scaledNote = ''
  let offset = 0
  for (const amount of findNoteAmounts(note, rowUnitId).filter(({ kind }) => kind === 'total')) {
    const scaledAmount = scaleAmount(amount, scale)
    const noun = inflectName(note.slice(amount.endOffset, amount.nounEndOffset), amount, scaledAmount)
    scaledNote += note.slice(offset, amount.startOffset) + formatAmount(scaledAmount) + noun
    offset = amount.nounEndOffset
  }
  return scaledNote + note.slice(offset)
}

/** Returns the amount in `unitId` that restates the row's amount as a clause of `note`, or null. */
export function findEquivalentAmount(note, unitId) {
  const amounts = findNoteAmounts(note, null).filter(({ kind }) => kind === 'total')
  // Beside an addition, the figure can be a sum: "1 cup plus 2 tbsp (140 g)".
  if (!amounts.every(amount => amount.isWholeClause)) return null
  const equivalents = amounts.filter(amount => amount.unit === unitId)
  return equivalents.length === 1 ? equivalents[0] : null
}

/** Returns `note` without the clause that holds `amount`. */
export function removeNoteAmount(note, amount) {
  const slashMatch = note.slice(amount.endOffset).match(LEADING_SLASH_PATTERN)
  if (slashMatch) return note.slice(0, amount.startOffset) + note.slice(amount.endOffset + slashMatch[0].length)

  const precedingText = note.slice(0, amount.startOffset)
  if (TRAILING_SLASH_PATTERN.test(precedingText)) {
    return precedingText.replace(TRAILING_SLASH_PATTERN, '') + note.slice(amount.endOffset)
  }

  const textBefore = precedingText.replace(/[,;]? ?\(?$/, '')
  const textAfter = note.slice(amount.endOffset).replace(/^\)/, '')
  return textBefore ? textBefore + textAfter : textAfter.replace(/^[,;]? ?/, '')
}

/**
 * Returns `row` with the addition that opens its note ("plus 2 oz") summed into its quantity, or else `row` itself.
 * An addition with a purpose of its own, such as "plus 20 g for the tin", stays in the note.
 */
export function includeAddition(row) {
  const { quantity, quantityMax, unit, note } = row
  const [addition] = note && quantity && !quantityMax && isMeasureUnit(unit) ? findNoteAmounts(note, unit) : []
  const isAddition =
    getUnit(addition?.unit)?.dimension === getUnit(unit)?.dimension &&
    addition?.quantityMax === null &&
    ADDITION_PREFIX_PATTERN.test(note.slice(0, addition.startOffset)) &&
    CLAUSE_END_PATTERN.test(note.slice(addition.endOffset))
  if (!isAddition) return row

  const sum = quantity + convertQuantity(addition.quantity, addition.unit, unit)
  return { ...row, quantity: sum, note: removeNoteAmount(note, { ...addition, startOffset: 0 }) }
}
