import { screen, within } from '@testing-library/react-native'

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
