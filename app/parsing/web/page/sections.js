import { getHeaderKind } from '../../text/headers'
import { splitStepNumber } from '../../text/listMarkers'
import { getPageHeaderKind, hasLetter } from './lineKinds'

// Advertisements, captions and sub-headings interrupt a list by no more than this many lines.
const MAX_GAP_LINE_COUNT = 4
// Controls and remarks between a header and its list.
const MAX_LEAD_IN_LINE_COUNT = 8

/** Returns the kind of section that `line` starts without being a header, or null. */
function getImpliedKind(line, previousLine) {
  if (/^\p{L}/u.test(line.text) && splitStepNumber(line.text).stepNumber === 1) return 'steps'
  const isInSameItem = line.listItem && line.listItem === previousLine?.listItem && previousLine.role
  const startsRole = line.role !== previousLine?.role && line.role !== 'mixed' && !isInSameItem
  return startsRole ? line.role : null
}

/** "Preparation" below "Method" is a sub-heading, and so is "Ingredients for the dip" after "Ingredients". */
function continuesSection(line, header) {
  if (!header?.headingLevel) return false
  return line.headingLevel > header.headingLevel || (line.shape === header.shape && !getHeaderKind(line.text))
}

/**
 * Splits page `lines` at each header, and where class names or a "Step 1" label start another kind of content.
 * Returns [{ kind, header, lines }]; `kind` and `header` can be null, and `lines` excludes the header.
 */
export function splitSections(lines) {
  const sections = [{ kind: null, header: null, lines: [] }]
  for (const line of lines) {
    const section = sections[sections.length - 1]
    const headerKind = getPageHeaderKind(line)
    const isSubheading = headerKind === section.kind && continuesSection(line, section.header)
    const followsHeader = section.header && section.lines.length === 0
    const impliedKind = followsHeader ? null : getImpliedKind(line, lines[line.index - 1])

    if (headerKind && !isSubheading) sections.push({ kind: headerKind, header: line, lines: [] })
    else if (impliedKind && impliedKind !== section.kind)
      sections.push({ kind: impliedKind, header: null, lines: [line] })
    else section.lines.push(line)
  }
  return sections
}

/** Returns the indexes of those of the first `lines` that satisfy `predicate`: the candidates for a list's first row. */
export const findLeadingIndexes = (lines, predicate) =>
  lines.slice(0, MAX_LEAD_IN_LINE_COUNT).flatMap((line, index) => (predicate(line) ? index : []))

/**
 * Returns the index after the last row of the list whose rows have the shape of `lines[anchorIndex]`.
 * `isEnd(line, index)` marks a line that cannot be inside the list.
 */
export function findListEnd(lines, anchorIndex, isEnd) {
  const { shape, listItem } = lines[anchorIndex]
  let endIndex = anchorIndex + 1
  let gapLineCount = 0
  for (let index = endIndex; index < lines.length && gapLineCount <= MAX_GAP_LINE_COUNT; index += 1) {
    const line = lines[index]
    if (isEnd(line, index)) break

    const isInSiblingItem = listItem && line.listItem !== listItem && line.listItem?.parent === listItem.parent
    if (line.shape === shape || isInSiblingItem) {
      endIndex = index + 1
      gapLineCount = 0
    } else if (hasLetter(line)) {
      gapLineCount += 1
    }
  }
  return endIndex
}
