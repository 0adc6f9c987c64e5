import { normalizeText } from '../../normalizeText'
import { DUTCH } from './languages/dutch'
import { ENGLISH } from './languages/english'
import { FRENCH } from './languages/french'
import { GERMAN } from './languages/german'
import { ITALIAN } from './languages/italian'
import { PORTUGUESE } from './languages/portuguese'
import { SPANISH } from './languages/spanish'

// A recipe does not state its language, so the tables are merged. No spelling may have two meanings.
const LANGUAGES = [ENGLISH, FRENCH, GERMAN, SPANISH, ITALIAN, DUTCH, PORTUGUESE]

const splitList = list => normalizeText(list).split(/,\s*/)

const collectWords = field => new Set(LANGUAGES.flatMap(language => splitList(language[field])))

const collectSpellings = (field, parseKey) =>
  new Map(
    LANGUAGES.flatMap(language => Object.entries(language[field])).flatMap(([key, spellings]) =>
      splitList(spellings).map(spelling => [spelling, parseKey(key)]),
    ),
  )

export const UNIT_IDS_BY_SPELLING = collectSpellings('units', String)
export const NUMBER_WORD_VALUES = collectSpellings('numbers', Number)
export const RANGE_WORDS = collectWords('rangeWords')
export const PARTITIVE_WORDS = collectWords('partitiveWords')
export const APPROXIMATION_WORDS = collectWords('approximationWords')
export const PER_ITEM_WORDS = collectWords('perItemWords')
export const SIZE_WORDS = collectWords('sizeWords')
export const COMMENT_WORDS = collectWords('commentWords')
