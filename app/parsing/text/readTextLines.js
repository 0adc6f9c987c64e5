import { isFactLabel, isFactValue } from './factLabels'
import { getHeaderKind } from './headers'
import { describeMarkdownStyle, isTableRule, removeMarkdown } from './markdown'
import { splitIntoRuns } from './sequences'

const LINE_BREAK_PATTERN = /\r\n?|[\n\u2028\u2029]/
const INVISIBLE_PATTERN = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]|\ufe0f(?=\u20e3)/g
const KEYCAP_PATTERN = /\u20e3/g
const CONTENT_PATTERN = /[\p{L}\p{N}]/u
const BARE_AMOUNT_PATTERN = /^\p{N}[\p{N}/ ]{0,5}$/u
const SPACES_PER_EM = 2

// Text that was wrapped at a fixed width has several lines just below that width.
const MIN_WRAP_WIDTH = 30
const MAX_WRAP_WIDTH = 110
const MIN_FULL_LINE_RATIO = 0.88

/** Returns the length from which a line is full, or Infinity when the text is not wrapped. */
function findFullLineLength(rawLines) {
  const width = rawLines.reduce((maximum, rawLine) => Math.max(maximum, rawLine.length), 0)
  const fullLineLength = width * MIN_FULL_LINE_RATIO
  const cutOffCount = rawLines.filter(rawLine => rawLine.length > fullLineLength && !/[.!?]$/.test(rawLine)).length
  return width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH && cutOffCount > 1 ? fullLineLength : Infinity
}

const measureIndent = rawLine => rawLine.length - rawLine.trimStart().length

function splitRawLines(text) {
  const visibleText = text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(KEYCAP_PATTERN, '. ')
  return visibleText.split(LINE_BREAK_PATTERN).map(rawLine => rawLine.trimEnd())
}

/** Text copied from a web page has a label and its value, or an amount and its name, on separate lines. */
function completesLine(line, [previousLine, ...otherLines]) {
  if (otherLines.length > 0) return false
  if (BARE_AMOUNT_PATTERN.test(previousLine.text)) return /^\p{L}/u.test(line.text)
  if (isFactValue(previousLine.text))
    return isFactLabel(line.text) && !line.text.endsWith(':') && !getHeaderKind(line.text)
  return isFactValue(line.text) && isFactLabel(previousLine.text)
}

/** Turns plain text or Markdown into the source lines that createLine.js describes. */
export function readTextLines(text) {
  const rawLines = splitRawLines(text)
  const fullLineLength = findFullLineLength(rawLines)
  const lines = rawLines.flatMap((rawLine, index) => {
    const markedText = rawLine.trim().replace(/\s+/g, ' ')
    const plainText = removeMarkdown(markedText)
    if (!CONTENT_PATTERN.test(plainText) || isTableRule(rawLines[index + 1] ?? '')) return []

    const previousLine = rawLines[index - 1] ?? ''
    const isAfterBlank = !CONTENT_PATTERN.test(previousLine)
    const [firstWord] = plainText.split(' ', 1)
    return {
      text: plainText,
      ...describeMarkdownStyle(markedText),
      breakBefore: isAfterBlank ? 'paragraph' : null,
      indentEm: isAfterBlank ? 0 : (measureIndent(rawLine) - measureIndent(previousLine)) / SPACES_PER_EM,
      followsFullLine: !isAfterBlank && previousLine.length + firstWord.length >= fullLineLength,
    }
  })
  const runs = splitIntoRuns(lines, (line, run) => !completesLine(line, run))
  return runs.map(run => ({ ...run[0], text: run.map(line => line.text).join(' ') }))
}
