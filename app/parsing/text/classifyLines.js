import { continuesCapitals, continuesSentence, hasMarker, isMeasured, startsBlock } from './linePredicates'
import { sumEvidence } from './evidence'
import { EVIDENCE_BY_ROLE, MAX_HEADING_WORD_COUNT, MIN_HEADING_FONT_SCALE } from './roleEvidence'

const ROLES = Object.keys(EVIDENCE_BY_ROLE)

// The evidence that it takes to change role from one line to the next.
const SWITCH_COSTS = { afterHeader: 0, betweenBlocks: 1, betweenParagraphs: 2, betweenLines: 3, withinSentence: 7 }
// The usual order is introduction, ingredients, steps.
const NEXT_ROLES = { other: 'ingredient', ingredient: 'step' }
const USUAL_ORDER_FACTOR = 0.5
// The middle of a sentence says less than its start: a step wraps to "olive oil, lemon juice, dill,".
const WRAPPED_LINE_FACTOR = 0.4

function getSwitchCost(line, previousLine) {
  if (previousLine?.role === 'header') return SWITCH_COSTS.afterHeader
  if (!previousLine || previousLine.role) return SWITCH_COSTS.betweenBlocks
  if (previousLine.text === '' || continuesSentence(line, previousLine)) return SWITCH_COSTS.withinSentence
  if (startsBlock(line)) return SWITCH_COSTS.betweenBlocks
  return line.breakBefore ? SWITCH_COSTS.betweenParagraphs : SWITCH_COSTS.betweenLines
}

function getTransitionCost(fromRole, toRole, switchCost) {
  if (fromRole === toRole) return 0
  return NEXT_ROLES[fromRole] === toRole ? switchCost * USUAL_ORDER_FACTOR : switchCost
}

function isShortPhrase(line) {
  const isPhrase = line.isAllCapitals || (!line.endsSentence && !line.startsLowercase && !hasMarker(line))
  return isPhrase && line.words.length <= MAX_HEADING_WORD_COUNT && line.role !== 'header' && !line.factCertainty
}

/** A recipe's heading is a short line that only servings and times separate from an ingredients header. */
function isRecipeHeading(line, index, lines) {
  if (!isShortPhrase(line) || (line.role && line.role !== 'note')) return false

  let nextIndex = index + 1
  while (lines[nextIndex]?.role === 'facts') nextIndex++
  const isStyled = line.isAllCapitals || line.fontScale >= MIN_HEADING_FONT_SCALE
  return lines[nextIndex]?.headerKind === 'ingredients' && (isStyled || lines[nextIndex].breakBefore !== 'column')
}

function precedesFacts(line, index, lines) {
  const isWrapped = index + 1 < lines.length && continuesCapitals(lines[index + 1], line)
  const nextLine = lines[index + (isWrapped ? 2 : 1)]
  return isShortPhrase(line) && nextLine?.role === 'facts' && !startsBlock(nextLine)
}

function extendPaths(paths, line, switchCost) {
  const evidenceFactor = switchCost === SWITCH_COSTS.withinSentence ? WRAPPED_LINE_FACTOR : 1
  return ROLES.map(role => {
    const scores = paths.map(path => path.score - getTransitionCost(path.role, role, switchCost))
    const bestScore = Math.max(...scores)
    const score = bestScore + evidenceFactor * sumEvidence(EVIDENCE_BY_ROLE[role], line)
    return { role, line, score, previousPath: paths[scores.indexOf(bestScore)] }
  })
}

/**
 * Gives each line without a `role` one of 'ingredient', 'step' and 'other'. The Viterbi algorithm finds the sequence
 * with the most evidence, so that a line that says little takes the role of its neighbours.
 */
export function classifyLines(markedLines) {
  const firstLine = markedLines.find(line => line.role !== 'clutter')
  const firstAmountIndex = markedLines.findIndex(line => !line.role && isMeasured(line))
  const lines = markedLines.map((line, index) => ({
    ...line,
    ...(isRecipeHeading(line, index, markedLines) && { role: 'other', isRecipeHeading: true }),
    isFirst: line === firstLine,
    precedesAmounts: index < firstAmountIndex,
    precedesFacts: precedesFacts(line, index, markedLines),
  }))

  let paths = [{ role: 'other', score: 0 }]
  lines.forEach((line, index) => {
    if (!line.role) paths = extendPaths(paths, line, getSwitchCost(line, lines[index - 1]))
  })

  const bestPath = paths.reduce((best, path) => (path.score > best.score ? path : best))
  for (let path = bestPath; path.line; path = path.previousPath) path.line.role = path.role
  return lines
}
