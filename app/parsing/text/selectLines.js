import {
  continuesSentence,
  hasRole,
  isListLine,
  isMeasured,
  startsBlock,
  startsInstruction,
  startsParagraph,
} from './linePredicates'
import { MIN_HEADING_FONT_SCALE } from './roleEvidence'
import { splitIntoRuns } from './sequences'
import { FIRST_PERSON_WORDS, hasAnyWord } from './vocabulary'

const MAX_LINES_PER_INSTRUCTION = 4
const MAX_INTRODUCTION_LINE_COUNT = 8

const isInstruction = line => startsInstruction(line) || line.hasLaterInstruction
const readsAsInstructions = run => run.filter(isInstruction).length * MAX_LINES_PER_INSTRUCTION >= run.length
const isMarkedAsSteps = run => run.some(line => line.section === 'steps' || line.stepNumber !== null)

const hasDigit = line => /\d/.test(line.text)
const hasAmount = line => isMeasured(line) || (line.hasFood && line.startsWithUnit)
const isNamed = line => line.sectionTitle || line.startsWithMeasure || line.hasFood
const readsAsIngredients = run => run.filter(isNamed).length >= run.length / 2

/** Returns the runs of lines that share a role and a block, without clutter and facts. */
function findRuns(lines) {
  const blocks = splitIntoRuns(lines, startsBlock)
  return blocks.flatMap(block => {
    const contentLines = block.filter(line => line.role !== 'clutter' && line.role !== 'facts')
    return splitIntoRuns(contentLines, (line, run) => line.role !== run[0].role)
  })
}

/** Returns the lines of the ingredient list, without captions and stray names of foods. */
function selectIngredientLines(runs) {
  const isIngredientRun = run => run?.[0].role === 'ingredient'
  const countMeasured = run => (isIngredientRun(run) ? run.filter(hasAmount).length : 0)
  const isList = (run, index) => {
    const followsHeader = isIngredientRun(run) && runs[index - 1]?.at(-1).headerKind === 'ingredients'
    return followsHeader || countMeasured(run) > (countMeasured(runs[index + 1]) > 0 ? 0 : 1)
  }
  if (!runs.some(isList)) return runs.filter(isIngredientRun).flat()

  const selectedRuns = []
  runs.forEach((run, index) => {
    const isBesideList = (index > 0 && selectedRuns.at(-1) === runs[index - 1]) || isList(runs[index + 1], index + 1)
    const isPartOfList =
      isIngredientRun(run) && (isBesideList || run[0].section === 'ingredients') && readsAsIngredients(run)
    if (isList(run, index) || isPartOfList) selectedRuns.push(run)
  })
  return selectedRuns.flat()
}

/** Returns the lines of the method, without an introduction, a caption or an article beside it. */
function selectStepLines(runs, firstIngredientIndex) {
  // A blog post describes the method before its recipe card does.
  const hasLaterHeader = runs.flat().some(line => line.headerKind === 'steps' && line.index > firstIngredientIndex)
  const isStepRun = run =>
    run[0].role === 'step' &&
    !(hasLaterHeader && run[0].index < firstIngredientIndex && run.every(line => line.stepNumber === null))
  const stepRuns = runs.filter(isStepRun)
  const hasMarkedStart = stepRuns.flat().some(line => line.section === 'steps' || line.stepNumber === 1)
  const selectedRuns = []
  runs.forEach((run, index) => {
    if (!isStepRun(run)) return

    const previousRun = selectedRuns.at(-1)
    const isNext = previousRun && (previousRun === runs[index - 1] || run.length > 1)
    const isContinuation = continuesSentence(run[0], previousRun?.at(-1)) || (isNext && readsAsInstructions(run))
    const followsIngredients = runs[index - 1]?.[0].role === 'ingredient' && !previousRun
    const isUnmarkedMethod =
      !hasMarkedStart && run[0].index > firstIngredientIndex && (followsIngredients || readsAsInstructions(run))
    if (isMarkedAsSteps(run) || isContinuation || isUnmarkedMethod) selectedRuns.push(run)
  })
  return (selectedRuns.length > 0 ? selectedRuns : stepRuns.filter(readsAsInstructions)).flat()
}

/** Returns the index of the first of `stepLines` that belongs to the method, or -1. */
function findMethodStart(stepLines) {
  const firstStepIndex = stepLines.findIndex(line => isMarkedAsSteps([line]))
  if (stepLines[firstStepIndex]?.stepNumber === 1) return firstStepIndex

  // "Start these in the morning. I like them with mash." is an introduction in spite of its verb.
  const [firstParagraph = []] = splitIntoRuns(stepLines, (line, run) => startsParagraph(line, run.at(-1)))
  const isPersonal = firstStepIndex !== 0 && firstParagraph.some(line => hasAnyWord(line.words, FIRST_PERSON_WORDS))
  if (isPersonal && !firstParagraph.some(hasDigit) && firstParagraph.length < stepLines.length)
    return firstParagraph.length
  return stepLines.findIndex(line => isInstruction(line) || isMarkedAsSteps([line]) || hasDigit(line))
}

/** An introduction can head the method, where that starts a column, follows the title or precedes the ingredients. */
function findIntroduction(stepLines, lines) {
  const earlierLines = lines.filter(line => line.index < stepLines[0]?.index)
  const isBelowIngredients =
    hasRole(earlierLines, 'ingredient') &&
    stepLines[0].breakBefore !== 'column' &&
    earlierLines.at(-1).fontScale < MIN_HEADING_FONT_SCALE
  const startIndex = findMethodStart(stepLines)
  const isIntroduction =
    startIndex > 0 && startIndex <= MAX_INTRODUCTION_LINE_COUNT && stepLines[startIndex - 1].endsSentence
  return isIntroduction && !isBelowIngredients ? stepLines.slice(0, startIndex) : []
}

/** Returns the classified `lines` of one recipe, with the role 'other' for those that stand apart from its lists. */
export function selectLines(lines) {
  const runs = findRuns(lines)
  const ingredientLines = selectIngredientLines(runs)
  const stepLines = selectStepLines(runs, ingredientLines[0]?.index ?? Infinity)
  const selectedLines = new Set([...ingredientLines, ...stepLines])
  const introductionLines = new Set(findIntroduction(stepLines, lines))
  return lines.map(line => {
    if (introductionLines.has(line)) return { ...line, role: 'other', isIntroduction: true }
    const isRejected = isListLine(line) && !selectedLines.has(line)
    return isRejected ? { ...line, role: 'other' } : line
  })
}
