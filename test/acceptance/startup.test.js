import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'

const setSchemaVersion = (store, version) =>
  store.database.run(connection => connection.executeScript(`PRAGMA user_version = ${version}`))

test('opens on the Home tab', async () => {
  await renderApp()

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
})

test('shows an error screen when the database cannot open', async () => {
  await renderApp({ services: { openDatabase: () => Promise.reject(new Error('file is not a database')) } })

  expect(screen.getByText("Couldn't open your recipes")).toBeOnTheScreen()
})

test('keeps the library when start-up fails and succeeds on retry', async () => {
  const app = await renderApp({ recipes: [{ title: 'Flan', steps: ['Bake.'] }] })
  app.services.database.failWhen(() => true)
  await app.restart()
  app.services.database.failWhen(null)

  await app.press('Try again')

  const store = await app.openStoredLibrary()
  expect(store.recipes.summaries).toMatchObject([{ title: 'Flan' }])
})

test('refuses a database from a newer version', async () => {
  await renderApp({ prepare: store => setSchemaVersion(store, 999) })

  expect(screen.getByText('Update Pipkin to continue')).toBeOnTheScreen()
})
