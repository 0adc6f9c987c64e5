import { readPageFacts, readPageNutrition } from './pageFacts'
import { findLabelledList, findUnlabelledList } from './pageIngredients'
import { readPageLines } from './pageLines'
import { readPageMetadata } from './pageMetadata'
import { findStepLines } from './pageSteps'
import { splitSections } from './sections'

/**
 * Returns the recipe fields that the visible text and the metadata of `document` give, which can be few or none.
 * `hasLabelledIngredients` is true when a header or a class name identifies `ingredientLines`.
 */
export function readPageRecipe(document) {
  const lines = readPageLines(document)
  const sections = splitSections(lines)
  const labelledList = findLabelledList(sections)
  const ingredientList = labelledList ?? findUnlabelledList(sections)
  return {
    ...readPageMetadata(document, lines),
    ...(ingredientList && readPageFacts(lines, ingredientList.rows)),
    nutrition: readPageNutrition(sections),
    hasLabelledIngredients: labelledList !== null,
    ingredientLines: ingredientList?.textLines ?? [],
    stepLines: findStepLines(sections, ingredientList),
  }
}
