import { createDraft } from '../createDraft'
import { assembleIngredients } from './assembleIngredients'
import { assembleSteps } from './assembleSteps'
import { classifyLines } from './classifyLines'
import { createLines } from './createLines'
import { readFacts } from './factLines'
import { findDescription } from './findDescription'
import { findTitle } from './findTitle'
import { hasRole, isMeasured, startsInstruction } from './linePredicates'
import { markSections } from './markSections'
import { selectLines } from './selectLines'
import { splitInlineHeaders } from './splitInlineHeaders'
import { splitRecipes } from './splitRecipes'

const MIN_INGREDIENT_COUNT = 2
const MIN_INSTRUCTION_COUNT = 2

const filterByRole = (lines, role) => lines.filter(line => line.role === role)

/** Prose and receipts also mention foods and numbers, so a recipe needs a header or several unmistakable lines. */
function isRecipe(lines) {
  const ingredientLines = filterByRole(lines, 'ingredient')
  const stepLines = filterByRole(lines, 'step')
  const amountCount = ingredientLines.filter(isMeasured).length
  const instructionLines = stepLines.filter(startsInstruction)
  const mentionsFood = lines.some(line => line.hasFood)
  return (
    ingredientLines.some(line => line.section === 'ingredients') ||
    amountCount >= MIN_INGREDIENT_COUNT ||
    (ingredientLines.length > 0 && instructionLines.length > 0 && amountCount + instructionLines.length > 1) ||
    (mentionsFood && stepLines.some(line => line.section === 'steps')) ||
    instructionLines.filter(line => line.hasFood).length >= Math.max(MIN_INSTRUCTION_COUNT, stepLines.length / 5)
  )
}

const isComplete = lines => filterByRole(lines, 'ingredient').some(isMeasured) && hasRole(lines, 'step')

/**
 * Returns the draft of the first complete recipe in `sourceLines` (see createLines.js), or null.
 * `readIngredient({ text, sourceText, isTableRow })` returns the amount, name, note and `warningCode` of a row.
 */
export function parseRecipeLines(sourceLines, readIngredient) {
  const classifiedLines = classifyLines(markSections(createLines(splitInlineHeaders(sourceLines))))
  const recipes = splitRecipes(classifiedLines).map(selectLines).filter(isRecipe)
  const lines = recipes.find(isComplete) ?? recipes.find(recipe => hasRole(recipe, 'ingredient')) ?? recipes[0]
  if (!lines) return null

  const ingredients = assembleIngredients(filterByRole(lines, 'ingredient'))
  const steps = assembleSteps(filterByRole(lines, 'step'))
  if (ingredients.length === 0 && steps.length === 0) return null

  const title = findTitle(lines)
  return createDraft({
    title: title?.text,
    description: findDescription(lines, title?.lines ?? []),
    ...readFacts(lines),
    hasAdditionalRecipe: recipes.some(recipe => recipe !== lines && hasRole(recipe, 'ingredient')),
    ingredients: ingredients.map(row => ({ ...row, ...readIngredient(row) })),
    steps,
  })
}
