import { AccessibilityInfo } from 'react-native'

import { renderApp } from '../support/renderApp'

test("announces a field's error to the screen reader", async () => {
  const app = await renderApp()
  await app.press('Web')
  await app.enterText('Recipe link', 'no link')

  await app.press('Import recipe')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Enter a web link/))
})
