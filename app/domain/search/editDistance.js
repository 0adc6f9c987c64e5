const MIN_LENGTH_FOR_ONE_EDIT = 4
const MIN_LENGTH_FOR_TWO_EDITS = 8

function getMaxDistance(queryWord) {
  if (queryWord.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2
  return queryWord.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0
}

/** Returns whether the Damerau–Levenshtein distance is at most `maxDistance`, which must not exceed 2. */
function isWithinDistance(firstText, secondText, maxDistance) {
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

function hasAtMostBits(mask, maxBitCount) {
  for (let bitCount = 0; bitCount < maxBitCount; bitCount++) mask &= mask - 1
  return mask === 0
}

/**
 * Returns the `terms`, each `{ word, characterMask }`, whose word is a permitted misspelling of `queryWord`. An edit
 * removes at most one distinct character and adds at most one, so the masks reject most terms without a comparison.
 */
export function findSimilarTerms(terms, queryWord) {
  const maxDistance = getMaxDistance(queryWord)
  if (maxDistance === 0) return []

  const queryMask = getCharacterMask(queryWord)
  return terms.filter(
    ({ word, characterMask }) =>
      hasAtMostBits(queryMask ^ characterMask, 2 * maxDistance) && isWithinDistance(queryWord, word, maxDistance),
  )
}
