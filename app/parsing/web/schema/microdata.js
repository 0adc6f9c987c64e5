import { getText, walkTree } from '../dom'

// Both limits bound how often one text node is read, which keeps the time linear on deeply nested markup.
const MAX_OPEN_PROPERTY_COUNT = 8
const URL_ATTRIBUTE_BY_TAG_NAME = { img: 'src', link: 'href' }

const isScope = element => 'itemscope' in element.attribs || 'itemtype' in element.attribs

function readValue(element) {
  const { attribs, name } = element
  return attribs.content || attribs.datetime || attribs[URL_ATTRIBUTE_BY_TAG_NAME[name]] || getText(element)
}

/** Returns the microdata items of `document` in the shape of JSON-LD, with every property as an array. */
export function readMicrodata(document) {
  const items = []
  const scopes = []
  let openPropertyCount = 0
  walkTree(document, {
    enter(node) {
      if (!node.attribs) return
      const owner = scopes[scopes.length - 1]
      const item = isScope(node) ? { '@type': (node.attribs.itemtype ?? '').trim().split(/\s+/) } : null
      const propertyNames = node.attribs.itemprop?.match(/[a-z]+/gi)
      if (propertyNames) openPropertyCount += 1
      if (owner && propertyNames && openPropertyCount <= MAX_OPEN_PROPERTY_COUNT) {
        const value = item ?? readValue(node)
        for (const name of propertyNames) (owner[name.toLowerCase()] ??= []).push(value)
      } else if (item) {
        items.push(item)
      }
      if (item) scopes.push(item)
    },
    exit(node) {
      if (!node.attribs) return
      if (node.attribs.itemprop?.match(/[a-z]+/gi)) openPropertyCount -= 1
      if (isScope(node)) scopes.pop()
    },
  })
  return items
}
