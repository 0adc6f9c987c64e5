import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { getHeaderKind, parseSectionTitle } from './headers'
import { removeBullet } from './listMarkers'

/** Returns draft rows for the `lines` of an ingredient list. A sub-heading becomes the `sectionTitle` of later rows. */
export function parseIngredientList(lines) {
  const contentLines = lines
    .map(line => line.trim())
    .filter(line => /\p{L}/u.test(line) && getHeaderKind(line) !== 'ingredients')
  const rows = []
  let sectionTitle = null
  contentLines.forEach((line, index) => {
    // A last "Dressing" heads nothing, so it is an ingredient.
    const canBeHeading = index < contentLines.length - 1 || line.endsWith(':')
    const title = canBeHeading ? parseSectionTitle(line) : null
    const sourceText = removeBullet(line)
    if (title) sectionTitle = title
    else rows.push({ sourceText, ...parseIngredientLine(sourceText), sectionTitle, warningCode: null })
  })
  return rows
}
