import { action, makeObservable, observableRef } from 'mobx'

import { BackupError } from '../backup/BackupError'
import { exportBackup } from '../backup/exportBackup'
import { importFile } from '../backup/importFile'
import { ProgressTracker } from '../backup/ProgressTracker'
import { StorageError } from '../database/StorageError'

const IDLE_STATE = { status: 'idle' }

function describeFailure(error) {
  if (error instanceof BackupError) return { errorCode: error.code, ...error.location }
  return { errorCode: error instanceof StorageError ? 'storageFull' : 'unexpected' }
}

/**
 * Runs one export or import at a time. `state.status` is 'idle', 'running' (with `progress`, which is null until the
 * work starts, and `isCancelling`), 'exported' (`result`), 'imported' (`summary`) or 'failed' (`errorCode`, and the
 * `location` fields of a BackupError).
 */
export class BackupStore {
  state = IDLE_STATE
  #root
  #tracker = null

  constructor(root) {
    this.#root = root
    makeObservable(this, { state: observableRef, setState: action })
  }

  get isRunning() {
    return this.state.status === 'running'
  }

  dispose() {
    this.#tracker?.cancel()
  }

  /** Writes a backup. A single file goes straight to the share sheet. Rejects only with a StorageError. */
  async exportLibrary() {
    await this.#run(async tracker => ({ status: 'exported', result: await exportBackup(this.#root, tracker) }))
    const files = this.state.result?.files
    if (files?.length === 1) await this.shareFile(files[0])
  }

  /** The share sheet does not report whether the file was saved, so only its failure changes the state. */
  async shareFile({ uri }) {
    const { sharing, showToast } = this.#root.services
    await sharing
      .shareFile(uri, { mimeType: 'application/json' })
      .catch(() => showToast({ text: "Couldn't open the share sheet. Try again." }))
  }

  /** Asks for a file and imports it. Rejects only with a StorageError. */
  pickAndImport() {
    const { documentPicker, fileStorage } = this.#root.services
    return this.#run(async tracker => {
      const document = await documentPicker.pickDocument()
      if (!document) return IDLE_STATE
      try {
        const summary = await importFile(document.uri, this.#root, tracker)
        this.#root.images.createMissingThumbnails()
        return { status: 'imported', summary }
      } finally {
        await fileStorage.deleteTemporaryFile(document.uri).catch(() => {})
      }
    })
  }

  cancel() {
    if (!this.isRunning) return
    this.#tracker.cancel()
    this.setState({ ...this.state, isCancelling: true })
  }

  /** Forgets the last outcome. An exported file stays until the next launch, since another app may still be reading it. */
  reset() {
    if (!this.isRunning) this.setState(IDLE_STATE)
  }

  setState(state) {
    this.state = state
  }

  /** Runs `operation(tracker)`, which resolves with the final state. */
  async #run(operation) {
    if (this.isRunning) return
    const { clock, device } = this.#root.services
    const setKeepAwake = isAwake => device.setKeepAwake(isAwake).catch(() => {})
    this.#tracker = new ProgressTracker(clock, progress => this.setState({ ...this.state, progress }))
    this.setState({ status: 'running', progress: null, isCancelling: false })
    setKeepAwake(true)
    try {
      this.setState(await operation(this.#tracker))
    } catch (error) {
      this.setState({ status: 'failed', ...describeFailure(error) })
      if (error instanceof StorageError) throw error
    } finally {
      setKeepAwake(false)
    }
  }
}
