import fc from 'fast-check'

import { SHOPPING_CATEGORIES } from '../../app/domain/shoppingCategories'
import { openTestStore } from '../support/openTestStore'
import { addShoppingItem, exportBytes, importContents, readLibrary, readStorage } from './support/library'

// sql.js drops a byte order mark at the start of a text value, so it appears only after a letter.
const characters = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'"\\\n\r\t{}[],:/\'%', '\u2028', 'a\ufeff', '🍅', 'é'),
)
const texts = fc.string({ unit: characters, maxLength: 12 })
const names = texts.map(text => `x${text}`)
// SQLite reads a number with an extreme exponent, such as 5e-148, with an error in its last bit.
const amounts = fc.option(fc.oneof(fc.nat(1000), fc.double({ min: 1e-6, max: 1e9, noNaN: true })))
const createMinutes = max => fc.option(fc.integer({ min: 0, max }))
const imageBytes = fc.uint8Array({ minLength: 1, maxLength: 300 })
const shoppingCategories = fc.constantFrom(...SHOPPING_CATEGORIES)
const createRecord = model => fc.record(model, { noNullPrototype: true })

const ingredientRows = createRecord({
  name: fc.oneof(names, fc.constantFrom('leeks', 'cherry tomatoes', 'flour')),
  ...{ quantity: amounts, quantityMax: amounts, unit: fc.option(fc.oneof(fc.constant('g'), names)) },
  ...{ note: fc.option(texts), sectionTitle: fc.option(texts), sourceText: fc.option(texts) },
  confirmed: fc.boolean(),
})

const recipes = createRecord({
  title: names,
  ...{ description: fc.option(texts), userNotes: fc.option(texts), sourceUrl: fc.option(texts) },
  servings: fc.integer({ min: 1, max: 99 }),
  ...{ prepMin: createMinutes(1440), cookMin: createMinutes(1440), restMin: createMinutes(43_200) },
  nutrition: createRecord({ kcal: amounts, proteinG: amounts, carbsG: amounts, fatG: amounts }),
  ingredients: fc.array(ingredientRows, { maxLength: 5 }),
  steps: fc.array(createRecord({ text: names }), { minLength: 1, maxLength: 4 }),
  source: fc.constantFrom('photo', 'web', 'manual', 'text', 'archive'),
  isFavorite: fc.boolean(),
  categoryIndex: fc.nat(),
  photo: fc.option(imageBytes),
  pages: fc.array(imageBytes, { maxLength: 6 }),
})

const libraries = createRecord({
  categoryChanges: fc.array(fc.tuple(fc.constantFrom('add', 'rename', 'move', 'delete'), fc.nat(), names)),
  recipes: fc.array(recipes, { maxLength: 6 }),
  ingredientEdits: fc.array(fc.tuple(fc.nat(), shoppingCategories, fc.subarray([1, 2, 6, 11, 12])), { maxLength: 4 }),
  shoppingItems: fc.array(
    createRecord({
      ...{ ingredientId: fc.constantFrom(null, 'leek', 'tomato'), customName: names, quantity: amounts },
      ...{ unit: fc.constantFrom(null, 'g', 'can'), shoppingCategory: shoppingCategories, checked: fc.boolean() },
    }),
    { maxLength: 5 },
  ),
  settings: fc.record(
    {
      unitSystem: fc.constantFrom('asWritten', 'metric', 'imperial'),
      hemisphere: fc.constantFrom('northern', 'southern'),
      appearance: fc.constantFrom('system', 'light', 'dark'),
      shoppingCategoryOrder: fc.shuffledSubarray(SHOPPING_CATEGORIES, { minLength: SHOPPING_CATEGORIES.length }),
    },
    { requiredKeys: [] },
  ),
})

const pickItem = (items, index) => items[index % items.length]

async function openStoreWith(library) {
  const store = await openTestStore()
  const { categories, images, ingredients } = store
  for (const [change, index, name] of library.categoryChanges) {
    const { id } = pickItem(categories.all, index)
    const parameters = { add: [name], rename: [id, name], move: [id, 1], delete: [id] }
    await categories[change](...parameters[change])
  }
  for (const { categoryIndex, photo, pages, ...recipe } of library.recipes) {
    await store.recipes.save({
      ...recipe,
      categoryId: pickItem(categories.all, categoryIndex).id,
      imageUri: photo && (await images.storeBytes(photo)),
      sourceImageUris: await Promise.all(pages.map(bytes => images.storeBytes(bytes))),
    })
  }
  for (const [index, shoppingCategory, seasonMonths] of library.ingredientEdits) {
    // The last 20 ingredients include the user's own and some of the catalogue's.
    await ingredients.update(pickItem(ingredients.all.slice(-20), index).id, { shoppingCategory, seasonMonths })
  }
  const sourceRecipeIds = store.recipes.summaries.slice(0, 2).map(summary => summary.id)
  for (const item of library.shoppingItems) await addShoppingItem(store, { ...item, sourceRecipeIds })
  await store.settings.update(library.settings)
  return store
}

test('any library is equal after an export and an import into a fresh installation', async () => {
  const property = fc.asyncProperty(libraries, async library => {
    const source = await openStoreWith(library)
    const target = await openTestStore()

    const state = await importContents(target, await exportBytes(source))

    expect(state.status).toBe('imported')
    expect(await readLibrary(target)).toEqual(await readLibrary(source))
  })

  await fc.assert(property, { numRuns: 25, endOnFailure: true })
}, 240_000)

test('a second import of any backup into any library changes nothing', async () => {
  const property = fc.asyncProperty(libraries, libraries, async (sourceLibrary, targetLibrary) => {
    const bytes = await exportBytes(await openStoreWith(sourceLibrary))
    const target = await openStoreWith(targetLibrary)
    await importContents(target, bytes)
    const expectedStorage = await readStorage(target)

    const state = await importContents(target, bytes)

    expect(state.summary.unchangedCount).toBe(sourceLibrary.recipes.length)
    expect(await readStorage(target)).toEqual(expectedStorage)
  })

  await fc.assert(property, { numRuns: 10, endOnFailure: true })
}, 240_000)
