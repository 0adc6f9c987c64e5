import { getText, walkTree } from '../dom'

// Bounds how often one text node is read, which keeps the time linear on deeply nested properties.
const MAX_OPEN_PROPERTY_COUNT = 8

const isScope = ({ attribs }) => 'itemscope' in attribs || 'itemtype' in attribs
const splitTokens = text => text.trim().split(/\s+/)

// Property names come from the page, so an item has no prototype for "constructor" to collide with.
const createItem = ({ attribs }) => Object.assign(Object.create(null), { '@type': splitTokens(attribs.itemtype ?? '') })

function readValue(element) {
  const { attribs, name } = element
  if (name === 'img') return attribs.content || attribs['data-src'] || attribs.src
  if (name === 'link') return attribs.href
  return attribs.content || attribs.datetime || (name !== 'li' && attribs.value) || getText(element)
}

/**
 * Returns the top-level microdata items of `document` in the shape of JSON-LD, with every property as an array.
 * An item without properties has its text as `text`.
 */
export function readMicrodata(document) {
  const items = []
  const openItems = []
  let openPropertyCount = 0

  function enter(node) {
    if (!node.attribs) return
    const { itemprop } = node.attribs
    const owner = openItems[openItems.length - 1]
    const item = isScope(node) ? createItem(node) : null
    if (itemprop) openPropertyCount += 1

    if (owner && itemprop && openPropertyCount <= MAX_OPEN_PROPERTY_COUNT) {
      const value = item ?? readValue(node)
      for (const name of new Set(splitTokens(itemprop))) {
        owner[name] ??= []
        owner[name].push(value)
      }
    } else if (item) {
      items.push(item)
    }
    if (item) openItems.push(item)
  }

  function exit(node) {
    if (!node.attribs) return
    const item = isScope(node) ? openItems.pop() : null
    if (!node.attribs.itemprop) return

    const isEmptyItem = item && Object.keys(item).length === 1
    if (isEmptyItem && openPropertyCount <= MAX_OPEN_PROPERTY_COUNT) item.text = [readValue(node)]
    openPropertyCount -= 1
  }

  walkTree(document, { enter, exit })
  return items
}
