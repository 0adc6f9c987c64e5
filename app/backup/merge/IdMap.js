import { BackupError } from '../BackupError'

/** Maps the ids of a backup to those of this installation. */
export class IdMap {
  #localIdsByBackupId = new Map()

  set(backupId, localId) {
    this.#localIdsByBackupId.set(backupId, localId)
  }

  /** Returns null for null. An id that the backup refers to without defining it means that the file is damaged. */
  resolve(backupId) {
    if (backupId === null) return null
    if (!this.#localIdsByBackupId.has(backupId)) throw new BackupError('damaged', `The id ${backupId} is not defined`)
    return this.#localIdsByBackupId.get(backupId)
  }
}
