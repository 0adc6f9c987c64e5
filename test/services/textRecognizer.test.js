import { textRecognizer } from '../../app/services/textRecognizer'
import { setPlatform } from './support/setPlatform'

const URI = 'file:///documents/images/page.jpg'
const TITLE_FRAME = { left: 40, top: 30, width: 600, height: 80 }
const INGREDIENT_FRAME = { left: 40, top: 150, width: 200, height: 32 }

const recognizeNatively = jest.fn()

function throwLinkingError() {
  throw new Error('Cannot find native module')
}

beforeEach(() => jest.resetModules())
afterEach(() => jest.restoreAllMocks())

describe('on Android', () => {
  beforeEach(() => {
    jest.doMock('@react-native-ml-kit/text-recognition', () => ({ default: { recognize: recognizeNatively } }))
    jest.doMock('expo-mlkit-ocr', throwLinkingError)
  })

  test('flattens the blocks into lines and frames', async () => {
    recognizeNatively.mockResolvedValue({
      blocks: [
        { lines: [{ text: 'Leek tart', frame: TITLE_FRAME }] },
        { lines: [{ text: '2 leeks', frame: INGREDIENT_FRAME }] },
      ],
    })

    expect(await textRecognizer.recognize(URI)).toEqual({
      lines: ['Leek tart', '2 leeks'],
      frames: [TITLE_FRAME, INGREDIENT_FRAME],
    })
  })

  test('omits frames when a line has none', async () => {
    recognizeNatively.mockResolvedValue({
      blocks: [{ lines: [{ text: 'Leek tart', frame: TITLE_FRAME }, { text: '2 leeks' }] }],
    })

    expect(await textRecognizer.recognize(URI)).toStrictEqual({ lines: ['Leek tart', '2 leeks'] })
  })

  test('returns no lines for a blank image', async () => {
    recognizeNatively.mockResolvedValue({ text: '', blocks: [] })

    expect(await textRecognizer.recognize(URI)).toEqual({ lines: [], frames: [] })
  })

  test('rejects when recognition fails', async () => {
    recognizeNatively.mockRejectedValue(new Error('Text recognition failed'))

    await expect(textRecognizer.recognize(URI)).rejects.toThrow('Text recognition failed')
  })
})

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios')
    jest.doMock('expo-mlkit-ocr', () => ({ recognizeText: recognizeNatively }))
    jest.doMock('@react-native-ml-kit/text-recognition', throwLinkingError)
  })

  test('converts bounding boxes to frames', async () => {
    recognizeNatively.mockResolvedValue({
      blocks: [{ lines: [{ text: 'Leek tart', boundingBox: { x: 40, y: 30, width: 600, height: 80 } }] }],
    })

    expect(await textRecognizer.recognize(URI)).toEqual({ lines: ['Leek tart'], frames: [TITLE_FRAME] })
  })

  test('returns no lines for the empty block of a blank image', async () => {
    recognizeNatively.mockResolvedValue({ text: '', blocks: [{ text: '', lines: [] }] })

    expect(await textRecognizer.recognize(URI)).toEqual({ lines: [], frames: [] })
  })

  test('rejects when the image cannot be loaded', async () => {
    recognizeNatively.mockRejectedValue(Object.assign(new Error('Failed to load image'), { code: 'IMAGE_LOAD_FAILED' }))

    await expect(textRecognizer.recognize(URI)).rejects.toMatchObject({ code: 'IMAGE_LOAD_FAILED' })
  })
})
