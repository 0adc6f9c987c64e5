// In "1 tsp each cumin, coriander and paprika" one amount applies to several foods. The whole list is the name, so that
// the row reads as written and the shopping list loses none of them.

const LIST_JOINERS = new Set(['and', '&'])
const LIST_END_WORDS = new Set([',', ';', 'for', 'to', 'plus'])

const findJoinerIndex = (tokens, start) =>
  tokens.findIndex((token, index) => index > start && LIST_JOINERS.has(token.word))

/** Returns whether the token at `index` is an "each" before two or more foods joined by "and". */
export const startsSharedList = (tokens, index) =>
  tokens[index]?.word === 'each' && findJoinerIndex(tokens, index) > index + 1

/** Returns the index after the last food of the list whose "each" is at `start`. */
export function findSharedListEnd(tokens, start) {
  const joinerIndex = findJoinerIndex(tokens, start)
  if (joinerIndex === -1) return tokens.length
  const end = tokens.findIndex((token, index) => index > joinerIndex && LIST_END_WORDS.has(token.word))
  return end === -1 ? tokens.length : end
}
