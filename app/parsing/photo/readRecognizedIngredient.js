import { pluralizeWord, singularizeWord } from '../../domain/inflection'
import { isWithinDistance } from '../../domain/search/editDistance'
import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { parseUnit } from '../ingredient/parseUnit'
import { CONNECTIVES, hasAnyWord, isFoodWord, splitWords, STAPLES } from '../text/vocabulary'

const REPAIRED = 'amount-repaired'
const DOUBTFUL = 'amount-doubtful'
const MISSING = 'amount-missing'

// Fractions whose slash recognition drops: "14" for ¼.
const SLASHLESS_FRACTIONS = ['12', '14', '34', '13', '23', '18']
const SLASHLESS_FRACTION = `(${SLASHLESS_FRACTIONS.join('|')})`
const FRACTIONAL_UNIT = '(?:cup|c\\.|tsp|teaspoon|tablespoon|pound|pint|quart|stick)(?![a-z])'
const FRACTIONAL_UNITS = '(?:cups?|tsps?|teaspoons?|tbsps?|tablespoons?|pounds?|lbs?)\\b'
const FRACTION_SHAPE = "[%¥VY\\\\/'‘’]"

const insertSlash = digits => `${digits[0]}/${digits[1]}`

// The first match applies. Each is [pattern, replacement, warningCode].
const AMOUNT_REPAIRS = [
  [/^[IL|!](?= \p{L})/u, '1', REPAIRED],
  [/^(\d)([123]\/[2348])(?!\d)/, '$1 $2', REPAIRED],
  [/^(\d) ?[¥VY]([2348])(?= \p{L})/u, '$1 1/$2', REPAIRED],
  [/^\/(?=[2348] ?\p{L})/u, '1/', REPAIRED],
  [new RegExp(`^${SLASHLESS_FRACTION}(?= ?${FRACTIONAL_UNIT})`, 'i'), insertSlash, REPAIRED],
  [
    new RegExp(`^([1-4]) ?${SLASHLESS_FRACTION}(?= ?${FRACTIONAL_UNITS})`, 'i'),
    (_, whole, digits) => `${whole} ${insertSlash(digits)}`,
    REPAIRED,
  ],
  // The shape says that a fraction was printed, but not which. A half is the commonest.
  [new RegExp(`^1%(?= ?${FRACTIONAL_UNIT})`, 'i'), '1/2', DOUBTFUL],
  [
    new RegExp(`^([1-9]) ?(?:${FRACTION_SHAPE}{1,2}[,aes]?|y)(?= |${FRACTIONAL_UNITS})(?! (?:milk|fat|cocoa|\\d))`),
    '$1 1/2',
    DOUBTFUL,
  ],
  [new RegExp(`^(?:${FRACTION_SHAPE}{1,2}[,aes]?(?= )|[y$¢](?= )|%)`), '1/2 ', DOUBTFUL],
  // A checkbox, a rule or a bullet can also be part of the number.
  [/^[OC|!](?=\d)/, '', DOUBTFUL],
  [/^[.,](?=5)/, '0.', DOUBTFUL],
]

// These stand without a number: "Pinch of salt".
const SELF_COUNTING_UNITS = new Set(['pinch', 'dash', 'splash', 'handful', 'knob', 'bunch', 'sprig', 'drop', 'leaf'])
const MAX_PLAUSIBLE_QUANTITIES = { tsp: 10, tbsp: 11, cup: 11, lb: 12, kg: 10, l: 10, g: 5000, ml: 5000, oz: 64 }
const MAX_PLAUSIBLE_COUNT = 50
// A fraction is often read as a 2 or a 4, and then the unit or the name does not agree with it.
const SINGULAR_AFTER_PLURAL_PATTERN = /^(?:[24]|\d\d) ?(?:cup|teaspoon|tablespoon|pound) /i
const PLURAL_AFTER_ONE_PATTERN = /^1 ?(?:cups|teaspoons|tablespoons|pounds|ounces)\b/i
const MALFORMED_NUMBER_PATTERN = /^\d \d \p{L}|^0\d|^\d, |^(?:\d )?\d\/[5679]/u
const IMPLAUSIBLE_PATTERNS = [SINGULAR_AFTER_PLURAL_PATTERN, PLURAL_AFTER_ONE_PATTERN, MALFORMED_NUMBER_PATTERN]
const MISREAD_MEASURE_PATTERN = new RegExp(` (?:${FRACTION_SHAPE}|y) ?${FRACTIONAL_UNITS}`)

