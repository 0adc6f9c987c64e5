import { readFileSync } from 'node:fs'

import { selectShoppingItems } from '../../app/database/shoppingRepository'
import { createTestServices } from '../support/createTestServices'
import { openTestStore } from '../support/openTestStore'
import { importContents, listTitles, loadRecipeByTitle, readLibrary } from './support/library'

const readFixture = name => Uint8Array.from(readFileSync(`test/fixtures/format-1/${name}`))

const openDatabaseFixture = async () =>
  openTestStore(await createTestServices({ databaseBytes: readFixture('pipkin.db') }))

async function importBackupFixture() {
  const store = await openTestStore()
  await importContents(store, readFixture('backup.json'))
  return store
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', importBackupFixture],
])('the version 1 %s', (description, openFixture) => {
  let store

  beforeAll(async () => {
    store = await openFixture()
  })

  test('holds its recipes', async () => {
    expect(listTitles(store)).toEqual(['Leek tart', 'Rowanberry jam'])
    expect(await loadRecipeByTitle(store, 'Leek tart')).toMatchObject({
      ...{ description: 'With crème fraîche, "as in Picardy".', userNotes: 'Less salt.\nMore leek.', isFavorite: true },
      ...{ servings: 6, prepMin: 20, cookMin: 35, restMin: 30, nutrition: { kcal: 410, proteinG: 9.5 } },
      ingredients: [
        { name: 'flour', quantity: 200, unit: 'g', sectionTitle: 'For the pastry' },
        { name: 'leeks', quantity: 2, quantityMax: 3, note: 'sliced', ingredientId: 'leek' },
      ],
      steps: [{ text: 'Make the pastry.' }, { text: 'Fill and bake.' }],
    })
  })

  test('holds its categories', () => {
    expect(store.categories.all.map(({ name }) => name).slice(3)).toEqual([
      'On the side',
      'Breakfast',
      'Drink',
      'Preserves',
    ])
  })

  test('holds its ingredient edits', async () => {
    const [{ ingredientId }] = (await loadRecipeByTitle(store, 'Rowanberry jam')).ingredients

    expect(store.ingredients.getByIds([ingredientId, 'leek'])).toMatchObject([
      { shoppingCategory: 'fruit', seasonMonths: [9, 10] },
      { seasonMonths: [1, 2] },
    ])
  })

  test('holds its shopping list', async () => {
    expect(await store.database.run(selectShoppingItems)).toMatchObject([
      { ingredientId: 'leek', quantity: 3, checked: false },
      { customName: 'candles', checked: true },
    ])
  })

  test('holds its settings', () => {
    expect(store.settings.values).toMatchObject({ unitSystem: 'metric', hemisphere: 'southern', appearance: 'dark' })
  })
})

test('the version 1 backup holds its images', async () => {
  const { recipes } = await readLibrary(await importBackupFixture())

  const { imageUri, sourceImageUris } = recipes.find(recipe => recipe.title === 'Leek tart')
  expect([imageUri, ...sourceImageUris].map(bytes => bytes.at(-1))).toEqual([1, 2, 3])
})
