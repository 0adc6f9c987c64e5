import { defineTable } from './defineTable'

const importJobTable = defineTable({
  name: 'importJob',
  columns: ['kind', 'inputUri', 'imageUri', 'state', 'error', 'attempts', 'recipeId', 'position'],
  jsonColumns: ['pageUris', 'recognizedPages', 'draft'],
})

export const selectImportJobs = connection => importJobTable.selectRows(connection, 'ORDER BY position')

/** Returns whether the job with `jobId` exists and is not saved yet. */
export async function isImportJobUnsaved(connection, jobId) {
  const rows = await connection.selectAll("SELECT id FROM importJob WHERE id = ? AND state != 'saved'", [jobId])
  return rows.length > 0
}

export const upsertImportJobs = importJobTable.upsertRows

export const deleteImportJobs = importJobTable.deleteRows
