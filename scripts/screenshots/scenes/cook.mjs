import { openRecipe, openTab, pressButton } from '../../support/previewActions.mjs'

const TART = 'Leek and goat cheese tart'
const PIE = 'Slow-roasted winter vegetable'
const LARGE_TEXT = 'textScale=2'

async function pressNext(page, pressCount) {
  for (let count = 0; count < pressCount; count += 1) await pressButton(page, 'Next')
}

async function openStep(page, title, stepNumber) {
  await openRecipe(page, title)
  await pressButton(page, 'Cook mode')
  await pressNext(page, stepNumber - 1)
}

const startTimer = page =>
  page
    .getByRole('button', { name: /Start .* timer/ })
    .first()
    .click()

async function startTartTimer(page) {
  await openStep(page, TART, 2)
  await startTimer(page)
}

async function startPieTimers(page) {
  await openStep(page, PIE, 1)
  for (let count = 0; count < 3; count += 1) {
    await startTimer(page)
    await pressNext(page, 1)
  }
}

async function openTimerSheet(page) {
  await startPieTimers(page)
  await page.getByRole('button', { name: 'all timers' }).click()
  await pressButton(page, 'Pause Step 1 · roast')
}

async function finishTimer(page) {
  await startTartTimer(page)
  await page.evaluate(() => {
    const { clock } = window.previewServices
    const { getTime } = clock
    clock.getTime = () => getTime() + 12 * 60_000
  })
  await page.getByRole('heading', { name: "Time's up" }).waitFor()
}

async function openDrawer(page) {
  await openStep(page, TART, 1)
  await page.getByRole('button', { name: 'Ingredients,' }).click()
  await page.getByRole('checkbox', { name: 'flour' }).click()
}

async function leaveWithTimer(page) {
  await startTartTimer(page)
  await pressButton(page, 'Close Cook mode')
}

const openTabWithTimer = tabName => async page => {
  await leaveWithTimer(page)
  await pressButton(page, 'Back')
  await openTab(page, tabName)
}

export const scenes = [
  { name: 'cook-step', prepare: page => openStep(page, TART, 2) },
  {
    name: 'cook-timer',
    async prepare(page) {
      await startTartTimer(page)
      await pressNext(page, 1)
    },
  },
  { name: 'cook-drawer', prepare: openDrawer },
  {
    name: 'cook-last-page',
    async prepare(page) {
      await openStep(page, TART, 5)
      await pressButton(page, 'Finish')
    },
  },
  { name: 'cook-long-step', query: 'library=stress', prepare: page => openStep(page, PIE, 2) },
  {
    name: 'cook-long-step-end',
    query: 'library=stress',
    async prepare(page) {
      await openStep(page, PIE, 2)
      await startTimer(page)
      await page.getByRole('button', { name: 'Start 45 min' }).scrollIntoViewIfNeeded()
    },
  },
  { name: 'cook-no-steps', query: 'library=stress', prepare: page => openStep(page, 'Cheese and pickle plate', 1) },
  { name: 'cook-several-timers', query: 'library=stress', prepare: startPieTimers },
  { name: 'cook-timer-sheet', query: 'library=stress', prepare: openTimerSheet },
  { name: 'cook-timer-alert', prepare: finishTimer },
  {
    name: 'cook-timer-finished',
    async prepare(page) {
      await finishTimer(page)
      await page.getByLabel('Close dialog').click({ position: { x: 5, y: 5 } })
    },
  },
  {
    name: 'cook-restart',
    async prepare(page) {
      await openStep(page, TART, 2)
      await pressButton(page, 'Start again')
    },
  },
  { name: 'cook-denied', query: 'notifications=denied', prepare: startTartTimer },
  {
    name: 'cook-denied-storage-full',
    query: 'notifications=denied&storage=full',
    async prepare(page) {
      await startTartTimer(page)
      await pressButton(page, 'Timer options')
    },
  },
  { name: 'cook-dock-recipe', prepare: leaveWithTimer },
  {
    name: 'cook-dock-editor',
    async prepare(page) {
      await leaveWithTimer(page)
      await pressButton(page, 'Edit')
    },
  },
  { name: 'cook-dock-home', prepare: openTabWithTimer('Home') },
  { name: 'cook-dock-shopping', query: 'notifications=denied', prepare: openTabWithTimer('Shopping') },
  { name: 'cook-large-text', query: LARGE_TEXT, prepare: startTartTimer },
  { name: 'cook-large-text-drawer', query: LARGE_TEXT, prepare: openDrawer },
  { name: 'cook-large-text-sheet', query: `${LARGE_TEXT}&library=stress`, prepare: openTimerSheet },
  { name: 'cook-large-text-alert', query: LARGE_TEXT, prepare: finishTimer },
]
