import { isKnownWord, splitWords } from '../text/vocabulary'
import { isSideways, isUpsideDown } from './geometry/rotation'
import { getFramedLines } from './readPageLines'

// Gibberish is full of short words by chance.
const MIN_WORD_LENGTH = 3
const MIN_LEGIBLE_WORD_COUNT = 3
const MIN_KNOWN_WORD_RATIO = 0.12
// Of two recognitions with about the same words, the one of the upright image has the more exact frames.
const ROTATED_SCORE_FACTOR = 0.8

function countPageWords(page) {
  const words = page.lines.flatMap(splitWords).filter(word => word.length >= MIN_WORD_LENGTH)
  return { wordCount: words.length, knownWordCount: words.filter(isKnownWord).length }
}

function getFrameRotation(page) {
  const framedLines = getFramedLines(page) ?? []
  if (isSideways(framedLines)) return 'sideways'
  return isUpsideDown(framedLines) ? 'upside-down' : null
}

/** Returns a score that is higher for the better of two recognitions of one image. */
export function scorePageLegibility(page) {
  return countPageWords(page).knownWordCount * (getFrameRotation(page) ? ROTATED_SCORE_FACTOR : 1)
}

/** Returns the clockwise rotations in degrees that are worth another recognition, likeliest first. */
export function getRotationCandidates(page) {
  const frameRotation = getFrameRotation(page)
  if (frameRotation === 'sideways') return [90, 270]

  const { wordCount, knownWordCount } = countPageWords(page)
  const isLegible = knownWordCount >= Math.max(MIN_LEGIBLE_WORD_COUNT, MIN_KNOWN_WORD_RATIO * wordCount)
  if (!isLegible) return [180, 90, 270]
  return frameRotation === 'upside-down' ? [180] : []
}
