/** Splits `items` into runs. A run starts at each item for which `startsRun(item, currentRun)` holds. */
export function splitIntoRuns(items, startsRun) {
  const runs = []
  for (const item of items) {
    if (runs.length === 0 || startsRun(item, runs.at(-1))) runs.push([item])
    else runs.at(-1).push(item)
  }
  return runs
}

/** Joins the wrapped lines `texts` into one, rejoining hyphenated words. */
export function joinWrappedText(texts) {
  return texts.map((text, index) => endLine(text, texts[index + 1])).join('')
}

// These take a real hyphen, which a line break must not remove: "medium-high", "all-purpose".
const COMPOUND_PATTERN = /(?:\b(?:medium|all|extra|self|non|low|half|semi|well|bite|stir|deep|\w+-\w+)|\d)-$/i
const MAX_COMPOUND_LENGTH = 30

function endLine(text, nextText) {
  if (nextText === undefined) return text
  if (!/[\p{L}\d]-$/u.test(text)) return `${text} `
  const isSplitWord = /^\p{Ll}/u.test(nextText) && !COMPOUND_PATTERN.test(text.slice(-MAX_COMPOUND_LENGTH))
  return isSplitWord ? text.slice(0, -1) : text
}
