import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'

test('lists the whole library', async () => {
  await renderApp({ recipes: [{ title: 'Leek tart' }], initialTab: 'Search' })

  expect(screen.getByRole('button', { name: /^Leek tart,/ })).toBeOnTheScreen()
})
