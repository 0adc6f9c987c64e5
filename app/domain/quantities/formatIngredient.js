import { formatAmount } from './formatAmount'
import { inflectName } from './inflectName'
import { findEquivalentAmount, removeNoteAmount, scaleNote } from './noteAmounts'
import { scaleAmount } from './scaleAmount'

/** When the note states the amount in the converted unit ("200g/7oz"), that figure replaces the computed one. */
function getDisplayedAmountAndNote(row, scale, conversionOptions) {
  const note = row.note ?? ''
  const amount = scaleAmount(row, scale, conversionOptions)
  const isConverted = amount.unit !== (row.unit ?? null)
  const equivalent = isConverted && amount.quantityMax === null && findEquivalentAmount(note, amount.unit)
  if (!equivalent) return { amount, note }
  return { amount: scaleAmount(equivalent, scale), note: removeNoteAmount(note, equivalent) }
}

/**
 * Formats an ingredient row, `{ quantity, quantityMax, unit, name, note }`, for display. Returns the strings
 * `{ amount, name, note, text }`, where `text` is the amount followed by the name.
 */
export function formatIngredient(row, { scale = 1, unitSystem = 'asWritten', gramsPerCup = null } = {}) {
  const { amount, note } = getDisplayedAmountAndNote(row, scale, { unitSystem, gramsPerCup })
  const amountText = formatAmount(amount)
  const name = inflectName(row.name ?? '', row, amount)
  return { amount: amountText, name, note: scaleNote(note, row.unit, scale), text: `${amountText} ${name}`.trim() }
}
