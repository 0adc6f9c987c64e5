import { findTimers } from '../../../app/parsing/steps/findTimers'

const findSeconds = text => findTimers(text).map(timer => timer.durationMs / 1000)

test.each([
  ['Simmer for 15 minutes.', [900]],
  ['Bake for 1 hr 10.', [4200]],
  ['Fry for 10–12 min.', [600]],
  ['Blitz for 30 seconds to 1 minute.', [30]],
  ['Boil for 7 minutes, then rest for half an hour.', [420, 1800]],
  ['Rest for 5 minutes before serving.', [300]],
])('offers a timer for each wait in "%s"', (text, expectedSeconds) => {
  expect(findSeconds(text)).toEqual(expectedSeconds)
})

test.each([
  ['a frequency', 'Stir every 10 minutes.'],
  ['the end of another wait', 'Add the peas for the last 2 minutes.'],
  ['a difference', 'Boil for 1 min less than the packet says.'],
  ['a point in time', 'You can make this 2 hours ahead.'],
  ['a storage limit', 'It keeps for up to 12 hours.'],
  ['more than a day', 'Cure for 3 days.'],
  ['a moment', 'Pulse for 2 seconds.'],
])('offers no timer for %s', (description, text) => {
  expect(findSeconds(text)).toEqual([])
})

test('offers only the minimum of a wait with an upper limit', () => {
  expect(findSeconds('Chill for 1 hour or up to 8 hours.')).toEqual([3600])
})

test.each([
  ['Bake the crust for 15 minutes.', 'bake the crust'],
  ['Melt the butter, add the leeks and cook gently for 15 minutes.', 'cook'],
  ['Simmer over low heat for 20 minutes.', 'simmer'],
  ['Bake until starting to brown, about 30 minutes.', 'bake'],
  ['Simmer with the rest of the stock for 5 minutes.', 'simmer'],
  ['Fry the onions. Set aside for 5 minutes.', ''],
])('labels "%s" as "%s"', (text, expectedLabel) => {
  expect(findTimers(text)[0].label).toBe(expectedLabel)
})

test('does not take metres for minutes', () => {
  expect(findTimers('Roll the dough into a 1 m rope.')).toEqual([])
})
