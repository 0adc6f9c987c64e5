// Descriptors are the words of a name that do not identify the food. All are lowercase, singular and accent-free.
import { createWordSet } from '../../domain/createWordSet'

/** Size, quality, temperature and preparation. They never prevent a match and are left out of a new name. */
export const NEUTRAL_WORDS = createWordSet(`
  baby big extra giant jumbo large lg little md medium mini miniature size sized slim sm small thick thin tiny
  additional assorted basic best favorite favourite fresh freshly good homemade imported leftover live more natural
  optional organic plain premium prepared pure quality real refrigerated regular reserved
  boneless coarse crusty fine firm lean light mature meaty mild overripe raw rindless ripe salted seedless skinless
  soft stale tender unblanched unbleached unflavored unflavoured unrefined unsalted unsifted unsweetened unwaxed whole
  young
  boiling chilled cold cool cooled hot iced lukewarm tepid warm warmed
  beaten blanched boiled boned butterflied chopped cleaned cooked cored cracked crumbled crushed cubed deseeded
  deveined diced drained grated halved hulled julienned mashed melted minced packed peeled pitted precooked prewashed
  quartered rinsed scrubbed seeded shaved shelled shredded shucked sifted skinned sliced snipped softened squeezed
  stemmed stoned thawed toasted torn trimmed uncooked unpeeled washed
  coarsely finely firmly fully lightly loosely roughly thickly thinly very well
  frais fraiche grand grande gros grosse moulu petit petite
  frisch frische frischer frisches gehackt gehackte gemahlen gemahlene gemahlener gross grosser klein kleine kleiner
  fresca fresco grote verse
`)

/** Parts, cuts, origins and connecting words. They never prevent a match, and they stay in a new name. */
export const QUALIFIER_WORDS = createWordSet(`
  block bulb bunch chunk clove cube filet fillet flesh floret half head kernel piece rasher section segment
  shaving sheet slice spear sprig stalk stem stick strip wedge
  asian greek italian japanese spanish style
  a and drizzle few of several some the your
`)

/**
 * Forms that are a different purchase, each with the shopping categories whose entries it cannot describe:
 * "dried chickpeas" are chickpeas, but "dried thyme" is not thyme and "fig leaves" are not figs.
 */
export const EXCLUDED_CATEGORIES_BY_FORM = new Map([
  ['dried', ['vegetables', 'fruit', 'dairy', 'meat', 'fish', 'frozen']],
  ['canned', ['vegetables', 'fruit', 'meat', 'fish', 'frozen', 'spices']],
  ['frozen', ['vegetables', 'fruit', 'dry goods', 'spices']],
  ['ground', ['vegetables', 'fruit', 'meat', 'fish']],
  ['roasted', ['fruit', 'meat']],
  ['leaf', ['fruit']],
])

export const FORM_SYNONYMS = new Map([
  ['dry', 'dried'],
  ['bottled', 'canned'],
  ['can', 'canned'],
  ['jar', 'canned'],
  ['jarred', 'canned'],
  ['tin', 'canned'],
  ['tinned', 'canned'],
])

/** What a unit says about the ingredient: "1 can tomatoes", "1 stick cinnamon". */
export const DESCRIPTORS_BY_UNIT = new Map([
  ['can', 'canned'],
  ['jar', 'canned'],
  ['cube', 'cube'],
  ['fillet', 'fillet'],
  ['sprig', 'sprig'],
  ['stick', 'stick'],
])

const NEUTRAL_PHRASES = [
  '(?:low|lower|reduced|full|half|non|no|less) ?(?:fat|sodium|salt|calorie)(?: added)?',
  '(?:fat|salt) free',
  'part skim',
  'free range',
  '(?:store|shop) bought',
  'home made',
  'ready (?:made|rolled|to eat|to serve)',
  '(?:high|top) quality',
  'cold pressed',
  '(?:at )?room temperature',
  'ice cold',
  'day old',
  'bone in',
  '(?:skin|shell) on',
  'in (?:the|their) shells?',
  '(?:center|centre|thick|thin) cut',
  'hard (?:boiled|cooked)',
  'of (?:your )?choice',
  'to taste',
]

/** Neutral phrases whose words are not neutral alone: "low-fat milk" is milk, but "chicken fat" is not chicken. */
export const NEUTRAL_PHRASE_PATTERN = new RegExp(`\\b(?:${NEUTRAL_PHRASES.join('|')})\\b`, 'g')
