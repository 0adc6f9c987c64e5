import { AccessibilityInfo, Appearance, Keyboard, Platform } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { Snackbar } from 'react-native-snackbar'

import { PALETTES } from '../style/tokens'

const TAB_BAR_CLEARANCE = 104
const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000
const MAX_LINE_COUNT = 4

export function showToast({ text, action }) {
  // The snackbar does not avoid the keyboard, which would cover it.
  Keyboard.dismiss()

  const inversePalette = Appearance.getColorScheme() === 'dark' ? PALETTES.light : PALETTES.dark
  Snackbar.show({
    text,
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    numberOfLines: MAX_LINE_COUNT,
    marginBottom: getBottomMargin(),
    backgroundColor: inversePalette.surface,
    textColor: inversePalette.text,
    action: action && { text: action.label, textColor: inversePalette.primary, onPress: () => action.onPress() },
  })

  // TalkBack announces Android's snackbar. The iOS view is a plain label that VoiceOver does not announce.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text)
}

/** Android's snackbar adds the navigation bar inset itself. On iOS the margin starts at the window's edge. */
function getBottomMargin() {
  const bottomInset = Platform.OS === 'ios' ? (initialWindowMetrics?.insets.bottom ?? 0) : 0
  return TAB_BAR_CLEARANCE + Math.round(bottomInset)
}
