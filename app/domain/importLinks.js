import { findLink, getLinkHost, getLinkKey, resolveLink } from './links'

const FILE_EXTENSION_PATTERN = /\.\w+$/
const SLUG_SEPARATOR_PATTERN = /[-_+\s]+/

/** Release builds on both platforms block cleartext requests. */
export const upgradeToHttps = url => url.replace(/^http:/i, 'https:')

/** Returns the first link in `text` without "https://" where that reads back as the same link, or null. */
export function findShortLink(text) {
  const link = findLink(text)
  const shortLink = link?.replace(/^https:\/\//, '')
  return link && findLink(shortLink) === link ? shortLink : link
}

/** Returns a predicate for stored links that address the same page as the absolute `url`. It accepts any text or null. */
export function createLinkMatcher(url) {
  const host = getLinkHost(url)
  const key = getLinkKey(url)
  // The substring test spares most of a large library the URL parser.
  return link => Boolean(link?.toLowerCase().includes(host) && resolveLink(link)) && getLinkKey(link) === key
}

function decodePathSegment(segment) {
  try {
    return decodeURIComponent(segment)
  } catch {
    return ''
  }
}

/** Returns a title from the path of the absolute `url`, for a page that cannot be read, or null without a slug. */
export function getTitleFromLink(url) {
  const slugs = new URL(url).pathname.split('/').map(segment =>
    decodePathSegment(segment)
      .replace(FILE_EXTENSION_PATTERN, '')
      .split(SLUG_SEPARATOR_PATTERN)
      .filter(word => /^\p{L}+$/u.test(word)),
  )
  const title = slugs.findLast(words => words.length > 1)?.join(' ')
  return title ? title[0].toUpperCase() + title.slice(1) : null
}
