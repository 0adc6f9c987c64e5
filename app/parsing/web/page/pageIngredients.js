import { parseRecipeFacts } from '../../facts/recipeFacts'
import { parseIngredientLine } from '../../ingredient/parseIngredientLine'
import { parseSectionTitle } from '../../text/headers'
import { hasAmount, hasLetter, isProse, isTitle, startsWithAmount } from './lineKinds'
import { findListEnd } from './sections'

const MAX_LEAD_IN_LINE_COUNT = 8
const MAX_ROW_LINE_COUNT = 3
const MIN_UNLABELLED_ROW_COUNT = 4
const BARE_AMOUNT_PATTERN = /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ .,/–-]{0,9}(?:\p{L}{1,4}\.?)?$/u
const SCALE_CONTROL_PATTERN = /^(?:[\d½./]{1,3} ?[x×] ?)+$/i

const isBareAmount = ({ text }) => BARE_AMOUNT_PATTERN.test(text) && !parseIngredientLine(text).name?.match(/\p{L}/u)

function isControl({ text }) {
  if (SCALE_CONTROL_PATTERN.test(text)) return true
  const { remainingText, ...facts } = text.length < 60 ? parseRecipeFacts(text) : {}
  return Object.keys(facts).length > 0 && !remainingText.includes(' ')
}

/** Joins the amount, name and note of a row that the page sets as separate blocks. */
function joinRowParts(lines) {
  const groups = []
  for (const line of lines) {
    const group = groups[groups.length - 1]
    if (line.listItem && line.listItem === group?.[0].listItem) group.push(line)
    else groups.push([line])
  }
  const joinLines = parts => ({
    ...parts[0],
    isBold: false,
    shape: parts[0].listItem ? `li@${parts[0].listItemDepth}` : parts[0].shape,
    text: parts.map(part => part.text).join(' '),
  })
  const isOneRow = group =>
    group.length <= MAX_ROW_LINE_COUNT &&
    !group[0].headingLevel &&
    !group[0].text.endsWith(':') &&
    group.filter(line => startsWithAmount(line) && hasLetter(line)).length < 2
  const rows = groups.flatMap(group =>
    group[0].listItem && isOneRow(group)
      ? { ...joinLines(group), isBold: group.length === 1 && group[0].isBold }
      : group,
  )

  const joinedRows = []
  for (let index = 0; index < rows.length; index += 1) {
    const [row, nextRow] = [rows[index], rows[index + 1]]
    const isPair =
      nextRow &&
      nextRow.sharedDepth > row.sharedDepth &&
      !row.headingLevel &&
      isBareAmount(row) !== isBareAmount(nextRow) &&
      nextRow.sharedDepth > (rows[index + 2]?.sharedDepth ?? 0)
    joinedRows.push(
      isPair
        ? {
            ...row,
            isBold: false,
            text: isBareAmount(row) ? `${row.text} ${nextRow.text}` : `${nextRow.text} ${row.text}`,
          }
        : row,
    )
    if (isPair) index += 1
  }
  return joinedRows
}

const isRow = line => hasLetter(line) && !isTitle(line) && !isProse(line)
const isListStart = line =>
  isRow(line) && (line.listItem ? !line.isLink || hasAmount(line) : hasAmount(line)) && !isControl(line)

function readList(lines, header) {
  const candidateIndexes = lines
    .slice(0, MAX_LEAD_IN_LINE_COUNT)
    .flatMap((line, index) => (isListStart(line) ? index : []))
  const anchorIndex = candidateIndexes.find(index => startsWithAmount(lines[index])) ?? candidateIndexes[0]
  if (anchorIndex === undefined) return { textLines: [], amountCount: 0, lastLine: header }

  const { shape, listItem } = lines[anchorIndex]
  const isEnd = (line, index) =>
    (isProse(line) && !(listItem && line.shape === shape)) ||
    (line.headingLevel && !parseSectionTitle(line.text) && !lines.slice(index + 1, index + 4).some(startsWithAmount))
  const listLines = lines.slice(0, findListEnd(lines, anchorIndex, isEnd))
  const isListRow = line =>
    (line.shape === shape || (startsWithAmount(line) && line.listItem)) &&
    hasLetter(line) &&
    !(isTitle(line) && !startsWithAmount(line)) &&
    !isControl(line)

  const textLines = listLines.flatMap((line, index) => {
    if (isListRow(line)) return line.text
    const nextLine = listLines[index + 1]
    const isGroupTitle = nextLine && isListRow(nextLine) && (isTitle(line) || (index > anchorIndex && !line.isLink))
    const title = `${line.text.replace(/ ?:$/, '')}:`
    return isGroupTitle && parseSectionTitle(title) ? title : []
  })
  const rows = listLines.filter(isListRow)
  return { textLines, amountCount: rows.filter(hasAmount).length, lastLine: rows[rows.length - 1] }
}

function findUnlabelledLists(section) {
  const runs = [[]]
  for (const line of section.lines) {
    if (isProse(line) || (line.isLink && !startsWithAmount(line))) runs.push([])
    else if (
      runs[runs.length - 1].length > 0 ||
      (startsWithAmount(line) && parseIngredientLine(line.text).unit && !isControl(line))
    )
      runs[runs.length - 1].push(line)
  }
  return runs
    .filter(run => run.filter(startsWithAmount).length >= MIN_UNLABELLED_ROW_COUNT)
    .map(run => readList(joinRowParts(run), null))
}

/** Returns the most complete ingredient list of `sections` as { textLines, startIndex, endIndex, isLabelled }, or null. */
export function findIngredientList(sections) {
  const labelledLists = sections
    .filter(section => section.kind === 'ingredients')
    .map(section => ({ ...readList(joinRowParts(section.lines), section.header), section, isLabelled: true }))
  const pickBest = lists =>
    lists.reduce((best, list) => (list.amountCount > (best?.amountCount ?? 1) ? list : best), null)
  return (
    pickBest(labelledLists) ??
    pickBest(
      sections.flatMap(section => findUnlabelledLists(section).map(list => ({ ...list, section, isLabelled: false }))),
    )
  )
}
