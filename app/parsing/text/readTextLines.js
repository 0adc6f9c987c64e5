import { isFactLabel, isFactValue } from './factLabels'
import { getHeaderKind } from './headers'
import { describeMarkdownStyle, isTableRule, removeMarkdown } from './markdown'
import { splitIntoRuns } from './sequences'
import { splitRawLines } from './splitRawLines'

// An emoji that starts a line is its bullet. Any other is decoration, and would hide the end of a sentence.
const INNER_EMOJI_PATTERN =
  /(?<=[\p{L}\d.,:!?)] ?)[☀-➿⬀-⯿⌚-⏿\u{1f000}-\u{1faff}][☀-➿\u{1f000}-\u{1faff}\u200d\ufe0f]*/gu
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

/** Text copied from a web page has a label and its value, or an amount and its name, on separate lines. */
function completesLine(line, [previousLine, ...otherLines]) {
  if (otherLines.length > 0) return false
  if (BARE_AMOUNT_PATTERN.test(previousLine.text)) return /^\p{L}/u.test(line.text)
  if (isFactValue(previousLine.text))
    return isFactLabel(line.text) && !line.text.endsWith(':') && !getHeaderKind(line.text)
  return isFactValue(line.text) && isFactLabel(previousLine.text)
}

/** Turns plain text or Markdown into the source lines that createLines.js describes. */
export function readTextLines(text) {
  const rawLines = splitRawLines(text)
  const fullLineLength = findFullLineLength(rawLines)
  const lines = rawLines.flatMap((rawLine, index) => {
    const markedText = rawLine.replace(INNER_EMOJI_PATTERN, ' ').trim().replace(/\s+/g, ' ')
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
