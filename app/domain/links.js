const SCHEME_LINK_PATTERN = /(?<![a-z])https?:\/\/\S+/i
const HOST_LINK_PATTERN = /^(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}(?::\d{1,5})?(?:[/?#]|$)/u
const LINK_END_PATTERN = /[<>"“”«»]/
const LEADING_PUNCTUATION_PATTERN = /^[([<"'“‘«*_]+/
const TRAILING_PUNCTUATION = ".,;:!?'’…*"
const OPENING_BRACKETS = { ')': '(', ']': '[' }

const TRACKING_PARAMETER_PATTERN =
  /^(?:utm_.*|mc_[ce]id|_gl|_ga|(?:fb|g|d|ms|y|tt|tw)cl[ik]?i?d|[gw]braid|gad_.*|srsltid|igsh(?:id)?|mibextid|epik|si|smid|ref|ref_src|cmpid|ck_subscriber_id|_hs(?:enc|mi))$/i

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

/** Removes what the surrounding sentence adds. A closing bracket stays when the link opens one. */
function trimLinkEnd(word) {
  const [link] = word.split(LINK_END_PATTERN)
  const isUnopenedBracket = character => character in OPENING_BRACKETS && !link.includes(OPENING_BRACKETS[character])
  let endIndex = link.length
  while (endIndex > 0 && (TRAILING_PUNCTUATION.includes(link[endIndex - 1]) || isUnopenedBracket(link[endIndex - 1]))) {
    endIndex -= 1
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

/** Returns a key that ignores the scheme, "www.", tracking parameters, fragment and trailing slash of the absolute `url`. */
export function getLinkKey(url) {
  const { host, pathname, searchParams } = new URL(url)
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER_PATTERN.test(name))
  const query = new URLSearchParams(parameters)
  query.sort()
  return `${removeWwwPrefix(host.toLowerCase())}${pathname.replace(/\/$/, '')}?${query}`
}

/** Returns the host name of the absolute `url` without "www.", for display. */
export const getLinkHost = url => removeWwwPrefix(new URL(url).hostname.toLowerCase())
