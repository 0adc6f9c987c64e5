import { screen } from '@testing-library/react-native'

import { SAMPLE_LINKS } from '../../dev/standIns/fixturePages'
import { importLink } from '../support/importDriver'
import { createRecipeLines, createRecipePage, failWrites, OFFLINE_MESSAGE } from '../support/importFixtures'
import { advanceTime, renderApp } from '../support/renderApp'
import { getHeading, getIngredientNames } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

const LINK = 'https://example.com/barley-soup'
const INSECURE_SITE_PATTERN = /may not offer a secure connection/

async function importPage(link, page) {
  const app = await renderApp()
  if (page) app.services.fetch.addPage(link, page)
  await importLink(app, link)
  return app
}

async function importOffline(link) {
  const app = await renderApp()
  app.services.fetch.isOffline = true
  await importLink(app, link)
  return app
}

test('shows the no-connection message in airplane mode (acceptance check 7)', async () => {
  await importOffline(SAMPLE_LINKS.jsonLd)

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
  expect(screen.queryByText(INSECURE_SITE_PATTERN)).not.toBeOnTheScreen()
})

test('shows the no-connection message after the timeout', async () => {
  await importPage(SAMPLE_LINKS.unresponsive)

  await advanceTime(15_000)

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
})

test('says that the site of an http link may not offer a secure connection', async () => {
  await importOffline('http://example.com/barley-soup')

  expect(screen.getByText(INSECURE_SITE_PATTERN)).toBeOnTheScreen()
})

test('imports on Try again once the connection is back', async () => {
  const app = await importOffline(SAMPLE_LINKS.jsonLd)
  app.services.fetch.isOffline = false

  await app.press('Try again')

  expect(getHeading('Review')).toBeOnTheScreen()
})

test.each(['leek tart', 'ftp://example.com/tart', ''])('refuses "%s" without a request', async text => {
  const app = await importPage(text)

  expect(screen.getByText(/^Enter a web link/)).toBeOnTheScreen()
  expect(app.services.fetch.requests).toEqual([])
})

test.each([
  [{ status: 403 }, "This site won't let Pipkin read the page"],
  [{ status: 404 }, "That page doesn't exist"],
  [{ status: 500 }, "This site isn't working right now"],
  [{ headers: { 'content-type': 'application/pdf' } }, 'This link leads to a file, not a web page'],
  [{ headers: { 'content-length': 11_000_000 } }, 'This page is too large. Pipkin reads up to 10 MB.'],
  [{ body: '<p>Closed for the holidays</p>' }, 'No recipe found on this page'],
])('explains the response %j', async (page, expectedMessage) => {
  await importPage(LINK, page)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test.each([
  [SAMPLE_LINKS.article, 'Caring for cast iron'],
  [SAMPLE_LINKS.forbidden, 'Honey cake'],
])('offers Manual entry for %s with the title filled in', async (link, expectedTitle) => {
  const app = await importPage(link)

  await app.press('Enter manually')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle)
})

test('offers the page text when a page has no markup', async () => {
  const app = await importPage(SAMPLE_LINKS.textOnly)

  await app.press('Use the page text')

  expect(getIngredientNames()).toEqual(['butter', 'brown sugar', 'golden syrup', 'rolled oats', 'raisins'])
})

test('keeps the link of a refusing site with the text that is pasted instead', async () => {
  const app = await importPage(SAMPLE_LINKS.forbidden)
  app.services.clipboard.text = createRecipeLines('Honey cake').join('\n')

  for (const name of ['Paste text', 'Paste', 'Read recipe', 'Save recipe']) await app.press(name)

  expect(await loadOnlyRecipe(app)).toMatchObject({ title: 'Honey cake', sourceUrl: SAMPLE_LINKS.forbidden })
})

test.each(['not a url', 'https://example.com/missing.jpg', SAMPLE_LINKS.article])(
  'saves a recipe whose image is %s without a photo',
  async image => {
    const app = await importPage(LINK, createRecipePage({ image }))

    await app.press('Save recipe')

    expect(await loadOnlyRecipe(app)).toMatchObject({ title: 'Barley soup', imageUri: null })
  },
)

test('saves a recipe that takes two days', async () => {
  const app = await importPage(LINK, createRecipePage({ totalTime: 'P2D' }))

  await app.press('Save recipe')

  expect(await loadOnlyRecipe(app)).toMatchObject({ restMin: 2880 })
})

test('keeps the link and shows the storage message when the job cannot be written', async () => {
  const app = await renderApp()
  failWrites(app.services)

  await importLink(app, LINK)

  expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue(LINK)
})
