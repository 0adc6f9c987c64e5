import { selectCategories } from '../../database/categoryRepository'
import { upsertIngredients } from '../../database/ingredientRepository'
import { CategoryList } from '../merge/CategoryList'
import { RecipeBatch } from '../merge/RecipeBatch'
import { chooseCategory } from './chooseCategory'
import { convertRecipe } from './convertRecipe'
import { createRecipeIdGenerator } from './createRecipeIdGenerator'
import { storePhotos } from './storePhotos'

/** Returns the fields of `entry`, or null after noting why it is skipped. */
async function readEntry(entry, summary) {
  try {
    return await entry.read()
  } catch (error) {
    if (error.code === 'cancelled') throw error
    const code = error.code === 'entryTooLarge' ? 'skippedTooLarge' : 'skippedUnreadable'
    summary.notices.push({ recipeTitle: entry.name, code })
    return null
  }
}

/** Returns `{ addRecipe(id, fields), finish() }`, which store converted recipes with what they refer to. */
async function createRecipeWriter(context) {
  const { connection, services, ingredients, summary } = context
  const { createId, clock } = services
  const storedCategories = await selectCategories(connection)
  const categoryList = new CategoryList(connection, storedCategories)
  const resolver = ingredients.createResolver()
  let storedIngredientCount = 0
  const batch = new RecipeBatch(connection, async () => {
    const createdIngredients = resolver.getCreatedIngredients()
    await upsertIngredients(connection, createdIngredients.slice(storedIngredientCount))
    storedIngredientCount = createdIngredients.length
  })
  const completeRow = row => ({
    ...row,
    id: createId(),
    ingredientId: resolver.resolveIngredient(row).id,
    confirmed: true,
  })

  async function addRecipe(id, fields) {
    const addNotice = code => summary.notices.push({ recipeTitle: fields.title, code })
    const category = chooseCategory(fields.categoryNames, storedCategories)
    const conversion = convertRecipe(fields, category.otherNames)
    if (!conversion) return addNotice('skippedEmpty')

    const { recipe, isAdjusted } = conversion
    const { noticeCode, ...imageFields } = await storePhotos(fields.photos, context)
    const createdAt = fields.createdAt ?? new Date(clock.getTime()).toISOString()
    await batch.add({
      ...{ ...recipe, ...imageFields, id, createdAt, updatedAt: createdAt },
      categoryId: (await categoryList.findOrAdd({ id: createId(), name: category.name })).id,
      ingredients: recipe.ingredients.map(completeRow),
      steps: recipe.steps.map(step => ({ ...step, id: createId() })),
    })
    if (isAdjusted) addNotice('adjusted')
    if (noticeCode) addNotice(noticeCode)
    summary.addedCount++
  }

  async function finish() {
    await batch.flush()
    summary.categoryCount = categoryList.addedCount
  }

  return { addRecipe, finish }
}

/**
 * Adds the recipes of the Paprika or Mela `entries` that the library lacks. Neither format dates its edits, so a
 * stored recipe is never replaced. `context` is described in importFile.js.
 */
export async function mergeArchive(entries, context) {
  const { tracker, storedHeaders, summary } = context
  const writer = await createRecipeWriter(context)
  const getRecipeId = createRecipeIdGenerator()
  const knownIds = new Set(storedHeaders.keys())

  for (const [index, entry] of entries.entries()) {
    await tracker.report('importing', index, entries.length)
    const fields = await readEntry(entry, summary)
    if (!fields) continue

    const id = getRecipeId(fields)
    if (knownIds.has(id)) summary.unchangedCount++
    else await writer.addRecipe(id, fields)
    knownIds.add(id)
  }
  await writer.finish()
}
