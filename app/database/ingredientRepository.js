import { defineTable } from './defineTable'
import { relinkIngredientRows } from './recipeRepository'

const ingredientTable = defineTable({
  name: 'ingredient',
  columns: ['name', 'displayName', 'shoppingCategory', 'parentId', 'illustrationId', 'gramsPerCup'],
  jsonColumns: ['seasonMonths', 'aliases'],
  booleanColumns: ['isUserCreated', 'isUserEdited'],
})

export const selectIngredients = connection => ingredientTable.selectRows(connection)

export const upsertIngredients = ingredientTable.upsertRows

/** Deletes the ingredients that the user created, never edited and no longer uses. Writes nothing when there is none. */
export async function deleteUnusedIngredients(connection) {
  const unusedIngredients = await ingredientTable.selectRows(
    connection,
    `WHERE isUserCreated AND NOT isUserEdited
       AND NOT EXISTS (SELECT 1 FROM recipeIngredient WHERE ingredientId = ingredient.id)
       AND NOT EXISTS (SELECT 1 FROM shoppingItem WHERE ingredientId = ingredient.id)
       AND NOT EXISTS (SELECT 1 FROM ingredient AS variety WHERE variety.parentId = ingredient.id)`,
  )
  await ingredientTable.deleteRows(
    connection,
    unusedIngredients.map(({ id }) => id),
  )
}

/** Moves every reference to `sourceId` to `target`, stores `target` and deletes the source. Call it in a transaction. */
export async function replaceIngredient(connection, sourceId, target) {
  const parameters = [target.id, sourceId]
  await relinkIngredientRows(connection, sourceId, target.id)
  await connection.execute('UPDATE shoppingItem SET shoppingCategory = ?, ingredientId = ? WHERE ingredientId = ?', [
    target.shoppingCategory,
    ...parameters,
  ])
  await connection.execute('UPDATE ingredient SET parentId = ? WHERE parentId = ?', parameters)
  await upsertIngredients(connection, [target])
  await ingredientTable.deleteRows(connection, [sourceId])
}
