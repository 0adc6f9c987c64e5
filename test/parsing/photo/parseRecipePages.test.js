import fastCheck from 'fast-check'
import { parseRecipePages } from '../../../app/parsing/photo/parseRecipePages'
import { createPage, createSidebarPage, rotatePage, typesetColumn, typesetTitle } from './typesetPage'

const INGREDIENTS = ['2 leeks', '400 g potatoes', '1 tbsp olive oil']
const STEPS = ['Soften the leeks in the oil over a low heat.', 'Add the potatoes and simmer until tender.']

const parsePage = (...columns) => parseRecipePages([createPage(...columns)])
const getIngredientTexts = draft => draft.ingredients.map(row => row.sourceText)
const getStepTexts = draft => draft.steps.map(step => step.text)
const typesetRecipe = () => [...typesetTitle('Leek Soup'), ...typesetColumn([...INGREDIENTS, '', ...STEPS], { y: 3 })]

describe('a page with a sidebar', () => {
  const page = createSidebarPage()
  const draft = parseRecipePages([page])

  test('reads the title, servings and time', () => {
    expect(draft).toMatchObject({ title: 'Leek and Potato Soup', servings: 4, cookMin: 35, hasAdditionalRecipe: false })
  })

  test('joins a wrapped ingredient', () => {
    expect(getIngredientTexts(draft)).toEqual([
      '2 leeks, trimmed and thinly sliced',
      '400 g potatoes',
      '1 tbsp olive oil',
      '1 l stock',
      'Salt',
    ])
  })

  test('joins wrapped steps and hyphenated words', () => {
    expect(getStepTexts(draft)).toEqual([
      'Soften the leeks in the oil over a low heat for 10 minutes.',
      'Add the potatoes and the stock, and simmer until tender.',
      'Blend, season and serve.',
    ])
  })

  test('gives the same draft for any order of lines', () => {
    const indexes = page.lines.map((_, index) => index)
    fastCheck.assert(
      fastCheck.property(fastCheck.shuffledSubarray(indexes, { minLength: indexes.length }), order => {
        const shuffledPage = {
          lines: order.map(index => page.lines[index]),
          frames: order.map(index => page.frames[index]),
        }
        expect(parseRecipePages([shuffledPage])).toEqual(draft)
      }),
    )
  })

  test.each([90, 180, 270])('gives the same draft for frames rotated by %d degrees', degrees => {
    expect(parseRecipePages([rotatePage(page, degrees)])).toEqual(draft)
  })

  test('gives the same draft for a skew of up to 6 degrees', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.integer({ min: -60, max: 60 }), tenthsOfDegree => {
        expect(parseRecipePages([rotatePage(page, tenthsOfDegree / 10)])).toEqual(draft)
      }),
    )
  })

  test('gives the same draft without frames when the lines are in reading order', () => {
    expect(parseRecipePages([{ lines: page.lines }])).toEqual(draft)
  })
})

