import { hasMarker, startsBlock } from './linePredicates'
import { sumEvidence } from './evidence'
import { joinWrappedText, splitIntoRuns } from './sequences'
import { CONNECTIVES, hasAnyWord, isCompoundFood, isFoodWord, REMARKS, STAPLES } from './vocabulary'

const MIN_INDENT_EM = 0.45
const MAX_ROW_LINE_COUNT = 6
const MAX_SUBHEADING_WORD_COUNT = 5
const MIN_MARKED_RATIO = 0.4
// The longest line of a list of short lines is not full.
const MIN_WRAPPED_LENGTH = 16
const AMOUNT_LEAD_IN_PATTERN = /(?:\b(?:or|about|plus|and|of|into|to)|[(/-])$/i
const TRAILING_AMOUNT_PATTERN = /\b(?:or|about|plus) [\d/]+(?: \([^()]*\))?$/

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0
const getIndent = (line, row) => [...row.slice(1), line].reduce((indentEm, rowLine) => indentEm + rowLine.indentEm, 0)
const isIndented = (line, row) => getIndent(line, row) > MIN_INDENT_EM

function isComplete(row) {
  const { text, words } = row.at(-1)
  return (
    text.length < MIN_WRAPPED_LENGTH ||
    /[.)]$/.test(text) ||
    isFoodWord(words.at(-1) ?? '') ||
    REMARKS.has(words.at(-1))
  )
}

function hasOpenParenthesis(row) {
  const text = row.map(line => line.text).join('')
  return countMatches(text, /\(/g) > countMatches(text, /\)/g)
}

// A positive sum means that `line` is the wrapped remainder of `row`.
const WRAP_EVIDENCE = [
  [-2.25, () => true],
  [4, (line, row) => row.at(-1).isOpenEnded],
  [3, (line, row) => hasOpenParenthesis(row)],
  [3, (line, row) => hasOpenParenthesis(row) && line.text.includes(')')],
  [2, isIndented],
  [2, (line, row) => line.isTight && (line.followsFullLine || isIndented(line, row))],
  [-2, line => line.amountCell && !line.isTight],
  [1, (line, row) => line.followsFullLine && row.at(-1).text.length >= MIN_WRAPPED_LENGTH],
  [-1.5, (line, row) => !line.followsFullLine && !(line.isTight && isIndented(line, row))],
  [1, line => line.startsLowercase],
  [3, line => /^\((?![oO]ptional\) \S|\d[^()]*\) \S)/.test(line.text)],
  [
    3,
    line =>
      !line.startsWithAmount && CONNECTIVES.has(line.words[0]) && line.words[0].length > 1 && !line.startsUppercase,
  ],
  [1.5, line => !line.startsWithAmount && !line.hasFood],
  [1.5, line => REMARKS.has(line.words[0]) && !line.hasFood && !line.startsWithAmount],
  [1.5, (line, row) => row[0].startsWithAmount && !row.some(rowLine => rowLine.hasFood)],
  [1.5, (line, row, list) => list.isBulleted && row[0].hasBullet],
  [-3, line => line.startsWithAmount],
  [-2, (line, row) => line.startsWithAmount && line.hasFood && !AMOUNT_LEAD_IN_PATTERN.test(row.at(-1).text)],
  [-2, (line, row) => line.isOpenEnded && isComplete(row) && !isIndented(line, row)],
  [-3, line => line.startsWithUnit && line.hasFood && !line.startsWithAmount],
  [-1.5, (line, row) => STAPLES.has(line.words[0]) && line.hasFood && isComplete(row)],
  [1, (line, row) => line.followsFullLine && !isComplete(row)],
  [0.75, line => line.followsFullLine && line.startsLowercase && line.words.length === 1],
  [-1.5, (line, row) => line.startsUppercase && !isIndented(line, row) && !row.at(-1).isOpenEnded],
  [
    2.5,
    (line, row) =>
      line.followsFullLine && !line.startsWithAmount && isCompoundFood(row.at(-1).words.at(-1), line.words[0]),
  ],
  [4, (line, row) => line.followsFullLine && TRAILING_AMOUNT_PATTERN.test(row.at(-1).text)],
  [3, line => /^\([^()]*\)$/.test(line.text)],
  [2, (line, row) => row.length === 1 && row[0].startsWithMeasure && row[0].words.length === 1],
  [-2, (line, row) => row.length > 1 && line.indentEm < -MIN_INDENT_EM],
  [-1.5, line => line.breakBefore === 'paragraph'],
]

