import { decodeHTMLAttribute } from 'entities/decode'
import { parseDocument } from 'htmlparser2'
import { collapseWhitespace, getText } from '../dom'

const TAG_PATTERN = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>|<!--/i

function convertToPlainText(markup) {
  // Sites escape text that is already escaped, and escape whole HTML fragments.
  // The attribute rules leave the "&copy=1" of a URL alone.
  const decodedMarkup = markup.includes('&') ? decodeHTMLAttribute(decodeHTMLAttribute(markup)) : markup
  const hasTags = decodedMarkup.includes('<') && TAG_PATTERN.test(decodedMarkup)
  return hasTags ? getText(parseDocument(decodedMarkup), { keepsLineFeeds: true }) : decodedMarkup
}

/** Returns the non-empty lines of `markup`, a schema.org string that can hold tags and character references. */
export const getPlainLines = markup =>
  convertToPlainText(markup)
    .split(/[\r\n]+/)
    .map(collapseWhitespace)
    .filter(Boolean)

/** Like getPlainLines, joined into one line. */
export const getPlainText = markup => collapseWhitespace(convertToPlainText(markup))
