import { screen } from '@testing-library/react-native'

import { FLAN, openRecipeEditor } from '../support/editorActions'

async function addPhoto(app) {
  app.services.imagePicker.queueResult({ uris: [app.services.createPhoto()] })
  await app.press('Add a photo')
  await app.press('Choose from photos')
}

test('shows the chosen photo on the saved recipe', async () => {
  const app = await openRecipeEditor(FLAN)
  await addPhoto(app)

  await app.press('Save recipe')

  expect(screen.getByTestId('recipe-photo')).toBeOnTheScreen()
})

test('deletes the file of a photo that is discarded', async () => {
  const app = await openRecipeEditor(FLAN)
  await addPhoto(app)

  await app.pressBack()
  await app.press('Discard')

  expect(await app.services.fileStorage.listNames()).toEqual([])
})

test('deletes the file of a photo that is removed from a recipe', async () => {
  const app = await openRecipeEditor(FLAN)
  await addPhoto(app)
  await app.press('Save recipe')
  await app.press('Edit')

  await app.press('Change photo')
  await app.press('Remove photo')
  await app.press('Save recipe')

  expect(await app.services.fileStorage.listNames()).toEqual([])
})

test('offers the system settings when the camera is denied', async () => {
  const app = await openRecipeEditor(FLAN)
  app.services.imagePicker.queueResult({ status: 'denied' })
  await app.press('Add a photo')
  await app.press('Take a photo')

  await app.press('Open Settings')

  expect(app.services.device.openSettingsCount).toBe(1)
})
