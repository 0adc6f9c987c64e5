import { openTestStore } from '../support/openTestStore'

const HOUR_MS = 3_600_000

let store

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 })
  store = await openTestStore()
  store.cooking.open('soup', 4)
  store.cooking.update('soup', { stepIndex: 2 })
})

afterEach(() => store.close())

test.each([
  [11, 2],
  [12, 0],
])('after %d hours opens at step index %d', (hourCount, expectedStepIndex) => {
  jest.advanceTimersByTime(hourCount * HOUR_MS)

  store.cooking.open('soup', 4)

  expect(store.cooking.getProgress('soup').stepIndex).toBe(expectedStepIndex)
})

test('resumes with the newly chosen servings', () => {
  store.cooking.open('soup', 6)

  expect(store.cooking.getProgress('soup')).toMatchObject({ servings: 6, stepIndex: 2 })
})

test('keeps the progress of each recipe apart', () => {
  store.cooking.open('tart', 4)

  expect(['soup', 'tart'].map(recipeId => store.cooking.getProgress(recipeId).stepIndex)).toEqual([2, 0])
})

test('unticks a row on the second toggle', () => {
  for (const rowId of ['leek', 'butter', 'leek']) store.cooking.toggleRow('soup', rowId)

  expect(store.cooking.getProgress('soup').checkedRowIds).toEqual(['butter'])
})

test('forgets the least recent recipe beyond twenty', () => {
  for (let index = 0; index < 20; index += 1) store.cooking.open(`recipe-${index}`, 4)

  expect(store.cooking.getProgress('soup')).toBeUndefined()
})
