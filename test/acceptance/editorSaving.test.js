import { act, fireEvent, screen } from '@testing-library/react-native'

import { openManualEntry, openRecipeEditor } from '../support/editorActions'
import { advanceTime } from '../support/renderApp'
import { loadStoredRecipes } from '../support/storedRecipes'

const FLAN = { title: 'Flan', ingredients: ['4 eggs'], steps: ['Bake.'] }

async function openFilledEditor() {
  const app = await openManualEntry()
  await app.enterText('Title', 'Leek tart')
  await app.enterText('Ingredient 1 name', '2 leeks')
  await app.enterText('Step 1', 'Bake it.')
  return app
}

const failStepWrites = app => app.services.database.failWhen(sql => sql.includes('INSERT INTO step'))

test('shows a manually entered recipe after saving (acceptance check 2)', async () => {
  const app = await openFilledEditor()
  await app.enterText('Servings', '4')

  await app.press('Save recipe')

  expect(screen.getByRole('heading', { name: 'Leek tart' })).toBeOnTheScreen()
  expect(screen.getByText('4 servings')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: '2 leeks' })).toBeOnTheScreen()
  expect(screen.getByText('Bake it.')).toBeOnTheScreen()
})

test('refuses 0 servings and saves nothing (acceptance check 3)', async () => {
  const app = await openFilledEditor()
  await app.enterText('Servings', '0')

  await app.press('Save recipe')

  expect(screen.getByText('Servings must be a whole number from 1 to 99')).toBeOnTheScreen()
  expect(await loadStoredRecipes(app)).toEqual([])
})

test('starts manual entry in Main with 4 servings', async () => {
  await openManualEntry()

  expect(screen.getByRole('button', { name: 'Category, Main' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('4')
})

test('asks for a title and some content in an empty form', async () => {
  const app = await openManualEntry()

  await app.press('Save recipe')

  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Give the recipe a title',
    'Add at least one ingredient or one step',
  ])
})

test('clears an error when its field is edited', async () => {
  const app = await openManualEntry()
  await app.press('Save recipe')

  await app.enterText('Title', 'F')

  expect(screen.queryByText('Give the recipe a title')).toBeNull()
})

test('stores the optional fields', async () => {
  const app = await openRecipeEditor(FLAN)
  await app.press('Category, Main')
  await app.press('Dessert', 'radio')
  await app.enterText('Rest min', '120')
  await app.enterText('Protein g', '7,5')
  await app.enterText('Notes', 'Chill.')

  await app.press('Save recipe')

  expect(screen.getByText('Dessert')).toBeOnTheScreen()
  expect(await loadStoredRecipes(app)).toMatchObject([
    { restMin: 120, nutrition: { proteinG: 7.5 }, userNotes: 'Chill.' },
  ])
})

test('returns to the updated recipe after an edit', async () => {
  const app = await openRecipeEditor(FLAN)
  await app.enterText('Title', 'Orange flan')

  await app.press('Save recipe')

  expect(screen.getByRole('heading', { name: 'Orange flan' })).toBeOnTheScreen()
})

test('stores one recipe after a double tap on Save', async () => {
  const app = await openFilledEditor()
  const saveButton = screen.getByRole('button', { name: 'Save recipe' })

  act(() => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })
  await advanceTime(0)

  expect(await loadStoredRecipes(app)).toHaveLength(1)
})

test('shows the storage toast and keeps the form when the write fails', async () => {
  const app = await openFilledEditor()
  failStepWrites(app)

  await app.press('Save recipe')

  expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek tart')
})

test('saves on the second attempt once storage is available', async () => {
  const app = await openFilledEditor()
  failStepWrites(app)
  await app.press('Save recipe')
  app.services.database.failWhen(null)

  await app.press('Save recipe')

  expect(await loadStoredRecipes(app)).toMatchObject([{ title: 'Leek tart', steps: [{ text: 'Bake it.' }] }])
})
