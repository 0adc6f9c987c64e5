import { isClutter } from './clutter'
import { continuesSentence, hasMarker, startsBlock } from './linePredicates'
import { continuesFact, getFactCertainty, isNutritionLine } from './factLines'
import { getHeaderKind } from './headers'
import { MIN_HEADING_FONT_SCALE } from './roleEvidence'

const MIN_INSTRUCTION_WORD_COUNT = 5
const MAX_CLOSING_HEADING_WORD_COUNT = 5
const INLINE_LABEL_PATTERN = /^(.{3,30}?)\s?(?::|\.?[—–]|\.-)/

// A label in bold has no punctuation: "TIP Freeze in portions".
const RUN_IN_LABEL_PATTERN = /^(\S{3,10}) [A-Z][a-z]+ [a-z]/

const startsInlineNote = line =>
  [INLINE_LABEL_PATTERN, RUN_IN_LABEL_PATTERN].some(
    pattern => getHeaderKind(pattern.exec(line.text)?.[1] ?? '') === 'notes',
  )

function continuesParagraph(line, previousLine) {
  if (continuesSentence(line, previousLine)) return true
  return !hasMarker(line) && !line.breakBefore && line.followsFullLine && !previousLine.endsSentence
}

function getFixedRole(line, previousLine) {
  // A numbered step stays a step, even "5. Tip: do not stir".
  const isNumbered = line.stepNumber !== null
  if (line.headerKind && !(isNumbered && line.headerKind === 'notes') && !(line.startsLowercase && line.endsSentence))
    return 'header'
  if (previousLine?.role === 'note' && previousLine.section !== 'notes' && continuesParagraph(line, previousLine))
    return 'note'
  if (!isNumbered && startsInlineNote(line)) return 'note'

  const followsNutrition =
    !startsBlock(line) && (previousLine?.role === 'nutrition' || previousLine?.section === 'nutrition')
  if (isNutritionLine(line, followsNutrition)) return 'nutrition'
  if (line.factCertainty === 'certain') return 'facts'
  if (previousLine?.role === 'facts' && !startsBlock(line) && (line.factCertainty || continuesFact(line, previousLine)))
    return 'facts'

  const isWrapped = !startsBlock(line) && continuesSentence(line, previousLine)
  const continuesClutter = isWrapped && previousLine.role === 'clutter'
  return continuesClutter || (!isNumbered && isClutter(line.text, isWrapped)) ? 'clutter' : null
}

/** Any heading below the last numbered step starts notes, unless it names a food or a component. */
function isClosingHeading(line, lastNumberedLine, hasLaterNumber) {
  // Where the steps have titles, it is a step whose number was lost.
  if (hasLaterNumber || !lastNumberedLine || lastNumberedLine.words.length <= MAX_CLOSING_HEADING_WORD_COUNT)
    return false

  const isStyled = line.isAllCapitals || line.isMarkdownHeading || line.fontScale >= MIN_HEADING_FONT_SCALE
  const isBelow = line.breakBefore === 'paragraph' || line.breakBefore === 'gap'
  const isShort = line.words.length <= MAX_CLOSING_HEADING_WORD_COUNT && !line.endsSentence
  return isStyled && isBelow && isShort && !line.hasFood && !line.sectionTitle && !line.startsWithInstruction
}

function endsSection(line, previousLine, lastNumberedLine) {
  // A list can start beside its header. Notes cannot, or they would hide a whole column.
  if (previousLine.role === 'header') return previousLine.section === 'notes' && line.breakBefore === 'column'
  if (line.breakBefore === 'column') return true
  if (previousLine.section === 'ingredients') {
    const isSentence = line.startsWithInstruction && line.words.length >= MIN_INSTRUCTION_WORD_COUNT
    return isSentence && !line.hasBullet && !continuesSentence(line, previousLine)
  }
  if (previousLine.section === 'steps' || (line.stepNumber !== null && lastNumberedLine?.section === 'notes'))
    return false

  // Steps resume after a tip box with the next number.
  return (
    line.breakBefore === 'gap' || (lastNumberedLine !== null && line.stepNumber === lastNumberedLine.stepNumber + 1)
  )
}

/**
 * Adds to each line the `section` (the kind of the header that it stands under, or null) and, where the line alone
 * decides it, the `role`: 'header', 'facts', 'nutrition', 'note' or 'clutter'.
 */
export function markSections(lines) {
  const markedLines = []
  const lastNumberIndex = lines.findLastIndex(line => line.stepNumber !== null)
  let lastNumberedLine = null
  for (const unmarkedLine of lines) {
    const previousLine = markedLines.at(-1)
    const line = { ...unmarkedLine, factCertainty: getFactCertainty(unmarkedLine) }
    if (
      !line.headerKind &&
      !line.factCertainty &&
      isClosingHeading(line, lastNumberedLine, line.index <= lastNumberIndex)
    )
      line.headerKind = 'notes'
    const role = getFixedRole(line, previousLine)
    const inheritedSection =
      previousLine && !endsSection(line, previousLine, lastNumberedLine) ? previousLine.section : null
    const section = role === 'header' ? line.headerKind : inheritedSection
    if (line.stepNumber !== null) lastNumberedLine = { ...line, section }
    markedLines.push({ ...line, section, role: role ?? (section === 'notes' ? 'note' : null) })
  }
  return markedLines
}
