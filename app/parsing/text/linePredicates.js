// Questions that several stages ask about the lines of createLines.js.

export const hasMarker = line => line.hasBullet || line.stepNumber !== null

export const startsInstruction = line => line.startsWithInstruction && !line.startsLowercase

/** Returns whether `line` starts with a measure or with a count of a food. */
export const isMeasured = line => line.startsWithMeasure || (line.startsWithAmount && line.hasFood)

export const isListLine = line => line.role === 'ingredient' || line.role === 'step'

export const hasRole = (lines, role) => lines.some(line => line.role === role)

export const startsBlock = line => line.breakBefore === 'gap' || line.breakBefore === 'column'

/** Returns whether `line` carries on the sentence of `previousLine`. */
export function continuesSentence(line, previousLine) {
  if (!previousLine || hasMarker(line) || line.breakBefore === 'gap') return false
  if (previousLine.isOpenEnded)
    return line.startsLowercase || !(line.breakBefore === 'column' || (line.breakBefore && line.startsWithInstruction))
  return line.startsLowercase && (line.followsFullLine || (line.breakBefore === 'column' && !previousLine.endsSentence))
}

/** Returns whether `line` is the rest of a heading in capitals. */
export const continuesCapitals = (line, previousLine) =>
  line.isAllCapitals && previousLine.isAllCapitals && line.followsFullLine && !line.factCertainty

export function startsParagraph(line, previousLine) {
  if (line.index !== previousLine.index + 1 || startsBlock(line)) return true
  return !continuesSentence(line, previousLine) && (line.breakBefore !== null || !line.followsFullLine)
}
