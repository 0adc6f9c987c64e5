import { getCenterX, getMedian, getWidth, isMeasurable, sortTopDown } from './boxes'
import { findBoxesBelow } from './neighbors'

const MAX_MARGIN_SHIFT_EM = 0.6
const MIN_WIDTH_DIFFERENCE_EM = 3
const MAX_PITCH_ERROR_EM = 0.4
// What the drift of the margin counts for, in em of pitch error, when choosing the sign of the slope.
const DRIFT_WEIGHT = 10

/** Returns a Map from each box to the next line on the same left margin. */
function linkAlignedBoxes(boxes) {
  const links = new Map()
  for (const box of boxes) {
    const isAligned = other => Math.abs(other.left - box.left) < MAX_MARGIN_SHIFT_EM * box.em
    const lowerBox = findBoxesBelow(boxes, box).find(isAligned)
    if (lowerBox) links.set(box, lowerBox)
  }
  return links
}

// A frame is parallel to the image, so a slanted line is taller than its text by width × slope.
function estimateSlopeMagnitude(links) {
  const ratios = [...links]
    .filter(([upper, lower]) => Math.abs(getWidth(upper) - getWidth(lower)) > MIN_WIDTH_DIFFERENCE_EM * upper.em)
    .map(([upper, lower]) => (upper.height - lower.height) / (getWidth(upper) - getWidth(lower)))
  return Math.max(0, getMedian(ratios) ?? 0)
}

// Only the right slope leaves short and long lines evenly spaced.
function sumPitchErrors(links, slope) {
  const getStartY = box => box.y - (slope * getWidth(box)) / 2
  let errorSum = 0
  for (const [first, second] of links) {
    const third = links.get(second)
    if (!third) continue
    const error = Math.abs(getStartY(first) - 2 * getStartY(second) + getStartY(third)) / second.em
    errorSum += Math.min(error, MAX_PITCH_ERROR_EM)
  }
  return errorSum
}

function estimateMarginDrift(links) {
  const getPitch = (upper, lower) => lower.y - upper.y
  const drifts = [...links].map(([upper, lower]) => {
    const lastBox = links.get(lower) ?? lower
    return (lastBox.left - upper.left) / getPitch(upper, lastBox)
  })
  return getMedian(drifts) ?? 0
}

/**
 * Returns `boxes` as they would lie on a straight page. Perspective makes the slope of the lines and the drift of
 * the margin differ, so the two are estimated separately.
 */
export function removeSkew(boxes) {
  const links = linkAlignedBoxes(boxes.filter(isMeasurable))
  const drift = estimateMarginDrift(links)
  const magnitude = estimateSlopeMagnitude(links)
  const descendingAdvantage =
    sumPitchErrors(links, -magnitude) - sumPitchErrors(links, magnitude) - DRIFT_WEIGHT * drift
  const slope = descendingAdvantage >= 0 ? magnitude : -magnitude

  return sortTopDown(
    boxes.map(box => {
      const y = box.y - slope * getCenterX(box)
      const height = Math.max(box.height - magnitude * getWidth(box), box.height / 3)
      return { ...box, left: box.left - drift * y, right: box.right - drift * y, y, height }
    }),
  )
}
