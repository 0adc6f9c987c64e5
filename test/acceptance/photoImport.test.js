import { screen } from '@testing-library/react-native'

import { importPhotos, openAddOption, queuePick } from '../support/importDriver'
import { BLANK_PHOTO, LETTER_PHOTO, SOUP_PHOTO } from '../support/importFixtures'
import { renderApp } from '../support/renderApp'
import { getHeading, getHomeTab, getIngredientNames, getInputValues } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

async function denyCamera() {
  const app = await renderApp()
  app.services.imagePicker.queueResult({ status: 'denied' })
  await openAddOption(app, 'Photo')
  return app
}

test('reads a photographed recipe into Review without a connection (acceptance check 5)', async () => {
  const app = await renderApp()
  app.services.fetch.isOffline = true

  await importPhotos(app, [SOUP_PHOTO])

  expect(getHeading('Review')).toBeOnTheScreen()
  expect(getInputValues(/^(Title|Servings|Cook min)$/)).toEqual(['Leek soup', '4', '35'])
  expect(getIngredientNames()).toEqual(['leeks', 'potatoes', 'butter'])
  expect(getInputValues(/^Step \d+$/)).toHaveLength(2)
  expect(app.services.fetch.requests).toEqual([])
})

test('keeps the page as the source of the saved recipe, not as its photo', async () => {
  const app = await renderApp()
  await importPhotos(app, [SOUP_PHOTO])

  await app.press('Save recipe')

  expect(await loadOnlyRecipe(app)).toMatchObject({
    source: 'photo',
    imageUri: null,
    sourceImageUris: [expect.any(String)],
  })
})

test.each([90, 180, 270])('reads a page that needs a rotation of %i degrees', async uprightRotation => {
  const app = await renderApp()

  await importPhotos(app, [{ ...SOUP_PHOTO, uprightRotation }])

  expect(getIngredientNames()).toEqual(['leeks', 'potatoes', 'butter'])
})

test('starts Manual entry from the text of a page without a recipe', async () => {
  const app = await renderApp()
  await importPhotos(app, [LETTER_PHOTO])

  await app.press('Start from its text, Photo 1')

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LETTER_PHOTO.lines.join('\n'))
})

test('shows a failed photo as saved once it is entered manually', async () => {
  const app = await renderApp()
  await importPhotos(app, [LETTER_PHOTO])
  await app.press('Start from its text, Photo 1')
  await app.enterText('Title', 'Toast')
  await app.enterText('Step 1', 'Toast it.')

  await app.press('Save recipe')
  await app.pressBack()

  expect(screen.getByRole('button', { name: 'Toast, Saved' })).toBeOnTheScreen()
})

test('opens Review for a new photo after a failed one is discarded', async () => {
  const app = await renderApp()
  await importPhotos(app, [BLANK_PHOTO])
  await app.press('Discard Photo 1')
  queuePick(app, [SOUP_PHOTO])

  await app.press('Take a photo')

  expect(getHeading('Review')).toBeOnTheScreen()
})

test("opens the camera from Home's empty state", async () => {
  const app = await renderApp()
  queuePick(app, [SOUP_PHOTO])

  await app.press('Photo')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek soup')
})

test('returns to Home when the camera is cancelled', async () => {
  const app = await renderApp()

  await openAddOption(app, 'Photo')

  expect(getHomeTab()).toBeSelected()
})

test('asks the gallery for at most 10 photos', async () => {
  const app = await renderApp()

  await openAddOption(app, 'Photos')

  expect(app.services.imagePicker.requests).toEqual([{ source: 'gallery', maxCount: 10 }])
})

test('opens the system settings when the camera is denied', async () => {
  const app = await denyCamera()

  await app.press('Open Settings')

  expect(app.services.device.openSettingsCount).toBe(1)
})

test('keeps Manual entry available when the camera is denied', async () => {
  const app = await denyCamera()

  await app.press('Enter manually')

  expect(getHeading('New recipe')).toBeOnTheScreen()
})

test('says so when the camera cannot open', async () => {
  const app = await renderApp()
  app.services.imagePicker.queueResult(new Error('No camera application'))

  await openAddOption(app, 'Photo')

  expect(app.services.toasts).toEqual([{ text: "Couldn't open the camera" }])
})

test('shows the storage message when the photo cannot be stored', async () => {
  const app = await renderApp()
  app.services.fileStorage.isFull = true

  await importPhotos(app, [SOUP_PHOTO])

  expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
})
