import { gzipSync, zipSync } from 'fflate'

import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { createPaprikaArchive, createPaprikaFile } from './support/archives'
import { createImageBytes, exportBytes, importContents, readLibrary, readStorage } from './support/library'
import { openSampleStore } from './support/sampleLibrary'

const MEGABYTE = 1024 * 1024

let text
let expectedLibrary

beforeAll(async () => {
  const source = await openSampleStore()
  text = new TextDecoder().decode(await exportBytes(source))
  expectedLibrary = await readLibrary(source)
})

function changeDocument(change) {
  const document = JSON.parse(text)
  change(document)
  return JSON.stringify(document)
}

const isPlainObject = value => value !== null && typeof value === 'object' && !Array.isArray(value)
const reorderKeys = (json, reorder) =>
  JSON.stringify(JSON.parse(json), (key, value) =>
    isPlainObject(value) ? Object.fromEntries(reorder(Object.entries(value))) : value,
  )
const escapeCharacter = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

test.each([
  ['a byte order mark', () => `\ufeff${text}`],
  ['CRLF line ends', () => text.replaceAll('\n', '\r\n')],
  ['indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no whitespace', () => JSON.stringify(JSON.parse(text))],
  ['blank lines around it', () => `\n\n${text}\n\n`],
  ['sorted keys', () => reorderKeys(text, entries => entries.sort())],
  ['reversed keys', () => reorderKeys(text, entries => entries.reverse())],
  ['escaped characters', () => text.replace(/[^\n -~]/g, escapeCharacter).replaceAll('/', '\\/')],
  ['time zone offsets', () => text.replace(/(\.\d{3})Z"/g, '$1+00:00"')],
  ['an unknown member', () => changeDocument(document => (document.comment = { author: ['me'] }))],
])('imports the same library from a backup saved again with %s', async (description, createContents) => {
  const store = await openTestStore()

  await importContents(store, createContents())

  expect(await readLibrary(store)).toEqual(expectedLibrary)
})

const setLastRecipe = fields => () => changeDocument(document => Object.assign(document.recipes.at(-1), fields))
const setMember = members => () => changeDocument(document => Object.assign(document, members))
const createPlainRecipeFiles = count =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.melarecipe`, new Uint8Array()]))

test.each([
  ['an empty file', 'empty', () => ''],
  ['a backup cut in half', 'truncated', () => text.slice(0, text.length / 2)],
  ['a backup without its last bracket', 'truncated', () => text.trimEnd().slice(0, -1)],
  ['an archive cut in half', 'truncated', () => createPaprikaArchive([{}]).slice(0, 200)],
  ['a photo', 'foreign', () => createImageBytes(0, 1, 2)],
  ['plain text', 'foreign', () => 'Plum cake\n500 g plums'],
  ['a JSON array', 'foreign', () => '[{"title": "Flan"}]'],
  ["another app's JSON", 'foreign', () => '{"name": "notes", "version": 1, "recipes": []}'],
  ["another app's recipe", 'foreign', () => '{"name": "Flan", "ingredients": [{"food": "egg"}]}'],
  ["Paprika's HTML export", 'noRecipesInArchive', () => zipSync({ 'index.html': new Uint8Array(9) })],
  ['a damaged single Paprika recipe', 'damaged', () => createPaprikaFile().slice(0, 60)],
  ['a newer version', 'newerVersion', setMember({ version: 2, recipes: 'changed' })],
  [
    'a newer version with its version last',
    'newerVersion',
    () => '{"recipes":[1],"format":"pipkin-backup","version":2}',
  ],
  ['UTF-16 text', 'wrongEncoding', () => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Latin-1 text', 'wrongEncoding', () => Buffer.from(text, 'latin1')],
  ['a backup without its recipes', 'damaged', setMember({ recipes: undefined })],
  ['a backup without its images', 'damaged', setMember({ images: {} })],
  ['an image that is not base64', 'damaged', () => text.replace(/\.jpg": "/, '$&*')],
  ['a recipe with 0 servings', 'damaged', setLastRecipe({ servings: 0 })],
  ['a recipe with 201 steps', 'damaged', setLastRecipe({ steps: Array(201).fill({ id: 'a', text: 'Stir.' }) })],
  ['a recipe in an unknown category', 'damaged', setLastRecipe({ categoryId: 'unknown' })],
  ['a repeated recipe', 'damaged', () => changeDocument(({ recipes }) => recipes.push(recipes[0]))],
  ['an unknown unit system', 'damaged', () => text.replace('"metric"', '"cubits"')],
  ['50,001 recipes', 'tooManyRecipes', setMember({ recipes: Array(50_001).fill(0) })],
  ['an archive of 50,001 recipes', 'tooManyRecipes', () => zipSync(createPlainRecipeFiles(50_001), { level: 0 })],
  ['an image over 50 MB', 'entryTooLarge', () => text.replace(/\.jpg": "/, `$&${'A'.repeat(51 * MEGABYTE)}`)],
  ['a recipe that decompresses to over 50 MB', 'entryTooLarge', () => gzipSync(new Uint8Array(51 * MEGABYTE))],
])('refuses %s as %s and changes nothing', async (description, errorCode, createContents) => {
  const store = await openTestStore()
  await saveTestRecipe(store, { steps: ['Stir.'] })
  const expectedStorage = await readStorage(store)

  const state = await importContents(store, createContents())

  expect(state).toMatchObject({ status: 'failed', errorCode })
  expect(await readStorage(store)).toEqual(expectedStorage)
})

test('refuses a file over 2 GB without reading it', async () => {
  const store = await openTestStore()
  const file = { size: 2048 * MEGABYTE + 1, readBytes: jest.fn(), close() {} }
  jest.spyOn(store.services.fileStorage, 'openTemporaryFile').mockReturnValue(file)

  const state = await importContents(store, text)

  expect(state.errorCode).toBe('fileTooLarge')
  expect(file.readBytes).not.toHaveBeenCalled()
})

test.each([
  ['invalid', { servings: 0 }],
  ['in an unknown category', { categoryId: 'unknown' }],
  ['without its photo', { imageUri: 'unknown.jpg' }],
])('names the recipe that is %s', async (description, fields) => {
  const state = await importContents(await openTestStore(), setLastRecipe(fields)())

  expect(state.recipeTitle).toBe('Rowanberry jam')
})

test.each([
  ['settings', document => (document.settings.unitSystem = 'cubits')],
  ['categories', ({ categories }) => categories.push(categories[0])],
  ['ingredients', ({ ingredients }) => (ingredients[0].parentId = 'unknown')],
  ['shoppingItems', ({ shoppingItems }) => (shoppingItems[0].ingredientId = 'unknown')],
  ['images', document => delete document.images],
  ['recipes', ({ recipes }) => recipes.push(null)],
])('names %s as the damaged section', async (sectionName, change) => {
  const state = await importContents(await openTestStore(), changeDocument(change))

  expect(state).toMatchObject({ errorCode: 'damaged', sectionName })
})
