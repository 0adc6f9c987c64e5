import { screen } from '@testing-library/react-native'
import { zipSync } from 'fflate'

import { createMemoryFileStorage } from '../../dev/standIns/memoryFileStorage'
import { createPaprikaArchive, createPaprikaFile } from '../backup/support/archives'
import { createImageBytes, exportBytes, listTitles, loadRecipeByTitle } from '../backup/support/library'
import { openSampleStore } from '../backup/support/sampleLibrary'
import { importFile, pauseNextCall, startPausedImport } from '../support/backupScreens'
import { openTestStore, saveTestRecipe } from '../support/openTestStore'
import { matchPrefix } from '../support/renderApp'
import { renderSettings } from '../support/settingsScreens'

const createRecipes = titles => titles.map(title => ({ title, steps: ['Bake.'] }))

async function exportBackup(app) {
  await app.press(/Export a backup/)
  await app.press(/Create backup/)
  return app.services.sharing.sharedFiles.at(-1)?.bytes
}

async function saveRecipeWithPhoto(store, title) {
  const imageUri = await store.images.storeBytes(createImageBytes(title.length))
  await saveTestRecipe(store, { title, steps: ['Bake.'], imageUri })
  return imageUri
}

describe('export', () => {
  const prepare = store => saveRecipeWithPhoto(store, 'Flan')

  test('opens the share sheet and does not claim that the backup is saved', async () => {
    const app = await renderSettings({ prepare })

    await exportBackup(app)

    expect(app.services.sharing.sharedFiles).toHaveLength(1)
    expect(screen.getByText('Ready to share')).toBeOnTheScreen()
    expect(screen.queryByText(/saved|backed up/i)).toBeNull()
  })

  test('shares the same file again', async () => {
    const app = await renderSettings()
    const bytes = await exportBackup(app)

    await app.press(/Share again/)

    expect(app.services.sharing.sharedFiles[1].bytes).toBe(bytes)
  })

  test('holds three recipes and two images when one image file is missing, and reports it', async () => {
    const app = await renderSettings({
      async prepare(store) {
        await saveRecipeWithPhoto(store, 'Flan')
        await store.services.fileStorage.deleteFile(await saveRecipeWithPhoto(store, 'Rye bread'))
        await saveRecipeWithPhoto(store, 'Soup')
      },
    })

    const { recipes, images } = JSON.parse(Buffer.from(await exportBackup(app)))

    expect(recipes).toHaveLength(3)
    expect(Object.values(images).filter(Boolean)).toHaveLength(2)
    expect(screen.getByText('Rye bread')).toBeOnTheScreen()
    expect(screen.getByText(/missing from this phone/)).toBeOnTheScreen()
  })

  test('shares nothing after Cancel', async () => {
    const app = await renderSettings({ prepare })
    const resume = pauseNextCall(app.services, 'readFile')
    await exportBackup(app)

    await app.press('Cancel')
    await resume()

    expect(screen.getByText('Export cancelled')).toBeOnTheScreen()
    expect(app.services.sharing.sharedFiles).toEqual([])
  })

  test('says that storage is full', async () => {
    const app = await renderSettings()
    app.services.fileStorage.isFull = true

    await exportBackup(app)

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen()
    expect(app.services.toasts).toEqual([{ text: "Couldn't save — storage full?" }])
  })
})

