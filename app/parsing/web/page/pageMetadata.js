import { collapseWhitespace, findElements, getText } from '../dom'

const METADATA_TAG_NAMES = new Set(['meta', 'title'])
const TITLE_SEPARATOR_PATTERN = / (?:[|•·»–—-]|::) /

function removeSiteName(title, siteName) {
  const parts = title.split(TITLE_SEPARATOR_PATTERN)
  return parts.find(part => part.toLowerCase() !== siteName?.toLowerCase()) ?? title
}

/** Returns { title, description, imageUrl }, null where absent, from the metadata of `document` and its page `lines`. */
export function readPageMetadata(document, lines) {
  const elements = findElements(document, element => METADATA_TAG_NAMES.has(element.name))
  function getContent(name) {
    const element = elements.find(({ attribs }) => (attribs.property ?? attribs.name) === name && attribs.content)
    return (element && collapseWhitespace(element.attribs.content)) || null
  }
  const titleElement = elements.find(element => element.name === 'title' && element.parent.name !== 'svg')
  const fullTitle = getContent('og:title') ?? collapseWhitespace(titleElement ? getText(titleElement) : '')
  const shortTitle = removeSiteName(fullTitle, getContent('og:site_name'))

  // A title is written for search engines. The main heading is the dish's name when the title starts like it.
  const headings = lines.filter(line => line.headingLevel === 1 && !line.isLink).map(line => line.text)
  const titleText = shortTitle.toLowerCase()
  const heading = headings.find(
    text => titleText.includes(text.toLowerCase()) || text.toLowerCase().includes(titleText),
  )
  return {
    title: heading ?? (shortTitle || null),
    description: getContent('og:description') ?? getContent('description'),
    imageUrl: getContent('og:image'),
  }
}
