import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { Button } from '../../components/core/Button'
import { Icon } from '../../components/core/Icon'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { formatTimerDuration } from '../../domain/cooking/formatTimer'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { CONTROL_HEIGHT, RADIUS } from '../../style/tokens'

/** Starts the timer for `fields` (see TimerStore.start). `hasLabel` tells apart two timers of equal length. */
export const StepTimerButton = observer(function StepTimerButton({ fields, hasLabel }) {
  const styles = useStyles()
  const { services, timers } = useStore()
  const attemptWrite = useAttemptWrite()
  const name = `${formatTimerDuration(fields.durationMs)} timer`
  const suffix = hasLabel && fields.label ? ` · ${fields.label}` : ''

  function startTimer() {
    services.haptics.playSelection()
    attemptWrite(() => timers.start(fields))
  }

  if (!timers.findTimer(fields)) {
    return (
      <Button
        variant='outline'
        icon='timer-outline'
        title={`Start ${name}${suffix}`}
        style={styles.button}
        onPress={startTimer}
      />
    )
  }
  return (
    <View style={styles.status}>
      <Icon name='timer-check-outline' color='success' size={20} />
      <Text variant='bodyBold' color='success' style={styles.statusText}>
        {`${name} started${suffix}`}
      </Text>
    </View>
  )
})

const useStyles = createStyles(colors => ({
  button: { maxWidth: '100%' },
  status: {
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.successSurface,
  },
  statusText: { flexShrink: 1 },
}))
