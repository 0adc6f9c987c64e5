import { parseRecipeHtml } from '../../../app/parsing/web/parseRecipeHtml'

export const PAGE_URL = 'https://recipes.example/soups/leek'

export const RECIPE_NODE = {
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeYield: 4,
  totalTime: 'PT30M',
  recipeIngredient: ['2 leeks', '1 l stock'],
  recipeInstructions: ['Soften the leeks.', 'Add the stock.'],
}

export const renderScript = json =>
  `<script type="application/ld+json">${typeof json === 'string' ? json : JSON.stringify(json)}</script>`

export const renderList = (items, tagName = 'ul') =>
  `<${tagName}>${items.map(item => `<li>${item}</li>`).join('')}</${tagName}>`

export const parsePage = html => parseRecipeHtml(html, PAGE_URL)

/** Parses a page whose JSON-LD is RECIPE_NODE with `properties` replaced, followed by `body`. */
export const parseRecipeNode = (properties, body = '') =>
  parsePage(renderScript({ ...RECIPE_NODE, ...properties }) + body)

export const getIngredientLines = draft => draft.ingredients.map(row => row.sourceText)
export const getStepTexts = draft => draft.steps.map(step => step.text)
