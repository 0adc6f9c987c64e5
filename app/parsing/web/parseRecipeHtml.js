import { resolveLink } from '../../domain/links'
import { createDraft } from '../createDraft'
import { parseIngredientLine } from '../ingredient/parseIngredientLine'
import { parseIngredientList } from '../text/parseIngredientList'
import { parseStepList } from '../text/parseStepList'
import { completeRecipe, isComplete } from './completeRecipe'
import { insertSubheadings, readGroupedIngredientLines } from './page/ingredientSubheadings'
import { readPageRecipe } from './page/readPageRecipe'
import { parsePageDocument } from './parsePageDocument'
import { readJsonLdScripts, sliceJsonLdScripts } from './schema/jsonLdScripts'
import { readMicrodata } from './schema/microdata'
import { readSchemaRecipe } from './schema/schemaRecipe'

const IMAGE_REFERENCE_PATTERN = /^(?:https?:)?\/|\.(?:jpe?g|png|webp|gif|avif)(?:\?|$)/i
const MIN_QUANTITY_COUNT = 3
const MIN_REPEATED_LINE_COUNT = 2
// A row of a menu: "6 oysters 18".
const PRICED_ROW_PATTERN = /^[\d¼-¾].*\s[£$€]?\d{1,3}(?:[.,]\d\d)?$/

const hasContent = recipe => recipe?.ingredientLines.length > 0 || recipe?.stepLines.length > 0

/** A shop lists ingredients, and an article lists amounts. A recipe has two of: a header, quantities and steps. */
function readsAsRecipe({ ingredientLines, stepLines, hasLabelledIngredients }) {
  const hasQuantity = line => parseIngredientLine(line).quantity !== null && !PRICED_ROW_PATTERN.test(line)
  const quantityCount = ingredientLines.filter(hasQuantity).length
  const hasSteps = stepLines.length > 0
  if (hasLabelledIngredients && hasSteps) return quantityCount > 0
  return (hasLabelledIngredients || hasSteps) && quantityCount >= MIN_QUANTITY_COUNT
}

/** A site that renders a list once for each screen size can give all of it twice. */
function removeRepetition(lines) {
  const halfLength = lines.length / 2
  const firstHalf = lines.slice(0, Math.ceil(halfLength))
  const isRepeated =
    halfLength >= MIN_REPEATED_LINE_COUNT && firstHalf.every((line, index) => line === lines[halfLength + index])
  return isRepeated ? firstHalf : lines
}

function addSubheadings(recipe, html) {
  const ingredientLines = insertSubheadings(recipe.ingredientLines, readGroupedIngredientLines(html))
  return { ...recipe, ingredientLines, extractionMethod: 'json-ld' }
}

/** `scriptRecipe` is the incomplete recipe of the page's scripts, or null. */
function extractFromDocument(html, pageUrl, scriptRecipe) {
  const document = parsePageDocument(html)
  const jsonLdRecipe = scriptRecipe ?? readSchemaRecipe(readJsonLdScripts(document), pageUrl)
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
  const scriptRecipe = readSchemaRecipe(readJsonLdScripts(sliceJsonLdScripts(html)), pageUrl)
  const needsDocument = !scriptRecipe || !isComplete(scriptRecipe)
  const recipe = needsDocument ? extractFromDocument(html, pageUrl, scriptRecipe) : addSubheadings(scriptRecipe, html)
  if (!recipe) return null

  const draft = createDraft({
    ...recipe,
    imageUrl: IMAGE_REFERENCE_PATTERN.test(recipe.imageUrl) ? resolveLink(recipe.imageUrl, pageUrl) : null,
    ingredients: parseIngredientList(removeRepetition(recipe.ingredientLines)),
    steps: parseStepList(removeRepetition(recipe.stepLines)),
  })
  return { ...draft, extractionMethod: recipe.extractionMethod }
}
