import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_BYTES, MAX_BACKUP_RECIPE_COUNT } from '../domain/limits'
import { BackupError } from './BackupError'

const createLimitCheck = (code, limit) => value => {
  if (value > limit) throw new BackupError(code, `The value ${value} exceeds the limit ${limit}`)
}

export const checkFileSize = createLimitCheck('fileTooLarge', MAX_BACKUP_BYTES)
export const checkEntrySize = createLimitCheck('entryTooLarge', MAX_BACKUP_ENTRY_BYTES)
export const checkRecipeCount = createLimitCheck('tooManyRecipes', MAX_BACKUP_RECIPE_COUNT)
