import { strToU8, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate'

import { concatenateBytes } from '../../app/domain/concatenateBytes'
import { openTestStore } from '../support/openTestStore'
import { createMelaArchive, createMelaFile, createPaprikaArchive, createPaprikaFile } from './support/archives'
import { importContents, listTitles, readStorage } from './support/library'

const FILES = {
  'Plum cake.paprikarecipe': createPaprikaFile({ name: 'Plum cake' }),
  'Crème brûlée.paprikarecipe': createPaprikaFile({ name: 'Crème brûlée' }),
}
const APPLE_METADATA = Uint8Array.of(0, 5, 22, 7)

/** Returns an archive written as a stream: the sizes are in data descriptors, not in the local headers. */
function createStreamedArchive(Entry) {
  const chunks = []
  const zip = new Zip((error, chunk) => chunks.push(chunk))
  for (const [path, bytes] of Object.entries(FILES)) {
    const entry = new Entry(path)
    zip.add(entry)
    entry.push(bytes, true)
  }
  zip.end()
  return concatenateBytes(chunks)
}

/** Returns an archive of one Mela recipe whose sizes and offsets are all in ZIP64 records. */
function createZip64Archive(recipeBytes) {
  const path = strToU8('a.melarecipe')
  const createRecord = (length, values) => {
    const record = Buffer.alloc(length)
    for (const [offset, value] of Object.entries(values)) record.writeUInt32LE(value, Number(offset))
    return record
  }
  const marker = 0xffffffff
  const entry = concatenateBytes([createRecord(30, { 0: 0x04034b50, 26: path.length }), path, recipeBytes])
  const directory = concatenateBytes([
    createRecord(46, { 0: 0x02014b50, 20: marker, 24: marker, 28: path.length + (28 << 16), 42: marker }),
    path,
    createRecord(28, { 0: 1 + (24 << 16), 4: recipeBytes.length, 12: recipeBytes.length }),
  ])
  return concatenateBytes([
    ...[entry, directory],
    createRecord(56, { 0: 0x06064b50, 32: 1, 48: entry.length }),
    createRecord(20, { 0: 0x07064b50, 8: entry.length + directory.length }),
    createRecord(22, { 0: 0x06054b50, 8: marker, 12: marker, 16: marker }),
  ])
}

let store

beforeEach(async () => {
  store = await openTestStore()
})

test.each([
  ['deflated entries', () => zipSync(FILES)],
  ['stored entries', () => zipSync(FILES, { level: 0 })],
  ['deflated entries with data descriptors', () => createStreamedArchive(ZipDeflate)],
  ['stored entries with data descriptors', () => createStreamedArchive(ZipPassThrough)],
  ['bytes after its directory', () => concatenateBytes([zipSync(FILES), strToU8('A comment')])],
  [
    'an enclosing directory and macOS metadata',
    () =>
      zipSync({
        Export: { ...FILES, '.DS_Store': APPLE_METADATA, '._Plum cake.paprikarecipe': APPLE_METADATA },
        __MACOSX: { Export: { '._Plum cake.paprikarecipe': APPLE_METADATA } },
      }),
  ],
])('imports the same recipes from an archive with %s', async (description, createArchive) => {
  const { summary } = await importContents(store, createArchive())

  expect(listTitles(store)).toEqual(['Crème brûlée', 'Plum cake'])
  expect(summary.notices).toEqual([])
})

test.each([
  ['a single Paprika recipe', () => createPaprikaFile({ name: 'Flan' })],
  ['a single Mela recipe', () => createMelaFile({ title: 'Flan' })],
  [
    'a Mela recipe with a byte order mark',
    () => concatenateBytes([strToU8('\ufeff'), createMelaFile({ title: 'Flan' })]),
  ],
  ['a Mela archive', () => createMelaArchive([{ title: 'Flan' }])],
  ['a ZIP64 archive', () => createZip64Archive(createMelaFile({ title: 'Flan' }))],
])('imports %s', async (description, createFile) => {
  await importContents(store, createFile())

  expect(listTitles(store)).toEqual(['Flan'])
})

test.each([
  ['is cut short', 'skippedUnreadable', () => createPaprikaFile().slice(0, 80)],
  ['is empty', 'skippedUnreadable', () => new Uint8Array()],
  ['is not a recipe', 'skippedUnreadable', () => strToU8('null')],
  ['has only a title', 'skippedEmpty', () => createPaprikaFile({ name: 'Rye bread', ingredients: '', directions: '' })],
  ['is over 50 MB', 'skippedTooLarge', () => new Uint8Array(51 * 1024 * 1024)],
])('skips and lists an entry that %s', async (description, code, createEntry) => {
  const { summary } = await importContents(
    store,
    zipSync({ 'Export/Rye bread.paprikarecipe': createEntry(), ...FILES }),
  )

  expect(summary).toMatchObject({ addedCount: 2, notices: [{ recipeTitle: 'Rye bread', code }] })
})

test('refuses an archive with a password', async () => {
  const archive = Buffer.from(zipSync(FILES))
  archive[archive.indexOf('PK\x01\x02') + 8] |= 1

  expect((await importContents(store, archive)).errorCode).toBe('encrypted')
})

test('changes nothing when the same archive is imported twice', async () => {
  const archive = createPaprikaArchive([{ name: 'Plum cake', categories: ['Baking'] }, { uid: null }])
  await importContents(store, archive)
  const expectedStorage = await readStorage(store)

  const { summary } = await importContents(store, archive)

  expect(summary).toMatchObject({ addedCount: 0, unchangedCount: 2 })
  expect(await readStorage(store)).toEqual(expectedStorage)
})

test('keeps two different recipes that share an identifier', async () => {
  const id = 'example.com/soup'

  await importContents(
    store,
    createMelaArchive([
      { id, title: 'Soup' },
      { id, title: 'Soup, my way' },
    ]),
  )

  expect(listTitles(store)).toEqual(['Soup', 'Soup, my way'])
})

test('imports a recipe once when the archive holds it twice', async () => {
  await importContents(store, createMelaArchive([{ title: 'Soup' }, { title: 'Soup' }]))

  expect(listTitles(store)).toEqual(['Soup'])
})
