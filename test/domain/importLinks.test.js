import { findShortLink, getTitleFromLink } from '../../app/domain/importLinks'

test.each([
  ['https://example.com/recipes/honey-cake/', 'Honey cake'],
  ['https://example.com/2024/05/leek_and_potato_soup.html?page=2', 'Leek and potato soup'],
  ['https://example.com/recipe/1017-cr%C3%A8me-br%C3%BBl%C3%A9e/print', 'Crème brûlée'],
  ['https://example.com/recipes/12345', null],
  ['https://example.com/100%-rye', null],
])('takes the title of %s from its slug', (url, expectedTitle) => {
  expect(getTitleFromLink(url)).toBe(expectedTitle)
})

test.each([
  ['See https://example.com/tart', 'example.com/tart'],
  ['http://example.com/tart', 'http://example.com/tart'],
  ['https://kitchen/tart', 'https://kitchen/tart'],
  ['milk and eggs', null],
])('shortens the link in "%s" only where it stays the same link', (text, expectedLink) => {
  expect(findShortLink(text)).toBe(expectedLink)
})
