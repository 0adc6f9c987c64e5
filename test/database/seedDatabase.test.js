import { Database } from '../../app/database/Database'
import { upsertIngredients } from '../../app/database/ingredientRepository'
import { seedIngredients } from '../../app/database/seedDatabase'
import { createTestServices } from '../support/createTestServices'
import { openTestStore } from '../support/openTestStore'

const createEntry = (name, fields) => ({
  id: name,
  name,
  displayName: name,
  shoppingCategory: 'vegetables',
  seasonMonths: [1],
  aliases: [],
  ...fields,
})

/** Stores `ingredients`, then seeds `catalogue` over them and returns the result. */
async function updateCatalogue(ingredients, catalogue) {
  const database = await Database.open((await createTestServices()).openDatabase)
  await database.run(connection => upsertIngredients(connection, ingredients))
  return database.run(connection => seedIngredients(connection, catalogue))
}

test('seeds the default categories and no recipe on first launch', async () => {
  const { categories, recipes } = await openTestStore()

  expect(categories.all.map(({ name }) => name)).toEqual(['Starter', 'Main', 'Dessert', 'Side', 'Breakfast', 'Drink'])
  expect(recipes.summaries).toEqual([])
})

test('opens an existing library without any successful write', async () => {
  const services = await createTestServices()
  await (await openTestStore(services)).close()
  services.database.failWhen(sql => /INSERT|UPDATE|DELETE/.test(sql))

  const store = await openTestStore(services)

  expect(store.ingredients.getById('leek').displayName).toBe('Leek')
})

test('applies a catalogue update to an unedited ingredient', async () => {
  const ingredients = await updateCatalogue([createEntry('leek')], [createEntry('leek', { seasonMonths: [2] })])

  expect(ingredients).toMatchObject([{ seasonMonths: [2] }])
})

test("keeps the user's edit through a catalogue update", async () => {
  const editedLeek = createEntry('leek', { isUserEdited: true })

  const ingredients = await updateCatalogue([editedLeek], [createEntry('leek', { seasonMonths: [2] })])

  expect(ingredients).toMatchObject([{ seasonMonths: [1] }])
})

test("attaches new varieties to the user's ingredient of the same name", async () => {
  const userYuzu = createEntry('yuzu', { id: 'user-yuzu', isUserCreated: true })
  const catalogue = [createEntry('yuzu'), createEntry('green yuzu', { parentId: 'yuzu' })]

  const ingredients = await updateCatalogue([userYuzu], catalogue)

  expect(ingredients).toMatchObject([{ id: 'user-yuzu' }, { id: 'green yuzu', parentId: 'user-yuzu' }])
})

test('opens the library with the previous catalogue when a full disk refuses the update', async () => {
  const { database, services } = await openTestStore()
  await database.run(connection => connection.execute("UPDATE ingredient SET displayName = 'Old' WHERE id = 'leek'"))
  services.database.failWhen(sql => sql.includes('INSERT'))

  const { ingredients } = await openTestStore(services)

  expect(ingredients.getById('leek').displayName).toBe('Old')
})
