import { normalizeText } from '../../normalizeText'
import { FRACTION_VALUES } from '../fractions'

// ASCII and Latin letters, then the other scripts, without the punctuation and symbol blocks.
const LETTER = '[A-Za-zÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff]'
const NUMBER = '\\d+(?:[.,]\\d+)*|\\B\\.\\d+'
const ELIDED_PARTITIVE = "d['’]"
const COMPOUND_WORD = `${LETTER}+(?:['’-]${LETTER}+)*`
const TOKEN_PATTERN = new RegExp(`${ELIDED_PARTITIVE}|${COMPOUND_WORD}|${NUMBER}|\\S`, 'g')
// Fractions and ASCII without capitals. Most lines are, and skip the normalization of each token.
const NORMALIZED_TEXT_PATTERN = /^[ -@[-~¼-¾]*$/
const NUMERALS = new Set([...'0123456789', ...FRACTION_VALUES.keys()])

/**
 * Splits `text` into numbers, words and single symbols. A token is
 * `{ text, word, isNumeric, startOffset, endOffset, role }`, where `word` is the normalized text and `role` is null
 * until a parser sets it.
 */
export function tokenize(text) {
  const needsNormalization = !NORMALIZED_TEXT_PATTERN.test(text)
  const tokenTexts = text.match(TOKEN_PATTERN) ?? []
  const tokens = []
  let endOffset = 0
  // Without a JIT, a callback or an iterator is much slower than this loop.
  for (let index = 0; index < tokenTexts.length; index += 1) {
    const tokenText = tokenTexts[index]
    const startOffset = text.indexOf(tokenText, endOffset)
    endOffset = startOffset + tokenText.length
    tokens[index] = {
      text: tokenText,
      word: needsNormalization ? normalizeText(tokenText) : tokenText,
      isNumeric: NUMERALS.has(text[endOffset - 1]),
      startOffset,
      endOffset,
      role: null,
    }
  }
  return tokens
}

/** Returns true when no space separates the token at `index` from the previous token. */
export function isAttached(tokens, index) {
  return index > 0 && index < tokens.length && tokens[index - 1].endOffset === tokens[index].startOffset
}
