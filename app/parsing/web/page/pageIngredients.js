import { parseRecipeFacts } from '../../facts/recipeFacts'
import { parseIngredientLine } from '../../ingredient/parseIngredientLine'
import { parseSectionTitle } from '../../text/headers'
import { splitIntoRuns } from '../../text/sequences'
import { hasAmount, hasLetter, isProse, isTitle, startsWithAmount } from './lineKinds'
import { joinRowParts } from './rowParts'
import { findLeadingIndexes, findListEnd } from './sections'

const MIN_UNLABELLED_AMOUNT_COUNT = 4
const MAX_CONTROL_LENGTH = 40
const TITLE_LOOKAHEAD_LINE_COUNT = 3
const SCALE_CONTROL_PATTERN = /^(?:[\d½./]{1,3} ?[x×] ?)+$/i

/** Returns whether `line` states the servings or a time, or is a row of scaling buttons: "1x 2x 3x". */
function isControl({ text }) {
  if (text.length > MAX_CONTROL_LENGTH) return false
  const { remainingText, ...facts } = parseRecipeFacts(text)
  return SCALE_CONTROL_PATTERN.test(text) || (Object.keys(facts).length > 0 && !remainingText.includes(' '))
}

const canBeRow = line => hasLetter(line) && (startsWithAmount(line) || !isTitle(line))
const canBeFirstRow = line =>
  canBeRow(line) && !isProse(line) && (hasAmount(line) || (line.listItem && !line.isLink)) && !isControl(line)

// The colon makes parseIngredientList take the line for a sub-heading.
const formatTitle = line => `${line.text.replace(/ ?:$/, '')}:`

/** Returns the list at the start of `lines` as { rows, textLines }; `textLines` includes the sub-headings. */
function readList(lines) {
  const candidateIndexes = findLeadingIndexes(lines, canBeFirstRow)
  const anchorIndex = candidateIndexes.find(index => startsWithAmount(lines[index])) ?? candidateIndexes[0]
  if (anchorIndex === undefined) return { rows: [], textLines: [] }

  const { shape, listItem } = lines[anchorIndex]
  const precedesAmount = index => lines.slice(index + 1, index + 1 + TITLE_LOOKAHEAD_LINE_COUNT).some(startsWithAmount)
  function isEnd(line, index) {
    if (line.headingLevel) return !parseSectionTitle(line.text) && !precedesAmount(index)
    return isProse(line) && !(listItem && line.shape === shape)
  }
  const listLines = lines.slice(0, findListEnd(lines, anchorIndex, isEnd))

  const isInList = line => line.shape === shape || (line.listItem && startsWithAmount(line))
  const rows = new Set(
    listLines.filter(line => isInList(line) && canBeRow(line) && (line.listItem || !isControl(line))),
  )
  const textLines = listLines.flatMap((line, index) => {
    if (rows.has(line)) return line.text
    const isBetweenLists = index > anchorIndex && !line.isLink && !line.listItem
    const isSubheading = rows.has(listLines[index + 1]) && (isTitle(line) || isBetweenLists)
    return isSubheading && parseSectionTitle(formatTitle(line)) ? formatTitle(line) : []
  })
  return { rows: [...rows], textLines }
}

const isMeasuredRow = line => startsWithAmount(line) && parseIngredientLine(line.text).unit !== null

/** Returns the runs of `lines` that read as an ingredient list without a header, each from its first amount. */
function findUnlabelledRuns(lines) {
  return splitIntoRuns(lines, line => isProse(line) || (line.isLink && !startsWithAmount(line)))
    .filter(run => run.filter(startsWithAmount).length >= MIN_UNLABELLED_AMOUNT_COUNT && run.some(isMeasuredRow))
    .map(run => {
      const { shape } = run.find(isMeasuredRow)
      return run.slice(run.findIndex(line => line.shape === shape && startsWithAmount(line)))
    })
}

// A blog post can repeat the list in its story. The recipe card, which class names mark, is the exact one.
const getScore = ({ rows }) =>
  rows.filter(row => hasAmount(row) && !row.isLink).length * (rows[0]?.role === 'ingredients' ? 2 : 1)

function pickBestList(lists) {
  const candidates = lists.filter(list => list.rows.length > 1 && getScore(list) > 0)
  return candidates.reduce((best, list) => (best && getScore(best) >= getScore(list) ? best : list), null)
}

/** Returns the most complete list under an ingredients header or class name as { rows, textLines, section }, or null. */
export function findLabelledList(sections) {
  const ingredientSections = sections.filter(section => section.kind === 'ingredients')
  return pickBestList(ingredientSections.map(section => ({ ...readList(joinRowParts(section.lines)), section })))
}

/** Like findLabelledList, for a run of amounts anywhere outside a nutrition section. */
export function findUnlabelledList(sections) {
  const readLists = section =>
    findUnlabelledRuns(joinRowParts(section.lines)).map(run => ({ ...readList(run), section }))
  return pickBestList(sections.filter(section => section.kind !== 'nutrition').flatMap(readLists))
}
