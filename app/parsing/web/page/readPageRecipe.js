import { readPageFacts } from './pageFacts'
import { findIngredientList } from './pageIngredients'
import { readPageLines } from './pageLines'
import { readPageMetadata } from './pageMetadata'
import { findStepLines } from './pageSteps'
import { splitSections } from './sections'

/** Returns the recipe fields that the visible text and the metadata of `document` give, which can be few or none. */
export function readPageRecipe(document) {
  const lines = readPageLines(document)
  const sections = splitSections(lines)
  const ingredientList = findIngredientList(sections)
  return {
    ...readPageMetadata(document, lines),
    ...(ingredientList && readPageFacts(lines, ingredientList)),
    ingredientLines: ingredientList?.textLines ?? [],
    stepLines: findStepLines(sections, ingredientList),
  }
}
