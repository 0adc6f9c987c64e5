import { readQuantity } from '../../domain/quantities/text/readAmount'
import { tokenize } from '../../domain/quantities/text/tokenize'
import { normalizeCharacters } from './cleanLine'

/**
 * Parses the editor's quantity field. Returns `{ quantity, quantityMax }`, both null for blank `text`, or null when
 * `text` is not a number or an ascending range.
 */
export function parseQuantity(text) {
  // A leading or trailing decimal separator is a normal state while typing: ",5", "2.". "1 500" is one number.
  const tokens = tokenize(
    normalizeCharacters(text)
      .trim()
      .replace(/^,/, '.')
      .replace(/^(\d{1,2}) (?=\d{3}$)/, '$1')
      .replace(/(\d)[.,]$/, '$1'),
  )
  if (tokens.length === 0) return { quantity: null, quantityMax: null }

  const range = tokens[0].isNumeric ? readQuantity(tokens, 0) : null
  return range?.end === tokens.length ? { quantity: range.quantity, quantityMax: range.quantityMax } : null
}
