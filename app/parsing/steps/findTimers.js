import { findDurations } from '../facts/duration'
import { getTimerLabel } from './timerLabel'

const MIN_TIMER_SECONDS = 10
const MAX_TIMER_SECONDS = 24 * 3600
const MAX_CONTEXT_LENGTH = 200
// In a step, "1 m" is a length.
const METRES_PATTERN = /^[\d.,]+ m$/
const SENTENCE_BOUNDARY_PATTERN = /[.!?]\s+(?=\p{Lu})|\n/u

// A frequency, a limit or a part of another duration: "every 5 minutes", "or up to 8 hours", "the last 2 minutes".
const EXCLUDED_PREFIX_PATTERN = /\b(?:every|(?:or|and|keeps?)(?: for)? up to|(?:the|in) (?:last|final)|within)\W*$/i
// A point in time: "2 hours ahead", "5 minutes before the end".
const EXCLUDED_SUFFIX_PATTERN = /^\W*(?:ahead|in advance|early|less|later|(?:before|from) the end|left|remaining)\b/i

function getContext(text, { startIndex, endIndex }) {
  const precedingText = text.slice(Math.max(startIndex - MAX_CONTEXT_LENGTH, 0), startIndex)
  return {
    prefix: precedingText.split(SENTENCE_BOUNDARY_PATTERN).pop(),
    suffix: text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH).split(SENTENCE_BOUNDARY_PATTERN)[0],
  }
}

/** Returns `[{ startIndex, endIndex, durationMs, label }]` for the waits in a step. A range takes its lower end. */
export function findTimers(text) {
  return findDurations(text).flatMap(duration => {
    const { startIndex, endIndex, seconds } = duration
    if (seconds < MIN_TIMER_SECONDS || seconds > MAX_TIMER_SECONDS) return []
    if (METRES_PATTERN.test(text.slice(startIndex, endIndex))) return []

    const { prefix, suffix } = getContext(text, duration)
    if (EXCLUDED_PREFIX_PATTERN.test(prefix) || EXCLUDED_SUFFIX_PATTERN.test(suffix)) return []
    return [{ startIndex, endIndex, durationMs: seconds * 1000, label: getTimerLabel(prefix) }]
  })
}
