// Printable Latin-1 without the no-break space, the soft hyphen and superscripts.
const REGULAR_TEXT_PATTERN = /^[ -~¡-¬®-±´-¸º-ÿ]*$/
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufe0f\ufeff]/g
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g
const TYPESET_FRACTION_PATTERN = /([⁰¹²³⁴-⁹]{1,2})[⁄/]([₀-₉\d]{1,2})/g
// A thin space before a group, or any space before a group that cannot be a number of its own: "1 000".
const THOUSANDS_SPACE_PATTERN = /(\d)(?:[\u2009\u202f](?=\d{3}(?!\d))| (?=000(?!\d)))/g

const PLAIN_START_PATTERN = /^(?:[A-Za-z]|\d+[ a-z])/
const LEADING_DECIMAL_COMMA_PATTERN = /^,(?=\d)/
// Bullets, dashes, arrows, checkboxes and emoji, then a Markdown checkbox or a list number before an amount.
const LIST_MARKER_PATTERN =
  /^[ *+>·•‣⁃–—\u2190-\u21ff\u2212-\u2bff\ud800-\uf8ff-]*(?:\[[ xX]?\] ?|\d{1,2}[.)] (?=[\d¼-¾⅐-⅞]))?/
// "cup(s)", "Zwiebel(n)", "Ei(er)".
const PLURAL_MARKER_PATTERN = /([a-zà-ÿ])\((?:s|es|e|n|en|er|x)\)/g
// Recipe plugins wrap a note that already has brackets in a second pair.
const DOUBLED_BRACKETS_PATTERN = /\( ?([([][^()[\]]*[)\]]) ?\)/g
// "11/2" is 1 1/2 that lost its space: no recipe asks for eleven halves.
const JOINED_FRACTION_PATTERN = /^([1-9])(1\/[2348]|2\/3|3\/4)\b/
// "1 colher (sopa)" is the unit "colher de sopa".
const PARENTHESIZED_SPOON_PATTERN = /\((?:de )?(sopa|chá)\)/

/** Returns `text` with plain digits and single spaces. */
export function normalizeCharacters(text) {
  if (REGULAR_TEXT_PATTERN.test(text) && !text.includes('  ') && !text.includes(' 000')) return text
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, characters => characters.normalize('NFKC'))
    .replace(TYPESET_FRACTION_PATTERN, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(THOUSANDS_SPACE_PATTERN, '$1')
    .replace(/\s+/g, ' ')
}

function simplifyBrackets(text) {
  if (!text.includes('(')) return text
  return text
    .replace(DOUBLED_BRACKETS_PATTERN, '$1')
    .replace(PLURAL_MARKER_PATTERN, '$1')
    .replace(PARENTHESIZED_SPOON_PATTERN, 'de $1')
}

/** Returns `line` without the list markup and typography that do not change its meaning. */
export function cleanLine(line) {
  const text = normalizeCharacters(line)
  if (PLAIN_START_PATTERN.test(text)) return simplifyBrackets(text)
  const unmarkedText = text.replace(LIST_MARKER_PATTERN, '').replace(LEADING_DECIMAL_COMMA_PATTERN, '.')
  return simplifyBrackets(unmarkedText.replace(JOINED_FRACTION_PATTERN, '$1 $2'))
}
