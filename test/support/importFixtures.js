/** Returns the lines of a printed recipe. */
export const createRecipeLines = (title, ingredientLines = ['2 leeks', '200 g potatoes', '30 g butter']) => [
  title,
  'Serves 4 · 35 min',
  'Ingredients',
  ...ingredientLines,
  'Method',
  '1. Melt the butter in a large pan and soften the vegetables.',
  '2. Cover with water and simmer until tender.',
]

export const SOUP_PHOTO = { lines: createRecipeLines('Leek soup') }
export const STEW_PHOTO = { lines: createRecipeLines('Bean stew') }
export const BLANK_PHOTO = {}
export const NEXT_PAGE_PHOTO = { lines: ['3. Blend until smooth, then season and serve with plenty of warm bread.'] }
export const LETTER_PHOTO = {
  lines: ['We arrived late on the night train and found', 'the old town quiet and very beautiful.'],
}

export const OFFLINE_MESSAGE = 'No connection — web import needs the internet once; everything else works offline'

/** Returns a page whose JSON-LD holds a small recipe with the given extra `fields`. */
export function createRecipePage(fields) {
  const recipe = {
    '@type': 'Recipe',
    name: 'Barley soup',
    recipeIngredient: ['90 g barley'],
    recipeInstructions: ['Simmer until soft.'],
    ...fields,
  }
  return `<html><head><script type="application/ld+json">${JSON.stringify(recipe)}</script></head></html>`
}

/** Holds back every recognition until the returned function is called. */
export function pauseRecognition({ textRecognizer }) {
  const { recognize } = textRecognizer
  let openGate
  const gate = new Promise(resolve => (openGate = resolve))
  textRecognizer.recognize = uri => gate.then(() => recognize(uri))
  return function resumeRecognition() {
    textRecognizer.recognize = recognize
    openGate()
  }
}

/** Makes every INSERT, UPDATE and DELETE fail as on a full disk. */
export const failWrites = ({ database }) => database.failWhen(sql => /\b(INSERT|UPDATE|DELETE)\b/.test(sql))
