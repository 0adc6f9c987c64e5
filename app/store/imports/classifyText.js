import { MAX_PASTED_TEXT_LENGTH } from '../../domain/limits'
import { findLink } from '../../domain/links'
import { parseRecipeText } from '../../parsing'

const MIN_COMPLETE_INGREDIENT_COUNT = 2

export const TEXT_ERROR_MESSAGES = {
  'too-long': `That text is too long. Pipkin reads up to ${MAX_PASTED_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
  'no-recipe': 'No recipe found in this text. Add its ingredients or steps, or enter it manually.',
}

export const isTextTooLong = text => text.length > MAX_PASTED_TEXT_LENGTH

const isCompleteRecipe = draft => draft?.ingredients.length >= MIN_COMPLETE_INGREDIENT_COUNT && draft.steps.length > 0

/**
 * Decides what pasted or shared `text` is: `{ draft, link }` for a recipe, `{ link }` for a page to fetch, or
 * `{ errorCode }`, a key of TEXT_ERROR_MESSAGES. A complete recipe wins over its link, because it needs no request and
 * the link often leads to a video or a post. A link wins over an excerpt.
 */
export function classifyText(text) {
  if (isTextTooLong(text)) return { errorCode: 'too-long' }

  const link = findLink(text)
  const draft = parseRecipeText(text)
  if (link && !isCompleteRecipe(draft)) return { link }
  return draft ? { draft, link } : { errorCode: 'no-recipe' }
}
