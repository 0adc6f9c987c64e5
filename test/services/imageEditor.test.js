import { ImageManipulator } from 'expo-image-manipulator'

import { imageEditor } from '../../app/services/imageEditor'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

const SOURCE_URI = 'file:///cache/ImagePicker/page.heic'
const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg'

function mockSourceImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(async () => ({ uri: OUTPUT_URI })), release: jest.fn() }
  const context = { resize: jest.fn(), rotate: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() }
  ImageManipulator.manipulate.mockReturnValue(context)
  return { context, image }
}

test('returns the URI of a JPEG', async () => {
  const { image } = mockSourceImage(800, 600)

  expect(await imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500 })).toBe(OUTPUT_URI)
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
})

test.each([
  [4032, 3024, { width: 2500 }],
  [3024, 4032, { height: 2500 }],
])('resizes %i × %i by its long side only', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height)

  await imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500 })

  expect(context.resize.mock.calls).toEqual([[expectedSize]])
})

test('never enlarges an image', async () => {
  const { context } = mockSourceImage(800, 600)

  await imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500 })

  expect(context.resize).not.toHaveBeenCalled()
})

test('rotates after resizing, because the size refers to the unrotated image', async () => {
  const { context } = mockSourceImage(4032, 3024)

  await imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500, rotationDegrees: 90 })

  expect(context.rotate).toHaveBeenCalledWith(90)
  expect(context.rotate.mock.invocationCallOrder[0]).toBeGreaterThan(context.resize.mock.invocationCallOrder[0])
})

test('rejects a file that is not an image', async () => {
  const { context } = mockSourceImage(0, 0)
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))

  await expect(imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500 })).rejects.toThrow('Could not load the image')
})

test('releases every native object when saving fails', async () => {
  const { context, image } = mockSourceImage(800, 600)
  image.saveAsync.mockRejectedValue(new Error('No space left on device'))

  await expect(imageEditor.renderJpeg(SOURCE_URI, { maxSide: 2500 })).rejects.toThrow('No space left')

  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length)
  expect(context.release).toHaveBeenCalledTimes(1)
})
