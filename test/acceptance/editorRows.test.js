import { fireEvent, screen } from '@testing-library/react-native'

import { focusInput, openManualEntry, openRecipeEditor } from '../support/editorActions'
import { getIngredientRows } from '../support/screenQueries'
import { loadStoredRecipes } from '../support/storedRecipes'

const SOUP = { title: 'Soup', ingredients: ['2 leeks', '500 ml stock', '1 onion'], steps: ['Chop.', 'Simmer.'] }

// The clearance that one line of suggestions and one line of controls need.
const EXPANDED_ROW_HEIGHT = 100

const getIngredientNames = () => getIngredientRows().map(([, , name]) => name)

function typeWithoutLeaving(label, text) {
  focusInput(label)
  fireEvent.changeText(screen.getByLabelText(label), text)
}

test('splits a typed line into quantity, unit and name', async () => {
  const app = await openManualEntry()

  await app.enterText('Ingredient 1 name', '200g plain flour')

  expect(getIngredientRows()).toEqual([['200', 'g', 'plain flour']])
})

test('splits a pasted list into rows', async () => {
  const app = await openManualEntry()

  await app.user.paste(screen.getByLabelText('Ingredient 1 name'), '2 leeks\r\n\r\n- 1½ tsp salt\n')

  expect(getIngredientRows()).toEqual([
    ['2', '', 'leeks'],
    ['1½', 'tsp', 'salt'],
  ])
})

test('stores a quantity typed with a decimal comma', async () => {
  const app = await openRecipeEditor(SOUP)
  await app.enterText('Ingredient 1 quantity', '2,5')

  await app.press('Save recipe')

  const [recipe] = await loadStoredRecipes(app)
  expect(recipe.ingredients[0].quantity).toBe(2.5)
})

test('shows an error on a quantity that is not a number', async () => {
  const app = await openRecipeEditor(SOUP)
  await app.enterText('Ingredient 2 quantity', '-3')

  await app.press('Save recipe')

  expect(screen.getByText('Enter an amount like 2, 1½ or 2-3')).toBeOnTheScreen()
})

test('keeps the same input mounted while a new row is typed', async () => {
  const app = await openRecipeEditor(SOUP)
  await app.press('Add ingredient')
  const input = screen.getByLabelText('Ingredient 4 name')

  await app.user.type(input, 'quince', { skipBlur: true })

  expect(screen.getByLabelText('Ingredient 4 name')).toBe(input)
  expect(input).toHaveDisplayValue('quince')
})

test('re-renders only the edited row', async () => {
  await openRecipeEditor(SOUP)
  typeWithoutLeaving('Ingredient 2 name', 'fish stoc')
  // Every render creates new handlers, so an unchanged handler means that the input's row did not render.
  const labels = ['Title', 'Ingredient 1 name', 'Ingredient 2 name', 'Ingredient 3 name', 'Step 1']
  const getHandler = label => screen.getByLabelText(label).props.onChangeText
  const previousHandlers = labels.map(getHandler)

  fireEvent.changeText(screen.getByLabelText('Ingredient 2 name'), 'fish stock')

  expect(labels.filter((label, index) => getHandler(label) !== previousHandlers[index])).toEqual(['Ingredient 2 name'])
})

test('completes a name from a suggestion', async () => {
  const app = await openManualEntry()
  typeWithoutLeaving('Ingredient 1 name', '3 carr')

  await app.press('carrots')

  expect(getIngredientRows()).toEqual([['3', '', 'carrots']])
})

test('completes a unit from a suggestion', async () => {
  const app = await openRecipeEditor(SOUP)
  typeWithoutLeaving('Ingredient 1 unit', 'bu')

  await app.press('bunches')

  expect(getIngredientRows()[0]).toEqual(['2', 'bunches', 'leeks'])
})

test('reserves room above the keyboard for the suggestions of the focused row', async () => {
  await openManualEntry()

  expect(screen.getByTestId('editor-form').props.bottomOffset).toBeGreaterThan(EXPANDED_ROW_HEIGHT)
})

test('adds a row below when the keyboard submits a name', async () => {
  const app = await openRecipeEditor(SOUP)

  await app.user.type(screen.getByLabelText('Ingredient 1 name'), '', { submitEditing: true })

  expect(getIngredientNames()).toEqual(['leeks', '', 'stock', 'onion'])
})

test('moves a row', async () => {
  const app = await openRecipeEditor(SOUP)
  focusInput('Ingredient 3 name')

  await app.press('Move ingredient 3 up')

  expect(getIngredientNames()).toEqual(['leeks', 'onion', 'stock'])
})

test('removes a row', async () => {
  const app = await openRecipeEditor(SOUP)
  focusInput('Ingredient 2 name')

  await app.press('Remove ingredient 2')

  expect(getIngredientNames()).toEqual(['leeks', 'onion'])
})

test('stores steps in their new order', async () => {
  const app = await openRecipeEditor(SOUP)
  focusInput('Step 1')
  await app.press('Move step 1 down')

  await app.press('Save recipe')

  expect(await loadStoredRecipes(app)).toMatchObject([{ steps: [{ text: 'Simmer.' }, { text: 'Chop.' }] }])
})

test('files the rows below a new section under its title', async () => {
  const app = await openRecipeEditor(SOUP)
  await app.press('Add section')
  await app.enterText('Section title', 'To serve')
  await app.enterText('Ingredient 4 name', 'chives')

  await app.press('Save recipe')

  const [recipe] = await loadStoredRecipes(app)
  expect(recipe.ingredients.map(row => row.sectionTitle)).toEqual([null, null, null, 'To serve'])
})
