import { selectShoppingItems } from '../../../app/database/shoppingRepository'
import { StorageError } from '../../../app/database/StorageError'
import { parseTypedItems, suggestTypedItems } from '../../../app/store/shopping/itemFields'
import { openTestStore, saveTestRecipe } from '../../support/openTestStore'
import { addRecipeLines, addTypedLines, findRow, getRowTexts, toggleRow } from '../../support/shopping'

let store
beforeEach(async () => (store = await openTestStore()))
afterEach(() => store.close())

describe('from recipes', () => {
  test.each([
    ['counts', ['3 carrots', '2 carrots'], ['5 carrots']],
    ['two singulars', ['1 leek', '1 leek'], ['2 leeks']],
    ['two halves', ['½ lemon', '½ lemon'], ['1 lemon']],
    ['a range by its upper end', ['2-3 pears', '1 pear'], ['4 pears']],
    ['incompatible units', ['2 potatoes', '1 leek', '600 g potatoes'], ['600 g potatoes', '2 potatoes', '1 leek']],
    ['spoons and millilitres', ['100 ml milk', '2 tbsp milk'], ['100 ml milk', '2 tbsp milk']],
    ['packages of one size', ['1 can (400 g) tomatoes', '1 400g tin tomatoes'], ['2 cans (400 g) tomatoes']],
    [
      'packages of two sizes',
      ['1 can (400 g) tomatoes', '1 can (800 g) tomatoes'],
      ['1 can (400 g) tomatoes', '1 can (800 g) tomatoes'],
    ],
    ['a row without an amount', ['butter', '50 g butter'], ['50 g butter']],
    ['a bare count of garlic', ['2 cloves garlic', '1 Knoblauchzehe'], ['3 cloves garlic']],
    ['varieties', ['1 onion', '1 leek', '1 red onion'], ['1 onion', '1 red onion', '1 leek']],
  ])('lists %s', async (_, lines, expectedTexts) => {
    for (const line of lines) await addRecipeLines(store, [line])

    expect(getRowTexts(store)).toEqual(expectedTexts)
  })

  test.each([
    [['1 eggplant', '2 aubergines'], ['3 aubergines']],
    [
      ['2 eggplants', '300 g aubergine'],
      ['300 g aubergine', '2 aubergines'],
    ],
    [['1 Zwiebel', '1 Zwiebel'], ['2 Zwiebeln']],
    [['2 Zwiebeln', '1 onion'], ['3 onions']],
    [['1 cup broccoli stems', '3 cups broccoli florets'], ['4 cups broccoli']],
    [['1 cup fresh cilantro', '1 cup cilantro leaves'], ['2 cups cilantro']],
    [
      ['1 tbsp tomato paste', '1 can (14½ oz) tomato puree'],
      ['1 tbsp tomato paste', '1 can (14½ oz) tomato puree'],
    ],
    [
      ['10 fresh basil leaves', '¼ cup fresh basil'],
      ['¼ cup fresh basil', '10 leaves fresh basil'],
    ],
    [
      ['2 tinned chopped tomatoes', '1 can crushed tomatoes'],
      ['2 tinned tomatoes', '1 can tinned tomatoes'],
    ],
    [['1 can chopped tomatoes', '1 can crushed tomatoes'], ['2 cans tomatoes']],
    [['1 uovo', '2 uova'], ['3 uova']],
    [['2 ripe pears', '1 firm pear'], ['3 pears']],
    [['100 g icing sugar', '50 g powdered sugar'], ['150 g icing sugar']],
    [['70 g farine de blé T55', '30 g flour'], ['100 g flour']],
    [['1 tsp thyme, dried'], ['1 tsp dried thyme']],
    [['2 tbsp Olive Oil'], ['2 tbsp olive oil']],
    [['1 tsp Dijon Mustard'], ['1 tsp Dijon mustard']],
    [['1 l boiling water'], ['1 l water']],
    [['2 červené cibule'], ['2 červené cibule']],
  ])('names %j as %j', async (lines, expectedTexts) => {
    await addRecipeLines(store, lines)

    expect(getRowTexts(store)).toEqual(expectedTexts)
  })

  test('makes a name agree with the scaled count', async () => {
    await addRecipeLines(store, ['2 leeks'], { chosenServings: 2 })

    expect(getRowTexts(store)).toEqual(['1 leek'])
  })

  test('joins a row without an amount to the mass before the volume and the count', async () => {
    await addRecipeLines(store, ['2 carrots', '1 cup carrots', '100 g carrots'])
    const recipeId = await addRecipeLines(store, ['carrots'])

    expect(findRow(store, '100 g carrots').sourceRecipeIds).toContain(recipeId)
  })

  test('sums two additions that overlap in time', async () => {
    await Promise.all([addTypedLines(store, ['2 limes']), addTypedLines(store, ['1 lime'])])

    expect(getRowTexts(store)).toEqual(['3 limes'])
  })

  test('changes nothing when any one statement of an addition fails', async () => {
    const { database } = store.services
    // The merge then deletes, updates and inserts.
    await addTypedLines(store, ['100 g butter'])
    await toggleRow(store, '100 g butter')
    await addTypedLines(store, ['50 g butter'])
    await store.shopping.checklist.toggle(findRow(store, '100 g butter'))
    const recipe = await store.recipes.loadRecipe(
      await saveTestRecipe(store, { ingredients: ['1 g butter', '2 leeks'] }),
    )
    const addRecipe = () => store.shopping.addRecipeRows(recipe, recipe.ingredients, recipe.servings)
    const expectedItems = await store.database.run(selectShoppingItems)
    const expectedTexts = getRowTexts(store)

    for (const statement of ['BEGIN', 'DELETE', 'INSERT', 'COMMIT']) {
      database.failWhen(sql => sql.trim().startsWith(statement))
      await expect(addRecipe()).rejects.toThrow(StorageError)
      expect(await store.database.run(selectShoppingItems)).toEqual(expectedItems)
      expect(getRowTexts(store)).toEqual(expectedTexts)
    }

    database.failWhen(null)
    database.statements.length = 0
    await addRecipe()
    expect(database.statements).toHaveLength(4)
    expect(getRowTexts(store)).toEqual(['2 leeks', '151 g butter'])
  })
})

