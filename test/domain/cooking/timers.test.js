import fastCheck from 'fast-check'

import {
  addMinute,
  getRemainingMs,
  getTickDelayMs,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  sortByDeadline,
} from '../../../app/domain/cooking/timers'

const createTimer = deadline => ({ deadline, pausedRemainingMs: null })
const PAUSED_TIMER = { deadline: null, pausedRemainingMs: 5000 }
const duration = fastCheck.integer({ min: 1, max: 86_400_000 })

test('finishes exactly at the deadline', () => {
  expect([999, 1000].map(now => getTimerStatus(createTimer(1000), now))).toEqual(['running', 'finished'])
})

test('keeps the remaining time across a pause of any length', () => {
  fastCheck.assert(
    fastCheck.property(duration, duration, (remainingMs, pauseMs) => {
      const timer = resumeTimer(pauseTimer(createTimer(remainingMs), 0), pauseMs)
      expect(getRemainingMs(timer, pauseMs)).toBe(remainingMs)
    }),
  )
})

test('does not pause a finished timer', () => {
  expect(getTimerStatus(pauseTimer(createTimer(1000), 2000), 2000)).toBe('finished')
})

test('gives a finished timer a full minute however long ago it finished', () => {
  fastCheck.assert(
    fastCheck.property(duration, now => {
      expect(getRemainingMs(addMinute(createTimer(0), now), now)).toBe(60_000)
    }),
  )
})

test('adds a minute to a paused timer without resuming it', () => {
  expect(addMinute(PAUSED_TIMER, 0)).toEqual({ deadline: null, pausedRemainingMs: 65_000 })
})

test('sorts by deadline with paused timers last', () => {
  const timers = sortByDeadline([PAUSED_TIMER, createTimer(9000), createTimer(8000)])

  expect(timers.map(timer => timer.deadline)).toEqual([8000, 9000, null])
})

test('ticks at the next whole second of the remaining time', () => {
  fastCheck.assert(
    fastCheck.property(duration, duration, (deadline, now) => {
      const delayMs = getTickDelayMs([createTimer(deadline)], now)
      expect(delayMs > 0 && delayMs <= 1000).toBe(true)
      expect(Math.abs(deadline - now - delayMs) % 1000).toBe(0)
    }),
  )
})

test('does not tick while every timer is paused', () => {
  expect(getTickDelayMs([PAUSED_TIMER], 0)).toBeNull()
})
