import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

function declareFont(variant, descriptors) {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/eb-garamond/${variant}/EBGaramond_${variant}.ttf`,
  )
  return `@font-face { font-family: Book; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}); ${descriptors} }`
}

const STYLE = `
  ${declareFont('500Medium', 'font-weight: 400')}
  ${declareFont('500Medium_Italic', 'font-style: italic')}
  ${declareFont('700Bold', 'font-weight: 700')}
  * { box-sizing: border-box; margin: 0 }
  main { position: relative; width: 1200px; height: 1600px; padding: 110px 120px; color: #26211c;
    background: linear-gradient(90deg, #e4dccb, #f7f2e6 9%, #faf6ec 60%, #f3eddf);
    font: 35px/49px Book; font-variant-numeric: lining-nums; font-variant-ligatures: none }
  main.sideways { transform: translateY(1200px) rotate(-90deg); transform-origin: 0 0 }
  h1 { margin-bottom: 22px; font-size: 76px; line-height: 88px; font-weight: 400 }
  h2 { margin: 40px 0 12px; color: #863a1e; font-size: 38px }
  .facts { margin-top: 20px; font-weight: 700 }
  .step { margin-bottom: 14px }
  .nutrition { margin-top: 36px }
  .columns { display: grid; grid-template-columns: 370px 1fr; gap: 80px }
  footer { position: absolute; right: 120px; bottom: 60px; font-size: 26px }
`

const renderHeading = (title, description, facts) =>
  `<h1>${title}</h1><p><i>${description}</i></p><p class="facts">${facts}</p>`
const renderIngredients = lines => `<h2>Ingredients</h2>${lines.map(line => `<p>${line}</p>`).join('')}`
const renderSteps = (steps, firstNumber = 1) =>
  steps.map((step, index) => `<p class="step">${firstNumber + index}. ${step}</p>`).join('')
const renderMethod = steps => `<h2>Method</h2>${renderSteps(steps)}`
const renderPage = (parts, className = '') =>
  `<style>${STYLE}</style><main class="${className}">${parts.join('')}</main>`

export const SINGLE_COLUMN_PAGE = renderPage([
  renderHeading(
    'Carrot and coriander soup',
    'A bright, gently spiced soup for the first cold evening of the year.',
    'Serves 4 · 35 min',
  ),
  renderIngredients([
    '600 g carrots, sliced',
    '2 onions, chopped',
    '2 cloves garlic',
    '30 g butter',
    '2 tsp ground coriander',
    '900 ml vegetable stock',
    '100 ml double cream',
  ]),
  renderMethod([
    'Melt the butter in a large pan and cook the onions and garlic for 5 minutes, until soft but not coloured.',
    'Stir in the carrots and coriander, pour in the stock and simmer for 20 minutes.',
    'Blend until smooth, then stir in the cream and season to taste.',
  ]),
  '<p class="nutrition">Per serving: 260 kcal, protein 4 g, carbs 18 g, fat 19 g</p><footer>42</footer>',
])

export const TWO_COLUMN_PAGE = renderPage([
  renderHeading(
    'Chicken and mushroom pie',
    'A creamy filling under a golden lid, and a good use for the last of a Sunday roast.',
    'Serves 6 · Prep 25 min · Cook 45 min',
  ),
  '<div class="columns"><div>',
  renderIngredients([
    '600 g chicken thighs',
    '250 g mushrooms',
    '2 leeks, sliced',
    '50 g butter',
    '3 tbsp plain flour',
    '300 ml chicken stock',
    '150 ml milk',
    '2 tsp Dijon mustard',
    '4 sprigs thyme',
    '320 g puff pastry',
    '1 egg, beaten',
  ]),
  '</div><div>',
  renderMethod([
    'Cut the chicken into large pieces and brown them in half of the butter. Lift them out on to a plate.',
    'Add the rest of the butter with the leeks and mushrooms, and cook for 8 minutes, until the pan is almost dry.',
    'Stir in the flour, then add the stock and milk a little at a time. Return the chicken with the mustard and thyme, and simmer until thick.',
  ]),
  '</div></div><footer>86</footer>',
])

// Continues TWO_COLUMN_PAGE.
export const SECOND_PAGE = renderPage([
  renderSteps(
    [
      'Spoon the filling into a pie dish and leave it to cool. Heat the oven to 200°C.',
      'Lay the pastry over the dish, trim it and press the edge down with a fork. Brush with the egg and cut a slit in the middle.',
      'Bake for 30 minutes, until the pastry is risen and deep gold. Let the pie stand for a few minutes before serving.',
    ],
    4,
  ),
  '<p class="nutrition">Per serving: 520 kcal, protein 28 g, carbs 30 g, fat 32 g</p><footer>87</footer>',
])

export const SIDEWAYS_PAGE = renderPage(
  [
    renderHeading(
      'Baked apples with raisins',
      'The simplest of autumn puddings. Serve with cold cream.',
      'Serves 4 · 50 min',
    ),
    renderIngredients([
      '4 apples',
      '60 g raisins',
      '40 g butter',
      '3 tbsp brown sugar',
      '2 tsp ground cinnamon',
      '100 ml apple juice',
    ]),
    renderMethod([
      'Heat the oven to 180°C. Core the apples and score the skin around their middles.',
      'Mash the butter with the sugar, cinnamon and raisins, and pack it into the apples.',
      'Stand them in a dish with the juice and bake for 40 minutes, basting once.',
    ]),
    '<footer>131</footer>',
  ],
  'sideways',
)

export const BLANK_PAGE = renderPage([])
