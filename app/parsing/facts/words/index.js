import { normalizeText } from '../../../domain/normalizeText'
import { DUTCH } from './dutch'
import { ENGLISH } from './english'
import { FRENCH } from './french'
import { GERMAN } from './german'
import { ITALIAN } from './italian'
import { PORTUGUESE } from './portuguese'
import { SPANISH } from './spanish'
import { SWEDISH } from './swedish'

// A table omits the keys for which it has no word of its own.
const LANGUAGES = [DUTCH, ENGLISH, FRENCH, GERMAN, ITALIAN, PORTUGUESE, SPANISH, SWEDISH]

/** Returns the distinct normalized words that the languages list under `keys`. */
export function getWords(...keys) {
  const words = LANGUAGES.flatMap(language => keys.flatMap(key => language[key] ?? []))
  return [...new Set(words.map(normalizeText))]
}

/** Returns a Map from each word listed under one of `keys` to that key. */
export const createKeyByWord = keys => new Map(keys.flatMap(key => getWords(key).map(word => [word, key])))
