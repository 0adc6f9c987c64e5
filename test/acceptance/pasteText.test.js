import { screen } from '@testing-library/react-native'

import { SAMPLE_LINKS } from '../../dev/standIns/fixturePages'
import { pasteText } from '../support/importDriver'
import { SOUP_PHOTO } from '../support/importFixtures'
import { getHeading, getIngredientNames } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

const RECIPE_TEXT = SOUP_PHOTO.lines.join('\n')
const MESSAGE_TEXT = 'See you at eight'

async function readText(text) {
  const app = await pasteText(text)
  await app.press('Read recipe')
  return app
}

test('opens pasted text in Review', async () => {
  await readText(RECIPE_TEXT)

  expect(getHeading('Review')).toBeOnTheScreen()
  expect(getIngredientNames()).toEqual(['leeks', 'potatoes', 'butter'])
})

test('saves the recipe with the source "text"', async () => {
  const app = await readText(RECIPE_TEXT)

  await app.press('Save recipe')

  expect(await loadOnlyRecipe(app)).toMatchObject({ title: 'Leek soup', source: 'text', sourceUrl: null })
})

test('imports a pasted link from the web', async () => {
  await readText(SAMPLE_LINKS.jsonLd)

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tomato galette')
})

test('keeps text that holds no recipe and says so', async () => {
  await readText(MESSAGE_TEXT)

  expect(screen.getByText(/^No recipe found in this text/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(MESSAGE_TEXT)
})

test('carries text without a recipe into Manual entry', async () => {
  const app = await readText(MESSAGE_TEXT)

  await app.press('Enter manually')

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(MESSAGE_TEXT)
})

test('refuses text beyond the limit at once and names the limit', async () => {
  await pasteText('a'.repeat(100_001))

  expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('')
})

test('says so when the clipboard is empty', async () => {
  const app = await pasteText(' ')

  expect(app.services.toasts).toEqual([{ text: expect.stringMatching(/^Nothing to paste/) }])
})
