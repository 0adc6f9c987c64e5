import { DIGIT_NUMBER, NUMBER_START, parseNumber, WORD_NUMBER } from './numbers'
import { createWordSource, DASH, foldText, WORD_START } from './patterns'
import { getWords } from './words'

const createSource = (...keys) => createWordSource(getWords(...keys))

const TIME_UNIT = createSource('days', 'hours', 'minutes', 'seconds')
const TIME_LABEL = createSource('prepMin', 'cookMin', 'restMin', 'totalMin')
const NOUN = createSource('servingsNouns')
// "Serves 4/6" is a range, not a fraction.
const NUMBER = `(?:[2-9](?=/\\d(?! ?cup))|${DIGIT_NUMBER}|${WORD_NUMBER})`
// Excludes the "30" of "Serves 4 - 30 min" and the "9" of "a 9-inch pie".
const IS_COUNT = `(?![.,]?\\d|[ -]?(?:${TIME_UNIT}|inch|cm\\b|["”]|x ?\\d))`
const RANGE_END = `(?: {0,3}(?:${DASH}|/|${createSource('rangeWords')}) {0,3}${NUMBER}${IS_COUNT})?`
const COUNT = `(${NUMBER}|a(?= dozen))${IS_COUNT}${RANGE_END}( dozen)?`
// In "4 servings 2 cups each" the noun belongs to the number before it.
const IS_NOT_COUNTED_NOUN = `(?<!\\d ?(?=${NOUN}(?! ?:)))`
const LABEL_GAP = `[ :.=–-]{0,5}(?:${createSource('approximations')}\\.? )?`
// What a yield counts: the "large cookies" of "Makes 12 large cookies".
const PRODUCT = `(?: ?(?!${TIME_LABEL}|${createSource('servingsLabels')}[ :]{0,3}\\d)[a-z]{1,20}\\b){0,2}`

// In order of precedence: a number of people says more than a number of loaves.
const STATEMENT_PATTERNS = [
  `${WORD_START}${IS_NOT_COUNTED_NOUN}${createSource('servingsLabels')}${LABEL_GAP}${COUNT}(?: ?${NOUN})?`,
  `(?:${WORD_START}(?:${createSource('yieldLabels', 'servingsPrepositions')}|for)${LABEL_GAP})?${NUMBER_START}${COUNT} {0,3}${NOUN}`,
  `${WORD_START}(?:${NOUN}${LABEL_GAP})?${createSource('yieldLabels')}${LABEL_GAP}${COUNT}${PRODUCT}`,
].map(source => new RegExp(source, 'g'))
const BARE_COUNT_PATTERN = new RegExp(`${NUMBER_START}(?<!x ?)${COUNT}`)

function readCount([, numberText, dozenText]) {
  const count = (numberText === 'a' ? 1 : parseNumber(numberText)) * (dozenText ? 12 : 1)
  return count > 0 ? Math.max(1, Math.floor(count)) : null
}

/** Returns [{ startIndex, endIndex, servings }] for the labelled servings and yields in `text`, most specific first. */
export function findServings(text) {
  const foldedText = foldText(text)
  const statements = STATEMENT_PATTERNS.flatMap(pattern =>
    Array.from(foldedText.matchAll(pattern), match => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      servings: readCount(match),
    })),
  )
  return statements.filter(statement => statement.servings !== null)
}

/** Returns the servings that the yield `text` states, as a positive integer, or null. A range is its lower end. */
export function parseServings(text) {
  const [statement] = findServings(text)
  if (statement) return statement.servings

  const match = BARE_COUNT_PATTERN.exec(foldText(text))
  return match ? readCount(match) : null
}
