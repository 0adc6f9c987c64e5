const UNBRACKETED_TEXT_PATTERN = /^[^()[\]{}]*$/
const OPENING_BRACKETS = new Set(['(', '[', '{'])
const CLOSING_BRACKETS = new Set([')', ']', '}'])

export const isOpeningBracket = token => OPENING_BRACKETS.has(token.word)

/** Returns the index of the bracket that closes the one at `start`, or `end` when none does before `end`. */
export function findClosingBracket(tokens, start, end) {
  let depth = 0
  for (let index = start; index < end; index += 1) {
    const { word } = tokens[index]
    if (OPENING_BRACKETS.has(word)) depth += 1
    else if (CLOSING_BRACKETS.has(word)) depth -= 1
    if (depth === 0) return index
  }
  return end
}

/** Returns the tokens of `text` outside brackets, and those inside its first pair. */
export function separateBrackets(text, tokens) {
  if (UNBRACKETED_TEXT_PATTERN.test(text)) return { unbracketedTokens: tokens, bracketedTokens: null }

  const unbracketedTokens = []
  let bracketedTokens = null
  for (let index = 0; index < tokens.length; index += 1) {
    const { word } = tokens[index]
    if (OPENING_BRACKETS.has(word)) {
      const closingIndex = findClosingBracket(tokens, index, tokens.length)
      if (closingIndex > index + 1) bracketedTokens ??= tokens.slice(index + 1, closingIndex)
      index = closingIndex
    } else if (!CLOSING_BRACKETS.has(word)) {
      unbracketedTokens.push(tokens[index])
    }
  }
  return { unbracketedTokens, bracketedTokens }
}
