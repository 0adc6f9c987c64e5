import { createDiskFullError, interceptStatements } from '../../../dev/standIns/databaseFaults'
import { loadSqlJs } from './loadSqlJs'

/** Converts expo-sqlite's arguments (variadic values, one array, or one object of named values) for sql.js. */
function getBindings(params) {
  const [firstParam] = params
  const isNamed = Object.prototype.toString.call(firstParam) === '[object Object]'
  return isNamed ? firstParam : params.flat().map(value => value ?? null)
}

function createConnection(sqlite) {
  let isClosed = false

  function assertOpen() {
    if (isClosed) throw new Error('Access to closed resource')
  }

  function readRows(sql, params = []) {
    assertOpen()
    const statement = sqlite.prepare(sql)
    try {
      statement.bind(getBindings(params))
      const rows = []
      while (statement.step()) rows.push(statement.getAsObject())
      return rows
    } finally {
      statement.free()
    }
  }

  return {
    async execAsync(sql) {
      assertOpen()
      sqlite.exec(sql)
    },
    async runAsync(sql, ...params) {
      readRows(sql, params)
      return readRows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0]
    },
    getAllAsync: async (sql, ...params) => readRows(sql, params),
    async closeAsync() {
      assertOpen()
      isClosed = true
    },
  }
}

/** Returns openDatabase and its controls. Every connection opens the same file, which starts as `initialBytes`. */
export async function createTestDatabase(initialBytes) {
  const { Database } = await loadSqlJs()
  const sqlite = new Database(initialBytes?.slice())
  let shouldFail = null

  const database = {
    /** The SQL text of every statement attempted, in order. */
    statements: [],

    /** Makes each statement for which `predicate(sql, params)` is true fail as on a full disk. Null clears it. */
    failWhen(predicate) {
      shouldFail = predicate
    },

    /** Returns the bytes of the database file. */
    export() {
      const [[foreignKeys]] = sqlite.exec('PRAGMA foreign_keys')[0].values
      const bytes = sqlite.export()
      sqlite.exec(`PRAGMA foreign_keys = ${foreignKeys}`)
      return bytes
    },
  }

  function inspectStatement(sql, params) {
    database.statements.push(sql)
    if (shouldFail?.(sql, params)) throw createDiskFullError()
  }

  async function openDatabase() {
    // sql.js exports by closing and reopening the file, which resets pragmas and rolls back as a restart does.
    sqlite.export()
    return interceptStatements(createConnection(sqlite), inspectStatement)
  }

  return { database, openDatabase }
}
