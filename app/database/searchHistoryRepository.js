import { defineTable } from './defineTable'

const searchHistoryTable = defineTable({ name: 'searchHistory', keyColumns: ['query'], columns: ['usedAt'] })

/** Returns the stored queries, most recent first. */
export async function selectSearchQueries(connection) {
  const rows = await searchHistoryTable.selectRows(connection, 'ORDER BY usedAt DESC, rowid DESC')
  return rows.map(row => row.query)
}

export const upsertSearchQuery = (connection, query, usedAt) =>
  searchHistoryTable.upsertRows(connection, [{ query, usedAt }])

export const deleteSearchQueries = searchHistoryTable.deleteRows
