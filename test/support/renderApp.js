import { act, render, screen, userEvent } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import App from '../../App'
import { Pager } from '../../dev/standIns/Pager'
import { createTestServices } from './createTestServices'
import { openTestStore, saveTestRecipe } from './openTestStore'

const DEFAULT_DATE = new Date(2027, 0, 15, 12)
const ANIMATION_TIMEOUT_MS = 500

/** Advances the fake clock and lets pending promises and renders finish. */
export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Advances the fake clock until every sheet has opened or closed. */
export const finishAnimations = () => advanceTime(ANIMATION_TIMEOUT_MS)

/** Returns a matcher for an accessible name that starts with `prefix`. */
export const matchPrefix = prefix => new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)

/**
 * Renders the whole app on a real database and a fake clock, and returns a driver that acts as a user does.
 * `recipes` (see saveTestRecipe) and `prepare(store)` fill the library before the app starts.
 */
export async function renderApp({ recipes = [], prepare, initialTab, date = DEFAULT_DATE, services: overrides } = {}) {
  jest.useFakeTimers({ now: date })
  const services = await createTestServices({ Pager, ...overrides })
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime })

  if (recipes.length > 0 || prepare) {
    const store = await openTestStore(services)
    for (const recipe of recipes) await saveTestRecipe(store, recipe)
    await prepare?.(store)
    await store.close()
  }

  async function launchApp() {
    render(<App services={services} />)
    await advanceTime(0)
    if (initialTab) await app.openTab(initialTab)
  }

  const app = {
    services,
    user,

    async press(name, role = 'button') {
      await user.press(await screen.findByRole(role, { name }))
      await advanceTime(0)
    },

    openTab: name => app.press(matchPrefix(name), 'tab'),

    /** Opens a recipe from the Search tab, which lists the whole library. */
    async openRecipe(title) {
      await app.openTab('Search')
      await app.press(matchPrefix(`${title},`))
    },

    /** Replaces the text of the input named `label`. */
    async enterText(label, text) {
      const input = screen.getByLabelText(label)
      await user.clear(input)
      if (text) await user.type(input, text)
    },

    async pressBack() {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
      await advanceTime(0)
    },

    async restart() {
      screen.unmount()
      await advanceTime(0)
      await launchApp()
    },

    /** Restarts as after the system ended the process: nothing that runs on unmount reaches the database. */
    async restartAfterKill() {
      services.database.failWhen(() => true)
      screen.unmount()
      await advanceTime(0)
      services.database.failWhen(null)
      await launchApp()
    },

    /** Closes the app and opens its stores, to read what the database holds. */
    async openStoredLibrary() {
      screen.unmount()
      await advanceTime(0)
      return openTestStore(services)
    },
  }

  await launchApp()
  return app
}
