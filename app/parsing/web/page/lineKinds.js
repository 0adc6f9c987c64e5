import { getHeaderKind } from '../../text/headers'
import { splitStepNumber } from '../../text/listMarkers'

const MAX_TITLE_LENGTH = 80
const MAX_HEADER_WORD_COUNT = 3
const MAX_ROW_LENGTH = 200
const MIN_SENTENCE_LENGTH = 60
const LEADING_AMOUNT_PATTERN = /^[^\p{L}\d¼-¾⅐-⅞]{0,3}[\d¼-¾⅐-⅞]/u
const SENTENCE_END_PATTERN = /[.!?。][)"”]?$/

export const hasLetter = ({ text }) => /\p{L}/u.test(text)
export const startsWithAmount = ({ text }) => LEADING_AMOUNT_PATTERN.test(text)
export const hasAmount = line => line.text.length <= MAX_ROW_LENGTH && /[\d¼-¾⅐-⅞]/.test(line.text) && !isProse(line)

/** Returns whether `line` is running text, which an ingredient row is not. */
export function isProse(line) {
  const isSentence = line.text.length >= MIN_SENTENCE_LENGTH && SENTENCE_END_PATTERN.test(line.text)
  const isAmount = startsWithAmount(line) && splitStepNumber(line.text).stepNumber === null
  return !isAmount && (isSentence || line.text.length > MAX_ROW_LENGTH)
}

/** Returns whether `line` is set as a heading: a heading element, bold, or followed by a colon. */
export const isTitle = line =>
  line.text.length <= MAX_TITLE_LENGTH && Boolean(line.headingLevel || line.isBold || line.text.endsWith(':'))

/** Like getHeaderKind, but a title can continue after the header: "How to make leek soup". */
export function getPageHeaderKind(line) {
  const headerKind = getHeaderKind(line.text)
  if (headerKind || !isTitle(line)) return headerKind

  const words = line.text.replace(/^[^\p{L}\d]+/u, '').split(' ', MAX_HEADER_WORD_COUNT)
  const prefixKinds = words.map((word, index) => getHeaderKind(words.slice(0, index + 1).join(' ')))
  return prefixKinds.filter(Boolean).pop() ?? null
}
