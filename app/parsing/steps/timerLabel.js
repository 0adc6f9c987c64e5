import { createWordSet } from '../../domain/createWordSet'
import { tokenize } from '../../domain/quantities/text/tokenize'
import { isWord } from './stepWords'

const TIMED_VERBS = createWordSet(`
  bake barbecue beat blanch blend blitz boil braise broil brown bubble char chill churn cook cool cream drain dry
  ferment freeze fry grill heat infuse knead marinate melt microwave mix parboil poach process proof prove reduce
  refrigerate reheat rest rise roast saute sauté sear simmer sit sizzle soak soften stand steam steep stew stir-fry
  sweat toast warm whip whisk wilt
`)
// These also describe the heat or the food, so they are verbs only at the start of a clause: "over low heat".
const AMBIGUOUS_VERBS = createWordSet('brown cream dry heat mix process warm')
const ARTICLES = createWordSet('a an the')
const CLAUSE_OPENERS = createWordSet('. , ; : and then to let')
const OBJECT_END_WORDS = createWordSet(`
  a about again an and another at by for from gently in into on or over through to together uncovered under until with
`)
const MAX_OBJECT_WORD_COUNT = 2
// A verb in the condition is not the action: "bake until starting to brown, about 30 minutes".
const CONDITION_PATTERN = /\buntil\b[^,;]*,/g

function isTimedVerb(word, index, words) {
  if (!TIMED_VERBS.has(word) || ARTICLES.has(words[index - 1])) return false
  return !AMBIGUOUS_VERBS.has(word) || index === 0 || CLAUSE_OPENERS.has(words[index - 1])
}

/** Returns the words of a short object that starts with "the" at `start`, or none. */
function readObject(words, start) {
  if (words[start] !== 'the') return []
  const followingWords = [...words.slice(start + 1), '.']
  const wordCount = followingWords.findIndex(word => !isWord(word) || OBJECT_END_WORDS.has(word))
  return wordCount > 0 && wordCount <= MAX_OBJECT_WORD_COUNT ? words.slice(start, start + 1 + wordCount) : []
}

/** Returns what a duration times ("bake the crust", "simmer") from the `precedingText` in its sentence, or ''. */
export function getTimerLabel(precedingText) {
  const words = tokenize(precedingText.toLowerCase().replace(CONDITION_PATTERN, ',')).map(token => token.text)
  const verbIndex = words.findLastIndex(isTimedVerb)
  return verbIndex < 0 ? '' : [words[verbIndex], ...readObject(words, verbIndex + 1)].join(' ')
}
