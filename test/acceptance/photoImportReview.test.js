import { screen } from '@testing-library/react-native'

import { openReview, queuePick } from '../support/importDriver'
import { BLANK_PHOTO, createRecipeLines, NEXT_PAGE_PHOTO } from '../support/importFixtures'
import { finishAnimations, matchPrefix } from '../support/renderApp'
import { getHeading, getIngredientNames, getInputValues } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

const getSteps = () => getInputValues(/^Step \d+$/)

async function addPage(app, photo = NEXT_PAGE_PHOTO) {
  queuePick(app, [photo])
  await app.press('Add page')
  await app.press('Take a photo')
  await finishAnimations()
}

test('appends the steps of an added page', async () => {
  const app = await openReview()

  await addPage(app)

  expect(getSteps().at(-1)).toBe('Blend until smooth, then season and serve with plenty of warm bread.')
})

test('saves every page with the recipe', async () => {
  const app = await openReview()
  await addPage(app)

  await app.press('Save recipe')

  expect((await loadOnlyRecipe(app)).sourceImageUris).toHaveLength(2)
})

test('refuses an added page without text', async () => {
  const app = await openReview()

  await addPage(app, BLANK_PHOTO)

  expect(screen.getByText('No text found in this photo')).toBeOnTheScreen()
  expect(screen.getByText('Read from your photo')).toBeOnTheScreen()
})

test('names the page limit instead of offering a seventh page', async () => {
  const app = await openReview()
  for (let pageCount = 1; pageCount < 6; pageCount += 1) await addPage(app)

  await app.press('Add page')

  expect(screen.getByText('A recipe can have up to 6 pages')).toBeOnTheScreen()
})

test('takes the steps of a removed page out again', async () => {
  const app = await openReview()
  await addPage(app)

  await app.press('Add page')
  await app.press('Remove page 2')

  expect(getSteps()).toHaveLength(2)
})

test('keeps a corrected row at its index, once, after Read again', async () => {
  const app = await openReview({ lines: createRecipeLines('Rice bowl', ['200 g rice', '2 scalions', '1 tbsp miso']) })
  await app.enterText('Ingredient 2 name', 'scallions')

  await app.press('Read again')

  expect(getIngredientNames()).toEqual(['rice', 'scallions', 'miso'])
})

test('keeps an edited field and updates the others after Read again', async () => {
  const app = await openReview()
  await app.enterText('Title', 'Winter soup')
  app.services.textRecognizer.recognize = async () => ({
    lines: createRecipeLines('Leek soup', ['2 leeks', '1 onion']),
  })

  await app.press('Read again')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter soup')
  expect(getIngredientNames()).toEqual(['leeks', 'onion'])
})

test('keeps the form when Read again fails', async () => {
  const app = await openReview()
  app.services.textRecognizer.recognize = () => Promise.reject(new Error('RECOGNITION_FAILED'))

  await app.press('Read again')

  expect(screen.getByText("Couldn't read this photo")).toBeOnTheScreen()
  expect(getIngredientNames()).toEqual(['leeks', 'potatoes', 'butter'])
})

test('says that the page holds another recipe, and leaves its ingredients out', async () => {
  const tea = ['Mint tea', 'Ingredients', '4 sprigs mint', 'Method', 'Steep.']
  const soda = ['Lime soda', 'Ingredients', '1 lime', 'Method', 'Squeeze.']

  await openReview({ lines: [...tea, ...soda] })

  expect(screen.getByText(/^This page holds another recipe/)).toBeOnTheScreen()
  expect(getIngredientNames()).toEqual(['mint'])
})

test('steps through the source pages', async () => {
  const app = await openReview()
  await addPage(app)
  await app.press(matchPrefix('Read from 2 photos'))

  await app.press('Next page')

  expect(getHeading('Page 2 of 2')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled()
})
