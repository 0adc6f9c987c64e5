import { gzipSync, strToU8, zipSync } from 'fflate'

const encodeJson = value => strToU8(JSON.stringify(value))

/** Returns the bytes of a `.paprikarecipe` file. `fields` override those of a plain recipe. */
export const createPaprikaFile = (fields = {}) =>
  gzipSync(
    encodeJson({
      uid: `UID-${fields.name ?? 'Plum cake'}`,
      name: 'Plum cake',
      description: '',
      ingredients: '500 g plums\n200 g flour',
      directions: 'Halve the plums.\n\nBake for 40 minutes.',
      notes: '',
      nutritional_info: '',
      servings: '8',
      prep_time: '',
      cook_time: '',
      total_time: '',
      categories: [],
      rating: 0,
      difficulty: '',
      source: '',
      source_url: '',
      created: '2019-09-14 10:30:00',
      photo_data: null,
      photos: [],
      ...fields,
    }),
  )

/** Returns the bytes of a `.melarecipe` file. */
export const createMelaFile = (fields = {}) =>
  encodeJson({
    id: `ID-${fields.title ?? 'Pea soup'}`,
    title: 'Pea soup',
    text: '',
    images: [],
    categories: [],
    yield: '4',
    ingredients: '400 g peas\n1 onion',
    instructions: 'Simmer.\nBlend.',
    favorite: false,
    wantToCook: false,
    date: 600_000_000,
    ...fields,
  })

const createArchive = (files, extension) =>
  zipSync(Object.fromEntries(files.map((bytes, index) => [`Recipe ${index + 1}.${extension}`, bytes])))

export const createPaprikaArchive = recipes => createArchive(recipes.map(createPaprikaFile), 'paprikarecipe')

export const createMelaArchive = recipes => createArchive(recipes.map(createMelaFile), 'melarecipe')
