import fastCheck from 'fast-check'
import { parseRecipeText } from '../../../app/parsing/text/parseRecipeText'

const INGREDIENTS = ['2 leeks, sliced', '400 g potatoes', 'Salt']
const STEPS = ['Soften the leeks in a pan.', 'Add the potatoes and simmer for 20 minutes.']
const LINES = ['Leek soup', 'Serves 4 · 35 min', 'Ingredients', ...INGREDIENTS, 'Method', ...STEPS]

const parseLines = (...lines) => parseRecipeText(lines.join('\n'))
const getIngredientTexts = draft => draft.ingredients.map(row => row.sourceText)
const getStepTexts = draft => draft.steps.map(step => step.text)

describe('the same recipe as people paste it', () => {
  const expectedDraft = parseLines(...LINES)

  test('is read in full', () => {
    expect(expectedDraft).toMatchObject({
      title: 'Leek soup',
      servings: 4,
      cookMin: 35,
      ingredients: INGREDIENTS.map(sourceText => ({ sourceText })),
      steps: STEPS.map(text => ({ text })),
    })
  })

  test('gives the same draft without headers', () => {
    expect(parseLines('Leek soup', 'Serves 4 · 35 min', ...INGREDIENTS, ...STEPS)).toEqual(expectedDraft)
  })

  test('gives the same draft as Markdown', () => {
    const draft = parseLines(
      '# Leek soup',
      '![Soup](soup.jpg)',
      '**Serves** 4 · _35 min_',
      '## Ingredients',
      '- 2 [leeks](https://example.com/leeks), sliced',
      '- [ ] 400 g potatoes',
      '* Salt',
      '---',
      '## Method',
      ...STEPS.map(step => `1. ${step}`),
    )

    expect(draft).toEqual(expectedDraft)
  })

  test('gives the same draft for any line ending, padding, bullet and byte order mark', () => {
    const lineBreak = fastCheck.constantFrom('\n', '\r\n', '\r', '\n\n', ' \r\n\r\n', '\n  ', '\u00a0\n')
    const bullet = fastCheck.constantFrom('', '- ', '• ', '*\t', '▢ ', '🔸 ')
    fastCheck.assert(
      fastCheck.property(
        lineBreak,
        bullet,
        fastCheck.constantFrom('', '\ufeff', '\n\n'),
        (separator, marker, prefix) => {
          const lines = LINES.map(line => ([...INGREDIENTS, ...STEPS].includes(line) ? marker + line : line))
          expect(parseRecipeText(prefix + lines.join(separator))).toEqual(expectedDraft)
        },
      ),
    )
  })

  test.each(['toLowerCase', 'toUpperCase'])('gives the same rows after %s', method => {
    const draft = parseRecipeText(LINES.join('\n')[method]())

    expect([...getIngredientTexts(draft), ...getStepTexts(draft)]).toEqual(
      [...INGREDIENTS, ...STEPS].map(text => text[method]()),
    )
  })
})

describe('facts', () => {
  test('reads servings and a time on one line', () => {
    expect(parseLines('Leek soup', '3 servings 50 min', ...INGREDIENTS)).toMatchObject({ servings: 3, cookMin: 50 })
  })

  test('reads labels whose values are on the next line', () => {
    const draft = parseLines(
      'Leek soup',
      'Prep Time:',
      '15 mins',
      'Cook Time:',
      '1 hr',
      'Servings:',
      '6',
      ...INGREDIENTS,
    )

    expect(draft).toMatchObject({ prepMin: 15, cookMin: 60, servings: 6 })
  })

  test('moves servings out of the title', () => {
    expect(parseLines('Leek soup (serves 2)', ...INGREDIENTS)).toMatchObject({ title: 'Leek soup', servings: 2 })
  })

  test('takes no time from a step', () => {
    expect(parseLines(...INGREDIENTS, 'Method', 'Stir well.', 'Bake 20 minutes.').cookMin).toBeNull()
  })

  test('reads nutrition', () => {
    const draft = parseLines(...LINES, 'Per serving: 310 kcal, 12 g protein, 40 g carbs, 9 g fat')

    expect(draft.nutrition).toEqual({ kcal: 310, proteinG: 12, carbsG: 40, fatG: 9 })
  })

  test('takes no nutrition from an ingredient', () => {
    expect(parseLines('Shake', '30 g protein powder', '1 banana').nutrition.proteinG).toBeNull()
  })
})

