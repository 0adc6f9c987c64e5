import { attemptWrite } from './attemptWrite'
import { DraftPages } from './imports/DraftPages'
import { getJobImageNames, getSavedFields, ImportJobStore } from './imports/ImportJobStore'
import { PageReader } from './imports/PageReader'
import { PhotoQueue } from './imports/PhotoQueue'
import { WebImport } from './imports/WebImport'

/** A web job that is not ready belongs to the screen that started it. */
const isObsoleteAtLaunch = job => job.state === 'saved' || (job.kind === 'web' && job.state !== 'ready')

/** The life cycle of import jobs, from launch to the saved recipe. `photos` reads new photos; `pages` serves Review. */
export class ImportStore {
  #dependencies

  constructor({ database, services, images, recipes }) {
    const jobs = new ImportJobStore({ database, services, images })
    const pageReader = new PageReader({ images, services })
    this.#dependencies = { services, images, recipes, jobs }
    this.photos = new PhotoQueue({ images, jobs, pageReader })
    this.pages = new DraftPages({ images, jobs, pageReader })
    recipes.addChangeListener(({ type, recipeId }) => type === 'saved' && this.#completeManualEntry(recipeId))
  }

  /** The jobs that the queue lists, oldest first. */
  get queuedJobs() {
    const { jobs, recipes } = this.#dependencies
    return jobs.all.filter(job => {
      if (job.state === 'saved') return Boolean(recipes.getSummary(job.recipeId))
      return job.kind === 'photo' || job.state === 'ready'
    })
  }

  get readyJobs() {
    return this.queuedJobs.filter(job => job.state === 'ready')
  }

  get failedJobs() {
    return this.queuedJobs.filter(job => job.state === 'failed')
  }

  /** A failed write never stops start-up: the next launch repeats the clean-up. */
  async load() {
    const { jobs } = this.#dependencies
    await jobs.load()
    await jobs.remove(isObsoleteAtLaunch).catch(() => {})
    await this.photos.resume()
    this.#queueInterruptedPick()
  }

  dispose() {
    this.photos.dispose()
  }

  getJob(jobId) {
    return this.#dependencies.jobs.getJob(jobId)
  }

  createWebImport() {
    return new WebImport(this.#dependencies)
  }

  discardJob(jobId) {
    return this.#dependencies.jobs.remove(job => job.id === jobId)
  }

  /** Stores `recipe` and marks the job as saved in one transaction. Returns the recipe's id. */
  async saveRecipe(jobId, recipe) {
    const { images, jobs, recipes } = this.#dependencies
    const job = jobs.getJob(jobId)
    const recipeId = await recipes.save(recipe, {
      writeRelatedRows: (connection, id) => jobs.writeChanges(connection, jobId, getSavedFields(id)),
      onCommit: id => jobs.cacheChanges(jobId, getSavedFields(id)),
    })
    if (job) await images.deleteUnreferenced(getJobImageNames(job))
    return recipeId
  }

  /** Android can destroy the app while the camera or the gallery is open. */
  async #queueInterruptedPick() {
    const { services } = this.#dependencies
    const temporaryUris = await services.imagePicker.getPendingPhotos().catch(() => [])
    await attemptWrite(services, () => this.photos.addPhotos(temporaryUris))
  }

  /** Marks a failed photo as saved once a manually entered recipe keeps its page. On failure it can be discarded. */
  async #completeManualEntry(recipeId) {
    const { jobs, recipes } = this.#dependencies
    if (this.failedJobs.length === 0) return

    const recipe = await recipes.loadRecipe(recipeId).catch(() => null)
    const job = this.failedJobs.find(({ inputUri }) => recipe?.sourceImageUris.includes(inputUri))
    if (job) await jobs.update(job.id, getSavedFields(recipeId)).catch(() => {})
  }
}
