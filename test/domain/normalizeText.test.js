import { normalizeText } from '../../app/domain/normalizeText'

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Rødgrød', 'rodgrod'],
  ['BŒUF', 'boeuf'],
  ['Weißkohl', 'weisskohl'],
  ['Shepherd’s pie', "shepherd's pie"],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText)
})
