import { screen } from '@testing-library/react-native'

import { failWrites } from '../support/importFixtures'
import { matchPrefix, renderApp } from '../support/renderApp'
import { getRecipeTitles, getResultTitles } from '../support/screenQueries'
import { selectIngredient } from '../support/settingsScreens'

const MERGE_TITLE = 'Merge into another ingredient'
const RECIPES = [
  { title: 'Leek tart', ingredients: ['3 leeks'] },
  { title: 'Bruschetta', ingredients: ['250 g cherry tomatoes'] },
  { title: 'Winter broth', ingredients: ['2 lekes'] },
]

async function openIngredient(name, options) {
  const app = await renderApp({ recipes: RECIPES, initialTab: 'Settings', ...options })
  await app.press(matchPrefix('Ingredients'))
  await selectIngredient(app, name)
  return app
}

async function returnToTab(app, tabName) {
  await app.pressBack()
  await app.pressBack()
  await app.openTab(tabName)
}

async function selectMergeTarget(app, name) {
  await app.press(MERGE_TITLE)
  await selectIngredient(app, name)
}

describe('detail', () => {
  test("opens from a recipe's row", async () => {
    const app = await renderApp({ recipes: RECIPES })
    await app.openRecipe('Leek tart')

    await app.press('3 leeks')

    expect(screen.getByRole('heading', { name: 'Leek' })).toBeOnTheScreen()
  })

  test('lists the recipes that use the ingredient or a variety', async () => {
    await openIngredient('Tomato')

    expect(screen.getByRole('heading', { name: 'In 1 recipe' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: matchPrefix('Bruschetta,') })).toBeOnTheScreen()
  })

  test('offers neither rename nor merge for a catalogue ingredient', async () => {
    await openIngredient('Leek')

    expect(screen.queryByRole('button', { name: /^(Rename|Merge)/ })).not.toBeOnTheScreen()
  })

  test('moves its shopping rows to a new shopping category', async () => {
    async function addLeekTart({ recipes, shopping }) {
      const recipe = await recipes.loadRecipe(recipes.summaries.at(-1).id)
      await shopping.addRecipeRows(recipe, recipe.ingredients, recipe.servings)
    }
    const app = await openIngredient('Leek', { prepare: addLeekTart })

    await app.press('Shopping category: Vegetables')
    await app.press('Frozen', 'radio')

    await returnToTab(app, 'Shopping')
    expect(screen.getByRole('heading', { name: /Frozen/ })).toBeOnTheScreen()
  })
})

describe('season', () => {
  test('shows an added month in Home', async () => {
    const app = await openIngredient('Cherry tomato')

    await app.press('January, this month', 'checkbox')

    await returnToTab(app, 'Home')
    expect(getRecipeTitles('In season now')).toContain('Bruschetta')
  })

  test('shows a removed month in Search', async () => {
    const app = await openIngredient('Leek')

    await app.press('January, this month', 'checkbox')

    await returnToTab(app, 'Search')
    await app.press('In season', 'checkbox')
    expect(getResultTitles()).toEqual(['Winter broth'])
  })

  test('stores a southern month as its northern counterpart', async () => {
    const app = await openIngredient('Tomato', { prepare: store => store.settings.update({ hemisphere: 'southern' }) })

    await app.press('May', 'checkbox')

    const store = await app.openStoredLibrary()
    expect(store.ingredients.getById('tomato').seasonMonths).toEqual([6, 7, 8, 9, 10, 11])
  })

  test('keeps the month and shows the toast when the write fails', async () => {
    const app = await openIngredient('Leek')
    failWrites(app.services)

    await app.press('March', 'checkbox')

    expect(screen.getByRole('checkbox', { name: 'March' })).toBeChecked()
    expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  })
})

describe('rename', () => {
  async function renameTo(app, name) {
    await app.press('Rename')
    await app.enterText('Name', name)
    await app.press('Save')
  }

  test('shows the new name', async () => {
    const app = await openIngredient('Lekes')

    await renameTo(app, 'Calçot')

    expect(screen.getByRole('heading', { name: 'Calçot' })).toBeOnTheScreen()
  })

  test.each([
    ['  ', 'Enter a name'],
    ['leeks', 'Leek is already an ingredient. Merge the two instead.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    const app = await openIngredient('Lekes')

    await renameTo(app, name)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('keeps the typed name when the write fails', async () => {
    const app = await openIngredient('Lekes')
    failWrites(app.services)

    await renameTo(app, 'Calçot')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calçot')
  })
})

describe('merge', () => {
  test('shows the target with the recipes of both', async () => {
    const app = await openIngredient('Lekes')
    await selectMergeTarget(app, 'Leek')

    await app.press('Merge')

    expect(await screen.findByRole('heading', { name: 'Leek' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'In 2 recipes' })).toBeOnTheScreen()
  })

  test('explains the merge on a screen of the source that is lower in the stack', async () => {
    const app = await openIngredient('Lekes')
    await app.press(matchPrefix('Winter broth,'))
    await app.press('2 lekes')
    await selectMergeTarget(app, 'Leek')
    await app.press('Merge')

    await app.pressBack()
    await app.pressBack()

    expect(screen.getByText('This ingredient has been merged into another.')).toBeOnTheScreen()
  })
})
