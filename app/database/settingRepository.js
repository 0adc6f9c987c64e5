import { defineTable } from './defineTable'

const settingTable = defineTable({ name: 'setting', keyColumns: ['key'], columns: [], jsonColumns: ['value'] })

/** Returns the stored settings as one object. */
export async function selectSettings(connection) {
  const rows = await settingTable.selectRows(connection)
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]))
}

export function upsertSettings(connection, settings) {
  const rows = Object.entries(settings).map(([key, value]) => ({ key, value }))
  return settingTable.upsertRows(connection, rows)
}
