import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'
import { fetch } from 'expo/fetch'
import PagerView from 'react-native-pager-view'

import { clipboard } from './clipboard'
import { createDevice } from './device'
import { documentPicker } from './documentPicker'
import { fileStorage } from './fileStorage'
import { haptics } from './haptics'
import { imageEditor } from './imageEditor'
import { imagePicker } from './imagePicker'
import { createNotifications } from './notifications'
import { sharing } from './sharing'
import { showToast } from './showToast'
import { textRecognizer } from './textRecognizer'
import { useIncomingShares } from './useIncomingShares'

const DATABASE_NAME = 'pipkin.db'

/** Returns the phone's implementation of the contract in docs/services.md. */
export function createPhoneServices() {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    createId: randomUUID,
    clock: { getTime: () => Date.now() },
    device: createDevice(),
    haptics,
    showToast,
    clipboard,
    imagePicker,
    imageEditor,
    textRecognizer,
    fileStorage,
    documentPicker,
    sharing,
    useIncomingShares,
    notifications: createNotifications(),
    fetch,
    Pager: PagerView,
  }
}
