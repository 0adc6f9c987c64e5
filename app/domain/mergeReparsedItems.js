import { normalizeText } from './normalizeText'

// Two recognitions of one printed line differ in a few characters at most.
const MIN_SAME_LINE_SIMILARITY = 0.6

function getBigrams(text) {
  const paddedText = ` ${normalizeText(text)} `
  return new Set(Array.from({ length: paddedText.length - 1 }, (_, index) => paddedText.slice(index, index + 2)))
}

/** Returns the Dice coefficient of two sets, from 0 to 1. */
function getSimilarity(firstBigrams, secondBigrams) {
  const sharedCount = [...firstBigrams].filter(bigram => secondBigrams.has(bigram)).length
  return (2 * sharedCount) / (firstBigrams.size + secondBigrams.size)
}

/** Maps each parsed item to the known item that came from the same line, one to one, most similar first. */
function pairItems(parsedItems, knownItems) {
  const knownBigrams = knownItems.map(item => getBigrams(item.sourceText))
  const candidates = parsedItems.flatMap(parsedItem => {
    const bigrams = getBigrams(parsedItem.sourceText)
    return knownItems
      .map((knownItem, index) => ({ parsedItem, knownItem, similarity: getSimilarity(bigrams, knownBigrams[index]) }))
      .filter(
        ({ knownItem, similarity }) => knownItem.kind === parsedItem.kind && similarity >= MIN_SAME_LINE_SIMILARITY,
      )
  })

  const knownItemsByParsedItem = new Map()
  const pairedItems = new Set()
  for (const { parsedItem, knownItem } of candidates.sort((first, second) => second.similarity - first.similarity)) {
    if (knownItemsByParsedItem.has(parsedItem) || pairedItems.has(knownItem)) continue
    knownItemsByParsedItem.set(parsedItem, knownItem)
    pairedItems.add(knownItem)
  }
  return knownItemsByParsedItem
}

/**
 * Merges a new parse into a list under review. Items are `{ kind, sourceText, confirmed }`. A confirmed item keeps its
 * content and its index; the parsed items fill the other positions in order. A line that the user already confirmed
 * or removed is not added again.
 */
export function mergeReparsedItems({ currentItems, removedItems, parsedItems }) {
  const knownItems = [...currentItems, ...removedItems].filter(item => item.sourceText)
  const knownItemsByParsedItem = pairItems(parsedItems, knownItems)
  const pendingItems = parsedItems.filter(parsedItem => {
    const knownItem = knownItemsByParsedItem.get(parsedItem)
    return !knownItem?.confirmed && !removedItems.includes(knownItem)
  })

  const mergedItems = currentItems.map(item => (item.confirmed ? item : pendingItems.shift()))
  return [...mergedItems.filter(Boolean), ...pendingItems]
}
