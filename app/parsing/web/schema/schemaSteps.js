import { getHeaderKind } from '../../text/headers'
import { splitIntoRuns } from '../../text/sequences'
import { hasStepText, prependStepTitle } from '../stepLines'
import { getPlainLines, getPlainText } from './plainText'
import { hasType, isObject } from './schemaGraph'

const MAX_SECTION_DEPTH = 5
const MAX_SUBHEADING_LENGTH = 60
const CONTENT_PROPERTY_NAMES = ['itemListElement', 'text', 'item', 'description', 'name']
const INLINE_NUMBER_PATTERN = /(?<=^|[\s.!。])(\d{1,3})[.)、](?!\d)/g

/** Splits "1. Chop. 2. Fry." at the numbers that count up from 1. */
function splitNumberedSteps(line) {
  if (!line.startsWith('1')) return [line]

  const startIndexes = []
  for (const match of line.matchAll(INLINE_NUMBER_PATTERN)) {
    if (Number(match[1]) === startIndexes.length + 1) startIndexes.push(match.index)
  }
  if (startIndexes[0] !== 0) return [line]
  return startIndexes.map((startIndex, index) => line.slice(startIndex, startIndexes[index + 1]))
}

/** Joins a line that continues the sentence of the line before it. */
function joinWrappedLines(lines) {
  const startsSentence = (line, run) => !/^\p{Ll}/u.test(line) || /[.!?]$/.test(run.at(-1))
  return splitIntoRuns(lines, startsSentence).map(run => run.join(' '))
}

/** Joins a line such as "For the sauce:" to the step after it. */
function joinSubheadings(lines) {
  const isSubheading = line => line.endsWith(':') && line.length <= MAX_SUBHEADING_LENGTH
  const runs = splitIntoRuns(lines, (line, run) => run.length > 1 || !isSubheading(run[0]))
  return runs.flatMap(run => (run.length > 1 ? prependStepTitle(run[0], run.slice(1)) : run))
}

/** Returns one line per step of the schema.org `recipeNode`. */
export function readStepLines(recipeNode, graph) {
  // References can form a cycle, or name one node many times.
  const visitedNodes = new Set()

  function readNode(node, depth) {
    if (visitedNodes.has(node) || depth > MAX_SECTION_DEPTH) return []
    visitedNodes.add(node)
    for (const propertyName of CONTENT_PROPERTY_NAMES) {
      const lines = readProperty(node, propertyName, depth + 1)
      if (lines.length > 0) return lines
    }
    return []
  }

  function readSection(section, depth) {
    const lines = readProperty(section, 'itemListElement', depth + 1)
    const [name] = graph.getValues(section, 'name')
    const title = typeof name === 'string' ? getPlainText(name) : ''
    return getHeaderKind(title) === 'steps' ? lines : prependStepTitle(title, lines)
  }

  function readProperty(node, propertyName, depth) {
    const values = graph.getValues(node, propertyName)
    return values.flatMap(value => {
      if (typeof value === 'string')
        return joinWrappedLines(getPlainLines(value)).flatMap(splitNumberedSteps).filter(hasStepText)
      if (!isObject(value)) return []
      const isTitledSection =
        depth === 0 && values.length > 1 && hasType(value, 'howtosection') && value.itemListElement
      return isTitledSection ? readSection(value, depth) : readNode(value, depth)
    })
  }

  return joinSubheadings(readProperty(recipeNode, 'recipeInstructions', 0))
}
