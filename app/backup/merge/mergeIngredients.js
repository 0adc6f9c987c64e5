import { selectIngredients, upsertIngredients } from '../../database/ingredientRepository'

/** Returns `backupIngredient => storedIngredient | undefined`, which matches by id and otherwise by name. */
function createMatcher(storedIngredients, backupIngredients) {
  const backupIds = new Set(backupIngredients.map(ingredient => ingredient.id))
  const storedById = new Map(storedIngredients.map(ingredient => [ingredient.id, ingredient]))
  const storedByName = new Map([
    // An ingredient that the user has since renamed or merged into another lives on as an alias.
    ...storedIngredients
      .filter(ingredient => ingredient.isUserEdited)
      .flatMap(ingredient => ingredient.aliases.map(alias => [alias, ingredient])),
    // Two entries of the backup that share a name stay two.
    ...storedIngredients.filter(({ id }) => !backupIds.has(id)).map(ingredient => [ingredient.name, ingredient]),
  ])
  return ({ id, name }) => storedById.get(id) ?? storedByName.get(name)
}

function applyEdits(storedIngredient, backupIngredient) {
  const { shoppingCategory, seasonMonths } = backupIngredient
  const aliases = [...new Set([...backupIngredient.aliases, ...storedIngredient.aliases])]
  const baseIngredient = backupIngredient.id === storedIngredient.id ? backupIngredient : storedIngredient
  return { ...baseIngredient, shoppingCategory, seasonMonths, aliases, isUserEdited: true }
}

/**
 * Adds the backup's missing ingredients, applies its edits to those that the user has not edited here, and returns
 * `{ ids, editCount }`, where `ids` maps the backup's to the stored ones.
 */
export async function mergeIngredients(connection, backupIngredients) {
  const findStored = createMatcher(await selectIngredients(connection), backupIngredients)
  const ids = new Map()
  for (const ingredient of backupIngredients) ids.set(ingredient.id, findStored(ingredient)?.id ?? ingredient.id)

  const changedIngredients = backupIngredients.flatMap(backupIngredient => {
    const storedIngredient = findStored(backupIngredient)
    const ingredient = { ...backupIngredient, parentId: ids.get(backupIngredient.parentId) ?? null }
    if (!storedIngredient) return ingredient
    return ingredient.isUserEdited && !storedIngredient.isUserEdited ? applyEdits(storedIngredient, ingredient) : []
  })
  await upsertIngredients(connection, changedIngredients)
  return { ids, editCount: changedIngredients.filter(ingredient => ingredient.isUserEdited).length }
}
