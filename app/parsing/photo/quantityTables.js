import { parseUnit } from '../ingredient/parseUnit'
import { getHeaderKind } from '../text/headers'
import { joinWrappedText } from '../text/sequences'
import { CONNECTIVES, hasAnyWord, isFoodWord, NUTRIENT_WORDS, splitWords, VERBS } from '../text/vocabulary'
import { findBoxesInRange, getOverlap, sortTopDown } from './geometry/boxes'
import { findMarkedBox } from './geometry/fragments'
import { findBoxBeside } from './geometry/neighbors'
import { repairCharacters } from './repairCharacters'
import { joinUnitCells } from './unitCells'

const MAX_CELL_LENGTH = 20
const MAX_CELL_PITCH_EM = 12
const MAX_COLUMN_GAP_EM = 0.3
const MAX_NAME_GAP_EM = 70
const MAX_NAME_WORD_COUNT = 10
const MAX_VERB_NAME_WORD_COUNT = 4
const MIN_CELL_COUNT = 2
// The cell of a name that wraps lies between its two lines.
const MAX_ROW_OFFSET_EM = 0.9
const MIN_WRAPPED_OFFSET_EM = 0.3
const MAX_WRAPPED_OFFSET_RATIO = 1.35
const PERSON_COUNT_PATTERN = /^(\d{1,2}) ?p$/i
const UNIT_SUFFIX_PATTERN = /\s*\((\p{L}+)(?:\)|\s+([^()]*)\))/u
// Meal kits mark a name with footnote signs and allergen numbers.
const FOOTNOTE_PATTERN = /\*|(?<!\([^)]*) \d{1,2}\)/g

const isUnit = text => text === 'cm' || parseUnit(text) !== null

function isCell(box) {
  if (box.text.length > MAX_CELL_LENGTH || /^\d+[.)]$/.test(box.text)) return false

  const text = repairCharacters(box.text)
  const words = splitWords(text).filter(word => word !== 'x' && word !== 'p' && !CONNECTIVES.has(word))
  if (!/^[\p{N}%]/u.test(text)) return /^\p{Ll}+$/u.test(text) && isUnit(text)
  return words.length === 0 || (words.length <= 2 && isUnit(words.at(-1)) && !isFoodWord(words[0]))
}

function groupIntoColumns(cells) {
  const columns = []
  for (const cell of cells) {
    const isAbove = other =>
      getOverlap(other, cell) > -MAX_COLUMN_GAP_EM * cell.em && cell.y - other.y < MAX_CELL_PITCH_EM * cell.em
    const column = columns.find(columnCells => columnCells.slice(-3).some(isAbove))
    if (column) column.push(cell)
    else columns.push([cell])
  }
  return columns.filter(column => column.length >= MIN_CELL_COUNT)
}

function isName(box, cell) {
  if (!box || /^\p{N}|: \d/u.test(box.text) || -getOverlap(box, cell) > MAX_NAME_GAP_EM * cell.em) return false
  const words = splitWords(box.text)
  // The percentage beside "Total Fat 23g" is no amount.
  if (/\d ?m?g$/.test(box.text) && hasAnyWord(words, NUTRIENT_WORDS) && cell.text.endsWith('%')) return false

  const isInstruction = VERBS.has(words[0]) && words.length > MAX_VERB_NAME_WORD_COUNT
  return words.length > 0 && words.length <= MAX_NAME_WORD_COUNT && !isInstruction && !getHeaderKind(box.text)
}

