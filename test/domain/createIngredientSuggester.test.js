import { createIngredientSuggester } from '../../app/domain/createIngredientSuggester'

const suggestIngredients = createIngredientSuggester(
  [['Cherry tomato'], ['Tomato'], ['Bœuf'], ['Aubergine', 'eggplant'], ['Egg']].map(([displayName, ...aliases]) => ({
    id: displayName,
    displayName,
    aliases,
  })),
)

test.each([
  ['the start of a name before a later word', 'tom', ['Tomato', 'Cherry tomato']],
  ['names before aliases', 'EGG', ['Egg', 'eggplant']],
  ['a name with a ligature', 'boeuf', ['Bœuf']],
  ['nothing for a blank query', ' ', []],
])('suggests %s', (description, query, expectedLabels) => {
  expect(suggestIngredients(query, 5).map(({ label }) => label)).toEqual(expectedLabels)
})
