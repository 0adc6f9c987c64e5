import { createWordSet } from './createWordSet'

const SCHEME_LINK_PATTERN = /(?<![a-z])https?:\/\/\S+/i
const HOST_LINK_PATTERN = /^(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}(?::\d{1,5})?(?:[/?#]|$)/u
const LINK_END_PATTERN = /[<>"“”«»\u200b-\u200f]/
const LEADING_PUNCTUATION_PATTERN = /^[([<"'“‘«*_\u200b-\u200f]+/
const TRAILING_PUNCTUATION = ".,;:!?'’…*"
const BRACKET_DELTAS = { '(': 1, '[': 1, ')': -1, ']': -1 }

const TRACKING_PREFIX_PATTERN = /^(?:utm|mc|gad|pk|mtm)_|^_(?:ga|gl|hs)/
const TRACKING_PARAMETERS = createWordSet(`
  fbclid gclid dclid msclkid yclid ttclid twclid gbraid wbraid srsltid igsh igshid mibextid epik si smid ref cmpid
`)

const isTrackingParameter = name => TRACKING_PARAMETERS.has(name) || TRACKING_PREFIX_PATTERN.test(name)
const removeWwwPrefix = host => host.replace(/^www\./, '')

/** Returns `reference` as an absolute http(s) URL string, resolved against the optional `baseUrl`, or null. */
export function resolveLink(reference, baseUrl) {
  try {
    const url = new URL(reference, baseUrl)
    return url.protocol === 'http:' || url.protocol === 'https:' ? url.href : null
  } catch {
    return null
  }
}

/** Removes what the surrounding sentence adds. A closing bracket stays when the link opens it. */
function trimLinkEnd(word) {
  const [link] = word.split(LINK_END_PATTERN)
  let openBracketCount = 0
  let endIndex = 0
  for (let index = 0; index < link.length && openBracketCount >= 0; index += 1) {
    openBracketCount += BRACKET_DELTAS[link[index]] ?? 0
    if (openBracketCount >= 0 && !TRAILING_PUNCTUATION.includes(link[index])) endIndex = index + 1
  }
  return link.slice(0, endIndex)
}

function findLinkWithoutScheme(text) {
  const words = text.trim().split(/\s+/)
  // In a sentence, "soup.Enjoy" is a missing space, so a link there needs "www." or a path.
  const isLink = word => HOST_LINK_PATTERN.test(word) && (words.length === 1 || /^www\.|\.[a-z]{2,24}\/\S/i.test(word))
  return words.map(word => trimLinkEnd(word.replace(LEADING_PUNCTUATION_PATTERN, ''))).find(isLink)
}

/** Returns the first web link in `text` as an absolute http(s) URL string, or null. A missing scheme becomes https. */
export function findLink(text) {
  const match = SCHEME_LINK_PATTERN.exec(text)
  if (match) return resolveLink(trimLinkEnd(match[0]))

  const link = findLinkWithoutScheme(text)
  return link ? resolveLink(`https://${link}`) : null
}

/**
 * Returns a key that ignores the scheme, "www.", tracking parameters, fragment and trailing slash of `url`.
 * A stored source can be free text, which is returned unchanged.
 */
export function getLinkKey(url) {
  if (!resolveLink(url)) return url

  const { host, pathname, searchParams } = new URL(url)
  const query = new URLSearchParams([...searchParams].filter(([name]) => !isTrackingParameter(name.toLowerCase())))
  query.sort()
  return `${removeWwwPrefix(host)}${pathname.replace(/\/$/, '')}?${query}`
}

/** Returns the host name of `url` without "www.", for display. Text that is not an http(s) URL is returned unchanged. */
export const getLinkHost = url => (resolveLink(url) ? removeWwwPrefix(new URL(url).hostname) : url)
