import { continuesSentence, startsBlock } from './createLine'
import { splitIntoRuns } from './sequences'

const MAX_LINES_PER_INSTRUCTION = 4
const MAX_INTRODUCTION_LINE_COUNT = 8

const isInstruction = line => (line.startsWithInstruction && !line.startsLowercase) || line.hasLaterInstruction
const readsAsInstructions = run => run.filter(isInstruction).length * MAX_LINES_PER_INSTRUCTION >= run.length
const isMarkedAsSteps = run => run.some(line => line.section === 'steps' || line.stepNumber !== null)

const isMeasured = line => line.startsWithMeasure || (line.hasFood && (line.startsWithAmount || line.startsWithUnit))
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
  const countMeasured = run => (isIngredientRun(run) ? run.filter(isMeasured).length : 0)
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
  const stepRuns = runs.filter(run => run[0].role === 'step')
  const hasMarkedStart = stepRuns.flat().some(line => line.section === 'steps' || line.stepNumber === 1)
  const selectedRuns = []
  runs.forEach((run, index) => {
    if (run[0].role !== 'step') return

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

/** An introduction can head the column of an unmarked method. It ends at the first instruction. */
function findIntroduction(stepLines, ingredientLines) {
  const isBelowIngredients = stepLines[0]?.index > ingredientLines[0]?.index && stepLines[0].breakBefore !== 'column'
  const instructionIndex = stepLines.findIndex(
    line => isInstruction(line) || isMarkedAsSteps([line]) || /\d/.test(line.text),
  )
  if (
    instructionIndex <= 0 ||
    instructionIndex > MAX_INTRODUCTION_LINE_COUNT ||
    isBelowIngredients ||
    !stepLines[instructionIndex - 1].endsSentence
  )
    return []
  return stepLines.slice(0, instructionIndex)
}

/** Returns the classified `lines` of one recipe, with the role 'other' for those that stand apart from its lists. */
export function selectLines(lines) {
  const runs = findRuns(lines)
  const ingredientLines = selectIngredientLines(runs)
  const stepLines = selectStepLines(runs, ingredientLines[0]?.index ?? Infinity)
  const selectedLines = new Set([...ingredientLines, ...stepLines])
  const introductionLines = new Set(findIntroduction(stepLines, ingredientLines))
  return lines.map(line => {
    if (introductionLines.has(line)) return { ...line, role: 'other', isIntroduction: true }
    const isRejected = (line.role === 'ingredient' || line.role === 'step') && !selectedLines.has(line)
    return isRejected ? { ...line, role: 'other' } : line
  })
}
