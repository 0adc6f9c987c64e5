import fastCheck from 'fast-check'

import { StorageError } from '../../app/database/StorageError'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'

const MINUTE_MS = 60_000

let store
let fields

async function restartStore() {
  await store.close()
  store = await openTestStore(store.services)
}

async function startTimer() {
  await store.timers.start(fields)
  return store.timers.findTimer(fields).id
}

const failWrites = () => store.services.database.failWhen(sql => /INSERT|UPDATE|DELETE/.test(sql))

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 })
  store = await openTestStore()
  const recipeId = await saveTestRecipe(store, { steps: ['Simmer for 2 minutes.'] })
  fields = { recipeId, stepIndex: 0, label: 'simmer', durationMs: 2 * MINUTE_MS }
})

afterEach(() => store.close())

test('starts one timer for a double press', async () => {
  await Promise.all([store.timers.start(fields), store.timers.start(fields)])

  expect(store.timers.all).toHaveLength(1)
})

test('schedules nothing for a timer that is cancelled during the permission prompt', async () => {
  const { notifications } = store.services
  let answerPrompt
  notifications.requestPermission = () => new Promise(resolve => (answerPrompt = resolve))
  const starting = store.timers.start(fields)

  await store.timers.remove(store.timers.all[0].id)
  answerPrompt(notifications.permission)
  await starting

  expect(notifications.scheduled).toEqual([])
})

test('warns when the notification cannot be scheduled', async () => {
  store.services.notifications.schedule = () => Promise.reject(new Error('Too many alarms'))

  await startTimer()

  expect(store.timers.warnings).toEqual(['failed'])
})

test('schedules running timers again at start-up', async () => {
  await startTimer()
  store.services.notifications.scheduled = []

  await restartStore()
  await jest.advanceTimersByTimeAsync(0)

  expect(store.services.notifications.scheduled).toMatchObject([{ deadline: 2 * MINUTE_MS }])
})

test('loads its timers while every write fails', async () => {
  await startTimer()
  failWrites()

  await restartStore()

  expect(store.timers.all).toHaveLength(1)
})

test('stores an unsaved timer with the next successful write', async () => {
  failWrites()
  await expect(store.timers.start(fields)).rejects.toThrow(StorageError)
  store.services.database.failWhen(null)

  await store.timers.start({ ...fields, stepIndex: 1 })
  await restartStore()

  expect(store.timers.all).toHaveLength(2)
})

test('still stores a timer after its recipe is deleted', async () => {
  const timerId = await startTimer()
  await store.recipes.delete(fields.recipeId)

  await store.timers.pause(timerId)
  await restartStore()

  expect(store.timers.all).toMatchObject([{ recipeId: null, pausedRemainingMs: 2 * MINUTE_MS }])
})

test('stops vibrating a minute after the deadline', async () => {
  await startTimer()

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)

  expect(store.services.haptics.played).toHaveLength(60)
})

test('rings again when a silenced timer gets another minute', async () => {
  const timerId = await startTimer()
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)
  store.timers.silence(timerId)

  await store.timers.addMinute(timerId)
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  expect(store.timers.ringing).toHaveLength(1)
})

test('keeps the notification of a running timer at its deadline, and none otherwise', async () => {
  const operation = fastCheck.record({
    methodName: fastCheck.constantFrom('pause', 'resume', 'addMinute', 'remove'),
    delayMs: fastCheck.nat(20_000),
  })

  await fastCheck.assert(
    fastCheck.asyncProperty(fastCheck.array(operation, { maxLength: 5 }), async operations => {
      const timerId = await startTimer()
      for (const { methodName, delayMs } of operations) {
        await jest.advanceTimersByTimeAsync(delayMs)
        await store.timers[methodName](timerId)
      }
      const expectedDeadlines = store.timers.all.flatMap(({ deadline }) => deadline ?? [])
      expect(store.services.notifications.scheduled.map(({ deadline }) => deadline)).toEqual(expectedDeadlines)
      await store.timers.remove(timerId)
    }),
    { numRuns: 30 },
  )
})
