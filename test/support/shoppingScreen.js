import { act } from '@testing-library/react-native'

import { advanceTime, finishAnimations, matchPrefix, renderApp } from './renderApp'
import { getCheckbox } from './screenQueries'
import { addTypedLines } from './shopping'

/** Opens the Shopping tab on a list of typed `lines`. */
export const renderList = lines => renderApp({ prepare: store => addTypedLines(store, lines), initialTab: 'Shopping' })

export async function openRowMenu(app, name) {
  await app.user.longPress(getCheckbox(name), { duration: 600 })
  await advanceTime(0)
}

export async function pressToastAction(app) {
  const { onPress } = app.services.toasts.at(-1).action
  await act(async () => onPress())
  await advanceTime(0)
}

export async function chooseRowAction(app, title, rowName = '2 leeks') {
  await openRowMenu(app, rowName)
  await app.press(matchPrefix(title))
  await finishAnimations()
}

export async function chooseListAction(app, title) {
  await app.press('List options')
  await app.press(matchPrefix(title))
  await finishAnimations()
}
