import { matchPrefix, renderApp } from './renderApp'

export const renderSettings = options => renderApp({ initialTab: 'Settings', ...options })

export async function openCategories(options) {
  const app = await renderSettings(options)
  await app.press(/Categories/)
  return app
}

/** Searches the ingredient list on the screen for `name` and presses its row. */
export async function selectIngredient(app, name) {
  await app.enterText('Search ingredients', name)
  await app.press(matchPrefix(`${name},`))
}
