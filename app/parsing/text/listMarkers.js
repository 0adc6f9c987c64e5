const SYMBOL_BULLET = '[•·‣⁃←-⇿■-➿⬀-⯿\\u{1f300}-\\u{1faff}]\\ufe0f?\\s*'
const BULLET_PATTERN = new RegExp(
  `^(?:${SYMBOL_BULLET}|[-–—*+](?:\\s+|(?=[\\p{L}\\p{N}(]))|\\[[ xX]?\\]\\s*){1,3}`,
  'u',
)
const STEP_WORD = '(?:step|[ée]tape|schritt|paso|passo|stap)'
// "1.", "1)", "(1)", "1 -" and "Step 1/4", but neither "1.5 litres" nor "1 - 2 hours".
const STEP_NUMBER_PATTERN = new RegExp(
  `^(?:${STEP_WORD}\\s*(\\d{1,3})\\b(?:(?:/| of )\\d{1,2})?\\s*[.):–—-]?|\\(?(\\d{1,3})(?:[.):]+(?!\\d)|\\)|\\s?[-–—]\\s(?!\\d)))\\s*`,
  'i',
)

export const removeBullet = text => text.replace(BULLET_PATTERN, '')

/** Splits "2. Stir" into `{ stepNumber: 2, text: 'Stir' }`. `stepNumber` is null when `line` has none. */
export function splitStepNumber(line) {
  const match = STEP_NUMBER_PATTERN.exec(line)
  if (!match) return { stepNumber: null, text: line }
  return { stepNumber: Number(match[1] ?? match[2]), text: line.slice(match[0].length) }
}
