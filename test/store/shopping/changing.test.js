import { selectShoppingItems, upsertShoppingItems } from '../../../app/database/shoppingRepository'
import { parseAmountInputs } from '../../../app/store/shopping/amountInputs'
import { REORDER_DELAY_MS } from '../../../app/store/shopping/Checklist'
import { openTestStore } from '../../support/openTestStore'
import { addRecipeLines, addTypedLines, findRow, getRowTexts, toggleRow } from '../../support/shopping'

let store
beforeEach(async () => {
  jest.useFakeTimers()
  store = await openTestStore()
})
afterEach(() => store.close())

const tapRow = text => store.shopping.checklist.toggle(findRow(store, text))
const removeRow = text => store.shopping.removeRows([findRow(store, text)])

async function addCheckedTwin() {
  await addTypedLines(store, ['100 g walnuts'])
  await toggleRow(store, '100 g walnuts')
  await addTypedLines(store, ['60 g walnuts'])
}

describe('checking', () => {
  test('moves no row until the delay after the last tap', async () => {
    await addTypedLines(store, ['leeks, kale, peas'])
    await tapRow('leeks')
    await jest.advanceTimersByTimeAsync(REORDER_DELAY_MS - 1)
    await tapRow('kale')
    await jest.advanceTimersByTimeAsync(REORDER_DELAY_MS - 1)
    expect(getRowTexts(store)).toEqual(['leeks', 'kale', 'peas'])

    await jest.advanceTimersByTimeAsync(1)

    expect(getRowTexts(store)).toEqual(['peas', 'leeks', 'kale'])
  })

  test('stores the last of several taps whose writes overlap', async () => {
    await addTypedLines(store, ['leeks'])

    await Promise.all([tapRow('leeks'), tapRow('leeks'), tapRow('leeks')])

    expect(await store.database.run(selectShoppingItems)).toMatchObject([{ checked: true }])
  })

  test('shows the stored state when only the last of two overlapping taps fails', async () => {
    await addTypedLines(store, ['leeks'])
    store.services.database.failWhen((sql, [checked]) => checked === 0)

    await Promise.allSettled([tapRow('leeks'), tapRow('leeks')])

    expect(store.shopping.uncheckedCount).toBe(0)
  })

  test('merges an unchecked row with its twin after the delay', async () => {
    await addCheckedTwin()

    await tapRow('100 g walnuts')
    await jest.advanceTimersByTimeAsync(REORDER_DELAY_MS)

    expect(getRowTexts(store)).toEqual(['160 g walnuts'])
  })

  test('does not merge a row that is checked again within the delay', async () => {
    await addCheckedTwin()

    await tapRow('100 g walnuts')
    await tapRow('100 g walnuts')
    await jest.advanceTimersByTimeAsync(REORDER_DELAY_MS)

    expect(getRowTexts(store)).toEqual(['60 g walnuts', '100 g walnuts'])
  })

  test('keeps two checked purchases apart', async () => {
    await addCheckedTwin()

    await toggleRow(store, '60 g walnuts')

    expect(getRowTexts(store)).toEqual(['100 g walnuts', '60 g walnuts'])
  })
})

describe('loading', () => {
  beforeEach(async () => {
    await addTypedLines(store, ['2 leeks'])
    const [item] = await store.database.run(selectShoppingItems)
    const twin = { ...item, id: 'imported', customName: null, position: 1 }
    await store.database.run(connection => upsertShoppingItems(connection, [twin]))
  })

  test('merges stored twins', async () => {
    store = await openTestStore(store.services)

    expect(await store.database.run(selectShoppingItems)).toMatchObject([{ quantity: 4, customName: 'leeks' }])
  })

  test('shows both twins when the merge cannot be written', async () => {
    store.services.database.failWhen(sql => sql.includes('DELETE'))

    store = await openTestStore(store.services)

    expect(getRowTexts(store)).toHaveLength(2)
  })
})

