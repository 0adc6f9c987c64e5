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
const ARTICLES = new Set(['a', 'an', 'the'])
const AMOUNT_START_PATTERN = /^[~(]?\p{N}/u
const BARE_NUMBER_PATTERN = /^(\d{1,2}) ?(?:[/|] )?(?=[*(]?\p{L})/u
// "To make the dressing, whisk" is an instruction from its comma on.
const OPENING_CLAUSE_PATTERN = /^(?:To|For|With|Off|Just before) [^,]{1,40}, /
const SENTENCE_END_PATTERN = /[.!?…]["'”’)]?$/
const SENTENCE_BOUNDARY_PATTERN = /[.!;:] (?=\p{L})/u

/** "Slice the leek" is an instruction and "Slice of bread" is not. */
function isInstruction(words) {
  if (LEAD_INS.has(words[0])) return words.length > 3
  if (words[0]?.endsWith('ly') && VERBS.has(words[1]) && words[1] !== 'cut') return true
  if (VERBS.has(words[0])) return words[1] !== 'of'
  // "Butter the tin" and "Stud the ham" start with verbs that the vocabulary lacks.
  return words[1] === 'the' && words[0].length > 3 && (isFoodWord(words[0]) || !isKnownWord(words[0]))
}

// "2 Stir well" is a step and "2 Eggs" is not, so a number without punctuation needs a verb or a sentence after it.
function splitBareStepNumber(text, lastStepNumber) {
  const match = BARE_NUMBER_PATTERN.exec(text)
  if (!match) return { stepNumber: null, text }

  const stepNumber = Number(match[1])
  const remainingText = text.slice(match[0].length)
  const words = splitWords(remainingText)
  const isMeasure = words.length === 0 || TIME_UNITS.has(words[0]) || (parseUnit(words[0]) && words[1] !== 'the')
  const startsWithName = words.slice(0, 3).some(isFoodWord) && !words.slice(0, 2).some(word => ARTICLES.has(word))
  const isSentence = /^[*(]?\p{Lu}[\p{Ll}-]* \p{Ll}/u.test(remainingText) && words.length > 3
  const isNextNumber = lastStepNumber > 0 && stepNumber === lastStepNumber + 1
  const startsWithVerb = isInstruction(words) && !/^\p{Ll}/u.test(remainingText)
  const isStep =
    (isSentence && isNextNumber) ||
    (!isMeasure && (startsWithVerb || (isSentence && words.length > 5 && !startsWithName)))
  return isStep ? { stepNumber, text: remainingText } : { stepNumber: null, text }
}

/** Returns whether the number that starts `sourceLine` ends a wrapped sentence, as in "gas mark" and "6. Stir". */
function isWrappedNumber(sourceLine, stepNumber, { previousLine, lastStepNumber }) {
  const isInSequence = stepNumber === 1 || stepNumber === lastStepNumber + 1
  return (
    !isInSequence && sourceLine.followsFullLine && !sourceLine.breakBefore && /\p{Ll}$/u.test(previousLine?.text ?? '')
  )
}

function splitMarkers(sourceLine, context) {
  const text = removeBullet(sourceLine.text)
  const hasBullet = text !== sourceLine.text
  const numberedText = splitStepNumber(text)
  if (numberedText.stepNumber === null) return { ...splitBareStepNumber(text, context.lastStepNumber), hasBullet }
  if (isWrappedNumber(sourceLine, numberedText.stepNumber, context)) return { text, stepNumber: null, hasBullet }
  return { ...numberedText, hasBullet }
}

function createLine(sourceLine, index, context) {
  const { hasMixedCase } = context
  const { text, stepNumber, hasBullet } = splitMarkers(sourceLine, context)
  const words = splitWords(text)
  const startsWithAmount = AMOUNT_START_PATTERN.test(text) || Boolean(sourceLine.amountCell)
  const hasLeadingUnit = words.slice(0, MAX_LEADING_WORD_COUNT).some(word => word.length > 1 && parseUnit(word))
  const startsLowercase = hasMixedCase && /^\p{Ll}/u.test(text)
  const clauseWords = OPENING_CLAUSE_PATTERN.test(text) ? splitWords(text.replace(OPENING_CLAUSE_PATTERN, '')) : words
  const startsWithInstruction = !startsWithAmount && isInstruction(clauseWords)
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

/**
 * Returns the features that the later stages read. Each of `sourceLines` has `text` and, where known:
 * - `sourceText`: the line as read, when `text` has been repaired
 * - `breakBefore`: 'paragraph' (extra space), 'gap' (another block, further down) or 'column' (another column or page)
 * - `indentEm`: the shift of its left edge from the line above
 * - `followsFullLine`: its first word would not have fitted on the line above
 * - `isTight`: it is closer to the line above than its neighbours are to theirs
 * - `fontScale`: its font size relative to the body text
 * - `isMarkdownHeading`, `pageIndex`
 * - `amountCell`: its cell in a table's quantity column, null when that is empty
 */
export function createLines(sourceLines) {
  // Letter case is evidence only in a document that has both.
  const hasMixedCase = [/\p{Lu}/u, /\p{Ll}/u].every(pattern => sourceLines.some(({ text }) => pattern.test(text)))
  const lines = []
  let lastStepNumber = 0
  for (const sourceLine of sourceLines) {
    const line = createLine(sourceLine, lines.length, { hasMixedCase, lastStepNumber, previousLine: lines.at(-1) })
    lastStepNumber = line.stepNumber ?? lastStepNumber
    lines.push(line)
  }
  return lines
}