/** Returns [{ cell, name }] for the side of `column` that holds the names, or [] when it is not a quantity column. */
function findRows(column, textBoxes) {
  const findSide = direction =>
    column
      .map(cell => ({ cell, name: findBoxBeside(textBoxes, cell, direction, MAX_ROW_OFFSET_EM) }))
      .filter(({ cell, name }) => isName(name, cell))
  const countFoods = rows => rows.filter(({ name }) => splitWords(name.text).some(isFoodWord)).length
  const [leftRows, rightRows] = [findSide(-1), findSide(1)]
  const isNumbering = column.every((cell, index) => Number(cell.text) > Number(column[index - 1]?.text ?? 0))
  // Step numbers stand closer to their steps than to the ingredients on their other side.
  const precedesText = isNumbering && column.every(cell => findMarkedBox(textBoxes, cell))
  const rows = !precedesText && countFoods(leftRows) > countFoods(rightRows) ? leftRows : rightRows
  const minRowCount = isNumbering && column.length > 2 ? column.length : column.length / 2
  return rows.length >= Math.max(MIN_CELL_COUNT, minRowCount) && countFoods(rows) > 0 ? rows : []
}

/** The columns after the first give the amounts for more people. */
function isAlternativeColumn(column, boxes, cells) {
  const followsCell = cell => cells.has(findBoxBeside(boxes, cell, -1))
  return column.filter(followsCell).length > column.length / 2
}

/** Moves a unit that the table gives after the name, as in "rice (g)", to the cell. */
function joinRow(name, cell) {
  const text = name.text.replace(FOOTNOTE_PATTERN, '')
  const [suffix, unit, remark] = UNIT_SUFFIX_PATTERN.exec(text) ?? []
  const hasUnitSuffix = unit && isUnit(unit) && splitWords(cell.text).every(word => CONNECTIVES.has(word))
  if (!hasUnitSuffix) return { ...name, text, amountCell: cell.text }
  return { ...name, text: text.replace(suffix, remark ? ` (${remark})` : ''), amountCell: `${cell.text} ${unit}` }
}

function findEmptyRows(rows, textBoxes) {
  const names = rows.map(row => row.name)
  const isInNameColumn = box => names.some(name => Math.abs(name.left - box.left) < box.em / 2)
  const margin = 2 * names[0].em
  return findBoxesInRange(textBoxes, names[0].y - margin, names.at(-1).y + margin).filter(
    box => !names.includes(box) && isInNameColumn(box),
  )
}

function findOtherNameLine(name, cell, emptyRows) {
  const offset = cell.y - name.y
  if (Math.abs(offset) < MIN_WRAPPED_OFFSET_EM * name.em) return undefined
  return emptyRows.find(
    box => (box.y - cell.y) * offset > 0 && Math.abs(box.y - cell.y) < MAX_WRAPPED_OFFSET_RATIO * Math.abs(offset),
  )
}

function joinNameLines(first, second) {
  const text = joinWrappedText(sortTopDown([first, second]).map(box => box.text))
  return { ...first, text, y: (first.y + second.y) / 2, right: Math.max(first.right, second.right) }
}

/** Removes the quantity columns of ingredient tables, and gives each name its `amountCell` (null when empty). */
export function joinQuantityTables(lineBoxes) {
  const boxes = joinUnitCells(lineBoxes)
  const cells = new Set(boxes.filter(isCell))
  const textBoxes = boxes.filter(box => !cells.has(box))
  const replacements = new Map()
  for (const column of groupIntoColumns([...cells])) {
    const isAlternative = isAlternativeColumn(column, boxes, cells)
    const rows = isAlternative ? [] : findRows(column, textBoxes)
    if (isAlternative || rows.length > 0) column.forEach(cell => replacements.set(cell, null))
    if (rows.length === 0) continue

    const [, personCount] = PERSON_COUNT_PATTERN.exec(column[0].text) ?? []
    if (personCount) replacements.set(column[0], { ...column[0], text: `Serves ${personCount}` })
    const emptyRows = findEmptyRows(rows, textBoxes)
    for (const box of emptyRows) replacements.set(box, { ...box, amountCell: null })
    for (const { cell, name } of rows) {
      const otherLine = findOtherNameLine(name, cell, emptyRows)
      if (otherLine) replacements.set(otherLine, null)
      replacements.set(name, joinRow(otherLine ? joinNameLines(name, otherLine) : name, cell))
    }
  }
  return sortTopDown(boxes.map(box => (replacements.has(box) ? replacements.get(box) : box)).filter(Boolean))
}
