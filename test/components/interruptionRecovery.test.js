import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { openManualEntry } from '../support/editorActions'
import { advanceTime } from '../support/renderApp'

async function changeAppState(appState) {
  AppState.currentState = appState
  const [, listener] = AppState.addEventListener.mock.calls.at(-1)
  await act(async () => listener(appState))
  await advanceTime(0)
}

async function openBackgroundedEditor() {
  const app = await openManualEntry()
  await app.enterText('Title', 'Flan')
  await changeAppState('background')
  return app
}

test('reopens the unsaved form after Android destroys the activity and unmounts the app', async () => {
  const app = await openBackgroundedEditor()

  await app.restart()

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Flan')
})

test('does not reopen a form that was discarded after returning to the foreground', async () => {
  const app = await openBackgroundedEditor()
  await changeAppState('active')
  await app.pressBack()
  await app.press('Discard')

  await app.restart()

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
})
