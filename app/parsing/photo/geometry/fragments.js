import { getOverlap, getWidth, sortTopDown } from './boxes'
import { findBoxBeside, findBoxesAbove, findBoxesBelow } from './neighbors'

const MAX_WORD_GAP_EM = 1.6
const MAX_MARKER_GAP_EM = 3
const MAX_FRAGMENT_OFFSET_EM = 0.5
// A large step number hangs below the centre of its line.
const MAX_MARKER_OFFSET_EM = 1.2
const MAX_COLUMN_ERROR_EM = 0.5
const MARKER_PATTERN = /^(?:\d{1,2}[.):]?|[^\p{L}\p{N}])$/u

function startsColumn(boxes, box) {
  const neighbors = [...findBoxesAbove(boxes, box), ...findBoxesBelow(boxes, box)]
  return neighbors.some(other => Math.abs(other.left - box.left) < MAX_COLUMN_ERROR_EM * box.em)
}

/** Returns the line that the bullet or step number `marker` belongs to, or null. */
export function findMarkedBox(boxes, marker) {
  const box = findBoxBeside(boxes, marker, 1, MAX_MARKER_OFFSET_EM)
  if (!box || -getOverlap(marker, box) > MAX_MARKER_GAP_EM * box.em) return null

  const [upperBox] = findBoxesAbove(boxes, box)
  const isBesideUpperBox = upperBox && marker.y - upperBox.y < MAX_MARKER_OFFSET_EM * box.em
  return isBesideUpperBox && /^\p{Ll}/u.test(box.text) && getOverlap(marker, upperBox) <= 0 ? upperBox : box
}

function findNextFragment(boxes, box) {
  if (MARKER_PATTERN.test(box.text)) return findMarkedBox(boxes, box)

  const nextBox = findBoxBeside(boxes, box, 1, MAX_FRAGMENT_OFFSET_EM)
  const isNear = nextBox && -getOverlap(box, nextBox) < MAX_WORD_GAP_EM * Math.min(box.em, nextBox.em)
  return isNear && !MARKER_PATTERN.test(nextBox.text) && !startsColumn(boxes, nextBox) ? nextBox : null
}

function joinBoxes(first, second) {
  const widerBox = getWidth(first) > getWidth(second) ? first : second
  return { ...widerBox, text: `${first.text} ${second.text}`, left: first.left, right: second.right }
}

/** Rejoins lines that recognition split at a wide space, and joins step numbers and bullets to their text. */
export function mergeFragments(boxes) {
  const remainingBoxes = new Map(boxes.map(box => [box, box]))
  for (const box of [...boxes].sort((first, second) => second.left - first.left)) {
    const nextBox = findNextFragment(boxes, box)
    if (!remainingBoxes.has(nextBox)) continue

    remainingBoxes.set(box, joinBoxes(box, remainingBoxes.get(nextBox)))
    remainingBoxes.delete(nextBox)
  }
  return sortTopDown(remainingBoxes.values())
}
