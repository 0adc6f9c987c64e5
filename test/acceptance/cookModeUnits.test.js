import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'

const SHORTBREAD = {
  title: 'Shortbread',
  ingredients: ['8 oz butter', '454 g flour', '2 tbsp milk'],
  steps: ['Mix the butter, flour and milk. Bake at 350°F, then at 220°C.'],
}

const CASES = [
  {
    unitSystem: 'asWritten',
    expectedAmounts: ['8 oz butter', '454 g flour', '2 tbsp milk'],
    expectedStep: SHORTBREAD.steps[0],
  },
  {
    unitSystem: 'metric',
    expectedAmounts: ['230 g butter', '454 g flour', '2 tbsp milk'],
    expectedStep: 'Mix the butter, flour and milk. Bake at 350°F (180°C), then at 220°C.',
  },
  {
    unitSystem: 'imperial',
    expectedAmounts: ['8 oz butter', '1 lb flour', '2 tbsp milk'],
    expectedStep: 'Mix the butter, flour and milk. Bake at 350°F, then at 220°C (425°F).',
  },
]

describe.each(CASES)('with the units $unitSystem', ({ unitSystem, expectedAmounts, expectedStep }) => {
  async function renderRecipe() {
    const app = await renderApp({ recipes: [SHORTBREAD], prepare: store => store.settings.update({ unitSystem }) })
    await app.openRecipe(SHORTBREAD.title)
    return app
  }

  test('shows the same amounts in Recipe detail, below the step and in the drawer', async () => {
    const app = await renderRecipe()
    for (const name of expectedAmounts) expect(screen.getByRole('button', { name })).toBeOnTheScreen()

    await app.press('Cook mode')
    for (const text of expectedAmounts) expect(screen.getByText(text)).toBeOnTheScreen()

    await app.press(/^Ingredients,/)
    for (const name of expectedAmounts) expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen()
  })

  test('shows the same temperatures in Recipe detail and Cook mode', async () => {
    const app = await renderRecipe()
    expect(screen.getByText(expectedStep)).toBeOnTheScreen()

    await app.press('Cook mode')

    expect(screen.getByText(expectedStep)).toBeOnTheScreen()
  })
})
