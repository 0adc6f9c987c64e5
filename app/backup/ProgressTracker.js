import { BackupError } from './BackupError'

const YIELD_INTERVAL_MS = 100

/** Reports the progress of one export or import, lets the interface render during it, and cancels it. */
export class ProgressTracker {
  isCancelled = false
  #clock
  #onProgress
  #progress = null
  #lastYieldTime

  /** `onProgress` receives `{ phase, completedCount, totalCount }`. */
  constructor(clock, onProgress) {
    this.#clock = clock
    this.#onProgress = onProgress
    this.#lastYieldTime = clock.getTime()
  }

  cancel() {
    this.isCancelled = true
  }

  report(phase, completedCount, totalCount) {
    const isNewPhase = phase !== this.#progress?.phase
    this.#progress = { phase, completedCount, totalCount }
    if (isNewPhase) this.#onProgress(this.#progress)
    return this.checkCancellation()
  }

  /** Rejects once cancelled. File access is synchronous, so only the timer here lets a tap on Cancel through. */
  async checkCancellation() {
    if (Math.abs(this.#clock.getTime() - this.#lastYieldTime) >= YIELD_INTERVAL_MS) {
      this.#onProgress(this.#progress)
      await new Promise(resolve => setTimeout(resolve, 0))
      this.#lastYieldTime = this.#clock.getTime()
    }
    if (this.isCancelled) throw new BackupError('cancelled', 'The operation was cancelled')
  }
}
