import { createWordSet } from '../../domain/createWordSet'
import { DASHES, readSimpleAmount } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isAttached } from '../../domain/quantities/text/tokenize'
import { APPROXIMATION_WORDS, COMMENT_WORDS, PARTITIVE_WORDS } from '../../domain/quantities/text/vocabulary'
import { getUnit, isMeasureUnit } from '../../domain/quantities/units'
import { COMBINING_WORDS, CONTAINER_WORDS, LISTED_ADJECTIVES, PRESERVED_FORM_WORDS } from './descriptorWords'
import { endsCount } from './readTrailingAmount'
import { skipSize } from './readSecondAmounts'
import { findSharedListEnd } from './sharedList'
import { isConjunction, skipDescriptors } from './skipDescriptors'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

const SEPARATORS = new Set([',', ';', ':', '*', '†', '!', '=', '+', '…', '—', '→'])
const COMMENT_STARTERS = new Set([...SEPARATORS, ...COMMENT_WORDS, ...APPROXIMATION_WORDS])
// These start a comment before a number, and otherwise continue the name: "tuna in oil".
const JOINING_WORDS = new Set(['or', 'and', 'in', 'with', 'x', '×'])
const FILLER_WORDS = new Set([',', '.', ':', '-', '–', '—', '/', 'a', 'an', 'the', 'of'])
// "or" starts a comment before these, and otherwise joins two names: "chicken or vegetable stock".
const ALTERNATIVE_COMMENT_WORDS = createWordSet('a about an any as enough less more other so to two use your')
const WORDS_AFTER_PREPARATION = new Set(['and', 'or', '&', 'in', 'with', 'on', 'of', 'until', 'overnight', 'up'])
const WORDS_AFTER_COMBINING = new Set(['with', 'from', 'in', 'up'])
const PRESERVE_UNITS = new Set(['can', 'jar'])
const MAX_ABBREVIATION_LENGTH = 3
// A larger number at the end of a name is a grade: "Mehl Type 405".
const MAX_TRAILING_COUNT = 24

// A capital marks a proper name: "Van Houten cocoa".
const isFiller = ({ text, word }) => FILLER_WORDS.has(word) || (PARTITIVE_WORDS.has(word) && text[0] === word[0])

/** Claims the words that only join an amount to its name: "of", "de". Returns the next index. */
function claimFiller(tokens, start) {
  let index = start
  for (; index < tokens.length && isFiller(tokens[index]); index += 1) tokens[index].role = ROLES.amount
  return index
}

/** Reads the container of a measured amount, "400g tin", or a second one, "2 cans or bottles". */
function readContainer(tokens, start, unitId) {
  const isAlternative = tokens[start]?.word === 'or'
  if (!isAlternative && !isMeasureUnit(unitId)) return null

  const index = isAlternative ? start + 1 : start
  const match = CONTAINER_WORDS.has(tokens[index]?.word) ? { unit: 'package', end: index + 1 } : readUnit(tokens, index)
  if (!match || match.end === tokens.length || SEPARATORS.has(tokens[match.end].word)) return null
  const isContainer = getUnit(match.unit).isPackage || match.unit === 'piece' || tokens[match.end].word === 'of'
  return isContainer ? match : null
}

/** Returns the index of the name's first word, after any container, size and preparation. */
function findNameStart(tokens, { unit, end }) {
  const containerIndex = end > 0 ? claimFiller(tokens, end) : 0
  const container = readContainer(tokens, containerIndex, unit)
  const start = container ? claimFiller(tokens, container.end) : containerIndex
  if (PRESERVE_UNITS.has(container?.unit ?? unit) && PRESERVED_FORM_WORDS.has(tokens[start]?.word)) return start

  const descriptorEnd = skipDescriptors(tokens, start)
  if (descriptorEnd === start) return start
  const nameIndex = skipWhile(tokens, descriptorEnd, token => isConjunction(token) || token.word === 'of')
  return nameIndex < tokens.length ? nameIndex : start
}

