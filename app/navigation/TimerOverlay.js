import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useSyncExternalStore } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TimerAlert } from '../components/timer/TimerAlert'
import { TimerBar } from '../components/timer/TimerBar'
import { useStore } from '../context/StoreContext'
import { createStyles } from '../style/createStyles'
import { MAX_CONTENT_WIDTH } from '../style/tokens'

const DOCK_PADDING = 8

/** Shows timers on every screen. It must follow the stack in one column, where its dock takes space of its own. */
export const TimerOverlay = observer(function TimerOverlay() {
  const hasTimers = useStore().timers.all.length > 0
  return (
    <>
      {hasTimers && <TimerDock />}
      <TimerAlert />
    </>
  )
})

function useCurrentRouteName() {
  const navigation = useNavigation()
  const subscribe = useCallback(listener => navigation.addListener('state', listener), [navigation])
  return useSyncExternalStore(subscribe, () => navigation.getCurrentRoute()?.name)
}

function TimerDock() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const routeName = useCurrentRouteName()
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible)
  // Cook mode has its own bar, and a screen can follow the keyboard only when it ends at the window's edge.
  if (routeName === 'Cook' || isKeyboardVisible) return null

  // Every screen leaves the bottom inset empty, so the dock overlaps that strip and takes over the inset.
  const marginTop = -Math.max(insets.bottom - DOCK_PADDING, 0)
  return (
    <View style={[styles.dock, { marginTop, paddingBottom: Math.max(insets.bottom, DOCK_PADDING) }]}>
      <TimerBar maxRowCount={1} style={styles.bar} />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  dock: {
    paddingTop: DOCK_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: 14 },
}))
