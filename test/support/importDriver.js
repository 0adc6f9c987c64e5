import { act, screen } from '@testing-library/react-native'

import { advanceTime } from './renderApp'

const SHEET_ANIMATION_MS = 300

export async function openAddOption(app, name) {
  await app.press('Add a recipe')
  // Home's empty state has buttons with the same names, and the sheet is rendered after it.
  await app.user.press(screen.getAllByRole('button', { name }).at(-1))
  await advanceTime(SHEET_ANIMATION_MS)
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

export const getInputValues = label => screen.getAllByLabelText(label).map(input => input.props.value)

export const getIngredientNames = () => getInputValues(/^Ingredient \d+ name$/)

export const getHeading = name => screen.getByRole('heading', { name })

export const getHomeTab = () => screen.getByRole('tab', { name: 'Home' })

export async function loadOnlyRecipe(app) {
  const { recipes } = await app.openStoredLibrary()
  expect(recipes.summaries).toHaveLength(1)
  return recipes.loadRecipe(recipes.summaries[0].id)
}
