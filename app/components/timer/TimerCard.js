import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatTimerName } from '../../domain/cooking/formatTimer'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE } from '../../style/tokens'
import { Badge } from '../core/Badge'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { getTimerAppearance } from './timerAppearance'
import { useTimerActions } from './useTimerActions'

const TIME_COLORS = { running: 'text', paused: 'textMuted', finished: 'primary' }

/** One timer with all its controls. `onLeave` is called before its step opens. */
export const TimerCard = observer(function TimerCard({ timer, hasDivider, onLeave }) {
  const styles = useStyles()
  const { recipes, timers } = useStore()
  const actions = useTimerActions(timer)
  const { status, timeText, action, actionTitle } = getTimerAppearance(timer, timers.now)
  const name = formatTimerName(timer)
  const recipeTitle = recipes.getSummary(timer.recipeId)?.title
  const Summary = actions.openStep ? Touchable : View

  function openStep() {
    onLeave()
    actions.openStep()
  }

  const renderButton = (title, label, onPress, variant = 'secondary') => (
    <Button variant={variant} title={title} aria-label={`${label} ${name}`} style={styles.button} onPress={onPress} />
  )

  return (
    <View style={[styles.card, hasDivider && styles.divider]}>
      <Summary
        aria-label={[timeText, status === 'paused' && 'paused', name, recipeTitle].filter(Boolean).join(', ')}
        style={styles.summary}
        onPress={openStep}
      >
        <View style={styles.texts}>
          <View style={styles.timeLine}>
            <Text variant='step' color={TIME_COLORS[status]} style={styles.time}>
              {timeText}
            </Text>
            {status === 'paused' && (
              <View>
                <Badge label='Paused' />
              </View>
            )}
          </View>
          <Text>{name}</Text>
          {recipeTitle && (
            <Text variant='caption' color='textMuted' numberOfLines={1}>
              {recipeTitle}
            </Text>
          )}
        </View>
        {actions.openStep && <Icon name='chevron-right' color='textMuted' />}
      </Summary>
      <ButtonRow>
        {renderButton(actionTitle, actionTitle, actions[action], status === 'running' ? 'secondary' : 'primary')}
        {renderButton('+1 min', 'Add a minute to', actions.addMinute)}
        {status !== 'finished' && renderButton('Cancel', 'Cancel', actions.remove)}
      </ButtonRow>
    </View>
  )
})

const useStyles = createStyles(colors => ({
  card: { gap: 10, paddingTop: 8, paddingBottom: 16 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  time: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
}))
