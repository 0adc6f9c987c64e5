import { defineTable } from './defineTable'

const categoryTable = defineTable({ name: 'category', columns: ['name', 'position'] })

export const selectCategories = connection => categoryTable.selectRows(connection, 'ORDER BY position')

export const upsertCategories = categoryTable.upsertRows

export const deleteCategories = categoryTable.deleteRows
