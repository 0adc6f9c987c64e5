import { parseDocument } from 'htmlparser2'
import { resolveLink } from '../../domain/links'
import { createDraft } from '../createDraft'
import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { parseIngredientList } from '../text/parseIngredientList'
import { parseStepList } from '../text/parseStepList'
import { completeRecipe, isComplete } from './completeRecipe'
import { insertSubheadings, readGroupedIngredientLines } from './page/ingredientSubheadings'
import { readPageRecipe } from './page/readPageRecipe'
import { readJsonLdScripts, sliceJsonLdScripts } from './schema/jsonLdScripts'
import { readMicrodata } from './schema/microdata'
import { readSchemaRecipe } from './schema/schemaRecipe'

const IMAGE_REFERENCE_PATTERN = /^(?:https?:)?\/|\.(?:jpe?g|png|webp|gif|avif)(?:\?|$)/i
const MIN_QUANTITY_COUNT = 3

const hasContent = recipe => recipe?.ingredientLines.length > 0 || recipe?.stepLines.length > 0

/** A shop lists ingredients, and an article lists amounts. A recipe has two of: a header, quantities and steps. */
function readsAsRecipe({ ingredientLines, stepLines, hasLabelledIngredients }) {
  const quantityCount = ingredientLines.filter(line => parseIngredientLine(line).quantity !== null).length
  const hasSteps = stepLines.length > 0
  if (hasLabelledIngredients && hasSteps) return quantityCount > 0
  return (hasLabelledIngredients || hasSteps) && quantityCount >= MIN_QUANTITY_COUNT
}

function extractFromScripts(html, pageUrl) {
  const recipe = readSchemaRecipe(readJsonLdScripts(sliceJsonLdScripts(html)), pageUrl)
  if (!recipe || !isComplete(recipe)) return null

  const ingredientLines = insertSubheadings(recipe.ingredientLines, readGroupedIngredientLines(html))
  return { ...recipe, ingredientLines, extractionMethod: 'json-ld' }
}

function extractFromDocument(html, pageUrl) {
  const document = parseDocument(html)
  const jsonLdRecipe = readSchemaRecipe(readJsonLdScripts(document), pageUrl)
  const microdataRecipe = readSchemaRecipe(readMicrodata(document), pageUrl)
  const pageRecipe = readPageRecipe(document)

  const recipe = [jsonLdRecipe, microdataRecipe, pageRecipe].filter(Boolean).reduce(completeRecipe)
  const ingredientLines = insertSubheadings(recipe.ingredientLines, pageRecipe.ingredientLines)
  if (hasContent(jsonLdRecipe)) return { ...recipe, ingredientLines, extractionMethod: 'json-ld' }
  if (hasContent(microdataRecipe)) return { ...recipe, ingredientLines, extractionMethod: 'microdata' }
  return readsAsRecipe(pageRecipe) ? { ...recipe, extractionMethod: 'page-text' } : null
}

/**
 * Returns the draft of the recipe on the page `html`, or null when it holds none. The draft's `extractionMethod` is
 * 'json-ld', 'microdata' or 'page-text'. `pageUrl` is the base of relative links.
 */
export function parseRecipeHtml(html, pageUrl) {
  const recipe = extractFromScripts(html, pageUrl) ?? extractFromDocument(html, pageUrl)
  if (!recipe) return null

  const draft = createDraft({
    ...recipe,
    imageUrl: IMAGE_REFERENCE_PATTERN.test(recipe.imageUrl) ? resolveLink(recipe.imageUrl, pageUrl) : null,
    ingredients: parseIngredientList(recipe.ingredientLines),
    steps: parseStepList(recipe.stepLines),
  })
  return { ...draft, extractionMethod: recipe.extractionMethod }
}