describe('ingredients', () => {
  test('neither repairs nor flags a typed amount', () => {
    expect(parseLines('Ingredients', '12 cup water').ingredients).toMatchObject([{ quantity: 12, warningCode: null }])
  })

  test('reads the sub-headings of components that each have their own method', () => {
    const draft = parseLines(
      'Lemon tart',
      '',
      'Pastry',
      '200 g flour',
      '100 g butter',
      'Rub the butter into the flour.',
      '',
      'Lemon curd',
      '3 lemons',
      '4 eggs',
      'Whisk over a low heat.',
    )

    expect(draft.ingredients.map(row => row.sectionTitle)).toEqual(['Pastry', 'Pastry', 'Lemon curd', 'Lemon curd'])
  })

  test('splits a list that shares the line of its header', () => {
    const draft = parseLines('Ingredients: 2 avocados, 1 onion, chopped, salt')

    expect(getIngredientTexts(draft)).toEqual(['2 avocados', '1 onion, chopped', 'salt'])
  })

  test('keeps lowercase rows without amounts apart', () => {
    const rows = ['1 lettuce', 'olive oil', 'lemon wedges', 'chopped parsley']

    expect(getIngredientTexts(parseLines('Ingredients', ...rows))).toEqual(rows)
  })
})

describe('steps', () => {
  test('does not start a step at a wrapped line that begins with a number', () => {
    const draft = parseLines('Method', '1. Roast the squash for', '35-40 min.', '2. Blend with', '250 ml stock.')

    expect(getStepTexts(draft)).toEqual(['Roast the squash for 35-40 min.', 'Blend with 250 ml stock.'])
  })

  test('puts a heading at the start of its step', () => {
    const draft = parseLines(...INGREDIENTS, 'Method', 'For the dressing:', 'Whisk the oil.')

    expect(getStepTexts(draft)).toEqual(['For the dressing: Whisk the oil.'])
  })

  test('keeps a step that starts with the label of a time', () => {
    const steps = [
      'Prep: Wash the leeks and soak them for 10 minutes.',
      'Bake: 20 minutes in a hot oven, until golden.',
    ]

    expect(getStepTexts(parseLines(...INGREDIENTS, 'Method', ...steps))).toEqual(steps)
  })

  test('keeps steps of one word', () => {
    expect(getStepTexts(parseLines(...INGREDIENTS, 'Method', 'Chop', 'Bake', 'Serve'))).toEqual([
      'Chop',
      'Bake',
      'Serve',
    ])
  })

  test('leaves out notes and hashtags', () => {
    expect(getStepTexts(parseLines(...LINES, '#soup #winter', 'Notes', 'Freeze in portions.'))).toEqual(STEPS)
  })

  test('recognizes German instructions without a header', () => {
    const draft = parseLines(
      'Suppe',
      '500 g Kartoffeln',
      '1 Zwiebel',
      '',
      'Kartoffeln schälen und würfeln.',
      'Alles 20 Minuten kochen.',
    )

    expect(getStepTexts(draft)).toEqual(['Kartoffeln schälen und würfeln.', 'Alles 20 Minuten kochen.'])
  })
})

test('reads the description', () => {
  expect(parseLines('Leek soup', '', 'We make this every winter.', '', ...INGREDIENTS).description).toBe(
    'We make this every winter.',
  )
})

test('reports a second recipe without importing it', () => {
  const draft = parseLines(
    'Mint tea',
    'Ingredients',
    '4 sprigs mint',
    'Method',
    'Steep.',
    'Lime soda',
    'Ingredients',
    '1 lime',
    'Method',
    'Squeeze.',
  )

  expect(draft).toMatchObject({
    title: 'Mint tea',
    hasAdditionalRecipe: true,
    ingredients: [{ name: 'mint' }],
    steps: [{ text: 'Steep.' }],
  })
})

test.each(['', ' \n ', 'Hi Sam, see you at 5 on Friday.\nBring 2 chairs.'])('returns null for %j', text => {
  expect(parseRecipeText(text)).toBeNull()
})

test('returns a draft with content or null for any text', () => {
  const line = fastCheck.oneof(
    fastCheck.string(),
    fastCheck.string({ unit: 'grapheme' }),
    fastCheck.constantFrom(...LINES, 'Step 1', 'For the sauce:'),
  )
  fastCheck.assert(
    fastCheck.property(fastCheck.array(line), lines => {
      const draft = parseLines(...lines)
      expect(draft === null || draft.ingredients.length + draft.steps.length > 0).toBe(true)
    }),
    { numRuns: 500 },
  )
})
