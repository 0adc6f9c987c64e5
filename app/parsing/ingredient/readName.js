import { isDash, readDimensions } from '../../domain/quantities/text/readAmount'
import { readUnit } from '../../domain/quantities/text/readUnit'
import { isAttached } from '../../domain/quantities/text/tokenize'
import { COMMENT_WORDS, PARTITIVE_WORDS, SIZE_WORDS } from '../../domain/quantities/text/vocabulary'
import { getUnit } from '../../domain/quantities/units'
import { DEGREE_WORDS, LISTED_ADJECTIVES, PREPARATION_WORDS, PRODUCT_PHRASES } from './descriptorWords'
import { skipSize } from './readSecondAmounts'
import { assignRole, ROLES, skipWhile } from './tokenRoles'

const SEPARATORS = new Set([',', ';', ':', '*', '†', '!', '=', '+', '…'])
const CONJUNCTIONS = new Set(['and', 'or', '&', 'then', 'to', ',', '/'])
const ALTERNATIVE_COMMENT_WORDS = new Set(['more', 'less', 'so', 'to', 'as', 'a', 'other', 'any', 'use', 'about'])

const isPreparationWord = word =>
  PREPARATION_WORDS.has(word) ||
  (word.includes('-') &&
    PREPARATION_WORDS.has(word.slice(word.lastIndexOf('-') + 1)) &&
    DEGREE_WORDS.has(word.slice(0, word.indexOf('-'))))

/** Returns the index after one size or preparation at `index` ("large", "very finely chopped"), or `index`. */
function skipDescriptor(tokens, index) {
  const MAX_DEGREE_WORD_COUNT = 4
  const wordIndex = skipWhile(
    tokens,
    index,
    (token, tokenIndex) => tokenIndex < index + MAX_DEGREE_WORD_COUNT && DEGREE_WORDS.has(token.word),
  )
  const word = tokens[wordIndex]?.word ?? ''
  if (SIZE_WORDS.has(word) || isPreparationWord(word)) {
    return PRODUCT_PHRASES.has(`${word} ${tokens[wordIndex + 1]?.word}`) ? index : wordIndex + 1
  }
  if (word === 'room' && tokens[wordIndex + 1]?.word.startsWith('temp')) return wordIndex + 2
  return tokens[index]?.isNumeric ? (readDimensions(tokens, index) ? skipSize(tokens, index) : index) : index
}

/** Returns the index after a list of descriptors: "peeled, cored and thinly sliced". */
function skipDescriptors(tokens, start) {
  let end = start
  let index = start
  for (let next = skipDescriptor(tokens, index); next > index; next = skipDescriptor(tokens, index)) {
    end = next
    index = skipWhile(tokens, end, token => CONJUNCTIONS.has(token.word))
  }
  return end
}

/** Returns the index after the container of a measured amount: the "tin of" in "400g tin of tomatoes". */
function skipContainer(tokens, index) {
  const match = readUnit(tokens, index)
  if (!match || match.end === tokens.length || SEPARATORS.has(tokens[match.end].word)) return index
  const isContainer = getUnit(match.unit).isPackage || match.unit === 'piece'
  return isContainer || tokens[match.end].word === 'of' ? match.end : index
}

function findNameStart(tokens, start) {
  const skipFiller = index => {
    const end = skipWhile(
      tokens,
      index,
      ({ word }) =>
        word === ',' ||
        word === '.' ||
        word === ':' ||
        word === '-' ||
        (index > 0 && (PARTITIVE_WORDS.has(word) || word === 'a' || word === 'an' || word === 'the')),
    )
    assignRole(tokens, index, end, ROLES.amount)
    return end
  }
  const containerIndex = skipFiller(start)
  const descriptorIndex = skipFiller(start > 0 ? skipContainer(tokens, containerIndex) : containerIndex)
  const nameIndex = skipWhile(tokens, skipDescriptors(tokens, descriptorIndex), token => CONJUNCTIONS.has(token.word))
  return nameIndex < tokens.length ? nameIndex : descriptorIndex
}

function startsComment(tokens, index) {
  const { word } = tokens[index]
  if (SEPARATORS.has(word) || COMMENT_WORDS.has(word)) return true
  if (isDash(tokens[index])) return !(isAttached(tokens, index) && isAttached(tokens, index + 1))
  if (word === '.') return !isAttached(tokens, index + 1) && tokens[index - 1].word.length > 3
  const nextToken = tokens[index + 1]
  return (
    (word === 'or' || word === 'and') &&
    nextToken !== undefined &&
    (nextToken.isNumeric || ALTERNATIVE_COMMENT_WORDS.has(nextToken.word))
  )
}

/**
 * Claims the name, which starts after the descriptors at `start` and ends at the first comment. Returns the index after
 * its last token.
 */
export function readName(tokens, start) {
  let index = findNameStart(tokens, start)
  let hasNoun = false
  while (index < tokens.length) {
    const token = tokens[index]
    const descriptorEnd = hasNoun ? skipDescriptor(tokens, index) : skipDescriptors(tokens, index)
    if (descriptorEnd > index && descriptorEnd < tokens.length && !hasNoun && index > start) {
      index = descriptorEnd
      continue
    }
    if (hasNoun && descriptorEnd > index && !SIZE_WORDS.has(token.word) && tokens[index - 1].word !== 'or') break
    const isAdjectiveComma = !hasNoun && token.word === ','
    if (!isAdjectiveComma && startsComment(tokens, index) && (hasNoun || index > start)) break
    token.role = ROLES.name
    hasNoun ||= !isAdjectiveComma && !LISTED_ADJECTIVES.has(token.word)
    index += 1
  }
  return index
}
