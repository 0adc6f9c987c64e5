import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { MINUTE_MS, renderCookMode } from '../support/cookMode'
import { advanceTime } from '../support/renderApp'

const DENIED_MESSAGE = "Notifications are off, so timers won't ring"
const DENIED = { isAllowed: false, isExact: true }
const RECIPES = [{ title: 'Eggs', steps: ['Boil the eggs for 1 minute.'] }]

async function renderWithMinuteTimer(prepareServices) {
  const app = await renderCookMode({ recipes: RECIPES })
  prepareServices?.(app.services)
  await app.press('Start 1 min timer')
  return app
}

const denyNotifications = ({ notifications }) => (notifications.permission = DENIED)

test('asks for permission at the first timer, not before', async () => {
  const notifications = { requestPermission: jest.fn(async () => DENIED), schedule: async () => {} }
  const app = await renderCookMode({ recipes: RECIPES, services: { notifications } })
  expect(notifications.requestPermission).not.toHaveBeenCalled()

  await app.press('Start 1 min timer')

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1)
})

test('schedules a notification for the deadline', async () => {
  const app = await renderWithMinuteTimer()

  const [{ title, body, deadline }] = app.services.notifications.scheduled
  expect([title, body]).toEqual(["Time's up", 'Step 1 · boil the eggs\nEggs'])
  expect(Math.ceil((deadline - Date.now()) / 1000)).toBe(60)
})

test('withdraws the notification of a paused timer', async () => {
  const app = await renderWithMinuteTimer()

  await app.press(/^Pause/)

  expect(app.services.notifications.scheduled).toEqual([])
})

test('says that notifications are denied', async () => {
  await renderWithMinuteTimer(denyNotifications)

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen()
})

test('still shows the alert with notifications denied', async () => {
  await renderWithMinuteTimer(denyNotifications)

  await advanceTime(MINUTE_MS)

  expect(screen.getByRole('heading', { name: "Time's up" })).toBeOnTheScreen()
})

test('drops the warning once notifications are allowed in the settings', async () => {
  const app = await renderWithMinuteTimer(denyNotifications)
  await app.press(DENIED_MESSAGE)
  AppState.addEventListener.mockClear()
  await app.press('Open settings')
  expect(app.services.device.openSettingsCount).toBe(1)

  app.services.notifications.permission = { isAllowed: true, isExact: true }
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')))

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull()
})

test('leads to the alarm settings when exact alarms are denied', async () => {
  const app = await renderWithMinuteTimer(({ notifications }) => (notifications.permission.isExact = false))

  await app.press('Timers may ring late')
  await app.press('Open settings')

  expect(app.services.notifications.openAlarmSettingsCount).toBe(1)
})

describe('with the storage full', () => {
  const fillStorage = ({ database }) => database.failWhen(sql => sql.includes('INSERT'))

  test('says that the timer is not saved', async () => {
    const app = await renderWithMinuteTimer(fillStorage)

    expect(screen.getByText("Timers aren't saved — storage full?")).toBeOnTheScreen()
    expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  })

  test('still rings', async () => {
    const app = await renderWithMinuteTimer(fillStorage)

    await advanceTime(MINUTE_MS)

    expect(screen.getByRole('heading', { name: "Time's up" })).toBeOnTheScreen()
    expect(app.services.notifications.scheduled).toHaveLength(1)
  })
})
