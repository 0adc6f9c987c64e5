// A box is a recognized line with its geometry in pixels: { text, left, right, y, height, em }.
// `y` is the vertical centre. `em` is the font size, the unit of every distance threshold.

// Engines pad line heights differently and skew inflates them, so the font size is taken from the character width.
const EM_PER_CHARACTER = 2
const MIN_MEASURABLE_LENGTH = 5
const CAPITALS_WIDTH_RATIO = 1.2
// On a curled page the height of a frame says less about the font size than its width does.
const HEIGHT_WEIGHT = 0.3

export function getQuantile(values, ratio) {
  const sortedValues = [...values].sort((first, second) => first - second)
  return sortedValues[Math.floor((sortedValues.length - 1) * ratio)]
}

export const getMedian = values => getQuantile(values, 0.5)

export const getWidth = box => box.right - box.left

export const getCenterX = box => (box.left + box.right) / 2

/** Returns the width that two boxes share, negative when a gap separates them. */
export const getOverlap = (first, second) => Math.min(first.right, second.right) - Math.max(first.left, second.left)

export const isMeasurable = box => box.text.length >= MIN_MEASURABLE_LENGTH

export const sortTopDown = boxes => [...boxes].sort((first, second) => first.y - second.y || first.left - second.left)

/** Returns sorted boxes for `lines`, an array of { text, frame }. A short line takes the median font size. */
export function createBoxes(lines) {
  const boxes = lines.map(({ text, frame }) => ({
    text,
    left: frame.left,
    right: frame.left + frame.width,
    y: frame.top + frame.height / 2,
    height: frame.height,
    em: (EM_PER_CHARACTER * frame.width) / text.length,
  }))
  const medianEm = getMedian(boxes.filter(isMeasurable).map(box => box.em))
  return sortTopDown(boxes.map(box => (isMeasurable(box) ? box : { ...box, em: medianEm ?? box.height })))
}

function measureFontSize(box) {
  const em = box.text === box.text.toUpperCase() ? box.em / CAPITALS_WIDTH_RATIO : box.em
  return em ** (1 - HEIGHT_WEIGHT) * box.height ** HEIGHT_WEIGHT
}

/** Adds to each box its `fontScale`: its font size relative to the body text. */
export function addFontScales(boxes) {
  const bodySize = getMedian(boxes.filter(isMeasurable).map(measureFontSize))
  return boxes.map(box => ({ ...box, fontScale: bodySize ? measureFontSize(box) / bodySize : 1 }))
}

/** Returns the boxes from `minY` to `maxY`. `boxes` must be sorted top down. */
export function findBoxesInRange(boxes, minY, maxY) {
  let startIndex = 0
  let endIndex = boxes.length
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1
    if (boxes[middleIndex].y < minY) startIndex = middleIndex + 1
    else endIndex = middleIndex
  }
  while (endIndex < boxes.length && boxes[endIndex].y <= maxY) endIndex++
  return boxes.slice(startIndex, endIndex)
}

/** Returns the item with the lowest `getValue(item)`, or null when `items` is empty. */
export function findMinimum(items, getValue) {
  if (items.length <= 1) return items[0] ?? null
  const values = items.map(getValue)
  return items[values.indexOf(Math.min(...values))] ?? items[0]
}
