// A timer is `{ id, recipeId, stepIndex, label, durationMs, deadline, pausedRemainingMs }`. Exactly one of `deadline`
// and `pausedRemainingMs` is null. `now` and `deadline` are milliseconds since the epoch.

export const SECOND_MS = 1000
export const MINUTE_MS = 60_000

/** The result is negative after the deadline. */
export const getRemainingMs = (timer, now) => timer.pausedRemainingMs ?? timer.deadline - now

/** Returns 'running', 'paused' or 'finished'. */
export function getTimerStatus(timer, now) {
  if (timer.deadline === null) return 'paused'
  return timer.deadline > now ? 'running' : 'finished'
}

export function pauseTimer(timer, now) {
  if (getTimerStatus(timer, now) !== 'running') return timer
  return { ...timer, deadline: null, pausedRemainingMs: timer.deadline - now }
}

export function resumeTimer(timer, now) {
  return { ...timer, deadline: now + getRemainingMs(timer, now), pausedRemainingMs: null }
}

/** A finished timer gets a full minute from `now`, however long ago it finished. */
export function addMinute(timer, now) {
  if (timer.deadline === null) return { ...timer, pausedRemainingMs: timer.pausedRemainingMs + MINUTE_MS }
  return { ...timer, deadline: Math.max(timer.deadline, now) + MINUTE_MS }
}

/** Returns `timers` by deadline, with the paused ones last. */
export function sortByDeadline(timers) {
  const getDeadline = timer => timer.deadline ?? Number.MAX_SAFE_INTEGER
  return [...timers].sort((first, second) => getDeadline(first) - getDeadline(second))
}

/** Returns the delay until the remaining time of one of `timers` passes a whole second, or null when all are paused. */
export function getTickDelayMs(timers, now) {
  const delays = timers
    .filter(timer => timer.deadline !== null)
    .map(timer => (((timer.deadline - now) % SECOND_MS) + SECOND_MS) % SECOND_MS || SECOND_MS)
  return delays.length > 0 ? Math.min(...delays) : null
}
