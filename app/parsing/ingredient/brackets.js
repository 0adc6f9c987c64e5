const OPENING_BRACKETS = new Set(['(', '[', '{'])
const CLOSING_BRACKETS = new Set([')', ']', '}'])

export const isOpeningBracket = token => OPENING_BRACKETS.has(token.word)

export const isClosingBracket = token => CLOSING_BRACKETS.has(token.word)

/** Returns the index of the bracket that closes the one at `start`, or the token count when it is never closed. */
export function findClosingBracket(tokens, start) {
  let depth = 0
  for (let index = start; index < tokens.length; index += 1) {
    if (isOpeningBracket(tokens[index])) depth += 1
    else if (isClosingBracket(tokens[index])) depth -= 1
    if (depth === 0) return index
  }
  return tokens.length
}

/** Returns the tokens outside brackets, and the tokens inside each outermost pair. */
export function separateBrackets(tokens) {
  const mainTokens = []
  const bracketGroups = []
  for (let index = 0; index < tokens.length; index += 1) {
    if (isOpeningBracket(tokens[index])) {
      const closingIndex = findClosingBracket(tokens, index)
      if (closingIndex > index + 1) bracketGroups.push(tokens.slice(index + 1, closingIndex))
      index = closingIndex
    } else if (!isClosingBracket(tokens[index])) {
      mainTokens.push(tokens[index])
    }
  }
  return { mainTokens, bracketGroups }
}
