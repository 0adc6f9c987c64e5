import { migrateDatabase } from './migrations'
import { wrapStorageErrors } from './StorageError'

const createConnection = sqlite => ({
  selectAll: (sql, parameters = []) => wrapStorageErrors(() => sqlite.getAllAsync(sql, parameters)),
  execute: (sql, parameters = []) => wrapStorageErrors(() => sqlite.runAsync(sql, parameters)),
  executeScript: sql => wrapStorageErrors(() => sqlite.execAsync(sql)),
})

async function executeTransaction(connection, operation) {
  await connection.executeScript('BEGIN IMMEDIATE')
  try {
    const result = await operation(connection)
    await connection.executeScript('COMMIT')
    return result
  } catch (error) {
    // A full disk can end the transaction by itself. ROLLBACK then fails, and must not hide the original error.
    await connection.executeScript('ROLLBACK').catch(() => {})
    throw error
  }
}

/**
 * Serializes all access to one SQLite connection, because a query issued during another caller's transaction would
 * become part of it. An operation must not await another `run` or `runInTransaction`: that is a deadlock.
 */
export class Database {
  #sqlite
  #connection
  #queue = Promise.resolve()

  static async open(openSqlite) {
    const database = new Database(await openSqlite())
    try {
      await migrateDatabase(database)
      return database
    } catch (error) {
      await database.close()
      throw error
    }
  }

  constructor(sqlite) {
    this.#sqlite = sqlite
    this.#connection = createConnection(sqlite)
  }

  /** Queues `operation(connection)` without a transaction: for reads and for a single write statement. */
  run(operation) {
    const result = this.#queue.then(() => operation(this.#connection))
    this.#queue = result.catch(() => {})
    return result
  }

  /**
   * Queues `operation(connection)` in a transaction. The synchronous `onCommit(result)` runs before the next queued
   * operation, so memory that it updates is never behind the database for that operation.
   */
  runInTransaction(operation, onCommit) {
    return this.run(async connection => {
      const result = await executeTransaction(connection, operation)
      onCommit?.(result)
      return result
    })
  }

  close() {
    return this.run(() => this.#sqlite.closeAsync())
  }
}
