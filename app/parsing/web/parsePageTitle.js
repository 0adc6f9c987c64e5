import { parseDocument } from 'htmlparser2'
import { collapseWhitespace, findElements, getText } from './dom'

/** Returns the title of the page `html` without the site's name, or null. */
export function parsePageTitle(html) {
  const [title] = findElements(parseDocument(html), element => element.name === 'title')
  return title ? collapseWhitespace(getText(title)).split(' | ')[0] || null : null
}
