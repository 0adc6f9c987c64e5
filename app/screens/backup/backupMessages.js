import { formatCount } from '../../domain/formatCount'
import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_BYTES, MAX_BACKUP_RECIPE_COUNT, MAX_PAGE_COUNT } from '../../domain/limits'

const BYTE_UNITS = ['KB', 'MB', 'GB']

export function formatByteCount(byteCount) {
  const unitIndex = Math.max(
    0,
    BYTE_UNITS.findLastIndex((unit, index) => byteCount >= 1024 ** (index + 1)),
  )
  const value = byteCount / 1024 ** (unitIndex + 1)
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`
}

const ENTRY_LIMIT = formatByteCount(MAX_BACKUP_ENTRY_BYTES)
const EDITED_FILE_ADVICE = 'If it was changed in a text editor, choose the original.'
const STORAGE_FAILURE = { icon: 'cellphone-remove', title: 'Not enough storage' }
const OVERSIZE_FAILURE = { icon: 'weight', title: 'This file is too large' }

const IMPORT_FAILURES = {
  cancelled: { icon: 'cancel', tint: 'yellow', title: 'Import cancelled' },
  storageFull: { ...STORAGE_FAILURE, message: 'Free up some space on your phone, then try again.' },
  empty: { title: 'This file is empty', message: 'It may not have finished downloading. Try another copy.' },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its end is missing, as if a download or a copy had stopped early. Try another copy.',
  },
  damaged: {
    title: 'This file is damaged',
    message: `Part of it is missing or can't be read. ${EDITED_FILE_ADVICE}`,
  },
  wrongEncoding: {
    title: "This file's text can't be read",
    message: 'If you opened it in a text editor, save it again as UTF-8, or choose the original.',
  },
  foreign: {
    icon: 'file-question-outline',
    title: "This isn't a backup",
    message: 'Choose a Pipkin backup, or a recipe export from Paprika or Mela.',
  },
  noRecipesInArchive: {
    icon: 'folder-zip-outline',
    title: 'No recipes in this ZIP file',
    message: 'If a backup is inside, unzip it first. From Paprika, export in Paprika Recipe Format, not HTML.',
  },
  encrypted: {
    icon: 'lock-outline',
    title: 'This file has a password',
    message: 'Export your recipes again without one.',
  },
  newerVersion: {
    icon: 'update',
    title: 'This backup needs a newer Pipkin',
    message: 'It was made by a later version. Update the app, then import it again.',
  },
  fileTooLarge: { ...OVERSIZE_FAILURE, message: `Pipkin imports files of up to ${formatByteCount(MAX_BACKUP_BYTES)}.` },
  entryTooLarge: { ...OVERSIZE_FAILURE, message: `One recipe or photo in it is over the limit of ${ENTRY_LIMIT}.` },
  tooManyRecipes: {
    ...OVERSIZE_FAILURE,
    message: `Pipkin imports up to ${formatCount(MAX_BACKUP_RECIPE_COUNT, 'recipe')} from one file.`,
  },
  unexpected: { title: "Couldn't open this file", message: 'Save it to your phone first, then choose it again.' },
}

const EXPORT_FAILURES = {
  cancelled: { icon: 'cancel', tint: 'yellow', title: 'Export cancelled', message: 'No backup was made.' },
  storageFull: { ...STORAGE_FAILURE, message: 'No backup was made. Free up some space on your phone, then try again.' },
  unexpected: { title: "Couldn't export", message: 'No backup was made. Please try again.' },
}

const SECTION_NAMES = {
  version: 'version number',
  settings: 'settings',
  categories: 'categories',
  ingredients: 'ingredients',
  images: 'photos',
  recipes: 'recipes',
  shoppingItems: 'shopping list',
}

/** Returns `{ icon, tint, title, message }` for the failed `state` of an `operation`. */
export function describeFailure(operation, { errorCode, recipeTitle, sectionName }) {
  const failures = operation === 'export' ? EXPORT_FAILURES : IMPORT_FAILURES
  const failure = { icon: 'file-alert-outline', tint: 'red', ...(failures[errorCode] ?? failures.unexpected) }
  if (recipeTitle) return { ...failure, message: `The recipe “${recipeTitle}” can't be read. Try another copy.` }
  if (errorCode !== 'damaged' || !sectionName) return failure
  return { ...failure, message: `Its ${SECTION_NAMES[sectionName]} can't be read. ${EDITED_FILE_ADVICE}` }
}

/** What a notice about one recipe says, by its code. */
export const NOTICES = {
  skippedUnreadable: { isSkipped: true, message: "Skipped: it's damaged and can't be read" },
  skippedTooLarge: { isSkipped: true, message: `Skipped: it's over the limit of ${ENTRY_LIMIT}` },
  skippedEmpty: { isSkipped: true, message: 'Skipped: it has no ingredients or steps' },
  adjusted: { message: "Part of it didn't fit and was moved to its notes" },
  unreadablePhoto: { message: "Added without a photo that couldn't be opened" },
  tooManyPhotos: { message: `Added with its first ${MAX_PAGE_COUNT + 1} photos` },
  missingImage: { message: 'A photo was already missing when the backup was made' },
  missingAtExport: { message: 'One photo is missing from this phone' },
}
