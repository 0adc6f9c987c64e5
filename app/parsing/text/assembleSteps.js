import { continuesSentence, hasMarker, startsInstruction } from './linePredicates'
import { joinWrappedText, splitIntoRuns } from './sequences'
import { COOKING_WORDS, hasAnyWord } from './vocabulary'

const MIN_INDENT_EM = 0.7
const MAX_HEADING_WORD_COUNT = 6
const MIN_COOKING_STEP_COUNT = 2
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

/** "1. Cook the rice" heads the sentences below it when it is short and has no punctuation. */
const isNumberedHeading = (line, nextLine) =>
  line.stepNumber !== null &&
  line.words.length <= MAX_HEADING_WORD_COUNT &&
  /\p{L}$/u.test(line.text) &&
  !line.isOpenEnded &&
  nextLine.startsUppercase &&
  !nextLine.followsFullLine

const holdsOnlyHeadings = step =>
  step.length <= MAX_HEADING_LINE_COUNT && step.every(line => line.words.length === 0 || isHeading(line))

function startsUnnumberedStep(line, step) {
  const previousLine = step.at(-1)
  if (continuesSentence(line, previousLine) || (line.startsLowercase && !line.startsWithInstruction)) return false
  if (line.breakBefore || !line.followsFullLine) return true

  const hasFirstLineIndent = line.indentEm > MIN_INDENT_EM && step.length > 1
  const leavesHangingIndent = line.indentEm < -MIN_INDENT_EM && step.length > 1
  return (
    hasFirstLineIndent ||
    leavesHangingIndent ||
    (startsInstruction(line) && (step.length === 1 || !previousLine.endsSentence))
  )
}

function startsStep(line, step, stepNumbers) {
  if (line.stepNumber !== null) return !(step.length === 1 && isHeading(step[0]) && step[0].stepNumber === null)
  if (holdsOnlyHeadings(step) || (step.length === 1 && isNumberedHeading(step[0], line))) return false
  if (isHeading(line) && !continuesSentence(line, step.at(-1))) return true

  const stepNumber = step[0].stepNumber ?? step[1]?.stepNumber ?? null
  if (stepNumber === null) return line.hasBullet || startsUnnumberedStep(line, step)
  // Between consecutive numbers no step is missing. Elsewhere recognition may have lost a number.
  if (stepNumbers.includes(stepNumber + 1)) return false
  const isAfterShortLine = !line.followsFullLine && !line.hasBullet && stepNumbers.some(number => number > stepNumber)
  const isSetApart = line.breakBefore !== null || line.index > step.at(-1).index + 1
  return (isSetApart || isAfterShortLine) && startsUnnumberedStep(line, step)
}

function joinStep(step) {
  const lines = step.filter(line => line.text)
  const hasHeading = lines.length > 1 && (isHeading(lines[0]) || isNumberedHeading(lines[0], lines[1]))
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

const isAboutCooking = step => step.some(line => line.hasFood || hasAnyWord(line.words, COOKING_WORDS))

/** Drops the sign-offs and adverts after the method, and the photo credits within it. */
function removeUnrelatedSteps(steps) {
  // A method in a language without a vocabulary has no known word.
  if (steps.filter(isAboutCooking).length < MIN_COOKING_STEP_COUNT) return steps

  const isRelated = step => step.some(hasMarker) || isAboutCooking(step)
  const isSentence = step => step.at(-1).endsSentence || startsInstruction(step[0])
  return steps.slice(0, steps.findLastIndex(isRelated) + 1).filter(step => isRelated(step) || isSentence(step))
}

/** Joins wrapped `lines` into draft steps. A heading becomes the start of its step: "For the sauce: Melt…". */
export function assembleSteps(lines) {
  const stepNumbers = [...new Set(lines.map(line => line.stepNumber))]
  const steps = splitIntoRuns(lines, (line, step) => startsStep(line, step, stepNumbers))
  return removeUnrelatedSteps(sortByNumber(steps.filter(hasText))).map(step => ({ text: joinStep(step) }))
}
