import { screen } from '@testing-library/react-native'

import { finishAnimations, matchPrefix } from '../support/renderApp'
import { openCategories, renderSettings } from '../support/settingsScreens'

async function chooseOption(app, rowName, optionName) {
  await app.press(new RegExp(rowName))
  await app.press(new RegExp(optionName), 'radio')
  await finishAnimations()
}

describe('preferences', () => {
  test.each([
    ['Units', 'Imperial'],
    ['Seasons', 'Southern hemisphere'],
    ['Appearance', 'Dark'],
  ])('keeps the choice of %s after a restart', async (rowName, optionName) => {
    const app = await renderSettings()

    await chooseOption(app, rowName, optionName)
    await app.restart()

    expect(screen.getByText(optionName)).toBeOnTheScreen()
  })

  test('shows a recipe in the chosen units', async () => {
    const app = await renderSettings({ recipes: [{ title: 'Bread', ingredients: ['1 lb flour'] }] })

    await chooseOption(app, 'Units', 'Metric')
    await app.openRecipe('Bread')

    expect(screen.getByText(/45\d g/)).toBeOnTheScreen()
  })

  test('keeps the previous choice when the write fails', async () => {
    const app = await renderSettings()
    app.services.database.failWhen(() => true)

    await chooseOption(app, 'Units', 'Metric')

    expect(screen.getByText('As written')).toBeOnTheScreen()
    expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  })
})

describe('categories', () => {
  const listNames = () =>
    screen.getAllByLabelText(/^Rename /).map(button => button.props.accessibilityLabel.replace('Rename ', ''))

  async function addCategory(app, name) {
    await app.press(/Add a category/)
    await app.enterText('Name', name)
    await app.press('Add')
  }

  test('adds a category at the end', async () => {
    await addCategory(await openCategories(), 'Soup')

    expect(listNames().slice(-2)).toEqual(['Drink', 'Soup'])
  })

  test('refuses a duplicate name', async () => {
    await addCategory(await openCategories(), 'dessert')

    expect(screen.getByText('You already have a category called “Dessert”')).toBeOnTheScreen()
  })

  test('keeps the typed name when the write fails', async () => {
    const app = await openCategories()
    app.services.database.failWhen(() => true)

    await addCategory(app, 'Soup')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup')
    expect(screen.getByText("Couldn't save — storage full?")).toBeOnTheScreen()
  })

  test('renames a category with its recipes', async () => {
    const app = await openCategories({ recipes: [{ steps: ['Stir.'] }] })

    await app.press('Rename Main')
    await app.enterText('Name', 'Dinner')
    await app.press('Save')

    expect(screen.getByRole('button', { name: 'Dinner, 1 recipe' })).toBeOnTheScreen()
  })

  test('reorders categories', async () => {
    const app = await openCategories()

    await app.press('Reorder')
    await app.press('Move Dessert up')
    await app.press('Done')

    expect(listNames().slice(0, 3)).toEqual(['Starter', 'Dessert', 'Main'])
  })

  test('deletes an unused category after a confirmation', async () => {
    const app = await openCategories()

    await app.press('Delete Side')
    await app.press('Delete')

    expect(listNames()).toEqual(['Starter', 'Main', 'Dessert', 'Breakfast', 'Drink'])
  })

  test('says how many recipes use a category instead of deleting it', async () => {
    const app = await openCategories({ recipes: [{ steps: ['Stir.'] }, { steps: ['Bake.'] }] })

    await app.press('Delete Main')

    expect(screen.getByText(matchPrefix('2 recipes use this category.'))).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })
})

describe('About', () => {
  test('states the version, and that the app is offline and collects no data', async () => {
    const app = await renderSettings()

    await app.press(/About Pipkin/)

    for (const text of ['Version 1.0.0', 'Works offline', 'No data collected']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  test('links to the source of the drawings', async () => {
    const app = await renderSettings()
    await app.press(/About Pipkin/)

    await app.press(/game-icons/, 'link')

    expect(app.services.device.openedUrls).toEqual(['https://game-icons.net'])
  })
})
