import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { findServings } from '../facts/servings'
import { continuesCapitals, continuesSentence, isListLine, startsBlock } from './linePredicates'
import { sumEvidence } from './evidence'
import { joinWrappedText, splitIntoRuns } from './sequences'

const MIN_WRAPPED_FONT_SCALE = 1.15
const MAX_WRAPPED_FONT_RATIO = 1.25
// The font size of a word or two is measured less exactly.
const MAX_SHORT_LINE_FONT_RATIO = 1.5
const MAX_FONT_SCALE = 2
const MAX_TITLE_WORD_COUNT = 14
const MIN_INTRODUCTION_WORD_COUNT = 8
const MIN_LETTER_RATIO = 0.7
const MIN_MEAN_WORD_LENGTH = 3.2
const MIN_TITLE_SCORE = -1

const TITLE_EDGE_PATTERN = /^(?:recipe(?: for)?:)?[-—–=\s]+|[-—–=|·(,.\s]+$/gi

const countLetters = words => words.reduce((count, word) => count + word.length, 0)

const TITLE_EVIDENCE = [
  [4, title => Math.log2(Math.min(title.fontScale, MAX_FONT_SCALE))],
  [1.5, title => title.lines.some(line => line.hasFood)],
  [1, title => title.lines.at(-1).precedesFacts],
  [1.5, title => title.lines.at(-1).isRecipeHeading],
  [1.5, title => title.isRepeated],
  [1, title => title.precedesRecipe],
  [0.75, title => title.lines[0].isFirst],
  [0.5, title => title.lines[0].isAllCapitals],
  [-0.75, title => title.words.length === 1],
  [-2, title => title.lines[0].startsLowercase],
  [-2, title => title.lines[0].endsSentence && !title.lines[0].isAllCapitals && title.words.length > 3],
  [-2, title => title.isProse],
  [-2, title => title.words.length > MAX_TITLE_WORD_COUNT],
  [-3, title => /^["“(]|["”]$|:$/.test(title.text)],
  [-3, title => countLetters(title.words) < Math.max(3, MIN_LETTER_RATIO * title.text.length)],
  [-3, title => countLetters(title.words) < MIN_MEAN_WORD_LENGTH * title.words.length && !title.lines[0].hasFood],
  [-2, title => title.isAfterLists],
  [-2, title => title.isOnLaterPage],
]

function continuesTitle(line, previousLine) {
  const fontScales = [line.fontScale, previousLine.fontScale]
  const maxRatio = line.followsFullLine && line.words.length <= 2 ? MAX_SHORT_LINE_FONT_RATIO : MAX_WRAPPED_FONT_RATIO
  const isSameSize = Math.max(...fontScales) / Math.min(...fontScales) < maxRatio
  const isAdjacent = line.index === previousLine.index + 1 && !startsBlock(line) && !line.isMarkdownHeading
  const isWrappedCapitals = continuesCapitals(line, previousLine)
  return isAdjacent && isSameSize && (Math.min(...fontScales) >= MIN_WRAPPED_FONT_SCALE || isWrappedCapitals)
}

/** A title stands right above the introduction or the ingredients, and no sentence runs on from it. */
function describeNextLine(lastLine, lines) {
  const nextLine = lines[lastLine.index - lines[0].index + 1]
  if (!nextLine) return {}

  const isProse = continuesSentence(nextLine, lastLine) && lastLine.fontScale < MIN_WRAPPED_FONT_SCALE
  const startsIntroduction = nextLine.role === 'other' && nextLine.words.length >= MIN_INTRODUCTION_WORD_COUNT
  return { isProse, precedesRecipe: nextLine.role === 'ingredient' || startsIntroduction }
}

/** Returns the "Leek tart" of "Leek tart (serves 4)". */
function removeServings(text) {
  const [statement] = findServings(text)
  return (statement?.startIndex > 0 ? text.slice(0, statement.startIndex) : text).replace(TITLE_EDGE_PATTERN, '')
}

/** Returns { text, lines } for the title among the `lines` of one recipe, or null. */
export function findTitle(lines) {
  const firstListIndex = lines.find(isListLine)?.index ?? Infinity
  const otherLines = lines.filter(line => line.role === 'other' && !line.factCertainty)
  const lineCountsByText = new Map()
  for (const { text } of lines) lineCountsByText.set(text, (lineCountsByText.get(text) ?? 0) + 1)
  const titles = splitIntoRuns(otherLines, (line, run) => !continuesTitle(line, run.at(-1))).map(titleLines => ({
    lines: titleLines,
    text: joinWrappedText(titleLines.map(line => line.text)),
    words: titleLines.flatMap(line => line.words),
    fontScale: titleLines.reduce((sum, line) => sum + line.fontScale, 0) / titleLines.length,
    isRepeated: titleLines.length === 1 && lineCountsByText.get(titleLines[0].text) > 1,
    ...describeNextLine(titleLines.at(-1), lines),
    isAfterLists: titleLines[0].index > firstListIndex,
    isOnLaterPage: titleLines[0].pageIndex > lines[0].pageIndex,
  }))

  const scoredTitles = titles
    .filter(title => title.text.length <= MAX_TITLE_LENGTH)
    .map(title => ({ ...title, score: sumEvidence(TITLE_EVIDENCE, title) }))
  const bestTitle = scoredTitles.reduce((best, title) => (title.score > best.score ? title : best), {
    score: MIN_TITLE_SCORE,
  })
  return bestTitle.lines ? { text: removeServings(bestTitle.text), lines: bestTitle.lines } : null
}
