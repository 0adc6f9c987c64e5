import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit'

import appConfig from '../../app.json'
import { createNotifications } from '../../app/services/notifications'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

function createTimer(delayMs = 600_000) {
  return { id: 'timer-1', title: 'Time is up', body: 'Leek tart, step 3', deadline: Date.now() + delayMs }
}

async function getScheduledNotification() {
  await createNotifications().schedule(createTimer())
  return notifee.createTriggerNotification.mock.calls[0][0]
}

function getLastCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder.at(-1)
}

beforeEach(() => jest.clearAllMocks())

describe('requestPermission', () => {
  test.each([
    ['AUTHORIZED', 'ENABLED', { isAllowed: true, isExact: true }],
    ['AUTHORIZED', 'DISABLED', { isAllowed: true, isExact: false }],
    ['PROVISIONAL', 'NOT_SUPPORTED', { isAllowed: true, isExact: true }],
    ['DENIED', 'ENABLED', { isAllowed: false, isExact: true }],
    ['NOT_DETERMINED', 'ENABLED', { isAllowed: false, isExact: true }],
  ])('converts status %s with alarms %s', async (status, alarmSetting, expectedPermission) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
      android: { alarm: AndroidNotificationSetting[alarmSetting] },
    })

    expect(await createNotifications().requestPermission()).toEqual(expectedPermission)
  })
})

describe('schedule', () => {
  test('sets an alarm clock trigger at the deadline', async () => {
    const timer = createTimer()

    await createNotifications().schedule(timer)

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: timer.id, title: timer.title, body: timer.body }),
      { type: TriggerType.TIMESTAMP, timestamp: timer.deadline, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    )
  })

  test('uses an Android channel with sound and a heads-up banner', async () => {
    const { android } = await getScheduledNotification()

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, sound: 'default', importance: AndroidImportance.HIGH }),
    )
  })

  test('plays a sound in the foreground on iOS', async () => {
    const { ios } = await getScheduledNotification()

    expect(ios).toMatchObject({ sound: 'default', foregroundPresentationOptions: { banner: true, sound: true } })
  })

  test('uses a small icon that app.json generates', async () => {
    const [, pluginOptions] = appConfig.expo.plugins.find(plugin => plugin[0] === 'react-native-notify-kit')

    const { android } = await getScheduledNotification()

    expect(pluginOptions.android.icons.map(icon => icon.name)).toContain(android.smallIcon)
  })

  test('removes the previous notification with that id first', async () => {
    await createNotifications().schedule(createTimer())

    expect(notifee.cancelNotification).toHaveBeenCalledWith('timer-1')
    expect(getLastCallOrder(notifee.cancelNotification)).toBeLessThan(
      getLastCallOrder(notifee.createTriggerNotification),
    )
  })

  test.each([-5000, 500])('displays the notification at once when the deadline is %i ms away', async delayMs => {
    await createNotifications().schedule(createTimer(delayMs))

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'timer-1' }))
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled()
  })
})

describe('cancel', () => {
  test('runs after a schedule call that is still pending', async () => {
    const notifications = createNotifications()

    await Promise.all([notifications.schedule(createTimer()), notifications.cancel('timer-1')])

    expect(getLastCallOrder(notifee.cancelNotification)).toBeGreaterThan(
      getLastCallOrder(notifee.createTriggerNotification),
    )
  })

  test('runs after a schedule call that failed', async () => {
    const notifications = createNotifications()
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('database or disk is full'))
    await expect(notifications.schedule(createTimer())).rejects.toThrow('disk is full')

    await notifications.cancel('timer-2')

    expect(notifee.cancelNotification).toHaveBeenLastCalledWith('timer-2')
  })
})

test('openAlarmSettings opens the exact alarm permission', async () => {
  // The library's Jest mock omits this method of NotifeeApiModule.
  notifee.openAlarmPermissionSettings = jest.fn()

  await createNotifications().openAlarmSettings()

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1)
})
