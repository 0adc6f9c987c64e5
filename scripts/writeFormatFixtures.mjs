// Writes the database and the backup of the current format version, which every later release must open.
import { mkdirSync, writeFileSync } from 'node:fs'

import { FORMAT_VERSION } from '../app/backup/backupFormat'
import { exportBytes } from '../test/backup/support/library'
import { openSampleStore } from '../test/backup/support/sampleLibrary'

const directory = new URL(`../test/fixtures/format-${FORMAT_VERSION}/`, import.meta.url)

const store = await openSampleStore()
const backupBytes = await exportBytes(store)
await store.close()

// Without `recursive` this throws when the directory exists: released fixtures never change.
mkdirSync(directory)
writeFileSync(new URL('backup.json', directory), backupBytes)
writeFileSync(new URL('pipkin.db', directory), store.services.database.export())
