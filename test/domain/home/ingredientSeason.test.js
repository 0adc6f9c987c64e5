import { describeSeason, getIngredientCalendar } from '../../../app/domain/home/ingredientSeason'

const ALL_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1)

test.each([
  [[11, 12, 1, 2], 11, 'northern', 'inSeason', 'until February'],
  [[11, 12, 1, 2], 2, 'northern', 'inSeason', 'this month'],
  [[4, 5], 12, 'northern', 'outOfSeason', 'from April'],
  [[4, 5], 12, 'southern', 'outOfSeason', 'from October'],
  [[], 6, 'northern', 'allYear', 'all year'],
  [ALL_MONTHS, 6, 'northern', 'inSeason', 'all year'],
])('describes %j in month %i of the %s hemisphere as %s, "%s"', (seasonMonths, month, hemisphere, status, period) => {
  expect(describeSeason(getIngredientCalendar({ seasonMonths }, { month, hemisphere }))).toEqual({ status, period })
})
