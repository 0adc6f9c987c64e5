// Misread characters whose correction is certain, so that they need no warning. Each is [pattern, replacement].
// The patterns list Latin letters, the only ones recognized, because \p{L} is slow to compile.
const BULLET_REPAIRS = [
  // Recognition reads a bullet or a checkbox as a symbol, or as a letter of the same shape.
  [/^(?![.,]5)[.,:;~«»°¢©®=_>][-~]?(?: +|(?=[A-ZÀ-Þ]|[\d%¼-¾] ?[A-Za-zà-ÿ]|[a-zà-ÿ]{3}))/, '• '],
  [/^(?:[eoQJ©[]|[[UCLO0]?[O0]\)?|\(\)|[[CLO0][IJ\]]) +(?=[\d%¼-¾]|[A-ZÀ-Þ][a-zà-ÿ])/, '• '],
  [/^C(?=\d )/, '• '],
]

const UNIT_REPAIRS = [
  [/(?<![a-z])([kK])eal(?=s?\b)/g, '$1cal'],
  [/(?<![A-Za-z])[I|]b(?=s?\b)/g, 'lb'],
  [/(?<=\d )1b(?=s?\b)/g, 'lb'],
  [/(?<=\d ?)m[!I1|](?![\wà-ÿ])/g, 'ml'],
  [/(?<=[\d%] ?)d[iI!1](?= )/g, 'dl'],
  [/(?<=\d ?)0[zZ]\b/g, 'oz'],
  [/(?<![A-Za-z])([tT])[ho]sp(?=s?\b)/g, '$1bsp'],
  [/(?<=\d)¢g?/g, 'g'],
]

const LINE_START = '(?<=^(?:[•·*+-] ?)?)'
const MEASURE = '(?:cup|tsp|tbsp|teaspoon|tablespoon|kg|lb|can|clove|small|medium|large)\\b'
// Before these, "l" can be a litre whose number was lost.
const LIQUID = '(?:of|de|milk|water|stock|broth|cream|juice|wine|oil)\\b'

const DIGIT_REPAIRS = [
  // The period of a step number.
  [/(?<=^\d{1,2}),(?= [A-ZÀ-Þ][a-zà-ÿ])/, '.'],
  // A leading 1.
  [new RegExp(`${LINE_START}(?:[lI](?=\\d)|[lI|!](?=/\\d|[¼-¾]| \\d/))`), '1'],
  [new RegExp(`${LINE_START}(?:[lIL|!] ?(?=${MEASURE})|l(?=[A-Z][a-z])|l (?!${LIQUID})(?=[A-Za-z]))`), '1 '],
  // A fraction whose denominator survived, and one that is marked as a fraction for readRecognizedIngredient.
  [/(?<!\w)(?:1?%|[¥VY])([2348])(?= [A-Za-z])/g, '1/$1'],
  [/^[YV][ae]?(?=(?:tsp|tbsp|cup|teaspoon|tablespoon)\b)/, '% '],
  // Zeros, but not the degree sign of "180o C".
  [/(?<=\b\d{1,3})[oO]{1,2}(?! [CF]\b)(?=\d|[ °]|$|(?:g|ml|min|mins)\b)/g, letters => '0'.repeat(letters.length)],
  [/(?<=\b(?:serves|makes|feeds|prep|cook|total|time|in):? ?)[lI](?=\d| ?(?:h|hr|hour)\b)/gi, '1'],
]

const WORD_REPAIRS = [
  [/\b(bow|coo|oi|boi|unti|wel|smal|al)!(?= [a-z]|[.,]|$)/g, '$1l'],
  [/(?<=[a-zà-ÿ] )I(?=['’][aeiouh])/g, 'l'],
  // Spaces after punctuation.
  [/([A-Za-zà-ÿ][,;](?=[\wà-ÿ])|[a-zà-ÿ]{2}\.(?=[A-ZÀ-Þ][a-zà-ÿ]))/g, '$1 '],
]

const REPAIRS = [...UNIT_REPAIRS, ...DIGIT_REPAIRS, ...WORD_REPAIRS]

const applyRepairs = (text, repairs) =>
  repairs.reduce((repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement), text)

export const repairBullet = text => applyRepairs(text, BULLET_REPAIRS)

/** Returns the recognized line `text` with its bullet, units, zeros and lost spaces restored. */
export const repairCharacters = text => applyRepairs(repairBullet(text), REPAIRS)
