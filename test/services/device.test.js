import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getLocales } from 'expo-localization'
import { hide } from 'expo-splash-screen'
import { Appearance, Linking } from 'react-native'

import { createDevice } from '../../app/services/device'

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }))

beforeEach(() => {
  jest.clearAllMocks()
  getLocales.mockReturnValue([{ regionCode: 'NZ' }, { regionCode: 'GB' }])
  deactivateKeepAwake.mockResolvedValue()
})

test('reads appVersion from the app config', () => {
  expect(createDevice().appVersion).toBe('1.2.3')
})

test('reads regionCode from the preferred locale', () => {
  expect(createDevice().regionCode).toBe('NZ')
})

test('returns a null regionCode for a locale without a region', () => {
  getLocales.mockReturnValue([{ languageCode: 'en' }])

  expect(createDevice().regionCode).toBeNull()
})

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the scheme %s to Appearance as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation()

  createDevice().setColorScheme(scheme)

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme)
})

test('deactivates the keep-awake tag that it activated', async () => {
  const device = createDevice()

  await device.setKeepAwake(true)
  await device.setKeepAwake(false)

  const [[activatedTag]] = activateKeepAwakeAsync.mock.calls
  expect(deactivateKeepAwake.mock.calls).toEqual([[activatedTag]])
})

test('resolves setKeepAwake(false) after the Android activity is destroyed', async () => {
  deactivateKeepAwake.mockRejectedValue(new Error('The current activity is no longer available'))

  await expect(createDevice().setKeepAwake(false)).resolves.toBeUndefined()
})

test('resolves setKeepAwake(true) while Android has no activity', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'))

  await expect(createDevice().setKeepAwake(true)).resolves.toBeUndefined()
})

test('hides the splash screen only on request', () => {
  const device = createDevice()
  expect(hide).not.toHaveBeenCalled()

  device.hideSplashScreen()

  expect(hide).toHaveBeenCalledTimes(1)
})

test('opens the system settings of the app', async () => {
  await createDevice().openSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('opens a URL through Linking', async () => {
  await createDevice().openUrl('https://example.com/leek-tart')

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/leek-tart')
})
