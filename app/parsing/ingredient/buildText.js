import { readAmount } from '../../domain/quantities/text/readAmount'
import { PER_ITEM_WORDS } from '../../domain/quantities/text/vocabulary'
import { getUnit, isMeasureUnit } from '../../domain/quantities/units'
import { findClosingBracket, isOpeningBracket } from './brackets'
import { ROLES } from './tokenRoles'

const LEADING_PUNCTUATION = new Set([',', ';', ':', '.', '/', '|', '=', '-', '–', '—', '*', ')', ']', '}'])
const TRAILING_PUNCTUATION = new Set([',', ';', ':', '/', '-', '–', '—', '*', '('])

const appendText = (text, separator, addition) => (text && addition ? text + separator + addition : text || addition)

/** Returns the source text of the tokens from `start` to `end`, without the punctuation at either end. */
function sliceTokens(text, tokens, start, end) {
  let first = start
  let last = end - 1
  while (first <= last && LEADING_PUNCTUATION.has(tokens[first].word)) first += 1
  while (first <= last && TRAILING_PUNCTUATION.has(tokens[last].word)) last -= 1
  return first <= last ? text.slice(tokens[first].startOffset, tokens[last].endOffset) : ''
}

/** Like `sliceTokens`, but turns the brackets that open the range into clauses: "(ripe), diced" gives "ripe, diced". */
function sliceClauses(text, tokens, start, end) {
  let clauses = ''
  for (let index = start; index < end; index += 1) {
    if (LEADING_PUNCTUATION.has(tokens[index].word)) continue
    if (!isOpeningBracket(tokens[index])) return appendText(clauses, ', ', sliceTokens(text, tokens, index, end))

    const closingIndex = findClosingBracket(tokens, index, end)
    clauses = appendText(clauses, ', ', sliceTokens(text, tokens, index + 1, closingIndex))
    index = closingIndex
  }
  return clauses
}

/** In a note, a plain weight is the row's total unless the row counts packages or the weight is hyphenated. */
function needsPerItemWord(sizeTokens, unitId) {
  const amount = getUnit(unitId)?.isPackage ? null : readAmount(sizeTokens, 0)
  if (!isMeasureUnit(amount?.unit) || amount.isHyphenated) return false
  return !sizeTokens.some(token => PER_ITEM_WORDS.has(token.word) || token.word === 'total')
}

function buildNotePart(text, tokens, start, end, unitId) {
  const { role } = tokens[start]
  const clauses = sliceClauses(text, tokens, start, end)
  if (role === ROLES.addedAmount) return `plus ${clauses}`
  return role === ROLES.pieceSize && needsPerItemWord(tokens.slice(start, end), unitId) ? `${clauses} each` : clauses
}

/** Returns `{ name, note }` from the roles of `tokens`. The note keeps the order in which its parts were written. */
export function buildNameAndNote(text, tokens, unitId) {
  let name = ''
  let note = ''
  let start = 0
  while (start < tokens.length) {
    const { role } = tokens[start]
    let end = start + 1
    while (end < tokens.length && tokens[end].role === role) end += 1

    if (role === ROLES.name) name = appendText(name, ' ', sliceTokens(text, tokens, start, end))
    else if (role !== ROLES.amount) note = appendText(note, ', ', buildNotePart(text, tokens, start, end, unitId))
    start = end
  }
  return { name: name || null, note: note || null }
}
