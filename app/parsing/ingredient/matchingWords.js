// Descriptors are the words of a name that do not identify the food. All are lowercase, singular and accent-free.
import { createWordSet } from '../../domain/createWordSet'
import { DEGREE_WORDS, PREPARATION_WORDS } from './descriptorWords'

const SIZE_WORDS = createWordSet(`
  baby big giant jumbo large lg little md medium mini miniature plump size sized skinny slim sm small tiny
`)

const QUALITY_WORDS = createWordSet(`
  additional aged assorted basic best boneless bulk chunky coarse creamy crispy crunchy crusty cultivated favorite
  favourite firm fresh fruity good hearty homemade imported lean leftover light live mature meaty mild more natural
  optional organic overripe plain premium prepared pure quality raw real refrigerated regular reserved rich rindless
  ripe salted seedless skinless smooth soft stale strong tender unblanched unbleached unblemished uncured unflavored
  unflavoured unpacked unrefined unsalted unsifted unsmoked unsweetened unwaxed whole young
`)

const STATE_WORDS = createWordSet(`
  boiled boiling butterflied cold cooked cool fully hot iced julienne just lukewarm precooked prewashed rendered tepid
  uncooked unpeeled warm
`)

const NON_ENGLISH_WORDS = createWordSet(`
  bio biologische fein fijne fondu fraiche frais fresca fresco frisch frische frischer frisches gehackt gehackte
  gehackter gemahlen gemahlene gemahlener geraspte geriebener grand grande grattugiato grobes gros gross grosse
  grosser grote klein kleine kleiner moulu moyen petit petite picada picado rape rapee t45 t55 t65 verse
`)

/** These never prevent a match, and they are left out of a new name. */
export const NEUTRAL_WORDS = new Set([
  ...SIZE_WORDS,
  ...QUALITY_WORDS,
  ...STATE_WORDS,
  ...NON_ENGLISH_WORDS,
  ...PREPARATION_WORDS,
  ...DEGREE_WORDS,
])

/** Parts, cuts, origins and connecting words. They never prevent a match, and they stay in a new name. */
export const QUALIFIER_WORDS = createWordSet(`
  ball block bulb bunch chunk clove cube filet fillet flesh floret half head kernel piece rasher section segment
  shaving sheet slice spear sprig stalk stem stick strip wedge
  asian greek italian japanese spanish style
  a and but drizzle each few of several some the your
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
  '\\d+ (?:fat|lean)',
  'part skim',
  'free range',
  'pasture raised',
  '(?:store|shop) bought',
  'home made',
  'ready (?:made|rolled|to eat|to serve)',
  '(?:high|top) quality',
  '(?:sushi|sashimi|culinary) grade',
  '(?:at )?room temperature',
  'ice cold',
  'day old',
  'bone in',
  '(?:skin|shell) on',
  'with (?:their )?(?:tender |thin )?(?:stems|stalks)',
  'in (?:the|their) shells?',
  '(?:center|centre) cut',
  '(?:english|flanken) (?:cut|style)',
  'hard (?:boiled|cooked)',
  'of (?:your )?(?:choice|choosing)',
  'to taste',
  'as (?:needed|required)',
  'a gosto|al gusto|q b',
  '(?:em|en) cubos',
]

/** Neutral phrases whose words are not neutral alone: "low-fat milk" is milk, but "chicken fat" is not chicken. */
export const NEUTRAL_PHRASE_PATTERN = new RegExp(`\\b(?:${NEUTRAL_PHRASES.join('|')})\\b`, 'g')
