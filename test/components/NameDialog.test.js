import { fireEvent, screen } from '@testing-library/react-native'
import { Portal } from 'react-native-paper'

import { renderApp } from '../support/renderApp'

// The native input reverts a keystroke when the commit that handles it still has the previous value.
test('passes typed text to the input without going through the Portal', async () => {
  const app = await renderApp({ initialTab: 'Settings' })
  await app.press(/^Categories/)
  await app.press('Add a category')
  const getPortalContent = () => screen.UNSAFE_getByType(Portal).props.children
  const initialContent = getPortalContent()

  fireEvent.changeText(screen.getByLabelText('Name'), 'Soup')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup')
  expect(getPortalContent() === initialContent).toBe(true)
})
