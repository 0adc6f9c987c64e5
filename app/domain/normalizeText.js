const NON_ASCII_PATTERN = /[^ -~]/
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g

// Characters that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS = { œ: 'oe', æ: 'ae', ø: 'o', ß: 'ss', ł: 'l', đ: 'd', ı: 'i', '’': "'", '‘': "'" }
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g')

/** Returns `text` in lowercase without accents or ligatures, for comparison. The length can change. */
export function normalizeText(text) {
  const lowercaseText = text.toLowerCase()
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText

  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, character => FOLDED_CHARACTERS[character])
}
