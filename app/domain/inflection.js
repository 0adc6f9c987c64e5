import catalogue from '../data/ingredients.json'
import { createLazyValue } from './createLazyValue'
import {
  COUNT_NOUNS,
  INFORMAL_MEASURES,
  INVARIANT_WORDS,
  IRREGULAR_PLURALS,
  MASS_NOUNS,
  SINGULARS_ENDING_IN_E,
} from './inflectionWords'
import { normalizeText } from './normalizeText'

const IRREGULAR_SINGULARS = new Map([...IRREGULAR_PLURALS].map(([singular, plural]) => [plural, singular]))

const MIN_WORD_LENGTH = 3
const LATIN_LETTER_PATTERN = /[a-zß-öø-ÿ'’]/i
// The head noun precedes the first preposition or comment: "cloves of garlic", "eggs, beaten".
const COMPLEMENT_PATTERN = /[,;(]|\s(?:of|in|with|for|from|to|on|per)\s/i
const NON_PLURAL_ENDING_PATTERN = /(?:[s'’]|ou)s$/
const SIBILANT_PLURAL_PATTERN = /(?:ch|sh|ss|x|zz|o)es$/
const LEADING_WORD_PATTERN = /^(\S+)(\s.+)$/
const TWO_ALTERNATIVES_PATTERN = /^(\S+)( or )(\S+)$/i

// Catalogue names are English. Aliases are not used, because they mix languages.
const getEnglishNouns = createLazyValue(
  () => new Set([...COUNT_NOUNS, ...catalogue.map(({ name }) => name.slice(name.lastIndexOf(' ') + 1))]),
)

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

function getHeadNoun(phrase) {
  const { start, end } = findHeadNoun(phrase)
  return singularizeWord(normalizeText(phrase.slice(start, end)))
}

/** Returns whether the head noun of `phrase` is known to be English and to have a plural. */
export function isEnglishCountNoun(phrase) {
  const noun = getHeadNoun(phrase)
  return getEnglishNouns().has(noun) && !MASS_NOUNS.has(noun)
}

/** Returns whether `word` is a measure without a unit identifier, in either number. */
export const isInformalMeasure = word => INFORMAL_MEASURES.has(singularizeWord(word.toLowerCase()))

/** Returns a counted `name` in the plural or the singular. A name that is not known to be English is unchanged. */
export function inflectCountedName(name, isPlural) {
  const inflect = isPlural ? toPlural : toSingular
  const [, leadingWord, remainingText] = LEADING_WORD_PATTERN.exec(name) ?? []
  if (leadingWord && isInformalMeasure(leadingWord)) return inflect(leadingWord) + remainingText
  if (!isEnglishCountNoun(name)) return name

  const [, first, separator, second] = TWO_ALTERNATIVES_PATTERN.exec(name) ?? []
  return first && isEnglishCountNoun(first) ? inflect(first) + separator + inflect(second) : inflect(name)
}
