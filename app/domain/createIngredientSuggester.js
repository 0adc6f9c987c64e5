import { normalizeText } from './normalizeText'

/**
 * Returns `suggestIngredients(query, maxCount)`, which lists `{ ingredient, label }` for the ingredients with a word
 * that starts with `query`. `label` is the display name, or the alias that matched. Names rank before aliases, the
 * start of a name before a later word, and short names before long ones.
 */
export function createIngredientSuggester(ingredients) {
  const createEntry = (ingredient, label, isAlias) => ({ ingredient, label, isAlias, key: ` ${normalizeText(label)}` })
  const entries = ingredients.flatMap(ingredient => [
    createEntry(ingredient, ingredient.displayName, false),
    ...ingredient.aliases.map(alias => createEntry(ingredient, alias, true)),
  ])

  return function suggestIngredients(query, maxCount) {
    const queryKey = ` ${normalizeText(query.trim())}`
    if (queryKey === ' ') return []

    const getRank = ({ key, isAlias }) => (isAlias ? 2 : 0) + (key.startsWith(queryKey) ? 0 : 1)
    const matches = entries
      .filter(entry => entry.key.includes(queryKey))
      .map(entry => ({ entry, rank: getRank(entry) }))
      .sort((first, second) => first.rank - second.rank || first.entry.key.length - second.entry.key.length)

    const suggestionsById = new Map()
    for (const { entry } of matches) {
      if (suggestionsById.size === maxCount) break
      const { ingredient, label } = entry
      if (!suggestionsById.has(ingredient.id)) suggestionsById.set(ingredient.id, { ingredient, label })
    }
    return [...suggestionsById.values()]
  }
}
