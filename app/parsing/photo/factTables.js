import { CONNECTIVES, countWords, FACT_LABEL_WORDS, NUTRIENT_WORDS, splitWords, TIME_UNITS } from '../text/vocabulary'
import { getOverlap, getWidth } from './geometry/boxes'
import { findBoxBeside, findBoxesAbove, findBoxesBelow } from './geometry/neighbors'

const MAX_LABEL_WORD_COUNT = 4
const MAX_VALUE_WORD_COUNT = 4
const MAX_VALUE_GAP_EM = 35
const QUALIFIER_WORDS = new Set(['total', 'dont', 'of', 'which', 'g', 'kj', 'mg', 'per', 'serving'])
// These are also ingredients, so they are labels only beside other nutrients.
const AMBIGUOUS_LABEL_PATTERN = /^(?:salt|sugars?|sel|sucres?|sal|sale|salz|zucker|zout|suikers?)\b/i
const LABEL_CELL_PATTERN = /(?:(?:total|saturated|sat\.?) (?=fat|carb))?\p{L}+(?: time)?(?: ?\(\p{L}+\))?/giu
const VALUE_CELL_PATTERN = /\d[\d.,]*(?: ?\p{L}+)?/gu
const ROW_OF_VALUES_PATTERN = /^\d[\d.,]*(?: ?\p{L}{1,7})?(?: \d[\d.,]*(?: ?\p{L}{1,7})?){1,9}$/u
const VALUE_UNITS = new Set(['g', 'mg', 'kj', 'kcal', 'cal', 'to', 'people', 's'])

function isLabel(box, maxWordCount = MAX_LABEL_WORD_COUNT) {
  const words = splitWords(box.text).filter(word => !QUALIFIER_WORDS.has(word) || word === 'total')
  if (/\d/.test(box.text) || words.length === 0 || words.length > maxWordCount) return false
  return words.every(word => FACT_LABEL_WORDS.has(word) || NUTRIENT_WORDS.has(word))
}

function isValue(box, label, isBeside) {
  if (!box || !/^[<~]?\d/.test(box.text)) return false
  const words = splitWords(box.text)
  const isValueWord = word => VALUE_UNITS.has(word) || TIME_UNITS.has(word) || FACT_LABEL_WORDS.has(word)
  const isYield = isBeside && words.length === 1 && /^(?:serv|yield|makes)/i.test(label.text)
  const isNear = -getOverlap(box, label) < MAX_VALUE_GAP_EM * label.em
  return isNear && words.length <= MAX_VALUE_WORD_COUNT && (isYield || words.every(isValueWord))
}

function findValue(boxes, label, usedBoxes) {
  const rightBox = findBoxBeside(boxes, label, 1)
  if (isValue(rightBox, label, true) && !usedBoxes.has(rightBox)) return rightBox
  const candidates = [...findBoxesBelow(boxes, label), ...findBoxesAbove(boxes, label)]
  return candidates.find(box => isValue(box, label, false) && !usedBoxes.has(box))
}

function joinPair(label, value) {
  const name = label.text.replace(/\s*\(.*|:$/, '').replace(/(?<=\S) totale?s?$/i, '')
  const [, kilocalories] = /kj ?\/ ?kcal/i.test(label.text) ? value.text.split('/') : []
  return `${name}: ${kilocalories ?? value.text}`
}

const isRowOfLabels = box =>
  isLabel(box, Infinity) &&
  !splitWords(box.text).some(word => CONNECTIVES.has(word)) &&
  (box.text.match(LABEL_CELL_PATTERN) ?? []).length > 1

/** Recognition can return the labels or the values of a table's row as one line. Returns a box for each cell. */
function splitTableRow(box, boxes) {
  const isRowOfValues =
    ROW_OF_VALUES_PATTERN.test(box.text) && findBoxesAbove(boxes, box).some(other => isLabel(other, Infinity))
  if (!isRowOfValues && !(isRowOfLabels(box) && findBoxesBelow(boxes, box).some(other => /^\d/.test(other.text))))
    return box

  const texts = box.text.match(isRowOfValues ? VALUE_CELL_PATTERN : LABEL_CELL_PATTERN)
  const cellWidth = getWidth(box) / texts.length
  return texts.map((text, index) => ({
    ...box,
    text,
    left: box.left + index * cellWidth,
    right: box.left + (index + 1) * cellWidth,
  }))
}

function findLabels(boxes) {
  const labels = boxes.filter(box => isLabel(box))
  const isNutrient = box =>
    countWords(splitWords(box.text), NUTRIENT_WORDS) > 0 && !AMBIGUOUS_LABEL_PATTERN.test(box.text)
  const nutrients = labels.filter(isNutrient)
  const isNearNutrient = box => nutrients.some(nutrient => Math.abs(nutrient.y - box.y) < 4 * box.em)
  return labels.filter(box => !AMBIGUOUS_LABEL_PATTERN.test(box.text) || isNearNutrient(box))
}

/** Joins each label of a time, servings or nutrition table to the value beside, below or above it. */
export function joinFactTables(unsplitBoxes) {
  const boxes = unsplitBoxes.flatMap(box => splitTableRow(box, unsplitBoxes))
  const textsByLabel = new Map()
  const usedBoxes = new Set()
  for (const label of findLabels(boxes)) {
    const value = findValue(boxes, label, usedBoxes)
    if (!value) continue
    usedBoxes.add(value)
    textsByLabel.set(label, joinPair(label, value))
  }
  return boxes
    .filter(box => !usedBoxes.has(box))
    .map(box => (textsByLabel.has(box) ? { ...box, text: textsByLabel.get(box) } : box))
}
