import { toBase64 } from '@exodus/bytes/base64.js'

import { selectRecipeHeaders } from '../database/backupRepository'
import { selectCategories } from '../database/categoryRepository'
import { getRecipeImageNames } from '../database/imageRepository'
import { selectIngredients } from '../database/ingredientRepository'
import { selectRecipes } from '../database/recipeRepository'
import { selectShoppingItems } from '../database/shoppingRepository'
import { wrapStorageErrors } from '../database/StorageError'
import { MAX_BACKUP_BYTES, MAX_BACKUP_RECIPE_COUNT } from '../domain/limits'
import { FORMAT_NAME, FORMAT_VERSION, settingsSchema } from './backupFormat'
import { JsonFileWriter } from './json/JsonFileWriter'

const BATCH_SIZE = 100
// The last quarter of what an import accepts is left for the text, and for the images of the recipe that crosses this.
const MAX_IMAGE_BYTES_PER_FILE = MAX_BACKUP_BYTES * 0.75

function createFileName(date, partNumber) {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
  const dateText = dateParts.map(part => String(part).padStart(2, '0')).join('-')
  return `pipkin-backup-${dateText}${partNumber > 1 ? `-part-${partNumber}` : ''}.json`
}

/** Writes the images of the next recipes, until the file is as large as it may be, and advances `result.recipeCount`. */
async function writeImages(writer, { fileStorage, tracker, headers, result, maxImageBytes }) {
  const endIndex = Math.min(headers.length, result.recipeCount + MAX_BACKUP_RECIPE_COUNT)
  while (result.recipeCount < endIndex) {
    const header = headers[result.recipeCount]
    await tracker.report('exporting', result.recipeCount, headers.length)
    for (const name of getRecipeImageNames(header)) {
      const bytes = await fileStorage.readFile(name).catch(() => null)
      const isMissing = !bytes?.length
      await writer.writeValue(isMissing ? null : toBase64(bytes), name)
      if (isMissing) result.notices.push({ recipeTitle: header.title, code: 'missingAtExport' })
      else result.imageCount++
    }
    result.recipeCount++
    if (writer.byteCount > maxImageBytes) return
  }
}

async function writeRecipes(writer, { connection, tracker }, recipeIds) {
  for (let startIndex = 0; startIndex < recipeIds.length; startIndex += BATCH_SIZE) {
    await tracker.report('finishing', startIndex, recipeIds.length)
    const batchIds = recipeIds.slice(startIndex, startIndex + BATCH_SIZE)
    const recipesById = new Map((await selectRecipes(connection, batchIds)).map(recipe => [recipe.id, recipe]))
    for (const recipeId of batchIds) await writer.writeValue(recipesById.get(recipeId))
  }
}

async function writeDocument(writer, context) {
  const { connection, date, settingValues, headers, result } = context
  const writeList = (key, values) =>
    writer.writeContainer(key, '[]', async () => {
      for (const value of values) await writer.writeValue(value)
    })

  await writer.writeValue(FORMAT_NAME, 'format')
  await writer.writeValue(FORMAT_VERSION, 'version')
  await writer.writeValue(date.toISOString(), 'exportedAt')
  await writer.writeValue(settingsSchema.parse(settingValues), 'settings')
  await writeList('categories', await selectCategories(connection))
  await writeList('ingredients', await selectIngredients(connection))

  const startIndex = result.recipeCount
  await writer.writeContainer('images', '{}', () => writeImages(writer, context))
  const recipeIds = headers.slice(startIndex, result.recipeCount).map(header => header.id)
  await writer.writeContainer('recipes', '[]', () => writeRecipes(writer, context, recipeIds))

  // The items name their recipes, so they follow the last of them.
  const isLastFile = result.recipeCount === headers.length
  await writeList('shoppingItems', isLastFile ? await selectShoppingItems(connection) : [])
  await writer.finish()
}

async function writeFile(context) {
  const { fileStorage, date, result } = context
  const name = createFileName(date, result.files.length + 1)
  const file = await wrapStorageErrors(() => fileStorage.createTemporaryFile(name))
  const writer = new JsonFileWriter(file)
  try {
    await writeDocument(writer, context)
  } finally {
    result.files.push({ name, byteCount: writer.byteCount, uri: await wrapStorageErrors(() => file.close()) })
  }
}

/**
 * Writes the library to a temporary file, or to several where one would exceed what an import accepts. Returns
 * `{ files: [{ name, uri, byteCount }], recipeCount, imageCount, notices: [{ recipeTitle, code }] }`.
 */
export async function exportBackup(
  { database, services, settings },
  tracker,
  maxImageBytes = MAX_IMAGE_BYTES_PER_FILE,
) {
  const { fileStorage, clock } = services
  const result = { files: [], recipeCount: 0, imageCount: 0, notices: [] }
  const context = { fileStorage, tracker, result, maxImageBytes, date: new Date(clock.getTime()) }
  try {
    // Holding the database queue keeps every write out, so the backup is one consistent state.
    await database.run(async connection => {
      const headers = await selectRecipeHeaders(connection)
      do await writeFile({ ...context, connection, headers, settingValues: settings.values })
      while (result.recipeCount < headers.length)
    })
    await tracker.checkCancellation()
    return result
  } catch (error) {
    await Promise.allSettled(result.files.map(file => fileStorage.deleteTemporaryFile(file.uri)))
    throw error
  }
}
