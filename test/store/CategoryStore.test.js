import { openTestStore, saveTestRecipe } from '../support/openTestStore'

let store
let categories

beforeEach(async () => {
  store = await openTestStore()
  categories = store.categories
})

const getId = name => categories.getDefault(name).id
const listStoredNames = async () => (await openTestStore(store.services)).categories.all.map(({ name }) => name)

test('appends a category with tidied spacing', async () => {
  await categories.add('  Quick   lunch ')

  expect((await listStoredNames()).at(-1)).toBe('Quick lunch')
})

test.each([
  ['  ', 'Give the category a name'],
  ['x'.repeat(41), 'Shorten the name to 40 characters or fewer'],
  [' DÉSSERT ', 'You already have a category called “Dessert”'],
])('refuses the name %j', (name, message) => {
  expect(categories.validateName(name)).toBe(message)
})

test('lets a category change the case of its own name', async () => {
  await categories.rename(getId('Side'), 'SIDE')

  expect(await listStoredNames()).toContain('SIDE')
})

test('adds one category for a double tap', async () => {
  await Promise.all([categories.add('Soup'), categories.add('Soup')])

  expect(await listStoredNames()).toHaveLength(7)
})

test('applies quick moves one after the other', async () => {
  await Promise.all([categories.move(getId('Dessert'), -1), categories.move(getId('Dessert'), -1)])

  expect((await listStoredNames()).slice(0, 3)).toEqual(['Dessert', 'Starter', 'Main'])
})

test('appends after a deletion', async () => {
  await categories.delete(getId('Starter'))
  await categories.delete(getId('Side'))
  await categories.add('Soup')

  expect(await listStoredNames()).toEqual(['Main', 'Dessert', 'Breakfast', 'Drink', 'Soup'])
})

test('keeps a category that a recipe uses', async () => {
  await saveTestRecipe(store, { categoryName: 'Side', steps: ['Stir.'] })

  await categories.delete(getId('Side'))

  expect(await listStoredNames()).toContain('Side')
})

test('keeps the last category', async () => {
  await Promise.all(categories.all.map(({ id }) => categories.delete(id)))

  expect(await listStoredNames()).toEqual(['Drink'])
})

test('keeps the list when a write fails', async () => {
  store.services.database.failWhen(() => true)

  await expect(categories.add('Soup')).rejects.toMatchObject({ name: 'StorageError' })

  expect(categories.all).toHaveLength(6)
})