// One wrong letter leaves a spelled-out spoon unambiguous, but not an abbreviation.
const SPOON_WORDS = ['teaspoon', 'teaspoons', 'tablespoon', 'tablespoons']
const SPOON_ABBREVIATIONS = ['tbsp', 'tbsps', 'tsps']
const LONG_WORD_PATTERN = /\p{L}{7,}/u
const DIGIT_INSIDE_WORD_PATTERN = /^\p{L}?\d\p{L}{3}/u

function isCountable(word = '') {
  const noun = singularizeWord(word)
  return isFoodWord(noun) && pluralizeWord(noun) !== noun
}

function disagreesWithCount(name, quantity) {
  const words = splitWords(name ?? '')
  if (quantity < 2 || words.length === 0 || words.some(word => word.endsWith('s'))) return false

  return (words.length <= 2 && isCountable(words.at(-1))) || SLASHLESS_FRACTIONS.includes(String(quantity))
}

function isImplausible(text, { quantity, unit, name }) {
  if (quantity === 0 || quantity > (MAX_PLAUSIBLE_QUANTITIES[unit] ?? MAX_PLAUSIBLE_COUNT)) return true
  return IMPLAUSIBLE_PATTERNS.some(pattern => pattern.test(text)) || (!unit && disagreesWithCount(name, quantity))
}

function isAmountLost(row) {
  const words = splitWords(row.text)
  const [firstWord = '', secondWord = ''] = words
  const unit = parseUnit(firstWord) ?? (isFoodWord(firstWord) ? null : parseUnit(secondWord))
  if (unit && words.length > 1) return !SELF_COUNTING_UNITS.has(unit)
  if (MISREAD_MEASURE_PATTERN.test(row.text)) return true
  if (hasAnyWord(words, STAPLES)) return false

  const startsWithStrayMark = /^\S{1,2} /.test(row.text) && !/^an? /i.test(row.text) && words.some(isFoodWord)
  // Recognition misses lone digits, which leaves "onions, chopped" of "2 onions, chopped".
  const nameWords = splitWords(row.text.split(',')[0])
  const isUncounted = /^\p{Ll}/u.test(row.text) && !hasAnyWord(nameWords, CONNECTIVES) && isCountable(nameWords.at(-1))
  return row.isTableRow || startsWithStrayMark || isUncounted
}

const repairSpoonWord = word =>
  (!parseUnit(word) && SPOON_WORDS.find(spoon => isWithinDistance(word.toLowerCase(), spoon, 1))) || word

/** A name that starts with the remains of a misread unit: "tbep oil", "8blespoons butter". */
function startsWithGarbledUnit(name) {
  const [firstWord = ''] = splitWords(name)
  const isMisspelledUnit =
    !parseUnit(firstWord) && SPOON_ABBREVIATIONS.some(word => isWithinDistance(firstWord, word, 1))
  return isMisspelledUnit || DIGIT_INSIDE_WORD_PATTERN.test(name)
}

function getWarningCode(row, text, ingredient) {
  if (startsWithGarbledUnit(ingredient.name ?? '')) return DOUBTFUL
  if (ingredient.quantity === null) return isAmountLost(row) ? MISSING : null
  return isImplausible(text, ingredient) ? DOUBTFUL : null
}

/** Parses an ingredient `row` of recognized text. Adds a `warningCode` when the amount is repaired, doubtful or lost. */
export function readRecognizedIngredient(row) {
  const [pattern, replacement, repairCode = null] = AMOUNT_REPAIRS.find(([pattern]) => pattern.test(row.text)) ?? []
  const text = (pattern ? row.text.replace(pattern, replacement) : row.text).replace(LONG_WORD_PATTERN, repairSpoonWord)
  const ingredient = parseIngredientLine(text)
  return { ...ingredient, warningCode: getWarningCode(row, text, ingredient) ?? repairCode }
}
