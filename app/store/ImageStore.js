import { selectReferencedImageNames } from '../database/imageRepository'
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

  constructor({ database, services }) {
    this.#database = database
    this.#services = services
  }

  /** Deletes the files that an interrupted edit or import left. Call it before anything can store an image. */
  async load() {
    this.#storedNames = new Set(await this.#services.fileStorage.listNames())
    await this.deleteUnreferenced([...this.#storedNames].map(getOriginalName))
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

  /** Stores a recipe's photo and returns its name. Rejects with a StorageError when the write fails. */
  storePhoto(uri) {
    return this.#storeImage(uri, { maxSide: PHOTO_MAX_SIDE })
  }

  /** Stores a photographed page, large enough for text recognition, and returns its name. */
  storePage(uri, rotationDegrees = 0) {
    return this.#storeImage(uri, { maxSide: PAGE_MAX_SIDE, rotationDegrees })
  }

  /** Stores encoded image `bytes` unchanged and without a thumbnail, and returns the name. */
  async storeBytes(bytes) {
    const name = this.#createName()
    // Registered first, so that `deleteUnreferenced` also removes a partly written file.
    this.#storedNames.add(name)
    try {
      await wrapStorageErrors(() => this.#services.fileStorage.writeFile(name, bytes))
    } catch (error) {
      await this.#deleteFile(name)
      throw error
    }
    return name
  }

  /** Creates the thumbnail of `name` if it is missing. On failure the full image serves as the thumbnail. */
  async createThumbnail(name) {
    const thumbnailName = getThumbnailName(name)
    if (this.#storedNames.has(thumbnailName)) return
    await this.#renderFile(this.getUri(name), thumbnailName, { maxSide: THUMBNAIL_MAX_SIDE }).catch(() => {})
  }

  /** Deletes those of `names` that nothing refers to. It never rejects: the next launch deletes what remains. */
  async deleteUnreferenced(names) {
    const candidateNames = new Set(names.filter(Boolean))
    if (candidateNames.size === 0) return

    const referencedNames = await this.#database.run(selectReferencedImageNames).catch(() => candidateNames)
    for (const name of candidateNames) {
      if (referencedNames.has(name)) continue
      await this.#deleteFile(name)
      await this.#deleteFile(getThumbnailName(name))
    }
  }

  #createName() {
    return `${this.#services.createId()}.jpg`
  }

  async #storeImage(uri, options) {
    const name = this.#createName()
    await this.#renderFile(uri, name, options)
    await this.createThumbnail(name)
    return name
  }

  async #renderFile(sourceUri, name, options) {
    const temporaryUri = await this.#services.imageEditor.renderJpeg(sourceUri, options)
    await wrapStorageErrors(() => this.#services.fileStorage.storeFile(temporaryUri, name))
    this.#storedNames.add(name)
  }

  async #deleteFile(name) {
    if (this.#storedNames.delete(name)) await this.#services.fileStorage.deleteFile(name).catch(() => {})
  }
}