describe('layouts', () => {
  test('tells ingredients from steps without headers', () => {
    const draft = parsePage(typesetRecipe())

    expect([getIngredientTexts(draft), getStepTexts(draft)]).toEqual([INGREDIENTS, STEPS])
  })

  test('reads two columns of ingredients above the steps, column by column', () => {
    const draft = parsePage(
      typesetColumn(INGREDIENTS),
      typesetColumn(['1 onion', 'Salt'], { x: 24 }),
      typesetColumn(STEPS, { y: 4 }),
    )

    expect(getIngredientTexts(draft)).toEqual([...INGREDIENTS, '1 onion', 'Salt'])
  })

  test('keeps the introduction of a method that precedes its ingredients out of the steps', () => {
    const draft = parsePage(
      typesetTitle('Leek Soup'),
      typesetColumn(['A soup for the coldest days of the year.', '', ...STEPS], { y: 3 }),
      typesetColumn(INGREDIENTS, { x: 50, y: 3 }),
    )

    expect([draft.description, getStepTexts(draft)]).toEqual(['A soup for the coldest days of the year.', STEPS])
  })

  test('orders a grid of steps by number', () => {
    const draft = parsePage(
      typesetColumn(['1. Slice the leeks.', '', '3. Add the stock.']),
      typesetColumn(['2. Fry the leeks.', '', '4. Blend the soup.'], { x: 26 }),
    )

    expect(getStepTexts(draft)).toEqual(['Slice the leeks.', 'Fry the leeks.', 'Add the stock.', 'Blend the soup.'])
  })

  test('joins step numbers that were recognized apart from their text', () => {
    const draft = parsePage(
      typesetColumn(INGREDIENTS),
      typesetColumn(['1', '2'], { y: 4 }),
      typesetColumn(STEPS, { x: 3, y: 4 }),
    )

    expect(getStepTexts(draft)).toEqual(STEPS)
  })

  test('joins a title of two lines', () => {
    const draft = parsePage(
      typesetColumn(['Leek and', 'Potato Soup'], { scale: 2 }),
      typesetColumn([...INGREDIENTS, '', ...STEPS], { y: 5 }),
    )

    expect(draft.title).toBe('Leek and Potato Soup')
  })

  test('continues a step on the next page', () => {
    const pages = [
      createPage(
        typesetColumn([...INGREDIENTS, '', '1. Soften the leeks in the oil and', '', '', 'continued overleaf']),
      ),
      createPage(typesetColumn(['add the potatoes.', '2. Blend the soup.'])),
    ]

    expect(getStepTexts(parseRecipePages(pages))).toEqual([
      'Soften the leeks in the oil and add the potatoes.',
      'Blend the soup.',
    ])
  })
})

describe('tables', () => {
  const NAMES = ['leeks', 'potatoes', 'olive oil']
  const AMOUNTS = ['2', '400 g', '1 tbsp']

  test.each([
    ['left', 0, 12],
    ['right', 30, 0],
  ])('reads a quantity column on the %s', (_, amountX, nameX) => {
    const draft = parsePage(typesetColumn(AMOUNTS, { x: amountX }), typesetColumn(NAMES, { x: nameX }))

    expect(getIngredientTexts(draft)).toEqual(INGREDIENTS)
  })

  test('takes the first of several quantity columns, with its servings and the unit after the name', () => {
    const draft = parsePage(
      typesetColumn(['leeks', 'potatoes (g)', 'stock (ml)'], { y: 1 }),
      typesetColumn(['2p', '1', '200', '500'], { x: 20 }),
      typesetColumn(['4p', '2', '400', '1000'], { x: 28 }),
    )

    expect([draft.servings, getIngredientTexts(draft)]).toEqual([2, ['1 leeks', '200 g potatoes', '500 ml stock']])
  })

  test('warns about a row whose cell was not recognized', () => {
    const draft = parsePage(typesetColumn(NAMES), typesetColumn(['', '400 g', '1 tbsp'], { x: 30 }))

    expect(draft.ingredients.map(row => row.warningCode)).toEqual(['amount-missing', null, null])
  })

  test('joins a column of units to the column of numbers', () => {
    const draft = parsePage(
      typesetColumn(['400', '2', '50']),
      typesetColumn(['g', 'tbsp', 'ml'], { x: 8 }),
      typesetColumn(['potatoes', 'olive oil', 'cream'], { x: 18 }),
    )

    expect(getIngredientTexts(draft)).toEqual(['400 g potatoes', '2 tbsp olive oil', '50 ml cream'])
  })

  test('takes the nutrients per serving and not per 100 g', () => {
    const { nutrition } = parsePage(
      typesetRecipe(),
      typesetColumn(['Calories', 'Protein'], { y: 12 }),
      typesetColumn(['Per 100 g', '153', '7 g'], { x: 14, y: 11 }),
      typesetColumn(['Per serving', '538', '27 g'], { x: 30, y: 11 }),
    )

    expect(nutrition).toMatchObject({ kcal: 538, proteinG: 27 })
  })

  test('does not take the percentages of a nutrition label for amounts', () => {
    const draft = parsePage(
      typesetRecipe(),
      typesetColumn(['Total Fat 23g', 'Sodium 480mg', 'Protein 27g'], { y: 12 }),
      typesetColumn(['29%', '21%', '54%'], { x: 24, y: 12 }),
    )

    expect(draft).toMatchObject({ ingredients: { length: 3 }, nutrition: { fatG: 23, proteinG: 27 } })
  })

  test('pairs nutrients with the values beside them', () => {
    const draft = parsePage(
      typesetRecipe(),
      typesetColumn(['Calories', 'Fat', 'Salt', 'Protein'], { y: 12 }),
      typesetColumn(['310', '9 g', '1 g', '12 g'], { x: 30, y: 12 }),
    )

    expect(draft.nutrition).toEqual({ kcal: 310, fatG: 9, carbsG: null, proteinG: 12 })
  })

  test('pairs labels with the values below them', () => {
    const cells = [
      ['Prep time', '10 min'],
      ['Cook time', '25 min'],
      ['Servings', '6'],
    ]
    const draft = parsePage(
      typesetRecipe(),
      ...cells.map((texts, index) => typesetColumn(texts, { x: index * 16, y: 12 })),
    )

    expect(draft).toMatchObject({ prepMin: 10, cookMin: 25, servings: 6 })
  })

  test('pairs a row of labels with a row of values when each is one line', () => {
    const draft = parsePage(typesetRecipe(), typesetColumn(['Fat Carbs Protein', '9g 40g 12g'], { y: 12 }))

    expect(draft.nutrition).toMatchObject({ fatG: 9, carbsG: 40, proteinG: 12 })
  })
})