function continuesRow(line, row, list) {
  if (hasMarker(line) || startsBlock(line) || row.length >= MAX_ROW_LINE_COUNT) return false
  if (list.isBulleted && line.text.endsWith(':')) return false
  if (row[0].sectionTitle && !row[0].isOpenEnded) return false
  if (line.sectionTitle && !line.startsLowercase && !row.at(-1).isOpenEnded && !isIndented(line, row)) return false
  if (line.amountCell && row.some(rowLine => rowLine.amountCell)) return false

  const comparedLine = line.amountCell ? { ...line, startsWithAmount: false } : line
  return sumEvidence(WRAP_EVIDENCE, comparedLine, row, list) > 0
}

/** A heading without a colon or "For the" is known by its style, and by the amounts that follow it. */
function isPlainHeading(row, nextLine, list) {
  const [line] = row
  const isSetApart = line.breakBefore === 'paragraph' && line.startsUppercase && !nextLine.breakBefore && !list.isSpaced
  const isOutsideList = list.isBulleted && nextLine.hasBullet && (line.breakBefore || line === list.firstLine)
  const readsAsIngredient = line.startsWithUnit || hasAnyWord(line.words, STAPLES) || hasAnyWord(line.words, REMARKS)
  const isShort = row.length === 1 && line.words.length <= MAX_SUBHEADING_WORD_COUNT
  return (isSetApart || isOutsideList) && isShort && !readsAsIngredient && nextLine.startsWithAmount
}

function getSubheading(row, nextRow, list) {
  const [line] = row
  // "- Pastry" is an ingredient, and "- For the pastry" a sub-heading.
  const isListItem = line.hasBullet && (!nextRow || !/[ :]/.test(line.text))
  if (line.sectionTitle && row.length === 1 && !line.amountCell && !isListItem) return line.sectionTitle

  const text = joinRow(row, 'text')
  if (!nextRow || line.hasBullet) return null
  if (list.isBulleted && text.endsWith(':')) return text.slice(0, -1)
  if (/\p{N}/u.test(text)) return null

  const isEmphasized = (line.isAllCapitals && !nextRow[0].isAllCapitals) || line.isMarkdownHeading
  return isEmphasized || isPlainHeading(row, nextRow[0], list) ? text : null
}

function joinRow(row, key) {
  const amountCell = row.find(line => line.amountCell)?.amountCell
  const text = joinWrappedText(row.map(line => line[key]))
  return amountCell ? `${amountCell} ${text}` : text
}

/** Joins wrapped `lines` into [{ text, sourceText, sectionTitle, isTableRow }], one for each ingredient. */
export function assembleIngredients(lines) {
  const isCommon = test => lines.filter(test).length >= MIN_MARKED_RATIO * lines.length
  const list = {
    firstLine: lines[0],
    isBulleted: isCommon(line => line.hasBullet),
    isSpaced: isCommon(line => line.breakBefore === 'paragraph'),
  }
  const rows = splitIntoRuns(lines, (line, row) => !continuesRow(line, row, list))

  const ingredients = []
  let sectionTitle = null
  rows.forEach((row, index) => {
    const subheading = getSubheading(row, rows[index + 1], list)
    if (subheading) sectionTitle = subheading
    if (subheading || !row.some(line => /\p{L}/u.test(line.text))) return

    const isTableRow = row.some(line => line.amountCell !== undefined)
    ingredients.push({ text: joinRow(row, 'text'), sourceText: joinRow(row, 'sourceText'), sectionTitle, isTableRow })
  })
  return ingredients
}
