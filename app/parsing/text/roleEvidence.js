// What speaks for and against each role of a line, as [weight, test]. A weight of 3 or more usually decides alone.
import { startsInstruction } from './linePredicates'
import { countWords, hasAnyWord, isCompoundFood, METHOD_WORDS, NARRATIVE_WORDS, REMARKS, STAPLES } from './vocabulary'

export const MIN_HEADING_FONT_SCALE = 1.35
export const MAX_HEADING_WORD_COUNT = 10
const MAX_SHORT_WORD_COUNT = 6
const MAX_NAME_WORD_COUNT = 10
const MAX_MATCH_COUNT = 3
const TITLE_CASE_PATTERN = /^\p{Lu}\S*(?: \p{Lu}\S*| [^\s\p{Lu}]\S{0,3})* \p{Lu}[^\s.]*$/u

// "sea salt and freshly ground black pepper" is long, but has nothing of a sentence.
const isLongName = line =>
  line.words.length <= MAX_NAME_WORD_COUNT &&
  line.hasFood &&
  !(line.endsSentence || line.startsWithInstruction || line.isOpenEnded || hasAnyWord(line.words, METHOD_WORDS))
const isShort = line => line.words.length <= MAX_SHORT_WORD_COUNT || isLongName(line)
const countUpTo = (line, wordSet) => Math.min(MAX_MATCH_COUNT, countWords(line.words, wordSet))
const isLarge = line => line.fontScale >= MIN_HEADING_FONT_SCALE && !line.startsWithMeasure

// "Rhubarb and Custard Traybake" names a dish, and "Olive Oil" an ingredient.
const isDishName = line =>
  line.words.length > 1 &&
  (line.isAllCapitals || TITLE_CASE_PATTERN.test(line.text)) &&
  !(line.hasBullet || line.sectionTitle || line.startsWithUnit || hasAnyWord(line.words, STAPLES)) &&
  !(line.words.length === 2 && isCompoundFood(...line.words))

const INGREDIENT_EVIDENCE = [
  [2, line => line.section === 'ingredients'],
  [3, line => line.section === 'ingredients' && line.hasBullet && !line.startsWithInstruction && !line.endsSentence],
  [3, line => line.startsWithMeasure || line.amountCell],
  [1.5, line => line.startsWithAmount && line.hasFood],
  [3, line => line.amountCell === null && line.hasFood],
  [2, line => line.startsWithUnit && line.hasFood && !line.startsWithAmount],
  [1.5, line => line.hasFood && isShort(line)],
  [1, line => hasAnyWord(line.words, REMARKS)],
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
  [1, line => countUpTo(line, NARRATIVE_WORDS)],
  [3, isLarge],
  [4, line => line.isFirst && !line.hasBullet && !line.startsWithAmount && !line.endsSentence && !line.section],
  [4, line => line.precedesAmounts && !line.section && isDishName(line)],
  [2, line => line.precedesFacts && !line.startsWithAmount],
]

export const EVIDENCE_BY_ROLE = { other: OTHER_EVIDENCE, ingredient: INGREDIENT_EVIDENCE, step: STEP_EVIDENCE }
