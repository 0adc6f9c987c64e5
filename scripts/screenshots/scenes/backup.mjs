import { strToU8, zipSync } from 'fflate'

import { exportBackup, importFile, openBackupScreen } from '../../support/backupActions.mjs'
import { pressButton } from '../../support/previewActions.mjs'

const LONG_TITLE = 'Slow-roasted shoulder of lamb with anchovies, rosemary and white beans, '.repeat(2)

const createEntry = (title, fields) => [
  `${title}.melarecipe`,
  strToU8(JSON.stringify({ id: title, title, ingredients: '2 leeks', categories: ['Weeknight'], ...fields })),
]
const createEntries = count => Array.from({ length: count }, (_, index) => createEntry(`Soup ${index}`))
const createArchive = entries => zipSync(Object.fromEntries(entries))

const MIXED_ARCHIVE = createArchive([
  ...createEntries(40),
  createEntry(LONG_TITLE),
  createEntry('Plum cake', { images: ['AAAA'] }),
  ['Rye bread.melarecipe', strToU8('{"title": "Rye')],
])

const importAndWait = (bytes, text) => async page => {
  await importFile(page, bytes)
  await page.getByText(text).first().waitFor()
}

/** Holds an import at the photo of its 81st recipe. */
async function pauseImport(page) {
  await page.evaluate(() => (window.previewServices.imageEditor.renderJpeg = () => new Promise(() => {})))
  const entries = createEntries(120)
  entries[80] = createEntry('Plum cake', { images: ['AAAA'] })
  await importAndWait(createArchive(entries), 'of 120 recipes')(page)
}

export const scenes = [
  { name: 'backup-export', prepare: page => openBackupScreen(page, 'Export a backup') },
  { name: 'backup-exported', prepare: exportBackup },
  {
    name: 'backup-exported-missing-photo',
    async prepare(page) {
      await page.evaluate(() => (window.previewServices.fileStorage.readFile = async () => null))
      await exportBackup(page)
    },
  },
  {
    name: 'backup-export-storage-full',
    query: 'storage=full',
    async prepare(page) {
      await openBackupScreen(page, 'Export a backup')
      await pressButton(page, 'Create backup')
    },
  },
  { name: 'backup-import', prepare: page => openBackupScreen(page, 'Import a backup') },
  { name: 'backup-importing', prepare: pauseImport },
  {
    name: 'backup-cancel-prompt',
    async prepare(page) {
      await pauseImport(page)
      await pressButton(page, 'Back')
    },
  },
  { name: 'backup-imported', prepare: importAndWait(createArchive(createEntries(120)), 'recipes imported') },
  { name: 'backup-imported-notices', prepare: importAndWait(MIXED_ARCHIVE, 'recipes imported') },
  { name: 'backup-truncated', prepare: importAndWait(strToU8('{"format": "pipkin-backup", "rec'), 'incomplete') },
  {
    name: 'backup-import-large-text',
    query: 'textScale=2',
    prepare: page => openBackupScreen(page, 'Import a backup'),
  },
  {
    name: 'backup-imported-large-text',
    query: 'textScale=2',
    prepare: importAndWait(MIXED_ARCHIVE, 'recipes imported'),
  },
]
