import { splitStepNumber } from '../../text/listMarkers'
import { getPageHeaderKind, hasLetter } from './lineKinds'

// Advertisements, captions and sub-headings interrupt a list by no more than this many lines.
const MAX_GAP_LINE_COUNT = 4

const isFirstStepLabel = ({ text }) =>
  text.length < 200 && /^\p{L}/u.test(text) && splitStepNumber(text).stepNumber === 1

/**
 * Splits page `lines` at each header, and where class names or a "Step 1" label start another kind of content.
 * Returns [{ kind, header, lines, startIndex }]; `kind` and `header` can be null, and `lines` excludes the header.
 */
export function splitSections(lines) {
  const sections = [{ kind: null, header: null, lines: [], startIndex: 0 }]
  lines.forEach((line, index) => {
    const section = sections[sections.length - 1]
    const headerKind = getPageHeaderKind(line)
    const startsRole = line.role !== lines[index - 1]?.role && section.lines.length > 0
    const impliedKind = isFirstStepLabel(line) ? 'steps' : startsRole && line.role
    const isSubheading = headerKind === section.kind && line.headingLevel > (section.header?.headingLevel ?? Infinity)

    if (headerKind && !isSubheading) sections.push({ kind: headerKind, header: line, lines: [], startIndex: index + 1 })
    else if (impliedKind && impliedKind !== section.kind)
      sections.push({ kind: impliedKind, header: null, lines: [line], startIndex: index })
    else section.lines.push(line)
  })
  return sections
}

/**
 * Returns the index after the last row of the list whose first row is `lines[firstIndex]`. Rows share a shape.
 * `isEnd(line, index)` marks a line that cannot be inside the list.
 */
export function findListEnd(lines, firstIndex, isEnd) {
  const { shape } = lines[firstIndex]
  let endIndex = firstIndex + 1
  let gapLineCount = 0
  for (let index = endIndex; index < lines.length && gapLineCount <= MAX_GAP_LINE_COUNT; index += 1) {
    const line = lines[index]
    if (isEnd(line, index)) break
    const continuesItem =
      index === endIndex &&
      line.listItem &&
      line.listItem === lines[index - 1].listItem &&
      lines[firstIndex].listItem !== line.listItem
    if (line.shape === shape || continuesItem) {
      endIndex = index + 1
      gapLineCount = 0
    } else if (hasLetter(line)) {
      gapLineCount += 1
    }
  }
  return endIndex
}
