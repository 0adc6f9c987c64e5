import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit'

import { PALETTES } from '../style/tokens'

// Android fixes a channel's sound and importance at creation. Changing either requires a new id.
const TIMER_CHANNEL = { id: 'timers', name: 'Cooking timers', importance: AndroidImportance.HIGH, sound: 'default' }

// The library rejects a past timestamp, and iOS truncates timestamps to whole seconds.
const MIN_TRIGGER_DELAY_MS = 1000

export function createNotifications() {
  // The library requires a background handler. A press opens the app, so there is nothing to handle.
  notifee.onBackgroundEvent(async () => {})

  // Scheduling takes several native calls, so an immediate cancel would otherwise overtake it.
  let lastOperation = Promise.resolve()
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }

  return {
    requestPermission,
    schedule: options => enqueueOperation(() => scheduleNotification(options)),
    cancel: id => enqueueOperation(() => notifee.cancelNotification(id)),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  }
}

async function requestPermission() {
  const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
  return {
    isAllowed: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isExact: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  }
}

async function scheduleNotification({ id, title, body, deadline }) {
  await notifee.createChannel(TIMER_CHANNEL)
  await notifee.cancelNotification(id)

  const notification = {
    id,
    title,
    body,
    android: {
      channelId: TIMER_CHANNEL.id,
      category: AndroidCategory.ALARM,
      smallIcon: 'notification_icon',
      color: PALETTES.light.primary,
    },
    ios: { sound: 'default', foregroundPresentationOptions: { banner: true, list: true, sound: true } },
  }

  if (deadline - Date.now() < MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(notification)
    return
  }

  // Doze rate-limits every other alarm type. Without the exact alarm permission the library sets an inexact alarm.
  const trigger = {
    type: TriggerType.TIMESTAMP,
    timestamp: deadline,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  }
  await notifee.createTriggerNotification(notification, trigger)
}
