import { parseDocument } from 'htmlparser2'
import { createDraft } from '../createDraft'
import { parseIngredientList } from '../text/parseIngredientList'
import { parseStepList } from '../text/parseStepList'
import { readJsonLdScripts, sliceJsonLdScripts } from './jsonLdScripts'
import { readMicrodata } from './microdata'
import { createSchemaGraph } from './schemaGraph'
import { readSchemaRecipe } from './schemaRecipe'

function readRecipe(documents, extractionMethod) {
  const graph = createSchemaGraph(documents)
  const recipes = graph.recipeNodes.map(node => ({ ...readSchemaRecipe(node, graph), extractionMethod }))
  return recipes.find(recipe => recipe.ingredientLines.length + recipe.stepLines.length > 0)
}

/** Returns the draft of the recipe on the page `html`, or null when it holds none. */
export function parseRecipeHtml(html, pageUrl) {
  const recipe =
    readRecipe(readJsonLdScripts(sliceJsonLdScripts(html)), 'json-ld') ??
    readRecipe(readMicrodata(parseDocument(html)), 'microdata')
  if (!recipe) return null

  const draft = createDraft({
    ...recipe,
    imageUrl: recipe.imageUrl && URL.canParse(recipe.imageUrl, pageUrl) ? new URL(recipe.imageUrl, pageUrl).href : null,
    ingredients: parseIngredientList(recipe.ingredientLines),
    steps: parseStepList(recipe.stepLines),
  })
  return { ...draft, extractionMethod: recipe.extractionMethod }
}
