import { findNoteAmounts } from './findNoteAmounts'
import { formatAmount } from './formatAmount'
import { inflectName } from './inflectName'
import { scaleAmount } from './scaleAmount'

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
  // Beside another amount, the figure can be a sum: "1 cup plus 2 tbsp (140 g)".
  const [amount] = amounts
  return amounts.length === 1 && amount.isWholeClause && amount.unit === unitId ? amount : null
}

/** Returns `note` without the clause that holds `amount`. */
export function removeNoteAmount(note, amount) {
  const textBefore = note.slice(0, amount.startOffset).replace(/[,;]? ?\(?$/, '')
  const textAfter = note.slice(amount.endOffset).replace(/^\)/, '')
  return textBefore ? textBefore + textAfter : textAfter.replace(/^[,;]? ?/, '')
}
