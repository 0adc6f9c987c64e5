import assert from 'node:assert/strict'

import { restartApp } from '../../scripts/support/openPreview.mjs'
import { testInPreview } from './support/testInPreview.mjs'

const EMPTY_LIBRARY = { query: 'library=empty' }

testInPreview('keeps the demo photos unchanged across a reload', {}, async page => {
  const listNames = () => page.evaluate(async () => (await window.previewServices.fileStorage.listNames()).sort())
  const expectedNames = await listNames()

  await restartApp(page)

  assert.notEqual(expectedNames.length, 0)
  assert.deepEqual(await listNames(), expectedNames)
})

testInPreview('recognizes a sample page without a request to another origin', EMPTY_LIBRARY, async page => {
  const recognition = page.evaluate(async () => {
    const { imagePicker, textRecognizer } = window.previewServices
    const { uris } = await imagePicker.takePhoto()
    return textRecognizer.recognize(uris[0])
  })

  await page.getByRole('button', { name: 'Single column' }).click()

  assert.equal((await recognition).lines[0], 'Carrot and coriander soup')
})

testInPreview('sets the clock to the month in the query', { query: 'library=empty&month=6' }, async page => {
  const time = await page.evaluate(() => window.previewServices.clock.getTime())

  assert.equal(new Date(time).getMonth() + 1, 6)
})
