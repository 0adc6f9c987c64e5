import { continuesSentence, startsBlock } from './createLine'
import { splitIntoRuns } from './sequences'

const MAX_LINES_PER_INSTRUCTION = 4

const isInstruction = line => (line.startsWithInstruction && !line.startsLowercase) || line.hasLaterInstruction
const readsAsInstructions = run => run.filter(isInstruction).length * MAX_LINES_PER_INSTRUCTION >= run.length
const isMarkedAsSteps = run => run.some(line => line.section === 'steps' || line.stepNumber !== null)
const isMeasured = line => line.startsWithMeasure || (line.hasFood && (line.startsWithAmount || line.startsWithUnit))

function findRuns(lines, role, startsRun) {
  const contentLines = lines.filter(line => line.role !== 'clutter' && line.role !== 'facts')
  const runs = splitIntoRuns(contentLines, (line, run) => line.role !== run[0].role || startsRun(line))
  return runs.filter(run => run[0].role === role)
}

/** Returns the runs of lines that are the ingredient list, and not captions or stray names of foods. */
function selectIngredientRuns(lines) {
  const runs = findRuns(lines, 'ingredient', line => line.breakBefore === 'gap' && !line.section)
  const hasList = run => run.filter(isMeasured).length > 1
  const isListed = run => run.some(line => line.section === 'ingredients') || hasList(run)
  if (!runs.some(isListed)) return runs

  const followsList = (run, index) => runs[index - 1]?.at(-1).index === run[0].index - 1 && isListed(runs[index - 1])
  return runs.filter((run, index) => isListed(run) || (followsList(run, index) && run.some(isMeasured)))
}

/** Returns the runs of lines that are the method, and not an introduction, a caption or an article beside it. */
function selectStepRuns(lines, firstIngredientIndex) {
  const runs = findRuns(lines, 'step', startsBlock)
  const hasMarkedRun = runs.some(isMarkedAsSteps)
  const selectedRuns = []
  for (const run of runs) {
    const previousLine = selectedRuns.at(-1)?.at(-1)
    const isAfterIngredients = run[0].index > firstIngredientIndex
    const isAdjacent = previousLine?.index === run[0].index - 1
    const isContinuation =
      continuesSentence(run[0], previousLine) ||
      (readsAsInstructions(run) && (isAdjacent || (previousLine && run.length > 1)))
    const isUnmarkedMethod = !hasMarkedRun && isAfterIngredients && (!previousLine || readsAsInstructions(run))
    if (isMarkedAsSteps(run) || isContinuation || isUnmarkedMethod) selectedRuns.push(run)
  }
  return selectedRuns.length > 0
    ? selectedRuns
    : runs.filter(run => run[0].startsWithInstruction && readsAsInstructions(run))
}

/** Returns the classified `lines` of one recipe, with the role 'other' for those that stand apart from its lists. */
export function selectLines(lines) {
  const ingredientLines = selectIngredientRuns(lines).flat()
  const stepLines = selectStepRuns(lines, ingredientLines[0]?.index ?? Infinity).flat()
  const selectedLines = new Set([...ingredientLines, ...stepLines])
  const isRejected = line => (line.role === 'ingredient' || line.role === 'step') && !selectedLines.has(line)
  return lines.map(line => (isRejected(line) ? { ...line, role: 'other' } : line))
}
