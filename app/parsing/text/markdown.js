const FONT_SCALE_BY_HEADING_LEVEL = { 1: 2, 2: 1.4 }

const HEADING_PATTERN = /^(#{1,6})(?: |(?=\p{Lu}[^#]*$))/u
// The title of front matter or of a form: "Title: Leek tart".
const TITLE_LABEL_PATTERN = /^(?:title|recipe|recipe name|name) ?: ?(?=\S)/i
const EMPHASIZED_LINE_PATTERN = /^(\*\*?|__?)[^*_ ][^*_]*\1:?$/
const QUOTE_PATTERN = /^(?:> ?)+/
const IMAGE_PATTERN = /!\[[^[\]]*\]\([^()]*\)/g
const LINK_PATTERN = /\[([^[\]]*)\]\([^()]*\)/g
// A lone HTML tag, and the link after a heading of a wiki.
const MARKUP_PATTERN = /^<\/?[a-z]+>$|\[edit\]$/
const STRONG_PATTERN = /\*\*|__|`/g
const EMPHASIS_PATTERN = /(?<![\p{L}\d])([*_])([^\s*_](?:[^*_]*[^\s*_])?)\1(?![\p{L}\d])/gu
const TABLE_ROW_PATTERN = /^\|.*\|$/

/** Returns whether `line` is the "|---|---|" below the header row of a table. */
export const isTableRule = line => /^\|[ :|-]+$/.test(line)

/** Returns the text of one `line` of Markdown. List markers remain. */
export function removeMarkdown(line) {
  return line
    .replace(QUOTE_PATTERN, '')
    .replace(HEADING_PATTERN, '')
    .replace(IMAGE_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(MARKUP_PATTERN, '')
    .replace(STRONG_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(TITLE_LABEL_PATTERN, '')
    .replace(TABLE_ROW_PATTERN, row => row.replace(/ ?\| ?/g, ' '))
    .trim()
}

export function describeMarkdownStyle(line) {
  const headingLevel = TITLE_LABEL_PATTERN.test(line) ? 1 : HEADING_PATTERN.exec(line)?.[1].length
  return {
    isMarkdownHeading: Boolean(headingLevel) || EMPHASIZED_LINE_PATTERN.test(line),
    fontScale: FONT_SCALE_BY_HEADING_LEVEL[headingLevel] ?? 1,
  }
}
