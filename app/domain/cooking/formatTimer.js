import { formatMinutes } from '../recipeTime'
import { MINUTE_MS, SECOND_MS } from './timers'

const padNumber = value => String(value).padStart(2, '0')

/** Formats "0:05", "12:41" or "1:10:00". Seconds round up, so that "0:00" never shows before the deadline. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Formats "30 sec", "1 min 30 sec" or "1 hr 10 min". */
export function formatTimerDuration(durationMs) {
  const minutes = Math.floor(durationMs / MINUTE_MS)
  const seconds = Math.round((durationMs % MINUTE_MS) / SECOND_MS)
  return [minutes && formatMinutes(minutes), seconds && `${seconds} sec`].filter(Boolean).join(' ')
}

/** Formats the time since a deadline: "just now", "5 min ago". */
export function formatOverdue(overdueMs) {
  return overdueMs < MINUTE_MS ? 'just now' : `${formatMinutes(Math.floor(overdueMs / MINUTE_MS))} ago`
}

/** Formats "Step 2 · bake the crust". */
export const formatTimerName = ({ stepIndex, label }) => [`Step ${stepIndex + 1}`, label].filter(Boolean).join(' · ')
