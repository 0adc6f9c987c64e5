import { getHeaderKind } from './headers'
import { splitIntoRuns } from './sequences'
import { CONNECTIVES, REMARKS, splitWords } from './vocabulary'

const INLINE_HEADER_PATTERN = /^([^:—]{4,40})(?::|\.?—)\s*(\S.*)$/
// "Preparation: 20 minutes" and "Method: Stovetop" are not headers.
const INSTRUCTION_PATTERN = /^(?:1[.)] ?)?\p{L}+(?:[^:]* ){2}[^:]*$/u
const MAX_INSPECTED_LENGTH = 40
// A comma inside a number or parentheses separates nothing.
const ITEM_SEPARATOR_PATTERN = /, (?![^()]{0,60}\))/

function splitItems(text) {
  if (text.includes('; ')) return text.split('; ')

  const isRemark = part => splitWords(part).every(word => REMARKS.has(word) || CONNECTIVES.has(word))
  const parts = text.split(ITEM_SEPARATOR_PATTERN)
  return splitIntoRuns(parts, part => !isRemark(part)).map(itemParts => itemParts.join(', '))
}

function splitInlineHeader(sourceLine) {
  const [, header = '', remainingText] = INLINE_HEADER_PATTERN.exec(sourceLine.text) ?? []
  const headerKind = getHeaderKind(header)
  const startsSteps = headerKind === 'steps' && INSTRUCTION_PATTERN.test(remainingText.slice(0, MAX_INSPECTED_LENGTH))
  if (!startsSteps && headerKind !== 'ingredients') return [sourceLine]

  const texts = startsSteps ? [remainingText] : splitItems(remainingText.replace(/\.$/, ''))
  return [{ ...sourceLine, text: header }, ...texts.map(text => ({ text, pageIndex: sourceLine.pageIndex ?? 0 }))]
}

/** Gives a line of its own to the header and to each item of "Ingredients: 2 eggs, 1 leek" and "Method: Stir well". */
export const splitInlineHeaders = sourceLines => sourceLines.flatMap(splitInlineHeader)
