// expo-sqlite on iOS cuts text at a NUL, and a lone surrogate has no UTF-8 form, so it would be read back longer.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu

const encodeScalar = value =>
  typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTER_PATTERN, '\ufffd') : (value ?? null)

/**
 * Returns the generic statements of one table. Rows are plain objects keyed by column name: `jsonColumns` hold any
 * JSON value and `booleanColumns` hold booleans. Bulk statements bind one JSON array, so that any number of rows
 * costs one native call.
 */
export function defineTable({ name, keyColumns = ['id'], columns, jsonColumns = [], booleanColumns = [] }) {
  const valueColumns = [...columns, ...jsonColumns, ...booleanColumns]
  const allColumns = [...keyColumns, ...valueColumns]

  // `WHERE true` lets SQLite tell the upsert clause from a join constraint.
  const upsertSql = `
    INSERT INTO ${name} (${allColumns.join(', ')})
    SELECT ${allColumns.map((column, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (${keyColumns.join(', ')})
    DO UPDATE SET ${valueColumns.map(column => `${column} = excluded.${column}`).join(', ')}`

  function encodeRow(row) {
    return allColumns.map(column => {
      if (booleanColumns.includes(column)) return row[column] ? 1 : 0
      return jsonColumns.includes(column) ? JSON.stringify(row[column] ?? null) : encodeScalar(row[column])
    })
  }

  function decodeRow(row) {
    for (const column of jsonColumns) row[column] = JSON.parse(row[column])
    for (const column of booleanColumns) row[column] = row[column] === 1
    return row
  }

  return {
    /** `clause` is constant SQL, such as `WHERE id = ? ORDER BY position`. */
    async selectRows(connection, clause = '', parameters = []) {
      const rows = await connection.selectAll(`SELECT * FROM ${name} ${clause}`, parameters)
      return rows.map(decodeRow)
    },

    async upsertRows(connection, rows) {
      if (rows.length > 0) await connection.execute(upsertSql, [JSON.stringify(rows.map(encodeRow))])
    },

    /** Deletes the rows whose first key column is in `keys`. */
    async deleteRows(connection, keys) {
      if (keys.length === 0) return
      await connection.execute(`DELETE FROM ${name} WHERE ${keyColumns[0]} IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(keys),
      ])
    },
  }
}
