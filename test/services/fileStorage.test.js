// jest-expo backs expo-file-system with the in-memory native module that the package ships.
import { File, Paths } from 'expo-file-system'

import { fileStorage } from '../../app/services/fileStorage'

const BYTES = Uint8Array.of(1, 2, 3, 4, 5)

function createCacheFile(...segments) {
  const file = new File(Paths.cache, ...segments)
  file.create({ intermediates: true })
  file.write(BYTES)
  return file
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
})

describe('stored files', () => {
  test('lists no names on a fresh install', async () => {
    expect(await fileStorage.listNames()).toEqual([])
  })

  test('lists the name of a written file', async () => {
    await fileStorage.writeFile('tart.jpg', BYTES)

    expect(await fileStorage.listNames()).toEqual(['tart.jpg'])
  })

  test('reads the bytes that were written', async () => {
    await fileStorage.writeFile('tart.jpg', BYTES)

    expect(await fileStorage.readFile('tart.jpg')).toEqual(BYTES)
  })

  test('reads a missing file as null', async () => {
    expect(await fileStorage.readFile('missing.jpg')).toBeNull()
  })

  test('resolves a name inside the document directory', () => {
    expect(fileStorage.getUri('tart.jpg')).toBe(`${Paths.document.uri}images/tart.jpg`)
  })

  test('moves a temporary file into storage', async () => {
    const temporaryFile = createCacheFile('rendered.jpg')

    await fileStorage.storeFile(temporaryFile.uri, 'tart.jpg')

    expect(await fileStorage.readFile('tart.jpg')).toEqual(BYTES)
    expect(temporaryFile.exists).toBe(false)
  })

  test('rejects storeFile when the temporary file was evicted', async () => {
    await expect(fileStorage.storeFile(`${Paths.cache.uri}evicted.jpg`, 'tart.jpg')).rejects.toThrow('does not exist')
  })

  test('deletes a file', async () => {
    await fileStorage.writeFile('tart.jpg', BYTES)

    await fileStorage.deleteFile('tart.jpg')

    expect(await fileStorage.listNames()).toEqual([])
  })

  test('ignores the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined()
  })

  test.each(['../SQLite/pipkin.db', 'nested\\tart.jpg', '..', ''])('rejects the name %j', async name => {
    await expect(fileStorage.writeFile(name, BYTES)).rejects.toThrow('single path segment')
  })
})

describe('temporary files', () => {
  function writeTemporaryFile(...chunks) {
    const writer = fileStorage.createTemporaryFile('Pipkin backup #1.json')
    for (const chunk of chunks) writer.writeBytes(chunk)
    return writer.close()
  }

  test('appends successive writes', async () => {
    const uri = writeTemporaryFile(BYTES.subarray(0, 2), BYTES.subarray(2))

    expect(await new File(uri).bytes()).toEqual(BYTES)
  })

  test('keeps the characters of fileName', () => {
    expect(new File(writeTemporaryFile(BYTES)).name).toBe('Pipkin backup #1.json')
  })

  test('truncates an existing file with the same name', async () => {
    writeTemporaryFile(BYTES)

    const uri = writeTemporaryFile(Uint8Array.of(9))

    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(9))
  })

  test('reports the size of an opened file', () => {
    expect(fileStorage.openTemporaryFile(writeTemporaryFile(BYTES)).size).toBe(5)
  })

  test('reads at offsets in any order', () => {
    const reader = fileStorage.openTemporaryFile(writeTemporaryFile(BYTES))

    expect([reader.readBytes(3, 1), reader.readBytes(0, 2)]).toEqual([Uint8Array.of(4), Uint8Array.of(1, 2)])
  })

  test('shortens a read past the end', () => {
    expect(fileStorage.openTemporaryFile(writeTemporaryFile(BYTES)).readBytes(4, 100)).toEqual(Uint8Array.of(5))
  })

  test('closes the read handle', () => {
    const reader = fileStorage.openTemporaryFile(writeTemporaryFile(BYTES))

    reader.close()

    expect(() => reader.readBytes(0, 1)).toThrow('closed')
  })

  test('deletes a file by URI', async () => {
    const file = createCacheFile('picked.jpg')

    await fileStorage.deleteTemporaryFile(file.uri)

    expect(file.exists).toBe(false)
  })

  test('ignores the deletion of a missing URI', async () => {
    await expect(fileStorage.deleteTemporaryFile(`${Paths.cache.uri}missing.jpg`)).resolves.toBeUndefined()
  })

  test('never deletes the original behind a content URI', async () => {
    const original = new File('content://media/external/images/media/7')
    original.create({ intermediates: true })

    await fileStorage.deleteTemporaryFile(original.uri)

    expect(original.exists).toBe(true)
  })

  test('clears created files and picked documents', async () => {
    const files = [new File(writeTemporaryFile(BYTES)), createCacheFile('DocumentPicker', '1.json')]

    await fileStorage.clearTemporaryFiles()

    expect(files.map(file => file.exists)).toEqual([false, false])
  })

  test('keeps the photos of an interrupted pick when clearing', async () => {
    const pendingPhoto = createCacheFile('ImagePicker', '1.jpg')

    await fileStorage.clearTemporaryFiles()

    expect(pendingPhoto.exists).toBe(true)
  })
})
