import { formatCountdown } from '../../domain/cooking/formatTimer'
import { getRemainingMs, getTimerStatus } from '../../domain/cooking/timers'

// Bars share the screen with other content, so their text grows less than body text.
export const MAX_BAR_FONT_SCALE = 1.4

// `action` is a key of useTimerActions.
const APPEARANCES = {
  running: { icon: 'timer-outline', action: 'pause', actionTitle: 'Pause', actionIcon: 'pause' },
  paused: { icon: 'timer-pause-outline', action: 'resume', actionTitle: 'Resume', actionIcon: 'play' },
  finished: { icon: 'bell-ring', action: 'remove', actionTitle: 'Dismiss', actionIcon: 'check' },
}

/** Returns how `timer` is shown at `now`: its status, time text, icon and main action. */
export function getTimerAppearance(timer, now) {
  const status = getTimerStatus(timer, now)
  const timeText = status === 'finished' ? "Time's up" : formatCountdown(getRemainingMs(timer, now))
  return { status, timeText, ...APPEARANCES[status] }
}
