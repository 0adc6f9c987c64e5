import { parseNutrition } from '../../facts/nutrition'
import { parseRecipeFacts } from '../../facts/recipeFacts'
import { parseServings } from '../../facts/servings'
import { getHeaderKind } from '../../text/headers'

const MAX_FACT_LINE_LENGTH = 120
const MAX_OTHER_WORDS_PER_FACT = 2
// How far from the ingredient list a fact can be. Beyond that are teasers of other recipes.
const PRECEDING_LINE_COUNT = 40
const FOLLOWING_LINE_COUNT = 20
const MAX_NUTRITION_LINE_COUNT = 30

const COUNT_PATTERN = /^[1-9]\d?(?: ?[-–] ?\d{1,2})?(?: \p{L}+)?$/u

const hasDigit = line => /\d/.test(line.text)

function parseFactText(text, maxOtherWordsPerFact) {
  if (text.length > MAX_FACT_LINE_LENGTH) return null
  const { remainingText, ...facts } = parseRecipeFacts(text)
  const factCount = Object.keys(facts).length
  const otherWordCount = remainingText.split(' ').filter(Boolean).length
  return factCount > 0 && otherWordCount <= maxOtherWordsPerFact * factCount ? facts : null
}

function parseFactLine({ text, hasServingsClass }) {
  // A header can state a fact too: "You will need (serves 4)".
  const facts = parseFactText(text, getHeaderKind(text) ? Infinity : MAX_OTHER_WORDS_PER_FACT)
  return !facts && hasServingsClass && COUNT_PATTERN.test(text) ? { servings: parseServings(text) } : facts
}

/** Reads a label and its value that are separate blocks, in either order. */
function parseFactPair(line, nextLine) {
  if (!nextLine || nextLine.sharedDepth < line.sharedDepth || hasDigit(line) === hasDigit(nextLine)) return null
  const separator = hasDigit(line) || line.text.endsWith(':') ? ' ' : ': '
  return parseFactText(`${line.text}${separator}${nextLine.text}`, 0)
}

/** Reads a row of labels above a row of values, as a table sets them. */
function parseFactTable(line, nextLine) {
  const hasValuesBelow = line.cellTexts?.length > 1 && nextLine?.cellTexts?.length === line.cellTexts.length
  if (!hasValuesBelow || hasDigit(line)) return null
  const cellFacts = line.cellTexts.map((label, index) => parseFactText(`${label}: ${nextLine.cellTexts[index]}`, 0))
  return cellFacts.some(Boolean) ? Object.assign({}, ...cellFacts) : null
}

function readFactsList(lines) {
  const factsList = []
  for (let index = 0; index < lines.length; index += 1) {
    const pairFacts = parseFactTable(lines[index], lines[index + 1]) ?? parseFactPair(lines[index], lines[index + 1])
    const facts = pairFacts ?? parseFactLine(lines[index])
    if (facts) factsList.push(facts)
    if (pairFacts) index += 1
  }
  return factsList
}

/** Returns those of { servings, prepMin, cookMin, restMin, totalMin } that page `lines` state around the list `rows`. */
export function readPageFacts(lines, rows) {
  const startIndex = rows[0].index
  const endIndex = rows[rows.length - 1].index + 1
  const readRange = (rangeStart, rangeEnd) =>
    readFactsList(lines.slice(Math.max(0, rangeStart), rangeEnd).filter(line => !line.isLink))

  // Later entries win, so the nearest statement decides.
  const precedingFacts = Object.assign({}, ...readRange(startIndex - PRECEDING_LINE_COUNT, startIndex))
  // After the list, a duration is part of a step.
  const followingServings = readRange(endIndex, endIndex + FOLLOWING_LINE_COUNT).find(facts => facts.servings)?.servings
  return { servings: followingServings, ...precedingFacts }
}

/** Returns those of { kcal, proteinG, carbsG, fatG } that the first nutrition section with an energy value states. */
export function readPageNutrition(sections) {
  const readText = ({ lines }) =>
    lines
      .slice(0, MAX_NUTRITION_LINE_COUNT)
      .map(line => line.text)
      .join(' ')
  const nutritionSections = sections.filter(section => section.kind === 'nutrition')
  return nutritionSections.map(section => parseNutrition(readText(section))).find(nutrition => nutrition.kcal) ?? {}
}
