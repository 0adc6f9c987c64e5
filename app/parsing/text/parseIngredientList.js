import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { getHeaderKind, parseSectionTitle } from './headers'
import { removeBullet } from './listMarkers'

/** Returns draft rows for the `lines` of an ingredient list. A sub-heading becomes the `sectionTitle` of later rows. */
export function parseIngredientList(lines) {
  const rows = []
  let sectionTitle = null
  for (const line of lines) {
    const sourceText = removeBullet(line.trim())
    if (!/\p{L}/u.test(sourceText) || getHeaderKind(sourceText) === 'ingredients') continue

    const title = parseSectionTitle(line)
    if (title) sectionTitle = title
    else rows.push({ sourceText, ...parseIngredientLine(sourceText), sectionTitle, warningCode: null })
  }
  return rows
}
