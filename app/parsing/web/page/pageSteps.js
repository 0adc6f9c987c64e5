import { splitStepNumber } from '../../text/listMarkers'
import { hasStepText, prependStepTitle } from '../stepLines'
import { getPageHeaderKind, isProse, isTitle } from './lineKinds'
import { findLeadingIndexes, findListEnd } from './sections'

const MIN_FIRST_STEP_LENGTH = 20
const MAX_INTRODUCTION_LINE_COUNT = 2
const MIN_SHORT_STEP_COUNT = 2
const DEFAULT_HEADER_LEVEL = 2

const isStepContent = line => !line.isLink && hasStepText(line.text)
const isNumbered = line => splitStepNumber(line.text).stepNumber !== null
const canBeFirstStep = line => isStepContent(line) && !isTitle(line) && line.text.length >= MIN_FIRST_STEP_LENGTH

/** Returns the index of a line whose shape the steps have: a list item, or else the first paragraph. */
function findAnchorIndex(lines) {
  const indexes = findLeadingIndexes(lines, canBeFirstStep).slice(0, MAX_INTRODUCTION_LINE_COUNT + 1)
  return indexes.find(index => lines[index].listItem || isNumbered(lines[index])) ?? indexes[0]
}

function readSteps({ lines, header }) {
  const anchorIndex = findAnchorIndex(lines)
  if (anchorIndex === undefined) return []

  const anchor = lines[anchorIndex]
  const containerDepth = header ? Math.min(...lines.slice(0, anchorIndex + 1).map(line => line.sharedDepth)) : 0
  const maxEndLevel = header?.headingLevel ?? DEFAULT_HEADER_LEVEL
  const isEnd = line =>
    line.sharedDepth < containerDepth ||
    (anchor.role === 'steps' && line.role === null && !isTitle(line)) ||
    (line.headingLevel && line.headingLevel <= maxEndLevel && !isNumbered(line) && !getPageHeaderKind(line))
  const listLines = lines.slice(0, findListEnd(lines, anchorIndex, isEnd)).filter(isStepContent)

  const isInList = line => line.shape === anchor.shape || (line.index > anchor.index && isProse(line))
  return listLines.flatMap((line, index) => {
    if (isTitle(line) || line.role !== anchor.role || !isInList(line)) return []
    const previousLine = listLines[index - 1]
    return previousLine && isTitle(previousLine) ? prependStepTitle(previousLine.text, [line.text]) : line.text
  })
}

/**
 * Returns the steps that belong to `ingredientList`, which can be null, one line each: the first steps section after
 * the list, or else the nearest one before it, or else the text that follows the list.
 */
export function findStepLines(sections, ingredientList) {
  const listIndex = ingredientList?.rows[ingredientList.rows.length - 1].index ?? -1
  const followsList = line => line.index > listIndex
  const stepSections = sections.filter(section => section.kind === 'steps' && section.lines.length > 0)
  const candidates = [
    ...stepSections.filter(section => followsList(section.lines[0])),
    ...stepSections.filter(section => !followsList(section.lines[0])).reverse(),
    { header: null, lines: ingredientList?.section.lines.filter(followsList) ?? [] },
  ]
  for (const section of candidates) {
    const stepLines = readSteps(section)
    const minStepCount = section.header ? 1 : MIN_SHORT_STEP_COUNT
    if (stepLines.length >= minStepCount || stepLines.some(text => isProse({ text }))) return stepLines
  }
  return []
}
