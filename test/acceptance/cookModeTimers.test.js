import { screen } from '@testing-library/react-native'
import { Profiler } from 'react'

import { Pager } from '../../dev/standIns/Pager'
import {
  MINUTE_MS,
  openCookMode,
  renderCookMode,
  renderWithFinishedTimer,
  renderWithTimer,
  skipTime,
  TART,
} from '../support/cookMode'
import { advanceTime } from '../support/renderApp'

const CRUST = 'Step 1 · bake the crust'
const LEEKS = 'Step 2 · cook the leeks'

const getTimerRow = (name, timeText) => screen.getByRole('button', { name: `${name}, ${timeText}` })
const queryAlert = () => screen.queryByRole('heading', { name: "Time's up" })

describe('running', () => {
  test('counts down', async () => {
    await renderWithTimer()

    await advanceTime(19_000)

    expect(getTimerRow(CRUST, '14:41')).toBeOnTheScreen()
  })

  test('does not render the step pages while it counts down', async () => {
    const onRender = jest.fn()
    const ProfiledPager = props => (
      <Profiler id='pager' onRender={onRender}>
        <Pager {...props} />
      </Profiler>
    )
    await renderWithTimer({ services: { Pager: ProfiledPager } })
    expect(onRender).toHaveBeenCalled()
    onRender.mockClear()

    await advanceTime(5000)

    expect(onRender).not.toHaveBeenCalled()
  })

  test('runs several timers, a range from its lower end', async () => {
    const app = await renderWithTimer()
    await skipTime(MINUTE_MS)
    await app.press('Next')

    await app.press('Start 10 min timer')
    await app.press('1 more, all timers')

    expect(screen.getByRole('button', { name: /^14:00, Step 1/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^10:00, Step 2/ })).toBeOnTheScreen()
  })

  test('holds its time while paused', async () => {
    const app = await renderWithTimer()

    await app.press(`Pause ${CRUST}`)
    await skipTime(20 * MINUTE_MS)

    expect(getTimerRow(CRUST, '15:00, paused')).toBeOnTheScreen()
  })

  test('continues after a pause', async () => {
    const app = await renderWithTimer()
    await app.press(`Pause ${CRUST}`)
    await skipTime(20 * MINUTE_MS)

    await app.press(`Resume ${CRUST}`)
    await skipTime(MINUTE_MS)

    expect(getTimerRow(CRUST, '14:00')).toBeOnTheScreen()
  })

  test('adds a minute', async () => {
    const app = await renderWithTimer()
    await app.press('Timer options')

    await app.press(`Add a minute to ${CRUST}`)

    expect(screen.getByRole('button', { name: /^16:00, Step 1/ })).toBeOnTheScreen()
  })

  test('offers the timer again after cancelling', async () => {
    const app = await renderWithTimer()
    await app.press('Timer options')

    await app.press(`Cancel ${CRUST}`)

    expect(screen.getByRole('button', { name: 'Start 15 min timer' })).toBeOnTheScreen()
  })

  test('keeps its deadline across a restart', async () => {
    const app = await renderWithTimer()
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS)

    await app.restart()

    expect(getTimerRow(CRUST, '10:00')).toBeOnTheScreen()
  })
})

describe('outside Cook mode', () => {
  test('leads back to its step', async () => {
    const app = await renderCookMode()
    await app.press('Next')
    await app.press('Start 10 min timer')
    await app.press('Next')
    await app.pressBack()
    await app.pressBack()

    await app.press(new RegExp(`^${LEEKS},`))

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
  })

  test('leads back from the Cook mode of another recipe', async () => {
    const app = await renderWithTimer({ recipes: [TART, { title: 'Toast', steps: ['Toast it.'] }] })
    await app.restart()
    await openCookMode(app, 'Toast')

    await app.press(new RegExp(`^${CRUST},`))

    expect(screen.getByText(TART.steps[0])).toBeOnTheScreen()
  })

  test('rings without a link to the step once its recipe is deleted', async () => {
    const app = await renderWithTimer()
    await app.pressBack()
    for (const name of ['More', 'Delete', 'Delete recipe']) await app.press(name)

    await skipTime(15 * MINUTE_MS)

    expect(queryAlert()).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Go to step' })).toBeNull()
  })
})

describe('finished', () => {
  test('shows an alert and vibrates at the deadline, not before', async () => {
    const app = await renderWithTimer()
    await skipTime(15 * MINUTE_MS - 1000)
    expect(queryAlert()).toBeNull()

    await advanceTime(1000)

    expect(queryAlert()).toBeOnTheScreen()
    expect(app.services.haptics.played).toContain('success')
  })

  test('says how long ago it finished while the app was closed', async () => {
    const app = await renderWithTimer()
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS)

    await app.restart()

    expect(screen.getByText('Finished 5 min ago')).toBeOnTheScreen()
  })

  test('stays dismissed after a restart', async () => {
    const app = await renderWithFinishedTimer()

    await app.press('Dismiss')
    await app.restart()

    expect(screen.queryByText("Time's up")).toBeNull()
  })

  test('runs for one more minute', async () => {
    const app = await renderWithFinishedTimer()

    await app.press('Add a minute')

    expect(getTimerRow(CRUST, '1:00')).toBeOnTheScreen()
  })

  test('opens its step from the alert', async () => {
    const app = await renderWithFinishedTimer()
    await app.restart()

    await app.press('Go to step')

    expect(screen.getByText(TART.steps[0])).toBeOnTheScreen()
  })
})
