import { StorageError } from '../../app/database/StorageError'
import { openTestStore } from '../support/openTestStore'

let images
let services
let fileStorage

beforeEach(async () => {
  ;({ images, services } = await openTestStore())
  ;({ fileStorage } = services)
})

test('deletes the picked file after storing a photo', async () => {
  await images.storePhoto(services.createPhoto())

  expect(fileStorage.listTemporaryUris()).toEqual([])
})

test('leaves no temporary file when the disk is full', async () => {
  fileStorage.isFull = true

  await expect(images.storePhoto(services.createPhoto())).rejects.toThrow(StorageError)

  expect(fileStorage.listTemporaryUris()).toEqual([])
})

test('deletes a partly stored photo', async () => {
  fileStorage.storeFile = async (uri, name) => {
    await fileStorage.writeFile(name, Uint8Array.of(0xff))
    throw new Error('ENOSPC')
  }

  await expect(images.storePhoto(services.createPhoto())).rejects.toThrow(StorageError)

  expect(await fileStorage.listNames()).toEqual([])
})

test('deletes a partly written temporary image', async () => {
  fileStorage.isFull = true

  await expect(images.writeTemporaryImage(Uint8Array.of(0xff))).rejects.toThrow(StorageError)

  expect(fileStorage.listTemporaryUris()).toEqual([])
})
