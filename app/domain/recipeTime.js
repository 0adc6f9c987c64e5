const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 1440

/** Returns prep + cook + rest, or null when the recipe states no time. */
export function getTotalMinutes({ prepMin, cookMin, restMin }) {
  if (prepMin === null && cookMin === null && restMin === null) return null
  return (prepMin ?? 0) + (cookMin ?? 0) + (restMin ?? 0)
}

/** Formats 55 as "55 min", 70 as "1 hr 10 min" and 2880 as "2 days". From two days on, minutes are omitted. */
export function formatMinutes(totalMinutes) {
  const days = totalMinutes >= 2 * MINUTES_PER_DAY ? Math.floor(totalMinutes / MINUTES_PER_DAY) : 0
  const hours = Math.floor((totalMinutes - days * MINUTES_PER_DAY) / MINUTES_PER_HOUR)
  const minutes = days > 0 ? 0 : totalMinutes % MINUTES_PER_HOUR
  const parts = [days && `${days} days`, hours && `${hours} hr`, minutes && `${minutes} min`]
  return parts.filter(Boolean).join(' ') || '0 min'
}
