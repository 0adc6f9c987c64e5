import { parseRecipePages } from '../../../app/parsing/photo/parseRecipePages'
import { createPage, typesetColumn, typesetTitle } from './typesetPage'

const INGREDIENTS = ['2 leeks', '400 g potatoes']

const parseColumn = (...texts) => parseRecipePages([createPage(typesetTitle('Gratin'), typesetColumn(texts, { y: 3 }))])
const getStepTexts = draft => draft.steps.map(step => step.text)

test('does not start a step at a number that ends a wrapped sentence', () => {
  const draft = parseColumn(...INGREDIENTS, '', '1. Heat the oven to 200C, gas', '6. Slice the leeks.', '2. Bake them.')

  expect(getStepTexts(draft)).toEqual(['Heat the oven to 200C, gas 6. Slice the leeks.', 'Bake them.'])
})

test('removes a step number before a verb that is also a food or a unit', () => {
  const draft = parseColumn(...INGREDIENTS, '', '1 Butter a wide baking dish well.', '2 Drop in the leeks.')

  expect(getStepTexts(draft)).toEqual(['Butter a wide baking dish well.', 'Drop in the leeks.'])
})

test('puts the title of a numbered step before its text', () => {
  const draft = parseColumn(...INGREDIENTS, '', '1. Get started', 'Slice the leeks and the potatoes thinly.')

  expect(getStepTexts(draft)).toEqual(['Get started: Slice the leeks and the potatoes thinly.'])
})

test.each([
  ['SERVES 4 PREP 20 mins COOK 15', 'mins EASY'],
  ['SERVES 4 PREP 20 mins COOK', '15 mins EASY'],
])('reads the time that wraps after %j', (...factLines) => {
  expect(parseColumn(...factLines, '', ...INGREDIENTS)).toMatchObject({ prepMin: 20, cookMin: 15 })
})

test('reads a paragraph of nutrition', () => {
  const nutritionLines = ['Per serving 23g fat (9g', 'saturated); 538 cal; 44g', 'carbohydrate; 27g protein']

  const { nutrition } = parseColumn(...INGREDIENTS, '', ...nutritionLines)

  expect(nutrition).toEqual({ kcal: 538, proteinG: 27, carbsG: 44, fatG: 23 })
})

test('leaves out what follows a heading below the last numbered step', () => {
  const steps = ['1. Slice the leeks and the potatoes.', '2. Bake them in a wide dish until soft.']

  const draft = parseColumn(...INGREDIENTS, '', ...steps, '', 'ANOTHER DAY', 'Reheat it in the oven.')

  expect(draft.steps).toHaveLength(2)
})

test.each(['1 /', '1-', 'Step 1/2'])('removes the step number %j', marker => {
  const draft = parseColumn(...INGREDIENTS, '', `${marker} Slice the leeks thinly.`)

  expect(getStepTexts(draft)).toEqual(['Slice the leeks thinly.'])
})
