import { createWordSet } from '../domain/createWordSet'
import { singularizeWord } from '../domain/inflection'
import { normalizeText } from '../domain/normalizeText'

const DESSERT_WORDS = createWordSet(`biscuit brownie cake cheesecake cobbler cookie crumble cupcake custard flapjack
  fudge meringue mousse pavlova pie pudding shortbread sorbet sponge tart tiramisu trifle`)
const BREAKFAST_WORDS = createWordSet('granola muesli oatmeal porridge waffle')
const DRINK_WORDS = createWordSet('latte lemonade margarita martini milkshake mojito punch sangria smoothie spritz tea')

const SWEET_PATTERN = /sugar|honey|syrup|chocolate/
const SAVOURY_PATTERN = /onion|garlic|leek|shallot|pepper\b|stock|broth/
// In "Pear cake with cream" the dish is the word before the accompaniment.
const ACCOMPANIMENT_PATTERN = / with .*| \(.*|,.*/

/** Returns the default category that the dish in an English `title` implies, or null. A fish pie is no dessert. */
export function suggestDishCategory(title, ingredientRows) {
  const dishName = normalizeText(title).replace(ACCOMPANIMENT_PATTERN, '').trim()
  const dishWord = singularizeWord(dishName.slice(dishName.lastIndexOf(' ') + 1))
  if (BREAKFAST_WORDS.has(dishWord)) return 'Breakfast'
  if (DRINK_WORDS.has(dishWord)) return 'Drink'
  if (!DESSERT_WORDS.has(dishWord)) return null

  const ingredientNames = normalizeText(ingredientRows.map(row => row.name).join())
  return SWEET_PATTERN.test(ingredientNames) && !SAVOURY_PATTERN.test(ingredientNames) ? 'Dessert' : null
}
