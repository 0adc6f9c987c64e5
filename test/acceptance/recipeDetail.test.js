import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { loadStoredRecipes } from '../support/storedRecipes'

async function openRecipe(fields, options) {
  const app = await renderApp({ recipes: [{ title: 'Tart', servings: 4, steps: ['Bake.'], ...fields }], ...options })
  await app.openRecipe('Tart')
  return app
}

async function changeServings(app, difference) {
  for (let pressCount = 0; pressCount < Math.abs(difference); pressCount++) {
    await app.press(difference > 0 ? 'More servings' : 'Fewer servings')
  }
}

describe('scaling', () => {
  test.each([
    ['by the chosen servings (acceptance check 4)', '200 g flour', 4, 6, '300 g flour'],
    ['to 2 significant figures', '350 g ricotta', 3, 4, '470 g ricotta'],
    ['a third without truncating it', '1/3 tsp mace', 2, 6, '1 tsp mace'],
    ['nothing at the written servings', '0.375 kg rice', 4, 4, '0.375 kg rice'],
    ['nothing in a row without an amount', 'butter for the tin', 2, 3, /^butter,? for the tin$/],
    ['a count without rounding the factor', '12 wonton wrappers', 12, 11, '11 wonton wrappers'],
    ['a small amount to more than 0', '1/4 tsp salt', 4, 1, '0.063 tsp salt'],
  ])('scales %s', async (description, line, servings, chosenServings, expectedRow) => {
    const app = await openRecipe({ servings, ingredients: [line] })

    await changeServings(app, chosenServings - servings)

    expect(screen.getByRole('button', { name: expectedRow })).toBeOnTheScreen()
  })

  test.each([
    [1, 'Fewer servings'],
    [99, 'More servings'],
  ])('stops the stepper at %i', async (servings, buttonName) => {
    await openRecipe({ servings, ingredients: ['1 leek'] })

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled()
  })
})

test.each([
  ['In season', '2 leeks'],
  ['Out of season', '300 g strawberries'],
  ['All year', '200 g flour'],
])('shows the badge %s in January for %s', async (expectedBadge, line) => {
  await openRecipe({ ingredients: [line] })

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen()
})

test('adds the rest time to the total', async () => {
  await openRecipe({ prepMin: 20, cookMin: 35, restMin: 30 })

  expect(screen.getByLabelText('Total: 1 hr 25 min')).toBeOnTheScreen()
})

test('keeps a favourite after a restart', async () => {
  const app = await openRecipe()

  await app.press('Favourite', 'checkbox')

  expect(await loadStoredRecipes(app)).toMatchObject([{ isFavorite: true }])
})

test('shares the recipe as text at the chosen servings', async () => {
  const app = await openRecipe({ ingredients: ['200 g flour, sifted'], cookMin: 30 })
  await changeServings(app, 1)

  await app.press('More')
  await app.press('Share as text')

  expect(app.services.sharing.sharedTexts).toEqual([
    'Tart\n\nServes 5 · Cook 30 min\n\nIngredients\n- 250 g flour, sifted\n\nMethod\n1. Bake.',
  ])
})

test('opens the source link in the browser', async () => {
  const app = await openRecipe({ source: 'web', sourceUrl: 'https://www.example.com/tart' })

  await app.press('example.com', 'link')

  expect(app.services.device.openedUrls).toEqual(['https://www.example.com/tart'])
})

test.each([
  ['deletes the recipe after confirmation', 'Delete recipe', 0],
  ['keeps the recipe when deleting is cancelled', 'Cancel', 1],
])('%s', async (description, buttonName, expectedRecipeCount) => {
  const app = await openRecipe()
  await app.press('More')
  await app.press('Delete')

  await app.press(buttonName)

  expect(await loadStoredRecipes(app)).toHaveLength(expectedRecipeCount)
})

test('expands a long description', async () => {
  const description = 'A long story about this tart. '.repeat(10).trim()
  const app = await openRecipe({ description })

  await app.press('Read more')

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined()
})
