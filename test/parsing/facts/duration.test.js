import fc from 'fast-check'
import { findDurations, parseDuration } from '../../../app/parsing/facts/duration'

const findTexts = text => findDurations(text).map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))

describe('parseDuration', () => {
  test.each([
    ['PT1H10M', 70],
    ['PT2700S', 45],
    ['P2D', 2880],
    ['P0Y0M0DT0H35M0.000S', 35],
    ['PT0.5H', 30],
    ['PT0M', 0],
    ['PT1 hour 5 minutes', 65],
    ['1 hr 10', 70],
    ['1h30', 90],
    ['2h20min', 140],
    ['1hour', 60],
    ['1½ hours', 90],
    ['1 1/2 hours', 90],
    ['11/2 hours', 90],
    ['1,5 Stunden', 90],
    ['1 hour, 15 minutes', 75],
    ['an hour and a half', 90],
    ['about twenty minutes', 20],
    ['1\u00a0heure et 5\u00a0minutes', 65],
    ['1:30', 90],
    [' 45 ', 45],
  ])('reads %j as %d minutes', (text, minutes) => {
    expect(parseDuration(text)).toBe(minutes)
  })

  test.each([
    ['20-25', 25],
    ['20 to 25 mins', 25],
    ['PT20-25M', 25],
    ['45 minutes to 1 hour', 60],
    ['1 hour 15-20 minutes', 80],
  ])('takes the upper end of %j', (text, minutes) => {
    expect(parseDuration(text)).toBe(minutes)
  })

  test.each(['', 'PT', 'overnight', '4 servings', '-PT5M', 'PT-3H10M', '-5'])('returns null for %j', text => {
    expect(parseDuration(text)).toBeNull()
  })

  test('gives the same minutes for every spelling of a duration', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99 }), fc.integer({ min: 10, max: 59 }), (hours, minutes) => {
        const texts = [`PT${hours}H${minutes}M`, `${hours}h${minutes}`, `${hours} HRS ${minutes} Mins.`]
        expect(texts.map(parseDuration)).toEqual(texts.map(() => hours * 60 + minutes))
      }),
    )
  })

  test('returns null or a non-negative integer for any text', () => {
    const fragment = fc.constantFrom(...'0 1 12 ½ / 1/2 - . , : h min PT P to a half'.split(' '), ' ')
    fc.assert(
      fc.property(fc.string({ unit: fragment }), text => {
        expect(String(parseDuration(text))).toMatch(/^(null|\d+)$/)
      }),
    )
  })
})

describe('findDurations', () => {
  test('returns the position and both ends of a range', () => {
    expect(findDurations('Bake 10–12 min.')).toEqual([{ startIndex: 5, endIndex: 14, seconds: 600, maxSeconds: 720 }])
  })

  test('returns no maxSeconds for a single value', () => {
    expect(findDurations('30 seconds')).toEqual([{ startIndex: 0, endIndex: 10, seconds: 30, maxSeconds: null }])
  })

  test.each([
    ['Rest for half an hour, then fry 2 more minutes.', ['half an hour', '2 more minutes']],
    ['Simmer 1 hr 10 until soft.', ['1 hr 10']],
    ['Roast 1 hour 200°C.', ['1 hour']],
    ['Cook 5 minutes and 5 minutes again.', ['5 minutes', '5 minutes']],
    ['Oven at 180 - 25 minutes.', ['25 minutes']],
    ['Œufs: sauté 2 à 3 min.', ['2 à 3 min']],
    ['Add a second egg and 2 ham slices; I am told that often minutes matter.', []],
  ])('finds the durations in %j', (text, expectedTexts) => {
    expect(findTexts(text)).toEqual(expectedTexts)
  })

  test('keeps indexes valid after any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), prefix => {
        expect(findTexts(`${prefix}; wait 15 minutes`).pop()).toBe('15 minutes')
      }),
    )
  })
})

test.each([
  ['thirty-five minutes', 35],
  ['twenty five minutes', 25],
  ['ninety minutes', 90],
  ['2 weeks', 20_160],
  ['45:00', 45],
  ['1 hour 30 cm from the fan', 60],
  ['1 hour, 15 minutes before the end', 60],
])('reads the whole of the first duration in %j, and no more', (text, minutes) => {
  expect(parseDuration(text)).toBe(minutes)
})
