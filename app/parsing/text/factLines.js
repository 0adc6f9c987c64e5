import { parseNutrition } from '../facts/nutrition'
import { parseRecipeFacts } from '../facts/recipeFacts'
import { findServings } from '../facts/servings'
import { isFactLabel } from './factLabels'
import { splitIntoRuns } from './sequences'
import {
  CONNECTIVES,
  countWords,
  FACT_LABEL_WORDS,
  hasAnyWord,
  isFoodWord,
  NUTRIENT_WORDS,
  splitWords,
  TIME_UNITS,
} from './vocabulary'

const MAX_FACT_LINE_LENGTH = 300
const MAX_WORD_COUNT_WITHOUT_COLON = 20
const MAX_OTHER_WORD_COUNT = 2
const MAX_ENERGY_LINE_WORD_COUNT = 9
const MIN_NUTRIENT_WORD_RATIO = 0.5
const NUTRITION_FILLER_WORDS = new Set(['g', 'mg', 'kj', 'per', 'serving', 'total', 'which'])
// "Serve 2 tacos each" states no servings.
const SERVE_VERB_PATTERN = /\bserve\b/gi
const PER_SERVING_PATTERN = /\bper (?:serving|portion):? \d/i
const COLON_LABEL_PATTERN = /(\p{L}+) ?: ?(?=(?:\p{L}+\.? )?\p{N})/gu

const canStateFacts = line => line.text.length <= MAX_FACT_LINE_LENGTH && line.stepNumber === null

const hasColonLabel = text =>
  Array.from(text.matchAll(COLON_LABEL_PATTERN)).some(([, label]) => FACT_LABEL_WORDS.has(splitWords(label)[0]))

/**
 * Returns 'certain' for a line of servings or times, 'possible' for one that could also be part of a step
 * ("35 min", "Bake 20 minutes"), and null for any other line.
 */
export function getFactCertainty(line) {
  const hasFactWord = line.words.some(word => FACT_LABEL_WORDS.has(word) || TIME_UNITS.has(word))
  const isProse = line.words.length > MAX_WORD_COUNT_WITHOUT_COLON && !line.text.includes(':')
  if (!canStateFacts(line) || !hasFactWord || isProse) return null

  const { remainingText, ...facts } = parseRecipeFacts(line.text)
  if (Object.keys(facts).length === 0) return null

  const otherWords = splitWords(remainingText).filter(word => !NUTRIENT_WORDS.has(word))
  const isInstruction = line.startsWithInstruction && line.endsSentence && otherWords.length > MAX_OTHER_WORD_COUNT
  if (isInstruction) return null
  if (hasColonLabel(line.text)) return 'certain'
  if (otherWords.some(isFoodWord) && !FACT_LABEL_WORDS.has(line.words[0])) return null
  if (otherWords.length > MAX_OTHER_WORD_COUNT * Object.keys(facts).length) return null

  const startsWithTotalLabel = facts.totalMin && FACT_LABEL_WORDS.has(line.words[0]) && !line.startsWithInstruction
  const endsWithCookLabel = facts.cookMin && line.startsWithAmount && otherWords.length === 0 && !line.endsSentence
  const isLabelled =
    facts.servings || facts.prepMin || endsWithCookLabel || startsWithTotalLabel || line.words.includes('time')
  if (isLabelled && !line.startsLowercase) return 'certain'
  return otherWords.length === 0 || isLabelled ? 'possible' : null
}

function getNutrientWordRatio(words) {
  const contentWords = words.filter(
    word => !NUTRITION_FILLER_WORDS.has(word) && !CONNECTIVES.has(word) && !TIME_UNITS.has(word),
  )
  return contentWords.length === 0 ? 1 : countWords(contentWords, NUTRIENT_WORDS) / contentWords.length
}

/** "20 g fat" and "Salt 1 g" could be ingredients, so they count only when `followsNutrition`. */
export function isNutritionLine(line, followsNutrition) {
  if (!canStateFacts(line)) return false
  if (!followsNutrition && !hasAnyWord(line.words, NUTRIENT_WORDS)) return false

  const ratio = getNutrientWordRatio(line.words)
  const isWrapped = line.followsFullLine && !line.breakBefore && /\d ?m?g\b/.test(line.text)
  if (followsNutrition && ratio > (isWrapped ? 0 : MIN_NUTRIENT_WORD_RATIO) && !line.headerKind) return true

  const nutrition = parseNutrition(line.text)
  const nutrientCount = Object.keys(nutrition).length
  if (nutrientCount === 0) return isFactLabel(line.text) && !line.hasFood && !line.startsLowercase && !line.hasBullet
  if (nutrientCount > 1 || PER_SERVING_PATTERN.test(line.text)) return true
  if (nutrition.kcal !== undefined)
    return !line.hasFood && !line.startsWithInstruction && line.words.length <= MAX_ENERGY_LINE_WORD_COUNT
  return ratio === 1 && (!line.startsWithAmount || countWords(line.words, NUTRIENT_WORDS) > 1)
}

/** Returns whether a time wraps from `previousLine` to `line`: "Cook 12" and "mins", or "Cook" and "12 mins". */
export function continuesFact(line, previousLine) {
  if (!TIME_UNITS.has(line.words[0])) return false
  if (/\d$/.test(previousLine.text)) return !line.startsWithAmount
  return line.followsFullLine && FACT_LABEL_WORDS.has(previousLine.words.at(-1))
}

const statesFacts = line =>
  ['facts', 'nutrition', 'header'].includes(line.role) || (line.role === 'other' && line.factCertainty)

/** Older books end the method with "Serves 4.", and magazines start the introduction with "4 servings". */
function findServingsInProse(lines) {
  const texts = lines.filter(line => line.role === 'other' || line.role === 'step').map(line => line.text)
  const proseText = texts.join(' ').replace(SERVE_VERB_PATTERN, '')
  return findServings(proseText)[0]?.servings
}

/** Returns the servings, times and `nutrition` that the classified `lines` of one recipe state. */
export function readFacts(lines) {
  const factLines = lines.filter(statesFacts)
  // A line can break between a label and its amount.
  const isWrapped = (line, previousLine) =>
    previousLine.text.endsWith(':') ||
    continuesFact(line, previousLine) ||
    (line.role === 'nutrition' && line.followsFullLine && line.startsLowercase && /\d ?g$/.test(previousLine.text))
  const statements = splitIntoRuns(factLines, (line, run) => !isWrapped(line, run.at(-1))).map(run =>
    run.map(line => line.text).join(' '),
  )
  const { servings, prepMin, cookMin, restMin, totalMin } = parseRecipeFacts(statements.join(' | '))
  return {
    servings: servings ?? findServingsInProse(lines),
    ...{ prepMin, cookMin, restMin, totalMin },
    nutrition: { ...parseNutrition(statements.join(' ')), ...parseNutrition(statements.join(' | ')) },
  }
}
