import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, renderApp } from '../support/renderApp'

test('opens a recipe once when its row is pressed twice', async () => {
  const app = await renderApp({ recipes: [{ title: 'Flan', steps: ['Bake.'] }], initialTab: 'Search' })
  const row = screen.getByRole('button', { name: /^Flan,/ })

  fireEvent.press(row)
  fireEvent.press(row)
  await advanceTime(0)
  await app.pressBack()

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected()
})
