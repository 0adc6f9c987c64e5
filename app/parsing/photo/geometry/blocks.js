import { findMinimum, getMedian } from './boxes'
import { findBoxesAbove, findBoxesBelow } from './neighbors'

// Perspective and stray marks make neighbouring blocks overlap a little.
const OVERLAP_TOLERANCE_EM = 0.4
// A wider band of white space, such as a row of photos, ends the columns above it.
const MIN_BAND_GAP_EM = 6

function createBlock(boxes) {
  const em = getMedian(boxes.map(box => box.em))
  const tolerance = OVERLAP_TOLERANCE_EM * em
  return {
    boxes,
    em,
    left: Math.min(...boxes.map(box => box.left)) + tolerance,
    right: Math.max(...boxes.map(box => box.right)) - tolerance,
    top: boxes[0].y - tolerance,
    bottom: boxes[boxes.length - 1].y + tolerance,
  }
}

/** Groups `boxes` into runs of lines that each lie directly below the last, and below no other. */
function findBlocks(boxes, startsBlock) {
  const runsByLastBox = new Map()
  for (const box of boxes) {
    const upperBoxes = findBoxesAbove(boxes, box)
    const lowerBoxes = upperBoxes.length === 1 ? findBoxesBelow(boxes, upperBoxes[0]) : []
    const isLinked = lowerBoxes.length === 1 && lowerBoxes[0] === box && !startsBlock(box)
    const run = isLinked ? runsByLastBox.get(upperBoxes[0]) : []
    if (isLinked) runsByLastBox.delete(upperBoxes[0])
    run.push(box)
    runsByLastBox.set(box, run)
  }
  return Array.from(runsByLastBox.values(), createBlock)
}

/** Returns [{ gap, before, after }] for each line across the axis from `start` to `end` that crosses no block. */
function findCuts(blocks, start, end) {
  const sortedBlocks = [...blocks].sort((first, second) => first[start] - second[start])
  const cuts = []
  let reach = sortedBlocks[0][end]
  sortedBlocks.forEach((block, index) => {
    const gap = (block[start] - reach) / block.em
    if (index > 0 && gap > 0) cuts.push({ gap, before: sortedBlocks.slice(0, index), after: sortedBlocks.slice(index) })
    reach = Math.max(reach, block[end])
  })
  return cuts
}

const hasColumns = blocks => findCuts(blocks, 'left', 'right').length > 0

// Where no line separates the blocks, the first is the leftmost of those with nothing above them.
function splitOffFirstBlock(blocks) {
  const isAbove = (upper, lower) => upper.top < lower.top && upper.left < lower.right && lower.left < upper.right
  const topBlocks = blocks.filter(block => !blocks.some(other => isAbove(other, block)))
  const firstBlock = findMinimum(topBlocks, block => block.left)
  return { before: [firstBlock], after: blocks.filter(block => block !== firstBlock) }
}

function chooseCut(blocks, startsSection) {
  const rowCuts = findCuts(blocks, 'top', 'bottom')
  const [columnCut] = findCuts(blocks, 'left', 'right')
  const sectionCut = rowCuts.find(cut => cut.gap > MIN_BAND_GAP_EM || startsSection(cut.after[0].boxes[0]))
  if (columnCut) return sectionCut ?? columnCut

  // Removing the spanning blocks from the ends first keeps the columns between them whole.
  const isSpanning = group => group.length === 1 || !hasColumns(group)
  const topCut = rowCuts.find(cut => isSpanning(cut.before))
  return topCut ?? rowCuts[rowCuts.length - 1] ?? splitOffFirstBlock(blocks)
}

function sortBlocks(blocks, startsSection) {
  if (blocks.length <= 1) return blocks
  const { before, after } = chooseCut(blocks, startsSection)
  return [...sortBlocks(before, startsSection), ...sortBlocks(after, startsSection)]
}

/**
 * Returns the blocks of text, each an array of boxes, in reading order (a recursive XY-cut).
 * A box for which `startsSection(box)` holds comes after all columns that end above it.
 */
export function findOrderedBlocks(boxes, startsSection) {
  return sortBlocks(findBlocks(boxes, startsSection), startsSection).map(block => block.boxes)
}
