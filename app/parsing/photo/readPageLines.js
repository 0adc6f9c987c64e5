import { getHeaderKind } from '../text/headers'
import { readTextLines } from '../text/readTextLines'
import { MIN_HEADING_FONT_SCALE } from '../text/roleEvidence'
import { joinFactTables } from './factTables'
import { findBlocks } from './geometry/blocks'
import { addFontScales, createBoxes } from './geometry/boxes'
import { mergeFragments } from './geometry/fragments'
import { describeLayout } from './geometry/lineLayout'
import { findBoxesAbove } from './geometry/neighbors'
import { sortBlocks } from './geometry/readingOrder'
import { isTallLine, rotateUpright } from './geometry/rotation'
import { removeSkew } from './geometry/skew'
import { isReceipt, isRunningHead, isStrayMark, removeRunningHeads } from './pageNoise'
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

function findSectionStarts(boxes) {
  const isLarge = box => box.fontScale >= MIN_HEADING_FONT_SCALE
  const isHeading = box => isLarge(box) && /^\p{Lu}/u.test(box.text) && !findBoxesAbove(boxes, box).some(isLarge)
  return new Set(boxes.filter(box => isHeading(box) || ['ingredients', 'steps'].includes(getHeaderKind(box.text))))
}

function readLayout(framedLines) {
  const horizontalLines = rotateUpright(framedLines).filter(line => !isTallLine(line))
  const straightBoxes = removeSkew(createBoxes(horizontalLines))
  const joinedBoxes = mergeFragments(joinQuantityTables(joinFactTables(straightBoxes)))
  const boxes = addFontScales(removeRunningHeads(joinedBoxes.filter(box => box.amountCell || !isStrayMark(box.text))))
  return describeLayout(sortBlocks(findBlocks(boxes, findSectionStarts(boxes))).map(block => block.boxes))
}

function readUnframedLines(texts) {
  const isAtEdge = index => index === 0 || index === texts.length - 1
  return readTextLines(texts.filter((text, index) => !(isAtEdge(index) && isRunningHead(text))).join('\n'))
}

/** Turns a recognized `page` into source lines (see ../text/createLines.js) in reading order. */
export function readPageLines(page, pageIndex) {
  if (isReceipt(page.lines)) return []

  const framedLines = getFramedLines(page)
  const sourceLines = framedLines ? readLayout(framedLines) : readUnframedLines(page.lines)
  return sourceLines.map((line, index) => ({
    ...line,
    text: repairCharacters(line.text),
    sourceText: repairBullet(line.text),
    amountCell: line.amountCell && repairCharacters(line.amountCell),
    breakBefore: index === 0 ? 'column' : line.breakBefore,
    pageIndex,
  }))
}
