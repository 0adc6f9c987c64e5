import { readSimpleAmount } from '../../domain/quantities/text/readAmount'
import { tokenize } from '../../domain/quantities/text/tokenize'
import { cleanLine } from './cleanLine'

/** Returns `{ quantity, quantityMax, unit, name, note }` for one ingredient line, with null for each absent part. */
export function parseIngredientLine(line) {
  const text = cleanLine(line)
  const tokens = tokenize(text)
  const { quantity = null, quantityMax = null, unit = null, end = 0 } = readSimpleAmount(tokens, 0) ?? {}
  const [name, ...notes] = text.slice(tokens[end]?.startOffset ?? text.length).split(',')
  return { quantity, quantityMax, unit, name: name.trim() || null, note: notes.join(',').trim() || null }
}
