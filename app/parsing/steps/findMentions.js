import { tokenize } from '../../domain/quantities/text/tokenize'
import { getStem } from './ingredientPhrases'
import { isIngredientUse } from './isIngredientUse'
import { readQualifier } from './readQualifier'
import { isWord } from './stepWords'

const MAX_PHRASE_WORD_COUNT = 5

function readLongestPhrase(stems, start, candidatesByKey) {
  let phrase = null
  let key = ''
  for (let end = start + 1; stems[end - 1] && end <= start + MAX_PHRASE_WORD_COUNT; end += 1) {
    key += stems[end - 1]
    if (candidatesByKey.has(key)) phrase = { start, end, ...candidatesByKey.get(key) }
  }
  if (!phrase) return null

  // One word can be short for another row ("sugar"), but several words that are a row's name mean that row.
  const isFullName = phrase.end - start > 1 && phrase.namedRows.size > 0
  return { ...phrase, rows: [...(isFullName ? phrase.namedRows : phrase.rows)] }
}

function findPhrases(tokens, candidatesByKey) {
  const stems = tokens.map(({ word }) => (isWord(word) ? getStem(word) : null))
  const phrases = []
  let index = 0
  while (index < stems.length) {
    const phrase = readLongestPhrase(stems, index, candidatesByKey)
    if (phrase) phrases.push(phrase)
    index = phrase?.end ?? index + 1
  }
  return phrases
}

/**
 * Returns `[{ startIndex, endIndex, rows, namedRows, ...qualifier }]` for the phrases of `candidatesByKey` that `text`
 * uses as the name of an ingredient, in order. `rows` lists every row that the phrase can denote.
 */
export function findMentions(text, candidatesByKey, catalogue) {
  const tokens = tokenize(text)
  return findPhrases(tokens, candidatesByKey)
    .filter(phrase => isIngredientUse(tokens, phrase, catalogue))
    .map(({ start, end, rows, namedRows }) => ({
      startIndex: tokens[start].startOffset,
      endIndex: tokens[end - 1].endOffset,
      rows,
      namedRows,
      ...readQualifier(tokens, start),
    }))
}
