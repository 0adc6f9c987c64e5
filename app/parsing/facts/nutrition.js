import { createLazyValue } from '../../domain/createLazyValue'
import { normalizeText } from '../../domain/normalizeText'
import { createWordSource, WORD_END, WORD_START } from './patterns'
import { createKeyByWord, getWords } from './words'

// Other nutrients are matched too, so that their amounts and the "fat" of "saturated fat" are consumed.
const KEY_BY_LABEL = createKeyByWord(['kcal', 'proteinG', 'carbsG', 'fatG', 'otherNutrients'])

const NUMBER = '(\\d{1,2}[.,]\\d{3}(?!\\d)|\\d{1,5}(?:[.,]\\d+)?|(?<=[ :<])\\.\\d+)'
const NUMBER_START = '(?<!\\d[.,]?)'
const MASS_UNIT = `(?:grams?|gr|g|mg)${WORD_END}`
const UNIT = `(?:${MASS_UNIT}|kj|kcals?|%)`
// In "Serves 4 Calories: 300" the label belongs to the number after it.
const HAS_NO_OWN_AMOUNT = '(?! ?: ?\\d)'

function createEntryPattern() {
  const label = createWordSource(KEY_BY_LABEL.keys())
  const energyLabel = `${createWordSource(getWords('kcal'))}${HAS_NO_OWN_AMOUNT}(?! \\d+(?![.,]?\\d| ?${MASS_UNIT}))`
  const sources = [
    // "Protein (g): 20". Groups 1 to 4.
    `${WORD_START}(${label})(?: per serving| ?\\((${UNIT})\\))?[ :=.,<~–-]{0,6}?${NUMBER} ?(${UNIT})?`,
    // "20 g protein". Groups 5 to 7.
    `${NUMBER_START}${NUMBER} ?(${MASS_UNIT}) ?(?:of |de )?(?:total )?(${label})${HAS_NO_OWN_AMOUNT}`,
    // "450 kcal". Group 8.
    `${NUMBER_START}${NUMBER} ?(?:kcals?${WORD_END}|${energyLabel})`,
  ]
  return new RegExp(sources.join('|'), 'g')
}

const getEntryPattern = createLazyValue(createEntryPattern)
// "1 250 kcal", but not the servings of "Serves 1 250 kcal".
const SPACED_THOUSAND_PATTERN = /(^|: ?|calories )([12]) (?=\d{3} ?(?:kcal|$))/g
const IGNORED_TEXT_PATTERN = /(?:per|pour|pro|por) 100 ?g\b|\d[\d.,]{0,8} ?kj\b ?\/?/g
const THOUSANDS_PATTERN = /^[1-9]\d?[.,]\d{3}$/

function readEntry(match) {
  const [leadingLabel, labelUnit, amountAfterLabel, unitAfterLabel] = match.slice(1, 5)
  if (leadingLabel) {
    return { key: KEY_BY_LABEL.get(leadingLabel), amountText: amountAfterLabel, unit: unitAfterLabel ?? labelUnit }
  }

  const [amountText, unit, trailingLabel, energyText] = match.slice(5)
  return energyText
    ? { key: 'kcal', amountText: energyText }
    : { key: KEY_BY_LABEL.get(trailingLabel), amountText, unit }
}

function isStoredEntry({ key, unit }) {
  if (key === 'otherNutrients') return false
  return !unit || unit.startsWith(key === 'kcal' ? 'kcal' : 'g')
}

function parseAmount({ key, amountText }) {
  const hasThousandsSeparator = key === 'kcal' && THOUSANDS_PATTERN.test(amountText)
  return Number(amountText.replace(/[.,]/, hasThousandsSeparator ? '' : '.'))
}

/** Returns those of { kcal, proteinG, carbsG, fatG } that `text` states. The first statement of each wins. */
export function parseNutrition(text) {
  const foldedText = normalizeText(text)
    .replace(/\s+/g, ' ')
    .replace(SPACED_THOUSAND_PATTERN, '$1$2')
    .replace(IGNORED_TEXT_PATTERN, '|')
  const entries = Array.from(foldedText.matchAll(getEntryPattern()), readEntry)
  const nutrition = {}
  for (const entry of entries.filter(isStoredEntry)) nutrition[entry.key] ??= parseAmount(entry)
  return nutrition
}
