import { INITIAL_SCHEMA } from './001-initialSchema'

// The script at index N upgrades schema version N to N + 1. A released script never changes.
const MIGRATIONS = [INITIAL_SCHEMA]

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError'
}

/** Configures the connection and applies pending migrations. A newer database is rejected before any write. */
export async function migrateDatabase(database) {
  const [{ user_version: storedVersion }] = await database.run(connection =>
    connection.selectAll('PRAGMA user_version'),
  )
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`)
  }

  await database.run(connection => connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'))
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.runInTransaction(connection =>
      connection.executeScript(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    )
  }
}
