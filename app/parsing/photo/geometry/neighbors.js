import { findBoxesInRange, findMinimum, getCenterX, getOverlap } from './boxes'

// Distances between line centres, in em.
const MIN_LINE_PITCH = 0.55
const MAX_LINE_PITCH = 4
const MAX_ROW_OFFSET = 0.75

// Each function takes `boxes` sorted top down.

function findAdjacentRow(box, candidates) {
  const overlappingBoxes = candidates.filter(other => getOverlap(box, other) > 0)
  const nearestBox = findMinimum(overlappingBoxes, other => Math.abs(other.y - box.y))
  const isInNearestRow = other => Math.abs(other.y - nearestBox.y) < MAX_ROW_OFFSET * box.em
  return overlappingBoxes
    .filter(other => other === nearestBox || (isInNearestRow(other) && getOverlap(other, nearestBox) <= 0))
    .sort((first, second) => Math.abs(first.y - box.y) - Math.abs(second.y - box.y))
}

/** Returns the boxes of the next row that `box` overlaps, nearest first. Several mean that `box` spans columns. */
export const findBoxesBelow = (boxes, box) =>
  findAdjacentRow(box, findBoxesInRange(boxes, box.y + MIN_LINE_PITCH * box.em, box.y + MAX_LINE_PITCH * box.em))

export const findBoxesAbove = (boxes, box) =>
  findAdjacentRow(box, findBoxesInRange(boxes, box.y - MAX_LINE_PITCH * box.em, box.y - MIN_LINE_PITCH * box.em))

/** Returns the nearest box of the same row on the left (`direction` -1) or the right (1) of `box`, or null. */
export function findBoxBeside(boxes, box, direction, maxRowOffset = MAX_ROW_OFFSET) {
  const candidates = findBoxesInRange(boxes, box.y - maxRowOffset * box.em, box.y + maxRowOffset * box.em).filter(
    other => getOverlap(box, other) < box.em / 2 && (getCenterX(other) - getCenterX(box)) * direction > 0,
  )
  const nearestBox = findMinimum(candidates, other => -getOverlap(box, other))
  const sameColumnBoxes = candidates.filter(other => getOverlap(other, nearestBox) > 0)
  return findMinimum(sameColumnBoxes, other => Math.abs(other.y - box.y))
}
