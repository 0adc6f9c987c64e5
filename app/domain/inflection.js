import { INVARIANT_WORDS, IRREGULAR_PLURALS, MASS_NOUNS, SINGULARS_ENDING_IN_E } from './inflectionWords'

const IRREGULAR_SINGULARS = new Map([...IRREGULAR_PLURALS].map(([singular, plural]) => [plural, singular]))

const MIN_WORD_LENGTH = 3
const LATIN_LETTER_PATTERN = /[a-zß-öø-ÿ'’]/i
// The head noun precedes the first preposition or comment: "cloves of garlic", "eggs, beaten".
const COMPLEMENT_PATTERN = /[,;(]|\s(?:of|in|with|for|from|to|on|per)\s/i
const NON_PLURAL_ENDING_PATTERN = /(?:[s'’]|ou)s$/
const SIBILANT_PLURAL_PATTERN = /(?:ch|sh|ss|x|zz|o)es$/

/** Returns the singular of one lowercase word. */
export function singularizeWord(word) {
  const irregularSingular = IRREGULAR_SINGULARS.get(word)
  if (irregularSingular) return irregularSingular
  if (!word.endsWith('s') || word.length <= MIN_WORD_LENGTH) return word
  if (INVARIANT_WORDS.has(word) || NON_PLURAL_ENDING_PATTERN.test(word)) return word

  const stem = word.slice(0, -1)
  if (SINGULARS_ENDING_IN_E.has(stem)) return stem
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`
  return SIBILANT_PLURAL_PATTERN.test(word) ? word.slice(0, -2) : stem
}

/** Returns the plural of one lowercase word. */
export function pluralizeWord(word) {
  const irregularPlural = IRREGULAR_PLURALS.get(word)
  if (irregularPlural) return irregularPlural
  if (word.endsWith('s') || word.length < MIN_WORD_LENGTH) return word
  if (MASS_NOUNS.has(word) || IRREGULAR_SINGULARS.has(word)) return word

  if (word.endsWith('y') && !'aeiou'.includes(word[word.length - 2])) return `${word.slice(0, -1)}ies`
  return word.endsWith('ch') || word.endsWith('sh') || word.endsWith('x') ? `${word}es` : `${word}s`
}

function findHeadNoun(phrase) {
  const complementIndex = phrase.search(COMPLEMENT_PATTERN)
  const end = (complementIndex === -1 ? phrase : phrase.slice(0, complementIndex)).trimEnd().length
  let start = end
  while (start > 0 && LATIN_LETTER_PATTERN.test(phrase[start - 1])) start -= 1
  return { start, end }
}

function copyLetterCase(word, inflectedWord) {
  if (word === word.toUpperCase()) return inflectedWord.toUpperCase()

  let commonLength = 0
  while (commonLength < word.length && word[commonLength].toLowerCase() === inflectedWord[commonLength]) {
    commonLength += 1
  }
  return word.slice(0, commonLength) + inflectedWord.slice(commonLength)
}

function inflectHeadNoun(phrase, inflectWord) {
  const { start, end } = findHeadNoun(phrase)
  const word = phrase.slice(start, end)
  const lowercaseWord = word.toLowerCase()
  const inflectedWord = inflectWord(lowercaseWord)
  if (inflectedWord === lowercaseWord) return phrase

  return phrase.slice(0, start) + copyLetterCase(word, inflectedWord) + phrase.slice(end)
}

/** Returns an English ingredient name with its head noun in the singular. Keeps letter case and is idempotent. */
export const toSingular = phrase => inflectHeadNoun(phrase, singularizeWord)

/** Returns an English ingredient name with its head noun in the plural. Mass nouns are unchanged. */
export const toPlural = phrase => inflectHeadNoun(phrase, pluralizeWord)