describe('text that is not the recipe', () => {
  test.each([
    ['a running foot', ['84 The Winter Kitchen'], { y: 11 }],
    ['a page number', ['84'], { y: 11 }],
    ['an address', ['https://example.com/recipes/leek-soup'], { y: 10 }],
    ['a tip below the method', ['Tip: Freeze the soup in small portions.'], { y: 10 }],
    ['a tip box', ["Cook's tip", 'Add 100 ml cream', 'for a richer soup.'], { x: 52, y: 5 }],
    ['an advert', ['Win a weekend away!', 'Our prize draw is', 'open to all readers.'], { x: 52, y: 5 }],
  ])('leaves out %s', (_, texts, position) => {
    expect(parsePage(typesetRecipe(), typesetColumn(texts, position))).toEqual(parsePage(typesetRecipe()))
  })

  test('leaves out the end of the previous recipe', () => {
    const draft = parsePage(
      typesetColumn(['Pour the custard into the case and bake it.', 'Cool the tart on a rack.'], { y: -4 }),
      typesetRecipe(),
    )

    expect(draft).toEqual(parsePage(typesetRecipe()))
  })

  test('reports a neighbouring recipe without importing it', () => {
    const draft = parsePage(
      typesetRecipe(),
      typesetTitle('Lime Soda', { x: 52 }),
      typesetColumn(['2 limes', '500 ml soda water', '', 'Squeeze the limes into the water.'], { x: 52, y: 3 }),
    )

    expect(draft).toEqual({ ...parsePage(typesetRecipe()), hasAdditionalRecipe: true })
  })

  test.each([
    ['a blank page', []],
    [
      'prose',
      [
        'She poured a cup of tea and looked out at',
        'the harbour, where nothing had moved since',
        'the morning. It was 2 hours until dark.',
      ],
    ],
    ['a receipt', ['2 LEMONS 0.80', '6 EGGS 2.10', '500 G FLOUR 0.95', 'BUTTER 2.40', 'TOTAL 6.25']],
  ])('returns null for %s', (_, texts) => {
    expect(parsePage(typesetColumn(texts))).toBeNull()
  })
})

test('returns a draft or null for any lines and frames', () => {
  const coordinate = fastCheck.integer({ min: 0, max: 600 })
  const frame = fastCheck.record({ left: coordinate, top: coordinate, width: coordinate, height: fastCheck.nat(60) })
  const text = fastCheck.oneof(
    fastCheck.string(),
    fastCheck.constantFrom(...createSidebarPage().lines, '2', '200 g', 'Fat', 'Step 1', '1.', '2p'),
  )
  const line = fastCheck.record({ text, frame: fastCheck.option(frame, { freq: 20, nil: undefined }) })
  fastCheck.assert(
    fastCheck.property(fastCheck.array(line, { maxLength: 40, size: 'max' }), lines => {
      const draft = parsePage(lines)
      expect(draft === null || draft.ingredients.length + draft.steps.length > 0).toBe(true)
    }),
    { numRuns: 200 },
  )
})
