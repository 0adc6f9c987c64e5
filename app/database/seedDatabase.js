import { DEFAULT_CATEGORY_NAMES } from '../data/defaultCategories'
import { selectCategories, upsertCategories } from './categoryRepository'
import { deleteUnusedIngredients, selectIngredients, upsertIngredients } from './ingredientRepository'

const SCALAR_FIELDS = ['name', 'displayName', 'shoppingCategory', 'parentId', 'illustrationId', 'gramsPerCup']

const isSameEntry = (ingredient, entry) =>
  SCALAR_FIELDS.every(field => ingredient[field] === (entry[field] ?? null)) &&
  ingredient.seasonMonths.join() === entry.seasonMonths.join() &&
  ingredient.aliases.join() === entry.aliases.join()

/**
 * Returns the catalogue entries that are new or changed. An ingredient that the user edited keeps its values, and one
 * that the user created keeps its name: a new entry with that name is skipped, and its varieties move to the user's.
 */
function findCatalogueUpdates(catalogue, ingredients) {
  const ingredientsById = new Map(ingredients.map(ingredient => [ingredient.id, ingredient]))
  const idsByName = new Map(ingredients.map(ingredient => [ingredient.name, ingredient.id]))
  const replacementIds = new Map(
    catalogue
      .filter(entry => !ingredientsById.has(entry.id) && idsByName.has(entry.name))
      .map(entry => [entry.id, idsByName.get(entry.name)]),
  )

  return catalogue
    .filter(entry => !replacementIds.has(entry.id))
    .map(entry =>
      replacementIds.has(entry.parentId) ? { ...entry, parentId: replacementIds.get(entry.parentId) } : entry,
    )
    .filter(entry => {
      const ingredient = ingredientsById.get(entry.id)
      return !ingredient || (!ingredient.isUserEdited && !isSameEntry(ingredient, entry))
    })
}

/** Stores the default categories on first launch. The last category cannot be deleted, so this happens once. */
async function seedCategories(connection, createId) {
  if ((await selectCategories(connection)).length > 0) return

  const categories = DEFAULT_CATEGORY_NAMES.map((name, position) => ({ id: createId(), name, position }))
  await upsertCategories(connection, categories)
}

/** Brings the stored ingredients up to date with `catalogue` and returns them. An unchanged catalogue writes nothing. */
export async function seedIngredients(connection, catalogue) {
  const ingredients = await selectIngredients(connection)
  const updates = findCatalogueUpdates(catalogue, ingredients)
  if (updates.length === 0) return ingredients

  try {
    await upsertIngredients(connection, updates)
  } catch (error) {
    // On a full disk the previous catalogue still opens the library, and the next start-up repeats the update.
    if (ingredients.length === 0) throw error
  }
  return selectIngredients(connection)
}

/** Prepares the database at each start-up and returns its ingredients. Only the first launch needs a write to succeed. */
export async function seedDatabase(connection, { catalogue, createId }) {
  await seedCategories(connection, createId)
  await deleteUnusedIngredients(connection).catch(() => {})
  return seedIngredients(connection, catalogue)
}
