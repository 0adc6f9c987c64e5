const LINE_BREAK_PATTERN = /\r\n?|[\n\u2028\u2029]/
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufe0f\ufeff]/g
const CONTENT_PATTERN = /[\p{L}\p{N}]/u

const HEADING_PATTERN = /^(#{1,6})(?: |(?=\p{L}.* ))/u
const FONT_SCALE_BY_HEADING_LEVEL = { 1: 2, 2: 1.4 }
const BOLD_LINE_PATTERN = /^(\*\*|__)[^*_]+\1:?$/
const IMAGE_PATTERN = /!\[[^[\]]*\]\([^()]*\)/g
const LINK_PATTERN = /\[([^[\]]*)\]\([^()]*\)/g
const EMPHASIS_PATTERN = /(?<![\p{L}\d])([*_])([^\s*_](?:[^*_]*[^\s*_])?)\1(?![\p{L}\d])/gu
const TITLE_LABEL_PATTERN = /^(?:title|recipe|recipe name|name) ?: ?(?=\S)/i

// Text that was wrapped at a fixed width has many lines just below that width.
const MIN_WRAP_WIDTH = 30
const MAX_WRAP_WIDTH = 110
const WRAP_TOLERANCE = 0.12

function removeMarkdown(text) {
  return text
    .replace(/^(?:> ?)+/, '')
    .replace(HEADING_PATTERN, '')
    .replace(IMAGE_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(/\*\*|__|`/g, '')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(/^\|.*\|$/, tableRow =>
      tableRow
        .split('|')
        .map(cell => cell.trim())
        .join(' '),
    )
    .trim()
}

function findWrapWidth(rawLines) {
  const width = rawLines.reduce((maximum, rawLine) => Math.max(maximum, rawLine.length), 0)
  const isCutOff = rawLine => rawLine.length > width * (1 - WRAP_TOLERANCE) && !/[.!?]$/.test(rawLine)
  return width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH && rawLines.filter(isCutOff).length > 1 ? width : Infinity
}

const measureIndent = rawLine => rawLine.length - rawLine.trimStart().length

function describeStyle(markedText) {
  const headingLevel = HEADING_PATTERN.exec(markedText)?.[1].length
  return {
    isMarkdownHeading: Boolean(headingLevel) || BOLD_LINE_PATTERN.test(markedText),
    fontScale: TITLE_LABEL_PATTERN.test(markedText)
      ? FONT_SCALE_BY_HEADING_LEVEL[1]
      : (FONT_SCALE_BY_HEADING_LEVEL[headingLevel] ?? 1),
  }
}

/** Turns plain text or Markdown into the source lines that createLine.js describes. */
export function readTextLines(text) {
  const rawLines = text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map(rawLine => rawLine.trimEnd())
  const wrapWidth = findWrapWidth(rawLines)
  return rawLines.flatMap((rawLine, index) => {
    const markedText = rawLine.trim().replace(/\s+/g, ' ')
    const plainText = removeMarkdown(markedText).replace(TITLE_LABEL_PATTERN, '')
    if (!CONTENT_PATTERN.test(plainText)) return []

    const previousLine = rawLines[index - 1] ?? ''
    const isAfterBlank = !CONTENT_PATTERN.test(previousLine)
    const [firstWord] = plainText.split(' ', 1)
    return {
      text: plainText,
      ...describeStyle(markedText),
      breakBefore: isAfterBlank ? 'paragraph' : null,
      indentEm: isAfterBlank ? 0 : (measureIndent(rawLine) - measureIndent(previousLine)) / 2,
      followsFullLine: !isAfterBlank && previousLine.length + firstWord.length >= wrapWidth * (1 - WRAP_TOLERANCE),
    }
  })
}
