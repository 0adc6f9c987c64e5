import { singularizeWord } from '../../domain/inflection'
import { getNameWords } from '../ingredient/ingredientName'
import { NEUTRAL_WORDS } from '../ingredient/matchingWords'
import { isFoodWord } from '../ingredient/nameTerm'
import { FUNCTION_WORDS, GENERIC_WORDS, INGREDIENT_VERBS, OMISSIBLE_NOUNS } from './stepWords'

const COMMENT_PATTERN = /(?:\s(?:for|to|in|of your|with|from|plus|such as|like)\s|;).*/i
const CONJUNCTION_PATTERN = /\s(?:and\/or|and|or|&)\s|\/|,/i
const WORD_JOINER_PATTERN = /[-']/g

/** A phrase's key is the concatenation of its stems, so that "lemon grass" and "lemongrass" are one phrase. */
export const getStem = word => singularizeWord(word.replace(WORD_JOINER_PATTERN, ''))

const getKey = words => words.map(getStem).join('')

function isSpecific(words) {
  if (words.length !== 1) return words.length > 1
  return !GENERIC_WORDS.has(getStem(words[0])) && !FUNCTION_WORDS.has(words[0])
}

/** "Extra virgin olive oil" gives "virgin olive oil", "olive oil" and "oil". */
const getSuffixes = words => words.slice(1).map((word, index) => words.slice(index + 1))

function getShortNames(words) {
  const foodWords = words.filter(isFoodWord)
  const hasOmissibleNoun = foodWords.length > 1 && OMISSIBLE_NOUNS.has(getStem(foodWords.at(-1)))
  const modifiers = hasOmissibleNoun ? foodWords.slice(0, -1) : []
  return [foodWords, ...getSuffixes(foodWords), modifiers, ...getSuffixes(modifiers)]
}

function getRowPhrases(row, getIngredient) {
  const ingredient = getIngredient(row.ingredientId)
  const parent = getIngredient(ingredient?.parentId)
  const name = (row.name ?? '').replace(COMMENT_PATTERN, '')
  const names = [...new Set([name, ...name.split(CONJUNCTION_PATTERN)])].map(getNameWords)
  const plainNames = names.map(words => words.filter(word => !NEUTRAL_WORDS.has(word)))
  // In a step, an alias such as "wrap" or "toast" is far more often the verb.
  const aliases = ingredient?.aliases.filter(alias => !INGREDIENT_VERBS.has(alias))
  const synonyms = ingredient ? [ingredient.name, ...aliases].map(getNameWords) : []
  // The parent of a derived product is another food: lemon juice is not a lemon.
  const parentNames = parent && !GENERIC_WORDS.has(names[0].at(-1)) ? [getNameWords(parent.name)] : []
  // The first of two alternatives can be a mere modifier: "red or yellow onion".
  const shortNames = [names[0], ...names.slice(2), ...synonyms.slice(0, 1)].flatMap(getShortNames)

  return {
    writtenNames: [names[0], ...[...names, ...plainNames].filter(isSpecific)],
    otherNames: [...synonyms, ...shortNames, ...parentNames].filter(isSpecific),
  }
}

/**
 * Returns a Map from the key of each phrase that can denote one of `rows` to `{ rows, namedRows }`: the Sets of the
 * rows that it can denote, and of those that have it as their written name.
 */
export function indexIngredientPhrases(rows, getIngredient) {
  const candidatesByKey = new Map()
  function getCandidates(words) {
    const key = getKey(words)
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, { rows: new Set(), namedRows: new Set() })
    return candidatesByKey.get(key)
  }

  for (const row of rows) {
    const { writtenNames, otherNames } = getRowPhrases(row, getIngredient)
    for (const words of [...writtenNames, ...otherNames]) getCandidates(words).rows.add(row)
    for (const words of writtenNames) getCandidates(words).namedRows.add(row)
  }
  return candidatesByKey
}
