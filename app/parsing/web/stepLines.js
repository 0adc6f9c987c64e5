import { splitStepNumber } from '../text/listMarkers'

/** Returns whether `line` is more than a step number. */
export const hasStepText = line => /\p{L}/u.test(splitStepNumber(line).text)

/** Returns `stepLines` with the sub-heading `title` in front of the first step, because a draft has no step sections. */
export function prependStepTitle(title, stepLines) {
  if (!hasStepText(title) || stepLines.length === 0) return stepLines
  const titleText = splitStepNumber(title).text.replace(/ ?[:.]$/, '')
  return [`${titleText}: ${splitStepNumber(stepLines[0]).text}`, ...stepLines.slice(1)]
}
