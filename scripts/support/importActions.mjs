// Import actions shared by the end-to-end tests and the screenshot scenes.
import { pressButton } from './previewActions.mjs'

// Recognition in the preview takes several seconds for each page and rotation.
const RECOGNITION_TIMEOUT_MS = 240_000

export const waitForRecognition = locator => locator.first().waitFor({ timeout: RECOGNITION_TIMEOUT_MS })

export async function openAddOption(page, name) {
  await pressButton(page, 'Add a recipe')
  // Home's empty state has buttons with the same names, and the sheet is rendered after it.
  await page.getByText('Paste recipe text').waitFor()
  await page.getByRole('button', { name, exact: true }).last().click()
}

export async function chooseSamples(page, sampleNames) {
  await openAddOption(page, 'Photos')
  for (const name of sampleNames) await pressButton(page, name)
  await page.getByRole('dialog', { name: 'Sample pages' }).getByRole('button', { name: 'Done' }).click()
}

/** Photographs a sample page and waits for its Review. */
export async function reviewSample(page, sampleName) {
  await openAddOption(page, 'Photo')
  await pressButton(page, sampleName)
  await waitForRecognition(page.getByText('Read from your photo'))
}

export async function addSamplePage(page, sampleName) {
  await pressButton(page, 'Add page')
  await pressButton(page, 'Take a photo')
  await pressButton(page, sampleName)
}

export async function importLink(page, link) {
  await openAddOption(page, 'Web URL')
  await page.getByLabel('Recipe link').fill(link)
  await pressButton(page, 'Import recipe')
}
