import { selectUnreferencedImageNames } from '../database/imageRepository'
import { wrapStorageErrors } from '../database/StorageError'

const PHOTO_MAX_SIDE = 1600
// Text recognition loses small print below about 2,500 pixels.
const PAGE_MAX_SIDE = 3000
const THUMBNAIL_MAX_SIDE = 480
const THUMBNAIL_PREFIX = 'thumbnail-'

const getThumbnailName = name => THUMBNAIL_PREFIX + name
const getOriginalName = name => (name.startsWith(THUMBNAIL_PREFIX) ? name.slice(THUMBNAIL_PREFIX.length) : name)

/** Images in app storage. The database refers to each by its generated file name; a thumbnail is optional. */
export class ImageStore {
  #database
  #services
  #storedNames = new Set()
  #isDisposed = false

  constructor({ database, services }) {
    this.#database = database
    this.#services = services
  }

  /** Deletes the files that an interrupted edit, import or export left. Call it before anything can store an image. */
  async load() {
    const { fileStorage } = this.#services
    await fileStorage.clearTemporaryFiles().catch(() => {})
    this.#storedNames = new Set(await fileStorage.listNames())
    await this.deleteUnreferenced([...this.#storedNames].map(getOriginalName))
    this.createMissingThumbnails()
  }

  dispose() {
    this.#isDisposed = true
  }

  hasImage(name) {
    return this.#storedNames.has(name)
  }

  getUri(name) {
    return this.#services.fileStorage.getUri(name)
  }

  getThumbnailUri(name) {
    const thumbnailName = getThumbnailName(name)
    return this.getUri(this.#storedNames.has(thumbnailName) ? thumbnailName : name)
  }

  /** Moves a recipe's photo into storage and returns its name. Rejects with a StorageError when the write fails. */
  storePhoto(temporaryUri) {
    return this.#moveImage(temporaryUri, { maxSide: PHOTO_MAX_SIDE })
  }

  /** Moves a photographed page into storage, large enough for text recognition, and returns its name. */
  storePage(temporaryUri) {
    return this.#moveImage(temporaryUri, { maxSide: PAGE_MAX_SIDE, rotationDegrees: 0 })
  }

  /** Stores a rotated copy of the stored page `name`, and returns the copy's name. */
  storeRotatedPage(name, rotationDegrees) {
    return this.#storeImage(this.getUri(name), { maxSide: PAGE_MAX_SIDE, rotationDegrees })
  }

  /** Stores encoded image `bytes` unchanged and without a thumbnail, and returns the name. */
  async storeBytes(bytes) {
    const name = this.#createName()
    await this.#writeFile(name, () => this.#services.fileStorage.writeFile(name, bytes))
    return name
  }

  /** Writes encoded image `bytes` of any type to a temporary file for `storePhoto` or `storePage`. Returns its URI. */
  writeTemporaryImage(bytes) {
    return wrapStorageErrors(async () => {
      const file = this.#services.fileStorage.createTemporaryFile(this.#createName())
      try {
        file.writeBytes(bytes)
      } catch (error) {
        await this.#deleteTemporaryFile(file.close())
        throw error
      }
      return file.close()
    })
  }

  /** Restored images have no thumbnail. This never rejects, and the next launch continues it. */
  async createMissingThumbnails() {
    for (const name of [...this.#storedNames].filter(name => name === getOriginalName(name))) {
      if (this.#isDisposed) return
      if (this.hasImage(name) && !this.hasImage(getThumbnailName(name))) await this.#createThumbnail(name)
    }
  }

  /** Deletes those of `names` that nothing refers to. It never rejects: the next launch deletes what remains. */
  async deleteUnreferenced(names) {
    const candidateNames = names.filter(Boolean)
    if (candidateNames.length === 0) return

    const unreferencedNames = await this.#database
      .run(connection => selectUnreferencedImageNames(connection, candidateNames))
      .catch(() => [])
    for (const name of unreferencedNames) {
      await this.#deleteFile(name)
      await this.#deleteFile(getThumbnailName(name))
    }
  }

  #createName() {
    return `${this.#services.createId()}.jpg`
  }

  async #moveImage(temporaryUri, options) {
    try {
      return await this.#storeImage(temporaryUri, options)
    } finally {
      await this.#deleteTemporaryFile(temporaryUri)
    }
  }

  async #storeImage(uri, options) {
    const name = this.#createName()
    await this.#renderFile(uri, name, options)
    await this.#createThumbnail(name)
    return name
  }

  /** On failure the full image serves as the thumbnail. */
  #createThumbnail(name) {
    return this.#renderFile(this.getUri(name), getThumbnailName(name), { maxSide: THUMBNAIL_MAX_SIDE }).catch(() => {})
  }

  async #renderFile(sourceUri, name, options) {
    const temporaryUri = await this.#services.imageEditor.renderJpeg(sourceUri, options)
    try {
      await this.#writeFile(name, () => this.#services.fileStorage.storeFile(temporaryUri, name))
    } catch (error) {
      await this.#deleteTemporaryFile(temporaryUri)
      throw error
    }
  }

  /** A failed `write` can leave part of the file. */
  async #writeFile(name, write) {
    try {
      await wrapStorageErrors(write)
      this.#storedNames.add(name)
    } catch (error) {
      await this.#services.fileStorage.deleteFile(name).catch(() => {})
      throw error
    }
  }

  async #deleteFile(name) {
    if (this.#storedNames.delete(name)) await this.#services.fileStorage.deleteFile(name).catch(() => {})
  }

  #deleteTemporaryFile(uri) {
    return this.#services.fileStorage.deleteTemporaryFile(uri).catch(() => {})
  }
}
