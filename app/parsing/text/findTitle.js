import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { findServings } from '../facts/servings'
import { startsBlock } from './createLine'
import { sumEvidence } from './evidence'
import { joinWrappedText, splitIntoRuns } from './sequences'

const MIN_WRAPPED_FONT_SCALE = 1.15
const MAX_WRAPPED_FONT_RATIO = 1.25
const MAX_FONT_SCALE = 2
const MAX_TITLE_WORD_COUNT = 14
const MIN_LETTER_RATIO = 0.7
const MIN_MEAN_WORD_LENGTH = 3.2
const MIN_TITLE_SCORE = -1

const EDGE_PUNCTUATION_PATTERN = /^[-—–=\s]+|[-—–=|·(,.\s]+$/g

const countLetters = words => words.reduce((count, word) => count + word.length, 0)

const TITLE_EVIDENCE = [
  [4, title => Math.log2(Math.min(title.fontScale, MAX_FONT_SCALE))],
  [1.5, title => title.lines.some(line => line.hasFood)],
  [1, title => title.lines.at(-1).precedesFacts],
  [1.5, title => title.lines.at(-1).isRecipeHeading],
  [0.75, title => title.lines[0].isFirst],
  [0.5, title => title.lines[0].isAllCapitals],
  [-0.75, title => title.words.length === 1],
  [-2, title => title.lines[0].startsLowercase],
  [-2, title => title.lines[0].endsSentence && !title.lines[0].isAllCapitals && title.words.length > 3],
  [-2, title => title.words.length > MAX_TITLE_WORD_COUNT],
  [-3, title => /^["“]|["”]$|:$/.test(title.text)],
  [-3, title => countLetters(title.words) < Math.max(3, MIN_LETTER_RATIO * title.text.length)],
  [-3, title => countLetters(title.words) < MIN_MEAN_WORD_LENGTH * title.words.length && !title.lines[0].hasFood],
  [-2, title => title.isAfterLists],
  [-2, title => title.isOnLaterPage],
]

function continuesTitle(line, previousLine) {
  const fontScales = [line.fontScale, previousLine.fontScale]
  const isSameSize = Math.max(...fontScales) / Math.min(...fontScales) < MAX_WRAPPED_FONT_RATIO
  const isAdjacent = line.index === previousLine.index + 1 && !startsBlock(line) && !line.isMarkdownHeading
  return isAdjacent && isSameSize && Math.min(...fontScales) >= MIN_WRAPPED_FONT_SCALE
}

/** Splits "Leek tart (serves 4)" into its `text` and `factsText`. */
function splitOffServings(fullText) {
  const [statement] = findServings(fullText)
  const text = statement?.startIndex > 0 ? fullText.slice(0, statement.startIndex) : fullText
  return { text: text.replace(EDGE_PUNCTUATION_PATTERN, ''), factsText: fullText.slice(text.length) }
}

/** Returns { text, factsText, lines } for the title among the `lines` of one recipe, or null. */
export function findTitle(lines) {
  const firstListIndex = lines.find(line => line.role === 'ingredient' || line.role === 'step')?.index ?? Infinity
  const otherLines = lines.filter(line => line.role === 'other' && !line.factCertainty)
  const titles = splitIntoRuns(otherLines, (line, run) => !continuesTitle(line, run.at(-1))).map(titleLines => ({
    lines: titleLines,
    text: joinWrappedText(titleLines.map(line => line.text)),
    words: titleLines.flatMap(line => line.words),
    fontScale: titleLines.reduce((sum, line) => sum + line.fontScale, 0) / titleLines.length,
    isAfterLists: titleLines[0].index > firstListIndex,
    isOnLaterPage: titleLines[0].pageIndex > lines[0].pageIndex,
  }))

  const scoredTitles = titles
    .filter(title => title.text.length <= MAX_TITLE_LENGTH)
    .map(title => ({ ...title, score: sumEvidence(TITLE_EVIDENCE, title) }))
  const bestTitle = scoredTitles.reduce((best, title) => (title.score > best.score ? title : best), {
    score: MIN_TITLE_SCORE,
  })
  return bestTitle.lines ? { ...splitOffServings(bestTitle.text), lines: bestTitle.lines } : null
}
