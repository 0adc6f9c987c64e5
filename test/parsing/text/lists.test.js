import { parseIngredientList } from '../../../app/parsing/text/parseIngredientList'
import { parseStepList } from '../../../app/parsing/text/parseStepList'

describe('parseIngredientList', () => {
  test('returns a draft row for each line, without bullets and blank lines', () => {
    expect(parseIngredientList(['Ingredients:', '', '• 200 g flour, sifted', '  '])).toEqual([
      {
        sourceText: '200 g flour, sifted',
        quantity: 200,
        quantityMax: null,
        unit: 'g',
        name: 'flour',
        note: 'sifted',
        sectionTitle: null,
        warningCode: null,
      },
    ])
  })

  test('gives a sub-heading to the rows after it', () => {
    const rows = parseIngredientList(['2 leeks', 'For the sauce:', '50 g butter', 'Salt'])

    expect(rows.map(row => row.sectionTitle)).toEqual([null, 'For the sauce', 'For the sauce'])
  })

  test('keeps a last line that could be a sub-heading as an ingredient', () => {
    expect(parseIngredientList(['1 lettuce', 'Dressing']).map(row => row.sourceText)).toEqual(['1 lettuce', 'Dressing'])
  })
})

describe('parseStepList', () => {
  test.each(['1. Stir.', '12) Stir.', 'Step 3: Stir.', 'Étape 2 - Stir.', '- Stir.', '  • 1. Stir.'])(
    'removes the marker of "%s"',
    line => {
      expect(parseStepList([line])).toEqual([{ text: 'Stir.' }])
    },
  )

  test.each(['1.5 litres is enough.', '2 - 3 hours later, knead.', '10 minutes before serving, stir.'])(
    'keeps the number of "%s"',
    line => {
      expect(parseStepList([line])).toEqual([{ text: line }])
    },
  )

  test('drops lines without text', () => {
    expect(parseStepList(['', 'Step 1', '---', 'Stir.'])).toEqual([{ text: 'Stir.' }])
  })
})
