import { formatRecipeText } from '../../../app/domain/formatRecipeText'
import { parseRecipeText } from '../../../app/parsing/text/parseRecipeText'

const createRow = (sourceText, sectionTitle = null) => ({ sourceText, sectionTitle })

const RECIPE = {
  title: 'Leek tart',
  description: 'Good warm or cold, with a green salad.',
  prepMin: 20,
  cookMin: 75,
  restMin: 1500,
  ingredients: [createRow('200 g flour', 'Pastry'), createRow('3 leeks, sliced', 'Filling')],
  steps: [{ text: 'Line the tin with the pastry.' }, { text: 'Add the leeks and bake.' }],
}

const readSharedText = recipe =>
  parseRecipeText(formatRecipeText(recipe, { servings: 6, formatRow: row => ({ text: row.sourceText }) }))

test('reads a shared recipe back with its sections, times and servings', () => {
  expect(readSharedText(RECIPE)).toMatchObject({ ...RECIPE, servings: 6 })
})

test('leaves out the notes and the address', () => {
  const userNotes = 'Add 100 g bacon.\n\n1. Serves 8 if doubled.'

  expect(readSharedText({ ...RECIPE, userNotes, sourceUrl: 'https://example.com/a' })).toEqual(readSharedText(RECIPE))
})

test.each([
  ['a number in a sub-heading', { ingredients: [createRow('1 egg', 'Base'), createRow('2 leeks', 'For the 2 pies')] }],
  ['an ingredient that could be a sub-heading', { ingredients: [createRow('Pastry'), createRow('2 leeks')] }],
  [
    'an ingredient that reads as a sentence',
    { ingredients: [createRow('2 leeks'), createRow('Oil, for frying the leeks until they are soft in the pan')] },
  ],
  ['a step that reads as a tip', { steps: [{ text: 'Bake the tart.' }, { text: 'Tip: do not open the oven.' }] }],
  ['a title that starts with a number', { title: '3 bean chilli' }],
])('keeps %s', (_, fields) => {
  expect(readSharedText({ ...RECIPE, ...fields })).toMatchObject(fields)
})
