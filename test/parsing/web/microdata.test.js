import { getIngredientLines, getStepTexts, parsePage, parseRecipeNode } from './pages'

const INGREDIENTS = '<p itemprop="recipeIngredient">2 leeks</p><p itemprop="recipeIngredient">1 l stock</p>'
const renderRecipe = content => `<div itemscope itemtype="https://schema.org/Recipe">${content}${INGREDIENTS}</div>`
const parseRecipe = content => parsePage(renderRecipe(content))

test('reads values from text and attributes', () => {
  const draft = parseRecipe(`<h1 itemprop="name">Leek <b>soup</b></h1><img itemprop="image" src="/leek.jpg">
    <meta itemprop="recipeYield" content="4"><time itemprop="cookTime" datetime="PT25M">a while</time>`)

  expect(draft).toMatchObject({
    extractionMethod: 'microdata',
    title: 'Leek soup',
    imageUrl: 'https://recipes.example/leek.jpg',
    servings: 4,
    cookMin: 25,
  })
})

test('keeps the properties of a nested scope out of the recipe', () => {
  const draft = parseRecipe(`<p itemprop="author" itemscope><span itemprop="name">Ada</span></p>
    <h1 itemprop="name">Leek soup</h1>`)

  expect(draft.title).toBe('Leek soup')
})

test('reads nutrition from its nested scope', () => {
  const draft = parseRecipe('<p itemprop="nutrition" itemscope><span itemprop="calories">210 kcal</span></p>')

  expect(draft.nutrition.kcal).toBe(210)
})

test.each([
  ['one container', '<ol itemprop="recipeInstructions"><li>Rinse\n well.<li>Simmer.</ol>'],
  [
    'nested scopes',
    `<p itemprop="recipeInstructions" itemscope><span itemprop="text">Rinse well.</span></p>
     <p itemprop="recipeInstructions" itemscope>Simmer.</p>`,
  ],
])('reads steps from %s', (description, content) => {
  expect(getStepTexts(parseRecipe(content))).toEqual(['Rinse well.', 'Simmer.'])
})

test('joins the blocks of one ingredient', () => {
  const draft = parseRecipe('<div itemprop="recipeIngredient"><div>50 g</div><div>butter</div></div>')

  expect(getIngredientLines(draft)[0]).toBe('50 g butter')
})

test('accepts property names that objects inherit', () => {
  expect(parseRecipe('<i itemprop="constructor __proto__">x</i>').ingredients).toHaveLength(2)
})

test('is not used when JSON-LD is complete', () => {
  expect(parseRecipeNode({}, renderRecipe('<h1 itemprop="name">Other</h1>')).title).toBe('Leek soup')
})

test('completes JSON-LD that has no steps', () => {
  const draft = parseRecipeNode(
    { recipeInstructions: [] },
    renderRecipe('<p itemprop="recipeInstructions">Simmer.</p>'),
  )

  expect(draft).toMatchObject({ extractionMethod: 'json-ld', steps: [{ text: 'Simmer.' }] })
})

test('reads a recipe below 20,000 nested elements', () => {
  expect(parsePage('<div>'.repeat(20_000) + renderRecipe('')).ingredients).toHaveLength(2)
})
