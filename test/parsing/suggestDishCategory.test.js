import { suggestDishCategory } from '../../app/parsing/suggestDishCategory'

test.each([
  ['Pear and almond cake', ['pears', 'caster sugar'], 'Dessert'],
  ['BROWNIES WITH SEA SALT', ['dark chocolate'], 'Dessert'],
  ['Crab cakes', ['crab', 'egg'], null],
  ['Onion tart', ['onions', 'sugar'], null],
  ['Apple porridge', ['oats'], 'Breakfast'],
  ['Peach iced tea', ['peaches'], 'Drink'],
  ['Tea-smoked duck', ['duck', 'sugar'], null],
])('suggests for %s with %j the category %s', (title, names, expectedName) => {
  const rows = names.map(name => ({ name }))

  expect(suggestDishCategory(title, rows)).toBe(expectedName)
})
