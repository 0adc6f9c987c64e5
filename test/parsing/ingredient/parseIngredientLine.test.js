import { parseIngredientLine } from '../../../app/parsing/ingredient/parseIngredientLine'

const createRow = (quantity, unit, name, note = null) => ({ quantity, quantityMax: null, unit, name, note })

describe('quantity', () => {
  test.each([
    ['2 cups milk', 2],
    ['2.5 cups milk', 2.5],
    ['2,5 cups milk', 2.5],
    ['.5 cup milk', 0.5],
    ['2/3 cup milk', 2 / 3],
    ['1 / 2 cup milk', 0.5],
    ['1⁄2 cup milk', 0.5],
    ['¼ cup milk', 0.25],
    ['2½ cups milk', 2.5],
    ['2 ½ cups milk', 2.5],
    ['2 1/2 cups milk', 2.5],
    ['2-1/2 cups milk', 2.5],
    ['21/2 cups milk', 2.5],
    ['2¹⁄₂ cups milk', 2.5],
    ['2 and 1/2 cups milk', 2.5],
    ['½ + ¼ cup milk', 0.75],
    ['２ cups milk', 2],
    ['Two cups milk', 2],
    ['a cup of milk', 1],
    ['half a cup of milk', 0.5],
    ['one and a half cups milk', 1.5],
    ['three quarters of a cup of milk', 0.75],
  ])('reads the number in %j', (line, quantity) => {
    expect(parseIngredientLine(line)).toEqual(createRow(quantity, 'cup', 'milk'))
  })

  test.each([
    ['1,200 g flour', 1200],
    ['1.200 g flour', 1200],
    ['2 000 g flour', 2000],
    ['1\u202f200 g flour', 1200],
    ['1,200 kg flour', 1.2],
    ['1.200 kg flour', 1.2],
    ['0.125 g saffron', 0.125],
    ['1,200.5 g flour', 1200.5],
  ])('distinguishes a thousands separator from a decimal one in %j', (line, quantity) => {
    expect(parseIngredientLine(line).quantity).toBe(quantity)
  })

  test.each([
    ['3-4 plums', 3, 4],
    ['3 – 4 plums', 3, 4],
    ['3 to 4 plums', 3, 4],
    ['three or four plums', 3, 4],
    ['1½-2 plums', 1.5, 2],
    ['2 to 3 dozen plums', 24, 36],
    ['200g - 300g plums', 200, 300],
    ['750g-1kg plums', 750, 1000],
  ])('reads the range in %j', (line, quantity, quantityMax) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, quantityMax, name: 'plums', note: null })
  })

  test.each([
    ['3 dozen oysters', 36],
    ['a dozen oysters', 12],
    ['half a dozen oysters', 6],
  ])('multiplies the dozen in %j', (line, quantity) => {
    expect(parseIngredientLine(line)).toEqual(createRow(quantity, null, 'oysters'))
  })

  test.each(['smoked salt', '1% milk', 'five spice powder', 'half and half', '00 flour', 'pound cake'])(
    'finds no amount in %j',
    line => {
      expect(parseIngredientLine(line)).toEqual(createRow(null, null, line))
    },
  )

  test('does not divide by zero', () => {
    expect(parseIngredientLine('1/0 cup milk').quantity).toBeNull()
  })

  test('keeps a vague quantity in the note', () => {
    expect(parseIngredientLine('a few sprigs of dill')).toEqual(createRow(null, 'sprig', 'dill', 'a few'))
  })

  test.each([
    ['Oats: 80 g', createRow(80, 'g', 'Oats')],
    ['Oats 80g', createRow(80, 'g', 'Oats')],
    ['Oats, 80 g (1 cup)', createRow(80, 'g', 'Oats', '1 cup')],
    ['Lime juice - 2 tbsp', createRow(2, 'tbsp', 'Lime juice')],
    ['Pears x3', createRow(3, null, 'Pears')],
    ['Pears (3)', createRow(3, null, 'Pears')],
  ])('reads the amount after the name in %j', (line, expected) => {
    expect(parseIngredientLine(line)).toEqual(expected)
  })
})

describe('unit', () => {
  test.each([
    ['60 grams pecans', 'g', 'pecans'],
    ['275g green lentils', 'g', 'green lentils'],
    ['3 Tbsp honey', 'tbsp', 'honey'],
    ['3 T. honey', 'tbsp', 'honey'],
    ['3 t honey', 'tsp', 'honey'],
    ['5 oz. chorizo', 'oz', 'chorizo'],
    ['5 fl. oz. cream', 'floz', 'cream'],
    ['2 tins of sardines', 'can', 'sardines'],
    ['pinch of mace', 'pinch', 'mace'],
    ['4 garlic cloves', 'clove', 'garlic'],
    ['4 celery ribs', 'stalk', 'celery'],
    ['¼ tsp cloves', 'tsp', 'cloves'],
  ])('separates the unit from the name in %j', (line, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ unit, name, note: null })
  })

  test.each(['leeks', 'gherkins', 'cloves', 'whole cloves', 'bay leaves', 'short ribs', 'rib steaks', 'T-bone steaks'])(
    'finds no unit in "2 %s"',
    name => {
      expect(parseIngredientLine(`2 ${name}`)).toEqual(createRow(2, null, name))
    },
  )

  test('drops the placeholder unit of a meal kit', () => {
    expect(parseIngredientLine('3 unit(s) shallot')).toEqual(createRow(3, null, 'shallot'))
  })

  test.each([
    ["2 c. à soupe d'huile d'olive", createRow(2, 'tbsp', "huile d'olive")],
    ['une pincée de sel', createRow(1, 'pinch', 'sel')],
    ['20 cl de crème', createRow(20, 'cl', 'crème')],
    ['1 gehäufter TL Zimt', createRow(1, 'tsp', 'Zimt', 'gehäufter')],
    ['3 Zwiebel(n)', createRow(3, null, 'Zwiebel')],
    ['dos dientes de ajo', createRow(2, 'clove', 'ajo')],
    ['mezzo cucchiaino di sale', createRow(0.5, 'tsp', 'sale')],
    ['2 eetlepels azijn', createRow(2, 'tbsp', 'azijn')],
    ['3 colheres (sopa) de azeite', createRow(3, 'tbsp', 'azeite')],
  ])('reads %j, which is not English', (line, expected) => {
    expect(parseIngredientLine(line)).toEqual(expected)
  })
})

