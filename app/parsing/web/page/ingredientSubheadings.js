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

export const isSubheading = line => line.endsWith(':')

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

const removeSpaces = text => text.replace(/\s/g, '')
const startsWithDigit = text => /^[\d¼-¾]/.test(text)

/** Some markup lists only the first group. Returns the rows of the page's further groups, or an empty array. */
function findOmittedRows(markupLines, pageLines) {
  const lines = pageLines.slice(pageLines.findIndex(line => !isSubheading(line)))
  const isFirstGroup =
    isSubheading(lines[markupLines.length] ?? '') &&
    markupLines.every((line, index) => removeSpaces(line) === removeSpaces(lines[index]))
  const rows = isFirstGroup ? lines.slice(markupLines.length).filter(line => !isSubheading(line)) : []
  // A group as long as the first can be the same list in other units, and one without amounts can be equipment.
  return rows.length !== markupLines.length && rows.filter(startsWithDigit).length > rows.length / 2 ? rows : []
}

/**
 * Returns the markup's `statedLines` with the sub-headings of `pageLines` inserted, because schema.org has no ingredient
 * groups. They are unchanged when they have sub-headings of their own or when the two lists differ in length.
 */
export function insertSubheadings(statedLines, pageLines) {
  const markupLines = [...statedLines, ...findOmittedRows(statedLines, pageLines)]
  const rowCount = pageLines.filter(line => !isSubheading(line)).length
  // A lone heading above the whole list is its header, or the recipe's title.
  const hasGroups = pageLines.slice(1).some(isSubheading)
  if (!hasGroups || rowCount !== markupLines.length || markupLines.some(parseSectionTitle)) return markupLines

  let rowIndex = 0
  return pageLines.map(line => (isSubheading(line) ? line : markupLines[rowIndex++]))
}
