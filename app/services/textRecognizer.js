import { Platform } from 'react-native'

export const textRecognizer = {
  async recognize(uri) {
    const nativeLines = await recognizeLines(uri)
    const lines = nativeLines.map(line => line.text)
    const frames = nativeLines.map(line => line.frame)
    return frames.every(Boolean) ? { lines, frames } : { lines }
  },
}

// Each package is linked on one platform only (docs/privacy.md), and expo-mlkit-ocr throws on import where it is not.
async function recognizeLines(uri) {
  if (Platform.OS === 'ios') {
    const { blocks } = await require('expo-mlkit-ocr').recognizeText(uri)
    return blocks.flatMap(block => block.lines).map(convertVisionLine)
  } else {
    const { blocks } = await require('@react-native-ml-kit/text-recognition').default.recognize(uri)
    return blocks.flatMap(block => block.lines)
  }
}

function convertVisionLine({ text, boundingBox: { x, y, width, height } }) {
  return { text, frame: { left: x, top: y, width, height } }
}
