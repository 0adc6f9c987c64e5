import { isIngredientInSeason, MONTH_NAMES, shiftMonth } from '../seasons'

/** Returns `{ name, seasonMonth, isInSeason, isCurrent }` for each local month, from January. */
export function getIngredientCalendar(ingredient, { month, hemisphere }) {
  return MONTH_NAMES.map((name, index) => {
    const seasonMonth = shiftMonth(index + 1, hemisphere)
    return {
      name,
      seasonMonth,
      isInSeason: isIngredientInSeason(ingredient, seasonMonth),
      isCurrent: index + 1 === month,
    }
  })
}

/**
 * Returns the `status` of a `calendar` from getIngredientCalendar, as in getRecipeSeason, and a `period` that
 * completes "In season": "until April", "from June" or "all year".
 */
export function describeSeason(calendar) {
  const currentIndex = calendar.findIndex(({ isCurrent }) => isCurrent)
  const months = [...calendar.slice(currentIndex), ...calendar.slice(0, currentIndex)]
  const { isInSeason } = months[0]
  const changeIndex = months.findIndex(month => month.isInSeason !== isInSeason)

  if (changeIndex === -1) return { status: isInSeason ? 'inSeason' : 'allYear', period: 'all year' }
  if (!isInSeason) return { status: 'outOfSeason', period: `from ${months[changeIndex].name}` }
  return { status: 'inSeason', period: changeIndex === 1 ? 'this month' : `until ${months[changeIndex - 1].name}` }
}
