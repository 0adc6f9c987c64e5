import { parseRecipeText } from '../../../app/parsing/text/parseRecipeText'

const TITLE = 'Leek and Potato Soup'
const INGREDIENTS = ['2 leeks, sliced', '400 g potatoes', 'sea salt and freshly ground black pepper']
const STEPS = ['Soften the leeks in a pan.', 'Add the potatoes and simmer for 20 minutes.']
const BULLETED_INGREDIENTS = INGREDIENTS.map(text => `- ${text}`)
const NUMBERED_STEPS = STEPS.map((text, index) => `${index + 1}. ${text}`)
const RECIPE_LINES = [TITLE, '', ...INGREDIENTS, '', ...STEPS]

const parseLines = lines => parseRecipeText(lines.join('\n'))

const LINES_BY_SOURCE = {
  'a chat with a prefix on each message': [
    '[12/03/2024, 18:02:11] Mum: Here you go',
    `[12/03/2024, 18:02:40] Mum: ${TITLE}`,
    ...INGREDIENTS,
    `[12/03/2024, 18:05:02] Mum: ${STEPS.join('\n')}`,
    '[12/03/2024, 18:06:13] Sam: Thanks!',
  ],
  'a chat with a header above each message': ['Anna, [4 Feb 2024 at 12:01:33]:', ...RECIPE_LINES],
  'a mail with a greeting and a sign-off': ['Hi Tom,', '', ...RECIPE_LINES, '', 'Best wishes,', 'Helen'],
  'a quoted mail': ['On 3 Jan 2024, Raj wrote:', ...RECIPE_LINES.map(line => `> ${line}`)],
  'a caption with emoji and styled letters': [
    `${TITLE} 🔥🤤`,
    '𝗜𝗻𝗴𝗿𝗲𝗱𝗶𝗲𝗻𝘁𝘀 👇',
    ...INGREDIENTS.map(text => `✨ ${text} 🌿`),
    '𝗠𝗲𝘁𝗵𝗼𝗱',
    ...NUMBERED_STEPS,
    'Follow @spoonful for more soup ❤️',
  ],
  'a caption of one line': [
    [TITLE, 'Ingredients:', ...BULLETED_INGREDIENTS, 'Method:', ...NUMBERED_STEPS, '#soup #winter'].join(' '),
  ],
  'a whole blog post': [
    'Skip to content',
    TITLE,
    'How to make it',
    'Start by washing the leeks, then follow the card below.',
    'Ingredients',
    '1x2x3x',
    ...INGREDIENTS,
    'Instructions',
    ...STEPS.flatMap(text => [text, 'Hill Street Studios']),
    'Leave a Reply',
    'Add more garlic.',
  ],
}

test.each(Object.entries(LINES_BY_SOURCE))('reads only the recipe in %s', (_, lines) => {
  expect(parseLines(lines)).toMatchObject({
    title: TITLE,
    ingredients: INGREDIENTS.map(sourceText => ({ sourceText })),
    steps: STEPS.map(text => ({ text })),
  })
})

test('reads the servings at the end of the method', () => {
  expect(parseLines([...RECIPE_LINES, 'Blend the soup and season it well. Serves 6.']).servings).toBe(6)
})

test('takes no servings from an instruction to serve', () => {
  expect(parseLines([...RECIPE_LINES, 'Serve 2 ladles in each of the warmed bowls.']).servings).toBeNull()
})
