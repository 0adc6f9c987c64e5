import { singularizeWord, toSingular } from '../../domain/inflection'
import { normalizeText } from '../../domain/normalizeText'
import { FORM_SYNONYMS, NEUTRAL_PHRASE_PATTERN, NEUTRAL_WORDS } from './matchingWords'

const PLAIN_WORDS_PATTERN = /^[a-z]+(?: [a-z]+)*$/
const PARENTHESES_PATTERN = /\([^()]*\)/g
// ASCII punctuation other than the apostrophe, typographic punctuation and trademark signs. Letters of any script stay.
const SEPARATOR_PATTERN = /[\s!-&(-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u2122]+/g

const NOTE_FORMS = ['dried', 'canned', 'frozen', 'ground']
// The text from one of these words on describes a substitute or a use: "or 1 tsp dried", "thawed if frozen".
const NOTE_ASIDE_PATTERN = /\b(?:or|if|not|you|use|substitute|plus|for|such as|like)\b/
const WASHING_PATTERN = /\b(?:washed|rinsed|cleaned|scrubbed|patted|spun|drained|peeled)\b/

function splitWords(normalizedText) {
  const text = PLAIN_WORDS_PATTERN.test(normalizedText)
    ? normalizedText
    : normalizedText.replace(/&/g, ' and ').replace(SEPARATOR_PATTERN, ' ')
  return text.replace(NEUTRAL_PHRASE_PATTERN, '').split(' ').filter(Boolean)
}

/** Returns the lowercase, accent-free words of `name` outside parentheses. Non-blank text has at least one word. */
export function getNameWords(name) {
  const text = normalizeText(name)
  const words = splitWords(text.includes('(') ? text.replace(PARENTHESES_PATTERN, ' ') : text)
  return words.length > 0 ? words : name.toLowerCase().split(/\s+/).filter(Boolean)
}

/** Returns the words of `note` that describe the ingredient as it is bought: neutral words and preserved forms. */
export function getNoteDescriptors(note) {
  if (!note) return []

  const text = normalizeText(note).split(NOTE_ASIDE_PATTERN, 1)[0]
  // "Patted dry" and "washed and dried" describe fresh food.
  const words = splitWords(text).filter(word => word !== 'dry' && !(word === 'dried' && WASHING_PATTERN.test(text)))
  return words
    .map(word => FORM_SYNONYMS.get(singularizeWord(word)) ?? word)
    .filter(word => NEUTRAL_WORDS.has(word) || NOTE_FORMS.includes(word))
}

/**
 * Returns the Ingredient.name for a `name` that is not in the catalogue: lowercase, accent-free, singular and without
 * neutral descriptors. A preserved form in the optional `note` becomes part of it, so that it differs from the fresh
 * entry: ("leeks", "frozen") gives "frozen leek".
 */
export function normalizeIngredientName(name, note) {
  const words = getNameWords(name)
  const identifyingWords = words.filter(word => !NEUTRAL_WORDS.has(word))
  const noteForms = NOTE_FORMS.filter(form => getNoteDescriptors(note).includes(form) && !words.includes(form))
  return toSingular([...noteForms, ...(identifyingWords.length > 0 ? identifyingWords : words)].join(' '))
}
