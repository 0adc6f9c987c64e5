/** Returns `text` on one line, and cut with an ellipsis where it exceeds `maxLength`. */
export function shortenText(text, maxLength) {
  const line = text.trim().replace(/\s+/g, ' ')
  if (line.length <= maxLength) return line
  // The cut must not leave the first half of a surrogate pair.
  return `${line
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`
}
