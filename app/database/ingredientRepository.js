import { defineTable } from './defineTable'

const ingredientTable = defineTable({
  name: 'ingredient',
  columns: ['name', 'displayName', 'shoppingCategory', 'parentId', 'illustrationId', 'gramsPerCup'],
  jsonColumns: ['seasonMonths', 'aliases'],
  booleanColumns: ['isUserCreated', 'isUserEdited'],
})

export const selectIngredients = connection => ingredientTable.selectRows(connection)

export const upsertIngredients = ingredientTable.upsertRows
