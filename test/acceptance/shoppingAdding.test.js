import { screen } from '@testing-library/react-native'

import { SAVE_ERROR_MESSAGE } from '../../app/store/attemptWrite'
import { advanceTime, finishAnimations, renderApp } from '../support/renderApp'
import { getCheckbox, getRowLabels } from '../support/screenQueries'
import { addRecipeLines, addTypedLines, toggleRow } from '../support/shopping'
import { pressToastAction, renderList } from '../support/shoppingScreen'

const SOUP = { title: 'Soup', servings: 4, ingredients: ['2 leeks', '1 tbsp olive oil', '1 l water', 'salt', 'pepper'] }

async function openChecklist(app, title) {
  await app.openRecipe(title)
  await app.press('Add to shopping list')
}

async function confirmChecklist(app) {
  await app.press(/^Add \d+ item/)
  await finishAnimations()
  await pressToastAction(app)
}

/** Adds each line from a recipe of its own, titled "Dish 1", "Dish 2" and so on. */
async function addAsRecipes(lines) {
  const recipes = lines.map((line, index) => ({ title: `Dish ${index + 1}`, servings: 4, ingredients: [line] }))
  const app = await renderApp({ recipes })
  for (const { title } of recipes) {
    await openChecklist(app, title)
    await confirmChecklist(app)
  }
}

async function submitItem(app, text) {
  await app.user.type(screen.getByLabelText('Add an item'), text, { submitEditing: true, skipBlur: true })
  await advanceTime(0)
}

describe('from a recipe', () => {
  test('merges 200 g and 0.1 kg of butter into one row under Dairy (acceptance check 10)', async () => {
    await addAsRecipes(['200 g butter', '0.1 kg butter'])

    expect(getRowLabels()).toEqual(['300 g butter'])
    expect(screen.getByRole('heading', { name: 'Dairy' })).toBeOnTheScreen()
  })

  test('names both recipes of a merged row', async () => {
    await addAsRecipes(['150 g feta', '50 g feta'])

    expect(getCheckbox('200 g feta')).toHaveTextContent(/Dish 1 · Dish 2/)
  })

  test('adds the count of a second recipe', async () => {
    await addAsRecipes(['3 carrots', '2 carrots'])

    expect(getRowLabels()).toEqual(['5 carrots'])
  })

  test('adds the amounts of the chosen servings', async () => {
    const app = await renderApp({ recipes: [{ title: 'Salad', servings: 2, ingredients: ['120 g orzo'] }] })
    await app.openRecipe('Salad')
    for (let servings = 2; servings < 5; servings += 1) await app.press('More servings')
    await app.press('Add to shopping list')

    await confirmChecklist(app)

    expect(getRowLabels()).toEqual(['300 g orzo'])
  })

  test('leaves a checked row as it is', async () => {
    const app = await renderApp({
      recipes: [{ title: 'Cake', ingredients: ['60 g walnuts'] }],
      async prepare(store) {
        await addTypedLines(store, ['100 g walnuts'])
        await toggleRow(store, '100 g walnuts')
      },
    })
    await openChecklist(app, 'Cake')

    await confirmChecklist(app)

    expect(getCheckbox('60 g walnuts')).not.toBeChecked()
    expect(getCheckbox('100 g walnuts')).toBeChecked()
  })

  test('leaves out the basics', async () => {
    const app = await renderApp({ recipes: [SOUP] })
    await openChecklist(app, 'Soup')

    await app.press('Untick basics')
    await confirmChecklist(app)

    expect(getRowLabels()).toEqual(['2 leeks'])
  })

  test('starts all ticked each time', async () => {
    const app = await renderApp({ recipes: [SOUP] })
    await openChecklist(app, 'Soup')
    await app.press('2 leeks', 'checkbox')
    await app.pressBack()

    await app.press('Add to shopping list')

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5)
  })

  test('cannot add when nothing is ticked', async () => {
    const app = await renderApp({ recipes: [{ title: 'Soup', ingredients: ['2 leeks'] }] })
    await openChecklist(app, 'Soup')

    await app.press('Untick all')

    expect(screen.getByRole('button', { name: 'Nothing ticked' })).toBeDisabled()
  })

  test('says when the recipe is already on the list', async () => {
    const app = await renderApp({ prepare: store => addRecipeLines(store, ['2 leeks'], { title: 'Soup' }) })

    await openChecklist(app, 'Soup')

    expect(screen.getByText(/already on your list/)).toBeOnTheScreen()
  })

  test('adds once on a double tap', async () => {
    const app = await renderApp({ recipes: [SOUP] })
    await openChecklist(app, 'Soup')
    const button = screen.getByRole('button', { name: 'Add 5 items' })

    await app.user.press(button)
    await app.user.press(button)
    await finishAnimations()
    await pressToastAction(app)

    expect(getCheckbox('2 leeks')).toBeOnTheScreen()
  })

  test('keeps the ticks when the write fails', async () => {
    const app = await renderApp({ recipes: [SOUP] })
    await openChecklist(app, 'Soup')
    await app.press('Untick basics')
    app.services.database.failWhen(sql => sql.includes('INSERT'))

    await app.press('Add 1 item')

    expect(app.services.toasts).toEqual([{ text: SAVE_ERROR_MESSAGE }])
    expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled()
  })
})

describe('from the field', () => {
  test('shows the empty state before the first item', async () => {
    await renderList([])

    expect(screen.getByText('Your list is empty — add ingredients from a recipe')).toBeOnTheScreen()
  })

  test('merges counts and confirms the total', async () => {
    const app = await renderList([])

    await submitItem(app, '2 limes')
    await submitItem(app, '1 lime')

    expect(getRowLabels()).toEqual(['3 limes'])
    expect(screen.getByPlaceholderText('3 limes under Fruit')).toBeOnTheScreen()
  })

  test('sums decimals exactly and gives no amount to an item without one', async () => {
    const app = await renderList([])

    for (const text of ['0.7 l stock', '0.1 l stock', 'nutmeg', 'nutmeg']) await submitItem(app, text)

    expect(getRowLabels()).toEqual(['800 ml stock', 'nutmeg'])
  })

  test('files an unknown item under Other', async () => {
    const app = await renderList([])

    await submitItem(app, 'bin bags')

    expect(screen.getByRole('heading', { name: 'Other' })).toBeOnTheScreen()
  })

  test('adds a suggestion with the typed amount', async () => {
    const app = await renderList([])
    await app.enterText('Add an item', '2 lem')

    await app.press('Add 2 lemons')

    expect(getRowLabels()).toEqual(['2 lemons'])
  })

  test('keeps the text when the write fails', async () => {
    const app = await renderList([])
    app.services.database.failWhen(sql => sql.includes('INSERT'))

    await submitItem(app, '2 limes')

    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('2 limes')
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen()
  })
})
