import { defineTable } from './defineTable'

const shoppingItemTable = defineTable({
  name: 'shoppingItem',
  columns: ['ingredientId', 'customName', 'quantity', 'unit', 'packageSize', 'shoppingCategory', 'position'],
  jsonColumns: ['sourceRecipeIds'],
  booleanColumns: ['checked'],
})

export const selectShoppingItems = connection => shoppingItemTable.selectRows(connection, 'ORDER BY position')

export const upsertShoppingItems = shoppingItemTable.upsertRows

export const deleteShoppingItems = shoppingItemTable.deleteRows

export const updateShoppingItemsChecked = (connection, itemIds, checked) =>
  connection.execute('UPDATE shoppingItem SET checked = ? WHERE id IN (SELECT value FROM json_each(?))', [
    Number(checked),
    JSON.stringify(itemIds),
  ])
