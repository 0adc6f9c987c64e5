import {
  formatCountdown,
  formatOverdue,
  formatTimerDuration,
  formatTimerName,
} from '../../../app/domain/cooking/formatTimer'

test.each([
  [1, '0:01'],
  [59_001, '1:00'],
  [761_000, '12:41'],
  [4_200_000, '1:10:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText)
})

test.each([
  [30_000, '30 sec'],
  [90_000, '1 min 30 sec'],
  [4_200_000, '1 hr 10 min'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatTimerDuration(durationMs)).toBe(expectedText)
})

test.each([
  [59_999, 'just now'],
  [330_000, '5 min ago'],
])('formats %d ms after the deadline as %s', (overdueMs, expectedText) => {
  expect(formatOverdue(overdueMs)).toBe(expectedText)
})

test('names a timer without a label by its step', () => {
  expect(formatTimerName({ stepIndex: 1, label: '' })).toBe('Step 2')
})
