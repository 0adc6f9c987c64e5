import fc from 'fast-check'
import catalogue from '../../../app/data/ingredients.json'
import { toPlural } from '../../../app/domain/inflection'
import { createIngredientMatcher } from '../../../app/parsing/ingredient/createIngredientMatcher'
import { normalizeIngredientName } from '../../../app/parsing/ingredient/ingredientName'

const matchIngredient = createIngredientMatcher(catalogue)
const matchId = (name, note, unit) => matchIngredient(name, note, unit)?.id ?? null

const createUserIngredient = (name, aliases = null) => ({
  id: 'user-created',
  name,
  aliases,
  shoppingCategory: 'other',
  seasonMonths: [],
  parentId: null,
})

const nonBlankTextArbitrary = fc
  .string({ unit: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })) })
  .filter(text => text.trim())

describe('spelling', () => {
  test.each([
    ['letter case', 'LEEK', 'leek'],
    ['a plural', 'bay leaves', 'bay-leaf'],
    ['accents', 'jalapeños', 'jalapeno'],
    ['extra whitespace', '  olive \u00a0oil ', 'olive-oil'],
    ['hyphens', 'extra-virgin olive oil', 'olive-oil'],
    ['a split compound', 'lemon grass', 'lemongrass'],
    ['the position of an apostrophe', 'confectioner’s sugar', 'icing-sugar'],
    ['an ampersand', 'salt & pepper', 'salt-and-pepper'],
    ['parentheses', 'plum (Roma) tomatoes', 'plum-tomato'],
  ])('ignores %s', (_, name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test.each([
    ['eggplants', 'aubergine'],
    ['pommes de terre', 'potato'],
    ['Möhren', 'carrot'],
    ['azúcar', 'sugar'],
    ["olio d'oliva", 'olive-oil'],
    ['knoflook', 'garlic'],
    ['ovos', 'egg'],
  ])('knows the alias "%s"', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test('tells pepper from peppers', () => {
    expect([matchId('pepper'), matchId('peppers')]).toEqual(['black-pepper', 'bell-pepper'])
  })

  test.each([null, undefined, '', '  '])('returns null for the name %j', name => {
    expect(matchIngredient(name)).toBeNull()
  })
})

describe('descriptors', () => {
  test.each([
    ['large ripe tomatoes', 'tomato'],
    ['skinless, boneless chicken breast halves', 'chicken-breast'],
    ['low-sodium chicken broth', 'chicken-stock'],
    ['fresh basil leaves', 'basil'],
    ['70% dark chocolate', 'dark-chocolate'],
    ['garlic cloves', 'garlic'],
  ])('ignores the descriptors of "%s"', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test.each([
    ['cold unsalted butter', 'unsalted-butter'],
    ['lean minced beef', 'beef-mince'],
    ['crushed red pepper', 'chilli-flakes'],
    ['hot chocolate', 'hot-chocolate'],
    ['whole cloves', 'clove'],
  ])('prefers the entry that includes a descriptor of "%s"', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test('reads a descriptor from the note', () => {
    expect(matchId('pepper', 'deseeded and sliced')).toBe('bell-pepper')
  })

  test('reads a descriptor from the unit', () => {
    expect(matchId('cinnamon', null, 'stick')).toBe('cinnamon-stick')
  })
})

describe('different purchases', () => {
  test.each([
    ['peanut butter', 'peanut-butter'],
    ['coconut milk', 'coconut-milk'],
    ['garlic powder', 'garlic-powder'],
    ['red onions', 'red-onion'],
  ])('"%s" has its own entry', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test.each(['pistachio butter', 'chicken fat', 'chocolate milk', 'tomato soup', 'fig leaves', 'apples and pears'])(
    '"%s" does not match the food that it mentions',
    name => {
      expect(matchId(name)).toBeNull()
    },
  )
})

describe('preserved forms', () => {
  test.each([
    ['dried thyme', null, null, 'dried-thyme'],
    ['thyme', 'dried', null, 'dried-thyme'],
    ['frozen peas', null, null, 'frozen-pea'],
    ['peas', 'frozen, thawed', null, 'frozen-pea'],
    ['tomatoes', '400g tin, chopped', null, 'tinned-tomato'],
    ['tomatoes', '14 oz, diced', 'can', 'tinned-tomato'],
    ['peaches in light syrup', null, null, 'tinned-peach'],
    ['ginger', 'ground', null, 'ground-ginger'],
    ['coriander', 'finely ground', null, 'ground-coriander'],
    ['almonds', 'toasted and finely ground', null, 'almond'],
  ])('"%s" with note %j and unit %j is %s', (name, note, unit, expectedId) => {
    expect(matchId(name, note, unit)).toBe(expectedId)
  })

  test.each([
    ['dried chickpeas', 'chickpea'],
    ['frozen prawns', 'prawn'],
    ['dry white wine', 'white-wine'],
  ])('"%s" matches an entry that is sold in that form', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test.each(['dried', 'canned', 'frozen'])('a %s food never matches seasonal produce', form => {
    const isSeasonalProduce = ingredient =>
      ingredient?.seasonMonths.length > 0 && ['vegetables', 'fruit'].includes(ingredient.shoppingCategory)
    const matches = catalogue.flatMap(({ name }) => [matchIngredient(`${form} ${name}`), matchIngredient(name, form)])

    expect(matches.filter(isSeasonalProduce)).toEqual([])
  })

  test.each([
    'or 1 tsp dried',
    'fresh or frozen',
    'thawed if frozen',
    'washed and dried',
    'patted dry',
    'can substitute kale',
  ])('the note "%s" leaves the food fresh', note => {
    expect(matchId('spinach', note)).toBe('spinach')
  })
})

describe('alternatives and brands', () => {
  test.each([
    ['butter or margarine', 'butter'],
    ['kosher salt or coarse rock salt', 'kosher-salt'],
    ['chicken or vegetable stock', 'chicken-stock'],
    ['red or white wine vinegar', 'red-wine-vinegar'],
  ])('"%s" matches its first alternative', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId)
  })

  test('an alternative does not match without the noun that it shares', () => {
    expect(matchId('peach or apricot jam')).toBeNull()
  })

  test('ignores a brand with a trademark sign', () => {
    expect(matchId('Acme® tomato paste')).toBe('tomato-puree')
  })
})

describe('user-created ingredients', () => {
  test('matches an alias as the user typed it', () => {
    const ingredient = createUserIngredient('spice mix', ["Oma's Gewürz [no. 2]"])

    expect(createIngredientMatcher([ingredient])("oma's gewurz no 2")).toBe(ingredient)
  })

  test.each([
    'Large Yuzus',
    'pasty',
    'whoopie',
    'морковь',
    '豆腐',
    '🌶️',
    'C++ (.*)',
    'constructor',
    'fillets boneless',
  ])('an ingredient created from "%s" matches that name and its plural', name => {
    const ingredient = createUserIngredient(normalizeIngredientName(name))
    const matchWithUserIngredient = createIngredientMatcher([...catalogue, ingredient])

    expect([name, toPlural(name)].map(text => matchWithUserIngredient(text))).toEqual([ingredient, ingredient])
  })

  test('an ingredient created from a preserved form does not replace the fresh entry', () => {
    const ingredient = createUserIngredient(normalizeIngredientName('leeks', 'frozen'))
    const matchWithUserIngredient = createIngredientMatcher([ingredient, ...catalogue])

    expect(matchWithUserIngredient('leeks', 'frozen')).toBe(ingredient)
    expect(matchWithUserIngredient('leeks').id).toBe('leek')
  })

  test('an ingredient created from any row matches that row', () => {
    const noteArbitrary = fc.oneof(fc.string(), fc.constantFrom(null, 'frozen', 'dried, chopped'))

    fc.assert(
      fc.property(nonBlankTextArbitrary, noteArbitrary, (name, note) => {
        const ingredient = createUserIngredient(normalizeIngredientName(name, note))

        expect(createIngredientMatcher([ingredient])(name, note)).toBe(ingredient)
      }),
    )
  })

  test('an ingredient created from any English-like name matches its plural', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^([a-z]{1,6} )?[a-z]{2,6}(y|ie|o|oe|ch|che|ou|s|)$/), name => {
        const ingredient = createUserIngredient(normalizeIngredientName(name))

        expect(createIngredientMatcher([ingredient])(toPlural(name))).toBe(ingredient)
      }),
    )
  })
})

describe('normalizeIngredientName', () => {
  test.each([
    ['Large ripe Feijoas', 'feijoa'],
    ['free-range duck eggs', 'duck egg'],
    ['Dried Barberries (optional)', 'dried barberry'],
    ['Piment d’Espelette', "piment d'espelette"],
    ['Морковь', 'морковь'],
    ['Fresh', 'fresh'],
  ])('turns "%s" into "%s"', (name, expectedName) => {
    expect(normalizeIngredientName(name)).toBe(expectedName)
  })

  test('adds the form that the unit states', () => {
    expect(normalizeIngredientName('lychees', 'drained', 'can')).toBe('canned lychee')
  })

  test.each(['???', "'"])('adds no form to %j, which has no food word', name => {
    expect(normalizeIngredientName(name, 'frozen')).toBe(name)
  })

  test('never returns a blank name for non-blank text', () => {
    fc.assert(
      fc.property(nonBlankTextArbitrary, name => {
        expect(normalizeIngredientName(name).trim()).not.toBe('')
      }),
    )
  })
})

test.each([
  ['parsley leaves with tender stems', 'parsley'],
  ['split chicken breasts', 'chicken-breast'],
  ['English-cut beef short ribs', 'short-rib'],
])('ignores the cut in %j', (name, expectedId) => {
  expect(matchId(name)).toBe(expectedId)
})