/** A number ends the name when it is an amount ("Flour 200 g", "Eggs 2"), but not in "type 00 flour". */
function startsAmount(tokens, index) {
  const amount = isAttached(tokens, index) ? null : readSimpleAmount(tokens, index)
  if (!amount) return false
  const isTrailingCount = endsCount(tokens, amount.end) && amount.quantity > 0 && amount.quantity <= MAX_TRAILING_COUNT
  return amount.unit !== null || isTrailingCount
}

function startsComment(tokens, index) {
  const { word, isNumeric } = tokens[index]
  if (COMMENT_STARTERS.has(word)) return true
  if (isNumeric) return startsAmount(tokens, index)
  if (COMBINING_WORDS.has(word)) return WORDS_AFTER_COMBINING.has(tokens[index + 1]?.word)
  if (DASHES.has(word)) return !isAttached(tokens, index)
  if (word === '.') return !isAttached(tokens, index + 1) && tokens[index - 1].word.length > MAX_ABBREVIATION_LENGTH
  if (!JOINING_WORDS.has(word)) return false

  const nextToken = tokens[index + 1]
  return !nextToken || nextToken.isNumeric || (word === 'or' && ALTERNATIVE_COMMENT_WORDS.has(nextToken.word))
}

/** A preparation ends the name when no further name follows it: "2 onions finely chopped". */
function isTrailingDescriptor(tokens, descriptorEnd) {
  if (descriptorEnd === tokens.length) return true
  const { word, isNumeric } = tokens[descriptorEnd]
  return (
    isNumeric ||
    WORDS_AFTER_PREPARATION.has(word) ||
    word.endsWith('ly') ||
    word.endsWith('wise') ||
    startsComment(tokens, descriptorEnd)
  )
}

/** Claims the adjectives that open the name, without a size or preparation among them: "fresh chopped parsley". */
function claimAdjectives(tokens, start) {
  let index = start
  while (LISTED_ADJECTIVES.has(tokens[index]?.word)) {
    tokens[index].role = ROLES.name
    const hasComma = tokens[index + 1]?.word === ','
    const sizeIndex = hasComma ? index + 2 : index + 1
    const sizeEnd = skipSize(tokens, sizeIndex)
    const nextIndex = skipDescriptors(tokens, sizeEnd)
    const wordIndex = tokens[nextIndex]?.word === ',' ? nextIndex + 1 : nextIndex
    if (wordIndex >= tokens.length || startsComment(tokens, wordIndex)) return index + 1

    if (hasComma && wordIndex === sizeIndex) tokens[index + 1].role = ROLES.name
    assignRole(tokens, sizeIndex, sizeEnd, ROLES.pieceSize)
    index = wordIndex
  }
  return index
}

/** Returns the index after the name's word or inner descriptor at `index`, or `index` when the name ends there. */
function skipNamePart(tokens, index) {
  const descriptorEnd = skipDescriptors(tokens, index)
  if (descriptorEnd > index) return isTrailingDescriptor(tokens, descriptorEnd) ? index : descriptorEnd
  return startsComment(tokens, index) ? index : index + 1
}

/** Claims the name, which starts after `amount` and ends at the first comment. Returns the index after the name. */
export function readName(tokens, amount) {
  const start = findNameStart(tokens, amount)
  if (tokens[start]?.word === 'each' && amount.quantity !== null) {
    const listEnd = findSharedListEnd(tokens, start)
    assignRole(tokens, start, listEnd, ROLES.name)
    return listEnd
  }

  const nounIndex = claimAdjectives(tokens, start)
  let end = nounIndex === start ? Math.min(start + 1, tokens.length) : nounIndex
  while (end < tokens.length) {
    const nextIndex = skipNamePart(tokens, end)
    if (nextIndex === end) break
    end = nextIndex
  }
  assignRole(tokens, nounIndex, end, ROLES.name)
  return end
}
