import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { before, describe, test } from 'node:test'

import configPlugins from 'expo/config-plugins.js'

import { listLinkedPackages } from './nativeProjects.mjs'
import { testLinkedPackages } from './packageChecks.mjs'

const { getMainApplicationOrThrow, readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest

// docs/privacy.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
]

function readLibraryManifests(linkedPackages) {
  const manifestPaths = linkedPackages
    .flatMap(linkedPackage => linkedPackage.androidDirectories)
    .flatMap(directory => ['main', 'release'].map(name => path.join(directory, 'src', name, 'AndroidManifest.xml')))
    .filter(manifestPath => existsSync(manifestPath))
  return Promise.all(manifestPaths.map(manifestPath => readAndroidManifestAsync(manifestPath)))
}

function getPermissionElements({ manifest }) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
}

function getName(element) {
  return element.$['android:name']
}

function isRemoved(element) {
  return element.$['tools:node'] === 'remove'
}

/** Follows the manifest merger: the union of all requests, less those that the app's manifest removes. */
function mergePermissions(appManifest, libraryManifests) {
  const removedNames = getPermissionElements(appManifest).filter(isRemoved).map(getName)
  const requestedNames = new Set([appManifest, ...libraryManifests].flatMap(getPermissionElements).map(getName))
  return [...requestedNames].filter(name => !removedNames.includes(name)).sort()
}

export function describeAndroidProject(projectDirectory) {
  describe('Android project', () => {
    const androidDirectory = path.join(projectDirectory, 'android')
    const linkedPackages = listLinkedPackages(projectDirectory, 'android')
    let manifest
    let application

    before(async () => {
      manifest = await readAndroidManifestAsync(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'))
      application = getMainApplicationOrThrow(manifest)
    })

    test('requests exactly the expected permissions, including those of linked libraries', async () => {
      assert.deepEqual(mergePermissions(manifest, await readLibraryManifests(linkedPackages)), EXPECTED_PERMISSIONS)
    })

    test('disables cloud backup', () => {
      assert.equal(application.$['android:allowBackup'], 'false')
    })

    test('disables predictive back, which bypasses BackHandler', () => {
      assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false')
    })

    test("removes ML Kit's telemetry backend", () => {
      const discoveryService = application.service?.find(service =>
        getName(service).endsWith('.TransportBackendDiscovery'),
      )
      assert.deepEqual(discoveryService?.['meta-data'].filter(isRemoved).map(getName), [
        'backend:com.google.android.datatransport.cct.CctBackendFactory',
      ])
    })

    test('requires API 29, from which the camera needs no storage permission', () => {
      assert.match(
        readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
        /^android.minSdkVersion=29$/m,
      )
    })

    testLinkedPackages('android', linkedPackages)
  })
}
