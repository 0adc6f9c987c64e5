import { screen, within } from '@testing-library/react-native'

export const getHeading = name => screen.getByRole('heading', { name })

export const getHomeTab = () => screen.getByRole('tab', { name: 'Home' })

export const getInputValues = label => screen.getAllByLabelText(label).map(input => input.props.value)

export const getIngredientNames = () => getInputValues(/^Ingredient \d+ name$/)

/** Returns the displayed `[quantity, unit, name]` of every ingredient row. */
export function getIngredientRows() {
  const quantities = getInputValues(/^Ingredient \d+ quantity$/)
  const units = getInputValues(/^Ingredient \d+ unit$/)
  return getIngredientNames().map((name, index) => [quantities[index], units[index], name])
}

export const getCheckbox = name => screen.getByRole('checkbox', { name })

export const getRowLabels = () => screen.queryAllByRole('checkbox').map(row => row.props.accessibilityLabel)

// The label of a recipe's row or card is its title, then details after commas.
const getTitle = element => element.props.accessibilityLabel?.split(',')[0]
const isRecipeTitle = title => Boolean(title) && !title.includes(':')

/** Returns the titles of the recipes shown in the element with `testId`, in tree order. */
export function getRecipeTitles(testId) {
  return within(screen.getByTestId(testId)).queryAllByRole('button').map(getTitle).filter(isRecipeTitle)
}

/** Returns the titles in Search's results from top to bottom. */
export function getResultTitles() {
  return within(screen.getByTestId('search-results')).queryAllByRole('button', { name: /,/ }).map(getTitle)
}
