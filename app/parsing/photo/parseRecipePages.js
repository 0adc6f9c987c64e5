import { parseRecipeText } from '../text/parseRecipeText'

/** Returns the draft of the recipe on the recognized `pages`, or null when they hold none. */
export function parseRecipePages(pages) {
  return parseRecipeText(pages.flatMap(page => page.lines).join('\n'))
}
