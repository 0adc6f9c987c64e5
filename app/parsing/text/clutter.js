import { normalizeText } from '../../domain/normalizeText'

const MAX_CLUTTER_LENGTH = 200

// Text that a page or a site adds around a recipe. The patterns match normalized text.
const CLUTTER_PATTERNS_BY_KIND = {
  address: /^\W*(?:\S{0,6}:\/|www?\.)\S+$|^(?:\d+ )?\S+\.(?:com|org|net|co\.uk)\b\S*(?: \S*\/\S*)?$/,
  printFooter: /^(?:page ?)?\d+ ?(?:of|sur|von) ?\d+$|^\d{1,2}\/\d{1,2}\/\d{2,4}\b|^\d{1,2}:\d\d(?: ?[ap]m)?$/,
  copyright: /\bcopyright\b|\ball rights reserved\b|^reprinted (?:from|with)\b|^© ?\d{4}/,
  advert:
    /^\W*(?:advert(?:isement)?|sponsored|publicite|anzeige)\b|^powered by\b|^(?:related|(?:see )?more)(?: \w+)? (?:pages|recipes|posts)/,
  control: /\b(?:add to (?:my |your )?(?:shopping|grocery) list|keep (?:your )?screen awake|screen from going dark)/,
  pageTurn: /^\W*(?:recipe )?(?:continue[ds] (?:overleaf|on (?:the |next |p)|from p)|(?:continued|pto)\W*$)/,
  unitLegend: /^[^=]{1,16}= ?\w[^=]*[;,] ?[^=]{1,16}=|^\d \w+ ?= ?\d/,
  consent: /\buses? cookies (?:to|and|on)\b/,
  rating: /\d\)? (?:reviews?|ratings?|votes?|comments?|likes|views)\b|^[★☆]|\bstar rating\b/,
  breadcrumbs: /^home ?[»›>/]/,
  mailHeader: /^(?:from|to|cc|sent|date|subject): .*(?:@|\d:\d\d)|^on .* wrote:$|^sent from my |^<media omitted>$/,
  hashtags: /^(?:#\w+ ?){2,}$/,
  appeal:
    /\b(?:rate this recipe|did you make this recipe|tag us|follow (?:us|me|for more)|tag a friend|let me know|link in (?:my )?bio|affiliate links|subscribe (?:to|now|today))\b|\b(?:follow|tag|mention) @/,
}

const BUTTON_WORDS = `save saved print pin share rate email home search profile menu jump to recipe recipes video this it
  my add all shopping list cart basket shop now get us customary metric original scale units mode copy ad skip content nutrition
  facts follow subscribe unsubscribe sign log in like comment posts back edit details card ingredients view browser`
const METADATA_LABELS = `author course cuisine category keyword keywords level difficulty diet show episode source tags
  from created photo photograph published updated`
const createAlternatives = words => `(?:${words.split(/\s+/).join('|')})`

// These could also be the wrapped end of a sentence.
const STANDALONE_PATTERNS_BY_KIND = {
  buttons: new RegExp(`^\\W*(?:${createAlternatives(BUTTON_WORDS)}(?:\\W+|$))+$`),
  scaling: /^(?:\S{1,3}x ?){1,4}$|^original recipe .* yields /,
  badges: /^(?:(?:easy|freezable|healthy|vegetarian|vegan|(?:gluten|dairy|egg|nut)[ -]free)\W*)+$/,
  metadata: new RegExp(`^${createAlternatives(METADATA_LABELS)} ?(?::|$)`),
  credit:
    /\brecipe (?:courtesy of|by)\b|^(?:(?:adapted|recipe) from|(?:photo|photographs?|photography|submitted|liked) by)\b|^by \w+ \w+(?:$| published| \|)/,
  reference: /^page \d+$|\.(?:com|org)\/\S{8}/,
}

const WRAPPED_LINE_PATTERNS = Object.values(CLUTTER_PATTERNS_BY_KIND)
const ALL_PATTERNS = [...WRAPPED_LINE_PATTERNS, ...Object.values(STANDALONE_PATTERNS_BY_KIND)]

/** Returns whether `text` belongs to no recipe. `isWrapped` says that it reads as the rest of the line before. */
export function isClutter(text, isWrapped) {
  if (text.length > MAX_CLUTTER_LENGTH) return false
  const normalizedText = normalizeText(text)
  return (isWrapped ? WRAPPED_LINE_PATTERNS : ALL_PATTERNS).some(pattern => pattern.test(normalizedText))
}
