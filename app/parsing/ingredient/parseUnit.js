import { readUnit } from '../../domain/quantities/text/readUnit'
import { tokenize } from '../../domain/quantities/text/tokenize'

/** Returns the identifier of the unit that the whole of `text` spells, or null. */
export function parseUnit(text) {
  const tokens = tokenize(text)
  const match = readUnit(tokens, 0)
  return match?.end === tokens.length ? match.unit : null
}
