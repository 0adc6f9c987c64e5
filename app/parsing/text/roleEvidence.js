// What speaks for and against each role of a line, as [weight, test]. A weight of 3 or more usually decides alone.
import { countWords, METHOD_WORDS, NARRATIVE_WORDS, REMARKS } from './vocabulary'

export const MIN_HEADING_FONT_SCALE = 1.35
const MAX_SHORT_WORD_COUNT = 6
const MAX_COUNTED_WORDS = 3

const isShort = line => line.words.length <= MAX_SHORT_WORD_COUNT
const countUpTo = (line, wordSet) => Math.min(MAX_COUNTED_WORDS, countWords(line.words, wordSet))
const startsInstruction = line => line.startsWithInstruction && !line.startsLowercase
const isLarge = line => line.fontScale >= MIN_HEADING_FONT_SCALE && !line.startsWithMeasure

const INGREDIENT_EVIDENCE = [
  [2, line => line.section === 'ingredients'],
  [3, line => line.startsWithMeasure || line.amountCell],
  [1.5, line => line.startsWithAmount && line.hasFood],
  [3, line => line.amountCell === null && line.hasFood],
  [0.5, line => line.startsWithAmount],
  [2, line => line.startsWithUnit && line.hasFood && !line.startsWithAmount],
  [1.5, line => line.hasFood && isShort(line)],
  [1, line => countWords(line.words, REMARKS) > 0],
  [0.5, line => line.hasBullet || line.sectionTitle],
  [-0.7, line => countUpTo(line, METHOD_WORDS)],
  [-1, line => !isShort(line) && !line.startsWithAmount],
  [-1.5, line => !isShort(line) && !line.startsWithAmount && line.endsSentence && line.startsUppercase],
  [-3, line => line.factCertainty],
]

const STEP_EVIDENCE = [
  [2, line => line.section === 'steps'],
  [3, line => line.stepNumber !== null && !line.startsWithAmount],
  [1.5, startsInstruction],
  [1.5, line => startsInstruction(line) && (line.endsSentence || line.words.length > 3)],
  [1.5, line => line.hasLaterInstruction],
  [0.4, line => countUpTo(line, METHOD_WORDS)],
  [0.7, line => !isShort(line) || line.endsSentence],
]

const OTHER_EVIDENCE = [
  [0.5, () => true],
  [2, line => line.section === 'nutrition'],
  [1, line => countUpTo(line, NARRATIVE_WORDS)],
  [3, isLarge],
  [4, line => line.isFirst && !line.hasBullet && !line.startsWithAmount && !line.endsSentence && !line.section],
  [2, line => line.precedesFacts && !line.startsWithAmount],
]

export const EVIDENCE_BY_ROLE = { other: OTHER_EVIDENCE, ingredient: INGREDIENT_EVIDENCE, step: STEP_EVIDENCE }
