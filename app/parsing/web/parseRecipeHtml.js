import { parseDocument } from 'htmlparser2'
import { resolveLink } from '../../domain/links'
import { createDraft } from '../createDraft'
import { parseIngredientList } from '../text/parseIngredientList'
import { parseStepList } from '../text/parseStepList'
import { readPageRecipe } from './page/readPageRecipe'
import { readJsonLdScripts, sliceJsonLdScripts } from './schema/jsonLdScripts'
import { readMicrodata } from './schema/microdata'
import { readSchemaRecipe } from './schema/schemaRecipe'

const IMAGE_REFERENCE_PATTERN = /^(?:https?:)?\/|\.(?:jpe?g|png|webp|gif|avif)(?:\?|$)/i

const hasContent = recipe => Boolean(recipe) && recipe.ingredientLines.length + recipe.stepLines.length > 0
const hasTime = recipe => Boolean(recipe.prepMin || recipe.cookMin || recipe.totalMin)
// A single ingredient is usually a whole list in one string.
const hasIngredientList = recipe => recipe.ingredientLines.length > 1

const isComplete = recipe =>
  Boolean(recipe?.title && recipe.servings) &&
  hasTime(recipe) &&
  hasIngredientList(recipe) &&
  recipe.stepLines.length > 0

/** Returns `recipe` with what it lacks taken from `fallback`. The times come from one of the two as a whole. */
function completeRecipe(recipe, fallback) {
  const { prepMin, cookMin, restMin, totalMin } = hasTime(recipe) ? recipe : fallback
  const statedFields = Object.fromEntries(Object.entries(recipe).filter(([, value]) => value !== null))
  const keepsIngredients = hasIngredientList(recipe) || fallback.ingredientLines.length === 0
  return {
    ...fallback,
    ...statedFields,
    ...{ prepMin, cookMin, restMin, totalMin },
    ingredientLines: (keepsIngredients ? recipe : fallback).ingredientLines,
    stepLines: (recipe.stepLines.length > 0 ? recipe : fallback).stepLines,
  }
}

function extractFromDocument(document) {
  const markupRecipes = [
    { extractionMethod: 'json-ld', ...readSchemaRecipe(readJsonLdScripts(document)) },
    { extractionMethod: 'microdata', ...readSchemaRecipe(readMicrodata(document)) },
  ].filter(recipe => recipe.ingredientLines)
  const pageRecipe = readPageRecipe(document)
  const recipe = [...markupRecipes, pageRecipe].reduce(completeRecipe)

  const markupRecipe = markupRecipes.find(hasContent)
  if (markupRecipe) return { ...recipe, extractionMethod: markupRecipe.extractionMethod }
  return pageRecipe.ingredientLines.length > 0 ? { ...recipe, extractionMethod: 'page-text' } : null
}

function extractRecipe(html) {
  const recipe = readSchemaRecipe(readJsonLdScripts(sliceJsonLdScripts(html)))
  return isComplete(recipe) ? { ...recipe, extractionMethod: 'json-ld' } : extractFromDocument(parseDocument(html))
}

/**
 * Returns the draft of the recipe on the page `html`, or null when it holds none. The draft's `extractionMethod` is
 * 'json-ld', 'microdata' or 'page-text'. `pageUrl` is the base of relative links.
 */
export function parseRecipeHtml(html, pageUrl) {
  const recipe = extractRecipe(html)
  if (!recipe) return null

  const draft = createDraft({
    ...recipe,
    imageUrl: IMAGE_REFERENCE_PATTERN.test(recipe.imageUrl) ? resolveLink(recipe.imageUrl, pageUrl) : null,
    ingredients: parseIngredientList(recipe.ingredientLines),
    steps: parseStepList(recipe.stepLines),
  })
  return { ...draft, extractionMethod: recipe.extractionMethod }
}
