// Descriptors are the words of a name that do not identify the food. All are lowercase, singular and accent-free.
const toWordSet = text => new Set(text.trim().split(/\s+/))

/** Size, quality, temperature and preparation. They never prevent a match and are left out of a new name. */
export const NEUTRAL_WORDS = toWordSet(`
  baby big extra giant jumbo large little medium mini petite size sized small thick thin tiny
  additional best fresh freshly good homemade natural optional organic plain premium prepared pure quality raw real
  regular ripe overripe firm soft unbleached unflavored unflavoured unwaxed young mature mild lean light fine coarse
  boneless skinless seedless salted unsalted unsweetened whole stale crusty
  boiling chilled cold cool hot iced lukewarm tepid warm warmed
  beaten blanched boiled boned chopped cleaned cooked cored cracked crumbled crushed cubed deseeded deveined diced
  drained grated halved hulled julienned mashed melted minced packed peeled pitted quartered rinsed scrubbed seeded
  shaved shelled shredded shucked sifted skinned sliced snipped softened squeezed stemmed stoned thawed toasted torn
  trimmed uncooked unpeeled washed
  coarsely finely firmly lightly loosely roughly thickly thinly very well
  frais fraiche frisch frische frischer frisches fresco fresca verse gross grosse grosser klein kleine kleiner grote
  gros grande petit gehackt gehackte gemahlen gemahlener moulu
`)

/** The part or cut that is used, and connecting words. They never prevent a match. */
export const PART_WORDS = toWordSet(`
  bulb bunch chunk clove cube fillet filet floret half head kernel piece rasher segment sheet slice spear sprig stalk
  stem stick strip wedge
  a and of some the
`)

/**
 * Forms that are a different purchase, each with the shopping categories whose entries it cannot describe:
 * "dried chickpeas" are chickpeas, but "dried thyme" is not thyme and "fig leaves" are not figs.
 */
export const EXCLUDED_CATEGORIES_BY_FORM = new Map([
  ['dried', ['vegetables', 'fruit', 'dairy', 'meat', 'fish', 'frozen']],
  ['canned', ['vegetables', 'fruit', 'dairy', 'meat', 'fish', 'frozen', 'spices']],
  ['frozen', ['vegetables', 'fruit', 'dairy', 'dry goods', 'spices', 'drinks']],
  ['ground', ['vegetables', 'fruit', 'meat', 'fish']],
  ['roasted', ['fruit', 'meat']],
  ['leaf', ['fruit']],
])

export const FORM_SYNONYMS = new Map([
  ['dry', 'dried'],
  ['tinned', 'canned'],
  ['jarred', 'canned'],
  ['can', 'canned'],
  ['tin', 'canned'],
  ['jar', 'canned'],
])

/** Neutral phrases whose words are not neutral alone: "low-fat milk" is milk, but "chicken fat" is not chicken. */
export const NEUTRAL_PHRASE_PATTERN = new RegExp(
  `\\b(?:${[
    '(?:low|lower|reduced|full|half|non|no|less) ?(?:fat|sodium|salt)(?: added)?',
    'fat free',
    'free range',
    '(?:store|shop) bought',
    'home made',
    'ready (?:made|rolled|to eat)',
    '(?:high|top) quality',
    '(?:at )?room temperature',
    'ice cold',
    'day old',
    'bone in',
    '(?:skin|shell) on',
    'hard (?:boiled|cooked)',
    'part skim',
    'to taste',
  ].join('|')})\\b`,
  'g',
)
