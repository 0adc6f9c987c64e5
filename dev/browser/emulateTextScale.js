import { Dimensions } from 'react-native'

import { findElementProps } from './findElementProps'
import { ICON_FONT_FAMILY } from './loadFonts'

const TEXT_SELECTOR = '#root :is([dir=auto], [dir=auto] span, input, textarea)'

function scaleLength(length, scale) {
  return length.endsWith('px') ? `${parseFloat(length) * scale}px` : length
}

/** react-native-web drops maxFontSizeMultiplier, so it is read from the React elements above the DOM `element`. */
const getMaxScale = element => findElementProps(element, 'maxFontSizeMultiplier')?.maxFontSizeMultiplier ?? Infinity

function scaleTextElements(scale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)]
  elements.forEach(element => element.removeAttribute('data-scaled-text'))

  // Every size is read before any is written, because nested text inherits its size.
  const measurements = elements.map(element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element)
    return { element, fontFamily, fontSize, lineHeight }
  })

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (fontFamily.includes(ICON_FONT_FAMILY)) continue
    const elementScale = Math.min(scale, getMaxScale(element))
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, elementScale))
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, elementScale))
    element.setAttribute('data-scaled-text', '')
  }
}

/** Multiplies the size and line height of all text except icons by `scale`, as a phone's text size setting does. */
export function emulateTextScale(scale) {
  // react-native-web reports a fontScale of 1 and returns the same object until the window is resized.
  Dimensions.get('window').fontScale = scale

  const observer = new MutationObserver(() => scaleTextElements(scale))
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] })
}
