import { isFactLabel, isFactValue } from '../text/factLabels'
import { CONNECTIVES, countWords, NUTRIENT_WORDS, splitWords } from '../text/vocabulary'
import { getOverlap, getWidth } from './geometry/boxes'
import { findBoxBeside, findBoxesAbove, findBoxesBelow } from './geometry/neighbors'

const MAX_VALUE_GAP_EM = 35
// A small error in the slope adds up across a wide table.
const MAX_ROW_OFFSET_EM = 1
const MAX_NUTRIENT_DISTANCE_EM = 4
// These are also ingredients, so they are labels only near other nutrients.
const AMBIGUOUS_LABEL_PATTERN = /^(?:salt|sugars?|sel|sucres?|sal|sale|salz|zucker|zout|suikers?)\b/i
const YIELD_LABEL_PATTERN = /^(?:serv|yield|makes)/i
const YIELD_VALUE_PATTERN = /^\d+ \p{L}+$/u

const LABEL_CELL_PATTERN = /(?:(?:total|saturated|sat\.?) (?=fat|carb))?\p{L}+(?: time)?(?: ?\(\p{L}+\))?/giu
const VALUE_CELL_PATTERN = /\d[\d.,]*(?: ?\p{L}+)?/gu
// "1 hr 10 mins" and "2151 kJ / 514 kcal" are one value each.
const COMPOUND_VALUE_PATTERN = /\d ?(?:h|hrs?|hours?|kj|to)\b|[/-]/i

function findCellTexts(box, boxes) {
  if (isFactValue(box.text) && !COMPOUND_VALUE_PATTERN.test(box.text)) {
    const isBelowLabel = findBoxesAbove(boxes, box).some(other => isFactLabel(other.text))
    return isBelowLabel ? box.text.match(VALUE_CELL_PATTERN) : []
  }
  const isRowOfLabels = isFactLabel(box.text) && countWords(splitWords(box.text), CONNECTIVES) === 0
  return isRowOfLabels && findBoxesBelow(boxes, box).some(other => isFactValue(other.text))
    ? box.text.match(LABEL_CELL_PATTERN)
    : []
}

/** Recognition can return the labels or the values of a table's row as one line. Returns a box for each cell. */
function splitTableRow(box, boxes) {
  const texts = findCellTexts(box, boxes)
  if (texts.length <= 1) return [box]

  const cellWidth = getWidth(box) / texts.length
  return texts.map((text, index) => ({
    ...box,
    text,
    left: box.left + index * cellWidth,
    right: box.left + (index + 1) * cellWidth,
  }))
}

function findLabels(boxes) {
  const labels = boxes.filter(box => isFactLabel(box.text))
  const isAmbiguous = box => AMBIGUOUS_LABEL_PATTERN.test(box.text)
  const nutrients = labels.filter(box => countWords(splitWords(box.text), NUTRIENT_WORDS) > 0 && !isAmbiguous(box))
  const isNearNutrient = box =>
    nutrients.some(nutrient => Math.abs(nutrient.y - box.y) < MAX_NUTRIENT_DISTANCE_EM * box.em)
  return labels.filter(box => !isAmbiguous(box) || isNearNutrient(box))
}

function findValue(boxes, label, usedBoxes) {
  const rightBox = findBoxBeside(boxes, label, 1, MAX_ROW_OFFSET_EM)
  const isNear = rightBox && -getOverlap(rightBox, label) < MAX_VALUE_GAP_EM * label.em
  if (isNear && YIELD_LABEL_PATTERN.test(label.text) && YIELD_VALUE_PATTERN.test(rightBox.text)) return rightBox

  const candidates = [...(isNear ? [rightBox] : []), ...findBoxesBelow(boxes, label), ...findBoxesAbove(boxes, label)]
  return candidates.find(box => isFactValue(box.text) && !usedBoxes.has(box))
}

function joinPair(label, value) {
  const name = label.text.replace(/\s*\(.*|:$/, '').replace(/(?<=\S) totale?s?$/i, '')
  const [, kilocalories] = /kj ?\/ ?kcal/i.test(label.text) ? value.text.split('/') : []
  return `${name}: ${kilocalories ?? value.text}`
}

/** Joins each label of a time, servings or nutrition table to the value beside, below or above it. */
export function joinFactTables(lineBoxes) {
  const boxes = lineBoxes.flatMap(box => splitTableRow(box, lineBoxes))
  const textsByLabel = new Map()
  const usedBoxes = new Set()
  for (const label of findLabels(boxes)) {
    const value = findValue(boxes, label, usedBoxes)
    if (!value) continue
    usedBoxes.add(value)
    textsByLabel.set(label, joinPair(label, value))
  }
  return boxes.filter(box => !usedBoxes.has(box)).map(box => ({ ...box, text: textsByLabel.get(box) ?? box.text }))
}
