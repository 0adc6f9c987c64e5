import fc from 'fast-check'
import { parseRecipeFacts } from '../../../app/parsing/facts/recipeFacts'

test.each([
  ['Serves 4 · 35 min', { servings: 4, totalMin: 35 }],
  ['3 servings 50 min', { servings: 3, totalMin: 50 }],
  ['Serves 4 - 30 min', { servings: 4, totalMin: 30 }],
  ['Serves 4-6 1 hr 10', { servings: 4, totalMin: 70 }],
  ['Prep 1 hr 10 servings', { servings: 10, prepMin: 60 }],
  ['Prep: 10 mins | Cook: 1 hr', { prepMin: 10, cookMin: 60 }],
  ['15 minutes prep 25 minutes cooking', { prepMin: 15, cookMin: 25 }],
  ['35 min Prep 10 min', { prepMin: 10, totalMin: 35 }],
  ['Makes 12 buns Rising time: about 2 hours', { servings: 12, restMin: 120 }],
  ['Feeds5/Ready in 1 hour 5 minutes', { servings: 5, totalMin: 65 }],
  ['Cook time: 10', { cookMin: 10 }],
  ['4pers.45 min (prép. 15 min)', { servings: 4, prepMin: 15, totalMin: 45 }],
  ['Temps de cuisson : 1h30', { cookMin: 90 }],
])('reads the fact line %j completely', (text, facts) => {
  expect(parseRecipeFacts(text)).toEqual({ ...facts, remainingText: '' })
})

test('returns the words that belong to no fact', () => {
  expect(parseRecipeFacts('By Zoë | Serves 2')).toEqual({ servings: 2, remainingText: 'By Zoë' })
})

test('finds no fact in a numbered step', () => {
  expect(parseRecipeFacts('5 Serve warm.')).toEqual({ remainingText: '5 Serve warm.' })
})

test('reads labelled facts in any order, with any separator', () => {
  const parts = fc.shuffledSubarray(['Serves 6', 'Prep 10 min', 'Cook: 1 hr', 'Total time 80 mins'], { minLength: 4 })
  fc.assert(
    fc.property(parts, fc.constantFrom(' ', ' · ', '|', ' / ', ', ', ' - '), (shuffledParts, separator) => {
      const facts = parseRecipeFacts(shuffledParts.join(separator))
      expect(facts).toEqual({ servings: 6, prepMin: 10, cookMin: 60, totalMin: 80, remainingText: '' })
    }),
  )
})

test('adds several resting times', () => {
  expect(parseRecipeFacts('Chill 1 hr, rise 2 hrs').restMin).toBe(180)
})

test('gives each of two adjacent labels to its own duration', () => {
  expect(parseRecipeFacts('30 min resting Cook: 40 min')).toMatchObject({ restMin: 30, cookMin: 40 })
})
