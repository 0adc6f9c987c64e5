import { DIGIT_NUMBER, NUMBER_START, parseNumber, WORD_NUMBER } from './numbers'
import { createWordSource, DASH, foldText, WORD_END } from './patterns'
import { createKeyByWord, getWords } from './words'

const SECONDS_PER_UNIT = { weeks: 604_800, days: 86_400, hours: 3600, minutes: 60, seconds: 1 }
const UNIT_BY_WORD = createKeyByWord(Object.keys(SECONDS_PER_UNIT))
const UNIT = createWordSource(UNIT_BY_WORD.keys())

// "A second" is nearly always an ordinal, so an article counts as a number before hours and minutes only.
const VALUE_BY_PHRASE = new Map([
  ['a', 1],
  ['an', 1],
  ['half', 0.5],
  ['a half', 0.5],
  ['half a', 0.5],
  ['half an', 0.5],
  ['a quarter of an', 0.25],
  ['quarter of an', 0.25],
  ['three quarters of an', 0.75],
  ['three-quarters of an', 0.75],
])
const PHRASE = `${createWordSource(VALUE_BY_PHRASE.keys())}(?=[ -](?:hour|minute)${WORD_END})`

const NUMBER = `${DIGIT_NUMBER}|${WORD_NUMBER}`
const RANGE_SEPARATOR = ` {0,3}(?:${DASH}|${createWordSource(getWords('rangeWords'))}) {0,3}`
const HALF = '( and a half| and 1/2)?'
const COMPONENT_PATTERN = new RegExp(
  `${NUMBER_START}(?:(${NUMBER})(?:${RANGE_SEPARATOR}))??(${PHRASE}|${NUMBER})${HALF}` +
    `[ +-]{0,3}(?:(?:more|further|additional|extra|of an|an) )?(${UNIT})${HALF}`,
  'g',
)
const COMPONENT_GAP_PATTERN = new RegExp(`^[.,:]? {0,3}(?:(?:&|${createWordSource(getWords('conjunctions'))}) )?$`)
const RANGE_GAP_PATTERN = new RegExp(`^\\.?${RANGE_SEPARATOR}$`)
// The "10" of "1 hr 10". A number that counts or measures something else is not minutes.
const NUMBER_CONTINUATION = `[\\d°º%/¼-¾]|[.,]\\d| ?${DASH} ?\\d`
const OTHER_MEASURE = ` ?(?:${UNIT}|${createWordSource([...getWords('servingsNouns', 'kcal'), 'cm', 'g', 'ml'])})`
const BARE_MINUTES_PATTERN = new RegExp(`\\.? ?([0-5]\\d|5)(?!${NUMBER_CONTINUATION}|${OTHER_MEASURE})`, 'y')
// "15 minutes before the end" is a point in time, and not the rest of the hour before it.
const POINT_IN_TIME_PATTERN = /^ (?:before|later|from the end)\b/
const MAX_SUFFIX_LENGTH = 20

const ISO_NUMBER = '(\\d{1,9}(?:[.,]\\d+)?)'
const ISO_RANGE = `(?:\\d{1,9}-)?${ISO_NUMBER}`
const ISO_PATTERN = new RegExp(
  `^p(?:0+y)?(?:0+m)?(?:${ISO_RANGE}d)?t?(?:${ISO_RANGE}h)?(?:${ISO_RANGE}m)?(?:${ISO_RANGE}s)?$`,
)
const NEGATIVE_PATTERN = /^-p|^(?:p[\da-z]*?)?-\d/
// No recipe writes more hours than this as a clock time, so "45:00" is minutes and seconds.
const MAX_CLOCK_HOURS = 24
const CLOCK_PATTERN = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d)?(?: ?h| ?hrs?| ?hours)?$/
const BARE_NUMBER_PATTERN = new RegExp(`^(?:${DIGIT_NUMBER}${RANGE_SEPARATOR})??(${DIGIT_NUMBER})['’′]?$`)

function readComponent(match, text) {
  const [matchedText, lowerText, upperText, halfBeforeUnit, unitWord, halfAfterUnit] = match
  const unitSeconds = SECONDS_PER_UNIT[UNIT_BY_WORD.get(unitWord)]
  const upperValue =
    (VALUE_BY_PHRASE.get(upperText) ?? parseNumber(upperText)) + (halfBeforeUnit || halfAfterUnit ? 0.5 : 0)
  const lowerValue = lowerText ? parseNumber(lowerText) : upperValue
  // In "Step 12 - 5 minutes" the first number is not the start of a range.
  const isDescending = lowerValue > upperValue
  const endIndex = match.index + matchedText.length
  const component = {
    startIndex: match.index + (isDescending ? matchedText.indexOf(upperText, lowerText.length) : 0),
    endIndex,
    seconds: Math.min(lowerValue, upperValue) * unitSeconds,
    maxSeconds: upperValue * unitSeconds,
    unitSeconds,
    isPointInTime: POINT_IN_TIME_PATTERN.test(text.slice(endIndex, endIndex + MAX_SUFFIX_LENGTH)),
  }
  return unitSeconds === SECONDS_PER_UNIT.hours ? addBareMinutes(component, text) : component
}

