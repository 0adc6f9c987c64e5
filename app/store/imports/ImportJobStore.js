import { action, makeObservable, observableRef } from 'mobx'

import {
  deleteImportJobs,
  isImportJobUnsaved,
  selectImportJobs,
  upsertImportJobs,
} from '../../database/importJobRepository'

const JOB_DEFAULTS = {
  pageUris: [],
  recognizedPages: [],
  imageUri: null,
  state: 'pending',
  error: null,
  draft: null,
  attempts: 0,
  recipeId: null,
}

export const getJobImageNames = job => [job.imageUri, ...job.pageUris]

/** The changes that mark a job as saved. It releases its images, so that they are deleted with the recipe. */
export const getSavedFields = recipeId => ({
  state: 'saved',
  error: null,
  recipeId,
  pageUris: [],
  recognizedPages: [],
  imageUri: null,
})

/**
 * Holds every import job as an immutable object, oldest first, and deletes the images that a job stops referring to.
 * `recognizedPages` is parallel to `pageUris` once the pages have been read.
 */
export class ImportJobStore {
  all = []
  #dependencies

  constructor({ database, services, images }) {
    this.#dependencies = { database, services, images }
    makeObservable(this, { all: observableRef, cacheJobs: action })
  }

  async load() {
    this.cacheJobs(await this.#dependencies.database.run(selectImportJobs))
  }

  getJob(jobId) {
    return this.all.find(job => job.id === jobId)
  }

  /** Stores a new job and returns its id. Once every earlier job is saved, it starts a new batch and clears them. */
  async add(fields) {
    const { database, images, services } = this.#dependencies
    if (this.all.every(job => job.state === 'saved')) await this.remove(job => job.state === 'saved').catch(() => {})

    const job = { ...JOB_DEFAULTS, ...fields, id: services.createId() }
    try {
      await database.run(async connection => {
        job.position = (this.all.at(-1)?.position ?? 0) + 1
        await upsertImportJobs(connection, [job])
        this.cacheJobs([...this.all, job])
      })
    } finally {
      await images.deleteUnreferenced(getJobImageNames(job))
    }
    return job.id
  }

  /** Stores `changes`, unless the job was removed or saved in the meantime. */
  async update(jobId, changes) {
    const { database, images } = this.#dependencies
    const imageNames = [this.getJob(jobId), changes].flatMap(fields => getJobImageNames({ ...JOB_DEFAULTS, ...fields }))
    try {
      await database.run(async connection => {
        if (await this.writeChanges(connection, jobId, changes)) this.cacheChanges(jobId, changes)
      })
    } finally {
      await images.deleteUnreferenced(imageNames)
    }
  }

  /** Removes the jobs that pass `predicate` once every earlier change is stored. */
  async remove(predicate) {
    const { database, images } = this.#dependencies
    const removedJobs = await database.run(async connection => {
      const jobs = this.all.filter(predicate)
      await deleteImportJobs(
        connection,
        jobs.map(job => job.id),
      )
      this.cacheJobs(this.all.filter(job => !predicate(job)))
      return jobs
    })
    await images.deleteUnreferenced(removedJobs.flatMap(getJobImageNames))
  }

  /** The database half of `update`, for a caller's transaction. Returns whether the job was written. */
  async writeChanges(connection, jobId, changes) {
    if (!(await isImportJobUnsaved(connection, jobId))) return false
    await upsertImportJobs(connection, [{ ...this.getJob(jobId), ...changes }])
    return true
  }

  /** The memory half of `update`. */
  cacheChanges(jobId, changes) {
    this.cacheJobs(this.all.map(job => (job.id === jobId ? { ...job, ...changes } : job)))
  }

  cacheJobs(jobs) {
    this.all = jobs
  }
}
