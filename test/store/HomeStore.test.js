import { openTestLibrary } from '../support/openTestLibrary'
import { saveTestRecipe } from '../support/openTestStore'

const getSection = (store, key) => store.home.sections.find(section => section.key === key)
const getTitles = section => section.recipes.map(({ summary }) => summary.title)
const getFeaturedId = store => getSection(store, 'featured').ingredient.id

function listFeaturedIds(store, days) {
  return days.map(day => {
    store.setDate(new Date(2027, 0, day))
    return getFeaturedId(store)
  })
}

test('ranks equal scores by the number of ingredients in season', async () => {
  const store = await openTestLibrary([
    { title: 'Two of two', ingredients: ['1 leek', '1 pear'] },
    { title: 'One of one', ingredients: ['1 leek'] },
    { title: 'Two of three', ingredients: ['1 leek', '1 pear', '1 tomato'] },
    { title: 'One of three', ingredients: ['1 leek', '1 peach', '1 tomato'] },
  ])

  expect(getTitles(getSection(store, 'inSeason'))).toEqual(['Two of two', 'One of one', 'Two of three'])
})

test('puts in-season recipes before all-year ones in a category row', async () => {
  const store = await openTestLibrary([
    { title: 'Leek tart', ingredients: ['1 leek'] },
    { title: 'Omelette', ingredients: ['3 eggs'] },
  ])

  expect(getTitles(getSection(store, store.categories.getDefault().id))).toEqual(['Leek tart', 'Omelette'])
})

test('limits a row to ten recipes', async () => {
  const store = await openTestLibrary(Array(11).fill({ ingredients: ['1 leek'] }))

  expect(store.home.sections.map(section => section.recipes.length)).toEqual([10, 10, 10, 10])
})

test('rotates the featured ingredient daily through the produce in use', async () => {
  const store = await openTestLibrary([{ ingredients: ['1 leek', '1 pear', '1 tomato', '1 kg mussels'] }])

  expect(listFeaturedIds(store, [16, 17]).sort()).toEqual(['leek', 'pear'])
})

test("keeps the day's featured ingredient when a recipe is saved", async () => {
  const store = await openTestLibrary([{ ingredients: ['1 leek'] }])

  await saveTestRecipe(store, { ingredients: ['1 pear', '1 apple', '1 orange', '1 cabbage'] })

  expect(getFeaturedId(store)).toBe('leek')
})

test('features an ingredient in use that is not produce when there is no other', async () => {
  const store = await openTestLibrary([{ ingredients: ['1 kg mussels'] }])

  expect(getFeaturedId(store)).toBe('mussel')
})

test('features familiar produce when no ingredient in use is in season', async () => {
  const store = await openTestLibrary([{ ingredients: ['1 tomato'] }])

  expect(store.home.seasonalProduce.map(({ id }) => id)).toContain(getFeaturedId(store))
})

test('has at least four kinds of familiar produce in every month', async () => {
  const store = await openTestLibrary([])

  for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
    store.setDate(new Date(2027, monthIndex, 1))
    expect(store.home.seasonalProduce.length).toBeGreaterThanOrEqual(4)
  }
})
