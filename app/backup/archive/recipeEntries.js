// An entry is `{ name, read() }`. `read` resolves with the fields that foreignFormats.js describes.
import { BackupError } from '../BackupError'
import { parseJsonBytes } from '../json/parseJsonBytes'
import { checkEntrySize, checkRecipeCount } from '../limitChecks'
import { gunzip, isGzip } from './decompress'
import { readForeignRecipe } from './foreignFormats'
import { readZipDirectory, readZipEntry } from './zipDirectory'

const RECIPE_EXTENSION_PATTERN = /\.(?:paprika|mela)recipe$/i
// macOS stores the metadata of "Name.paprikarecipe" as "__MACOSX/._Name.paprikarecipe".
const METADATA_PATH_PATTERN = /(?:^|[/\\])(?:__MACOSX[/\\]|\._[^/\\]*$)/

/** Awaits `readBytes` and decodes the recipe in them. Every failure is a BackupError. */
async function decodeRecipe(readBytes, tracker) {
  try {
    const bytes = await readBytes()
    return readForeignRecipe(parseJsonBytes(isGzip(bytes) ? await gunzip(bytes, tracker) : bytes))
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('damaged', cause.message, { cause })
  }
}

/** Returns the recipe entries of the ZIP `file`, wherever they are in it. */
export function listArchiveEntries(file, tracker) {
  const entries = []
  for (const zipEntry of readZipDirectory(file)) {
    const { path, isEncrypted } = zipEntry
    if (!RECIPE_EXTENSION_PATTERN.test(path) || METADATA_PATH_PATTERN.test(path)) continue
    if (isEncrypted) throw new BackupError('encrypted', `The entry ${path} is encrypted`)

    entries.push({
      name: path.split(/[/\\]/).at(-1).replace(RECIPE_EXTENSION_PATTERN, ''),
      read: () => decodeRecipe(() => readZipEntry(file, zipEntry, tracker), tracker),
    })
    checkRecipeCount(entries.length)
  }
  if (entries.length === 0) throw new BackupError('noRecipesInArchive', 'No entry has a known extension')
  return entries
}

/** Returns the one entry of a `file` that is a single recipe. It is read now, so that a failure fails the import. */
export async function listSingleEntry(file, tracker) {
  checkEntrySize(file.size)
  const fields = await decodeRecipe(() => file.readBytes(0, file.size), tracker)
  return [{ name: fields.title, read: async () => fields }]
}
