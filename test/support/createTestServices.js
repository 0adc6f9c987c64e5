import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { encodeCannedPhoto } from '../../dev/standIns/cannedPhoto'
import { createCannedTextRecognizer } from '../../dev/standIns/cannedTextRecognizer'
import { createFixtureFetch } from '../../dev/standIns/fixtureFetch'
import { createMemoryClipboard } from '../../dev/standIns/memoryClipboard'
import { createMemoryFileStorage } from '../../dev/standIns/memoryFileStorage'
import {
  createRecordingDevice,
  createRecordingHaptics,
  createRecordingNotifications,
  createRecordingSharing,
} from '../../dev/standIns/recordingServices'
import { createShareEmitter } from '../../dev/standIns/shareEmitter'
import { createTestDatabase } from './standIns/createTestDatabase'
import { createTestImageEditor } from './standIns/createTestImageEditor'
import { createTestDocumentPicker, createTestImagePicker } from './standIns/createTestPickers'

// Relative to the working directory, because Jest has no import.meta and a Node module has no __dirname.
const FIXTURE_DIRECTORY = 'test/fixtures/pages'

function readFixture(fileName) {
  return Uint8Array.from(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)))
}

/**
 * Returns every service except Pager, with the controls and records that docs/development.md lists. Runs in plain Node.
 * `databaseBytes` is the initial database file. Any other property of the argument replaces the service of that name.
 */
export async function createTestServices({ databaseBytes, ...overrides } = {}) {
  const fileStorage = overrides.fileStorage ?? createMemoryFileStorage()
  const toasts = []

  return {
    ...(await createTestDatabase(databaseBytes)),
    ...createShareEmitter(),
    createId: () => randomUUID(),
    clock: { getTime: () => Date.now() },
    device: createRecordingDevice(),
    haptics: createRecordingHaptics(),
    toasts,
    showToast(toast) {
      toasts.push(toast)
    },
    clipboard: createMemoryClipboard(),
    createPhoto: (photo = {}) => fileStorage.addTemporaryFile('photo.jpg', encodeCannedPhoto(photo)),
    imagePicker: createTestImagePicker(),
    imageEditor: createTestImageEditor(fileStorage),
    textRecognizer: createCannedTextRecognizer(fileStorage),
    fileStorage,
    documentPicker: createTestDocumentPicker(fileStorage),
    sharing: createRecordingSharing(fileStorage),
    notifications: createRecordingNotifications(),
    fetch: createFixtureFetch(readFixture),
    ...overrides,
  }
}
