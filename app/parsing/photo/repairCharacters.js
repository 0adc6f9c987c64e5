// Misread characters whose correction is certain, so that they need no warning. Each is [pattern, replacement].
const BULLET_REPAIRS = [
  // Recognition reads a bullet or a checkbox as a symbol, or as a letter of the same shape.
  [/^(?![.,]5)[.,:;~«»°¢©®=_>][-~]?(?: +|(?=\p{Lu}|[\d%¼-¾] ?\p{L}|\p{Ll}{3}))/u, '• '],
  [/^(?:[eoQJ©[]|[[UCLO0]?[O0]\)?|\(\)|[[CLO0][IJ\]]) +(?=[\d%¼-¾]|\p{Lu}\p{Ll})/u, '• '],
  [/^C(?=\d )/, '• '],
]

const UNIT_REPAIRS = [
  [/(?<!\p{L})([kK])eal(?=s?\b)/gu, '$1cal'],
  [/(?<![\p{L}])[I|]b(?=s?\b)/gu, 'lb'],
  [/(?<=\d )1b(?=s?\b)/g, 'lb'],
  [/(?<=\d ?)m[!I1|](?![\p{L}\d])/gu, 'ml'],
  [/(?<=[\d%] ?)d[iI!1](?= )/g, 'dl'],
  [/(?<=\d ?)0[zZ]\b/g, 'oz'],
  [/(?<!\p{L})([tT])[ho]sp(?=s?\b)/gu, '$1bsp'],
  [/(?<=\d)¢g?/g, 'g'],
]

const LINE_START = '(?<=^(?:[•·*+-] ?)?)'
const MEASURE = '(?:cup|tsp|tbsp|teaspoon|tablespoon|kg|lb|can|clove|small|medium|large)\\b'
// Before these, "l" can be a litre whose number was lost.
const LIQUID = '(?:of|de|milk|water|stock|broth|cream|juice|wine|oil)\\b'

const DIGIT_REPAIRS = [
  // The period of a step number.
  [/(?<=^\d{1,2}),(?= \p{Lu}\p{Ll})/u, '.'],
  // A leading 1.
  [new RegExp(`${LINE_START}(?:[lI](?=\\d)|[lI|!](?=/\\d|[¼-¾]| \\d/))`), '1'],
  [new RegExp(`${LINE_START}(?:[lIL|!] ?(?=${MEASURE})|l(?=[A-Z][a-z])|l (?!${LIQUID})(?=[A-Za-z]))`), '1 '],
  // A fraction whose denominator survived, and one that is marked as a fraction for readRecognizedIngredient.
  [/(?<![\p{L}\d])(?:1?%|[¥VY])([2348])(?= \p{L})/gu, '1/$1'],
  [/^[YV][ae]?(?=(?:tsp|tbsp|cup)\b)/, '% '],
  // Zeros, but not the degree sign of "180o C".
  [/(?<=\b\d{1,3})[oO]{1,2}(?! [CF]\b)(?=\d|[ °]|$|(?:g|ml|min|mins)\b)/g, letters => '0'.repeat(letters.length)],
  [/(?<=\b(?:serves|makes|feeds|prep|cook|total|time|in):? ?)[lI](?=\d| ?(?:h|hr|hour)\b)/gi, '1'],
]

const WORD_REPAIRS = [
  [/(?<=\b(?:bow|coo|oi|boi|unti|wel|smal|al))!(?= \p{Ll}|[.,]|$)/gu, 'l'],
  [/(?<=\p{Ll} )I(?=['’][aeiouh])/gu, 'l'],
  // Spaces after punctuation.
  [/(?<=\p{L}[,;])(?=[\p{L}\d])|(?<=\p{Ll}{2}\.)(?=\p{Lu}\p{Ll})/gu, ' '],
]

const REPAIRS = [...UNIT_REPAIRS, ...DIGIT_REPAIRS, ...WORD_REPAIRS]

const applyRepairs = (text, repairs) =>
  repairs.reduce((repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement), text)

export const repairBullet = text => applyRepairs(text, BULLET_REPAIRS)

/** Returns the recognized line `text` with its bullet, units, zeros and lost spaces restored. */
export const repairCharacters = text => applyRepairs(repairBullet(text), REPAIRS)
