import { normalizeText } from '../normalizeText'

const PLAIN_TEXT_PATTERN = /^[a-z0-9]+(?: [a-z0-9]+)*$/
// White space, ASCII punctuation and typographic punctuation. Letters of any script and emoji stay.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00a1-\u00bb\u00bf\u2010-\u2027]+/g

/** Returns the normalized words of `text`, joined by single spaces: "Mum's Mac & Cheese" gives "mums mac and cheese". */
export function toSearchText(text) {
  const normalizedText = normalizeText(text)
  if (PLAIN_TEXT_PATTERN.test(normalizedText)) return normalizedText

  return normalizedText.replaceAll("'", '').replaceAll('&', ' and ').replace(SEPARATOR_PATTERN, ' ').trim()
}

export const splitWords = searchText => (searchText === '' ? [] : searchText.split(' '))
