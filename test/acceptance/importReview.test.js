import { screen } from '@testing-library/react-native'

import { importLink, openReview } from '../support/importDriver'
import { createRecipePage } from '../support/importFixtures'
import { renderApp } from '../support/renderApp'
import { getInputValues } from '../support/screenQueries'
import { loadOnlyRecipe, loadStoredRecipes } from '../support/storedRecipes'

const LINK = 'https://example.com/barley-soup'

const getConfirmations = () =>
  screen.getAllByRole('checkbox', { name: /^Confirm ingredient/ }).map(box => box.props.accessibilityState.checked)

async function importRecipePage(fields) {
  const app = await renderApp()
  app.services.fetch.addPage(LINK, createRecipePage(fields))
  await importLink(app, LINK)
  return app
}

describe('imported rows', () => {
  test('start unconfirmed', async () => {
    await openReview()

    expect(getConfirmations()).toEqual([false, false, false])
  })

  test('are confirmed one at a time by an edit', async () => {
    const app = await openReview()

    await app.enterText('Ingredient 2 quantity', '250')

    expect(getConfirmations()).toEqual([false, true, false])
  })

  test('are confirmed together by Confirm all', async () => {
    const app = await openReview()

    await app.press('Confirm all')

    expect(getConfirmations()).toEqual([true, true, true])
  })

  test('are saved without a confirmation', async () => {
    const app = await openReview()

    await app.press('Save recipe')

    expect((await loadOnlyRecipe(app)).ingredients).toHaveLength(3)
  })
})

describe('imported fields', () => {
  test('ask for a check when the servings are missing', async () => {
    await importRecipePage()

    expect(screen.getByText(/^No servings were given/)).toBeOnTheScreen()
  })

  test('keep a title beyond the limit whole, and refuse to save it', async () => {
    const title = 'Barley soup '.repeat(11).trim()
    const app = await importRecipePage({ name: title })

    await app.press('Save recipe')

    expect(getInputValues(/^Title/)).toEqual([title])
    expect(screen.getByText(/120 characters/)).toBeOnTheScreen()
    expect(await loadStoredRecipes(app)).toEqual([])
  })
})
