import { getHeaderKind } from './headers'
import { splitStepNumber } from './listMarkers'
import { splitIntoRuns } from './sequences'

export const LINE_BREAK_PATTERN = /\r\n?|[\n\u2028\u2029]/
const INVISIBLE_PATTERN = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]|\ufe0f(?=\u20e3)/g
// Social apps have no bold, so captions use the mathematical alphabets.
const STYLED_LETTER_PATTERN = /[\u{1d400}-\u{1d7ff}]/gu
const KEYCAP_PATTERN = /\u20e3/g
// "[12/03/2024, 18:02] Sam: " and "12/03/2024, 18:02 - Sam: " start each message that is copied from a chat.
const CHAT_PREFIX_PATTERN = /^\[?[\d/., -]{0,14}\d:\d\d[\d/.,: apm]{0,12}(?:\]| -) [^:\n]{1,30}: /gim
// "Sam, [4 Feb 2024 at 12:01]:" stands on a line of its own.
const CHAT_HEADER_PATTERN = /^[^,\n]{1,30}, \[[^\]\n]{6,30}\]:?$/gm
const MAIL_QUOTE_PATTERN = /^(?:> ?)+/gm
const TRAILING_HASHTAGS_PATTERN = /(?:^| )#[a-z]\w*(?: #\w+){1,40} *$/gim

const LABEL_PATTERN = /(?<=^| )(?:[^\s\d:]{4,20}:|[A-Z]{5,20}) /g
const INLINE_BULLET_PATTERN = / (?=[-•*▪] ?[^\d\s]|[•*▪] ?\d|(?<!\d )- ?\d)/
const INLINE_STEP_NUMBER_PATTERN = / (?=\d{1,2}[.)] \p{Lu})/u

const isListHeader = label => ['ingredients', 'steps'].includes(getHeaderKind(label))

// Only the next number starts a step: the "6." of "gas mark 6. Stir" does not.
function splitNumberedSteps(text) {
  const getNumber = part => splitStepNumber(part).stepNumber ?? 0
  const parts = text.split(INLINE_STEP_NUMBER_PATTERN)
  return splitIntoRuns(parts, (part, run) => getNumber(part) === getNumber(run[0]) + 1).map(run => run.join(' '))
}

/** Some apps copy a caption as one line: "Tart Ingredients: - 1 leek - 2 eggs Method: 1. Slice. 2. Bake." */
function splitCaption(rawLine) {
  const headers = Array.from(rawLine.matchAll(LABEL_PATTERN)).filter(([label]) => isListHeader(label))
  if (headers.length < 2) return [rawLine]

  const sections = headers.flatMap((header, index) => {
    const section = rawLine.slice(header.index, headers[index + 1]?.index)
    return getHeaderKind(header[0]) === 'steps' ? splitNumberedSteps(section) : section.split(INLINE_BULLET_PATTERN)
  })
  return [rawLine.slice(0, headers[0].index), ...sections]
}

/** Returns the lines of the pasted `text` with their indents, without what a chat, a mail or a social app adds. */
export function splitRawLines(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(STYLED_LETTER_PATTERN, letter => letter.normalize('NFKC'))
    .replace(KEYCAP_PATTERN, '. ')
    .replace(CHAT_PREFIX_PATTERN, '\n')
    .replace(CHAT_HEADER_PATTERN, '')
    .replace(MAIL_QUOTE_PATTERN, '')
    .replace(TRAILING_HASHTAGS_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .flatMap(splitCaption)
    .map(rawLine => rawLine.trimEnd())
}