function addBareMinutes(component, text) {
  BARE_MINUTES_PATTERN.lastIndex = component.endIndex
  const match = BARE_MINUTES_PATTERN.exec(text)
  if (!match) return component

  const seconds = Number(match[1]) * SECONDS_PER_UNIT.minutes
  const endIndex = component.endIndex + match[0].length
  return addComponent(component, { endIndex, seconds, maxSeconds: seconds, unitSeconds: SECONDS_PER_UNIT.minutes })
}

const addComponent = (first, second) => ({
  ...second,
  startIndex: first.startIndex,
  seconds: first.seconds + second.seconds,
  maxSeconds: first.maxSeconds + second.maxSeconds,
})

/** Replaces each pair of neighbours for which `merge(first, second, gapText)` returns a value with that value. */
function mergeNeighbours(spans, text, merge) {
  const mergedSpans = []
  for (const span of spans) {
    const previousSpan = mergedSpans[mergedSpans.length - 1]
    const mergedSpan = previousSpan && merge(previousSpan, span, text.slice(previousSpan.endIndex, span.startIndex))
    if (mergedSpan) mergedSpans.pop()
    mergedSpans.push(mergedSpan ?? span)
  }
  return mergedSpans
}

function mergeComponents(first, second, gapText) {
  const startsClause = second.isPointInTime && /^[.,]/.test(gapText)
  const isContinued = second.unitSeconds < first.unitSeconds && COMPONENT_GAP_PATTERN.test(gapText) && !startsClause
  return isContinued ? addComponent(first, second) : null
}

const mergeRangeEnds = (first, second, gapText) =>
  second.maxSeconds > first.maxSeconds && RANGE_GAP_PATTERN.test(gapText)
    ? { ...first, endIndex: second.endIndex, maxSeconds: second.maxSeconds }
    : null

/**
 * Returns [{ startIndex, endIndex, seconds, maxSeconds }] for the durations in `text`, in order.
 * `endIndex` is exclusive. `maxSeconds` is the upper end of a range, and null for a single value.
 */
export function findDurations(text) {
  const foldedText = foldText(text)
  const components = Array.from(foldedText.matchAll(COMPONENT_PATTERN), match => readComponent(match, foldedText))
  const durations = mergeNeighbours(
    mergeNeighbours(components, foldedText, mergeComponents),
    foldedText,
    mergeRangeEnds,
  )
  return durations.map(({ startIndex, endIndex, seconds, maxSeconds }) => ({
    startIndex,
    endIndex,
    seconds: Math.round(seconds),
    maxSeconds: maxSeconds > seconds ? Math.round(maxSeconds) : null,
  }))
}

/** Returns the upper end of an item of findDurations in whole minutes. */
export const getDurationMinutes = ({ seconds, maxSeconds }) => Math.round((maxSeconds ?? seconds) / 60)

function parseIsoDuration(text) {
  const components = ISO_PATTERN.exec(text)?.slice(1)
  if (!components?.some(Boolean)) return null

  const [days, hours, minutes, seconds] = components.map(component => Number((component ?? '0').replace(',', '.')))
  return Math.round((days * 24 + hours) * 60 + minutes + seconds / 60)
}

/** Returns the first duration in `text` in whole minutes, or null. A bare number is minutes; a range is its upper end. */
export function parseDuration(text) {
  const foldedText = foldText(text).trim()
  const isoMinutes = parseIsoDuration(foldedText)
  if (isoMinutes !== null) return isoMinutes
  if (NEGATIVE_PATTERN.test(foldedText)) return null

  // Some sites put free text behind the ISO 8601 prefix: "PT1 hour 10 minutes".
  const freeText = foldedText.replace(/^pt(?=\d)/, '')
  const clock = CLOCK_PATTERN.exec(freeText)
  if (clock && clock[1] > MAX_CLOCK_HOURS && freeText.length === 'mm:ss'.length) return Number(clock[1])
  if (clock) return Number(clock[1]) * 60 + Number(clock[2])

  const bareNumber = BARE_NUMBER_PATTERN.exec(freeText)
  if (bareNumber) return Math.round(parseNumber(bareNumber[1]))

  const [duration] = findDurations(freeText)
  return duration ? getDurationMinutes(duration) : null
}
