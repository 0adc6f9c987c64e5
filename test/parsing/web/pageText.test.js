import fc from 'fast-check'
import { getIngredientLines, getStepTexts, parsePage, parseRecipeNode, renderList, renderScript } from './pages'

const INGREDIENT_LINES = ['2 leeks', '50 g butter', '1 l stock', '2 tbsp cream', 'salt']
const STEP_TEXTS = ['Soften the leeks in the butter.', 'Add the stock and simmer.', 'Blend with the cream.']
const INGREDIENTS = `<h2>Ingredients</h2>${renderList(INGREDIENT_LINES)}`
const STEPS = `<h2>Method</h2>${renderList(STEP_TEXTS, 'ol')}`
const PROSE = '<p>We have made this every winter since we moved to the coast, and nobody has tired of it yet.</p>'
const GROUPED_INGREDIENTS = `<div class="card-ingredients"><h3>Ingredients</h3>
  ${renderList(['2 leeks'])}<h4>Broth base</h4>${renderList(['1 l stock'])}</div>`

const getSectionTitles = draft => draft.ingredients.map(row => row.sectionTitle)

describe('a page without markup', () => {
  test('gives a page-text draft with the facts and metadata of the page', () => {
    const draft =
      parsePage(`<title>Leek soup recipe | Coast Kitchen</title><meta property="og:image" content="/leek.jpg">
      <h1>Leek soup</h1>${PROSE}<dl><dt>Prep</dt><dd>10 min</dd><dt>Cook</dt><dd>25 min</dd></dl><p>Serves 4</p>
      ${INGREDIENTS}${STEPS}<h2>Nutrition</h2><p>210 kcal, fat 12 g</p>`)

    expect(draft).toMatchObject({
      extractionMethod: 'page-text',
      title: 'Leek soup',
      servings: 4,
      prepMin: 10,
      cookMin: 25,
      imageUrl: 'https://recipes.example/leek.jpg',
      nutrition: { kcal: 210, fatG: 12 },
    })
  })

  test.each([
    ['headings and lists', INGREDIENTS + STEPS],
    ['steps before ingredients', STEPS + INGREDIENTS],
    ['longer headings', `${INGREDIENTS}<h2>How to make leek soup</h2>${renderList(STEP_TEXTS)}`],
    [
      'bold headers and line breaks',
      `<p><b>You will need</b><br>${INGREDIENT_LINES.join('<br>')}<p><b>Directions:</b><br>${STEP_TEXTS.join('<br>')}`,
    ],
    [
      'class names',
      `<div class="ingredient-list">${renderList(INGREDIENT_LINES)}</div><div id="steps">${renderList(STEP_TEXTS)}</div>`,
    ],
    ['lists without headers', PROSE + renderList(INGREDIENT_LINES) + `<div>${renderList(STEP_TEXTS, 'ol')}</div>`],
    ['step labels', INGREDIENTS + STEP_TEXTS.map((text, index) => `<h3>Step ${index + 1}</h3><p>${text}</p>`).join('')],
    [
      'controls before the list',
      `<h2>Ingredients</h2><p>4 servings</p><p>1x 2x</p>${renderList(INGREDIENT_LINES)}${STEPS}`,
    ],
    [
      'notes and comments after the steps',
      `${INGREDIENTS}${STEPS}<div id="comments">${renderList(['Lovely!'])}</div><h2>Notes</h2>${renderList(['It freezes.'])}`,
    ],
  ])('is read from %s', (description, html) => {
    const draft = parsePage(html)

    expect([getIngredientLines(draft), getStepTexts(draft)]).toEqual([INGREDIENT_LINES, STEP_TEXTS])
  })

  test.each([
    ['list items', '<ul><li><p>2</p><p>leeks</p><li><p>50 g</p><p>butter</p></ul>'],
    ['blocks with the amount last', '<div><div><p>leeks</p><p>2</p></div><div><p>butter</p><p>50 g</p></div></div>'],
    ['table cells', '<table><tr><td>2<td>leeks<tr><td>50 g<td>butter</table>'],
  ])('joins amounts and names in %s', (description, list) => {
    expect(getIngredientLines(parsePage(`<h2>Ingredients</h2>${list}${STEPS}`))).toEqual(['2 leeks', '50 g butter'])
  })

  test('keeps ingredient groups', () => {
    expect(getSectionTitles(parsePage(GROUPED_INGREDIENTS + STEPS))).toEqual([null, 'Broth base'])
  })

  test('joins lists under repeated headers', () => {
    const draft = parsePage(
      `${INGREDIENTS}<h2>Ingredients for the topping</h2>${renderList(['1 slice bread'])}${STEPS}`,
    )

    expect(getIngredientLines(draft)).toEqual([...INGREDIENT_LINES, '1 slice bread'])
  })

  test('reads servings beside an icon', () => {
    expect(parsePage(`<p><i class="icon-servings"></i> 6</p>${INGREDIENTS}${STEPS}`).servings).toBe(6)
  })

  test('gives the same draft inside any wrapper elements', () => {
    const tagNames = fc.array(fc.constantFrom('div', 'section', 'article', 'main', 'span', 'form'), { maxLength: 30 })
    fc.assert(
      fc.property(tagNames, names => {
        expect(parsePage(names.map(name => `<${name}>\r\n`).join('') + INGREDIENTS + STEPS)).toEqual(
          parsePage(INGREDIENTS + STEPS),
        )
      }),
    )
  })
})

