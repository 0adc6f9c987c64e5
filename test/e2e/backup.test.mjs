import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { exportBackup, importFile } from '../../scripts/support/backupActions.mjs'
import { openRecipe, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

testInPreview('restores an exported library, with its photos, into an empty one', {}, async page => {
  const download = await exportBackup(page)
  const bytes = readFileSync(await download.path())
  await page.goto(new URL('?library=empty', page.url()).href)
  await page.getByText('Add your first recipe').waitFor()

  await importFile(page, bytes)
  await page.getByText('24 recipes imported').waitFor()
  await pressButton(page, 'Done')
  await openRecipe(page, 'Mushroom risotto')

  const photo = page.getByTestId('recipe-photo').last().locator('img')
  assert.ok(await photo.evaluate(image => image.decode().then(() => image.naturalWidth > 0)))
})
