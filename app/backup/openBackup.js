import { fromBase64 } from '@exodus/bytes/base64.js'

import { MAX_TITLE_LENGTH } from '../domain/limits'
import { BackupError } from './BackupError'
import {
  categorySchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  imageSchema,
  ingredientSchema,
  recipeSchema,
  settingsSchema,
  shoppingItemSchema,
  versionSchema,
} from './backupFormat'
import { readJsonValue } from './json/indexJsonFile'
import { checkRecipeCount } from './limitChecks'
import { shortenText } from './shortenText'

/** Returns the result of `read`, and adds `location` to the error for damaged content. */
function readAt(location, read) {
  try {
    return read()
  } catch (cause) {
    if (cause.code === 'wrongEncoding') throw cause
    throw new BackupError('damaged', cause.message, { location, cause })
  }
}

/** Returns the set of the ids of `entries`, in which none may repeat. */
function collectIds(entries) {
  const ids = new Set(entries.map(entry => entry.id))
  if (ids.size < entries.length) throw new Error('An id repeats')
  return ids
}

function assertDefined(referencedIds, definedIds) {
  const undefinedId = referencedIds.find(id => id !== null && !definedIds.has(id))
  if (undefinedId) throw new Error(`The id ${undefinedId} is not defined`)
}

const getRecipeLocation = recipe => ({
  sectionName: 'recipes',
  recipeTitle: typeof recipe?.title === 'string' ? shortenText(recipe.title, MAX_TITLE_LENGTH) : undefined,
})

export function isBackup(file, index) {
  const range = index.get('format')?.range
  return range !== undefined && readJsonValue(file, range) === FORMAT_NAME
}

/** Returns the validated content of the backup in `file`. Recipes and images are read on demand, through `index`. */
export function openBackup(file, index) {
  /** Returns `read(content)` for the member `sectionName`. `kind` is 'range', 'elements' or 'members'. */
  const readSection = (sectionName, kind, read = content => content) =>
    readAt({ sectionName }, () => {
      const content = index.get(sectionName)?.[kind]
      if (!content) throw new Error(`The member ${sectionName} is missing or has the wrong type`)
      return read(content)
    })
  const readValue = (schema, range) => schema.parse(readJsonValue(file, range))
  const readList = (sectionName, schema) =>
    readSection(sectionName, 'elements', ranges => {
      const entries = ranges.map(range => readValue(schema, range))
      return [entries, collectIds(entries)]
    })

  const version = readSection('version', 'range', range => readValue(versionSchema, range))
  if (version > FORMAT_VERSION) throw new BackupError('newerVersion', `version ${version} exceeds ${FORMAT_VERSION}`)

  const recipeRanges = readSection('recipes', 'elements')
  checkRecipeCount(recipeRanges.length)
  const imageRanges = readSection('images', 'members')
  const settings = readSection('settings', 'members', members =>
    settingsSchema.parse(Object.fromEntries([...members].map(([key, range]) => [key, readJsonValue(file, range)]))),
  )
  const [categories, categoryIds] = readList('categories', categorySchema)
  const [ingredients, ingredientIds] = readList('ingredients', ingredientSchema)
  const [shoppingItems] = readList('shoppingItems', shoppingItemSchema)
  const assertIngredientsDefined = (entries, key) =>
    assertDefined(
      entries.map(entry => entry[key]),
      ingredientIds,
    )
  readAt({ sectionName: 'ingredients' }, () => assertIngredientsDefined(ingredients, 'parentId'))
  readAt({ sectionName: 'shoppingItems' }, () => assertIngredientsDefined(shoppingItems, 'ingredientId'))

  function validateRecipe(value, previousIds) {
    const recipe = recipeSchema.parse(value)
    if (previousIds.has(recipe.id)) throw new Error(`The recipe id ${recipe.id} repeats`)
    assertDefined([recipe.categoryId], categoryIds)
    assertIngredientsDefined(recipe.ingredients, 'ingredientId')
    return recipe
  }

  return {
    settings,
    categories,
    ingredients,
    shoppingItems,
    recipeCount: recipeRanges.length,

    *readRecipes() {
      const recipeIds = new Set()
      for (const range of recipeRanges) {
        const value = readAt({ sectionName: 'recipes' }, () => readJsonValue(file, range))
        const recipe = readAt(getRecipeLocation(value), () => validateRecipe(value, recipeIds))
        recipeIds.add(recipe.id)
        yield recipe
      }
    },

    /** Returns the bytes of the image `name` of the recipe `recipeTitle`, or null when it was missing at export. */
    readImage: (name, recipeTitle) =>
      readAt({ sectionName: 'images', recipeTitle }, () => {
        if (!imageRanges.has(name)) throw new Error(`The image ${name} is absent`)
        const base64 = readValue(imageSchema, imageRanges.get(name))
        return base64 ? fromBase64(base64) : null
      }),
  }
}
