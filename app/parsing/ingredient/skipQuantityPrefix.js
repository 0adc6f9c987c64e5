import { createWordSet } from '../../domain/createWordSet'
import { readQuantity, readSimpleAmount } from '../../domain/quantities/text/readAmount'
import { APPROXIMATION_WORDS, PARTITIVE_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { DEGREE_WORDS, LABEL_WORDS, PART_WORDS } from './descriptorWords'
import { ROLES, skipWhile } from './tokenRoles'

const MAX_PART_PREFIX_LENGTH = 8
const MAX_LABEL_LENGTH = 6
const QUALIFIER_WORDS = createWordSet(
  '~ . : optional up to at least just over under plus packed good additional between',
)

const isQualifier = ({ word }) =>
  APPROXIMATION_WORDS.has(word) || QUALIFIER_WORDS.has(word) || SIZE_WORDS.has(word) || DEGREE_WORDS.has(word)

/** Returns the index after the qualifiers at `start` when a quantity follows them ("a scant ½ cup"), or null. */
function skipQualifiers(tokens, start) {
  const hasArticle = tokens[start]?.word === 'a' && start + 1 < tokens.length && isQualifier(tokens[start + 1])
  const end = skipWhile(tokens, hasArticle ? start + 1 : start, isQualifier)
  if (readQuantity(tokens, end)) return end
  return hasArticle ? start : null
}

/** Returns the index after a prefix that names a part ("finely grated zest of", "leaves from"), or null. */
function skipPartPrefix(tokens) {
  let hasPartWord = false
  for (let index = 0; index < Math.min(tokens.length, MAX_PART_PREFIX_LENGTH); index += 1) {
    const { word, isNumeric } = tokens[index]
    // "Juice 1 lemon" names a part, but "Lemon juice 2 tbsp" has its amount after the name.
    if (isNumeric)
      return hasPartWord && index + 1 < tokens.length && !readSimpleAmount(tokens, index)?.unit ? index : null
    if (hasPartWord && (PARTITIVE_WORDS.has(word) || word === 'from')) {
      const end = skipQualifiers(tokens, index + 1)
      if (end !== null) tokens[index].role = ROLES.amount
      return end
    }
    if (word === ',' || word === ':' || word === 'or') return null
    hasPartWord ||= PART_WORDS.has(word)
  }
  return null
}

/** Returns the index of the line's quantity, after words that belong to the note: "about", "scant", "juice of". */
export function skipQuantityPrefix(tokens) {
  if (tokens.length === 0 || tokens[0].isNumeric) return 0
  return skipQualifiers(tokens, 0) ?? skipPartPrefix(tokens) ?? 0
}

/** Returns `tokens` without an opening label, which belongs to the note: "To serve:", "For the sauce:". */
export function removeLabel(tokens) {
  if (!LABEL_WORDS.has(tokens[0]?.word)) return tokens
  const colonIndex = tokens.slice(0, MAX_LABEL_LENGTH).findIndex(token => token.word === ':')
  return colonIndex > 0 && colonIndex + 1 < tokens.length ? tokens.slice(colonIndex + 1) : tokens
}
