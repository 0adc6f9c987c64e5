import { normalizeText } from '../../domain/normalizeText'

// Text that a page or a site adds around a recipe. The patterns match normalized text.
const BUTTON_WORDS = `save|saved|print|pin|share|rate|email|home|search|profile|menu|jump|to|recipe|recipes|video|this|it|my|add|all
  |shopping|list|cart|basket|shop|now|get|ingredients|us|customary|metric|original|scale|units|[123]x|cook|mode|copy`
const CLUTTER_PATTERNS = [
  /^\W*(?:\S{0,6}:\/|www?\.)\S+\s*$|^\S+\.(?:com|org|net|co\.uk)\b\S*(?: \S*\/\S*)?$|\.(?:com|org)\/\S{8}/,
  /^(?:page ?)?\d+ ?(?:of|sur|von) ?\d+$|^page \d+$|^\d{1,2}\/\d{1,2}\/\d{2,4}\b|^\d{1,2}:\d\d(?: ?[ap]m)?$/,
  /\bcopyright\b|\ball rights reserved\b|^reprinted (?:from|with)\b|^© ?\d{4}/,
  /^\W*(?:advert(?:isement)?|sponsored|publicite|anzeige)\b|^ad$|^powered by\b|^related (?:pages|recipes|posts)/,
  /\b(?:add to (?:my |your )?(?:shopping|grocery) list|keep (?:your )?screen awake|screen from going dark)/,
  /^\W*(?:recipe )?(?:continue[ds] (?:overleaf|on|from|over|opposite)|continued\W*$|turn (?:over|the page)\W*$|p\.?t\.?o\W*$)/,
  /^[^=]{1,16}= ?\w[^=]*[;,] ?[^=]{1,16}=|^\d \w+ ?= ?\d/,
  /\d\)? (?:reviews?|ratings?|votes?|comments?)\b|^[★☆]|^(?:#\w+ ?){2,}$/,
  /^(?:author|course|cuisine|category|keywords?|level|difficulty|diet|show|episode|source|tags|photo|published|updated) ?(?::|$)/,
  /\brecipe (?:courtesy of|by)\b|^(?:adapted from|photograph(?:y|s|ed)? by)\b|^by \w+ \w+(?:$| published| \|)/,
  /\b(?:rate this recipe|did you make this recipe|tag us|follow us|scan the qr|subscribe (?:to|now|today))\b/,
  new RegExp(`^\\W*(?:(?:${BUTTON_WORDS.replace(/\s/g, '')})(?:\\W+|$))+$`),
]
const MAX_CLUTTER_LENGTH = 200

/** Returns whether `text` is an address, a credit, an advert, a button or a similar line that belongs to no recipe. */
export function isClutter(text) {
  if (text.length > MAX_CLUTTER_LENGTH) return false
  const normalizedText = normalizeText(text)
  return CLUTTER_PATTERNS.some(pattern => pattern.test(normalizedText))
}