describe('import', () => {
  test('shows an error for a backup truncated halfway and keeps the five recipes', async () => {
    const titles = ['A', 'B', 'C', 'D', 'E']
    const app = await renderSettings({ recipes: createRecipes(titles) })
    const bytes = await exportBackup(app)
    await app.press('Done')

    await importFile(app, bytes.slice(0, bytes.length / 2))

    expect(screen.getByText('This file is incomplete')).toBeOnTheScreen()
    expect(listTitles(await app.openStoredLibrary())).toEqual(titles)
  })

  test('displays a restored photo on an installation with another storage directory', async () => {
    const source = await openTestStore()
    await saveRecipeWithPhoto(source, 'Flan')
    const bytes = await exportBytes(source)
    const fileStorage = createMemoryFileStorage({ createUri: path => `file:///other/${path}` })
    const app = await renderSettings({ services: { fileStorage } })

    await importFile(app, bytes)
    await app.press('Done')
    await app.openRecipe('Flan')

    const [{ uri }] = screen.getAllByTestId('recipe-photo').at(-1).props.source
    expect(fileStorage.readUri(uri)).toEqual(createImageBytes(4))
  })

  test('restores a deleted recipe beside the one that still exists', async () => {
    let bytes
    const app = await renderSettings({
      recipes: createRecipes(['A', 'B']),
      async prepare(store) {
        bytes = await exportBytes(store)
        await store.recipes.delete((await loadRecipeByTitle(store, 'B')).id)
      },
    })

    await importFile(app, bytes)

    for (const count of ['Added: 1', 'Updated: 0', 'Unchanged: 1'])
      expect(screen.getByLabelText(count)).toBeOnTheScreen()
    expect(listTitles(await app.openStoredLibrary())).toEqual(['A', 'B'])
  })

  test("restores the user's own ingredient with its category and months", async () => {
    const source = await openTestStore()
    const recipeId = await saveTestRecipe(source, { title: 'Jam', ingredients: ['200 g sea buckthorn'] })
    const [ingredientId] = source.recipes.getSummary(recipeId).ingredientIds
    await source.ingredients.update(ingredientId, { shoppingCategory: 'fruit', seasonMonths: [9, 10] })
    const bytes = await exportBytes(source)
    const app = await renderSettings()

    await importFile(app, bytes)

    const store = await app.openStoredLibrary()
    const [row] = (await loadRecipeByTitle(store, 'Jam')).ingredients
    expect(row).toMatchObject({ quantity: 200, unit: 'g', name: 'sea buckthorn' })
    expect(store.ingredients.getById(row.ingredientId)).toMatchObject({
      name: 'sea buckthorn',
      shoppingCategory: 'fruit',
      seasonMonths: [9, 10],
    })
  })

  test('applies the restored settings at once', async () => {
    const bytes = await exportBytes(await openSampleStore())
    const app = await renderSettings()

    await importFile(app, bytes)
    await app.press('Done')

    expect(screen.getByText('Southern hemisphere')).toBeOnTheScreen()
  })

  test('keeps similar Paprika titles apart and reads "Topping:" as a section heading', async () => {
    const app = await renderSettings()
    const spicedCake = { name: 'Spiced plum cake', ingredients: '200 g flour\nTopping:\n6 plums' }

    await importFile(app, createPaprikaArchive([{ name: 'Plum cake' }, spicedCake]))

    const store = await app.openStoredLibrary()
    expect(listTitles(store)).toEqual(['Plum cake', 'Spiced plum cake'])
    expect((await loadRecipeByTitle(store, 'Spiced plum cake')).ingredients).toMatchObject([
      { name: 'flour', sectionTitle: null },
      { name: 'plums', sectionTitle: 'Topping' },
    ])
  })

  test('keeps the ingredients of an archived recipe without steps', async () => {
    const app = await renderSettings()

    await importFile(app, createPaprikaArchive([{ directions: '' }]))

    const recipe = await loadRecipeByTitle(await app.openStoredLibrary(), 'Plum cake')
    expect(recipe).toMatchObject({ ingredients: [{ name: 'plums' }, { name: 'flour' }], steps: [] })
  })

  test('lists an unreadable recipe and shows the readable one in Search', async () => {
    const app = await renderSettings()
    const archive = zipSync({ 'Rye bread.paprikarecipe': new Uint8Array(3), 'a.paprikarecipe': createPaprikaFile() })

    await importFile(app, archive)
    expect(screen.getByText('Rye bread')).toBeOnTheScreen()
    await app.press('Done')
    await app.openTab('Search')

    expect(screen.getByRole('button', { name: matchPrefix('Plum cake,') })).toBeOnTheScreen()
  })
})

test('keeps the phone awake until an import ends', async () => {
  const { app, resume } = await startPausedImport()
  expect(app.services.device.isKeptAwake).toBe(true)

  await resume()

  expect(app.services.device.isKeptAwake).toBe(false)
})
