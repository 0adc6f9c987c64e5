import { normalizeText } from '../../normalizeText'
import { DUTCH } from './languages/dutch'
import { ENGLISH } from './languages/english'
import { FRENCH } from './languages/french'
import { GERMAN } from './languages/german'
import { ITALIAN } from './languages/italian'
import { PORTUGUESE } from './languages/portuguese'
import { SCANDINAVIAN } from './languages/scandinavian'
import { SPANISH } from './languages/spanish'

// A recipe does not state its language, so the tables are merged. No spelling may have two meanings.
const LANGUAGES = [ENGLISH, FRENCH, GERMAN, SPANISH, ITALIAN, DUTCH, PORTUGUESE, SCANDINAVIAN]

const splitList = list => (list ? normalizeText(list).split(/,\s*/) : [])

const collectWords = field => new Set(LANGUAGES.flatMap(language => splitList(language[field])))

const collectSpellings = (field, parseKey) =>
  new Map(
    LANGUAGES.flatMap(language => Object.entries(language[field] ?? {})).flatMap(([key, spellings]) =>
      splitList(spellings).map(spelling => [spelling, parseKey(key)]),
    ),
  )

/** Returns `[word, value]` for each whole number from `min` to `max` that is one English word. */
export const getEnglishNumberWords = (min, max) =>
  Object.entries(ENGLISH.numbers)
    .filter(([value]) => Number.isInteger(Number(value)) && value >= min && value <= max)
    .map(([value, spellings]) => [splitList(spellings)[0], Number(value)])

// "twenty-one" to "ninety-nine".
const COMPOUND_NUMBERS = getEnglishNumberWords(20, 90).flatMap(([tensWord, tens]) =>
  getEnglishNumberWords(1, 9).map(([onesWord, ones]) => [`${tensWord}-${onesWord}`, tens + ones]),
)

export const UNIT_IDS_BY_SPELLING = collectSpellings('units', String)
export const NUMBER_WORD_VALUES = new Map([...collectSpellings('numbers', Number), ...COMPOUND_NUMBERS])
export const RANGE_WORDS = collectWords('rangeWords')
export const PARTITIVE_WORDS = collectWords('partitiveWords')
export const APPROXIMATION_WORDS = collectWords('approximationWords')
export const PER_ITEM_WORDS = collectWords('perItemWords')
export const SIZE_WORDS = collectWords('sizeWords')
export const COMMENT_WORDS = collectWords('commentWords')
