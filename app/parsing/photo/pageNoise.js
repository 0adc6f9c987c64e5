import { parseUnit } from '../ingredient/parseUnit'
import { FACT_LABEL_WORDS, isFoodWord, NUTRIENT_WORDS, splitWords, TIME_UNITS, VERBS } from '../text/vocabulary'

const MAX_EDGE_OFFSET_EM = 1.5
const MAX_RUNNING_HEAD_WORD_COUNT = 6
const PAGE_NUMBER_PATTERN = /^\d{1,3}(?![.)\d/])[\W\d]+\p{Lu}\p{L}{2}|^\p{Lu}.*\p{L}{3}\W+\d{2,3}$|\p{L} ?[|·•] ?\d$/u
const MIN_PRICE_COUNT = 4
const PRICE_PATTERN = /(?:^|[\s$£€])\d+[.,]\d\d(?: ?€| [A-Z])?$/
const SUM_PATTERN = /^(?:sub-?)?(?:total|summe|totale|totaal)(?! [a-z]{3})/i

/** Returns whether `text` is a speck, an ornament or a page number, and not a word. */
export function isStrayMark(text) {
  const words = splitWords(text)
  return words.length === 0 ? !/\d[.)]$/.test(text) : text.length < 3
}

/** A till receipt lists foods and amounts as a recipe does, but with prices and their sum. */
export const isReceipt = lines =>
  lines.filter(line => PRICE_PATTERN.test(line)).length >= MIN_PRICE_COUNT && lines.some(line => SUM_PATTERN.test(line))

/** Returns whether `text` reads as the name of a book or a chapter with a page number. */
export function isRunningHead(text) {
  const words = splitWords(text)
  const [firstWord] = words
  if (!PAGE_NUMBER_PATTERN.test(text) || !firstWord || words.length > MAX_RUNNING_HEAD_WORD_COUNT) return false

  const startsRecipeLine =
    [VERBS, FACT_LABEL_WORDS, NUTRIENT_WORDS, TIME_UNITS].some(wordSet => wordSet.has(firstWord)) ||
    parseUnit(firstWord)
  return !startsRecipeLine && firstWord !== 'step' && (text.includes('|') || !words.some(isFoodWord))
}

export function removeRunningHeads(boxes) {
  const isAtEdge = box =>
    [boxes[0], boxes.at(-1)].some(edgeBox => Math.abs(box.y - edgeBox.y) < MAX_EDGE_OFFSET_EM * box.em)
  return boxes.filter(box => !(isAtEdge(box) && isRunningHead(box.text)))
}
