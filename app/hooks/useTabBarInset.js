import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const TAB_BAR_HEIGHT = 64
export const ADD_BUTTON_OVERHANG = 22
const MIN_BOTTOM_OFFSET = 12
const CONTENT_GAP = 20

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET)
}

/** Returns the bottom padding that lets a tab's scrolling content end clear of the tab bar and the Add button. */
export function useTabBarInset() {
  return useTabBarOffset() + TAB_BAR_HEIGHT + ADD_BUTTON_OVERHANG + CONTENT_GAP
}
