import { splitStepNumber } from '../text/listMarkers'

/** Returns `stepLines` with the sub-heading `title` in front of the first step, because a draft has no step sections. */
export function prependStepTitle(title, stepLines) {
  const titleText = splitStepNumber(title).text.replace(/[ :.]+$/, '')
  if (!/\p{L}/u.test(titleText) || stepLines.length === 0) return stepLines
  return [`${titleText}: ${splitStepNumber(stepLines[0]).text}`, ...stepLines.slice(1)]
}
