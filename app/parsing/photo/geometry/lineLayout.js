import { getMedian, getOverlap, getQuantile, getWidth, isMeasurable } from './boxes'

// The number of lines on each side that a line is compared with. Perspective changes sizes along a page.
const WINDOW_RADIUS = 6
const MIN_SPACED_PITCH_RATIO = 1.24
const MAX_TIGHT_PITCH_RATIO = 0.86
const WRAP_TOLERANCE_CHARACTERS = 3
const CAPITALS_WIDTH_RATIO = 1.2
// On a curled page the height of a frame says less about the font size than its width does.
const HEIGHT_WEIGHT = 0.3

const getWindow = (items, index) => items.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1)

function measureFontSize(box) {
  const em = box.text === box.text.toUpperCase() ? box.em / CAPITALS_WIDTH_RATIO : box.em
  return em ** (1 - HEIGHT_WEIGHT) * box.height ** HEIGHT_WEIGHT
}

function followsFullLine(block, index) {
  const previousBox = block[index - 1]
  const marginX = Math.max(...getWindow(block, index).map(box => box.right))
  const characterWidth = getWidth(previousBox) / previousBox.text.length
  const [firstWord] = block[index].text.split(' ')
  return previousBox.right + (firstWord.length + WRAP_TOLERANCE_CHARACTERS) * characterWidth > marginX
}

function describeBlockStart(box, previousBox) {
  const isBelow = previousBox && previousBox.y < box.y && getOverlap(previousBox, box) > 0
  return { breakBefore: isBelow ? 'gap' : 'column' }
}

function describeBlockLine(block, pitches, index) {
  const pitch = pitches[index - 1]
  const nearbyPitches = getWindow(pitches, index - 1)
  return {
    breakBefore: pitch > MIN_SPACED_PITCH_RATIO * getQuantile(nearbyPitches, 0.25) ? 'paragraph' : null,
    isTight: pitch < MAX_TIGHT_PITCH_RATIO * getQuantile(nearbyPitches, 0.6),
    indentEm: (block[index].left - block[index - 1].left) / block[index].em,
    followsFullLine: followsFullLine(block, index),
  }
}

/** Turns ordered `blocks` into the source lines that ../../text/createLine.js describes. */
export function describeLayout(blocks) {
  const bodySize = getMedian(blocks.flat().filter(isMeasurable).map(measureFontSize))
  return blocks.flatMap((block, blockIndex) => {
    const pitches = block.slice(1).map((box, index) => box.y - block[index].y)
    return block.map((box, index) => ({
      text: box.text,
      amountCell: box.amountCell,
      fontScale: bodySize ? measureFontSize(box) / bodySize : 1,
      ...(index === 0
        ? describeBlockStart(box, blocks[blockIndex - 1]?.at(-1))
        : describeBlockLine(block, pitches, index)),
    }))
  })
}
