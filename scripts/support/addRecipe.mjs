import { pressButton } from './previewActions.mjs'

/** Saves the first recipe of an empty library, with one ingredient, and returns to Home. */
export async function addRecipe(page, title, ingredientName) {
  await pressButton(page, 'Manual')
  await page.getByLabel('Title').fill(title)
  await page.getByLabel('Ingredient 1 name').fill(ingredientName)
  await pressButton(page, 'Save recipe')
  await pressButton(page, 'Back')
}
