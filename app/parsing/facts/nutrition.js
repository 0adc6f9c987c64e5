import { normalizeText } from '../../domain/normalizeText'
import { createWordSource, WORD_END, WORD_START } from './patterns'
import { createKeyByWord, getWords } from './words'

// Other nutrients are matched too, so that their amounts and the "fat" of "saturated fat" are consumed.
const KEY_BY_LABEL = createKeyByWord(['kcal', 'proteinG', 'carbsG', 'fatG', 'otherNutrients'])
const LABEL = createWordSource(KEY_BY_LABEL.keys())
const ENERGY_LABEL = createWordSource(getWords('kcal'))

const NUMBER = '(\\d{1,2}[.,]\\d{3}(?!\\d)|\\d{1,5}(?:[.,]\\d+)?)'
const NUMBER_START = '(?<!\\d[.,]?)'
const MASS_UNIT = `(?:grams?|gr|g|mg)${WORD_END}`
const UNIT = `(?:${MASS_UNIT}|kj|kcals?|%)`
// In "Serves 4 Calories: 300" the label belongs to the number after it.
const HAS_NO_OWN_AMOUNT = '(?! ?: ?\\d)'

const ENTRY_PATTERN = new RegExp(
  [
    `${WORD_START}(${LABEL})(?: per serving| ?\\((${UNIT})\\))?[ :=.,<~–-]{0,6}${NUMBER} ?(${UNIT})?`,
    `${NUMBER_START}${NUMBER} ?(${MASS_UNIT}) ?(?:of |de )?(?:total )?(${LABEL})${HAS_NO_OWN_AMOUNT}`,
    `${NUMBER_START}${NUMBER} ?(?:kcals?${WORD_END}|${ENERGY_LABEL}${HAS_NO_OWN_AMOUNT}(?! \\d+(?![.,]?\\d| ?${MASS_UNIT})))`,
  ].join('|'),
  'g',
)
const IGNORED_TEXT_PATTERN = /(?:per|pour|pro|por) 100 ?g\b|\d[\d.,]{0,8} ?kj\b ?\/?/g
const THOUSANDS_PATTERN = /^[1-9]\d?[.,]\d{3}$/

function readEntry(match) {
  const [
    ,
    leadingLabel,
    labelUnit,
    amountAfterLabel,
    unitAfterLabel,
    amountBeforeLabel,
    unitBeforeLabel,
    trailingLabel,
    energy,
  ] = match
  if (energy) return { key: 'kcal', amountText: energy }
  if (trailingLabel)
    return { key: KEY_BY_LABEL.get(trailingLabel), amountText: amountBeforeLabel, unit: unitBeforeLabel }
  return { key: KEY_BY_LABEL.get(leadingLabel), amountText: amountAfterLabel, unit: unitAfterLabel ?? labelUnit }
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
  const foldedText = normalizeText(text).replace(/\s+/g, ' ').replace(IGNORED_TEXT_PATTERN, '|')
  const entries = Array.from(foldedText.matchAll(ENTRY_PATTERN), readEntry)
  const nutrition = {}
  for (const entry of entries.filter(isStoredEntry)) nutrition[entry.key] ??= parseAmount(entry)
  return nutrition
}