describe('typed items', () => {
  test.each([
    ['2 lemons', '2 lemons', 'fruit'],
    ['  2   LEMON ', '2 lemons', 'fruit'],
    ['lemons x2', '2 lemons', 'fruit'],
    ['1,5l milk', '1½ l milk', 'dairy'],
    ['6 large eggs', '6 large eggs', 'dairy'],
    ['milk (lactose free)', 'milk (lactose free)', 'dairy'],
    ['2 cans (400 g) tomatoes', '2 cans (400 g) tomatoes', 'dry goods'],
    ['bin bags', 'bin bags', 'other'],
    ['can opener', 'can opener', 'other'],
    ['AA batteries', 'AA batteries', 'other'],
    ["Sam's 100% (.*", "Sam's 100% (.*", 'other'],
    ['🧻', '🧻', 'other'],
  ])('lists %j as %j under %s', async (line, expectedText, shoppingCategory) => {
    await addTypedLines(store, [line])

    expect(findRow(store, expectedText)).toMatchObject({ shoppingCategory })
  })

  test('splits a list at its commas', async () => {
    await addTypedLines(store, ['milk, 2 lemons, foil'])

    expect(getRowTexts(store)).toEqual(['2 lemons', 'milk', 'foil'])
  })

  test('merges an unknown name regardless of case and number', async () => {
    await addTypedLines(store, ['1 sponge', '2 Sponges'])

    expect(getRowTexts(store)).toEqual(['3 Sponges'])
  })

  test.each([
    ['500 g', 'Say what to buy, like “2 lemons”'],
    [' , ', 'Say what to buy, like “2 lemons”'],
    ['a'.repeat(121), 'Keep it to 120 characters'],
  ])('refuses %j', (line, error) => {
    expect(parseTypedItems(line, store.ingredients.matchIngredient)).toEqual({ error })
  })

  test('suggests names that agree with the typed amount', () => {
    const suggestions = suggestTypedItems('3 lem', store.ingredients.suggestIngredients, 1)

    expect(suggestions).toMatchObject([{ label: 'lemons', text: '3 lemons' }])
  })
})

describe('the Units setting', () => {
  beforeEach(async () => {
    await addRecipeLines(store, ['200 g flour', '1 cup flour'])
    await store.settings.update({ unitSystem: 'metric' })
  })

  test('shows amounts that it displays in one unit as one row', () => {
    expect(getRowTexts(store)).toEqual(['325 g flour'])
  })

  test.each([
    ['1½ oz vodka', '44 ml vodka'],
    ['1 oz lime juice', '30 ml lime juice'],
    ['2 oz instant coffee', '57 g instant coffee'],
    ['¼ cup fresh basil', '6 g fresh basil'],
  ])('shows %j as %j', async (line, expectedText) => {
    await addRecipeLines(store, [line])

    expect(getRowTexts(store)).toContain(expectedText)
  })

  test('keeps that row whole when it is checked', async () => {
    await toggleRow(store, '325 g flour')

    expect(store.shopping.checklist.rows).toMatchObject([{ checked: true, amount: { quantity: 325 } }])
  })

  test('leaves the stored amounts as written', async () => {
    await store.settings.update({ unitSystem: 'asWritten' })

    expect(getRowTexts(store)).toEqual(['200 g flour', '1 cup flour'])
  })
})

describe('a typed unknown name', () => {
  test('merges with the ingredient that a later recipe creates', async () => {
    await addTypedLines(store, ['2 quandongs'])

    await addRecipeLines(store, ['3 ripe quandongs'])

    expect(getRowTexts(store)).toEqual(['5 quandongs'])
  })

  test('keeps its category after the list is cleared and the app restarts', async () => {
    await addTypedLines(store, ['quandongs'])
    await store.shopping.setCategory(findRow(store, 'quandongs'), 'fruit')
    await store.shopping.removeRows(store.shopping.checklist.rows)

    store = await openTestStore(store.services)

    expect(store.ingredients.matchIngredient('quandongs')).toMatchObject({ shoppingCategory: 'fruit' })
  })
})

test('includes the second part of an amount such as 1 lb 2 oz', async () => {
  await addRecipeLines(store, ['1 lb 2 oz flour'])

  expect(getRowTexts(store)).toEqual(['1⅛ lb flour'])
})
