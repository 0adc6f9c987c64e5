import { AccessibilityInfo, Appearance, Keyboard } from 'react-native'
import { Snackbar } from 'react-native-snackbar'

import { showToast } from '../../app/services/showToast'
import { PALETTES } from '../../app/style/tokens'
import { setPlatform } from './support/setPlatform'

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }))
jest.mock('react-native-safe-area-context', () => ({ initialWindowMetrics: { insets: { bottom: 34 } } }))

const TEXT = '3 items cleared'

function getSnackbarOptions(action) {
  showToast({ text: TEXT, action })
  return Snackbar.show.mock.lastCall[0]
}

beforeEach(() => jest.clearAllMocks())
afterEach(() => jest.restoreAllMocks())

test('shows the text without an action', () => {
  expect(getSnackbarOptions()).toMatchObject({ text: TEXT, action: undefined })
})

test('dismisses the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')

  showToast({ text: TEXT })

  expect(dismiss).toHaveBeenCalledTimes(1)
})

test('labels the action', () => {
  expect(getSnackbarOptions({ label: 'Undo', onPress: jest.fn() }).action.text).toBe('Undo')
})

test('calls onPress without the arguments of the native callback', () => {
  const onPress = jest.fn()

  getSnackbarOptions({ label: 'Undo', onPress }).action.onPress(null, 'ok')

  expect(onPress.mock.calls).toEqual([[]])
})

test('has a longer duration with an action', () => {
  const { duration } = getSnackbarOptions({ label: 'Undo', onPress: jest.fn() })

  expect(duration).toBeGreaterThan(getSnackbarOptions().duration)
})

test.each([
  ['light', 'dark'],
  ['dark', 'light'],
])('in the %s scheme uses the %s palette', (scheme, expectedPaletteName) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(scheme)
  const { surface, text } = PALETTES[expectedPaletteName]

  expect(getSnackbarOptions()).toMatchObject({ backgroundColor: surface, textColor: text })
})

test.each([
  ['android', 104],
  ['ios', 138],
])('on %s clears the tab bar with a margin of %i', (platform, expectedMargin) => {
  setPlatform(platform)

  expect(getSnackbarOptions().marginBottom).toBe(expectedMargin)
})

test('announces the text to VoiceOver', () => {
  setPlatform('ios')

  showToast({ text: TEXT })

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(TEXT)
})
