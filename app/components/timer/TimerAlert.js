import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatOverdue, formatTimerName } from '../../domain/cooking/formatTimer'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'
import { Dialog } from '../core/Dialog'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { useTimerActions } from './useTimerActions'

/** A dialog for the timer that finished first. Closing it leaves the timer in the bar, marked as finished. */
export const TimerAlert = observer(function TimerAlert() {
  const { timers } = useStore()
  const [timer] = timers.ringing
  return (
    <Dialog isOpen={Boolean(timer)} title="Time's up" onClose={() => timers.silence(timer.id)}>
      {timer && <AlertContent key={timer.id} timer={timer} />}
    </Dialog>
  )
})

const AlertContent = observer(function AlertContent({ timer }) {
  const styles = useStyles()
  const { recipes, timers } = useStore()
  const actions = useTimerActions(timer)
  const name = formatTimerName(timer)
  const recipeTitle = recipes.getSummary(timer.recipeId)?.title

  useAnnouncement(`Time's up: ${name}`)

  function openStep() {
    actions.openStep()
    actions.remove()
  }

  return (
    <>
      <View style={styles.summary}>
        <Icon name='bell-ring' size={32} color='primary' />
        <View style={styles.texts}>
          <Text variant='bodyBold'>{name}</Text>
          {recipeTitle && (
            <Text variant='caption' numberOfLines={1}>
              {recipeTitle}
            </Text>
          )}
          <Text variant='caption'>Finished {formatOverdue(timers.now - timer.deadline)}</Text>
        </View>
      </View>
      <Button title='Dismiss' onPress={actions.remove} />
      <ButtonRow>
        <Button variant='secondary' title='+1 min' aria-label='Add a minute' onPress={actions.addMinute} />
        {actions.openStep && <Button variant='secondary' title='Go to step' onPress={openStep} />}
      </ButtonRow>
    </>
  )
})

const useStyles = createStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.tints.red.background,
  },
  texts: { flex: 1, gap: 2 },
}))
