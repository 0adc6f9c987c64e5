import { createWordSet } from '../createWordSet'
import { readAmount, readDimensions } from './text/readAmount'
import { readUnit } from './text/readUnit'
import { tokenize } from './text/tokenize'
import { APPROXIMATION_WORDS, COMMENT_WORDS, NUMBER_WORD_VALUES, PER_ITEM_WORDS, SIZE_WORDS } from './text/vocabulary'
import { getUnit, isMeasureUnit, isSpoonOrCup } from './units'

const CLAUSE_SEPARATORS = new Set([',', ';', '(', ')'])
const TOTAL_WORDS = new Set(['total', 'altogether', 'combined', 'together'])
// What follows these describes a portion: "cut into 50 g pieces".
const PORTION_WORDS = new Set(['into', 'size', 'every'])
// A number without a unit counts ingredients only after these: "from 2 lemons", but not "cut in 4".
const COUNT_INTRODUCERS = new Set(['from', 'plus', '+', 'or', 'of', 'and', 'with', 'use', 'substitute', '~'])
const NON_COUNT_WORDS = createWordSet(`
  % percent ° º degree degrees c f count ct per to x × - / : second seconds minute minutes min mins hour hours hr hrs
  h day days week weeks month months year years times proof
`)
// A participle ends the noun: "1 egg beaten".
const NOUN_PART_PATTERN = /^(?![a-z]{3,}(?:ed|ten)$)[a-z-]+$/
const WORDS_AFTER_NOUN = new Set([
  ...COUNT_INTRODUCERS,
  ...COMMENT_WORDS,
  ...NUMBER_WORD_VALUES.keys(),
  'in',
  'more',
  'extra',
])
const MAX_NOUN_WORD_COUNT = 3
const MIN_GRADE = 13

function splitClauses(tokens) {
  const clauses = [[]]
  for (const token of tokens) {
    if (CLAUSE_SEPARATORS.has(token.word)) clauses.push([])
    else clauses[clauses.length - 1].push(token)
  }
  return clauses
}

function isIngredientCount(tokens, index, amount) {
  const previousWord = tokens[index - 1]?.word
  const isIntroduced = index === 0 || COUNT_INTRODUCERS.has(previousWord) || APPROXIMATION_WORDS.has(previousWord)
  const isLeadingZero = /^0\d/.test(tokens[index].word)
  // A shrimp grade: "21-25", "16/20".
  const isGrade =
    index === 0 && amount.end === tokens.length && tokens.length === 3 && Number(tokens[0].word) >= MIN_GRADE
  return isIntroduced && !isLeadingZero && !isGrade && !NON_COUNT_WORDS.has(tokens[amount.end]?.word)
}

/** Returns 'size' for the size of one package or piece, 'total' for an amount that scales, or null for neither. */
function classifyAmount(tokens, index, amount, context) {
  if (!isMeasureUnit(amount.unit)) {
    return !context.isPerItem && !context.isPortion && isIngredientCount(tokens, index, amount) ? 'total' : null
  }
  if (context.isPortion) return null
  const precedesPackage = getUnit(readUnit(tokens, amount.end)?.unit)?.isPackage
  if (context.isPerItem || amount.isHyphenated || precedesPackage) return 'size'
  const isPackageSize = context.isPackageRow && !context.isTotal && !isSpoonOrCup(amount.unit)
  return isPackageSize ? 'size' : 'total'
}

/** Returns the index after the noun phrase that a count at `start` refers to ("large egg yolk"), or `start`. */
function skipCountedNoun(tokens, start) {
  const isNounPart = ({ word }) => NOUN_PART_PATTERN.test(word) && !WORDS_AFTER_NOUN.has(word)
  let end = start
  while (end < tokens.length && isNounPart(tokens[end])) end += 1
  return end - start > MAX_NOUN_WORD_COUNT || SIZE_WORDS.has(tokens[end - 1].word) ? start : end
}

// A slash separates two statements of one amount: "6 oz/180 g".
const isClauseBoundary = token => !token || token.word === '/'

function locateAmount(tokens, index, amount) {
  const nounEnd = amount.unit ? amount.end : skipCountedNoun(tokens, amount.end)
  return {
    startOffset: tokens[index].startOffset,
    endOffset: tokens[amount.end - 1].endOffset,
    nounEndOffset: tokens[nounEnd - 1].endOffset,
    isWholeClause: isClauseBoundary(tokens[index - 1]) && isClauseBoundary(tokens[amount.end]),
  }
}

function findClauseAmounts(tokens, isPackageRow) {
  const context = {
    isPackageRow: isPackageRow && !COUNT_INTRODUCERS.has(tokens[0]?.word),
    isPerItem: tokens.some(token => PER_ITEM_WORDS.has(token.word)),
    isTotal: tokens.some(token => TOTAL_WORDS.has(token.word)),
    isPortion: tokens.some(token => token.word === 'per'),
  }
  const amounts = []
  let index = 0
  while (index < tokens.length) {
    context.isPortion ||= PORTION_WORDS.has(tokens[index].word)
    const dimensions = readDimensions(tokens, index)
    const amount = dimensions ? null : readAmount(tokens, index)
    const kind = amount && (tokens[index].isNumeric || amount.unit) && classifyAmount(tokens, index, amount, context)
    if (kind) amounts.push({ ...amount, ...locateAmount(tokens, index, amount), kind })
    index = dimensions?.end ?? amount?.end ?? index + 1
  }
  return amounts
}

/**
 * Returns the amounts in the `note` of a row measured in `rowUnitId`, in order, each with its offsets in `note` and
 * its `kind`: 'total' scales with the row, 'size' describes one package or piece. Lengths, times and temperatures are
 * not amounts.
 */
export function findNoteAmounts(note, rowUnitId) {
  const isPackageRow = Boolean(getUnit(rowUnitId)?.isPackage)
  return splitClauses(tokenize(note)).flatMap(tokens => findClauseAmounts(tokens, isPackageRow))
}
