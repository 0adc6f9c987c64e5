// Helps with typing one ingredient row. Each function takes the row's inputs: { quantity, unit, name, note }.
import { toPlural } from '../../domain/inflection'
import { normalizeText } from '../../domain/normalizeText'
import { formatUnit, UNIT_IDS } from '../../domain/quantities/units'
import { parseIngredientLine } from '../../parsing/ingredient/parseIngredientLine'
import { parseQuantity } from '../../parsing/ingredient/parseQuantity'
import { createIngredientInputs } from './formState'

const MAX_SUGGESTION_COUNT = 8

/** Distributes a whole line typed into one input, such as "2 leeks" or "200g", over the inputs. */
export function splitTypedLine({ quantity, unit, name, note }) {
  const inputs = { quantity, unit, name, note }
  const isAmountEmpty = `${quantity}${unit}`.trim() === ''
  const hasWordsInQuantity = /\p{L}/u.test(quantity) && parseQuantity(quantity) === null && unit.trim() === ''
  if (!isAmountEmpty && !hasWordsInQuantity) return inputs

  const row = parseIngredientLine(`${quantity} ${name}`)
  if (!row.name || (hasWordsInQuantity && row.quantity === null)) return inputs
  return createIngredientInputs({ ...row, note: [row.note, note].filter(Boolean).join(', ') })
}

/** Returns `[{ label, changes }]`, where `changes` are the inputs after choosing that name. */
export function suggestNames(inputs, suggestIngredients) {
  const splitInputs = splitTypedLine(inputs)
  const isPlural = splitInputs.unit === '' && parseQuantity(splitInputs.quantity)?.quantity > 1
  return suggestIngredients(splitInputs.name, MAX_SUGGESTION_COUNT)
    .map(({ label }) => (isPlural ? toPlural(label) : label).toLowerCase())
    .filter(label => label !== inputs.name.trim().toLowerCase())
    .map(label => ({ label, changes: { ...splitInputs, name: label } }))
}

export function suggestUnits(inputs) {
  const query = normalizeText(inputs.unit.trim())
  return UNIT_IDS.map(unitId => formatUnit(unitId, parseQuantity(inputs.quantity)?.quantity))
    .filter(label => label.startsWith(query) && label !== query)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(label => ({ label, changes: { unit: label } }))
}
