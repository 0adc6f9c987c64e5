// Original pages in the markup styles of common site builders and recipe plugins.
import { renderList, renderScript } from './pages'

export const TITLE = 'Smoky bean hotpot'
export const INGREDIENTS = ['2 tbsp olive oil', '1 onion, chopped', '400 g butter beans', '2 tsp paprika', 'Salt']
export const STEPS = [
  'Warm the oil in a wide pan and soften the onion for ten minutes.',
  'Stir in the paprika and the beans, then add a glass of water.',
  'Simmer until thick, season well and bring the pan to the table.',
]

const STORY =
  '<p>We first made this on a wet week by the sea, when the cupboard held very little and nobody would go out.</p>'
const renderEach = (texts, render) => texts.map(render).join('')
const renderParagraphs = texts => renderEach(texts, text => `<p>${text}</p>`)
const numberSteps = () => STEPS.map((step, index) => `${index + 1}. ${step}`)
const splitAmount = line => /^(\d+(?: (?:tbsp|tsp|g))?)? ?(.*)$/.exec(line).slice(1)

const renderPage = (body, { title = TITLE, head = '' } = {}) => `<!doctype html><html><head>
<title>${title} | The Blue Larder</title>${head}</head><body><nav><a href="/">Home</a><a href="/all">Recipes</a></nav>
<main><h1>${title}</h1>${body}</main><footer>© The Blue Larder</footer></body></html>`

const renderMarkup = properties =>
  renderScript({
    '@type': 'Recipe',
    name: TITLE,
    recipeYield: '4',
    totalTime: 'PT35M',
    recipeIngredient: INGREDIENTS,
    recipeInstructions: STEPS,
    ...properties,
  })

const PLAIN_CARD = `<p>Serves 4</p><h2>Ingredients</h2>${renderList(INGREDIENTS)}<h2>Method</h2>${renderList(STEPS, 'ol')}`

function renderTableRow(line) {
  const [amount = '', name] = splitAmount(line)
  return `<tr><td>${amount}</td><td><a href="/food">${name}</a></td></tr>`
}

function renderGridRow(line) {
  const [amount, name] = splitAmount(line)
  return `<div class="css-9f"><div class="css-1a">${name}</div>${amount ? `<div class="css-2b">${amount}</div>` : ''}</div>`
}

