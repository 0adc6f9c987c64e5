import { screen, within } from '@testing-library/react-native'

// The label of a recipe's row or card is its title, then details after commas.
const getTitle = element => element.props.accessibilityLabel?.split(',')[0]
const isRecipeTitle = title => Boolean(title) && !title.includes(':')

/** Returns the titles of the recipes shown in the element with `testId`, in tree order. */
export function getRecipeTitles(testId) {
  return within(screen.getByTestId(testId)).queryAllByRole('button').map(getTitle).filter(isRecipeTitle)
}

/** Returns the titles in Search's results from top to bottom. FlashList recycles rows, so their tree order differs. */
export function getResultTitles() {
  const getRowIndex = element => element.props.index ?? getRowIndex(element.parent)
  return within(screen.getByTestId('search-results'))
    .queryAllByRole('button', { name: /,/ })
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(getTitle)
}
