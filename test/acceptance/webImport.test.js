import { screen } from '@testing-library/react-native'

import { SAMPLE_LINKS } from '../../dev/standIns/fixturePages'
import { importLink, openAddOption } from '../support/importDriver'
import { renderApp } from '../support/renderApp'
import { getHeading } from '../support/screenQueries'
import { loadOnlyRecipe } from '../support/storedRecipes'

const GALETTE_LINK = SAMPLE_LINKS.jsonLd

async function openWithClipboard(text) {
  const app = await renderApp()
  app.services.clipboard.text = text
  await openAddOption(app, 'Web URL')
  return app
}

test('saves a link as a recipe with its source and photo', async () => {
  const app = await renderApp()
  await importLink(app, GALETTE_LINK)

  await app.press('Save recipe')

  const recipe = await loadOnlyRecipe(app)
  expect(recipe).toMatchObject({ title: 'Tomato galette', source: 'web', sourceUrl: GALETTE_LINK })
  expect(await app.services.fileStorage.listNames()).toContain(recipe.imageUri)
})

test.each([
  'example.com/recipes/tomato-galette',
  `  ${GALETTE_LINK} `,
  `You have to try this (${GALETTE_LINK})!`,
  'http://example.com/recipes/tomato-galette',
])('accepts the link in "%s"', async text => {
  const app = await renderApp()

  await importLink(app, text)

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tomato galette')
})

test('opens the original page from Review', async () => {
  const app = await renderApp()
  await importLink(app, GALETTE_LINK)

  await app.press(/^Read from example\.com/, 'link')

  expect(app.services.device.openedUrls).toEqual([GALETTE_LINK])
})

test('fills the field from a link on the clipboard without fetching it', async () => {
  const app = await openWithClipboard(`Try ${GALETTE_LINK}`)

  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue('example.com/recipes/tomato-galette')
  expect(screen.getByText('From your clipboard')).toBeOnTheScreen()
  expect(app.services.fetch.requests).toEqual([])
})

test('leaves the field empty when the clipboard holds no link', async () => {
  await openWithClipboard('milk and eggs')

  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue('')
})

test('pastes a link on request', async () => {
  const app = await openWithClipboard('')
  app.services.clipboard.text = GALETTE_LINK

  await app.press('Paste')

  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue('example.com/recipes/tomato-galette')
})

test('returns to the link on Cancel', async () => {
  const app = await renderApp()
  await importLink(app, SAMPLE_LINKS.unresponsive)

  await app.press('Cancel')

  expect(app.services.fetch.requests[0].signal.aborted).toBe(true)
  expect(screen.getByRole('button', { name: 'Import recipe' })).toBeOnTheScreen()
})

test('offers a draft that was left in Review on Home', async () => {
  const app = await renderApp()
  await importLink(app, GALETTE_LINK)
  await app.pressBack()

  await app.press('1 recipe to review, Tomato galette')
  await app.press('Review 1 recipe')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tomato galette')
})

describe('a link that is already in the library', () => {
  async function importKnownLink() {
    const app = await renderApp({ recipes: [{ title: 'Our galette', steps: ['Bake.'], sourceUrl: GALETTE_LINK }] })
    await importLink(app, `${GALETTE_LINK}?utm_source=newsletter#recipe`)
    return app
  }

  test('opens that recipe without a request', async () => {
    const app = await importKnownLink()

    await app.press('Open recipe')

    expect(getHeading('Our galette')).toBeOnTheScreen()
    expect(app.services.fetch.requests).toEqual([])
  })

  test('can be imported again', async () => {
    const app = await importKnownLink()
    app.services.fetch.addPage(`${GALETTE_LINK}?utm_source=newsletter#recipe`, { fileName: 'jsonLd.html' })

    await app.press('Import again')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tomato galette')
  })
})
