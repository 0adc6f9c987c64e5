import { parsePageTitle } from '../../../app/parsing/web/parsePageTitle'

test.each([
  ['the title without the site name', '<title>\n Leek soup | Coast Kitchen</title>'],
  ['the Open Graph title', '<title>Home</title><meta property="og:title" content="Leek soup">'],
  [
    'the part after a leading site name',
    '<title>Coast – Leek soup</title><meta property="og:site_name" content="Coast">',
  ],
  ['the heading that the title contains', '<title>The best leek soup ever</title><h1>Coast</h1><h1>Leek soup</h1>'],
  ['the heading of a page without a title', '<svg><title>Logo</title></svg><h2>Leek soup</h2>'],
])('returns %s', (description, html) => {
  expect(parsePageTitle(html)).toBe('Leek soup')
})

test('decodes entities and keeps hyphenated words', () => {
  expect(parsePageTitle('<title>Stir-fried leek &amp; egg</title>')).toBe('Stir-fried leek & egg')
})

test('returns null for a page without a title or heading', () => {
  expect(parsePageTitle('<title> </title><p>Hello</p>')).toBeNull()
})
