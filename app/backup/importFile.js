import { selectRecipeHeaders } from '../database/backupRepository'
import { isGzip } from './archive/decompress'
import { mergeArchive } from './archive/mergeArchive'
import { hasRecipeKeys } from './archive/foreignFormats'
import { listArchiveEntries, listSingleEntry } from './archive/recipeEntries'
import { isZip } from './archive/zipDirectory'
import { BackupError } from './BackupError'
import { indexJsonFile } from './json/indexJsonFile'
import { checkFileSize } from './limitChecks'
import { mergeBackup } from './merge/mergeBackup'
import { isBackup, openBackup } from './openBackup'

const SIGNATURE_LENGTH = 4

/** Tells the format of `file` by its content, and returns `context => Promise`, which merges it into the library. */
async function openSource(file, tracker) {
  checkFileSize(file.size)
  if (file.size === 0) throw new BackupError('empty', 'The file has no bytes')

  const createArchiveMerge = entries => context => mergeArchive(entries, context)
  const signature = file.readBytes(0, SIGNATURE_LENGTH)
  if (isZip(signature)) return createArchiveMerge(listArchiveEntries(file, tracker))
  if (isGzip(signature)) return createArchiveMerge(await listSingleEntry(file, tracker))

  const index = await indexJsonFile(file, tracker)
  if (isBackup(file, index)) {
    const backup = openBackup(file, index)
    return context => mergeBackup(backup, context)
  }
  if (hasRecipeKeys([...index.keys()])) return createArchiveMerge(await listSingleEntry(file, tracker))
  throw new BackupError('foreign', 'The JSON object is neither a backup nor a recipe')
}

/**
 * Runs `merge(context)` in one transaction. It fills in `summary`, and passes the name of every image that it stores
 * or replaces to `trackImage`: after a commit or a rollback, those that nothing refers to are deleted.
 */
async function runMerge(merge, { changeLibrary, services, images, ingredients, settings }, tracker) {
  const summary = {
    ...{ addedCount: 0, updatedCount: 0, unchangedCount: 0 },
    ...{ categoryCount: 0, ingredientEditCount: 0, shoppingItemCount: 0 },
    notices: [],
  }
  const trackedImageNames = []
  function trackImage(name) {
    trackedImageNames.push(name)
    return name
  }

  try {
    await changeLibrary(async connection => {
      const storedHeaders = new Map((await selectRecipeHeaders(connection)).map(header => [header.id, header]))
      await merge({ connection, services, images, ingredients, settings, tracker, storedHeaders, summary, trackImage })
      await tracker.checkCancellation()
    })
    return summary
  } finally {
    await images.deleteUnreferenced(trackedImageNames)
  }
}

/**
 * Imports the backup, Paprika export or Mela export at `uri`, completely or not at all, and returns the summary.
 * `notices` in it are `{ recipeTitle, code }`.
 */
export async function importFile(uri, stores, tracker) {
  const file = stores.services.fileStorage.openTemporaryFile(uri)
  try {
    return await runMerge(await openSource(file, tracker), stores, tracker)
  } finally {
    file.close()
  }
}
