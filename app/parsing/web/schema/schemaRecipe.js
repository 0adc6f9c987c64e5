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
const VALUE_KEYS = ['@value', 'maxValue', 'value', 'text', 'name']
const IMAGE_KEYS = ['url', 'contentUrl', '@id']

/** Returns the strings of a property. An object value gives the first of its `keys` that holds a string or number. */
function getStrings(graph, node, propertyName, keys = VALUE_KEYS) {
  const isScalar = value => typeof value === 'number' || (typeof value === 'string' && value.trim() !== '')
  return graph
    .getValues(node, propertyName)
    .map(value => (isObject(value) ? keys.flatMap(key => value[key]).find(isScalar) : value))
    .filter(isScalar)
    .map(String)
}

function readRecipeNode(node, graph) {
  const getTexts = (propertyName, owner = node) => getStrings(graph, owner, propertyName).map(getPlainText)
  const parseFirst = (propertyName, parse) => getTexts(propertyName).map(parse).find(Boolean) ?? null
  const readLines = propertyName => getStrings(graph, node, propertyName).flatMap(getPlainLines)

  const nutritionNode = graph.getValues(node, 'nutrition').find(isObject) ?? {}
  const readNutrient = ({ key, propertyName, label }) => {
    const [text = ''] = getTexts(propertyName, nutritionNode)
    return [key, parseNutrition(`${label}: ${text}`)[key]]
  }
  const ingredientLines = readLines('recipeIngredient')
  return {
    title: getTexts('name')[0] || getTexts('headline')[0] || null,
    description: getTexts('description')[0] || null,
    categoryName: suggestCategoryName(getTexts('recipeCategory')),
    servings: parseFirst('recipeYield', parseServings) ?? parseFirst('yield', parseServings),
    prepMin: parseFirst('prepTime', parseDuration),
    cookMin: parseFirst('cookTime', parseDuration),
    totalMin: parseFirst('totalTime', parseDuration),
    imageUrl: getStrings(graph, node, 'image', IMAGE_KEYS)[0] ?? null,
    nutrition: Object.fromEntries(NUTRIENTS.map(readNutrient)),
    ingredientLines: ingredientLines.length > 0 ? ingredientLines : readLines('ingredients'),
    stepLines: readStepLines(node, graph),
  }
}

const countParts = recipe => Math.sign(recipe.ingredientLines.length) + Math.sign(recipe.stepLines.length)

/**
 * Returns the fields of the first of the most complete recipes in the schema.org `documents`, or null.
 * `ingredientLines` and `stepLines` are plain text, and can be empty.
 */
export function readSchemaRecipe(documents) {
  const graph = createSchemaGraph(documents)
  const recipes = graph.recipeNodes.slice(0, MAX_RECIPE_COUNT).map(node => readRecipeNode(node, graph))
  if (recipes.length === 0) return null

  const recipe = recipes.reduce((best, other) => (countParts(other) > countParts(best) ? other : best))
  const hasAdditionalRecipe = recipes.some(other => countParts(other) === 2 && other.title !== recipe.title)
  return { ...recipe, hasAdditionalRecipe }
}
