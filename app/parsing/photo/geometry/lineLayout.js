import { getCenterX, getOverlap, getQuantile, getWidth } from './boxes'

// The number of lines on each side that a line is compared with. Perspective changes sizes along a page.
const WINDOW_RADIUS = 6
const MIN_SPACED_PITCH_RATIO = 1.24
const MAX_TIGHT_PITCH_RATIO = 0.86
const WRAP_TOLERANCE_CHARACTERS = 3
const MAX_ALIGNMENT_ERROR_EM = 0.5
const MAX_INDENT_EM = 2

const getWindow = (items, index) => items.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1)

/** Returns whether `boxes` are centred or aligned on the right, so that a shift of the left edge is no indent. */
function hasRaggedLeftEdge(boxes) {
  const countAligned = getX =>
    boxes.slice(1).filter((box, index) => Math.abs(getX(box) - getX(boxes[index])) < MAX_ALIGNMENT_ERROR_EM * box.em)
      .length
  const otherCount = Math.max(
    countAligned(getCenterX),
    countAligned(box => box.right),
  )
  const shiftCount = boxes
    .slice(1)
    .filter((box, index) => Math.abs(box.left - boxes[index].left) > MAX_INDENT_EM * box.em).length
  return shiftCount > 1 && otherCount > countAligned(box => box.left)
}

function followsFullLine(block, index, isRagged) {
  const previousBox = block[index - 1]
  const getExtent = box => (isRagged ? getWidth(box) : box.right)
  const maxExtent = Math.max(...getWindow(block, index).map(getExtent))
  const characterWidth = getWidth(previousBox) / previousBox.text.length
  const [firstWord] = block[index].text.split(' ')
  return getExtent(previousBox) + (firstWord.length + WRAP_TOLERANCE_CHARACTERS) * characterWidth > maxExtent
}

function describeBlockStart(box, previousBox) {
  const isBelow = previousBox && previousBox.y < box.y && getOverlap(previousBox, box) > 0
  return { breakBefore: isBelow ? 'gap' : 'column' }
}

function describeBlockLine(block, pitches, index) {
  const pitch = pitches[index - 1]
  const nearbyPitches = getWindow(pitches, index - 1)
  const isRagged = hasRaggedLeftEdge(getWindow(block, index))
  return {
    breakBefore: pitch > MIN_SPACED_PITCH_RATIO * getQuantile(nearbyPitches, 0.25) ? 'paragraph' : null,
    isTight: pitch < MAX_TIGHT_PITCH_RATIO * getQuantile(nearbyPitches, 0.6),
    indentEm: isRagged ? 0 : (block[index].left - block[index - 1].left) / block[index].em,
    followsFullLine: followsFullLine(block, index, isRagged),
  }
}

/** Turns ordered `blocks` into the source lines that ../../text/createLines.js describes. */
export function describeLayout(blocks) {
  return blocks.flatMap((block, blockIndex) => {
    const pitches = block.slice(1).map((box, index) => box.y - block[index].y)
    return block.map((box, index) => ({
      text: box.text,
      amountCell: box.amountCell,
      fontScale: box.fontScale,
      ...(index === 0
        ? describeBlockStart(box, blocks[blockIndex - 1]?.at(-1))
        : describeBlockLine(block, pitches, index)),
    }))
  })
}
