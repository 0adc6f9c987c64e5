import { readAmount, readDimensions } from './text/readAmount'
import { readUnit } from './text/readUnit'
import { tokenize } from './text/tokenize'
import { APPROXIMATION_WORDS, PER_ITEM_WORDS } from './text/vocabulary'
import { getUnit, isMeasureUnit } from './units'

const CLAUSE_SEPARATORS = new Set([',', ';', '(', ')'])
const TOTAL_WORDS = new Set(['total', 'altogether', 'combined', 'together'])
// "cut into 50 g pieces", "40 to a pound".
const PORTION_WORDS = new Set(['into', 'per', 'size', 'every'])
// A number without a unit counts ingredients only after these: "from 2 lemons", but not "cut in 4".
const COUNT_INTRODUCERS = new Set(['from', 'plus', '+', 'or', 'of', 'and', 'with', 'use', 'substitute', '~'])
const NON_COUNT_WORDS = new Set(
  `% percent ° º degree degrees c f count ct per to x × - / : second seconds minute minutes min mins hour hours hr hrs
  h day days week weeks month months year years times proof`.split(/\s+/),
)
const PORTION_UNITS = new Set(['tsp', 'tbsp', 'cup'])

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
  return isIntroduced && !isLeadingZero && !NON_COUNT_WORDS.has(tokens[amount.end]?.word)
}

/** Returns 'size' for the size of one package or piece, 'total' for an amount that scales, or null for neither. */
function classifyAmount(tokens, index, amount, context) {
  if (!isMeasureUnit(amount.unit)) {
    return !context.isPerItem && !context.isPortion && isIngredientCount(tokens, index, amount) ? 'total' : null
  }
  if (context.isPortion) return null
  const precedesPackage = getUnit(readUnit(tokens, amount.end)?.unit)?.isPackage
  if (context.isPerItem || amount.isHyphenated || precedesPackage) return 'size'
  const isPackageSize = context.isPackageRow && !context.isTotal && !PORTION_UNITS.has(amount.unit)
  return isPackageSize ? 'size' : 'total'
}

function findClauseAmounts(tokens, isPackageRow) {
  const context = {
    isPackageRow: isPackageRow && !COUNT_INTRODUCERS.has(tokens[0]?.word),
    isPerItem: tokens.some(token => PER_ITEM_WORDS.has(token.word)),
    isTotal: tokens.some(token => TOTAL_WORDS.has(token.word)),
    isPortion: false,
  }
  const amounts = []
  let index = 0
  while (index < tokens.length) {
    context.isPortion ||= PORTION_WORDS.has(tokens[index].word)
    const dimensions = readDimensions(tokens, index)
    const amount = dimensions ? null : readAmount(tokens, index)
    const kind = amount && (tokens[index].isNumeric || amount.unit) && classifyAmount(tokens, index, amount, context)
    if (kind) {
      const isWholeClause = index === 0 && amount.end === tokens.length
      const offsets = { startOffset: tokens[index].startOffset, endOffset: tokens[amount.end - 1].endOffset }
      amounts.push({ ...amount, ...offsets, kind, isWholeClause })
    }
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
