import { getLinkKey, resolveLink } from '../../../domain/links'
import { parseDuration } from '../../facts/duration'
import { parseNutrition } from '../../facts/nutrition'
import { parseServings } from '../../facts/servings'
import { suggestCategoryName } from '../categories'
import { getPlainLines, getPlainText } from './plainText'
import { createSchemaGraph, isObject } from './schemaGraph'
import { readStepLines } from './schemaSteps'

// Each value is given to parseNutrition behind a label, so that it reads units and separators.
const NUTRIENTS = [
  { key: 'kcal', propertyName: 'calories', label: 'calories' },
  { key: 'proteinG', propertyName: 'proteinContent', label: 'protein' },
  { key: 'carbsG', propertyName: 'carbohydrateContent', label: 'carbs' },
  { key: 'fatG', propertyName: 'fatContent', label: 'fat' },
]
const MAX_RECIPE_COUNT = 30
const VALUE_KEYS = ['@value', 'value', 'text', 'name', 'maxValue', 'minValue']
const YIELD_KEYS = ['minValue', ...VALUE_KEYS]
const LINK_KEYS = ['contentUrl', 'url', '@id', 'text']

const isScalar = value => typeof value === 'number' || (typeof value === 'string' && value.trim() !== '')

/** Returns the strings of a property. An object value gives the first of its `keys` that holds a string or number. */
function getStrings(graph, node, propertyName, keys = VALUE_KEYS) {
  return graph
    .getValues(node, propertyName)
    .map(value => (isObject(value) ? keys.flatMap(key => value[key]).find(isScalar) : value))
    .filter(isScalar)
    .map(String)
}

const getTexts = (...property) =>
  getStrings(...property)
    .map(getPlainText)
    .filter(Boolean)

/** A line break separates rows in a lone value or between amounts. Elsewhere it separates the parts of one row. */
function splitIngredientValue(value, index, values) {
  const lines = getPlainLines(value)
  const holdsSeveralRows = values.length === 1 || lines.filter(line => /^[\d¼-¾]/.test(line)).length > 1
  return holdsSeveralRows || lines.length === 0 ? lines : lines.join(' ')
}

function readIngredientLines(graph, node) {
  const readLines = propertyName => getStrings(graph, node, propertyName).flatMap(splitIngredientValue)
  const lines = readLines('recipeIngredient')
  return lines.length > 0 ? lines : readLines('ingredients')
}

function readTimes(graph, node) {
  const readMinutes = propertyName => getTexts(graph, node, propertyName).map(parseDuration).find(Boolean) ?? null
  const [prepMin, cookMin, totalMin] = ['prepTime', 'cookTime', 'totalTime'].map(readMinutes)
  // A site that knows one time can repeat it in all three properties.
  return prepMin === totalMin && cookMin === totalMin ? { totalMin } : { prepMin, cookMin, totalMin }
}

function readNutrition(graph, node) {
  const nutritionNode = graph.getValues(node, 'nutrition').find(isObject) ?? node
  const readAmount = ({ key, propertyName, label }) => {
    const [text] = getTexts(graph, nutritionNode, propertyName)
    return text && parseNutrition(`${label}: ${text}`)[key]
  }
  return Object.fromEntries(NUTRIENTS.map(nutrient => [nutrient.key, readAmount(nutrient)]))
}

function readRecipeNode(graph, node) {
  const readTexts = (...propertyNames) => propertyNames.flatMap(propertyName => getTexts(graph, node, propertyName))
  const readLinks = (...propertyNames) => propertyNames.flatMap(name => getTexts(graph, node, name, LINK_KEYS))
  return {
    title: readTexts('name', 'headline')[0] ?? null,
    description: readTexts('description')[0] ?? null,
    categoryName: suggestCategoryName(readTexts('recipeCategory')),
    servings: parseServings(getTexts(graph, node, 'recipeYield', YIELD_KEYS).concat(readTexts('yield')).join('; ')),
    ...readTimes(graph, node),
    imageUrl: readLinks('image', 'thumbnailUrl')[0] ?? null,
    nutrition: readNutrition(graph, node),
    ingredientLines: readIngredientLines(graph, node),
    stepLines: readStepLines(node, graph),
    pageLinks: readLinks('url', 'mainEntityOfPage', '@id'),
  }
}

const countLists = recipe => Math.sign(recipe.ingredientLines.length) + Math.sign(recipe.stepLines.length)

function describesPage(recipe, pageUrl) {
  const links = recipe.pageLinks.map(link => resolveLink(link, pageUrl)).filter(Boolean)
  return links.map(getLinkKey).includes(getLinkKey(pageUrl))
}

/**
 * Returns the fields of the page's recipe in the schema.org `documents`, or null. Among the most complete recipes, that
 * is the one that names `pageUrl`, or else the first. `ingredientLines` and `stepLines` are plain text, and can be empty.
 */
export function readSchemaRecipe(documents, pageUrl) {
  const graph = createSchemaGraph(documents)
  const recipes = graph.recipeNodes.slice(0, MAX_RECIPE_COUNT).map(node => readRecipeNode(graph, node))
  if (recipes.length <= 1) return recipes[0] ?? null

  const maxListCount = Math.max(...recipes.map(countLists))
  const candidates = recipes.filter(recipe => countLists(recipe) === maxListCount)
  const pageRecipe = candidates.find(recipe => describesPage(recipe, pageUrl))
  // Several recipes without content are teasers for other pages.
  if (maxListCount === 0) return pageRecipe ?? null

  const recipe = pageRecipe ?? candidates[0]
  return { ...recipe, hasAdditionalRecipe: candidates.some(candidate => candidate.title !== recipe.title) }
}
