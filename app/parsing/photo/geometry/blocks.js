import { findBoxesInRange, getMedian, getOverlap, getWidth } from './boxes'
import { findBoxesAbove, findBoxesBelow } from './neighbors'

// Perspective and stray marks make neighbouring blocks overlap a little.
const OVERLAP_TOLERANCE_EM = 0.4
const MIN_COLUMN_WIDTH_EM = 5
const MAX_COLUMN_DISTANCE_EM = 10

function createBlock(boxes, startsSection) {
  const em = getMedian(boxes.map(box => box.em))
  const tolerance = OVERLAP_TOLERANCE_EM * em
  return {
    boxes,
    startsSection,
    em,
    left: Math.min(...boxes.map(box => box.left)) + tolerance,
    right: Math.max(...boxes.map(box => box.right)) - tolerance,
    top: boxes[0].y - tolerance,
    bottom: boxes[boxes.length - 1].y + tolerance,
  }
}

/** Returns whether `box` reaches under a column to the right of `upperBox` that ended a few lines above. */
function spansEndedColumn(boxes, box, upperBox) {
  if (/^\p{Ll}/u.test(box.text) || box.right < upperBox.right + MIN_COLUMN_WIDTH_EM * box.em) return false
  const overhang = { left: upperBox.right, right: box.right }
  const boxesAbove = findBoxesInRange(boxes, box.y - MAX_COLUMN_DISTANCE_EM * box.em, upperBox.y)
  const nearestBox = boxesAbove.findLast(
    other => getOverlap(other, overhang) > 0 && other.right > box.left + getWidth(box) / 2,
  )
  return nearestBox !== undefined && nearestBox.left > upperBox.right
}

function findUpperLink(boxes, box) {
  const upperBoxes = findBoxesAbove(boxes, box)
  const lowerBoxes = upperBoxes.length === 1 ? findBoxesBelow(boxes, upperBoxes[0]) : []
  const isMutual = lowerBoxes.length === 1 && lowerBoxes[0] === box
  return isMutual && !spansEndedColumn(boxes, box, upperBoxes[0]) ? upperBoxes[0] : null
}

/**
 * Groups `boxes` into blocks: runs of lines that each lie directly below the last, and below no other.
 * Each box in the Set `sectionStarts` starts a block.
 */
export function findBlocks(boxes, sectionStarts) {
  const runsByLastBox = new Map()
  for (const box of boxes) {
    const upperBox = sectionStarts.has(box) ? null : findUpperLink(boxes, box)
    const run = runsByLastBox.get(upperBox) ?? []
    run.push(box)
    runsByLastBox.delete(upperBox)
    runsByLastBox.set(box, run)
  }
  return Array.from(runsByLastBox.values(), run => createBlock(run, sectionStarts.has(run[0])))
}
