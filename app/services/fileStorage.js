import { Directory, File, FileMode, Paths } from 'expo-file-system'

const imageDirectory = new Directory(Paths.document, 'images')
const temporaryDirectory = new Directory(Paths.cache, 'temporary')
// expo-document-picker copies into this directory on both platforms.
const documentPickerDirectory = new Directory(Paths.cache, 'DocumentPicker')

export const fileStorage = {
  getUri: name => getFile(imageDirectory, name).uri,

  async listNames() {
    return imageDirectory.exists ? imageDirectory.list().map(file => file.name) : []
  },

  async storeFile(temporaryUri, name) {
    imageDirectory.create({ idempotent: true })
    await new File(temporaryUri).move(getFile(imageDirectory, name), { overwrite: true })
  },

  async readFile(name) {
    const file = getFile(imageDirectory, name)
    return file.exists ? file.bytes() : null
  },

  async writeFile(name, bytes) {
    imageDirectory.create({ idempotent: true })
    getFile(imageDirectory, name).write(bytes)
  },

  async deleteFile(name) {
    deleteIfPresent(getFile(imageDirectory, name))
  },

  createTemporaryFile(fileName) {
    const file = getFile(temporaryDirectory, fileName)
    file.create({ intermediates: true, overwrite: true })
    const handle = file.open(FileMode.WriteOnly)
    return {
      writeBytes: bytes => handle.writeBytes(bytes),
      close() {
        handle.close()
        return file.uri
      },
    }
  },

  openTemporaryFile(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    return {
      size: handle.size,
      readBytes(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: () => handle.close(),
    }
  },

  async deleteTemporaryFile(uri) {
    // An image shared on Android has a content URI, which addresses the other app's original.
    if (uri.startsWith('file:')) deleteIfPresent(new File(uri))
  },

  async clearTemporaryFiles() {
    deleteIfPresent(temporaryDirectory)
    deleteIfPresent(documentPickerDirectory)
  },
}

function getFile(directory, name) {
  if (['', '.', '..'].includes(name) || /[/\\]/.test(name)) {
    throw new Error(`name must be a single path segment, received ${JSON.stringify(name)}`)
  }
  return new File(directory, name)
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete()
}
