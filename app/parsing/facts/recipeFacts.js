import { findDurations, getDurationMinutes } from './duration'
import { createWordSource, foldText, WORD_START } from './patterns'
import { findServings } from './servings'
import { createKeyByWord, getWords } from './words'

const KEY_BY_LABEL = createKeyByWord(['prepMin', 'cookMin', 'restMin', 'totalMin'])
const LABEL = `(${createWordSource(KEY_BY_LABEL.keys())})(?:\\.? ?${createWordSource(getWords('timeNouns'))})?`
const APPROXIMATION = `(?:${createWordSource(getWords('approximations'))}\\.? ?)?`

const LEADING_LABEL_PATTERN = new RegExp(`${WORD_START}(?:total )?${LABEL}[ :.=~–-]{0,6}${APPROXIMATION}$`)
const TRAILING_LABEL_PATTERN = new RegExp(`^\\.? {0,3}(?:(?:of|to|de|in) )?\\(?${LABEL}(?! ?:)\\)?`)
const UNITLESS_TIME_PATTERN = new RegExp(
  `${WORD_START}${LABEL}(?: \\(min[a-z]{0,4}\\))? ?: ?(\\d{1,3})(?![\\d°:.,]| ?[a-z])`,
  'g',
)
const CONTENT_PATTERN = /[\p{L}\p{N}]/u
const MAX_LABEL_LENGTH = 60

const blankSpan = (text, { startIndex, endIndex }) =>
  text.slice(0, startIndex) + ' '.repeat(endIndex - startIndex) + text.slice(endIndex)

function findLeadingLabel(text, duration, minIndex) {
  const offset = Math.max(minIndex, duration.startIndex - MAX_LABEL_LENGTH)
  const match = LEADING_LABEL_PATTERN.exec(text.slice(offset, duration.startIndex))
  return match && { key: KEY_BY_LABEL.get(match[1]), startIndex: offset + match.index }
}

function findTrailingLabel(text, duration) {
  const match = TRAILING_LABEL_PATTERN.exec(text.slice(duration.endIndex, duration.endIndex + MAX_LABEL_LENGTH))
  return match && { key: KEY_BY_LABEL.get(match[1]), endIndex: duration.endIndex + match[0].length }
}

// The "Prep" of "35 min Prep 10 min" labels the second duration; in "35 min prep 10 min cooking" it labels the first.
function isLabelOfNext(text, duration, nextDuration) {
  const nextLabel = nextDuration && findLeadingLabel(text, nextDuration, duration.endIndex)
  if (!nextLabel || findTrailingLabel(text, nextDuration)) return false
  // "30 min resting Cook: 40 min" has a label for each.
  return (findTrailingLabel(text, duration)?.endIndex ?? Infinity) > nextLabel.startIndex
}

function findTimes(text) {
  const durations = findDurations(text)
  const times = []
  durations.forEach((duration, index) => {
    const leadingLabel = findLeadingLabel(text, duration, times[index - 1]?.endIndex ?? 0)
    const canTakeTrailingLabel = !leadingLabel && !isLabelOfNext(text, duration, durations[index + 1])
    const label = canTakeTrailingLabel ? findTrailingLabel(text, duration) : leadingLabel
    times.push({ ...duration, minutes: getDurationMinutes(duration), ...label })
  })
  return times
}

const findUnitlessTimes = text =>
  Array.from(text.matchAll(UNITLESS_TIME_PATTERN), match => ({
    key: KEY_BY_LABEL.get(match[1]),
    minutes: Number(match[2]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }))

/**
 * Returns those of { servings, prepMin, cookMin, restMin, totalMin } that the line `text` states, and `remainingText`:
 * the words that belong to no fact, without free-standing separators. A duration without a label is `totalMin`.
 */
export function parseRecipeFacts(text) {
  const statements = findServings(text)
  const textWithoutServings = statements.reduce(blankSpan, foldText(text))
  const times = [...findTimes(textWithoutServings), ...findUnitlessTimes(textWithoutServings)]

  const facts = statements.length > 0 ? { servings: statements[0].servings } : {}
  for (const { key, minutes } of times.filter(time => time.key)) {
    // Chilling and rising are both resting time.
    facts[key] = key === 'restMin' ? (facts.restMin ?? 0) + minutes : (facts[key] ?? minutes)
  }
  for (const { minutes } of times.filter(time => !time.key)) facts.totalMin ??= minutes

  const words = [...statements, ...times].reduce(blankSpan, text).split(/\s+/)
  return { ...facts, remainingText: words.filter(word => CONTENT_PATTERN.test(word)).join(' ') }
}
