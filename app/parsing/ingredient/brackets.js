const BRACKET_PATTERN = /[()[\]{}]/
const OPENING_BRACKETS = new Set(['(', '[', '{'])
const CLOSING_BRACKETS = new Set([')', ']', '}'])

export const isOpeningBracket = token => OPENING_BRACKETS.has(token.word)

const isClosingBracket = token => CLOSING_BRACKETS.has(token.word)

/** Returns the index of the bracket that closes the one at `start`, or `end` when none does before `end`. */
export function findClosingBracket(tokens, start, end) {
  let depth = 0
  for (let index = start; index < end; index += 1) {
    if (isOpeningBracket(tokens[index])) depth += 1
    else if (isClosingBracket(tokens[index])) depth -= 1
    if (depth === 0) return index
  }
  return end
}

/** Returns the tokens of `text` outside brackets, and those inside its first pair. */
export function separateBrackets(text, tokens) {
  if (!BRACKET_PATTERN.test(text)) return { unbracketedTokens: tokens, bracketedTokens: null }

  const unbracketedTokens = []
  let bracketedTokens = null
  for (let index = 0; index < tokens.length; index += 1) {
    if (isOpeningBracket(tokens[index])) {
      const closingIndex = findClosingBracket(tokens, index, tokens.length)
      if (closingIndex > index + 1) bracketedTokens ??= tokens.slice(index + 1, closingIndex)
      index = closingIndex
    } else if (!isClosingBracket(tokens[index])) {
      unbracketedTokens.push(tokens[index])
    }
  }
  return { unbracketedTokens, bracketedTokens }
}
