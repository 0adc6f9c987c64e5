import { toBase64 } from '@exodus/bytes/base64.js'
import fc from 'fast-check'

import { recipeSchema } from '../../app/backup/backupFormat'
import { validateRecipeContent } from '../../app/domain/recipeSchema'
import { openTestStore } from '../support/openTestStore'
import { createMelaArchive, createMelaFile, createPaprikaFile } from './support/archives'
import { createImageBytes, importContents, readLibrary } from './support/library'

const encodeImage = marker => toBase64(createImageBytes(marker))
const getImageMarker = bytes => bytes?.at(-1)
const createLines = (count, createLine) => Array.from({ length: count }, (_, index) => createLine(index + 1)).join('\n')

/** Imports `bytes` into a fresh installation and returns the one recipe, with its category name and notice codes. */
async function importRecipe(bytes) {
  const store = await openTestStore()
  const { summary } = await importContents(store, bytes)
  const [recipe] = (await readLibrary(store)).recipes
  return {
    ...recipe,
    categoryName: store.categories.getById(recipe.categoryId).name,
    stepTexts: recipe.steps.map(step => step.text),
    noticeCodes: summary.notices.map(notice => notice.code),
  }
}

const importPaprika = fields => importRecipe(createPaprikaFile(fields))
const importMela = fields => importRecipe(createMelaFile(fields))

test('maps the fields of a Paprika recipe', async () => {
  const recipe = await importPaprika({
    name: 'Plum cake\n',
    description: 'For September.',
    ingredients: '1 ½ cups flour\r\n\r\nTopping:\r\n6 plums, halved',
    directions: '1. Mix.\n\nTo finish:\n2. Bake.',
    ...{ servings: 'Serves 8', prep_time: '20 mins', cook_time: '1 hr', total_time: '2 hrs' },
    ...{ notes: 'Freezes well.', nutritional_info: 'Calories: 320\nFat: 12g', on_favorites: true },
    ...{ source: 'The parish cookbook', source_url: 'https://example.com/cake', rating: 4, difficulty: 'Easy' },
  })

  expect(recipe).toMatchObject({
    ...{ title: 'Plum cake', description: 'For September.', source: 'archive', sourceUrl: 'https://example.com/cake' },
    ...{ servings: 8, prepMin: 20, cookMin: 60, restMin: 40, isFavorite: true, createdAt: '2019-09-14T10:30:00.000Z' },
    nutrition: { kcal: 320, fatG: 12 },
    ingredients: [
      { quantity: 1.5, unit: 'cup', name: 'flour', sectionTitle: null, confirmed: true },
      { quantity: 6, name: 'plums', note: 'halved', sectionTitle: 'Topping', ingredientId: 'plum' },
    ],
    stepTexts: ['Mix.', 'To finish: Bake.'],
    userNotes: 'Freezes well.\n\nSource: The parish cookbook\nRating: 4 of 5\nDifficulty: Easy',
    noticeCodes: [],
  })
})

test('maps the fields and the Markdown of a Mela recipe', async () => {
  const recipe = await importMela({
    text: 'From [a blog](https://example.com/blog).',
    ingredients: '# Day 1\n400 g **peas**\n# Day 2\n1 l [stock](https://example.com/stock)',
    instructions: '# Soup\nSimmer *gently*.\nBlend.',
    ...{ yield: '4', prepTime: '1hour', totalTime: '2h 20min', link: 'A magazine', favorite: true },
  })

  expect(recipe).toMatchObject({
    description: 'From a blog (https://example.com/blog).',
    ...{ prepMin: 60, restMin: 80, isFavorite: true, sourceUrl: null, createdAt: '2020-01-06T10:40:00.000Z' },
    ingredients: [
      { name: 'peas', sectionTitle: 'Day 1' },
      { name: 'stock', quantity: 1, unit: 'l', sectionTitle: 'Day 2' },
    ],
    stepTexts: ['Soup: Simmer gently.', 'Blend.'],
    userNotes: 'From: A magazine',
  })
})

test('treats null and a missing key as absent', async () => {
  const recipe = await importPaprika({ name: undefined, servings: null, categories: null, created: null, photos: null })

  expect(recipe).toMatchObject({ title: 'Untitled recipe', servings: 4, categoryName: 'Main', userNotes: null })
})

test.each([
  [['Quick', 'Desserts', 'Autumn'], 'Dessert', 'Categories: Quick, Autumn'],
  [['Baking', 'Quick'], 'Baking', 'Categories: Quick'],
  [['breakfast'], 'Breakfast', null],
])(
  'files the categories %j under %s and keeps the others in the notes',
  async (categories, categoryName, userNotes) => {
    expect(await importPaprika({ categories })).toMatchObject({ categoryName, userNotes })
  },
)

