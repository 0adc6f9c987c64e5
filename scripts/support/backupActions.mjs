import { openTab, pressButton } from './previewActions.mjs'

/** `rowName` is 'Export a backup' or 'Import a backup'. */
export async function openBackupScreen(page, rowName) {
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: rowName }).click()
}

/** Exports the library and returns Playwright's Download of the file. */
export async function exportBackup(page) {
  await openBackupScreen(page, 'Export a backup')
  const download = page.waitForEvent('download')
  await pressButton(page, 'Create backup')
  return download
}

export async function importFile(page, bytes) {
  await openBackupScreen(page, 'Import a backup')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose a file')
  await (await fileChooser).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })
}
