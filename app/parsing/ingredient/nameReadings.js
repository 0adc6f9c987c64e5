import { isInformalMeasure } from '../../domain/inflection'
import { getNameWords } from './ingredientName'

const TRADEMARK_PATTERN = /[®™]/
const PACKING_LIQUID_PATTERN = /\s(?:in|with)\s(?:[a-z]+\s)?(?:brine|juices?|liquid|oil|syrup|water)$/i

/** "Chicken or beef stock" reads as "chicken stock", and "butter or margarine" as "butter". */
function getFirstAlternativeReadings(words) {
  const separatorIndex = words.indexOf('or')
  if (separatorIndex < 1) return []

  const firstWords = words.slice(0, separatorIndex)
  const lastWords = words.slice(words.lastIndexOf('or') + 1)
  const readings = [2, 1].map(sharedWordCount => [...firstWords, ...lastWords.slice(-sharedWordCount)])
  // A longer last alternative can hold a noun that both share, and "peach or apricot jam" is not a peach.
  const isFirstComplete = firstWords.length >= lastWords.length || firstWords.at(-1) === lastWords.at(-1)
  return isFirstComplete ? [...readings, firstWords] : readings
}

/** "Acme® tomato paste" reads as "tomato paste". */
function getUnbrandedReadings(name) {
  const parts = name.split(TRADEMARK_PATTERN)
  return parts.length > 1 ? [getNameWords(parts.pop())] : []
}

/** "Peaches in light syrup" reads as "canned peaches". */
function getPackedReadings(name) {
  const liquidIndex = name.search(PACKING_LIQUID_PATTERN)
  return liquidIndex > 0 ? [['canned', ...getNameWords(name.slice(0, liquidIndex))]] : []
}

/** "Tube of tomato paste" reads as "tomato paste". */
const getUnmeasuredReadings = words => (words.length > 1 && isInformalMeasure(words[0]) ? [words.slice(1)] : [])

/** Returns the word lists that `name` can stand for, the literal one first. None is empty. */
export function getNameReadings(name) {
  const words = getNameWords(name)
  const readings = [
    words,
    ...getFirstAlternativeReadings(words),
    ...getUnmeasuredReadings(words),
    ...getUnbrandedReadings(name),
    ...getPackedReadings(name),
  ]
  return readings.filter(reading => reading.length > 0)
}
