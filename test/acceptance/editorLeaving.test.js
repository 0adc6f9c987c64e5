import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { openChangedEditor } from '../support/editorActions'
import { advanceTime } from '../support/renderApp'
import { loadStoredRecipes } from '../support/storedRecipes'

async function moveToBackground() {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1)
  await act(async () => listener('background'))
  await advanceTime(0)
}

test('asks before the close button discards changes', async () => {
  const app = await openChangedEditor()

  await app.press('Close')

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

test('keeps the form after Keep editing', async () => {
  const app = await openChangedEditor()
  await app.pressBack()

  await app.press('Keep editing')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flann')
})

test('leaves the recipe unchanged after Discard', async () => {
  const app = await openChangedEditor()
  await app.pressBack()

  await app.press('Discard')

  expect(screen.getByRole('heading', { name: 'Flan' })).toBeOnTheScreen()
  expect(await loadStoredRecipes(app)).toMatchObject([{ title: 'Flan' }])
})

test('reopens the unsaved form after the system ends the app in the background', async () => {
  const app = await openChangedEditor()
  await moveToBackground()

  await app.restartAfterKill()

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Flann')
})

test('does not reopen a form that was saved after returning from the background', async () => {
  const app = await openChangedEditor()
  await moveToBackground()
  await app.press('Save recipe')

  await app.restartAfterKill()

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
})
