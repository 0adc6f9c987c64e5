import { addTemperatureEquivalents } from '../../../app/domain/quantities/temperatures'

test.each([
  ['Heat the oven to 350°F.', 'Heat the oven to 350°F (180°C).'],
  ['Bake at 425 degrees F for 20 minutes', 'Bake at 425 degrees F (220°C) for 20 minutes'],
  ['Bake at 400 degrees for an hour', 'Bake at 400 degrees (200°C) for an hour'],
  ['Fry at 350-375F', 'Fry at 350-375F (180–190°C)'],
  ['Roast to 165°F inside', 'Roast to 165°F (74°C) inside'],
  ['Start at 450°F (230°C), then lower to 325°F', 'Start at 450°F (230°C), then lower to 325°F (160°C)'],
])('adds Celsius to %j', (stepText, expected) => {
  expect(addTemperatureEquivalents(stepText, 'metric')).toBe(expected)
})

test.each([
  ['Heat the oven to 180C.', 'Heat the oven to 180C (350°F).'],
  ['Bake at 220 °C', 'Bake at 220 °C (425°F)'],
  ['Boil to 118℃', 'Boil to 118℃ (244°F)'],
  ['Freeze at -18°C', 'Freeze at -18°C (0°F)'],
])('adds Fahrenheit to %j', (stepText, expected) => {
  expect(addTemperatureEquivalents(stepText, 'imperial')).toBe(expected)
})

test.each([
  ['Heat the oven to 350°F', 'asWritten'],
  ['Heat the oven to 180°C', 'metric'],
  ['Heat the oven to 225°F (107.2°C)', 'metric'],
  ['Heat the oven to 180C/160C fan/350F', 'imperial'],
  ['Heat the oven to 200 degrees', 'imperial'],
  ['Turn the dough 90°', 'metric'],
  ['Add 2 c flour and 100 chocolate chips', 'imperial'],
])('does not change %j with the setting %s', (stepText, unitSystem) => {
  expect(addTemperatureEquivalents(stepText, unitSystem)).toBe(stepText)
})
