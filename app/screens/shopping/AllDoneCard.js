import { observer } from 'mobx-react-lite'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { Button } from '../../components/core/Button'
import { Illustration } from '../../components/core/Illustration'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { useTheme } from '../../context/ThemeContext'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { createStyles } from '../../style/createStyles'
import { MOTION_DURATION_MS, PILL_RADIUS, SHEET_RADIUS } from '../../style/tokens'
import { useRemoveRows } from './useRemoveRows'

const ENTERING_ANIMATION = FadeInDown.duration(MOTION_DURATION_MS)
const MAX_FONT_SCALE = 1.3

/** Floats above the tab bar when every row is checked, so that its arrival moves no row. */
export const AllDoneCard = observer(function AllDoneCard({ onChangeHeight }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { checklist } = useStore().shopping
  const removeRows = useRemoveRows()
  const bottom = useTabBarInset()
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible)
  if (!checklist.isComplete || isKeyboardVisible) return null

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      aria-live='polite'
      style={[styles.card, { bottom }]}
      onLayout={event => onChangeHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.message}>
        <View style={styles.circle}>
          <Illustration id='basket' size={32} color={colors.success} />
        </View>
        <View style={styles.texts}>
          <Text variant='heading' role='heading' maxFontSizeMultiplier={MAX_FONT_SCALE}>
            All done
          </Text>
          <Text variant='caption' color='textMuted' maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Everything is in the basket.
          </Text>
        </View>
      </View>
      <Button title='Clear the list' onPress={() => removeRows(checklist.rows)} />
    </Animated.View>
  )
})

const useStyles = createStyles(colors => ({
  card: {
    position: 'absolute',
    left: 14,
    right: 14,
    gap: 14,
    marginBottom: -10,
    padding: 16,
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 18px ${colors.shadow}`,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  circle: { padding: 12, borderRadius: PILL_RADIUS, backgroundColor: colors.successSurface },
  texts: { flex: 1 },
}))
