import { createDraft } from '../createDraft'
import { parseRecipeFacts } from '../facts/recipeFacts'
import { getHeaderKind } from './headers'
import { parseIngredientList } from './parseIngredientList'
import { parseStepList } from './parseStepList'

/** Returns the draft of the recipe in `text`, or null when it holds none. */
export function parseRecipeText(text) {
  const sections = { introduction: [], ingredients: [], steps: [], nutrition: [], notes: [] }
  let sectionKind = 'introduction'
  for (const line of text.split(/\r\n?|\n/).filter(line => line.trim())) {
    const headerKind = getHeaderKind(line)
    if (headerKind) sectionKind = headerKind
    else sections[sectionKind].push(line.trim())
  }
  if (sections.ingredients.length === 0 && sections.steps.length === 0) return null

  const [title = '', ...introductionLines] = sections.introduction
  const { remainingText, ...facts } = parseRecipeFacts(introductionLines.join(' '))
  return createDraft({
    title,
    ...facts,
    ingredients: parseIngredientList(sections.ingredients),
    steps: parseStepList(sections.steps),
  })
}
