import { splitStepNumber } from '../../text/listMarkers'
import { prependStepTitle } from '../stepLines'
import { hasLetter, isProse, isTitle } from './lineKinds'
import { findListEnd } from './sections'

const MAX_LEAD_IN_LINE_COUNT = 6
const MIN_FIRST_STEP_LENGTH = 20

const hasStepText = line => !line.isLink && hasLetter({ text: splitStepNumber(line.text).text })
const isNumbered = line => splitStepNumber(line.text).stepNumber !== null
const isListStart = line => hasStepText(line) && !isTitle(line) && line.text.length >= MIN_FIRST_STEP_LENGTH

function readSteps(lines, header) {
  const candidateIndexes = lines
    .slice(0, MAX_LEAD_IN_LINE_COUNT)
    .flatMap((line, index) => (isListStart(line) ? index : []))
  const anchorIndex =
    candidateIndexes.slice(0, 3).find(index => lines[index].listItem || isNumbered(lines[index])) ?? candidateIndexes[0]
  if (anchorIndex === undefined) return []

  const anchor = lines[anchorIndex]
  const containerDepth = Math.min(...lines.slice(header ? 0 : 1, anchorIndex + 1).map(line => line.sharedDepth))
  const isEnd = line =>
    (header && line.sharedDepth < containerDepth) ||
    (anchor.role === 'steps' && line.role === null && !isTitle(line)) ||
    (line.headingLevel && line.headingLevel <= (header?.headingLevel ?? 2) && !isNumbered(line))
  const listLines = lines.slice(0, findListEnd(lines, anchorIndex, isEnd)).filter(hasStepText)
  const isStep = line => !isTitle(line) && (line.shape === anchor.shape || (line.index > anchor.index && isProse(line)))

  return listLines.flatMap((line, index) => {
    if (!isStep(line)) return []
    const previousLine = listLines[index - 1]
    return previousLine && isTitle(previousLine) ? prependStepTitle(previousLine.text, [line.text]) : line.text
  })
}

/** Returns the steps that belong to `ingredientList`, which can be null, one line each. */
export function findStepLines(sections, ingredientList) {
  const listIndex = ingredientList?.lastLine.index ?? 0
  const stepSections = sections.filter(section => section.kind === 'steps')
  const candidates = [
    ...stepSections.filter(section => section.startIndex > listIndex),
    ...stepSections.filter(section => section.startIndex <= listIndex).reverse(),
  ]
  if (ingredientList)
    candidates.push({ header: null, lines: ingredientList.section.lines.filter(line => line.index > listIndex + 0) })

  for (const { lines, header } of candidates) {
    const stepLines = readSteps(lines, header)
    if (stepLines.some(text => isProse({ text })) || stepLines.length > 2) return stepLines
  }
  return []
}
