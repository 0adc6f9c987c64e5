import { parseUnit } from '../ingredient/parseUnit'
import { getHeaderKind, parseSectionTitle } from './headers'
import { removeBullet, splitStepNumber } from './listMarkers'
import {
  CONNECTIVES,
  FINAL_VERBS,
  isFoodWord,
  isKnownWord,
  LEAD_INS,
  splitWords,
  TIME_UNITS,
  VERBS,
} from './vocabulary'

const MAX_LEADING_WORD_COUNT = 2
const AMOUNT_START_PATTERN = /^[~(]?\p{N}/u
const BARE_NUMBER_PATTERN = /^(\d{1,2}) ?(?=[*(]?\p{L})/u
const SENTENCE_END_PATTERN = /[.!?…]["'”’)]?$/
const SENTENCE_BOUNDARY_PATTERN = /[.!;:] (?=\p{L})/u

/** "Slice the leek"  is an instruction and "Slice of bread" is not. */
function isInstruction(words) {
  if (LEAD_INS.has(words[0])) return words.length > 3
  if (words[0]?.endsWith('ly') && VERBS.has(words[1]) && words[1] !== 'cut') return true
  if (VERBS.has(words[0])) return words[1] !== 'of'
  // "Char the tortillas" starts with a verb that the vocabulary lacks.
  return words[1] === 'the' && words[0].length > 3 && !isKnownWord(words[0])
}

// "2 Stir well" is a step and "2 Eggs" is not, so a number without punctuation needs a verb or a sentence after it.
function splitBareStepNumber(text) {
  const match = BARE_NUMBER_PATTERN.exec(text)
  const remainingText = match ? text.slice(match[0].length) : ''
  const words = splitWords(remainingText)
  const isMeasure = words.length === 0 || TIME_UNITS.has(words[0]) || parseUnit(words[0])
  const isSentence =
    /^[*(]?\p{Lu}\p{Ll}* \p{Ll}/u.test(remainingText) && words.length > 5 && !words.slice(0, 3).some(isFoodWord)
  const isStep = !isMeasure && ((isInstruction(words) && !/^\p{Ll}/u.test(remainingText)) || isSentence)
  return isStep ? { stepNumber: Number(match[1]), text: remainingText } : { stepNumber: null, text }
}

function splitMarkers(markedText) {
  const unbulletedText = removeBullet(markedText)
  const numberedText = splitStepNumber(unbulletedText)
  const { stepNumber, text } = numberedText.stepNumber === null ? splitBareStepNumber(unbulletedText) : numberedText
  return { text, stepNumber, hasBullet: unbulletedText !== markedText }
}

/**
 * Returns the features that the later stages read. `sourceLine` has `text` and, where known:
 * - `sourceText`: the line as read, when `text` has been repaired
 * - `breakBefore`: 'paragraph' (extra space), 'gap' (another block, further down) or 'column' (another column or page)
 * - `indentEm`: the shift of its left edge from the line above
 * - `followsFullLine`: its first word would not have fitted on the line above
 * - `isTight`: it is closer to the line above than its neighbours are to theirs
 * - `fontScale`: its font size relative to the body text
 * - `isMarkdownHeading`, `pageIndex`
 * - `amountCell`: its cell in a table's quantity column, null when that is empty
 * Letter case is evidence only when `hasMixedCase`, which describes the whole document.
 */
export function createLine(sourceLine, index, hasMixedCase) {
  const { text, stepNumber, hasBullet } = splitMarkers(sourceLine.text)
  const words = splitWords(text)
  const startsWithAmount = AMOUNT_START_PATTERN.test(text) || Boolean(sourceLine.amountCell)
  const hasLeadingUnit = words.slice(0, MAX_LEADING_WORD_COUNT).some(word => word.length > 1 && parseUnit(word))
  const startsLowercase = hasMixedCase && /^\p{Ll}/u.test(text)
  const startsWithInstruction = !startsWithAmount && isInstruction(words)
  const laterSentences = text.split(SENTENCE_BOUNDARY_PATTERN).slice(1)
  return {
    index,
    pageIndex: sourceLine.pageIndex ?? 0,
    breakBefore: sourceLine.breakBefore ?? null,
    indentEm: sourceLine.indentEm ?? 0,
    followsFullLine: sourceLine.followsFullLine ?? false,
    isTight: sourceLine.isTight ?? false,
    fontScale: sourceLine.fontScale ?? 1,
    isMarkdownHeading: sourceLine.isMarkdownHeading ?? false,
    amountCell: sourceLine.amountCell,
    text,
    stepNumber,
    hasBullet,
    sourceText: removeBullet(sourceLine.sourceText ?? text),
    words,
    headerKind: getHeaderKind(text),
    sectionTitle: parseSectionTitle(text),
    startsWithAmount,
    startsWithMeasure: startsWithAmount && (hasLeadingUnit || parseUnit(words[0] ?? '') !== null),
    startsWithUnit: !startsWithInstruction && hasLeadingUnit,
    startsLowercase,
    startsUppercase: hasMixedCase && /^\p{Lu}/u.test(text),
    isAllCapitals: hasMixedCase && words.length > 0 && text === text.toUpperCase(),
    startsWithInstruction,
    hasLaterInstruction:
      FINAL_VERBS.has(words.at(-1)) || laterSentences.some(sentence => isInstruction(splitWords(sentence))),
    hasFood: words.some(isFoodWord),
    endsSentence: SENTENCE_END_PATTERN.test(text),
    isOpenEnded: /[,&(/-]$/.test(text) || (/ \p{L}{1,5}$/u.test(text) && CONNECTIVES.has(words.at(-1))),
  }
}

export const hasMarker = line => line.hasBullet || line.stepNumber !== null

export const startsBlock = line => line.breakBefore === 'gap' || line.breakBefore === 'column'

/** Returns whether `line` carries on the sentence of `previousLine`. */
export function continuesSentence(line, previousLine) {
  if (!previousLine || hasMarker(line) || line.breakBefore === 'gap') return false
  if (previousLine.isOpenEnded)
    return line.startsLowercase || !(line.breakBefore === 'column' || (line.breakBefore && line.startsWithInstruction))
  return line.startsLowercase && (line.followsFullLine || (line.breakBefore === 'column' && !previousLine.endsSentence))
}
