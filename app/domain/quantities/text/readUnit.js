import { isAttached } from './tokenize'
import { UNIT_IDS_BY_SPELLING } from './vocabulary'

// "fl" and "c a" start a longer spelling.
const SPELLING_PREFIXES = new Set(
  [...UNIT_IDS_BY_SPELLING.keys()].flatMap(spelling => {
    const words = spelling.split(' ')
    return words.slice(1).map((_, index) => words.slice(0, index + 1).join(' '))
  }),
)

/** Returns `index`, or the index after it when it holds the period of an abbreviation. */
export function skipPeriod(tokens, index) {
  return tokens[index]?.word === '.' && isAttached(tokens, index) ? index + 1 : index
}

/** Reads the longest unit spelling at `index`. Returns `{ unit, end }`, where `end` is the next index, or null. */
export function readUnit(tokens, index) {
  if (index >= tokens.length) return null

  let longestMatch = null
  // "T" is the only spelling whose case matters.
  let spelling = tokens[index].text === 'T' ? 'tbsp' : tokens[index].word
  let end = index + 1
  for (;;) {
    const unit = UNIT_IDS_BY_SPELLING.get(spelling)
    end = skipPeriod(tokens, end)
    if (unit) longestMatch = { unit, end }
    if (end >= tokens.length || !SPELLING_PREFIXES.has(spelling)) return longestMatch
    spelling += ` ${tokens[end].word}`
    end += 1
  }
}
