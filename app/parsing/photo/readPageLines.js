import { getHeaderKind } from '../text/headers'

import { readTextLines } from '../text/readTextLines'
import { joinFactTables } from './factTables'
import { findOrderedBlocks } from './geometry/blocks'
import { createBoxes } from './geometry/boxes'
import { mergeFragments } from './geometry/fragments'
import { describeLayout } from './geometry/lineLayout'
import { isTallLine, rotateUpright } from './geometry/rotation'
import { removeSkew } from './geometry/skew'
import { isReceipt, isStrayMark, removeRunningHeads } from './pageNoise'
import { joinQuantityTables } from './quantityTables'
import { repairBullet, repairCharacters } from './repairCharacters'

const MIN_FRAMED_RATIO = 0.8

const hasArea = frame => frame?.width > 0 && frame.height > 0 && Number.isFinite(frame.left + frame.top)

/** Returns [{ text, frame }] for the lines of `page` that have both, or null when too few have a frame. */
export function getFramedLines(page) {
  const lines = page.lines
    .map((text, index) => ({ text: text.trim().replace(/\s+/g, ' '), frame: page.frames?.[index] }))
    .filter(line => line.text)
  const framedLines = lines.filter(line => hasArea(line.frame))
  return framedLines.length > MIN_FRAMED_RATIO * lines.length ? framedLines : null
}

const startsSection = box => ['ingredients', 'steps'].includes(getHeaderKind(box.text))

function readLayout(framedLines) {
  const horizontalLines = rotateUpright(framedLines).filter(line => !isTallLine(line))
  const straightBoxes = removeSkew(createBoxes(horizontalLines))
  const joinedBoxes = mergeFragments(joinQuantityTables(joinFactTables(straightBoxes)))
  const boxes = removeRunningHeads(joinedBoxes.filter(box => box.amountCell || !isStrayMark(box.text)))
  return describeLayout(findOrderedBlocks(boxes, startsSection))
}

/** Turns a recognized `page` into source lines (see ../text/createLine.js) in reading order. */
export function readPageLines(page, pageIndex) {
  if (isReceipt(page.lines)) return []

  const framedLines = getFramedLines(page)
  const sourceLines = framedLines ? readLayout(framedLines) : readTextLines(page.lines.join('\n'))
  return sourceLines.map((line, index) => ({
    ...line,
    text: repairCharacters(line.text),
    sourceText: repairBullet(line.text),
    amountCell: line.amountCell && repairCharacters(line.amountCell),
    breakBefore: index === 0 ? 'column' : line.breakBefore,
    pageIndex,
  }))
}
