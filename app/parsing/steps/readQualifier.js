import { singularizeWord } from '../../domain/inflection'
import { readAmount, startsWithNumber } from '../../domain/quantities/text/readAmount'
import { ARTICLES } from '../../domain/quantities/text/readNumber'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isFoodWord } from '../ingredient/nameTerm'
import { isWord, LINKING_WORDS, PORTION_WORDS, SUPPLEMENT_WORDS } from './stepWords'

// "1 1/2 fl. oz." has eight tokens.
const MAX_AMOUNT_TOKEN_COUNT = 8
const MAX_QUALIFIER_TOKEN_COUNT = 20

/** Returns the longest amount that ends before the token at `end`, with its `start`, or null. */
function readAmountBefore(tokens, end) {
  for (let start = Math.max(end - MAX_AMOUNT_TOKEN_COUNT, 0); start < end; start += 1) {
    const amount = startsWithNumber(tokens[start]) ? readAmount(tokens, start) : null
    const isBareArticle = ARTICLES.has(tokens[start].word) && !amount?.unit
    if (amount?.end === end && !isBareArticle) return { ...amount, start }
  }
  return null
}

const isDescriptor = word => word !== 'and' && isWord(word) && !isFoodWord(word)

/** Skips the equivalent in "1 cup (120 g) flour". Returns the index of its opening bracket, or -1. */
function findOpeningBracket(tokens, closingIndex) {
  const start = Math.max(closingIndex - MAX_AMOUNT_TOKEN_COUNT, 0)
  const offset = tokens.slice(start, closingIndex).findLastIndex(token => token.word === '(')
  return offset < 0 ? -1 : start + offset
}

function readExtent(word) {
  if (PORTION_WORDS.has(singularizeWord(word))) return 'portion'
  return SUPPLEMENT_WORDS.has(word) ? 'supplement' : null
}

/**
 * Reads the words before the name that starts at the token `nameIndex`. Returns `{ extent, statedAmount, isDefinite }`.
 * `extent` is 'portion' ("half the sugar", "a slice of ham"), 'supplement' ("more sugar") or null.
 */
export function readQualifier(tokens, nameIndex) {
  const qualifier = { extent: null, statedAmount: null, isDefinite: false }
  const minIndex = Math.max(nameIndex - MAX_QUALIFIER_TOKEN_COUNT, 0)
  for (let index = nameIndex - 1; index >= minIndex; index -= 1) {
    const { word } = tokens[index]
    const extent = readExtent(word)
    if (extent) return { ...qualifier, extent }

    const amount = qualifier.statedAmount ? null : readAmountBefore(tokens, index + 1)
    if (amount) {
      qualifier.statedAmount = amount
      index = amount.start
    } else if (tokens[index + 1].word === 'of' && readUnit(tokens, index)) {
      return { ...qualifier, extent: 'portion' }
    } else if (word === ')') {
      index = findOpeningBracket(tokens, index)
    } else if (word === 'the') {
      qualifier.isDefinite = true
    } else if (!LINKING_WORDS.has(word) && !isDescriptor(word)) {
      break
    }
  }
  return qualifier
}
