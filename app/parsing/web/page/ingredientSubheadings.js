import { parseDocument } from 'htmlparser2'
import { parseSectionTitle } from '../../text/headers'
import { findLabelledList } from './pageIngredients'
import { readPageLines } from './pageLines'
import { splitSections } from './sections'

// Without its first letter, so that one case-sensitive search finds "ingredient" and "Ingredient".
const INGREDIENTS_MARKER = 'ngredient'
const OPEN_CLASS_ATTRIBUTE_PATTERN = /<(?:div|section|ul|ol|h[2-4])\s[^<>]*class=["']?[^"'<>]*$/
const STEPS_CLASS_PATTERN = /class=["']?[^"'<>]{0,100}(?:nstruction|irections|ethod|steps)/
const MAX_TAG_LENGTH = 300
const MAX_SLICE_LENGTH = 60_000

/** Returns the markup from the first container with an ingredients class name up to the steps, or an empty string. */
function sliceIngredientMarkup(html) {
  const bodyIndex = Math.max(0, html.indexOf('<body'))
  for (
    let index = html.indexOf(INGREDIENTS_MARKER, bodyIndex);
    index >= 0;
    index = html.indexOf(INGREDIENTS_MARKER, index + 1)
  ) {
    const offset = Math.max(0, index - MAX_TAG_LENGTH)
    const tagIndex = html.slice(offset, index).search(OPEN_CLASS_ATTRIBUTE_PATTERN)
    if (tagIndex >= 0) return html.slice(offset + tagIndex, index + MAX_SLICE_LENGTH).split(STEPS_CLASS_PATTERN, 1)[0]
  }
  return ''
}

/**
 * Returns the ingredient lines and sub-headings that the page `html` shows in several groups, or an empty array.
 * Only the markup of the list is tokenized.
 */
export function readGroupedIngredientLines(html) {
  const markup = sliceIngredientMarkup(html)
  const firstListEndIndex = markup.search(/<\/[uo]l>/)
  const hasSecondList = firstListEndIndex >= 0 && markup.includes('<li', firstListEndIndex)
  if (!hasSecondList) return []
  return findLabelledList(splitSections(readPageLines(parseDocument(markup))))?.textLines ?? []
}

/**
 * Returns `markupLines` with the sub-headings of `pageLines` inserted, because schema.org has no ingredient groups.
 * They are unchanged when they have sub-headings of their own or when the two lists differ in length.
 */
export function insertSubheadings(markupLines, pageLines) {
  const isSubheading = line => line.endsWith(':')
  const rowCount = pageLines.filter(line => !isSubheading(line)).length
  // A lone heading above the whole list is its header, or the recipe's title.
  const hasGroups = pageLines.slice(1).some(isSubheading)
  if (!hasGroups || rowCount !== markupLines.length || markupLines.some(parseSectionTitle)) return markupLines

  let rowIndex = 0
  return pageLines.map(line => (isSubheading(line) ? line : markupLines[rowIndex++]))
}
