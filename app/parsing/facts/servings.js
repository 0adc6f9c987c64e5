import { createLazyValue } from '../../domain/createLazyValue'
import { DOZEN } from '../../domain/quantities/text/readNumber'
import { DIGIT_NUMBER, NUMBER_START, parseNumber, WORD_NUMBER } from './numbers'
import { createWordSource, DASH, foldText, WORD_START } from './patterns'
import { getWords } from './words'

const createSource = (...keys) => createWordSource(getWords(...keys))

/** Returns the source of a count or a range of counts. It captures the lower end and the word "dozen". */
function createCountSource() {
  // "Serves 4/6" is a range, not a fraction.
  const number = `(?:[2-9](?=/\\d(?! ?cup))|${DIGIT_NUMBER}|${WORD_NUMBER})`
  // Excludes the "30" of "Serves 4 - 30 min", the "9" of "a 9-inch pie" and the "500" of "Makes 500 g".
  const measure = `${createSource('days', 'hours', 'minutes', 'seconds')}|inch|(?:cm|g|grams?|ml)\\b|["”]`
  // "9 x 13" is a size, but "12 x 50 g rolls" is a count.
  const secondDimension = 'x ?\\d+(?!\\d| ?(?:g|ml|oz)\\b)'
  const isCount = `(?![.,]?\\d|[ -]?(?:${measure}|${secondDimension}))`
  const rangeEnd = `(?: {0,3}(?:${DASH}|/|${createSource('rangeWords')}) {0,3}${number}${isCount})?`
  return `(${number}|(?:half )?a(?= dozen))${isCount}${rangeEnd}( dozen)?`
}

function createStatementPatterns() {
  const count = createCountSource()
  const noun = createSource('servingsNouns')
  const servingsLabel = createSource('servingsLabels')
  const timeLabel = createSource('prepMin', 'cookMin', 'restMin', 'totalMin')
  const gap = `[ :.=–-]{0,5}(?:${createSource('approximations')}\\.? )?`
  // In "4 servings 2 cups each" the noun belongs to the number before it.
  const isNotCountedNoun = `(?<!\\d ?(?=${noun}(?! ?:)))`
  const preposition = `${WORD_START}(?:${createSource('yieldLabels', 'servingsPrepositions')}|for)${gap}`
  // What a yield counts: the "large cookies" of "Makes 12 large cookies".
  const product = `(?: ?(?!${timeLabel}|${servingsLabel}[ :]{0,3}\\d)[a-z]{1,20}\\b){0,2}`

  // In order of precedence: a number of people says more than a number of loaves.
  return [
    // "Serves 4"
    `${WORD_START}${isNotCountedNoun}${servingsLabel}${gap}${count}(?: ?${noun})?`,
    // "For 4 people"
    `(?:${preposition})?${NUMBER_START}${count} {0,3}${noun}`,
    // "Makes 2 loaves"
    `${WORD_START}(?:${noun}${gap})?${createSource('yieldLabels')}${gap}${count}${product}`,
  ].map(source => new RegExp(source, 'g'))
}

const getStatementPatterns = createLazyValue(createStatementPatterns)
const getBareCountPattern = createLazyValue(() => new RegExp(`${NUMBER_START}(?<!x ?)${createCountSource()}`))

function readCount([, numberText, dozenText]) {
  const count = parseNumber(numberText) * (dozenText ? DOZEN : 1)
  return count > 0 ? Math.max(1, Math.floor(count)) : null
}

/** Returns [{ startIndex, endIndex, servings }] for the labelled servings and yields in `text`, most specific first. */
export function findServings(text) {
  const foldedText = foldText(text)
  const statements = getStatementPatterns().flatMap(pattern =>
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

  const match = getBareCountPattern().exec(foldText(text))
  return match ? readCount(match) : null
}