describe('partial markup', () => {
  test('takes missing steps from the page', () => {
    const draft = parseRecipeNode({ recipeInstructions: undefined }, INGREDIENTS + STEPS)

    expect(draft.extractionMethod).toBe('json-ld')
    expect(getStepTexts(draft)).toEqual(STEP_TEXTS)
  })

  test.each([
    ['missing ingredients', undefined],
    ['a list in one string', INGREDIENT_LINES.join(', ')],
    ['names without amounts', ['leeks', 'butter', 'stock', 'cream', 'salt']],
  ])('replaces %s with the list of the page', (description, recipeIngredient) => {
    expect(getIngredientLines(parseRecipeNode({ recipeIngredient }, INGREDIENTS + STEPS))).toEqual(INGREDIENT_LINES)
  })

  test('takes missing servings from the page and keeps the stated time', () => {
    const draft = parseRecipeNode({ recipeYield: undefined }, `<p>Serves 6 · Prep 5 min</p>${INGREDIENTS}${STEPS}`)

    expect(draft).toMatchObject({ servings: 6, prepMin: null, cookMin: 30 })
  })

  test('takes ingredient groups from the page', () => {
    expect(getSectionTitles(parseRecipeNode({}, GROUPED_INGREDIENTS))).toEqual([null, 'Broth base'])
  })

  test('takes no groups from a list of another length', () => {
    const draft = parseRecipeNode({ recipeIngredient: ['2 leeks', '1 onion', '1 l stock'] }, GROUPED_INGREDIENTS)

    expect(getSectionTitles(draft)).toEqual([null, null, null])
  })
})

describe('a page without a recipe', () => {
  const links = ['5-ingredient soup', '10 minute pasta', '3 bean chilli', '2 egg omelette'].map(
    text => `<a href="/">${text}</a>`,
  )
  const teasers = ['Soup', 'Stew'].map(name => ({ '@type': 'Recipe', name, url: `/${name}` }))

  test.each([
    ['an empty page', ''],
    [
      'a news article',
      `<h1>Leek prices rise</h1>${PROSE}${renderList(['12 farms closed', '30 stores ran out', '4 ports shut', '2 weeks of frost'])}${PROSE}`,
    ],
    ['a food shop', `<h2>Ingredients</h2><p>Water, leeks (30%), cream (5%), salt</p><h2>Directions</h2>${PROSE}`],
    [
      'a cosmetics shop',
      `<h2>Ingredients</h2>${renderList(['Aqua', 'Glycerin', 'PEG-40', 'Vitamin B5'])}<h2>Directions</h2>${PROSE}`,
    ],
    [
      'a shop with package sizes',
      `${renderList(['250 g bag', '500 g bag', '1 kg bag', '5 kg sack'])}<a href="/">Basket</a>`,
    ],
    [
      'a category index',
      `${renderScript({ '@type': 'ItemList', itemListElement: teasers })}<h2>Ingredients</h2>${renderList(links)}${PROSE}`,
    ],
  ])('returns null for %s', (description, html) => {
    expect(parsePage(html)).toBeNull()
  })

  test('returns null for any markup without a quantity', () => {
    const fragment = fc.constantFrom(
      INGREDIENTS.slice(0, 20),
      STEPS,
      PROSE,
      ...'<li> <ul> </ul> <b> <p> </p> < > & salt <script> <!-- --> <h1>'.split(' '),
    )
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 40 }), html => {
        expect(parsePage(html)).toBeNull()
      }),
    )
  })
})