describe('Undo', () => {
  test('returns a row to its position', async () => {
    await addTypedLines(store, ['leeks, kale, peas'])
    const undoRemoval = await removeRow('kale')

    await undoRemoval()

    expect(getRowTexts(store)).toEqual(['leeks', 'kale', 'peas'])
  })

  test('keeps what was added since, and sums it', async () => {
    await addTypedLines(store, ['2 leeks'])
    const undoRemoval = await removeRow('2 leeks')
    await addTypedLines(store, ['1 leek', 'foil'])

    await undoRemoval()

    expect(getRowTexts(store)).toEqual(['3 leeks', 'foil'])
  })

  test('has no effect a second time', async () => {
    await addTypedLines(store, ['2 leeks'])
    const undoRemoval = await removeRow('2 leeks')
    await undoRemoval()
    await removeRow('2 leeks')

    await undoRemoval()

    expect(getRowTexts(store)).toEqual([])
  })

  test('leaves out a recipe that was deleted since', async () => {
    const recipeId = await addRecipeLines(store, ['2 leeks'])
    const undoRemoval = await removeRow('2 leeks')
    await store.recipes.delete(recipeId)

    await undoRemoval()

    expect(await store.database.run(selectShoppingItems)).toMatchObject([{ sourceRecipeIds: [] }])
  })

  test('follows an ingredient that was merged since', async () => {
    await addRecipeLines(store, ['2 zorbs'])
    const { ingredientId } = findRow(store, '2 zorbs')
    const undoRemoval = await removeRow('2 zorbs')
    await store.ingredients.merge(ingredientId, 'leek')

    await undoRemoval()

    expect(findRow(store, '2 zorbs')).toMatchObject({ ingredientId: 'leek' })
  })
})

describe('editing', () => {
  test('sums the rows of two ingredients that are merged', async () => {
    await addRecipeLines(store, ['3 leeks', '2 zorbs'])

    await store.ingredients.merge(findRow(store, '2 zorbs').ingredientId, 'leek')

    expect(getRowTexts(store)).toEqual(['5 leeks'])
  })

  test.each([
    ['5 leeks', '1', '', '1 leek'],
    ['5 leeks', '500g', '', '500 g leeks'],
    ['5 leeks', '', '', 'leeks'],
    ['600 g potato', '3', '', '3 potatoes'],
    ['600 g potatoes', '1,2', 'Kilos', '1.2 kg potatoes'],
    ['1 can (400 g) tomatoes', '3', 'can', '3 cans (400 g) tomatoes'],
    ['foil', '2', 'rolls', '2 rolls foil'],
  ])('changes %j with the quantity %j and the unit %j to %j', async (line, quantity, unit, expectedText) => {
    await addTypedLines(store, [line])
    const row = findRow(store, line)

    await store.shopping.setAmount(row, parseAmountInputs({ quantity, unit }, row.amount).amount)

    expect(getRowTexts(store)).toEqual([expectedText])
  })

  test('moves a row when its ingredient gets another category', async () => {
    await addTypedLines(store, ['leeks'])

    await store.ingredients.update('leek', { shoppingCategory: 'frozen' })

    expect(findRow(store, 'leeks').shoppingCategory).toBe('frozen')
  })

  test('remembers the category of an unknown name', async () => {
    await addTypedLines(store, ['stroopwafels'])
    await store.shopping.setCategory(findRow(store, 'stroopwafels'), 'bakery')
    await removeRow('stroopwafels')

    await addTypedLines(store, ['stroopwafels'])

    expect(findRow(store, 'stroopwafels').shoppingCategory).toBe('bakery')
  })

  test('keeps the items of a deleted recipe without it as their source', async () => {
    const deletedId = await addRecipeLines(store, ['2 leeks'])
    const remainingId = await addRecipeLines(store, ['3 leeks'])

    await store.recipes.delete(deletedId)

    expect(findRow(store, '5 leeks').sourceRecipeIds).toEqual([remainingId])
  })
})
