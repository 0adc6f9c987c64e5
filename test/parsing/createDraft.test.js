import { createDraft } from '../../app/parsing/createDraft'

test('fills absent fields with null and empty values', () => {
  expect(createDraft({ title: 'Soup', nutrition: { kcal: 210 } })).toEqual({
    title: 'Soup',
    description: null,
    categoryName: null,
    servings: null,
    prepMin: null,
    cookMin: null,
    restMin: null,
    imageUrl: null,
    hasAdditionalRecipe: false,
    nutrition: { kcal: 210, proteinG: null, carbsG: null, fatG: null },
    ingredients: [],
    steps: [],
  })
})

test('folds a total time into the other times', () => {
  expect(createDraft({ prepMin: 5, cookMin: 20, totalMin: 60 })).toMatchObject({ prepMin: 5, cookMin: 20, restMin: 35 })
})
