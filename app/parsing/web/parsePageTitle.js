import { readPageLines } from './page/pageLines'
import { readPageMetadata } from './page/pageMetadata'
import { parsePageDocument } from './parsePageDocument'

/** Returns the title of the page `html` without the site's name, or null. */
export function parsePageTitle(html) {
  const document = parsePageDocument(html)
  return readPageMetadata(document, readPageLines(document)).title
}
