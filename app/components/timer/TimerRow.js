import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatTimerName } from '../../domain/cooking/formatTimer'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { getTimerAppearance, MAX_BAR_FONT_SCALE } from './timerAppearance'
import { useTimerActions } from './useTimerActions'

const COLORS = {
  running: { icon: 'primary', time: 'text', name: 'textMuted', control: 'text' },
  paused: { icon: 'textMuted', time: 'textMuted', name: 'textMuted', control: 'text' },
  finished: { icon: 'onPrimary', time: 'onPrimary', name: 'onPrimary', control: 'onPrimary' },
}

/** One timer on one line, which leads to its step. `hiddenCount` is the number of timers that only the sheet lists. */
export const TimerRow = observer(function TimerRow({ timer, hiddenCount, onOpenSheet }) {
  const styles = useStyles()
  const actions = useTimerActions(timer)
  const { status, timeText, icon, action, actionTitle, actionIcon } = getTimerAppearance(timer, useStore().timers.now)
  const colors = COLORS[status]
  const name = formatTimerName(timer)

  return (
    <View style={[styles.row, status === 'finished' && styles.finished]}>
      <Touchable
        aria-label={[name, timeText, status === 'paused' && 'paused'].filter(Boolean).join(', ')}
        accessibilityHint={actions.openStep ? 'Opens the step.' : 'Opens the timers.'}
        style={styles.summary}
        onPress={actions.openStep ?? onOpenSheet}
      >
        <Icon name={icon} color={colors.icon} size={20} />
        <Text variant='bodyBold' color={colors.time} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.time}>
          {timeText}
        </Text>
        <Text
          variant='caption'
          color={colors.name}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      </Touchable>
      <IconButton icon={actionIcon} label={`${actionTitle} ${name}`} color={colors.control} onPress={actions[action]} />
      <Touchable
        aria-label={hiddenCount > 0 ? `${hiddenCount} more, all timers` : 'Timer options'}
        style={styles.options}
        onPress={onOpenSheet}
      >
        {hiddenCount > 0 ? (
          <Text
            variant='captionBold'
            color={colors.icon}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.count}
          >
            {hiddenCount} more
          </Text>
        ) : (
          <Icon name='dots-vertical' color={colors.control} />
        )}
      </Touchable>
    </View>
  )
})

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, backgroundColor: colors.surface },
  finished: { backgroundColor: colors.primary },
  summary: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 14 },
  time: { fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
  count: { paddingRight: 14 },
  options: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}))