describe('text that fits no field', () => {
  test('keeps all of a long title in the notes', async () => {
    const name = 'Plum cake '.repeat(20).trim()

    const recipe = await importPaprika({ name })

    expect(recipe.title).toBe(`${name.slice(0, 119)}…`)
    expect(recipe).toMatchObject({ userNotes: `Full title: ${name}`, noticeCodes: ['adjusted'] })
  })

  test.each([
    [{ servings: '200' }, { servings: 99, userNotes: 'Yield: 200', noticeCodes: ['adjusted'] }],
    [{ servings: '12 muffins' }, { servings: 12, userNotes: 'Yield: 12 muffins', noticeCodes: [] }],
    [{ prep_time: '2000 min' }, { prepMin: 1440, restMin: 560, userNotes: 'Prep time: 2000 min' }],
    [{ total_time: '60 days' }, { restMin: 43_200, userNotes: 'Total time: 60 days' }],
    [{ cook_time: 'until golden' }, { cookMin: null, userNotes: 'Cook time: until golden' }],
    [
      { nutritional_info: '300 kcal, 4 g fibre' },
      { nutrition: { kcal: 300 }, userNotes: 'Nutrition: 300 kcal, 4 g fibre' },
    ],
    [{ ingredients: '2 plums\nIcing sugar:' }, { userNotes: 'More ingredients: Icing sugar' }],
  ])('keeps %j', async (fields, expectedRecipe) => {
    expect(await importPaprika(fields)).toMatchObject(expectedRecipe)
  })

  test('moves ingredients beyond the limit to the notes', async () => {
    const recipe = await importPaprika({ ingredients: createLines(302, number => `${number} g flour`) })

    expect(recipe.ingredients).toHaveLength(300)
    expect(recipe.userNotes).toBe('More ingredients:\n301 g flour\n302 g flour')
  })

  test('joins steps beyond the limit to the last one', async () => {
    const recipe = await importPaprika({ directions: createLines(201, number => `Stir ${number} times.`) })

    expect(recipe.stepTexts.slice(199)).toEqual(['Stir 200 times.\nStir 201 times.'])
  })

  test('keeps a recipe that is only a link', async () => {
    const recipe = await importPaprika({ ingredients: '', directions: '', source_url: 'https://example.com/cake' })

    expect(recipe.stepTexts).toEqual(['See https://example.com/cake'])
  })
})

describe('photos', () => {
  test("prefers Paprika's full photos to its thumbnail", async () => {
    const recipe = await importPaprika({
      photo_data: encodeImage(1),
      photos: [{ filename: 'a', data: encodeImage(2) }],
    })

    expect([recipe.imageUri, ...recipe.sourceImageUris].map(getImageMarker)).toEqual([2])
  })

  test('keeps further photos as source pages, and reports those beyond the limit', async () => {
    const recipe = await importMela({ images: [1, 2, 3, 4, 5, 6, 7, 8].map(encodeImage) })

    expect([recipe.imageUri, ...recipe.sourceImageUris].map(getImageMarker)).toEqual([1, 2, 3, 4, 5, 6, 7])
    expect(recipe.noticeCodes).toEqual(['tooManyPhotos'])
  })

  test('reports an unreadable photo and takes the next', async () => {
    const recipe = await importMela({ images: ['not base64!', 'AAAA', encodeImage(3)] })

    expect(getImageMarker(recipe.imageUri)).toBe(3)
    expect(recipe.noticeCodes).toEqual(['unreadablePhoto'])
  })

  test('reads base64 that is wrapped over several lines', async () => {
    const recipe = await importMela({ images: [encodeImage(3).replace(/../g, '$&\r\n')] })

    expect(getImageMarker(recipe.imageUri)).toBe(3)
  })
})

test('stores any Mela recipe in a form that the editor and a later backup accept', async () => {
  const words = fc.constantFrom(
    ...['2', '0', '1/0', '½', '-3', '1e999', '9'.repeat(400), '2-3', '1.5', 'cups', 'g', 'hours', 'days', 'min', 'sec'],
    ...['kcal', 'fat', 'serves', 'leeks', 'of', '(', ')', ',', ':', '#', '**', '🍅', '\n', '\n', 'x'.repeat(130)],
  )
  const texts = fc.array(words, { maxLength: 8 }).map(list => list.join(' '))
  const keys = [
    'title',
    'text',
    'yield',
    'prepTime',
    'cookTime',
    'totalTime',
    'ingredients',
    'instructions',
    'nutrition',
  ]
  const model = { ...Object.fromEntries(keys.map(key => [key, texts])), categories: fc.array(texts, { maxLength: 2 }) }
  const recipes = fc.sample(fc.record({ ...model, id: fc.uuid(), date: fc.double(), notes: fc.constant('Note') }), 500)
  const store = await openTestStore()

  const { summary } = await importContents(store, createMelaArchive(recipes))

  const storedRecipes = (await readLibrary(store)).recipes
  expect(summary.addedCount).toBe(500)
  expect(storedRecipes.flatMap(validateRecipeContent)).toEqual([])
  expect(storedRecipes.flatMap(recipe => recipeSchema.safeParse(recipe).error?.issues ?? [])).toEqual([])
})
