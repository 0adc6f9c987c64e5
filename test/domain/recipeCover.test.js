import fc from 'fast-check'
import { ILLUSTRATIONS } from '../../app/data/illustrations'
import catalogue from '../../app/data/ingredients.json'
import {
  getIngredientIllustrationId,
  getRecipeCover,
  getShoppingCategoryIllustrationId,
} from '../../app/domain/recipeCover'
import { SHOPPING_CATEGORIES } from '../../app/domain/shoppingCategories'

const CATEGORY_NAMES = ['Starter', 'Main', 'Dessert', 'Side', 'Breakfast', 'Drink', 'Baking', 'Bread', 'Salads']

const getIngredient = id => catalogue.find(ingredient => ingredient.id === id)

const getCover = (title, ingredientIds, categoryName = 'Main') =>
  getRecipeCover({ title, categoryName, ingredients: ingredientIds.map(getIngredient) })

describe('ingredient illustrations', () => {
  test('an ingredient uses its own drawing', () => {
    expect(getIngredientIllustrationId(getIngredient('leek'))).toBe('leek')
  })

  test("an ingredient without a drawing uses its shopping category's", () => {
    expect(getIngredientIllustrationId({ illustrationId: null, shoppingCategory: 'dairy' })).toBe('cheese-wedge')
  })

  test.each(SHOPPING_CATEGORIES)('the shopping category "%s" has a drawing', shoppingCategory => {
    expect(Object.keys(ILLUSTRATIONS)).toContain(getShoppingCategoryIllustrationId(shoppingCategory))
  })
})

describe('the main drawing', () => {
  test('is the first ingredient that the title names', () => {
    expect(getCover('Leek and salmon tart', ['salmon', 'leek']).mainId).toBe('leek')
  })

  test('skips a named ingredient without a drawing', () => {
    expect(getCover('Onion and potato bake', ['onion', 'bacon', 'potato']).mainId).toBe('potato')
  })

  test.each([
    ['a plural', 'Roast PEARS', 'pear', 'pear'],
    ['an alias', 'Eggplant bake', 'aubergine', 'aubergine'],
    ['an accented alias', 'Gratin de pêches', 'peach', 'peach'],
    ['the parent', 'Lemon tart', 'lemon-juice', 'lemon'],
    ['the last word of the name', 'Stuffed peppers', 'red-pepper', 'bell-pepper'],
  ])('is found in the title through %s', (_, title, ingredientId, expectedId) => {
    expect(getCover(title, ['bacon', ingredientId]).mainId).toBe(expectedId)
  })

  test('is not found inside a longer word of the title', () => {
    expect(getCover('Pearl barley stew', ['pear', 'lamb']).mainId).toBe('meat')
  })

  test('is meat or fish before produce when the title names no ingredient', () => {
    expect(getCover('Sunday stew', ['leek', 'stewing-beef']).mainId).toBe('steak')
  })

  test('is seasonal produce before all-year produce when the title names no ingredient', () => {
    expect(getCover('Ratatouille', ['garlic', 'carrot', 'aubergine', 'tomato']).mainId).toBe('aubergine')
  })

  test.each(['red-wine', 'lemon-juice', 'chilli', 'duck-fat'])('is not %s when the title does not name it', id => {
    expect(getCover('Cashew ricotta', ['cashew', id]).mainId).toBe('cooking-pot')
  })

  test('is the food when the title names a drink before it', () => {
    expect(getCover('Red wine braised short ribs', ['red-wine', 'short-rib']).mainId).toBe('steak')
  })

  test("is the shopping category's for meat without a drawing", () => {
    expect(getCover('Sunday stew', ['leek', 'kidney']).mainId).toBe('steak')
  })

  test("is the category's when the recipe has only staples", () => {
    expect(getCover('Victoria sponge', ['butter', 'flour', 'egg'], 'Desserts').mainId).toBe('cake-slice')
  })

  test.each(['Grandma', 'constructor', null])('is the cooking pot for no ingredients in category %j', categoryName => {
    expect(getCover('Untitled', [], categoryName).mainId).toBe('cooking-pot')
  })
})

describe('the accents', () => {
  test('are the two most distinctive other ingredients', () => {
    const { accentIds } = getCover('Leek tart', ['flour', 'leek', 'cheddar', 'bacon'])

    expect(accentIds).toEqual(['bacon', 'cheese-wedge'])
  })

  test('complete three different bundled drawings for any recipe', () => {
    const recipeArbitrary = fc.record({
      title: fc.string({ unit: 'grapheme' }),
      categoryName: fc.constantFrom(...CATEGORY_NAMES),
      ingredients: fc.array(fc.constantFrom(...catalogue), { maxLength: 5 }),
    })

    fc.assert(
      fc.property(recipeArbitrary, recipe => {
        const { mainId, accentIds } = getRecipeCover(recipe)

        expect(accentIds).toHaveLength(2)
        expect(new Set([mainId, ...accentIds].filter(id => id in ILLUSTRATIONS)).size).toBe(3)
      }),
    )
  })
})

test('uses the kind of dish in the title when no ingredient is distinctive', () => {
  expect(getRecipeCover({ title: 'Overnight focaccia', categoryName: 'Side', ingredients: [] }).mainId).toBe('bread')
})
