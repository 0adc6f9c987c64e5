import { useLinkingURL } from 'expo-linking'
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'

// The iOS share extension opens the app with such a URL. The native module crashes on a URL without a fragment.
const SHARE_URL_PATTERN = /^\w+:\/\/dataUrl=.+#(media|text|weburl|file)$/

/**
 * Uses the module instead of the package's useShareIntent hook. That hook reads the pending share both when the URL
 * changes and when the app becomes active, so it can report one share twice.
 */
export function useIncomingShares(onShare) {
  const linkingUrl = useLinkingURL()
  const onShareRef = useRef(onShare)

  useEffect(() => {
    onShareRef.current = onShare
  }, [onShare])

  useEffect(() => {
    const subscription = ShareIntentModule.addListener('onChange', event => {
      ShareIntentModule.clearShareIntent(getShareExtensionKey())
      const share = parseShare(event.value)
      if (share.text !== null || share.imageUris.length > 0) onShareRef.current(share)
    })
    return () => subscription.remove()
  }, [])

  // A running Android app receives onChange without a request; only its launch intent has to be requested.
  useEffect(() => {
    if (Platform.OS === 'android') ShareIntentModule.getShareIntent('')
    else if (SHARE_URL_PATTERN.test(linkingUrl)) ShareIntentModule.getShareIntent(linkingUrl)
  }, [linkingUrl])
}

/** `value` is a JSON string on iOS and an object on Android. */
function parseShare(value) {
  const { text, weburls = [], files = [] } = typeof value === 'string' ? JSON.parse(value) : value
  return {
    text: text || weburls[0]?.url || null,
    // Android's filePath can be outside the app's sandbox, whereas contentUri carries a read grant.
    // A single shared image arrives there with a second array element that is not a file.
    imageUris: files.map(file => file.contentUri ?? file.path).filter(Boolean),
  }
}
