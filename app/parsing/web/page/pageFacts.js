import { parseRecipeFacts } from '../../facts/recipeFacts'

const MAX_FACT_LINE_LENGTH = 120
const MAX_OTHER_WORD_COUNT = 2
// How far from the start of the ingredient list a fact can be. Beyond that are teasers of other recipes.
const PRECEDING_LINE_COUNT = 40
const FOLLOWING_LINE_COUNT = 4

function readFactText(text) {
  if (text.length > MAX_FACT_LINE_LENGTH) return null
  const { remainingText, ...facts } = parseRecipeFacts(text)
  const factCount = Object.keys(facts).length
  const otherWordCount = remainingText.split(' ').filter(Boolean).length
  return factCount > 0 && otherWordCount <= MAX_OTHER_WORD_COUNT * factCount ? { facts, otherWordCount } : null
}

function readFactLines(lines) {
  const factsList = []
  for (let index = 0; index < lines.length; index += 1) {
    const [line, nextLine] = [lines[index], lines[index + 1]]
    const single = readFactText(line.text)
    // A label and its value are often separate blocks, in either order.
    const isPair =
      nextLine && nextLine.sharedDepth >= line.sharedDepth && /\d/.test(line.text) !== /\d/.test(nextLine.text)
    const pair = isPair
      ? readFactText(`${line.text.replace(/:$/, '')}${/\d/.test(line.text) ? ' ' : ': '}${nextLine.text}`)
      : null
    if (pair?.otherWordCount === 0) {
      factsList.push(pair.facts)
      index += 1
    } else if (single) {
      factsList.push(single.facts)
    }
  }
  return factsList
}

/** Returns those of { servings, prepMin, cookMin, restMin, totalMin } that the page states around `ingredientList`. */
export function readPageFacts(lines, ingredientList) {
  const { startIndex } = ingredientList.section
  const endIndex = ingredientList.lastLine.index + 1
  const precedingLines = lines.slice(Math.max(0, startIndex - PRECEDING_LINE_COUNT), Math.min(endIndex, startIndex + 8))
  const followingLines = lines.slice(endIndex, endIndex + FOLLOWING_LINE_COUNT)
  const read = someLines => readFactLines(someLines.filter(line => !line.isLink))
  // Later entries win, so the nearest preceding statement decides.
  return Object.assign({}, ...read(followingLines), ...read(precedingLines))
}
