// Misread characters whose correction is certain, so that they need no warning. Each is [pattern, replacement].
const BULLET_REPAIRS = [
  // Recognition reads a bullet or a checkbox as a symbol, or as a letter of the same shape.
  [/^[.,:;~«»°¢©®=_>][-~]?(?: +|(?=\p{Lu}|[\d%¼-¾] ?\p{L}|\p{Ll}{3}))/u, '• '],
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

const DIGIT_REPAIRS = [
  [/(?<=^\d{1,2}),(?= \p{Lu}\p{Ll})/u, '.'],
  [/(?<=^(?:[•·*+-] ?)?)(?:[lI|!](?=\/\d|\d|[¼-¾]| \d\/)|[lIL|!](?=(?:tsp|tbsp|cup|kg|lb)\b))/, '1'],
  [/^[YV][ae]?(?=(?:tsp|tbsp|cup)\b)/, '% '],
  [
    /(?<=^(?:[•·*+-] ?)?)(?:l ?(?=\p{Lu}\p{Ll})|l (?=\p{L})|[IL|!] (?=(?:cup|tsp|tbsp|teaspoon|tablespoon|kg|lb|can|clove|small|medium|large)\b))/u,
    '1 ',
  ],
  [/(?<![\p{L}\d])(?:1?%|[¥VY])([2348])(?= \p{L})/gu, '1/$1'],
  [/(?<=\b\d{1,3})[oO]{1,2}(?=\d|[ °]|$|(?:g|ml|min|mins)\b)/g, letters => '0'.repeat(letters.length)],
  [/(?<=\b(?:serves|makes|feeds|prep|cook|total|time|in):? ?)[lI](?=\d| ?(?:h|hr|hour)\b)/gi, '1'],
]

const WORD_REPAIRS = [
  [/(?<=\b(?:bow|coo|oi|boi|unti|wel|smal|al))!(?= \p{Ll}|[.,]|$)/gu, 'l'],
  [/(?<=\p{Ll} )I(?=['’][aeiouh])/gu, 'l'],
  [/(?<=\p{L}[,;])(?=[\p{L}\d])|(?<=\p{Ll}{2}\.)(?=\p{Lu}\p{Ll})/gu, ' '],
]

const REPAIRS = [...UNIT_REPAIRS, ...DIGIT_REPAIRS, ...WORD_REPAIRS]

const applyRepairs = (text, repairs) =>
  repairs.reduce((repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement), text)

export const repairBullet = text => applyRepairs(text, BULLET_REPAIRS)

/** Returns the recognized line `text` with its bullet, units, zeros and lost spaces restored. */
export const repairCharacters = text => applyRepairs(repairBullet(text), REPAIRS)
