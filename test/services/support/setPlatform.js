import { Platform } from 'react-native'

/** Sets Platform.OS until the next jest.restoreAllMocks(). */
export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
}
