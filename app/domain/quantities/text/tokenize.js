import { normalizeText } from '../../normalizeText'
import { FRACTION_VALUES } from '../fractions'

// ASCII and Latin letters, then every other script, without the punctuation and symbol blocks.
const LETTER = '[A-Za-zÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff]'
const NUMBER = '\\d+(?:[.,]\\d+)*|\\B\\.\\d+'
const ELIDED_PARTITIVE = "d['’]"
const COMPOUND_WORD = `${LETTER}+(?:['’-]${LETTER}+)*`
const TOKEN_PATTERN = new RegExp(`${ELIDED_PARTITIVE}|${COMPOUND_WORD}|(${NUMBER})|\\S`, 'g')

/**
 * Splits `text` into numbers, words and single symbols. A token is `{ text, word, isNumeric, startOffset, endOffset }`,
 * where `word` is the normalized text.
 */
export function tokenize(text) {
  const tokens = []
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    tokens.push({
      text: match[0],
      word: normalizeText(match[0]),
      isNumeric: match[1] !== undefined || FRACTION_VALUES.has(match[0]),
      startOffset: match.index,
      endOffset: TOKEN_PATTERN.lastIndex,
    })
  }
  return tokens
}

/** Returns true when no space separates the token at `index` from the previous token. */
export function isAttached(tokens, index) {
  return index > 0 && index < tokens.length && tokens[index - 1].endOffset === tokens[index].startOffset
}
