import { StackActions, useNavigation } from '@react-navigation/native'

import { useServices } from '../context/StoreContext'
import { MAX_BATCH_PHOTO_COUNT } from '../domain/limits'
import { classifyText, TEXT_ERROR_MESSAGES } from '../store/imports/classifyText'
import { getTextRoute } from './getTextRoute'

/** Opens the import for whatever another app shares, above the current screen, so that an open editor keeps its form. */
export function IncomingShareHandler() {
  const navigation = useNavigation()
  const { showToast, useIncomingShares } = useServices()
  const pushRoute = (name, params) => navigation.dispatch(StackActions.push(name, params))

  function importImages(sharedUris) {
    if (sharedUris.length > MAX_BATCH_PHOTO_COUNT) {
      showToast({ text: `Share up to ${MAX_BATCH_PHOTO_COUNT} photos at once` })
    } else {
      // `navigate` reuses the queue when it is the current screen.
      navigation.navigate('PhotoImport', { sharedUris })
    }
  }

  function importText(text) {
    const result = classifyText(text)
    const { errorCode } = result
    if (errorCode === 'too-long') showToast({ text: TEXT_ERROR_MESSAGES[errorCode] })
    else if (errorCode) pushRoute('PasteText', { text, errorCode })
    else pushRoute(...getTextRoute(result))
  }

  useIncomingShares(({ text, imageUris }) => (imageUris.length > 0 ? importImages(imageUris) : importText(text)))
  return null
}
