import { ILLUSTRATIONS } from '../../app/data/illustrations'
import catalogue from '../../app/data/ingredients.json'
import { toPlural, toSingular } from '../../app/domain/inflection'
import { normalizeText } from '../../app/domain/normalizeText'
import { SHOPPING_CATEGORIES } from '../../app/domain/shoppingCategories'
import { createIngredientMatcher } from '../../app/parsing/ingredient/createIngredientMatcher'

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
const ingredientsById = new Map(catalogue.map(ingredient => [ingredient.id, ingredient]))

const findIds = predicate => catalogue.filter(predicate).map(ingredient => ingredient.id)
const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index)
const getNames = ingredient => [ingredient.name, ...ingredient.aliases]

describe('identity', () => {
  test('the catalogue has at least the 300 entries of the specification', () => {
    expect(catalogue.length).toBeGreaterThanOrEqual(300)
  })

  test('ids are unique', () => {
    expect(findDuplicates(catalogue.map(ingredient => ingredient.id))).toEqual([])
  })

  test('ids are kebab-case', () => {
    expect(findIds(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([])
  })

  test('names and aliases are unique', () => {
    expect(findDuplicates(catalogue.flatMap(getNames))).toEqual([])
  })

  test('names and aliases are lowercase and accent-free', () => {
    expect(catalogue.flatMap(getNames).filter(name => name !== normalizeText(name))).toEqual([])
  })

  test('names are singular', () => {
    expect(findIds(({ name }) => name !== toSingular(name))).toEqual([])
  })

  test('display names start with a capital letter or a digit', () => {
    expect(findIds(({ displayName }) => !/^[A-Z0-9]/.test(displayName))).toEqual([])
  })

  test('every name, alias, display name and plural matches its own entry', () => {
    const matchIngredient = createIngredientMatcher(catalogue)
    const getMismatchedNames = ingredient =>
      [...getNames(ingredient), ingredient.displayName, toPlural(ingredient.name)].filter(
        name => matchIngredient(name) !== ingredient,
      )

    expect(catalogue.flatMap(getMismatchedNames)).toEqual([])
  })
})

describe('attributes', () => {
  test('shopping categories are known', () => {
    expect(findIds(({ shoppingCategory }) => !SHOPPING_CATEGORIES.includes(shoppingCategory))).toEqual([])
  })

  test('illustrations are bundled', () => {
    expect(findIds(({ illustrationId }) => illustrationId && !(illustrationId in ILLUSTRATIONS))).toEqual([])
  })

  test('cup weights are between 20 and 350 grams', () => {
    expect(findIds(({ gramsPerCup }) => gramsPerCup < 20 || gramsPerCup > 350)).toEqual([])
  })

  test('drinks and oils have no cup weight', () => {
    const isLiquid = ({ shoppingCategory, parentId }) => shoppingCategory === 'drinks' || parentId === 'oil'

    expect(findIds(ingredient => isLiquid(ingredient) && ingredient.gramsPerCup)).toEqual([])
  })
})

describe('parents', () => {
  test('a parent precedes its varieties, which rules out cycles', () => {
    const isParentMisplaced = ({ parentId }, index) =>
      parentId && !catalogue.slice(0, index).includes(ingredientsById.get(parentId))

    expect(findIds(isParentMisplaced)).toEqual([])
  })

  test.each(['oil', 'salt'])('every kind of %s is a direct variety of it', id => {
    expect(findIds(({ name, parentId }) => name.endsWith(` ${id}`) && parentId !== id)).toEqual([])
  })

  test('white pepper is a variety of black pepper', () => {
    expect(ingredientsById.get('white-pepper').parentId).toBe('black-pepper')
  })
})

describe('seasons', () => {
  test('months are ascending, distinct and between 1 and 12', () => {
    const hasInvalidMonths = ({ seasonMonths }) =>
      seasonMonths.join() !== MONTHS.filter(month => seasonMonths.includes(month)).join()

    expect(findIds(hasInvalidMonths)).toEqual([])
  })

  test('a season is one uninterrupted part of the year', () => {
    const countLastMonths = months => months.filter(month => !months.includes((month % 12) + 1)).length

    expect(findIds(({ seasonMonths }) => seasonMonths.length > 0 && countLastMonths(seasonMonths) !== 1)).toEqual([])
  })

  test('only fresh food has a season', () => {
    const freshCategories = ['vegetables', 'fruit', 'meat', 'fish']
    const isPreserved = ({ shoppingCategory }) => !freshCategories.includes(shoppingCategory)

    expect(findIds(ingredient => isPreserved(ingredient) && ingredient.seasonMonths.length > 0)).toEqual([])
  })

  test.each(['onion', 'garlic', 'potato', 'carrot', 'lemon'])('the stored staple %s is all-year', id => {
    expect(ingredientsById.get(id).seasonMonths).toEqual([])
  })
})
