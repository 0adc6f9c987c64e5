import { isFactLabel, isFactValue } from '../text/factLabels'
import { getHeaderKind } from '../text/headers'
import { CONNECTIVES, hasAnyWord, NUTRIENT_WORDS, splitWords, TIME_UNITS } from '../text/vocabulary'
import { findMinimum, getOverlap, getWidth } from './geometry/boxes'
import { findBoxBeside, findBoxesAbove, findBoxesBelow } from './geometry/neighbors'

const MAX_VALUE_GAP_EM = 35
// A small error in the slope adds up across a wide table.
const MAX_ROW_OFFSET_EM = 1
const MAX_NUTRIENT_DISTANCE_EM = 4
// These are also ingredients, so they are labels only near other nutrients.
const AMBIGUOUS_LABEL_PATTERN = /^(?:salt|sugars?|sel|sucres?|sal|sale|salz|zucker|zout|suikers?)\b/i
const REFERENCE_HEADER_PATTERN = /^(?:per|pour|pro|por) 100 ?(?:g|ml)$/i
const YIELD_LABEL_PATTERN = /^(?:serv|yield|makes)/i
const YIELD_VALUE_PATTERN = /^\d+ \p{L}+$/u

const LABEL_CELL_PATTERN = /(?:(?:total|saturated|sat\.?) (?=fat|carb))?[a-zß-ÿ]+(?: time)?(?: ?\([a-z]+\))?/gi
const VALUE_CELL_PATTERN = /\d[\d.,]*(?: ?\p{L}+)?/gu
// "1 hr 10 mins" and "2151 kJ / 514 kcal" are one value each.
const COMPOUND_VALUE_PATTERN = /\d ?(?:h|hrs?|hours?|kj|to)\b|[/-]/i

function findCellTexts(box, boxes) {
  if (isFactValue(box.text) && !COMPOUND_VALUE_PATTERN.test(box.text)) {
    const isBelowLabel = findBoxesAbove(boxes, box).some(other => isFactLabel(other.text))
    return isBelowLabel ? box.text.match(VALUE_CELL_PATTERN) : []
  }
  const isRowOfLabels = isFactLabel(box.text) && !hasAnyWord(splitWords(box.text), CONNECTIVES)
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

/** Drops the "per 100 g" column of a nutrition table, so that each label is paired with its amount per serving. */
function removeReferenceColumn(boxes) {
  const header = boxes.find(box => REFERENCE_HEADER_PATTERN.test(box.text))
  const nextHeader = header && findBoxBeside(boxes, header, 1, MAX_ROW_OFFSET_EM)
  if (!nextHeader) return boxes

  const isReferenceValue = box => box.y >= header.y && getOverlap(box, header) > 0 && isFactValue(box.text)
  return boxes.filter(box => box !== header && box !== nextHeader && !isReferenceValue(box))
}

function findLabels(boxes) {
  const labels = boxes.filter(box => isFactLabel(box.text) && getHeaderKind(box.text) !== 'nutrition')
  const isAmbiguous = box => AMBIGUOUS_LABEL_PATTERN.test(box.text)
  const nutrients = labels.filter(box => hasAnyWord(splitWords(box.text), NUTRIENT_WORDS) && !isAmbiguous(box))
  const isNearNutrient = box =>
    nutrients.some(nutrient => Math.abs(nutrient.y - box.y) < MAX_NUTRIENT_DISTANCE_EM * box.em)
  return labels.filter(box => !isAmbiguous(box) || isNearNutrient(box))
}

function findValue(boxes, label, usedBoxes) {
  const rightBox = findBoxBeside(boxes, label, 1, MAX_ROW_OFFSET_EM)
  const isNear = rightBox && -getOverlap(rightBox, label) < MAX_VALUE_GAP_EM * label.em
  if (isNear && YIELD_LABEL_PATTERN.test(label.text) && YIELD_VALUE_PATTERN.test(rightBox.text)) return rightBox

  // Where the number of servings was not recognized, its label must not take the time next to it.
  const isMismatch = box => YIELD_LABEL_PATTERN.test(label.text) && hasAnyWord(splitWords(box.text), TIME_UNITS)
  const isFreeValue = box => isFactValue(box.text) && !usedBoxes.has(box) && !isMismatch(box)
  if (isNear && isFreeValue(rightBox)) return rightBox

  const stackedValues = [...findBoxesBelow(boxes, label), ...findBoxesAbove(boxes, label)].filter(isFreeValue)
  return findMinimum(stackedValues, box => Math.abs(box.y - label.y))
}

function joinPair(label, value) {
  const name = label.text.replace(/\s*\(.*|:$/, '').replace(/(?<=\S) totale?s?$/i, '')
  const [, kilocalories] = /kj ?\/ ?kcal/i.test(label.text) ? value.text.split('/') : []
  return `${name}: ${kilocalories ?? value.text}`
}

/** Joins each label of a time, servings or nutrition table to the value beside, below or above it. */
export function joinFactTables(lineBoxes) {
  const boxes = removeReferenceColumn(lineBoxes.flatMap(box => splitTableRow(box, lineBoxes)))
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
