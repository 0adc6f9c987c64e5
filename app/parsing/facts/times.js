import { MAX_ACTIVE_MINUTES } from '../../domain/limits'

/**
 * Returns { prepMin, cookMin, restMin }, null where unknown, with a stated `totalMin` folded in. A lone total is
 * cooking time, or resting time above MAX_ACTIVE_MINUTES. What a total adds to the stated times is resting time.
 */
export function resolveTimes({ prepMin = null, cookMin = null, restMin = null, totalMin = null }) {
  const remainingMin = (totalMin ?? 0) - (prepMin ?? 0) - (cookMin ?? 0) - (restMin ?? 0)
  if (remainingMin <= 0) return { prepMin, cookMin, restMin }

  const isCookingTime = !prepMin && !cookMin && remainingMin <= MAX_ACTIVE_MINUTES
  if (isCookingTime) return { prepMin, cookMin: remainingMin, restMin }
  return { prepMin, cookMin, restMin: (restMin ?? 0) + remainingMin }
}
