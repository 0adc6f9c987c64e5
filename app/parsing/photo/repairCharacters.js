// Misread characters whose correction is certain, so that they need no warning. Each is [pattern, replacement].
const BULLET_REPAIRS = [
  // Recognition reads a bullet or a checkbox as a symbol, or as a letter of the same shape.
  [/^[.,:;~«»°¢©®=_|>"“](?: +|(?=\p{Lu}|[\d%¼-¾]\s?\p{L}|\p{Ll}{3}))(?<!^["“])/u, '• '],
  [/^(?:[eoOQ0©]|[UCL]?[O0]\)?|\(\)|[CL][I1J\]])\s+(?=[\d%¼-¾]|\p{Lu}\p{Ll})/u, '• '],
]

const UNIT_REPAIRS = [
  [/(?<![\p{L}])[I|]b(?=s?\b)/gu, 'lb'],
  [/(?<=\d )1b(?=s?\b)/g, 'lb'],
  [/(?<=\d ?)m[!I1|](?![\p{L}\d])/gu, 'ml'],
  [/(?<=[\d%] ?)d[iI!1](?= )/g, 'dl'],
  [/(?<=\d ?)0[zZ]\b/g, 'oz'],
  [/(?<!\p{L})([tT])[ho]sp(?=s?\b)/gu, '$1bsp'],
  [/(?<=\d)¢/g, 'g'],
]

const DIGIT_REPAIRS = [
  [/(?<=\b\d{1,3})[oO]{1,2}(?=\d|[ °]|$|(?:g|ml|min|mins)\b)/g, letters => '0'.repeat(letters.length)],
  [/(?<=\b(?:serves|makes|feeds|prep|cook|total|time|in):? ?)[lI](?=\d| ?(?:h|hr|hour)\b)/gi, '1'],
  // In "Fat 7g" the unit is often read as a 9.
  [/(?<=^(?:fat|carbs|carbohydrates?|protein):? \d{1,2}) 9$/gi, 'g'],
]

const WORD_REPAIRS = [
  [/(?<=\b(?:bow|coo|oi|boi|unti|wel|smal|al))!(?= \p{Ll}|[.,]|$)/gu, 'l'],
  [/(?<=\p{Ll} )I(?=['’][aeiouh])/gu, 'l'],
  [/(?<=\p{L}[,;])(?=[\p{L}\d])|(?<=\p{Ll}{2}\.)(?=\p{Lu}\p{Ll})/gu, ' '],
]

const REPAIRS = [...BULLET_REPAIRS, ...UNIT_REPAIRS, ...DIGIT_REPAIRS, ...WORD_REPAIRS]

/** Returns the recognized line `text` with its bullet, units, zeros and lost spaces restored. */
export const repairCharacters = text =>
  REPAIRS.reduce((repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement), text)
