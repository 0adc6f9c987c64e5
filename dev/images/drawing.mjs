// SVG parts shared by the dish photos. The origin is the centre of the dish.

const GOLDEN_ANGLE_DEGREES = 137.508

/** Returns a repeatable pseudo-random number from `min` to `max` for each `seed`. */
export function getRandom(seed, min, max) {
  const value = Math.sin(seed * 12.9898 + 4.1) * 43758.5453
  return min + (value - Math.floor(value)) * (max - min)
}

/** Draws `count` items on a circle. `drawItem(index)` draws one at the origin, with the centre below it. */
export function drawRing(count, radius, drawItem) {
  const drawAtIndex = index =>
    `<g transform="rotate(${(index * 360) / count + radius + getRandom(index + radius, -1.5, 1.5)}) translate(0 ${-radius})">${drawItem(index)}</g>`
  return Array.from({ length: count }, (_, index) => drawAtIndex(index)).join('')
}

/** Draws `count` items spread over a disc, each with its own rotation and size. */
export function drawScatter(count, radius, drawItem) {
  function drawAtIndex(index) {
    const seed = index * 7 + count + radius
    const angle = index * GOLDEN_ANGLE_DEGREES + radius + getRandom(seed, -14, 14)
    const distance = radius * Math.sqrt((index + getRandom(seed + 1, 0.1, 0.9)) / count)
    return `<g transform="rotate(${angle}) translate(${distance}) rotate(${getRandom(seed + 2, 0, 360)}) scale(${getRandom(seed + 3, 0.8, 1.15)})">${drawItem(index)}</g>`
  }
  return Array.from({ length: count }, (_, index) => drawAtIndex(index)).join('')
}

export function defineGradient(id, colors) {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
  return `<radialGradient id="${id}" fx=".4" fy=".35">${stops.join('')}</radialGradient>`
}

export const addShadow = shapes => `<g filter="url(#shadow)">${shapes}</g>`
export const addTexture = shapes => `<g filter="url(#texture)">${shapes}</g>`
export const positionAt = (x, y, rotation, shapes) =>
  `<g transform="translate(${x} ${y}) rotate(${rotation})">${shapes}</g>`

export const LEAF = `
  <path d="M0 38C-34 20-30-22 0-44C30-22 34 20 0 38Z" fill="url(#leaf)"/>
  <path d="M0 44V-34M0 20L-15 4M0 20L15 4M0 0L-13-15M0 0L13-15" stroke="#a9cc78" stroke-width="1.5" fill="none" opacity=".7"/>`

export const FORK = `
  <path d="M-27-250h9l3 85h7l3-85h10l3 85h7l3-85h9c8 100 2 120-19 145c-4 120 14 260 8 330q-16 26-32 0c-6-70 12-210 8-330c-21-25-27-45-19-145Z" fill="url(#steel)"/>`

const COMMON_DEFINITIONS = `
  ${defineGradient('leaf', ['#6fa63f', '#47802b', '#2c5c1d'])}
  ${defineGradient('steel', ['#f1f1ee', '#b9b9b5', '#85857f'])}
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="3" dy="5" stdDeviation="4" flood-color="#2a1204" flood-opacity=".45"/></filter>
  <filter id="plateShadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="18" dy="24" stdDeviation="20" flood-opacity=".45"/></filter>
  <filter id="texture" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".045" numOctaves="4" result="noise"/>
    <feDisplacementMap in="SourceGraphic" in2="noise" scale="9" xChannelSelector="R" yChannelSelector="G" result="shape"/>
    <feDiffuseLighting in="noise" surfaceScale="2.2" diffuseConstant="1.17"><feDistantLight azimuth="230" elevation="58"/></feDiffuseLighting>
    <feComposite in2="shape" operator="arithmetic" k1="1"/>
  </filter>
  <filter id="woodGrain"><feTurbulence type="fractalNoise" baseFrequency=".003 .11" numOctaves="4"/><feColorMatrix values="0 0 0 0 .1 0 0 0 0 .05 0 0 0 0 0 .9 0 0 0 -.3"/></filter>
  <pattern id="weave" width="6" height="6" patternUnits="userSpaceOnUse"><path d="M0 0H6M0 0V6" stroke="#0002" stroke-width="2"/></pattern>
  <linearGradient id="daylight" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".14"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".2"/></linearGradient>`

/** Returns an HTML document that shows `food` on a plate, on a napkin, on a wooden table with `props` around it. */
export function renderTableScene({ tableColor, napkinColor, plateColor, definitions, food, props }) {
  const bounds = 'x="-600" y="-450" width="1200" height="900"'
  const napkin = `
    <rect width="560" height="760" rx="8" fill="${napkinColor}"/><rect width="560" height="760" fill="url(#weave)"/>
    <path d="M40 0V760M58 0V760M502 0V760M520 0V760" stroke="#fff9" stroke-width="7"/>`

  return `<main style="width: 1200px; height: 900px"><svg viewBox="-600 -450 1200 900">
    <defs>${COMMON_DEFINITIONS}${definitions.join('')}</defs>
    <rect ${bounds} fill="${tableColor}"/><rect ${bounds} filter="url(#woodGrain)"/>
    <path d="M-600-260H600M-600 20H600M-600 300H600" stroke="#0004" stroke-width="3"/>
    ${addShadow(positionAt(-640, -130, -14, napkin))}
    <circle r="385" fill="${plateColor}" filter="url(#plateShadow)"/>
    <circle r="379" fill="none" stroke="#fff8" stroke-width="4"/><circle r="318" fill="#0001" stroke="#0001" stroke-width="10"/>
    ${food}${addShadow(props)}
    <rect ${bounds} fill="url(#daylight)"/>
  </svg></main>`
}
