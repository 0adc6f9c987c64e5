import { isListLine, startsParagraph } from './linePredicates'
import { joinWrappedText, splitIntoRuns } from './sequences'

const MIN_PARAGRAPH_WORD_COUNT = 5
const MIN_SENTENCE_WORD_COUNT = 3

function isProse(lines) {
  const wordCount = lines.reduce((count, line) => count + line.words.length, 0)
  const minWordCount = lines.at(-1).endsSentence ? MIN_SENTENCE_WORD_COUNT : MIN_PARAGRAPH_WORD_COUNT
  return wordCount >= minWordCount && !lines.every(line => line.isAllCapitals)
}

/** Returns the prose between the last of `titleLines` and the first ingredient or step, or null. */
export function findDescription(lines, titleLines) {
  const startIndex = titleLines.at(-1)?.index ?? -1
  const laterLines = lines.filter(line => line.index > startIndex)
  const endIndex = laterLines.find(isListLine)?.index ?? Infinity
  const introductionLines = laterLines.filter(
    line =>
      (line.index < endIndex || line.isIntroduction) &&
      line.role === 'other' &&
      !line.factCertainty &&
      line.pageIndex === laterLines[0].pageIndex,
  )
  const paragraphs = splitIntoRuns(introductionLines, (line, run) => startsParagraph(line, run.at(-1))).filter(isProse)
  return paragraphs.map(paragraph => joinWrappedText(paragraph.map(line => line.text))).join('\n\n') || null
}
