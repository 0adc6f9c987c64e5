import Constants from 'expo-constants'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getLocales } from 'expo-localization'
import { hide } from 'expo-splash-screen'
import { Appearance, Linking } from 'react-native'

const KEEP_AWAKE_TAG = 'pipkin'

export function createDevice() {
  return {
    appVersion: Constants.expoConfig.version,
    regionCode: getLocales()[0].regionCode ?? null,
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    setKeepAwake,
    hideSplashScreen: () => hide(),
  }
}

async function setKeepAwake(isAwake) {
  try {
    await (isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG))
  } catch {
    // Android rejects while there is no activity, and so no screen to keep on or release.
  }
}
