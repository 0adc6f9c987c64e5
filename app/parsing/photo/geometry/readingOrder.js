import { findMinimum, getOverlap } from './boxes'

// A wider band of white space, such as a row of photos, ends the columns above it.
const MIN_BAND_GAP_EM = 6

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

// Where no cut separates the blocks, the first is the leftmost of those with nothing above their first line.
function splitOffFirstBlock(blocks) {
  const isAbove = (upper, lower) => upper.top < lower.top && getOverlap(upper, lower.boxes[0]) > 0
  const topBlocks = blocks.filter(block => !blocks.some(other => isAbove(other, block)))
  const firstBlock = findMinimum(topBlocks, block => block.boxes[0].left)
  return { before: [firstBlock], after: blocks.filter(block => block !== firstBlock) }
}

function chooseCut(blocks) {
  const rowCuts = findCuts(blocks, 'top', 'bottom')
  const [columnCut] = findCuts(blocks, 'left', 'right')
  const sectionCut = rowCuts.find(cut => cut.gap > MIN_BAND_GAP_EM || cut.after[0].startsSection)
  if (columnCut) return sectionCut ?? columnCut

  // Removing the spanning blocks from the ends first keeps the columns between them whole.
  const isSpanning = group => group.length === 1 || !hasColumns(group)
  const topCut = rowCuts.find(cut => isSpanning(cut.before))
  return topCut ?? rowCuts[rowCuts.length - 1] ?? splitOffFirstBlock(blocks)
}

/** Returns `blocks` in reading order, by recursive XY-cut. A new section comes after all columns that end above it. */
export function sortBlocks(blocks) {
  if (blocks.length <= 1) return blocks
  const { before, after } = chooseCut(blocks)
  return [...sortBlocks(before), ...sortBlocks(after)]
}
