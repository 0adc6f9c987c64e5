const TEMPERATURE_PATTERN = new RegExp(
  [
    /(-|−)?\b(\d{1,3}(?:[.,]\d(?!\d))?)/,
    /(?: ?(?:-|–|to) ?(\d{2,3}))?/,
    /( ?(?:[°º˚]|degrees?|deg\b\.?))?/,
    /(?: ?(℃|℉|(?:celsius|centigrade|fahrenheit|c|f)(?![a-zà-ÿ])))?/,
  ]
    .map(part => part.source)
    .join(''),
  'gi',
)

// No domestic oven reaches this many degrees Celsius, so a higher value without a scale is Fahrenheit.
const MAX_OVEN_CELSIUS = 290
const MIN_OVEN_CELSIUS = 120
// Without a degree sign, a smaller number before "c" is a number of cups.
const MIN_DEGREES_WITHOUT_SIGN = 50
// Spans the difference between a fan and a conventional setting: "160C fan/350F".
const MAX_EQUIVALENT_DISTANCE_CELSIUS = 25
const CELSIUS_DIAL_STEP = 10
const FAHRENHEIT_DIAL_STEP = 25
const TARGET_SCALES = { metric: 'C', imperial: 'F' }

const roundToStep = (value, step) => Math.round(value / step) * step
const toCelsius = (degrees, scale) => (scale === 'C' ? degrees : ((degrees - 32) * 5) / 9)

/** An oven dial setting converts to a dial setting. A thermometer reading (meat, sugar) converts to the degree. */
function convertDegrees(degrees, scale) {
  const dialStep = scale === 'C' ? CELSIUS_DIAL_STEP : FAHRENHEIT_DIAL_STEP
  const isDialSetting = degrees % dialStep === 0 && toCelsius(degrees, scale) >= MIN_OVEN_CELSIUS
  if (scale === 'F') return roundToStep(toCelsius(degrees, scale), isDialSetting ? CELSIUS_DIAL_STEP : 1)

  const fahrenheit = (degrees * 9) / 5 + 32
  if (!isDialSetting) return Math.round(fahrenheit)
  const dialSetting = roundToStep(fahrenheit, FAHRENHEIT_DIAL_STEP)
  return Math.abs(dialSetting - fahrenheit) < 10 ? dialSetting : roundToStep(fahrenheit, 10)
}

function readScale(degrees, degreeSign, scaleName) {
  if (!scaleName) return degreeSign && degrees > MAX_OVEN_CELSIUS ? 'F' : null
  if (!degreeSign && /^[cf]$/i.test(scaleName) && degrees < MIN_DEGREES_WITHOUT_SIGN) return null
  return /^[f℉]/i.test(scaleName) ? 'F' : 'C'
}

function findTemperatures(text) {
  return [...text.matchAll(TEMPERATURE_PATTERN)].flatMap(match => {
    const [matchedText, minusSign, digits, maxDigits, degreeSign, scaleName] = match
    const degrees = Number(digits.replace(',', '.'))
    const isNegative = minusSign && text[match.index - 1] === ' ' && degrees < MIN_DEGREES_WITHOUT_SIGN
    const values = [isNegative ? -degrees : degrees, ...(maxDigits ? [Number(maxDigits)] : [])]
    const scale = readScale(values[0], degreeSign, scaleName)
    const isDecimalPart = /\d[.,]$/.test(text.slice(Math.max(0, match.index - 2), match.index))
    if (!scale || isDecimalPart) return []
    return [{ values, scale, celsius: toCelsius(values[0], scale), endOffset: match.index + matchedText.length }]
  })
}

/** Returns `stepText` with the equivalent in `unitSystem` after each temperature given only in the other scale. */
export function addTemperatureEquivalents(stepText, unitSystem) {
  const targetScale = TARGET_SCALES[unitSystem]
  if (!targetScale) return stepText

  const temperatures = findTemperatures(stepText)
  const statedValues = [
    ...new Set(temperatures.filter(({ scale }) => scale === targetScale).map(({ celsius }) => celsius)),
  ]
  const hasEquivalent = ({ celsius }) =>
    statedValues.some(statedCelsius => Math.abs(statedCelsius - celsius) <= MAX_EQUIVALENT_DISTANCE_CELSIUS)

  let result = ''
  let offset = 0
  for (const { values, scale, endOffset } of temperatures.filter(temperature => !hasEquivalent(temperature))) {
    const equivalent = values.map(degrees => convertDegrees(degrees, scale)).join('–')
    result += `${stepText.slice(offset, endOffset)} (${equivalent}°${targetScale})`
    offset = endOffset
  }
  return result + stepText.slice(offset)
}
