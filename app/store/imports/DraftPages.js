import { MAX_PAGE_COUNT } from '../../domain/limits'
import { parseRecipePages } from '../../parsing'
import { getPhotoErrorCode, hasText } from './photoErrors'

const getReadings = job => job.pageUris.map((pageUri, index) => ({ pageUri, page: job.recognizedPages[index] }))

export const canAddPage = job => job.pageUris.length < MAX_PAGE_COUNT

/**
 * Changes the pages of a ready photo job. Each method resolves with `{ draft }`, or with `{ errorCode }` (a key of
 * PHOTO_ERROR_MESSAGES) and the job unchanged.
 */
export class DraftPages {
  #dependencies

  constructor({ images, jobs, pageReader }) {
    this.#dependencies = { images, jobs, pageReader }
  }

  async addPage(job, temporaryUri) {
    if (!canAddPage(job)) return { errorCode: 'page-limit' }
    return this.#replacePages(job, async newUris => {
      const pageUri = await this.#dependencies.images.storePage(temporaryUri)
      newUris.push(pageUri)
      return [...getReadings(job), await this.#readPage(pageUri, newUris)]
    })
  }

  readAgain(job) {
    return this.#replacePages(job, async newUris => {
      const readings = []
      for (const pageUri of job.pageUris) readings.push(await this.#readPage(pageUri, newUris))
      return readings
    })
  }

  removeLastPage(job) {
    return this.#replacePages(job, async () => getReadings(job).slice(0, -1))
  }

  async #readPage(pageUri, newUris) {
    const reading = await this.#dependencies.pageReader.readPage(pageUri)
    newUris.push(reading.pageUri)
    return reading
  }

  /** `readPages(newUris)` returns the job's next readings, and adds the name of each image it stores to `newUris`. */
  async #replacePages(job, readPages) {
    const { images, jobs } = this.#dependencies
    const newUris = []
    try {
      const readings = await readPages(newUris)
      const recognizedPages = readings.map(reading => reading.page)
      if (!recognizedPages.every(hasText)) return { errorCode: 'no-text' }

      const draft = parseRecipePages(recognizedPages)
      if (!draft) return { errorCode: 'no-recipe' }

      const pageUris = readings.map(reading => reading.pageUri)
      await jobs.update(job.id, { draft, inputUri: pageUris[0], pageUris, recognizedPages })
      return { draft }
    } catch (error) {
      return { errorCode: getPhotoErrorCode(error) }
    } finally {
      await images.deleteUnreferenced(newUris)
    }
  }
}
