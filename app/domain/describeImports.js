import { formatCount } from './formatCount'

export const getDraftTitle = draft => draft.title ?? 'Untitled recipe'

export const formatReadingProgress = ({ finishedCount, totalCount }) =>
  totalCount === 1 ? 'Reading your photo' : `Reading photo ${finishedCount + 1} of ${totalCount}`

export const formatReadyCount = count => `${formatCount(count, 'recipe')} to review`

export const formatFailedCount = count => `${formatCount(count, 'photo')} couldn't be read`

/** Returns `{ hasWarnings, text }`: the number of rows to check, or else the size of `draft`. */
export function summarizeDraft({ ingredients, steps }) {
  const warningCount = ingredients.filter(row => row.warningCode).length
  if (warningCount > 0) return { hasWarnings: true, text: `${formatCount(warningCount, 'line')} to check` }
  const text = `${formatCount(ingredients.length, 'ingredient')}, ${formatCount(steps.length, 'step')}`
  return { hasWarnings: false, text }
}
