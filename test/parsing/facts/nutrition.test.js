import fc from 'fast-check'
import { parseNutrition } from '../../../app/parsing/facts/nutrition'

test.each([
  'Per serving: 410 kcal,21g protein,35g carbs,18g fat,5g fibre',
  'PER SERVING 410 kcals fat 18g saturates 5g carbs 35g sugars 3g protein 21g salt 1.2g',
  'Each portion has 410 calories 18 g of fat, 35 g carbohydrate and 21 g protein.',
  'Calories:410|Carbohydrates:35g|Protein:21g|Saturated Fat:4g|Fat:18g',
  'Calories 410; Calories from fat 160; Total fat 18 g (sat 4 g); Protein 21 g; Carbs 35 g',
  'Energy 1715 kJ / 410 kcal\nFat (g) 18\nProtein (g) 21\nCarbs (g) 35',
  'Serves 4 Calories 410 Protein 21 Carbs 35 Fat 18',
  'Énergie 410 kcal, lipides 18 g, glucides 35 g, protéines 21 g',
])('reads all four values of %j', text => {
  expect(parseNutrition(text)).toEqual({ kcal: 410, proteinG: 21, carbsG: 35, fatG: 18 })
})

test('reads a decimal comma', () => {
  expect(parseNutrition('Fett 9,5 g')).toEqual({ fatG: 9.5 })
})

test('reads a thousands separator in energy', () => {
  expect(parseNutrition('1,250 calories')).toEqual({ kcal: 1250 })
})

test.each(['Energy: 1715 kJ', '4 g saturated fat', 'Fat 12%', 'Trim the fat.'])('finds no value in %j', text => {
  expect(parseNutrition(text)).toEqual({})
})

test('reads entries in any order, with all labels before or all labels after the amounts', () => {
  const amounts = { protein: 21, carbs: 35, fat: 18, sugar: 7, 'saturated fat': 4 }
  const entries = fc.shuffledSubarray(Object.entries(amounts), { minLength: 5 })
  fc.assert(
    fc.property(
      entries,
      fc.boolean(),
      fc.constantFrom(' ', ', ', ' | '),
      (shuffledEntries, isLabelFirst, separator) => {
        const texts = shuffledEntries.map(([label, grams]) =>
          isLabelFirst ? `${label} ${grams}g` : `${grams}g ${label}`,
        )
        expect(parseNutrition(texts.join(separator))).toEqual({ proteinG: 21, carbsG: 35, fatG: 18 })
      },
    ),
  )
})

test.each([
  ['1 250 kcal', { kcal: 1250 }],
  ['Fat .5g', { fatG: 0.5 }],
])('reads the whole number in %j', (text, expected) => {
  expect(parseNutrition(text)).toEqual(expected)
})
