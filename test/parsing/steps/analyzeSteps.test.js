import fastCheck from 'fast-check'

import catalogue from '../../../app/data/ingredients.json'
import { formatIngredient } from '../../../app/domain/quantities/formatIngredient'
import { createIngredientMatcher } from '../../../app/parsing/ingredient/createIngredientMatcher'
import { analyzeSteps } from '../../../app/parsing/steps/analyzeSteps'
import { parseIngredientList } from '../../../app/parsing/text/parseIngredientList'

const matchIngredient = createIngredientMatcher(catalogue)
const getIngredient = ingredientId => catalogue.find(({ id }) => id === ingredientId)

function analyzeRecipe(ingredientLines, stepTexts, unitSystem = 'asWritten') {
  const ingredients = parseIngredientList(ingredientLines).map(row => ({
    ...row,
    ingredientId: matchIngredient(row.name, row.note, row.unit)?.id ?? row.name,
  }))
  const steps = stepTexts.map(text => ({ text }))
  return analyzeSteps({ ingredients, steps }, { getIngredient, matchIngredient }, unitSystem)
}

const getUnderlinedTexts = step => step.segments.filter(({ type }) => type === 'ingredient').map(({ text }) => text)
const getAmountTexts = step =>
  step.amounts.map(({ row, isTotal }) => formatIngredient(row).text + (isTotal ? ' in total' : ''))
const joinSegments = step => step.segments.map(({ text }) => text).join('')

describe('underlines', () => {
  test.each([
    ['a plural', '1 leek', 'Slice the leeks.', 'leeks'],
    ['another letter case and accent', '2 jalapeños', 'Add the Jalapenos.', 'Jalapenos'],
    ['the whole of a longer name', '100 g goat cheese', 'Crumble the goat cheese.', 'goat cheese'],
    ['the last word of a name', '2 tbsp extra-virgin olive oil', 'Heat the oil.', 'oil'],
    ['a name without its cut', '4 chicken thighs', 'Brown the chicken.', 'chicken'],
    ['an alias', '1 aubergine', 'Dice the eggplant.', 'eggplant'],
    ['the parent of a variety', '200 g spaghetti', 'Drain the pasta.', 'pasta'],
    ['the second of two alternatives', '50 g walnuts or pecans', 'Chop the pecans.', 'pecans'],
    ['a name before one of its parts', '1 lemon', 'Add the lemon zest.', 'lemon'],
    ['a name outside the catalogue', '2 tbsp grandma’s relish', 'Spoon on the relish.', 'relish'],
  ])('%s', (description, line, text, expectedText) => {
    expect(getUnderlinedTexts(analyzeRecipe([line], [text])[0])).toEqual([expectedText])
  })
})

describe('does not underline', () => {
  test.each([
    ['a part of a word', '1 egg', 'Dice the eggplant.'],
    ['another food that ends in the name', '50 g butter', 'Serve with peanut butter.'],
    ['another food that starts with the name', '2 cloves garlic', 'Dust with garlic powder.'],
    ['the first word of another product', '500 ml chicken stock', 'Serve with chicken.'],
    ['a mixture', '200 g flour', 'Fold in the flour mixture.'],
    ['a verb that starts a sentence', '50 g butter', 'Butter 2 tins.'],
    ['a verb before another verb', '50 g butter', 'Generously butter and flour a tin.'],
    ['an alias that is usually a verb', '4 tortillas', 'Cover with plastic wrap.'],
    ['a utensil that ends a name', '1 chicken stock pot', 'Heat a large pot.'],
    ['tap water', '100 ml water', 'Rinse the rice under cold water.'],
    ['the seasoning when the pepper is a vegetable', '1 red pepper', 'Season with salt and pepper.'],
  ])('%s', (description, line, text) => {
    expect(getUnderlinedTexts(analyzeRecipe([line], [text])[0])).toEqual([])
  })
})

