import { getRotationCandidates, scorePageLegibility } from '../../parsing/photo/pageOrientation'

const isUpright = page => getRotationCandidates(page).length === 0

/** Recognizes the text of stored pages, one image at a time. */
export class PageReader {
  #images
  #services
  #queue = Promise.resolve()

  constructor({ images, services }) {
    this.#images = images
    this.#services = services
  }

  /** Returns `{ pageUri, page }`. `pageUri` names a new, upright copy when the stored image is not upright. */
  readPage(pageUri) {
    const result = this.#queue.then(() => this.#readUprightPage(pageUri))
    this.#queue = result.catch(() => {})
    return result
  }

  async #readUprightPage(pageUri) {
    let bestReading = await this.#recognize(pageUri)
    const rotatedUris = []
    try {
      for (const rotationDegrees of getRotationCandidates(bestReading.page)) {
        const rotatedUri = await this.#images.storeRotatedPage(pageUri, rotationDegrees)
        rotatedUris.push(rotatedUri)
        const reading = await this.#recognize(rotatedUri)
        if (scorePageLegibility(reading.page) > scorePageLegibility(bestReading.page)) bestReading = reading
        if (isUpright(bestReading.page)) break
      }
    } catch (error) {
      await this.#images.deleteUnreferenced(rotatedUris)
      throw error
    }
    await this.#images.deleteUnreferenced(rotatedUris.filter(uri => uri !== bestReading.pageUri))
    return bestReading
  }

  async #recognize(pageUri) {
    return { pageUri, page: await this.#services.textRecognizer.recognize(this.#images.getUri(pageUri)) }
  }
}
