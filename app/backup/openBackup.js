import { fromBase64 } from '@exodus/bytes/base64.js'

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

function validate(schema, value) {
  const { data, error } = schema.safeParse(value)
  if (!error) return data
  const recipeTitle = typeof value?.title === 'string' ? value.title : undefined
  throw new BackupError('damaged', error.message, { recipeTitle, cause: error })
}

function assertUniqueIds(entries) {
  if (new Set(entries.map(entry => entry.id)).size < entries.length) throw new BackupError('damaged', 'An id repeats')
  return entries
}

export function isBackup(file, index) {
  const range = index.get('format')?.range
  return range !== undefined && readJsonValue(file, range) === FORMAT_NAME
}

/** Returns the validated content of the backup in `file`. Recipes and images are read on demand, through `index`. */
export function openBackup(file, index) {
  function getSection(key, kind) {
    const section = index.get(key)?.[kind]
    if (!section) throw new BackupError('damaged', `The member ${key} is missing or has the wrong type`)
    return section
  }
  const readValue = (schema, range) => validate(schema, readJsonValue(file, range))
  const readList = (schema, key) => assertUniqueIds(getSection(key, 'elements').map(range => readValue(schema, range)))

  const version = readValue(versionSchema, getSection('version', 'range'))
  if (version > FORMAT_VERSION) throw new BackupError('newerVersion', `version ${version} exceeds ${FORMAT_VERSION}`)

  const recipeRanges = getSection('recipes', 'elements')
  checkRecipeCount(recipeRanges.length)
  const imageRanges = getSection('images', 'members')
  const settingEntries = [...getSection('settings', 'members')].map(([key, range]) => [key, readJsonValue(file, range)])

  return {
    settings: validate(settingsSchema, Object.fromEntries(settingEntries)),
    categories: readList(categorySchema, 'categories'),
    ingredients: readList(ingredientSchema, 'ingredients'),
    shoppingItems: readList(shoppingItemSchema, 'shoppingItems'),
    recipeCount: recipeRanges.length,

    *readRecipes() {
      const recipeIds = new Set()
      for (const range of recipeRanges) {
        const recipe = readValue(recipeSchema, range)
        if (recipeIds.has(recipe.id)) throw new BackupError('damaged', `The recipe id ${recipe.id} repeats`)
        recipeIds.add(recipe.id)
        yield recipe
      }
    },

    /** Returns the bytes of the image `name` of the recipe `recipeTitle`, or null when it was missing at export. */
    readImage(name, recipeTitle) {
      try {
        const base64 = readValue(imageSchema, imageRanges.get(name))
        return base64 ? fromBase64(base64) : null
      } catch (cause) {
        throw new BackupError('damaged', `The image ${name} is absent or invalid`, { recipeTitle, cause })
      }
    },
  }
}
