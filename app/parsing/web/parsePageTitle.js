import { parseDocument } from 'htmlparser2'
import { readPageLines } from './page/pageLines'
import { readPageMetadata } from './page/pageMetadata'

/** Returns the title of the page `html` without the site's name, or null. */
export function parsePageTitle(html) {
  const document = parseDocument(html)
  return readPageMetadata(document, readPageLines(document)).title
}
