import { singularizeWord, toPlural } from './inflection'
import { normalizeText } from './normalizeText'

const ILLUSTRATION_IDS_BY_SHOPPING_CATEGORY = {
  vegetables: 'carrot',
  fruit: 'shiny-apple',
  dairy: 'cheese-wedge',
  meat: 'steak',
  fish: 'salmon',
  bakery: 'bread',
  'dry goods': 'flour',
  spices: 'salt-shaker',
  frozen: 'snowflake-2',
  drinks: 'wine-bottle',
  other: 'basket',
}

const ILLUSTRATION_IDS_BY_DISH_WORD = new Map([
  ['starter', 'hot-meal'],
  ['dessert', 'cake-slice'],
  ['cake', 'cake-slice'],
  ['baking', 'cupcake'],
  ['cookie', 'cookie'],
  ['biscuit', 'cookie'],
  ['pie', 'pie-slice'],
  ['tart', 'pie-slice'],
  ['pizza', 'full-pizza'],
  ['bread', 'bread'],
  ['flatbread', 'bread'],
  ['focaccia', 'bread'],
  ['loaf', 'bread'],
  ['side', 'bowl-of-rice'],
  ['salad', 'cabbage'],
  ['breakfast', 'fried-eggs'],
  ['drink', 'martini'],
  ['cocktail', 'martini'],
])
const DEFAULT_ILLUSTRATION_ID = 'cooking-pot'

const ACCENT_COUNT = 2
const DEFAULT_ACCENT_IDS = ['herbs-bundle', 'wheat', DEFAULT_ILLUSTRATION_ID]

// Most recipes contain these foods, so they are the main drawing only when the title names them.
const STAPLE_ILLUSTRATION_IDS = new Set(['butter', 'flour', 'garlic', 'herbs-bundle', 'milk-carton', 'fried-eggs'])
const SEASONING_ILLUSTRATION_IDS = new Set(['lemon', 'cut-lemon', 'chili-pepper'])

const isMeatOrFish = ({ name, shoppingCategory }) =>
  (shoppingCategory === 'meat' || shoppingCategory === 'fish') && !name.endsWith(' fat')

const isDrinkOrSeasoning = ({ illustrationId, shoppingCategory }) =>
  shoppingCategory === 'drinks' || SEASONING_ILLUSTRATION_IDS.has(illustrationId)

export const getShoppingCategoryIllustrationId = shoppingCategory =>
  ILLUSTRATION_IDS_BY_SHOPPING_CATEGORY[shoppingCategory]

export const getIngredientIllustrationId = ingredient =>
  ingredient.illustrationId ?? getShoppingCategoryIllustrationId(ingredient.shoppingCategory)

const getWords = text => normalizeText(text).split(/[^a-z]+/)

/** A title can say "chicken" for chicken thighs (the parent) and "bean" for kidney beans (the last word). */
function getTitleNames({ name, aliases, parentId }) {
  const parentNames = parentId ? [parentId.replaceAll('-', ' ')] : []
  return [
    ...[name, name.split(' ').pop(), ...parentNames].flatMap(englishName => [englishName, toPlural(englishName)]),
    ...(aliases ?? []).flatMap(alias => [alias, `${alias}s`]),
  ]
}

function findTitleIngredient(title, illustratedIngredients) {
  const titleText = ` ${getWords(title).join(' ')} `
  let firstIngredient = null
  let firstIndex = Infinity
  for (const ingredient of illustratedIngredients) {
    for (const name of getTitleNames(ingredient)) {
      const index = titleText.indexOf(` ${name} `)
      if (index !== -1 && index < firstIndex) {
        firstIngredient = ingredient
        firstIndex = index
      }
    }
  }
  return firstIngredient
}

function getDistinctiveness(ingredient) {
  if (STAPLE_ILLUSTRATION_IDS.has(ingredient.illustrationId) || isDrinkOrSeasoning(ingredient)) return 0
  if (isMeatOrFish(ingredient)) return 3
  return ingredient.seasonMonths.length > 0 ? 2 : 1
}

/** Returns the drawing for the first kind of dish that the title names, otherwise for the category. */
function getDishIllustrationId(title, categoryName) {
  const dishWord = getWords(`${title} ${categoryName ?? ''}`)
    .map(singularizeWord)
    .find(word => ILLUSTRATION_IDS_BY_DISH_WORD.has(word))
  return ILLUSTRATION_IDS_BY_DISH_WORD.get(dishWord) ?? DEFAULT_ILLUSTRATION_ID
}

/**
 * Returns the illustration ids of a recipe without a photo: `mainId`, and two `accentIds` that differ from it and from
 * each other. `ingredients` are Ingredient objects in recipe order.
 */
export function getRecipeCover({ title, categoryName, ingredients }) {
  const rankedIngredients = ingredients
    .filter(ingredient => ingredient.illustrationId || isMeatOrFish(ingredient))
    .sort((first, second) => getDistinctiveness(second) - getDistinctiveness(first))

  const foods = rankedIngredients.filter(ingredient => !isDrinkOrSeasoning(ingredient))
  const mainIngredient =
    findTitleIngredient(title, foods) ??
    findTitleIngredient(title, rankedIngredients) ??
    rankedIngredients.find(ingredient => getDistinctiveness(ingredient) > 0)
  const mainId = mainIngredient
    ? getIngredientIllustrationId(mainIngredient)
    : getDishIllustrationId(title, categoryName)

  const accentIds = new Set([...rankedIngredients.map(getIngredientIllustrationId), ...DEFAULT_ACCENT_IDS])
  accentIds.delete(mainId)
  return { mainId, accentIds: [...accentIds].slice(0, ACCENT_COUNT) }
}
