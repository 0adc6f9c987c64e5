import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'

import { listLinkedPackages } from './nativeProjects.mjs'
import { testLinkedPackages } from './packageChecks.mjs'

// The minimum of Expo SDK 57. expo-mlkit-ocr needs 16.0.
const EXPECTED_DEPLOYMENT_TARGET = '16.4'

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase deletes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
function findValues(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort()
}

export function describeIosProject(projectDirectory) {
  const readProjectFile = relativePath => readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8')

  describe('iOS project', () => {
    test('disables the ML Kit pods before the Podfile evaluates any podspec', () => {
      const [firstLine] = readProjectFile('Podfile').split('\n')
      assert.equal(firstLine, "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'")
    })

    test(`targets iOS ${EXPECTED_DEPLOYMENT_TARGET}`, () => {
      const project = readProjectFile('Pipkin.xcodeproj/project.pbxproj')
      assert.deepEqual(findValues(project, /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g), [EXPECTED_DEPLOYMENT_TARGET])
    })

    test('declares exactly the expected permissions', () => {
      const keys = findValues(readProjectFile('Pipkin/Info.plist'), /<key>(\w+UsageDescription)<\/key>/g)
      assert.deepEqual(keys, EXPECTED_USAGE_DESCRIPTIONS)
    })

    test("has no entitlement other than the share extension's app group", () => {
      const keys = findValues(readProjectFile('Pipkin/Pipkin.entitlements'), /<key>(.+?)<\/key>/g)
      assert.deepEqual(keys, ['com.apple.security.application-groups'])
    })

    testLinkedPackages('ios', listLinkedPackages(projectDirectory, 'ios'))
  })
}
