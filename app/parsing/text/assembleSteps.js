import { continuesSentence } from './createLine'
import { joinWrappedText, splitIntoRuns } from './sequences'

const MIN_INDENT_EM = 0.7
const MAX_HEADING_WORD_COUNT = 6
// "Step 2" and a heading below it.
const MAX_HEADING_LINE_COUNT = 2

const hasText = step => step.some(line => /\p{L}/u.test(line.text))

function isHeading(line) {
  const isStyledAsHeading = line.isAllCapitals || line.isMarkdownHeading || (line.sectionTitle && !line.startsLowercase)
  return (
    Boolean(isStyledAsHeading) &&
    line.words.length > 0 &&
    line.words.length <= MAX_HEADING_WORD_COUNT &&
    !line.endsSentence
  )
}

const holdsOnlyHeadings = step =>
  step.length <= MAX_HEADING_LINE_COUNT && step.every(line => line.words.length === 0 || isHeading(line))

function startsParagraph(line, step) {
  const previousLine = step.at(-1)
  if (continuesSentence(line, previousLine) || (line.startsLowercase && !line.startsWithInstruction)) return false
  if (line.breakBefore || !line.followsFullLine) return true

  const hasFirstLineIndent = line.indentEm > MIN_INDENT_EM && step.length > 1
  const leavesHangingIndent = line.indentEm < -MIN_INDENT_EM && step.length > 1
  const startsSentence = line.startsWithInstruction && !line.startsLowercase
  return (
    hasFirstLineIndent || leavesHangingIndent || (startsSentence && (step.length === 1 || !previousLine.endsSentence))
  )
}

function startsStep(line, step, nextStepNumber) {
  if (line.stepNumber !== null) return !(step.length === 1 && isHeading(step[0]) && step[0].stepNumber === null)
  if (holdsOnlyHeadings(step)) return false
  if (isHeading(line) && !continuesSentence(line, step.at(-1))) return true

  const stepNumber = step[0].stepNumber ?? step[1]?.stepNumber ?? null
  if (stepNumber === null) return line.hasBullet || startsParagraph(line, step)
  // Between consecutive numbers no step is missing. Elsewhere recognition may have lost a number.
  if (nextStepNumber === stepNumber + 1) return false
  const isAfterShortLine = !line.followsFullLine && !line.hasBullet && nextStepNumber !== null
  return (line.breakBefore !== null || isAfterShortLine) && startsParagraph(line, step)
}

function joinStep(step) {
  const lines = step.filter(line => line.text)
  const hasHeading = lines.length > 1 && isHeading(lines[0])
  const text = joinWrappedText(lines.slice(hasHeading ? 1 : 0).map(line => line.text))
  return hasHeading ? `${lines[0].text.replace(/:$/, '')}: ${text}` : text
}

/** A grid of steps can be numbered across its columns. Numbers that restart belong to components, and stay put. */
function sortByNumber(steps) {
  const numberedRuns = splitIntoRuns(steps, step => step[0].stepNumber !== null)
  const getNumber = run => run[0][0].stepNumber ?? 0
  const hasDistinctNumbers = new Set(numberedRuns.map(getNumber)).size === numberedRuns.length
  const isSortable = hasDistinctNumbers && numberedRuns.every(run => getNumber(run) <= numberedRuns.length + 1)
  return isSortable ? numberedRuns.sort((first, second) => getNumber(first) - getNumber(second)).flat() : steps
}

function findNextStepNumbers(lines) {
  const nextStepNumbers = new Map()
  let nextStepNumber = null
  for (const line of [...lines].reverse()) {
    nextStepNumbers.set(line, nextStepNumber)
    nextStepNumber = line.stepNumber ?? nextStepNumber
  }
  return nextStepNumbers
}

/** Joins wrapped `lines` into draft steps. A heading becomes the start of its step: "For the sauce: Melt…". */
export function assembleSteps(lines) {
  const nextStepNumbers = findNextStepNumbers(lines)
  const steps = splitIntoRuns(lines, (line, step) => startsStep(line, step, nextStepNumbers.get(line)))
  return sortByNumber(steps.filter(hasText)).map(step => ({ text: joinStep(step) }))
}
