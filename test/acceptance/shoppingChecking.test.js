import { screen } from '@testing-library/react-native'

import * as checklistRowModule from '../../app/components/ingredient/ChecklistRow'
import { SAVE_ERROR_MESSAGE } from '../../app/store/attemptWrite'
import { REORDER_DELAY_MS } from '../../app/store/shopping/Checklist'
import { advanceTime } from '../support/renderApp'
import { getCheckbox, getRowLabels } from '../support/screenQueries'
import { renderList } from '../support/shoppingScreen'

const LINES = ['2 leeks', '1 onion', '3 carrots', '6 eggs']

afterEach(() => jest.restoreAllMocks())

test('ticks a row in place, with a haptic', async () => {
  const app = await renderList(LINES)

  await app.press('2 leeks', 'checkbox')

  expect(getCheckbox('2 leeks')).toBeChecked()
  expect(getRowLabels()).toEqual(LINES)
  expect(app.services.haptics.played).toEqual(['selection'])
})

test('moves a checked row to the bottom of its group, and keeps it checked after a restart (acceptance check 11)', async () => {
  const expectedLabels = ['1 onion', '3 carrots', '2 leeks', '6 eggs']
  const app = await renderList(LINES)

  await app.press('2 leeks', 'checkbox')
  await advanceTime(REORDER_DELAY_MS)
  expect(getRowLabels()).toEqual(expectedLabels)

  await app.restart()
  expect(getRowLabels()).toEqual(expectedLabels)
  expect(getCheckbox('2 leeks')).toBeChecked()
})

test('moves no row while a finger is landing on another', async () => {
  const app = await renderList(LINES)
  await app.press('2 leeks', 'checkbox')
  await advanceTime(REORDER_DELAY_MS - 200)

  await app.user.longPress(getCheckbox('1 onion'), { duration: 400 })

  expect(getRowLabels()).toEqual(LINES)
})

test('keeps a row checked after a restart within the delay', async () => {
  const app = await renderList(LINES)
  await app.press('2 leeks', 'checkbox')

  await app.restart()

  expect(getCheckbox('2 leeks')).toBeChecked()
})

test('updates the progress, the count of the group and the tab badge', async () => {
  const app = await renderList(LINES)

  await app.press('2 leeks', 'checkbox')

  expect(screen.getByText('1 of 4')).toBeOnTheScreen()
  expect(screen.getByText('2 left')).toBeOnTheScreen()
  expect(screen.getByRole('tab', { name: 'Shopping, 3 to buy' })).toBeOnTheScreen()
})

test('reverts the tick when the write fails', async () => {
  const app = await renderList(LINES)
  app.services.database.failWhen(sql => sql.includes('UPDATE'))

  await app.press('2 leeks', 'checkbox')

  expect(getCheckbox('2 leeks')).not.toBeChecked()
  expect(app.services.toasts).toEqual([{ text: SAVE_ERROR_MESSAGE }])
})

test('unchecks a custom item without changing another', async () => {
  const app = await renderList(['foil', 'matches'])
  await app.press('foil', 'checkbox')
  await advanceTime(REORDER_DELAY_MS)

  await app.press('foil', 'checkbox')
  await advanceTime(REORDER_DELAY_MS)

  expect(getRowLabels()).toEqual(['foil', 'matches'])
  expect(screen.getByText('0 of 2')).toBeOnTheScreen()
})

test('offers to clear the list when everything is checked', async () => {
  const app = await renderList(['foil'])
  await app.press('foil', 'checkbox')
  await advanceTime(REORDER_DELAY_MS)

  await app.press('Clear the list')

  expect(app.services.haptics.played).toEqual(['success'])
  expect(getRowLabels()).toEqual([])
})

test('checks one of 300 rows with one write, and renders no other row', async () => {
  const renderRow = jest.spyOn(checklistRowModule, 'ChecklistRow')
  const app = await renderList(Array.from({ length: 300 }, (_, index) => `brand${index} soap`))
  renderRow.mockClear()
  app.services.database.statements.length = 0

  await app.press('brand3 soap', 'checkbox')
  expect(renderRow.mock.calls.map(([props]) => props.name)).toEqual(['brand3 soap'])
  const mountedNames = getRowLabels().filter(name => name !== 'brand3 soap')
  await advanceTime(REORDER_DELAY_MS)

  expect(screen.getByText('1 of 300')).toBeOnTheScreen()
  expect(renderRow.mock.calls.filter(([props]) => mountedNames.includes(props.name))).toEqual([])
  expect(app.services.database.statements).toEqual([expect.stringMatching(/^UPDATE shoppingItem/)])
})
