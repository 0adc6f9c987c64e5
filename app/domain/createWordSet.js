/** Returns the set of the whitespace-separated words in `text`. It keeps long word lists compact in source. */
export const createWordSet = text => new Set(text.trim().split(/\s+/))
