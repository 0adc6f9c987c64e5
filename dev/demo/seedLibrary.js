import { RootStore } from '../../app/store/RootStore'
import { fetchBytes } from '../browser/fileTransfer'
import { LIBRARIES } from './libraries'
import { saveWrittenRecipe } from './saveWrittenRecipe'
import { seedShoppingList } from './seedShoppingList'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

async function storePhoto(store, fileStorage, photoName) {
  const bytes = await fetchBytes(`/photos/${photoName}`)
  return store.images.storePhoto(fileStorage.addTemporaryFile(photoName, bytes))
}

/** Saves the recipes of the library named `libraryName` through the app's own store. */
export async function seedLibrary(services, libraryName) {
  const recipes = LIBRARIES[libraryName]
  if (!recipes) throw new Error(`library must be one of ${Object.keys(LIBRARIES).join(', ')}, not "${libraryName}"`)
  if (recipes.length === 0) return

  // The recipes date from last week, as in a library that is in use.
  const store = new RootStore({ ...services, clock: { getTime: () => services.clock.getTime() - WEEK_MS } })
  await store.open()
  // A reload can interrupt seeding, which then continues after the last saved recipe.
  const unsavedRecipes = recipes.slice(store.recipes.summaries.length)
  for (const { photoName, ...recipe } of unsavedRecipes) {
    const imageUri = photoName ? await storePhoto(store, services.fileStorage, photoName) : null
    await saveWrittenRecipe(store, { ...recipe, imageUri })
  }
  if (libraryName === 'shopping' && store.shopping.checklist.isEmpty) await seedShoppingList(store)
  await store.close()
}
