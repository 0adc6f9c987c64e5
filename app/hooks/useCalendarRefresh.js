import { useEffect } from 'react'
import { AppState } from 'react-native'

/** Refreshes `calendar` at midnight and whenever the app returns to the foreground. */
export function useCalendarRefresh(calendar) {
  useEffect(() => {
    let timeoutId
    function refreshCalendar() {
      clearTimeout(timeoutId)
      calendar.refresh()
      timeoutId = setTimeout(refreshCalendar, calendar.getMillisecondsUntilMidnight())
    }

    refreshCalendar()
    const subscription = AppState.addEventListener('change', state => state === 'active' && refreshCalendar())
    return () => {
      clearTimeout(timeoutId)
      subscription.remove()
    }
  }, [calendar])
}