describe('amounts', () => {
  const TART = ['For the pastry:', '200 g flour', '100 g butter', 'For the filling:', '3 leeks', '25 g butter']

  test('lists each row once, in the order of the step', () => {
    const [step] = analyzeRecipe(['2 eggs', '100 g sugar'], ['Add the sugar to the eggs, and beat the eggs.'])

    expect(getAmountTexts(step)).toEqual(['100 g sugar', '2 eggs'])
  })

  test('omits a row without a quantity', () => {
    expect(analyzeRecipe(['Salt'], ['Season with salt.'])[0].amounts).toEqual([])
  })

  test('takes a repeated ingredient from the section of the other ingredients', () => {
    const steps = analyzeRecipe(TART, ['Rub the butter into the flour.', 'Cook the leeks in the butter.'])

    expect(steps.map(getAmountTexts)).toEqual([
      ['100 g butter', '200 g flour'],
      ['3 leeks', '25 g butter'],
    ])
  })

  test('takes a repeated ingredient from the row with the stated amount', () => {
    expect(getAmountTexts(analyzeRecipe(TART, ['Melt 25 g butter.'])[0])).toEqual(['25 g butter'])
  })

  test('omits a repeated ingredient when nothing tells the rows apart', () => {
    expect(analyzeRecipe(TART, ['Melt the butter.'])[0].amounts).toEqual([])
  })

  test('omits a repeated ingredient when the step draws on both sections', () => {
    const [step] = analyzeRecipe(TART, ['Toss the leeks with the flour and butter.'])

    expect(getAmountTexts(step)).toEqual(['3 leeks', '200 g flour'])
  })

  test('gives a short name to the row that no step names in full', () => {
    const [step] = analyzeRecipe(['90 g caster sugar', '20 g icing sugar'], ['Add the sugar.', 'Add the icing sugar.'])

    expect(getAmountTexts(step)).toEqual(['90 g caster sugar'])
  })

  test('does not give a short name to another row than the one that the step names', () => {
    const [step] = analyzeRecipe(['90 g caster sugar', '20 g brown sugar'], ['Add the brown sugar. Melt the sugar.'])

    expect(getAmountTexts(step)).toEqual(['20 g brown sugar'])
  })

  test.each([
    'Add half the sugar.',
    'Add half of the sifted sugar.',
    'Add the remaining sugar.',
    'Add the rest of the sugar.',
    'Add 2 tbsp of the sugar.',
    'Add 1/4 cup (50 g) sugar.',
    'Add a few tablespoons of sugar.',
    'Add half of the 200 g sugar.',
  ])('marks the amount as a total for "%s"', text => {
    expect(getAmountTexts(analyzeRecipe(['200 g sugar'], [text])[0])).toEqual(['200 g sugar in total'])
  })

  test('marks the amount as a total when a later step takes the rest', () => {
    const [step] = analyzeRecipe(['200 g sugar'], ['Add the sugar.', 'Sprinkle with the remaining sugar.'])

    expect(getAmountTexts(step)).toEqual(['200 g sugar in total'])
  })

  test('marks a divided row as a total', () => {
    expect(getAmountTexts(analyzeRecipe(['4 tbsp oil, divided'], ['Heat the oil.'])[0])).toEqual([
      '4 tbsp oil in total',
    ])
  })

  test('marks a staple that two steps add as a total', () => {
    const [step] = analyzeRecipe(['2 tsp salt'], ['Season with salt.', 'Add salt.'])

    expect(getAmountTexts(step)).toEqual(['2 tsp salt in total'])
  })

  test.each(['Dust with more sugar.', 'Add 300 g sugar.'])('omits an amount that "%s" goes beyond', text => {
    expect(analyzeRecipe(['200 g sugar'], [text])[0].amounts).toEqual([])
  })

  test('reports which steps state an amount', () => {
    const steps = analyzeRecipe(['200 g sugar'], ['Add 50 g sugar.', 'Add half the sugar.'])

    expect(steps.map(step => step.hasStatedAmount)).toEqual([true, false])
  })
})

test('offers one timer for a repeated wait', () => {
  const [step] = analyzeRecipe([], ['Cook for 2 minutes. Turn, and cook for 2 minutes.'])

  expect(step.timers).toEqual([{ durationMs: 120_000, label: 'cook' }])
})

test('keeps the marks in place after a temperature equivalent', () => {
  const [step] = analyzeRecipe(['2 leeks'], ['At 200°C, roast the leeks.'], 'imperial')

  expect(step.segments).toEqual([
    { text: 'At 200°C (400°F), roast the ', type: 'plain' },
    { text: 'leeks', type: 'ingredient' },
    { text: '.', type: 'plain' },
  ])
})

test('splits any text into segments that join to that text', () => {
  const word = fastCheck.oneof(
    fastCheck.constantFrom(...'the half of butter 10 minutes 1/2 cup ( ) . and œufs İ 🍳 c++ [a-z]*'.split(' ')),
    fastCheck.string({ unit: 'binary', maxLength: 5 }),
  )
  const text = fastCheck.array(word, { maxLength: 30 }).map(words => words.join(' '))

  fastCheck.assert(
    fastCheck.property(text, text, (name, stepText) => {
      const [step] = analyzeRecipe(['50 g butter', '10 minutes', `2 ${name}`], [stepText])
      expect(joinSegments(step)).toBe(stepText)
    }),
  )
})
