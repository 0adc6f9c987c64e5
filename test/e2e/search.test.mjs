import assert from 'node:assert/strict'

import { restartApp } from '../../scripts/support/openPreview.mjs'
import { openTab, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

testInPreview('finds a quickly typed, misspelled title and suggests the search after a restart', {}, async page => {
  const field = page.getByLabel('Search recipes')
  await openTab(page, 'Search')

  await field.pressSequentially('ratatoulle')
  await page.getByText('1 recipe · Best match first').waitFor()
  assert.equal(await field.inputValue(), 'ratatoulle')
  await page.getByRole('button', { name: /^Ratatouille,/ }).click()
  await page.getByRole('heading', { name: 'Ratatouille' }).waitFor()

  await restartApp(page)
  await openTab(page, 'Search')
  await field.click()
  await pressButton(page, 'ratatoulle')
  await page.getByRole('button', { name: /^Ratatouille,/ }).waitFor()
})
