import { parseUnit } from '../ingredient/parseUnit'
import { getOverlap } from './geometry/boxes'
import { findBoxBeside, findBoxesAbove } from './geometry/neighbors'

const MAX_UNIT_GAP_EM = 10
const UNIT_WORD_PATTERN = /^[a-z]+\.?$/i
const NUMBER_PATTERN = /^[\d¼-¾⅓⅔%][\d¼-¾⅓⅔%/., ]*$/

function findNumberBox(boxes, unitBox) {
  const leftBox = findBoxBeside(boxes, unitBox, -1)
  const isNear = leftBox && -getOverlap(leftBox, unitBox) < MAX_UNIT_GAP_EM * unitBox.em
  return [...(isNear ? [leftBox] : []), ...findBoxesAbove(boxes, unitBox)].find(box => NUMBER_PATTERN.test(box.text))
}

/** Joins each unit that has a column of its own, or that wrapped within its cell, to its number. */
export function joinUnitCells(boxes) {
  const unitBoxesByNumberBox = new Map()
  for (const unitBox of boxes.filter(box => UNIT_WORD_PATTERN.test(box.text) && parseUnit(box.text))) {
    const numberBox = findNumberBox(boxes, unitBox)
    if (numberBox && !unitBoxesByNumberBox.has(numberBox)) unitBoxesByNumberBox.set(numberBox, unitBox)
  }

  const joinedBoxes = new Set(unitBoxesByNumberBox.values())
  return boxes
    .filter(box => !joinedBoxes.has(box))
    .map(box => {
      const unitBox = unitBoxesByNumberBox.get(box)
      return unitBox ? { ...box, text: `${box.text} ${unitBox.text}` } : box
    })
}
