import { normalizeText } from '../../domain/normalizeText'
import { HEADER_WORDS } from './headerWords'

const HEADER_KINDS = ['ingredients', 'steps', 'nutrition', 'notes']
const MAX_HEADER_LENGTH = 70
const MAX_SECTION_TITLE_WORD_COUNT = 7

// "(serves 4)", "for 4 people", "per serving" and the scaling buttons "1x 2x 3x".
const QUALIFIER_PATTERN =
  /\s*(?:\(.*|\b(?:for|pour|fur|para|per|voor|serves|makes) \d.*|\b(?:per|par|pro|por) (?:serving|por|rac).*|\b1x ?2x.*)$/
const NOTES_HEADER_PATTERN = /^(?:tips|notes),? (?:from|for|on|and|&|tips,?) [^.:]*:?$/
const DECORATION_PATTERN = /^[^\p{L}\d]+|[^\p{L}\d)]+$/gu
const AMOUNT_OR_VALUE_PATTERN = /^\p{N}|\p{N} ?\p{L}|:/u
const EMPHASIS_PATTERN = /^(?:#{1,6}\s.+|(\*\*|__|==+|--+).+\1:?|\[.+\])$/

const getWords = key => Object.values(HEADER_WORDS).flatMap(table => table[key])
// Recognition loses the spaces of letter-spaced headers, so a key holds letters only.
const createKey = normalizedText => normalizedText.replace(/&/g, 'and').replace(/[^a-z\d]/g, '')

const KINDS_BY_KEY = new Map(HEADER_KINDS.flatMap(kind => getWords(kind).map(word => [createKey(word), kind])))
const COMPONENT_KEYS = new Set(getWords('components').map(createKey))
const SECTION_PREFIXES = getWords('sectionPrefixes').map(prefix => (prefix.endsWith("'") ? prefix : `${prefix} `))

/** Returns 'ingredients', 'steps', 'nutrition' or 'notes' when the whole of `line` is that header, otherwise null. */
export function getHeaderKind(line) {
  const text = line.trim()
  if (text.length > MAX_HEADER_LENGTH) return null

  const normalizedText = normalizeText(text)
  return (
    KINDS_BY_KEY.get(createKey(normalizedText)) ??
    KINDS_BY_KEY.get(createKey(normalizedText.replace(QUALIFIER_PATTERN, ''))) ??
    (NOTES_HEADER_PATTERN.test(normalizedText) ? 'notes' : null)
  )
}

/** Returns the title of an ingredient list's sub-heading, such as "For the sauce" or "Topping", otherwise null. */
export function parseSectionTitle(line) {
  const text = line.trim()
  if (text.length > MAX_HEADER_LENGTH) return null

  const title = text.replace(DECORATION_PATTERN, '')
  const titleWithoutRemark = title.replace(/\s*\(.*\)$/, '')
  const normalizedTitle = normalizeText(titleWithoutRemark)
  if (!title || text.startsWith('(') || AMOUNT_OR_VALUE_PATTERN.test(titleWithoutRemark)) return null
  if (normalizedTitle.split(/\s+/).length > MAX_SECTION_TITLE_WORD_COUNT) return null

  const isMarkedAsHeading = /:[*_\s]*$/.test(text) || EMPHASIS_PATTERN.test(text)
  const hasSectionPrefix =
    !normalizedTitle.includes(',') && SECTION_PREFIXES.some(prefix => `${normalizedTitle} `.startsWith(prefix))
  return isMarkedAsHeading || hasSectionPrefix || COMPONENT_KEYS.has(createKey(normalizedTitle)) ? title : null
}
