import { parseDocument } from 'htmlparser2'
import { jsonrepair } from 'jsonrepair'
import { findElements } from '../dom'
import { findEndIndex } from '../parsePageDocument'

// The time of jsonrepair is quadratic in the number of errors, so the text that it receives per page is limited.
const MAX_REPAIRED_LENGTH = 64_000

const holdsJsonLd = ({ attribs }) => /ld\+json/i.test(attribs.type ?? attribs.name ?? '')
// Misconfigured frameworks write the JSON into an attribute of the script, or of a meta element.
const getJsonText = ({ attribs, children }) => attribs.children ?? attribs.content ?? children[0]?.data ?? ''

/** Returns the script elements of `html` whose start tag mentions JSON-LD, found by string search, as one document. */
export function sliceJsonLdScripts(html) {
  let fragment = ''
  let startIndex = html.indexOf('<script')
  while (startIndex >= 0) {
    const contentIndex = findEndIndex(html, '>', startIndex)
    const endIndex = findEndIndex(html, '>', findEndIndex(html, '</script', contentIndex))
    const startTag = html.slice(startIndex, contentIndex)
    // After an odd number of quotes, the ">" is inside an attribute, and the type can follow it.
    const isCutOff = startTag.split('"').length % 2 === 0
    if (isCutOff || /ld\S{1,6}json/i.test(startTag)) fragment += html.slice(startIndex, endIndex)
    startIndex = html.indexOf('<script', endIndex)
  }
  return parseDocument(fragment)
}

function repairJson(text) {
  try {
    // Comment and CDATA wrappers and a closing semicolon lie outside the outermost braces.
    return JSON.parse(jsonrepair(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)))
  } catch {
    return null
  }
}

/** Returns the value of each JSON-LD script below `root`; null for a script that is beyond repair. */
export function readJsonLdScripts(root) {
  let repairedLength = 0
  return findElements(root, holdsJsonLd).map(element => {
    const text = getJsonText(element)
    try {
      return JSON.parse(text)
    } catch {
      if (!text.includes('Recipe') || repairedLength + text.length > MAX_REPAIRED_LENGTH) return null
      repairedLength += text.length
      return repairJson(text)
    }
  })
}
