import fc from 'fast-check'
import {
  getIngredientLines,
  getStepTexts,
  PAGE_URL,
  parsePage,
  parseRecipeNode,
  RECIPE_NODE,
  renderScript,
} from './pages'

const RECIPE_JSON = JSON.stringify(RECIPE_NODE)
const createStep = text => ({ '@type': 'HowToStep', text })
const createSection = (name, ...texts) => ({ '@type': 'HowToSection', name, itemListElement: texts.map(createStep) })

test('returns the complete draft', () => {
  const draft = parseRecipeNode({
    description: 'A <em>quick</em> soup.',
    recipeCategory: ['Soups', 'Appetizers'],
    prepTime: 'PT5M',
    cookTime: 'PT20M',
    image: '/leek.jpg',
    nutrition: { calories: '210 calories', proteinContent: '4,5 g', carbohydrateContent: 18, fatContent: '0g' },
  })

  expect(draft).toEqual({
    extractionMethod: 'json-ld',
    title: 'Leek soup',
    description: 'A quick soup.',
    categoryName: 'Starter',
    servings: 4,
    prepMin: 5,
    cookMin: 20,
    restMin: 5,
    imageUrl: 'https://recipes.example/leek.jpg',
    hasAdditionalRecipe: false,
    nutrition: { kcal: 210, proteinG: 4.5, carbsG: 18, fatG: 0 },
    ingredients: [
      expect.objectContaining({ sourceText: '2 leeks', quantity: 2 }),
      expect.objectContaining({ unit: 'l' }),
    ],
    steps: [{ text: 'Soften the leeks.' }, { text: 'Add the stock.' }],
  })
})

describe('finding the recipe', () => {
  test.each([
    ['a @graph without @context', renderScript({ '@graph': [RECIPE_NODE] })],
    ['a @graph with members that are not objects', renderScript({ '@graph': [false, null, 'text', RECIPE_NODE] })],
    ['a nested node', renderScript({ '@type': 'WebPage', mainEntity: RECIPE_NODE })],
    ['a node with several types', renderScript({ ...RECIPE_NODE, '@type': ['Article', 'https://schema.org/Recipe'] })],
    ['a script after a broken one', renderScript('Recipe: {{{') + renderScript(RECIPE_NODE)],
    ['a script with an entity-encoded type', `<script type="application&#x2F;ld&#x2B;json">${RECIPE_JSON}</script>`],
    ['an uppercase script element', `<SCRIPT TYPE=application/ld+json>${RECIPE_JSON}</SCRIPT>`],
    ['an attribute', `<meta name="application/ld+json" content="${RECIPE_JSON.replaceAll('"', '&quot;')}">`],
    ['a CDATA wrapper', renderScript(`// <![CDATA[\n${RECIPE_JSON};\n// ]]>`)],
    ['an array with trailing commas', renderScript(`[{"@type":"WebSite",},${RECIPE_JSON},]`)],
  ])('reads %s', (description, html) => {
    expect(parsePage(html)).toEqual(parseRecipeNode({}))
  })

  test('prefers a complete recipe to a teaser', () => {
    const draft = parsePage(renderScript([{ '@type': 'Recipe', name: 'Teaser' }, RECIPE_NODE]))

    expect(draft).toMatchObject({ title: 'Leek soup', hasAdditionalRecipe: false })
  })

  test('prefers the recipe that names the page, and reports the other', () => {
    const draft = parsePage(
      renderScript([
        { ...RECIPE_NODE, name: 'Croutons' },
        { ...RECIPE_NODE, url: `${PAGE_URL}/` },
      ]),
    )

    expect(draft).toMatchObject({ title: 'Leek soup', hasAdditionalRecipe: true })
  })

  test('resolves @id references', () => {
    const recipeNode = { ...RECIPE_NODE, image: { '@id': '#photo' }, recipeInstructions: [{ '@id': '#step' }] }
    const nodes = [recipeNode, { '@id': '#photo', url: '/leek.jpg' }, { '@id': '#step', text: 'Simmer.' }]

    expect(parsePage(renderScript({ '@graph': nodes }))).toMatchObject({
      imageUrl: 'https://recipes.example/leek.jpg',
      steps: [{ text: 'Simmer.' }],
    })
  })
})

describe('steps', () => {
  test.each([
    ['sections without names', [createSection(undefined, 'Rinse.'), createSection(undefined, 'Simmer.')]],
    ['a section without items', [{ '@type': 'HowToSection' }, createSection(undefined, 'Rinse.', 'Simmer.')]],
    ['one named section', [createSection('Soup', 'Rinse.', 'Simmer.')]],
    ['steps with only a name', [{ name: 'Rinse.' }, { name: 'Simmer.' }]],
    ['a numbered string', '1. Rinse.2. Simmer.'],
    ['an HTML list', '<ol><li>Rinse.</li><li>Simmer.</li></ol>'],
    ['escaped HTML', '&lt;p&gt;Rinse.&lt;/p&gt;&lt;p&gt;Simmer.&lt;/p&gt;'],
    ['lines with step labels', 'Step 1\nRinse.\r\nStep 2\nSimmer.'],
  ])('reads %s', (description, recipeInstructions) => {
    expect(getStepTexts(parseRecipeNode({ recipeInstructions }))).toEqual(['Rinse.', 'Simmer.'])
  })

  test('splits a string at a raw line feed, which is invalid JSON', () => {
    const json = JSON.stringify({ ...RECIPE_NODE, recipeInstructions: 'Rinse.\nSimmer.' }).replace('\\n', '\n')

    expect(getStepTexts(parsePage(renderScript(json)))).toEqual(['Rinse.', 'Simmer.'])
  })

  test('joins a sentence that is wrapped over two lines', () => {
    expect(getStepTexts(parseRecipeNode({ recipeInstructions: 'Rinse the\nleeks.' }))).toEqual(['Rinse the leeks.'])
  })

  test('puts the name of each section before its first step', () => {
    const recipeInstructions = [createSection('Soup', 'Rinse.', 'Simmer.'), createSection('Croutons:', 'Toast.')]

    expect(getStepTexts(parseRecipeNode({ recipeInstructions }))).toEqual([
      'Soup: Rinse.',
      'Simmer.',
      'Croutons: Toast.',
    ])
  })

  test('stops at a reference cycle', () => {
    const recipeInstructions = { '@id': '#list', itemListElement: ['Rinse.', { '@id': '#list' }] }

    expect(getStepTexts(parseRecipeNode({ recipeInstructions }))).toEqual(['Rinse.'])
  })
})

