import { isFoodWord, splitWords } from '../text/vocabulary'
import { findBoxesAbove, findBoxesBelow } from './geometry/neighbors'

const MAX_MARGIN_OFFSET_EM = 1.5
const MAX_RUNNING_HEAD_WORD_COUNT = 6
const PAGE_NUMBER_PATTERN = /^\d{1,3}(?![.)\d/])\W+\p{Lu}|\p{L}\W+\d{2,3}$|\p{L} ?[|·•] ?\d$/u
const PRICED_ITEM_PATTERN = /\s[$£€]?\d+[.,]\d\d$/

/** Returns whether `text` is a speck, an ornament or a page number, and not a word. */
export function isStrayMark(text) {
  const words = splitWords(text)
  return /\d/.test(text)
    ? words.length === 0 && !/[.)]$/.test(text)
    : words.every(word => word.length <= 2) && text.length < 3
}

export const isPricedItem = text => PRICED_ITEM_PATTERN.test(text)

/** Removes the lines that stand alone at the top or the foot of the page, with a page number. */
export function removeRunningHeads(boxes) {
  const isNear = (box, edgeBox) => Math.abs(box.y - edgeBox.y) < MAX_MARGIN_OFFSET_EM * box.em
  const isAloneAtEdge = box =>
    (isNear(box, boxes[0]) && findBoxesBelow(boxes, box).length === 0) ||
    (isNear(box, boxes.at(-1)) && findBoxesAbove(boxes, box).length === 0)
  const isRunningHead = box => {
    const words = splitWords(box.text)
    const isShortName = words.length <= MAX_RUNNING_HEAD_WORD_COUNT && !/^(?:serv|makes|feeds|step)/i.test(box.text)
    return (
      PAGE_NUMBER_PATTERN.test(box.text) &&
      isShortName &&
      isAloneAtEdge(box) &&
      !(isNear(box, boxes[0]) && words.some(isFoodWord))
    )
  }
  return boxes.filter(box => !isRunningHead(box))
}
