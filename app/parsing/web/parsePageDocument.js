import { parseDocument } from 'htmlparser2'

// Several times the markup of a long recipe page. They bound the time for which a page of 10 MB blocks the app.
const MAX_MARKUP_LENGTH = 1_500_000
const MAX_TAG_COUNT = 50_000

// A comment is matched too, because it can hold a start tag without its end tag.
const HIDDEN_CONTENT_START_PATTERN = /<!--|<(script|style)[\s>]/g

/** Returns the index after the first `marker` at or after `startIndex`, or the length of `html`. */
export function findEndIndex(html, marker, startIndex) {
  const index = html.indexOf(marker, startIndex)
  return index < 0 ? html.length : index + marker.length
}

/** Scripts and style sheets are most of a page, and a string search skips them much faster than the tokenizer. */
function removeHiddenContent(html) {
  const pattern = new RegExp(HIDDEN_CONTENT_START_PATTERN)
  let markup = ''
  let index = 0
  while (index < html.length && markup.length < MAX_MARKUP_LENGTH) {
    pattern.lastIndex = index
    const match = pattern.exec(html)
    markup += html.slice(index, match?.index)
    if (!match) break

    const [, tagName] = match
    index = tagName
      ? findEndIndex(html, '>', findEndIndex(html, `</${tagName}`, match.index))
      : findEndIndex(html, '-->', match.index)
  }
  return markup.slice(0, MAX_MARKUP_LENGTH)
}

function limitTagCount(markup) {
  let endIndex = 0
  for (let tagCount = 0; tagCount <= MAX_TAG_COUNT && endIndex < markup.length; tagCount += 1) {
    endIndex = findEndIndex(markup, '>', endIndex)
  }
  return markup.slice(0, endIndex)
}

/** Returns the tree of the page `html`, without scripts, style sheets and comments, and cut off at the limits above. */
export const parsePageDocument = html => parseDocument(limitTagCount(removeHiddenContent(html)))
