import { act, screen } from '@testing-library/react-native'

import { SOUP_PHOTO } from './importFixtures'
import { advanceTime, finishAnimations, renderApp } from './renderApp'

export async function openAddOption(app, name) {
  await app.press('Add a recipe')
  // Home's empty state has buttons with the same names, and the sheet is rendered after it.
  await app.user.press(screen.getAllByRole('button', { name }).at(-1))
  await finishAnimations()
}

export const queuePick = ({ services }, photos) =>
  services.imagePicker.queueResult({ uris: photos.map(services.createPhoto) })

/** Takes one canned photo with the camera, or chooses several from the gallery. */
export async function importPhotos(app, photos) {
  queuePick(app, photos)
  await openAddOption(app, photos.length === 1 ? 'Photo' : 'Photos')
}

export async function importLink(app, text) {
  await openAddOption(app, 'Web URL')
  await app.user.paste(screen.getByLabelText('Recipe link'), text)
  await app.press('Import recipe')
}

export async function shareToApp(app, share) {
  await act(async () => app.services.emitShare(share))
  await advanceTime(0)
}

export async function openReview(photo = SOUP_PHOTO) {
  const app = await renderApp()
  await importPhotos(app, [photo])
  return app
}

export async function openQueue(photos) {
  const app = await renderApp()
  await importPhotos(app, photos)
  return app
}

export async function pasteText(text) {
  const app = await renderApp()
  app.services.clipboard.text = text
  await openAddOption(app, 'Paste recipe text')
  await app.press('Paste')
  return app
}
