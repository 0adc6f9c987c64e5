import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { AppState, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'
import { Button } from '../core/Button'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { MAX_BAR_FONT_SCALE } from './timerAppearance'

const SILENT_TIMER_ADVICE = 'Keep Pipkin open, and it will vibrate and show an alert when the time is up.'

const WARNINGS = {
  denied: {
    summary: "Notifications are off, so timers won't ring",
    advice: SILENT_TIMER_ADVICE,
    openSettings: services => services.device.openSettings(),
  },
  failed: { summary: "Couldn't set the alarm, so timers won't ring", advice: SILENT_TIMER_ADVICE },
  inexact: {
    summary: 'Timers may ring late',
    advice: 'Allow “Alarms & reminders” for Pipkin, so that they ring on time when the screen is off.',
    openSettings: services => services.notifications.openAlarmSettings(),
  },
  unsaved: {
    summary: "Timers aren't saved — storage full?",
    advice: 'They keep running, but will be gone if you close Pipkin.',
  },
}

/** The most important warning in one pressable line. */
export const TimerWarningLine = observer(function TimerWarningLine({ onPress }) {
  const styles = useStyles()
  const [warning] = useStore().timers.warnings
  if (!warning) return null
  return (
    <Touchable style={styles.line} onPress={onPress}>
      <Icon name='alert-circle-outline' color='warning' size={20} />
      <Text variant='caption' color='warning' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.summary}>
        {WARNINGS[warning].summary}
      </Text>
      <Icon name='chevron-right' color='warning' size={20} />
    </Touchable>
  )
})

/** A warning with its advice. `warning` is an item of TimerStore.warnings. */
export function TimerWarningCard({ warning }) {
  const styles = useStyles()
  const { services, timers } = useStore()
  const { summary, advice, openSettings } = WARNINGS[warning]
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false)

  useEffect(() => {
    if (!hasOpenedSettings) return
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return
      setHasOpenedSettings(false)
      timers.refreshNotifications()
    })
    return () => subscription.remove()
  }, [hasOpenedSettings, timers])

  function handleOpenSettings() {
    setHasOpenedSettings(true)
    openSettings(services).catch(() => services.showToast({ text: "Couldn't open the settings" }))
  }

  return (
    <View style={styles.card}>
      <Text variant='bodyBold' color='warning'>
        {summary}
      </Text>
      <Text variant='caption'>{advice}</Text>
      {openSettings && <Button variant='link' title='Open settings' style={styles.link} onPress={handleOpenSettings} />}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
    paddingLeft: 14,
    paddingRight: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.warningSurface,
  },
  summary: { flex: 1 },
  card: { gap: 2, marginTop: 8, padding: 14, borderRadius: RADIUS, backgroundColor: colors.warningSurface },
  link: { alignSelf: 'flex-start', marginBottom: -10 },
}))
