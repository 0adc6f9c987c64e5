import { singularizeWord, toSingular } from '../../domain/inflection'
import { normalizeText } from '../../domain/normalizeText'
import { DESCRIPTORS_BY_UNIT, FORM_SYNONYMS, NEUTRAL_PHRASE_PATTERN, NEUTRAL_WORDS } from './matchingWords'
import { isFoodWord } from './nameTerm'

const SINGLE_WORD_PATTERN = /^[a-z]+$/
const PLAIN_WORDS_PATTERN = /^[a-z ]+$/
const PARENTHESES_PATTERN = /\([^()]*\)/g
// ASCII punctuation other than the apostrophe, typographic punctuation and trademark signs. Letters of any script stay.
const SEPARATOR_PATTERN = /[\s!-&(-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u2122]+/g

const NOTE_FORMS = ['dried', 'canned', 'frozen', 'ground']
// From one of these words on, a note describes a substitute or a use: "or 1 tsp dried", "thawed if frozen".
const NOTE_ASIDE_PATTERN =
  /\b(?:or|if|not|never|you|can (?!of\b)[a-z]+|available|use|substitute|plus|for|such as|like)\b/
// In these phrases the cook does the drying or grinding: "patted dry", "washed and dried", "toasted and finely ground".
const COOK_ACTION_PATTERN = /\bdry\b|\b(?:and|then|well|washed,|rinsed,) (?:[a-z]+ly )?(?:dried|ground)\b/g

function splitWords(normalizedText) {
  if (SINGLE_WORD_PATTERN.test(normalizedText)) return [normalizedText]

  const spacedText = PLAIN_WORDS_PATTERN.test(normalizedText)
    ? normalizedText
    : normalizedText.replaceAll('&', ' and ').replace(SEPARATOR_PATTERN, ' ')
  return spacedText.replace(NEUTRAL_PHRASE_PATTERN, '').split(' ').filter(Boolean)
}

// A catalogue name is already normalized.
const splitName = name =>
  splitWords(PLAIN_WORDS_PATTERN.test(name) ? name : normalizeText(name).replace(PARENTHESES_PATTERN, ' '))

/** Returns the lowercase, accent-free words of `name` outside parentheses. Non-blank text has at least one word. */
export function getNameWords(name) {
  const words = splitName(name)
  return words.length > 0 ? words : name.toLowerCase().split(/\s+/).filter(Boolean)
}

function getNoteDescriptors(note) {
  const text = normalizeText(note).split(NOTE_ASIDE_PATTERN, 1)[0].replace(COOK_ACTION_PATTERN, '')
  return splitWords(text)
    .map(word => FORM_SYNONYMS.get(singularizeWord(word)) ?? word)
    .filter(word => NEUTRAL_WORDS.has(word) || NOTE_FORMS.includes(word))
}

/** Returns the descriptors that a row states outside its name. `note` and `unit` are optional. */
export function getRowDescriptors(note, unit) {
  const descriptors = note ? getNoteDescriptors(note) : []
  return DESCRIPTORS_BY_UNIT.has(unit) ? [...descriptors, DESCRIPTORS_BY_UNIT.get(unit)] : descriptors
}

/**
 * Returns the Ingredient.name for a `name` that is not in the catalogue: lowercase, accent-free, singular and without
 * neutral descriptors. A form that the optional `note` or `unit` states becomes part of it, so that it differs from
 * the fresh entry: ("leeks", "frozen") gives "frozen leek".
 */
export function normalizeIngredientName(name, note, unit) {
  const words = splitName(name)
  if (!words.some(isFoodWord)) return toSingular(getNameWords(name).join(' '))

  const rowDescriptors = getRowDescriptors(note, unit)
  const nameForms = words.map(word => FORM_SYNONYMS.get(word) ?? word)
  const addedForms = NOTE_FORMS.filter(form => rowDescriptors.includes(form) && !nameForms.includes(form))
  return toSingular([...addedForms, ...words.filter(word => !NEUTRAL_WORDS.has(word))].join(' '))
}
