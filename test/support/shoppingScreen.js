import { act, screen } from '@testing-library/react-native'

import { advanceTime, renderApp } from './renderApp'
import { addTypedLines } from './shopping'

export const getCheckbox = name => screen.getByRole('checkbox', { name })

export const getRowLabels = () => screen.queryAllByRole('checkbox').map(row => row.props.accessibilityLabel)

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
