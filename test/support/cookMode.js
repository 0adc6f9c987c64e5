import { advanceTime, renderApp } from './renderApp'

export const MINUTE_MS = 60_000

export const TART = {
  title: 'Leek tart',
  servings: 4,
  ingredients: [
    'For the pastry:',
    '200 g flour',
    '100 g butter',
    'For the filling:',
    '2 leeks',
    '30 g butter',
    '100 g cheddar',
  ],
  steps: [
    'Rub the butter into the flour. Bake the crust for 15 minutes.',
    'Cook the leeks in the butter for 10–12 min.',
    'Add half the cheddar and bake for 1 hr 10.',
  ],
}

export async function openCookMode(app, title = TART.title) {
  await app.openRecipe(title)
  await app.press('Cook mode')
}

/** Renders the app in Cook mode for the first of `recipes`. The other options are those of renderApp. */
export async function renderCookMode({ recipes = [TART], ...options } = {}) {
  const app = await renderApp({ recipes, ...options })
  await openCookMode(app, recipes[0].title)
  return app
}

export async function renderWithTimer(options) {
  const app = await renderCookMode(options)
  await app.press('Start 15 min timer')
  return app
}

/** Moves the clock without running the callbacks in between, as in a suspended app. */
export async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 1000)
  await advanceTime(1000)
}

export async function renderWithFinishedTimer() {
  const app = await renderWithTimer()
  await skipTime(15 * MINUTE_MS)
  return app
}
