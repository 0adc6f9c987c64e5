/** Formats a count with its noun: "1 recipe", "5,000 recipes". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`
}