describe('second amount and size', () => {
  test.each([
    ['300g/10oz rice', createRow(300, 'g', 'rice', '10oz')],
    ['2 cups (400 g) rice', createRow(2, 'cup', 'rice', '400 g')],
    ['2 cups plus 1 tbsp rice', createRow(2, 'cup', 'rice', 'plus 1 tbsp')],
    ['2 lb 4 oz rice', createRow(2, 'lb', 'rice', 'plus 4 oz')],
    ['2 lb (30 to 40 count) prawns, peeled', createRow(2, 'lb', 'prawns', '30 to 40 count, peeled')],
  ])('keeps the first amount of %j', (line, expected) => {
    expect(parseIngredientLine(line)).toEqual(expected)
  })

  test.each([
    ['3 x 400g tins lentils', '400g'],
    ['3 (15 oz) cans lentils', '15 oz'],
    ['3 15-ounce cans lentils', '15-ounce'],
    ['3-15 oz cans lentils', '15 oz'],
    ['three cans (15 oz) of lentils', '15 oz'],
  ])('counts the packages of %j', (line, note) => {
    expect(parseIngredientLine(line)).toEqual(createRow(3, 'can', 'lentils', note))
  })

  test('weighs a package that has no count', () => {
    expect(parseIngredientLine('400g tin of lentils')).toEqual(createRow(400, 'g', 'lentils', 'tin'))
  })

  test.each(['2 x 180 g trout', '2 (180 g) trout'])('marks the weight in %j as that of one piece', line => {
    expect(parseIngredientLine(line)).toEqual(createRow(2, null, 'trout', '180 g each'))
  })

  test('does not read a length as the quantity', () => {
    expect(parseIngredientLine('3-inch piece of galangal')).toEqual(createRow(1, 'piece', 'galangal', '3-inch'))
  })
})

describe('name and note', () => {
  test.each([
    ['2 large parsnips, peeled and diced', 'parsnips', 'large, peeled and diced'],
    ['2 tbsp very finely chopped fresh dill', 'fresh dill', 'very finely chopped'],
    ['2 tbsp fresh chopped dill', 'fresh dill', 'chopped'],
    ['2 parsnips thinly sliced', 'parsnips', 'thinly sliced'],
    ['2 parsnips - scrubbed', 'parsnips', 'scrubbed'],
    ['2 parsnips ((optional))', 'parsnips', 'optional'],
    ['2 tbsp plain (all-purpose) flour', 'plain flour', 'all-purpose'],
    ['1 heaped tsp cumin', 'cumin', 'heaped'],
    ['about 2 cups stock', 'stock', 'about'],
    ['butter for the dish', 'butter', 'for the dish'],
    ['freshly ground white pepper, to taste', 'white pepper', 'freshly ground, to taste'],
    ['1 tbsp ghee or 2 tbsp oil', 'ghee', 'or 2 tbsp oil'],
    ['Grated zest and juice of 2 limes', 'limes', 'Grated zest and juice'],
    ['2 large or 4 small beets', 'beets', 'large or 4 small'],
    ['2 pears (ripe', 'pears', 'ripe'],
  ])('moves the size, preparation and comment of %j to the note', (line, name, note) => {
    expect(parseIngredientLine(line)).toMatchObject({ name, note })
  })

  test.each([
    ['300 g', 'skinless, boneless chicken thighs'],
    ['300 g', 'minced lamb'],
    ['1 tsp', 'ground ginger'],
    ['1 tsp', 'toasted sesame oil'],
    ['2 cups', 'cooked barley'],
    ['2 cups', 'beef or mushroom stock'],
    ['1 can', 'chopped tomatoes'],
    ['1 can', 'tuna in brine'],
  ])('keeps the whole product name in "%s %s"', (amount, name) => {
    expect(parseIngredientLine(`${amount} ${name}`)).toMatchObject({ name, note: null })
  })
})

describe('list markup', () => {
  test.each(['- ', '* ', '•', '▢ ', '☐ ', '✔️ ', '🥚 ', '- [x] ', '4. ', '\ufeff', '\t '])(
    'ignores the prefix %j',
    prefix => {
      expect(parseIngredientLine(`${prefix}3 eggs`)).toEqual(createRow(3, null, 'eggs'))
    },
  )

  test.each(['', '   ', '•', null])('returns only nulls for %j', line => {
    expect(parseIngredientLine(line)).toEqual(createRow(null, null, null))
  })
})
