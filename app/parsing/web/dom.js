import { createWordSet } from '../../domain/createWordSet'

// Elements whose content is not text that a reader of the page sees.
const HIDDEN_TAG_NAMES = createWordSet('script style template noscript svg iframe object head select textarea')

const BLOCK_TAG_NAMES = createWordSet(`
  address article aside blockquote br dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6
  header hr li main nav ol p pre section summary table tr ul
`)

export const isHiddenElement = node => HIDDEN_TAG_NAMES.has(node.name)
export const isBlockElement = node => BLOCK_TAG_NAMES.has(node.name)
export const collapseWhitespace = text =>
  text
    .replace(/[\u200b\ufeff\u00ad]/g, '')
    .replace(/\s+/g, ' ')
    .trim()

/**
 * Visits the descendants of `root` in document order, without recursion, so that deep nesting cannot overflow the
 * stack. When `enter(node)` returns false, the node's children and its `exit(node)` call are skipped.
 */
export function walkTree(root, { enter, exit }) {
  let node = root.children[0]
  while (node) {
    const isEntered = enter(node) !== false
    if (isEntered && node.children?.length) {
      node = node.children[0]
      continue
    }
    if (isEntered) exit?.(node)
    while (!node.next && node.parent !== root) {
      node = node.parent
      exit?.(node)
    }
    node = node.next
  }
}

/** Returns the descendant elements of `root` that satisfy `predicate`, in document order. */
export function findElements(root, predicate) {
  const elements = []
  walkTree(root, {
    enter(node) {
      if (node.attribs && predicate(node)) elements.push(node)
    },
  })
  return elements
}

/** Returns the visible text below `root`, with a line feed at each block boundary. */
export function getText(root, { keepsLineFeeds = false } = {}) {
  let text = ''
  const appendBoundary = node => {
    if (isBlockElement(node)) text += '\n'
    else if (node.name === 'td' || node.name === 'th') text += ' '
  }
  walkTree(root, {
    enter(node) {
      if (node.type === 'text') text += keepsLineFeeds ? node.data : node.data.replace(/\s+/g, ' ')
      appendBoundary(node)
      return !isHiddenElement(node)
    },
    exit: appendBoundary,
  })
  return text
}
