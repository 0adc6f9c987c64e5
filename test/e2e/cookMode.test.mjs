import assert from 'node:assert/strict'

import { restartApp } from '../../scripts/support/openPreview.mjs'
import { openRecipe, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

testInPreview('keeps a timer below the tab bar after a restart, and returns to its step', {}, async page => {
  await openRecipe(page, 'Leek and goat cheese tart')
  await pressButton(page, 'Cook mode')
  await pressButton(page, 'Next')
  await pressButton(page, 'Start 10 min timer')
  const timerRow = page.getByRole('button', { name: /^Step 2 · cook the leeks,/ })
  await timerRow.filter({ hasText: '9:5' }).waitFor()

  await restartApp(page)

  const [tabBarBox, timerBox] = await Promise.all([page.getByRole('tablist').boundingBox(), timerRow.boundingBox()])
  assert.ok(timerBox.y >= tabBarBox.y + tabBarBox.height)
  await timerRow.click()
  await page.getByRole('heading', { name: 'Step 2 of 5' }).waitFor()
})
