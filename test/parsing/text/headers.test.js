import { getHeaderKind, parseSectionTitle } from '../../../app/parsing/text/headers'

test.each([
  ['Ingredients', 'ingredients'],
  ['## INGREDIENTS (serves 4):', 'ingredients'],
  ['I N G R E D I E N T S', 'ingredients'],
  ['What you’ll need', 'ingredients'],
  ['Ingrédients pour 2 personnes', 'ingredients'],
  ['Method—', 'steps'],
  ['Zubereitung', 'steps'],
  ['Modo de preparo', 'steps'],
  ['Nutrition per serving', 'nutrition'],
  ['Valori nutrizionali', 'nutrition'],
  ['Tips & tricks', 'notes'],
  ['Mix the ingredients', null],
  ['Preparation: 20 min', null],
  ['constructor', null],
  ['', null],
])('getHeaderKind("%s") is %s', (line, expectedKind) => {
  expect(getHeaderKind(line)).toBe(expectedKind)
})

test.each([
  ['For the sauce', 'For the sauce'],
  ['Topping', 'Topping'],
  ['Spice paste:', 'Spice paste'],
  ['**Lemon curd**', 'Lemon curd'],
  ['Für den Teig', 'Für den Teig'],
  ['Day 2:', 'Day 2'],
  ['2 eggs', null],
  ['Salt', null],
  ['For the glaze 100 g sugar', null],
  ['Garnish: parsley', null],
  ['(for dusting)', null],
])('parseSectionTitle("%s") is %s', (line, expectedTitle) => {
  expect(parseSectionTitle(line)).toBe(expectedTitle)
})
