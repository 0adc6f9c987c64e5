import { openRecipe, pressButton } from '../../scripts/support/previewActions.mjs'
import { testInPreview } from './support/testInPreview.mjs'

function isInViewport(element) {
  const { top, bottom } = element.getBoundingClientRect()
  return top >= 0 && bottom <= element.ownerDocument.defaultView.innerHeight
}

testInPreview('scrolls to the first error on Save', {}, async page => {
  await openRecipe(page, 'Leek and goat cheese tart')
  await pressButton(page, 'Edit')
  await page.getByRole('textbox', { name: 'Servings' }).fill('0')
  await page.getByRole('textbox', { name: 'Fat g' }).fill('lots')

  await pressButton(page, 'Save recipe')

  const message = await page.getByText('Servings must be a whole number').elementHandle()
  await page.waitForFunction(isInViewport, message)
})
