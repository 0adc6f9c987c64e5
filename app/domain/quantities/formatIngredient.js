import { formatAmount } from './formatAmount'
import { inflectName } from './inflectName'
import { findEquivalentAmount, includeAddition, removeNoteAmount, scaleNote } from './noteAmounts'
import { scaleAmount } from './scaleAmount'
import { getUnit } from './units'

// `gramsPerCup` is the weight of the food as it is bought.
const COOKED_PATTERN = /\bcooked\b/i

/** "1 lb 2 oz" converts as one amount. The spoons that are added to a cup never convert, and stay in the note. */
function includeConvertedAddition(row, unitSystem) {
  const system = getUnit(row.unit)?.system
  const isConverted = unitSystem !== 'asWritten' && system && system !== unitSystem
  return isConverted && row.unit !== 'cup' ? includeAddition(row) : row
}

/** When the note states the amount in the converted unit ("200g/7oz"), that figure replaces the computed one. */
function getDisplayedAmountAndNote(row, scale, conversionOptions) {
  const note = row.note ?? ''
  const amount = scaleAmount(row, scale, conversionOptions)
  const isConverted = amount.unit !== (row.unit ?? null)
  const equivalent = isConverted && amount.quantityMax === null && findEquivalentAmount(note, amount.unit)
  if (!equivalent) return { amount, note }
  return { amount: scaleAmount(equivalent, scale), note: removeNoteAmount(note, equivalent) }
}

/** A row without an amount has nothing to scale, so one that was written as a phrase stays one: "oil for the tin". */
function getUnmeasuredPhrase({ quantity, unit, name, note, sourceText }) {
  const phrase = `${name} ${note}`
  return (quantity ?? null) === null && !unit && sourceText === phrase && !/\d/.test(note) ? phrase : null
}

/**
 * Formats an ingredient row, `{ quantity, quantityMax, unit, name, note }`, for display. Returns the strings
 * `{ amount, name, note, text }`, where `text` is the amount followed by the name.
 */
export function formatIngredient(
  row,
  { scale = 1, unitSystem = 'asWritten', gramsPerCup = null, hasFluidOunces } = {},
) {
  const phrase = getUnmeasuredPhrase(row)
  if (phrase) return { amount: '', name: phrase, note: '', text: phrase }

  const { amount, note } = getDisplayedAmountAndNote(includeConvertedAddition(row, unitSystem), scale, {
    unitSystem,
    hasFluidOunces,
    gramsPerCup: COOKED_PATTERN.test(row.name) ? null : gramsPerCup,
  })
  const amountText = formatAmount(amount)
  const name = inflectName(row.name ?? '', row, amount)
  return { amount: amountText, name, note: scaleNote(note, row.unit, scale), text: `${amountText} ${name}`.trim() }
}
