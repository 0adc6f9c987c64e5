import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

import { imagePicker } from '../../app/services/imagePicker'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

const CANCELLED_RESULT = { canceled: true, assets: null }
const URIS = ['file:///cache/ImagePicker/b.heic', 'file:///cache/ImagePicker/a.jpg']

function createResult(uris) {
  return { canceled: false, assets: uris.map(uri => ({ uri, width: 3024, height: 4032, type: 'image' })) }
}

beforeEach(() => {
  jest.resetAllMocks()
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true })
  launchCameraAsync.mockResolvedValue(CANCELLED_RESULT)
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT)
})

describe('takePhoto', () => {
  test('returns the photo', async () => {
    launchCameraAsync.mockResolvedValue(createResult([URIS[0]]))

    expect(await imagePicker.takePhoto()).toEqual({ status: 'picked', uris: [URIS[0]] })
  })

  test('reports a cancellation', async () => {
    expect(await imagePicker.takePhoto()).toEqual({ status: 'cancelled', uris: [] })
  })

  test('reports a denied permission without launching the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false })

    expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', uris: [] })
    expect(launchCameraAsync).not.toHaveBeenCalled()
  })

  test('rejects on a device without a camera', async () => {
    launchCameraAsync.mockRejectedValue(new Error('Camera not available on simulator'))

    await expect(imagePicker.takePhoto()).rejects.toThrow('Camera not available')
  })
})

describe('pickPhotos', () => {
  test('returns the photos in selection order', async () => {
    launchImageLibraryAsync.mockResolvedValue(createResult(URIS))

    expect(await imagePicker.pickPhotos(10)).toEqual({ status: 'picked', uris: URIS })
  })

  test('reports a cancellation', async () => {
    expect(await imagePicker.pickPhotos(10)).toEqual({ status: 'cancelled', uris: [] })
  })

  test('requests an ordered selection of at most maxCount images', async () => {
    await imagePicker.pickPhotos(10)

    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 10,
      orderedSelection: true,
    })
  })

  test('uses single selection when maxCount is 1', async () => {
    await imagePicker.pickPhotos(1)

    expect(launchImageLibraryAsync.mock.calls[0][0].allowsMultipleSelection).toBe(false)
  })
})

describe('getPendingPhotos', () => {
  test('returns the photos of an interrupted pick', async () => {
    getPendingResultAsync.mockResolvedValue(createResult(URIS))

    expect(await imagePicker.getPendingPhotos()).toEqual(URIS)
  })

  test.each([
    ['no result', null],
    ['a cancellation', CANCELLED_RESULT],
    ['an error record', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
  ])('returns no photos for %s', async (_description, result) => {
    getPendingResultAsync.mockResolvedValue(result)

    expect(await imagePicker.getPendingPhotos()).toEqual([])
  })
})
