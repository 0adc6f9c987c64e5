import { selectRecipes } from '../../../app/database/recipeRepository'
import { selectShoppingItems, upsertShoppingItems } from '../../../app/database/shoppingRepository'
import { attemptWrite } from '../../../app/store/attemptWrite'

const TABLE_NAMES = ['category', 'ingredient', 'recipe', 'recipeIngredient', 'step', 'shoppingItem', 'setting']

/** Returns bytes that the stand-in image editor takes for a JPEG. */
export const createImageBytes = (...bytes) => Uint8Array.of(0xff, 0xd8, ...bytes)

export const listTitles = store => store.recipes.summaries.map(summary => summary.title).sort()

export const loadRecipeByTitle = (store, title) =>
  store.recipes.loadRecipe(store.recipes.summaries.find(summary => summary.title === title).id)

/** Adds a row to the shopping list. `fields` override those of an item without an ingredient or an amount. */
export async function addShoppingItem(store, fields) {
  await store.changeLibrary(async connection => {
    const position = ((await selectShoppingItems(connection)).at(-1)?.position ?? -1) + 1
    const item = { id: store.services.createId(), shoppingCategory: 'other', sourceRecipeIds: [], position, ...fields }
    await upsertShoppingItems(connection, [item])
  })
}

/** Exports the library and returns the bytes that the share sheet received. */
export async function exportBytes(store) {
  await store.backup.exportLibrary()
  return store.services.sharing.sharedFiles.at(-1).bytes
}

export const exportDocument = async store => JSON.parse(new TextDecoder().decode(await exportBytes(store)))

/** Imports `contents`, which are bytes or text, and returns the backup store's final state. */
export async function importContents(store, contents) {
  store.services.documentPicker.queueFile('file', contents)
  await attemptWrite(store.services, () => store.backup.pickAndImport())
  return store.backup.state
}

export const importDocument = (store, document) => importContents(store, JSON.stringify(document))

/** Returns everything that a backup must restore, with the bytes of each image in place of its generated name. */
export async function readLibrary(store) {
  const { database, services, categories, ingredients, recipes, settings } = store
  const readImage = async name => name && [...(await services.fileStorage.readFile(name))]
  const recipeIds = recipes.summaries.map(summary => summary.id)
  const storedRecipes = await database.run(connection => selectRecipes(connection, recipeIds))
  const { unitSystem, hemisphere, appearance, shoppingCategoryOrder } = settings.values

  return {
    settings: { unitSystem, hemisphere, appearance, shoppingCategoryOrder },
    categories: categories.all.map(({ id, name }) => ({ id, name })),
    ingredients: Object.fromEntries(ingredients.byId),
    shoppingItems: await database.run(selectShoppingItems),
    recipeIds,
    recipes: await Promise.all(
      storedRecipes.map(async recipe => ({
        ...recipe,
        imageUri: await readImage(recipe.imageUri),
        sourceImageUris: await Promise.all(recipe.sourceImageUris.map(readImage)),
      })),
    ),
  }
}

/** Returns the raw rows and the files of an installation, except the thumbnails that appear in the background. */
export async function readStorage({ database, services: { fileStorage } }) {
  const storage = {
    fileNames: (await fileStorage.listNames()).filter(name => !name.startsWith('thumbnail-')).sort(),
    // The image editor's output can belong to a thumbnail in progress.
    temporaryUris: fileStorage.listTemporaryUris().filter(uri => !uri.endsWith('render.jpg')),
  }
  for (const name of TABLE_NAMES) {
    storage[name] = await database.run(connection => connection.selectAll(`SELECT * FROM ${name}`))
  }
  return storage
}