describe('text', () => {
  test('decodes entities, also when they are encoded twice', () => {
    const draft = parseRecipeNode({ name: 'Nan&#039;s leek &amp;amp; pea soup', recipeIngredient: ['&frac12; leek'] })

    expect([draft.title, ...getIngredientLines(draft)]).toEqual(["Nan's leek & pea soup", '½ leek'])
  })

  test('drops tags and the content of style elements', () => {
    expect(parseRecipeNode({ name: '<style>b{}</style><b onclick="x()">Soup</b>' }).title).toBe('Soup')
  })

  test('keeps a less-than sign', () => {
    expect(parseRecipeNode({ description: 'Takes <30 min & serves >4' }).description).toBe('Takes <30 min & serves >4')
  })

  test('splits a lone ingredient string into rows', () => {
    expect(getIngredientLines(parseRecipeNode({ recipeIngredient: '2 leeks<br>salt' }))).toEqual(['2 leeks', 'salt'])
  })

  test('keeps an ingredient with a line break as one row', () => {
    expect(getIngredientLines(parseRecipeNode({ recipeIngredient: ['2\n leeks', 'salt'] }))).toEqual([
      '2 leeks',
      'salt',
    ])
  })
})

describe('facts', () => {
  test.each([
    ['8-10', 8],
    [['5', '5 bowls'], 5],
    [['1 loaf', '12 servings'], 12],
    [{ '@type': 'QuantitativeValue', minValue: 2, maxValue: 3 }, 2],
    ['0', null],
  ])('reads the yield %j as %j', (recipeYield, servings) => {
    expect(parseRecipeNode({ recipeYield }).servings).toBe(servings)
  })

  test.each([
    [{ totalTime: 'PT2700S' }, { cookMin: 45, restMin: null }],
    [{ totalTime: 'P2D' }, { cookMin: null, restMin: 2880 }],
    [{ totalTime: { minValue: 'PT20M', maxValue: 'PT25M' } }, { cookMin: 25 }],
    [
      { prepTime: 'PT0M', totalTime: '1 hr 10' },
      { prepMin: null, cookMin: 70 },
    ],
    [
      { prepTime: 'PT30M', cookTime: 'PT30M', totalTime: 'PT30M' },
      { prepMin: null, cookMin: 30 },
    ],
  ])('reads the times %j', (properties, times) => {
    expect(parseRecipeNode(properties)).toMatchObject(times)
  })

  test.each([
    [['//images.example/a', '/b.jpg'], 'https://images.example/a'],
    [{ '@type': 'ImageObject', url: 'leek.jpg' }, 'https://recipes.example/soups/leek.jpg'],
    ['https://images.example/a?w=9&amp;h=9', 'https://images.example/a?w=9&h=9'],
    ['https://images.example/a?w=9&copy=1&times=2', 'https://images.example/a?w=9&copy=1&times=2'],
    ['not a url', null],
    ['file:///leek.jpg', null],
  ])('reads the image %j as %j', (image, imageUrl) => {
    expect(parseRecipeNode({ image }).imageUrl).toBe(imageUrl)
  })

  test.each([
    ['Main Course', 'Main'],
    ['Side Dish, Dinner', 'Side'],
    ['Frühstück', 'Breakfast'],
    ['Cocktails', 'Drink'],
    ['Pancakes', null],
  ])('suggests for the category %j: %j', (recipeCategory, categoryName) => {
    expect(parseRecipeNode({ recipeCategory }).categoryName).toBe(categoryName)
  })
})

test('reads the remaining properties when one holds any JSON value', () => {
  const propertyName = fc.constantFrom(
    ...'name description image url nutrition recipeYield recipeCategory totalTime recipeIngredient'.split(' '),
  )
  fc.assert(
    fc.property(propertyName, fc.jsonValue(), (name, value) => {
      expect(parseRecipeNode({ [name]: value }).steps).toHaveLength(2)
    }),
  )
})

test('reads the ingredients when the instructions hold any JSON value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), recipeInstructions => {
      expect(parseRecipeNode({ recipeInstructions }).ingredients).toHaveLength(2)
    }),
  )
})

test('reads a recipe below deeply nested JSON', () => {
  const depth = 2000

  expect(parsePage(renderScript('{"a":'.repeat(depth) + RECIPE_JSON + '}'.repeat(depth))).title).toBe('Leek soup')
})