/** Each page holds the recipe above, for 4 people. */
export const RECIPE_PAGES = {
  'a recipe plugin with a yield array': renderPage(STORY + PLAIN_CARD, {
    head: renderMarkup({
      recipeYield: ['4', '4 bowls'],
      recipeInstructions: STEPS.map(text => ({ '@type': 'HowToStep', name: text.slice(0, 20), text })),
    }),
  }),
  'a blog post with line breaks': renderPage(
    `<div class="post-body">${STORY}<b>You will need</b> (serves 4)<br>${INGREDIENTS.join('<br>')}<br><br>
    <b>What to do</b><br>${STEPS.join('<br><br>')}</div><div class="post-footer">Posted by Ann at 10:15</div>`,
  ),
  'text blocks in two columns': renderPage(
    `${STORY}<div class="row"><div class="col"><div class="html-block"><h3>INGREDIENTS</h3><p><em>Serves 4</em></p>
    ${renderList(INGREDIENTS.map(line => `<p>${line}</p>`))}</div></div><div class="col"><div class="html-block">
    <h3>METHOD</h3>${renderList(
      STEPS.map(step => `<p>${step}</p>`),
      'ol',
    )}</div></div></div>`,
  ),
  'rich text with a wrapper for each paragraph': renderPage(
    renderEach(
      [
        'Servings: 4',
        '<strong>Ingredients:</strong>',
        ...INGREDIENTS.map(line => `• ${line}`),
        '\u200b',
        '<strong>Directions:</strong>',
        ...numberSteps(),
      ],
      text => `<div data-breakout="normal"><p class="xq7"><span><span>${text}</span></span></p></div>`,
    ),
  ),
  'page builder widgets': renderPage(
    renderEach(
      [
        '<h4>Serves</h4><p>4</p>',
        '<h2>Ingredients</h2>',
        renderList(INGREDIENTS),
        '<h2>Instructions</h2>',
        renderParagraphs(STEPS),
        '<h2>You may also like</h2>',
        STORY,
      ],
      html => `<section><div class="widget"><div class="widget-container">${html}</div></div></section>`,
    ),
  ),
  'a shop blog with tips': renderPage(
    `<div class="rte">${STORY}<p><strong>Prep:</strong> 10 mins | <strong>Cook:</strong> 25 mins |
    <strong>Serves:</strong> 4</p><p><strong>Ingredients</strong></p>${renderParagraphs(INGREDIENTS)}
    <p><strong>Method</strong></p>${renderParagraphs(STEPS)}<p><strong>Tips</strong></p>${STORY}</div>`,
  ),
  'a newsletter without headers': renderPage(
    `${STORY}<p><em>Enough for 4</em></p>${renderList(INGREDIENTS)}${renderParagraphs(STEPS)}<h4>Subscribe</h4>`,
  ),
  'markup with names only, and tables in two unit systems': renderPage(
    `<h2>Ingredients</h2><table>${renderEach(INGREDIENTS, renderTableRow)}</table>
    <table hidden>${renderEach(INGREDIENTS, line => renderTableRow(line.replace('400 g', '14 oz')))}</table>
    <h2>Method</h2>${renderList(STEPS, 'ol')}`,
    { head: renderMarkup({ recipeIngredient: INGREDIENTS.map(line => splitAmount(line)[1]) }) },
  ),
  'a component framework with generated class names': renderPage(
    `<div><span>4 servings</span></div><div><h2>Ingredients</h2><div>${renderEach(INGREDIENTS, renderGridRow)}</div></div>
    <div><h2>Steps</h2>${renderEach(STEPS, (step, index) => `<div><h3>Step ${index + 1}</h3><p>${step}</p></div>`)}</div>`,
  ),
  'markup that repeats its lists': renderPage(PLAIN_CARD, {
    head: renderMarkup({
      recipeIngredient: [...INGREDIENTS, ...INGREDIENTS],
      recipeInstructions: [...STEPS, ...STEPS],
    }),
  }),
  'a list with a hidden copy for small screens': renderPage(
    `<p>Serves 4</p><h2>Ingredients</h2><div>${renderList(INGREDIENTS)}</div>
    <div style="display: none">${renderList(INGREDIENTS)}</div><h2>Method</h2>${renderList(STEPS, 'ol')}`,
  ),
  'a definition list of facts': renderPage(
    `<dl><dt>Yield</dt><dd>4 servings</dd><dt>Serving size</dt><dd>1 bowl</dd></dl><h2>What you need</h2>
    ${renderList(INGREDIENTS)}<h2>How to make it</h2>${renderParagraphs(numberSteps())}`,
  ),
}

export const NON_RECIPE_PAGES = {
  'a product page': renderPage(
    `<p>£3.20</p><h2>Ingredients</h2><p>Beans (60%), water, tomatoes (12%), salt.</p><h2>Directions</h2>
    <p>Empty the jar into a pan and heat gently for 4 minutes, stirring now and then.</p>
    <h2>Nutrition</h2>${renderList(['92 kcal', '5 g protein', '12 g carbs', '1 g fat'])}`,
    { title: 'Smoky beans, 400 g jar' },
  ),
  'a list of recipes': renderPage(
    renderEach([15, 20, 25, 30, 45], count => `<h2><a href="/${count}">${count} minute stew</a></h2>${STORY}`),
    { title: '5 stews for winter' },
  ),
  'a restaurant menu': renderPage(
    `${STORY}${renderList(['6 oysters 18', '8 oz sirloin 26', '12 oz rib eye 34', '½ chicken 19', '2 scoops sorbet 6'])}
    ${renderParagraphs(['A service charge is added to every bill, and all of it goes to the staff on duty.'])}`,
    { title: 'Evening menu' },
  ),
}
