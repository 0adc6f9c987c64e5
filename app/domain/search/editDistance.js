const MIN_LENGTH_FOR_ONE_EDIT = 4
const MIN_LENGTH_FOR_TWO_EDITS = 8

function getMaxDistance(queryWord) {
  if (queryWord.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2
  return queryWord.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0
}

/** Returns whether the Damerau–Levenshtein distance is at most `maxDistance`, which must not exceed 2. */
export function isWithinDistance(firstText, secondText, maxDistance) {
  if (Math.abs(firstText.length - secondText.length) > maxDistance) return false
  if (firstText === secondText) return true
  if (maxDistance === 0) return false

  let index = 0
  while (firstText[index] === secondText[index]) index++

  const isRestWithin = (firstOffset, secondOffset, editCount) =>
    editCount <= maxDistance &&
    isWithinDistance(
      firstText.slice(index + firstOffset),
      secondText.slice(index + secondOffset),
      maxDistance - editCount,
    )
  const isTransposed = (firstOffset, secondOffset) =>
    firstText[index] === secondText[index + secondOffset] && firstText[index + firstOffset] === secondText[index]

  // Substitution, deletion, insertion, transposition, and a transposition around a deleted or an inserted character.
  return (
    isRestWithin(1, 1, 1) ||
    isRestWithin(1, 0, 1) ||
    isRestWithin(0, 1, 1) ||
    (isTransposed(1, 1) && isRestWithin(2, 2, 1)) ||
    (isTransposed(2, 1) && isRestWithin(3, 2, 2)) ||
    (isTransposed(1, 2) && isRestWithin(2, 3, 2))
  )
}

/** Returns a bit set of the characters in `word`. Characters whose codes are equal modulo 32 share a bit. */
export function getCharacterMask(word) {
  let mask = 0
  for (let index = 0; index < word.length; index++) mask |= 1 << word.charCodeAt(index)
  return mask
}

/**
 * Returns the `terms`, each `{ word, characterMask }`, whose word is a permitted misspelling of `queryWord`. An edit
 * removes at most one distinct character, so the masks reject most terms without a comparison.
 */
export function findSimilarTerms(terms, queryWord) {
  const maxDistance = getMaxDistance(queryWord)
  if (maxDistance === 0) return []

  const queryMask = getCharacterMask(queryWord)
  function hasFewCharacters(mask) {
    // `mask & (mask - 1)` clears the lowest set bit.
    const remainingMask = mask & (mask - 1)
    return remainingMask === 0 || (maxDistance === 2 && (remainingMask & (remainingMask - 1)) === 0)
  }

  return terms.filter(
    term =>
      hasFewCharacters(queryMask & ~term.characterMask) &&
      hasFewCharacters(term.characterMask & ~queryMask) &&
      isWithinDistance(queryWord, term.word, maxDistance),
  )
}
