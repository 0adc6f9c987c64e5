import assert from 'node:assert/strict'

import { addSamplePage, importLink, reviewSample, waitForRecognition } from '../../scripts/support/importActions.mjs'
import { restartApp } from '../../scripts/support/openPreview.mjs'
import { openRecipe, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

const EMPTY_LIBRARY = { query: 'library=empty' }

const readInputs = (page, label) => page.getByLabel(label).evaluateAll(inputs => inputs.map(input => input.value))
const readTitle = page => page.getByLabel('Title', { exact: true }).inputValue()

async function saveAndReopen(page, title) {
  await pressButton(page, 'Save recipe')
  await page.getByRole('heading', { name: title }).waitFor()
  await restartApp(page)
  await openRecipe(page, title)
}

testInPreview('saves a photographed page as a recipe that survives a reload', EMPTY_LIBRARY, async page => {
  await reviewSample(page, 'Single column')

  await saveAndReopen(page, 'Carrot and coriander soup')

  await page.getByLabel('600 g carrots, sliced').waitFor()
  await page.getByText('Blend until smooth, then stir in the cream and season to taste.').waitFor()
  await page.getByText('See the original').click()
  await page.getByAltText('Photo of page 1').waitFor()
})

testInPreview('keeps the columns of a two-column page apart', EMPTY_LIBRARY, async page => {
  await reviewSample(page, 'Two columns')

  assert.equal(await readTitle(page), 'Chicken and mushroom pie')
  assert.deepEqual(await readInputs(page, /^Ingredient \d+ name$/), [
    ...['chicken thighs', 'mushrooms', 'leeks', 'butter', 'plain flour', 'chicken stock', 'milk'],
    ...['Dijon mustard', 'thyme', 'puff pastry', 'egg'],
  ])
  const steps = await readInputs(page, /^Step \d+$/)
  assert.equal(steps.length, 3)
  assert.equal(
    steps[0],
    'Cut the chicken into large pieces and brown them in half of the butter. Lift them out on to a plate.',
  )
})

testInPreview('continues the steps from an added page', EMPTY_LIBRARY, async page => {
  await reviewSample(page, 'Two columns')

  await addSamplePage(page, 'Second page')

  await waitForRecognition(page.getByText('Page 2 added'))
  assert.equal((await readInputs(page, /^Step \d+$/)).length, 6)
})

testInPreview('reads a sideways page', EMPTY_LIBRARY, async page => {
  await reviewSample(page, 'Sideways')

  assert.equal(await readTitle(page), 'Baked apples with raisins')
})

testInPreview('saves a link as a recipe with its photo', EMPTY_LIBRARY, async page => {
  await importLink(page, 'example.com/recipes/tomato-galette')

  await saveAndReopen(page, 'Tomato galette')

  await page.getByLabel('200 g plain flour').waitFor()
  const photo = page.getByTestId('recipe-photo').last().locator('xpath=descendant-or-self::img')
  assert.ok(await photo.evaluate(image => image.decode().then(() => image.naturalWidth > 0)))
})
