import { fireEvent, screen } from '@testing-library/react-native'

import { SAVE_ERROR_MESSAGE } from '../../app/store/attemptWrite'
import { advanceTime, renderApp } from '../support/renderApp'
import { getCheckbox, getRowLabels } from '../support/screenQueries'
import { addRecipeLines } from '../support/shopping'
import { chooseListAction, chooseRowAction, pressToastAction, renderList } from '../support/shoppingScreen'

const LINES = ['2 leeks', '6 eggs', 'foil']

describe('a row', () => {
  test('takes a new amount', async () => {
    const app = await renderList(LINES)
    await chooseRowAction(app, 'Change amount')

    await app.enterText('Quantity', '1')
    await app.press('Save')

    expect(getRowLabels()).toEqual(['1 leek', '6 eggs', 'foil'])
  })

  test('refuses an amount that is not a number', async () => {
    const app = await renderList(LINES)
    await chooseRowAction(app, 'Change amount')

    await app.enterText('Quantity', 'lots')
    await app.press('Save')

    expect(screen.getByText('Enter an amount like 2, 1½ or 0.5')).toBeOnTheScreen()
  })

  test('keeps a typed amount when the write fails', async () => {
    const app = await renderList(LINES)
    await chooseRowAction(app, 'Change amount')
    app.services.database.failWhen(sql => sql.includes('INSERT'))

    await app.enterText('Quantity', '7')
    await app.press('Save')

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7')
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen()
  })

  test('stores a new category on its ingredient', async () => {
    const app = await renderList(LINES)
    await chooseRowAction(app, 'Change category')

    await app.press('Frozen', 'radio')

    expect(getRowLabels()).toEqual(['6 eggs', '2 leeks', 'foil'])
    expect((await app.openStoredLibrary()).ingredients.getById('leek').shoppingCategory).toBe('frozen')
  })

  test('opens its source recipe', async () => {
    const app = await renderApp({ prepare: store => addRecipeLines(store, ['2 leeks']), initialTab: 'Shopping' })

    await chooseRowAction(app, 'Open Leek soup')

    expect(screen.getByRole('button', { name: 'Cook mode' })).toBeOnTheScreen()
  })

  test('is removed by an accessibility action', async () => {
    const app = await renderList(LINES)

    fireEvent(getCheckbox('2 leeks'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } })
    await advanceTime(0)

    expect(getRowLabels()).toEqual(['6 eggs', 'foil'])
    expect(app.services.toasts.at(-1).text).toBe('Removed 2 leeks')
  })
})

describe.each([
  ['Remove', chooseRowAction, ['6 eggs', 'foil']],
  ['Clear checked', chooseListAction, ['2 leeks', 'foil']],
  ['Clear all', chooseListAction, []],
])('%s', (title, chooseAction, expectedLabels) => {
  async function renderAndRemove() {
    const app = await renderList(LINES)
    await app.press('6 eggs', 'checkbox')
    await chooseAction(app, title)
    return app
  }

  test('removes its rows', async () => {
    await renderAndRemove()

    expect(getRowLabels()).toEqual(expectedLabels)
  })

  test('is undone with the ticks', async () => {
    const app = await renderAndRemove()

    await pressToastAction(app)

    expect(getRowLabels()).toEqual(LINES)
    expect(getCheckbox('6 eggs')).toBeChecked()
  })
})

test('shares the unchecked rows by category', async () => {
  const app = await renderList(LINES)
  await app.press('6 eggs', 'checkbox')

  await app.press('Share list')

  expect(app.services.sharing.sharedTexts).toEqual(['Shopping list\n\nVegetables\n- 2 leeks\n\nOther\n- foil'])
})

test('keeps the order of the categories after a restart', async () => {
  const app = await renderList(LINES)
  await chooseListAction(app, 'Reorder categories')

  await app.press('Move Dairy up')
  await app.press('Move Dairy up')
  await app.restart()

  expect(getRowLabels()).toEqual(['6 eggs', '2 leeks', 'foil'])
})
