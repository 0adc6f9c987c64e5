import { isEnglishCountNoun, toSingular } from '../../domain/inflection'

// From 2 kg upwards, a weight is a multiple of 500 g, so "2 200 g salmon" is two pieces.
// A writer who spaces thousands also spaces the unit, so "1 500g" is a count and a size, except before "de" or "di".
const SPACED_THOUSAND_PATTERN = /^(1(?= )|[2-9](?= 500)) (?=\d{3}(?: (?:g|gr|grams?|ml)\b|(?:g|ml) d[ei'’]))/

/**
 * "1 500 g flour" is 1500 g, but "1 800 g chicken breast" and "2 200 g steaks" count pieces. `row` is `text` read as a
 * count. Returns `text` without the space when the name of `row` does not agree with that count, otherwise null.
 */
export function joinSpacedThousand(text, { quantity, name }) {
  if (!SPACED_THOUSAND_PATTERN.test(text)) return null

  const isPlural = name !== null && toSingular(name) !== name
  const isCounted = name !== null && isEnglishCountNoun(name) && isPlural === quantity > 1
  return isCounted ? null : text.replace(SPACED_THOUSAND_PATTERN, '$1')
}
