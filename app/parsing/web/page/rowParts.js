import { splitIntoRuns } from '../../text/sequences'
import { hasLetter, startsWithAmount } from './lineKinds'

// Pages often set the amount, the name and the note of one ingredient as separate blocks.
const MAX_PART_COUNT = 3
const BARE_AMOUNT_PATTERN = /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ .,/–-]{0,9}[\p{L}.()]{0,10}$/u

const isBareAmount = ({ text }) => BARE_AMOUNT_PATTERN.test(text)

function joinParts(parts, shape) {
  const amountPart = parts.find(isBareAmount)
  const isAmountLast = amountPart && !startsWithAmount(parts[0])
  const orderedParts = isAmountLast ? [amountPart, ...parts.filter(part => part !== amountPart)] : parts
  const isBold = parts.every(part => part.isBold)
  return { ...parts[0], shape, isBold, text: orderedParts.map(part => part.text).join(' ') }
}

function isOneRow(parts) {
  const [{ listItem, headingLevel, text }] = parts
  const rowCount = parts.filter(part => startsWithAmount(part) && hasLetter(part)).length
  return listItem && !headingLevel && !text.endsWith(':') && parts.length <= MAX_PART_COUNT && rowCount <= 1
}

function joinListItems(lines) {
  const items = splitIntoRuns(lines, (line, run) => !line.listItem || line.listItem !== run[0].listItem)
  return items.flatMap(parts => (isOneRow(parts) ? joinParts(parts, `li@${parts[0].listItemDepth}`) : parts))
}

/** Returns whether `first` and `second` are an amount and a name in an element of their own. */
function isPair(first, second, nextLine) {
  if (!second || first.headingLevel || startsWithAmount(first) === startsWithAmount(second)) return false
  const isEnclosed = second.sharedDepth > Math.max(first.sharedDepth, nextLine?.sharedDepth ?? 0)
  return isEnclosed && (isBareAmount(first) || isBareAmount(second))
}

/** Returns page `lines` with the parts of each ingredient row joined into one line, amount first. */
export function joinRowParts(lines) {
  const items = joinListItems(lines)
  const rows = []
  for (let index = 0; index < items.length; index += 1) {
    const [first, second, nextLine] = items.slice(index, index + 3)
    if (isPair(first, second, nextLine)) {
      // A row without an amount has the shape of a name.
      rows.push(joinParts([first, second], (isBareAmount(first) ? second : first).shape))
      index += 1
    } else {
      rows.push(first)
    }
  }
  return rows
}
