import { addFontScales, createBoxes, findMinimum, isMeasurable } from './boxes'
import { findBoxesBelow } from './neighbors'

const MAX_ALIGNMENT_ERROR_EM = 0.5
// Most pages are upright, so turning one over takes a clear majority.
const MIN_UPSIDE_DOWN_VOTE_COUNT = 4
const SENTENCE_VOTE_WEIGHT = 2
const TITLE_VOTE_WEIGHT = 4
const MIN_TITLE_FONT_SCALE = 1.5
const SENTENCE_TAIL_PATTERN = /^\p{Ll}.*[.!]$/u
const OPEN_LINE_PATTERN = /[\p{Ll},]$/u

const rotateFrame = ({ left, top, width, height }) => ({ left: -top - height, top: left, width: height, height: width })
const rotateQuarterTurn = lines => lines.map(({ text, frame }) => ({ text, frame: rotateFrame(frame) }))

export const isTallLine = line => isMeasurable(line) && line.frame.height > line.frame.width

/** Returns whether the text of `lines`, an array of { text, frame }, runs up or down the image. */
export const isSideways = lines => lines.filter(isTallLine).length > lines.filter(isMeasurable).length / 2

const isWrappedSentence = (first, second) =>
  OPEN_LINE_PATTERN.test(first.text) &&
  SENTENCE_TAIL_PATTERN.test(second.text) &&
  second.text.length < first.text.length

// Text is aligned on the left and ragged on the right, and the short tail of a sentence comes after its start.
function countUprightVotes(upperBox, lowerBox) {
  const isAligned = edge => Math.abs(upperBox[edge] - lowerBox[edge]) < MAX_ALIGNMENT_ERROR_EM * upperBox.em
  const alignmentVote = Number(isAligned('left')) - Number(isAligned('right'))
  const sentenceVote = Number(isWrappedSentence(upperBox, lowerBox)) - Number(isWrappedSentence(lowerBox, upperBox))
  return alignmentVote + SENTENCE_VOTE_WEIGHT * sentenceVote
}

// The largest line of several words is usually the title, near the top. A single word is often a logo.
function countTitleVotes(boxes) {
  const largestBox = findMinimum(
    boxes.filter(box => box.text.includes(' ')),
    box => -box.fontScale,
  )
  if (!largestBox || largestBox.fontScale < MIN_TITLE_FONT_SCALE) return 0
  return boxes.indexOf(largestBox) < boxes.length / 2 ? TITLE_VOTE_WEIGHT : -TITLE_VOTE_WEIGHT
}

// Quantity columns are often aligned on the right, so only lines of words vote.
function sumUprightVotes(lines) {
  const boxes = createBoxes(lines).filter(box => /\p{L}{3}/u.test(box.text) && !/^\d\S* \S+$/.test(box.text))
  return boxes.reduce(
    (voteCount, box) => {
      const [lowerBox] = findBoxesBelow(boxes, box)
      return lowerBox ? voteCount + countUprightVotes(box, lowerBox) : voteCount
    },
    countTitleVotes(addFontScales(boxes)),
  )
}

/** Returns whether the horizontal `lines` have the geometry of a page that is upside down. */
export const isUpsideDown = lines => sumUprightVotes(lines) <= -MIN_UPSIDE_DOWN_VOTE_COUNT

const rotateHalfTurn = lines => rotateQuarterTurn(rotateQuarterTurn(lines))

/** Returns `lines` with their frames turned by the multiple of 90 degrees that makes the page upright. */
export function rotateUpright(lines) {
  if (!isSideways(lines)) return isUpsideDown(lines) ? rotateHalfTurn(lines) : lines

  const horizontalLines = rotateQuarterTurn(lines)
  return sumUprightVotes(horizontalLines) < 0 ? rotateHalfTurn(horizontalLines) : horizontalLines
}
