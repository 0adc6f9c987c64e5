import { normalizeText } from '../normalizeText'
import { sortByKey } from './sortByKey'

/** Returns `{ title, ingredients }` for the user's own ingredients, the others in use and the rest, each from A to Z. */
export function groupIngredients(ingredients, isUsed) {
  const [createdIngredients, usedIngredients, otherIngredients] = [[], [], []]
  for (const ingredient of sortByKey(ingredients, ({ displayName }) => normalizeText(displayName))) {
    if (ingredient.isUserCreated) createdIngredients.push(ingredient)
    else if (isUsed(ingredient.id)) usedIngredients.push(ingredient)
    else otherIngredients.push(ingredient)
  }
  return [
    { title: 'Added by you', ingredients: createdIngredients },
    { title: 'In your recipes', ingredients: usedIngredients },
    { title: 'More ingredients', ingredients: otherIngredients },
  ]
}
