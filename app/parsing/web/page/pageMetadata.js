import { collapseWhitespace, findElements, getText } from '../dom'

const MAX_HEADING_COUNT = 5
const TITLE_SEPARATOR_PATTERN = / (?:[|•·»–—-]|::) /

function removeSiteName(title, siteName) {
  const parts = title.split(TITLE_SEPARATOR_PATTERN)
  return parts.find(part => part.toLowerCase() !== siteName?.toLowerCase()) ?? title
}

/** A title is written for search engines, and a main heading can be the site's logo. Where they agree, the heading wins. */
function chooseTitle(title, lines) {
  const headings = lines.filter(line => line.headingLevel === 1 && !line.isLink).map(line => line.text)
  const lowercaseTitle = title.toLowerCase()
  const agreesWithTitle = text =>
    lowercaseTitle.includes(text.toLowerCase()) || text.toLowerCase().includes(lowercaseTitle)
  return (
    headings.slice(0, MAX_HEADING_COUNT).find(agreesWithTitle) ??
    (title || lines.find(line => line.headingLevel)?.text) ??
    null
  )
}

/** Returns { title, description, imageUrl }, null where absent, from the metadata of `document` and its page `lines`. */
export function readPageMetadata(document, lines) {
  const elements = findElements(document, element => element.name === 'meta' || element.name === 'title')
  function getContent(name) {
    const element = elements.find(({ attribs }) => (attribs.property ?? attribs.name) === name && attribs.content)
    return (element && collapseWhitespace(element.attribs.content)) || null
  }

  const titleElement = elements.find(element => element.name === 'title' && element.parent.name !== 'svg')
  const titles = [getContent('og:title'), titleElement && collapseWhitespace(getText(titleElement))]
  const title = titles.find(text => text && /\p{L}/u.test(text)) ?? ''
  return {
    title: chooseTitle(removeSiteName(title, getContent('og:site_name')), lines),
    description: getContent('og:description') ?? getContent('description'),
    imageUrl: getContent('og:image'),
  }
}
