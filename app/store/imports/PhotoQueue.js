import { action, makeObservable, observableRef } from 'mobx'

import { StorageError } from '../../database/StorageError'
import { parseRecipePages } from '../../parsing'
import { getPhotoErrorCode, hasText } from './photoErrors'

/** Turns photos into jobs and gives each pending job one attempt, in order. It runs whichever screen is open. */
export class PhotoQueue {
  /** The number of picked photos that are still being stored, and have no job yet. */
  incomingCount = 0
  #images
  #jobs
  #pageReader
  #isRunning = false
  #isDisposed = false

  constructor({ images, jobs, pageReader }) {
    this.#images = images
    this.#jobs = jobs
    this.#pageReader = pageReader
    makeObservable(this, { incomingCount: observableRef, changeIncomingCount: action })
  }

  /** Returns `{ finishedCount, totalCount }` of the photos in the batch, or null when none is left to read. */
  get progress() {
    const photoJobs = this.#jobs.all.filter(job => job.kind === 'photo')
    const finishedCount = photoJobs.filter(job => job.state !== 'pending' && job.state !== 'processing').length
    const totalCount = photoJobs.length + this.incomingCount
    return finishedCount < totalCount ? { finishedCount, totalCount } : null
  }

  /** Fails the job that the last run left in processing, and continues with the pending ones. */
  async resume() {
    const interruptedJobs = this.#jobs.all.filter(job => job.kind === 'photo' && job.state === 'processing')
    for (const job of interruptedJobs) await this.#failJob(job.id, 'interrupted')
    this.#processPendingJobs()
  }

  dispose() {
    this.#isDisposed = true
  }

  /** Queues one job per image and returns the ids. A file that is not an image is skipped; a failed write rejects. */
  async addPhotos(temporaryUris) {
    const jobIds = []
    let remainingCount = temporaryUris.length
    this.changeIncomingCount(remainingCount)
    try {
      for (const temporaryUri of temporaryUris) {
        const pageUri = await this.#storePage(temporaryUri)
        if (pageUri) jobIds.push(await this.#jobs.add({ kind: 'photo', inputUri: pageUri, pageUris: [pageUri] }))
        remainingCount -= 1
        this.changeIncomingCount(-1)
        this.#processPendingJobs()
      }
    } finally {
      this.changeIncomingCount(-remainingCount)
    }
    return jobIds
  }

  async retryJob(jobId) {
    await this.#jobs.update(jobId, { state: 'pending', error: null })
    this.#processPendingJobs()
  }

  changeIncomingCount(difference) {
    this.incomingCount += difference
  }

  async #storePage(temporaryUri) {
    try {
      return await this.#images.storePage(temporaryUri)
    } catch (error) {
      if (error instanceof StorageError) throw error
      return null
    }
  }

  async #processPendingJobs() {
    if (this.#isRunning) return
    this.#isRunning = true
    const findPendingJob = () => this.#jobs.all.find(job => job.state === 'pending')
    for (let job = findPendingJob(); job && !this.#isDisposed; job = findPendingJob()) await this.#processJob(job)
    this.#isRunning = false
  }

  async #processJob({ id, inputUri, attempts }) {
    try {
      // The attempt is stored first, so that a photo that crashes the app is not read again at each launch.
      await this.#jobs.update(id, { state: 'processing', attempts: attempts + 1 })
      const { pageUri, page } = await this.#pageReader.readPage(inputUri)
      const draft = parseRecipePages([page])
      const outcome = draft ? { state: 'ready' } : { state: 'failed', error: hasText(page) ? 'no-recipe' : 'no-text' }
      await this.#jobs.update(id, {
        ...outcome,
        draft,
        inputUri: pageUri,
        pageUris: [pageUri],
        recognizedPages: [page],
      })
    } catch (error) {
      await this.#failJob(id, getPhotoErrorCode(error))
    }
  }

  /** When the write fails too, the job still fails in memory, so that the queue never picks it up again. */
  async #failJob(jobId, error) {
    const changes = { state: 'failed', error }
    await this.#jobs.update(jobId, changes).catch(() => this.#jobs.cacheChanges(jobId, changes))
  }
}
