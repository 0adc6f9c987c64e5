import assert from 'node:assert/strict'
import { test } from 'node:test'

export const RECOGNIZER_PACKAGES = { android: '@react-native-ml-kit/text-recognition', ios: 'expo-mlkit-ocr' }

const NETWORK_SERVICE_PATTERN = /firebase|^expo-(updates|notifications|insights)$/

/** Defines the checks that both platforms share. `linkedPackages` is the result of listLinkedPackages. */
export function testLinkedPackages(platform, linkedPackages) {
  const names = linkedPackages.map(linkedPackage => linkedPackage.name)

  test(`links ${RECOGNIZER_PACKAGES[platform]} and no other recognizer`, () => {
    const linkedRecognizers = Object.values(RECOGNIZER_PACKAGES).filter(name => names.includes(name))
    assert.deepEqual(linkedRecognizers, [RECOGNIZER_PACKAGES[platform]])
  })

  test('links no Firebase, push or update package', () => {
    const networkServices = names.filter(name => NETWORK_SERVICE_PATTERN.test(name))
    assert.deepEqual(networkServices, [])
  })
}
