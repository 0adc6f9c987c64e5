import { Database } from '../../app/database/Database'
import { NewerDatabaseError } from '../../app/database/migrations'
import { selectSettings, upsertSettings } from '../../app/database/settingRepository'
import { createTestServices } from '../support/createTestServices'

async function openDatabase() {
  const services = await createTestServices()
  return { services, database: await Database.open(services.openDatabase) }
}

const failAfterWriting = async connection => {
  await upsertSettings(connection, { discarded: true })
  throw new Error('operation failed')
}

test('rolls back a transaction that throws', async () => {
  const { database } = await openDatabase()

  await expect(database.runInTransaction(failAfterWriting)).rejects.toThrow('operation failed')

  expect(await database.run(selectSettings)).toEqual({})
})

test('keeps a concurrent write out of a failing transaction', async () => {
  const { database } = await openDatabase()

  await Promise.allSettled([
    database.runInTransaction(failAfterWriting),
    database.run(connection => upsertSettings(connection, { kept: true })),
  ])

  expect(await database.run(selectSettings)).toEqual({ kept: true })
})

test('reports the original error when ROLLBACK also fails', async () => {
  const { services, database } = await openDatabase()
  services.database.failWhen(sql => sql === 'ROLLBACK')

  await expect(database.runInTransaction(failAfterWriting)).rejects.toThrow('operation failed')
})

test('enforces foreign keys', async () => {
  const { database } = await openDatabase()

  const insertion = database.run(connection =>
    connection.execute("INSERT INTO step VALUES ('missing', 0, 'id', 'Stir.')"),
  )

  await expect(insertion).rejects.toThrow('FOREIGN KEY')
})

test('leaves a database from a newer version byte for byte unchanged', async () => {
  const { services, database } = await openDatabase()
  await database.run(connection => connection.executeScript('PRAGMA user_version = 999'))
  await database.close()
  const expectedBytes = Buffer.from(services.database.export())

  await expect(Database.open(services.openDatabase)).rejects.toThrow(NewerDatabaseError)

  expect(expectedBytes.equals(services.database.export())).toBe(true)
})

test('calls onCommit before the next queued operation', async () => {
  const { database } = await openDatabase()
  const events = []

  database.runInTransaction(
    () => 'commit',
    result => events.push(result),
  )
  await database.run(() => events.push('next operation'))

  expect(events).toEqual(['commit', 'next operation'])
})
