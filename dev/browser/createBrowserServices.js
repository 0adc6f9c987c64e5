import { Asset } from 'expo-asset'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'

import { createFixtureFetch } from '../standIns/fixtureFetch'
import { SAMPLE_LINKS } from '../standIns/fixturePages'
import { createMemoryClipboard } from '../standIns/memoryClipboard'
import { createPickedDocument } from '../standIns/memoryFileStorage'
import { Pager } from '../standIns/Pager'
import {
  createRecordingDevice,
  createRecordingHaptics,
  createRecordingNotifications,
  createRecordingSharing,
} from '../standIns/recordingServices'
import { createShareEmitter } from '../standIns/shareEmitter'
import { createCanvasImageEditor } from './createCanvasImageEditor'
import { createPersistentFileStorage } from './createPersistentFileStorage'
import { createSampleImagePicker } from './createSampleImagePicker'
import { createTesseractRecognizer } from './createTesseractRecognizer'
import { chooseFiles, downloadFile, fetchBytes } from './fileTransfer'
import { showSnackbar } from './showSnackbar'

const requireFixture = require.context('../../test/fixtures/pages', false, /\.(html|jpg)$/)

function readFixture(fileName) {
  return fetchBytes(Asset.fromModule(requireFixture(`./${fileName}`)).uri)
}

/** Returns a clock that runs at normal speed from the 15th of `month` (1-12), or the real clock without a month. */
function createClock(month) {
  const offsetMs = month ? new Date().setMonth(month - 1, 15) - Date.now() : 0
  return { getTime: () => Date.now() + offsetMs }
}

function createDocumentPicker(fileStorage) {
  return {
    async pickDocument() {
      const [file] = await chooseFiles()
      return file ? createPickedDocument(fileStorage, file.name, file.bytes) : null
    },
  }
}

/** Returns every service for a browser. Each `storageName` has its own database and files. */
export async function createBrowserServices(storageName, options) {
  const fileStorage = await createPersistentFileStorage(storageName)

  return {
    ...createShareEmitter(),
    openDatabase: () => openDatabaseAsync(`${storageName}.db`),
    createId: randomUUID,
    clock: createClock(Number(options.month)),
    device: createRecordingDevice(),
    haptics: createRecordingHaptics(),
    showToast: showSnackbar,
    clipboard: createMemoryClipboard(options.clipboard ?? SAMPLE_LINKS.jsonLd),
    imagePicker: createSampleImagePicker(fileStorage, { isCameraDenied: options.camera === 'denied' }),
    imageEditor: createCanvasImageEditor(fileStorage),
    textRecognizer: createTesseractRecognizer(fileStorage),
    fileStorage,
    documentPicker: createDocumentPicker(fileStorage),
    sharing: createRecordingSharing(fileStorage, downloadFile),
    notifications: createRecordingNotifications(),
    fetch: createFixtureFetch(readFixture),
    Pager,
  }
}
