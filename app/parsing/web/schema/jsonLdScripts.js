import { parseDocument } from 'htmlparser2'
import { jsonrepair } from 'jsonrepair'
import { findElements } from '../dom'

const holdsJsonLd = ({ attribs }) => /ld\+json/i.test(attribs.type ?? attribs.name ?? '')
// Misconfigured frameworks write the JSON into an attribute of the script, or of a meta element.
const getJsonText = ({ attribs, children }) => attribs.children ?? attribs.content ?? children[0]?.data ?? ''

/** Returns the index after the first `marker` at or after `startIndex`, or the length of `html`. */
function findEndIndex(html, marker, startIndex) {
  const index = html.indexOf(marker, startIndex)
  return index < 0 ? html.length : index + marker.length
}

/** Returns the script elements of `html` whose start tag mentions JSON-LD, found by string search, as one fragment. */
export function sliceJsonLdScripts(html) {
  let fragment = ''
  let startIndex = html.indexOf('<script')
  while (startIndex >= 0) {
    const contentIndex = findEndIndex(html, '>', startIndex)
    const endIndex = findEndIndex(html, '</script>', contentIndex)
    if (/ld\S{1,6}json/i.test(html.slice(startIndex, contentIndex))) fragment += html.slice(startIndex, endIndex)
    startIndex = html.indexOf('<script', endIndex)
  }
  return parseDocument(fragment)
}

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return parseMalformedJson(text)
  }
}

function parseMalformedJson(text) {
  try {
    // Comment and CDATA wrappers and a closing semicolon lie outside the outermost brackets.
    const endIndex = Math.max(text.lastIndexOf('}'), 0) + 1
    return JSON.parse(jsonrepair(text.slice(text.indexOf('{'), endIndex)))
  } catch {
    return null
  }
}

/** Returns the value of each JSON-LD script below `root`; null for a script that is beyond repair. */
export const readJsonLdScripts = root => findElements(root, holdsJsonLd).map(getJsonText).map(parseJson)
