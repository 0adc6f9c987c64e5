import { getRecipeImageNames } from '../../database/imageRepository'
import { selectSettings, upsertSettings } from '../../database/settingRepository'
import { mergeCategories } from './mergeCategories'
import { mergeIngredients } from './mergeIngredients'
import { mergeShoppingItems } from './mergeShoppingItems'
import { RecipeBatch } from './RecipeBatch'

/** The newer `updatedAt` wins. The same version wins only where it brings back an image that is missing here. */
function shouldReplace(storedHeader, recipe, backup, images) {
  const ageDifferenceMs = Date.parse(recipe.updatedAt) - Date.parse(storedHeader.updatedAt)
  if (ageDifferenceMs !== 0) return ageDifferenceMs > 0

  const hasMissingImage = getRecipeImageNames(storedHeader).some(name => !images.hasImage(name))
  return hasMissingImage && getRecipeImageNames(recipe).every(name => backup.readImage(name, recipe.title))
}

/** Stores the images of `recipe` under new names. Where the backup lacks a file, the stored recipe keeps its own. */
async function storeImages(recipe, storedHeader, backup, { images, trackImage, summary }) {
  async function storeImage(name) {
    const bytes = backup.readImage(name, recipe.title)
    if (bytes) return trackImage(await images.storeBytes(bytes))
    summary.notices.push({ recipeTitle: recipe.title, code: 'missingImage' })
    return null
  }

  const imageUri = recipe.imageUri && ((await storeImage(recipe.imageUri)) ?? storedHeader?.imageUri ?? null)
  const pageNames = []
  for (const name of recipe.sourceImageUris) pageNames.push(await storeImage(name))
  const shouldKeepPages = pageNames.includes(null) && storedHeader?.sourceImageUris.length > 0
  return { imageUri, sourceImageUris: shouldKeepPages ? storedHeader.sourceImageUris : pageNames.filter(Boolean) }
}

/** Stores the new and newer recipes, and returns the ids of all that the library then holds. */
async function mergeRecipes(backup, context, { categoryIds, ingredientIds }) {
  const { connection, images, trackImage, tracker, storedHeaders, summary } = context
  const recipeIds = new Set(storedHeaders.keys())
  const batch = new RecipeBatch(connection)
  let readCount = 0

  for (const recipe of backup.readRecipes()) {
    await tracker.report('importing', readCount++, backup.recipeCount)
    const storedHeader = storedHeaders.get(recipe.id)
    if (storedHeader && !shouldReplace(storedHeader, recipe, backup, images)) {
      summary.unchangedCount++
      continue
    }

    await batch.add({
      ...recipe,
      ...(await storeImages(recipe, storedHeader, backup, context)),
      categoryId: categoryIds.get(recipe.categoryId),
      ingredients: recipe.ingredients.map(row => ({ ...row, ingredientId: ingredientIds.get(row.ingredientId) })),
      // Marking a favourite leaves `updatedAt` as it is, so the older version can hold the later choice.
      isFavorite: recipe.isFavorite || Boolean(storedHeader?.isFavorite),
    })
    recipeIds.add(recipe.id)
    if (storedHeader) getRecipeImageNames(storedHeader).forEach(trackImage)
    summary[storedHeader ? 'updatedCount' : 'addedCount']++
  }
  await batch.flush()
  return recipeIds
}

/** A stored setting is the user's choice, and stays. A default stays a default where the backup has the same value. */
async function mergeSettings(connection, backupSettings, currentValues) {
  const storedSettings = await selectSettings(connection)
  const changes = Object.entries(backupSettings).filter(
    ([key, value]) => !(key in storedSettings) && String(value) !== String(currentValues[key]),
  )
  await upsertSettings(connection, Object.fromEntries(changes))
}

/** Merges an opened `backup` into the library. `context` is described in importFile.js. */
export async function mergeBackup(backup, context) {
  const { connection, settings, storedHeaders, summary } = context
  const categories = await mergeCategories(connection, backup.categories, { hasRecipes: storedHeaders.size > 0 })
  const ingredients = await mergeIngredients(connection, backup.ingredients)
  const ingredientIds = ingredients.ids
  const recipeIds = await mergeRecipes(backup, context, { categoryIds: categories.ids, ingredientIds })

  summary.categoryCount = categories.addedCount
  summary.ingredientEditCount = ingredients.editCount
  summary.shoppingItemCount = await mergeShoppingItems(connection, backup.shoppingItems, { ingredientIds, recipeIds })

  await mergeSettings(connection, backup.settings, settings.values)
}
