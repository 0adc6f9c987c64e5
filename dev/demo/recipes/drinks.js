export const DRINKS = [
  {
    title: 'Peach iced tea',
    description: 'Steeped cold, so that it never turns bitter.',
    categoryName: 'Drink',
    servings: 6,
    prepMin: 10,
    restMin: 360,
    ingredients: ['3 peaches, sliced', '4 tea bags', '6 cups water', '3 tbsp honey', '1 lemon'],
    steps: [
      'Crush the peaches with the honey in a large jug.',
      'Add the tea bags and cold water, and chill for 6 hours.',
      'Strain, add lemon juice to taste and pour over ice.',
    ],
  },
  {
    title: 'Mulled apple juice',
    description: 'Warming and spiced, for all ages.',
    categoryName: 'Drink',
    servings: 4,
    prepMin: 5,
    cookMin: 15,
    ingredients: ['1 l apple juice', '1 orange, sliced', '2 cinnamon sticks', '2 star anise', '1-2 tbsp honey'],
    steps: [
      'Put everything in a pan and bring it almost to a simmer.',
      'Keep it on a low heat for 15 minutes, then ladle into mugs.',
    ],
  },
]
