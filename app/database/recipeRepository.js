import { getTotalMinutes } from '../domain/recipeTime'
import { defineTable } from './defineTable'

const recipeTable = defineTable({
  name: 'recipe',
  columns: [
    ...['title', 'description', 'categoryId', 'servings', 'prepMin', 'cookMin', 'restMin', 'imageUri', 'userNotes'],
    ...['source', 'sourceUrl', 'kcal', 'proteinG', 'carbsG', 'fatG', 'createdAt', 'updatedAt'],
  ],
  // `ingredientIds` repeats the distinct ids of the recipe's rows, so that start-up reads no recipeIngredient row.
  jsonColumns: ['sourceImageUris', 'ingredientIds'],
  booleanColumns: ['isFavorite'],
})

const ingredientRowTable = defineTable({
  name: 'recipeIngredient',
  keyColumns: ['recipeId', 'position'],
  columns: ['id', 'ingredientId', 'name', 'quantity', 'quantityMax', 'unit', 'note', 'sectionTitle', 'sourceText'],
  booleanColumns: ['confirmed'],
})

const stepTable = defineTable({ name: 'step', keyColumns: ['recipeId', 'position'], columns: ['id', 'text'] })

const SUMMARY_COLUMNS = [
  ...['id', 'title', 'categoryId', 'prepMin', 'cookMin', 'restMin', 'imageUri', 'sourceUrl'],
  ...['isFavorite', 'createdAt', 'updatedAt'],
]

const createChildRows = (recipes, listName) =>
  recipes.flatMap(recipe => recipe[listName].map((row, position) => ({ ...row, recipeId: recipe.id, position })))

/**
 * Returns what Home and Search need of all recipes, or of the one with `recipeId`, newest first. The result is one JSON
 * text, because expo-sqlite converts each value of each row separately.
 */
export async function selectRecipeSummaries(connection, recipeId) {
  const [{ json }] = await connection.selectAll(
    `SELECT json_group_array(json_object(
       ${SUMMARY_COLUMNS.map(column => `'${column}', ${column}`).join(', ')}, 'ingredientIds', json(ingredientIds)
     )) AS json
     FROM (
       SELECT ${SUMMARY_COLUMNS.join(', ')}, ingredientIds FROM recipe ${recipeId ? 'WHERE id = ?' : ''}
       ORDER BY createdAt DESC, rowid DESC
     )`,
    recipeId ? [recipeId] : [],
  )
  const summaries = JSON.parse(json)
  for (const summary of summaries) {
    summary.totalMin = getTotalMinutes(summary)
    summary.isFavorite = summary.isFavorite === 1
  }
  return summaries
}

/** Returns the complete recipes with `recipeIds`, in three queries. */
export async function selectRecipes(connection, recipeIds) {
  const parameters = [JSON.stringify(recipeIds)]
  const recipeRows = await recipeTable.selectRows(
    connection,
    'WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  )
  const recipesById = new Map(
    recipeRows.map(({ kcal, proteinG, carbsG, fatG, ingredientIds, ...fields }) => [
      fields.id,
      { ...fields, nutrition: { kcal, proteinG, carbsG, fatG }, ingredients: [], steps: [] },
    ]),
  )

  const childClause = 'WHERE recipeId IN (SELECT value FROM json_each(?)) ORDER BY recipeId, position'
  for (const [listName, table] of Object.entries({ ingredients: ingredientRowTable, steps: stepTable })) {
    for (const { recipeId, position, ...row } of await table.selectRows(connection, childClause, parameters)) {
      recipesById.get(recipeId)[listName].push(row)
    }
  }
  return [...recipesById.values()]
}

/** Inserts or replaces complete recipes. Call it inside a transaction. */
export async function upsertRecipes(connection, recipes) {
  const recipeIds = recipes.map(recipe => recipe.id)
  const recipeRows = recipes.map(recipe => ({
    ...recipe,
    ...recipe.nutrition,
    ingredientIds: [...new Set(recipe.ingredients.map(row => row.ingredientId))],
  }))
  await recipeTable.upsertRows(connection, recipeRows)
  await ingredientRowTable.deleteRows(connection, recipeIds)
  await ingredientRowTable.upsertRows(connection, createChildRows(recipes, 'ingredients'))
  await stepTable.deleteRows(connection, recipeIds)
  await stepTable.upsertRows(connection, createChildRows(recipes, 'steps'))
}

/** Links the rows of `sourceId` to `targetId` in every recipe. Call it inside a transaction. */
export async function relinkIngredientRows(connection, sourceId, targetId) {
  await connection.execute(
    `UPDATE recipe
     SET ingredientIds = (SELECT json_group_array(DISTINCT iif(value = ?, ?, value)) FROM json_each(ingredientIds))
     WHERE id IN (SELECT recipeId FROM recipeIngredient WHERE ingredientId = ?)`,
    [sourceId, targetId, sourceId],
  )
  await connection.execute('UPDATE recipeIngredient SET ingredientId = ? WHERE ingredientId = ?', [targetId, sourceId])
}

export const updateRecipeFavorite = (connection, recipeId, isFavorite) =>
  connection.execute('UPDATE recipe SET isFavorite = ? WHERE id = ?', [Number(isFavorite), recipeId])

/** Deletes a recipe and removes it from the sources of shopping items. Call it inside a transaction. */
export async function deleteRecipe(connection, recipeId) {
  await connection.execute(
    `UPDATE shoppingItem
     SET sourceRecipeIds = (SELECT json_group_array(value) FROM json_each(sourceRecipeIds) WHERE value != ?)
     WHERE ? IN (SELECT value FROM json_each(sourceRecipeIds))`,
    [recipeId, recipeId],
  )
  await recipeTable.deleteRows(connection, [recipeId])
}
