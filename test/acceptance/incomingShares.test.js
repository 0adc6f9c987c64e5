import { screen } from '@testing-library/react-native'

import { SAMPLE_LINKS } from '../../dev/standIns/fixturePages'
import { createShareEmitter } from '../../dev/standIns/shareEmitter'
import { importPhotos, openAddOption, shareToApp } from '../support/importDriver'
import { pauseRecognition, SOUP_PHOTO, STEW_PHOTO } from '../support/importFixtures'
import { advanceTime, renderApp } from '../support/renderApp'
import { getHeading } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

const RECIPE_TEXT = SOUP_PHOTO.lines.join('\n')

const getTitleInput = () => screen.getByLabelText('Title')

const sharePhotos = (app, photos) => shareToApp(app, { imageUris: photos.map(app.services.createPhoto) })

async function shareText(text) {
  const app = await renderApp()
  await shareToApp(app, { text })
  return app
}

test('imports a link that starts the app', async () => {
  const emitter = createShareEmitter()
  emitter.emitShare({ text: SAMPLE_LINKS.jsonLd })

  await renderApp({ services: emitter })

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tomato galette')
})

test('imports a link in a sentence that is shared to the running app', async () => {
  await shareText(`Tomato galette | Example Kitchen ${SAMPLE_LINKS.jsonLd}`)

  expect(screen.getByText('Read from example.com')).toBeOnTheScreen()
})

test('opens a shared recipe text in Review', async () => {
  await shareText(RECIPE_TEXT)

  expect(getTitleInput()).toHaveDisplayValue('Leek soup')
})

test('reads a whole recipe that comes with a link from its text, and keeps the link', async () => {
  const app = await shareText(`${RECIPE_TEXT}\n${SAMPLE_LINKS.article}`)

  await app.press('Save recipe')

  expect(await loadOnlyRecipe(app)).toMatchObject({ title: 'Leek soup', sourceUrl: SAMPLE_LINKS.article })
  expect(app.services.fetch.requests).toEqual([])
})

test('fetches the link of an excerpt', async () => {
  await shareText(`Ingredients\n200 g flour\n100 g butter\n${SAMPLE_LINKS.jsonLd}`)

  expect(getTitleInput()).toHaveDisplayValue('Tomato galette')
})

test('shows shared text that holds no recipe with the reason', async () => {
  await shareText('See you at eight')

  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('See you at eight')
  expect(screen.getByText(/^No recipe found in this text/)).toBeOnTheScreen()
})

test('refuses shared text beyond the limit', async () => {
  const app = await shareText('a'.repeat(100_001))

  expect(app.services.toasts).toEqual([{ text: expect.stringContaining('100,000 characters') }])
})

test('opens a single shared image in Review', async () => {
  const app = await renderApp()

  await sharePhotos(app, [SOUP_PHOTO])

  expect(getTitleInput()).toHaveDisplayValue('Leek soup')
})

test('adds shared images to the open queue', async () => {
  const app = await renderApp()
  await importPhotos(app, [SOUP_PHOTO, STEW_PHOTO])

  await sharePhotos(app, [SOUP_PHOTO, STEW_PHOTO])

  expect(screen.getByRole('button', { name: 'Review 4 recipes' })).toBeOnTheScreen()
})

test('refuses more than 10 shared images', async () => {
  const app = await renderApp()

  await sharePhotos(app, Array(11).fill(SOUP_PHOTO))

  expect(app.services.toasts).toEqual([{ text: 'Share up to 10 photos at once' }])
})

test('reports a shared file that is not an image', async () => {
  const app = await renderApp()
  const uri = app.services.fileStorage.addTemporaryFile('notes.txt', Uint8Array.of(1, 2, 3))

  await shareToApp(app, { imageUris: [uri] })

  expect(app.services.toasts).toEqual([{ text: "Couldn't open 1 photo" }])
})

test.each([
  ['link', app => shareToApp(app, { text: SAMPLE_LINKS.jsonLd })],
  ['text', app => shareToApp(app, { text: RECIPE_TEXT })],
  ['image', app => sharePhotos(app, [SOUP_PHOTO])],
])('keeps an open editor beneath a shared %s', async (kind, share) => {
  const app = await renderApp()
  await openAddOption(app, 'Manual')
  await app.enterText('Title', 'Flan')

  await share(app)
  await app.press('Save recipe')
  await app.pressBack()

  expect(getTitleInput()).toHaveDisplayValue('Flan')
})

test('does not replace a shared draft with a photo that finishes beneath it', async () => {
  const app = await renderApp()
  const resumeRecognition = pauseRecognition(app.services)
  await importPhotos(app, [STEW_PHOTO])
  await shareToApp(app, { text: RECIPE_TEXT })

  resumeRecognition()
  await advanceTime(0)

  expect(getTitleInput()).toHaveDisplayValue('Leek soup')
  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen()
})

test('does not offer the draft of an open Review as the next one', async () => {
  const app = await renderApp()
  await importPhotos(app, [STEW_PHOTO])
  await shareToApp(app, { text: SAMPLE_LINKS.jsonLd })

  await app.press('Save recipe')

  expect(getHeading('Tomato galette')).toBeOnTheScreen()
  expect(screen.queryByText('Review next')).not.toBeOnTheScreen()
})
