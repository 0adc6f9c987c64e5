import assert from 'node:assert/strict'

import { restartApp } from '../../scripts/support/openPreview.mjs'
import { dragLeft, openTab, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

const OPTIONS = { query: 'library=shopping' }
const REORDER_TIMEOUT_MS = 2000

testInPreview('checks a row without moving the scroll position, and keeps it after a restart', OPTIONS, async page => {
  await openTab(page, 'Shopping')
  const list = page.getByTestId('shopping-list')
  const row = page.getByRole('checkbox', { name: /g butter$/ })
  // The row becomes the first visible one, which a list is most likely to follow.
  await row.evaluate(element => element.scrollIntoView({ block: 'start' }))
  await page.waitForTimeout(REORDER_TIMEOUT_MS)
  const initialBox = await row.boundingBox()
  const expectedOffset = await list.evaluate(element => {
    window.scrollOffsets = []
    element.addEventListener('scroll', () => window.scrollOffsets.push(element.scrollTop))
    return element.scrollTop
  })

  await page.mouse.click(initialBox.x + initialBox.width / 2, initialBox.y + initialBox.height / 2)
  await page.waitForTimeout(REORDER_TIMEOUT_MS)

  assert.ok(expectedOffset > 0)
  assert.ok((await row.boundingBox()).y > initialBox.y)
  assert.deepEqual(await page.evaluate(() => window.scrollOffsets), [])

  await restartApp(page)
  await openTab(page, 'Shopping')
  assert.equal(await row.isChecked(), true)
})

testInPreview('removes a row by a swipe and restores it unchecked', OPTIONS, async page => {
  await openTab(page, 'Shopping')
  const row = page.getByRole('checkbox', { name: 'potatoes' })

  await dragLeft(page, row, 200)
  await page.mouse.up()
  await row.waitFor({ state: 'detached' })
  await pressButton(page, 'Undo')

  assert.equal(await row.isChecked(), false)
})
