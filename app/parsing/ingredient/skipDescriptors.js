import { readAmount, readDimensions } from '../../domain/quantities/text/readAmount'
import { SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { DEGREE_WORDS, GRINDING_WORDS, PREPARATION_WORDS, PRODUCT_PHRASES } from './descriptorWords'
import { skipSize } from './readSecondAmounts'
import { skipWhile } from './tokenRoles'

const MAX_DEGREE_WORD_COUNT = 4
const CONJUNCTIONS = new Set(['and', 'or', '&', 'then', 'to', ',', '/'])
// These complete a size: "medium size", "1-inch pieces".
const SIZE_NOUNS = new Set(['size', 'sized', 'thick', 'long', 'wide', 'pieces', 'cubes', 'chunks', 'dice', 'slices'])
const FIRST_WORDS = new Set([...SIZE_WORDS, ...DEGREE_WORDS, ...PREPARATION_WORDS, 'room'])

export const isConjunction = token => CONJUNCTIONS.has(token.word)

/** Accepts a hyphenated degree word too: "finely-chopped", "fresh-ground". */
function isPreparation(word, hasDegreeWord) {
  if (PREPARATION_WORDS.has(word) || (hasDegreeWord && GRINDING_WORDS.has(word))) return true
  if (!word.includes('-')) return false
  const [degreeWord, participle] = word.split('-')
  const isQualified = DEGREE_WORDS.has(degreeWord) || degreeWord === 'fresh'
  return isQualified && (PREPARATION_WORDS.has(participle) || GRINDING_WORDS.has(participle))
}

const skipSizeNoun = (tokens, index) => (SIZE_NOUNS.has(tokens[index]?.word) ? index + 1 : index)

function skipNumericSize(tokens, index) {
  if (readDimensions(tokens, index)) return skipSizeNoun(tokens, skipSize(tokens, index))
  return readAmount(tokens, index)?.isHyphenated ? skipSize(tokens, index) : index
}

/** Returns the index after one size or preparation at `start` ("large", "very finely chopped"), or `start`. */
function skipDescriptor(tokens, start) {
  if (start >= tokens.length) return start
  if (tokens[start].isNumeric) return skipNumericSize(tokens, start)

  let index = start
  while (index < start + MAX_DEGREE_WORD_COUNT && DEGREE_WORDS.has(tokens[index]?.word)) index += 1
  const word = tokens[index]?.word ?? ''
  if (word === 'room' && tokens[index + 1]?.word.startsWith('temp')) return index + 2

  const isSize = SIZE_WORDS.has(word)
  if (!isSize && !isPreparation(word, index > start)) return start
  if (index === start && PRODUCT_PHRASES.has(`${word} ${tokens[index + 1]?.word}`)) return start
  return isSize ? skipSizeNoun(tokens, index + 1) : index + 1
}

/** Returns the index after the list of descriptors at `start` ("peeled, cored and thinly sliced"), or `start`. */
export function skipDescriptors(tokens, start) {
  const token = tokens[start]
  if (!token || !(FIRST_WORDS.has(token.word) || token.isNumeric || token.word.includes('-'))) return start

  let end = start
  let index = start
  for (let next = skipDescriptor(tokens, index); next > index; next = skipDescriptor(tokens, index)) {
    end = next
    index = skipWhile(tokens, end, isConjunction)
  }
  return end
}
