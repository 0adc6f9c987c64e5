import { collapseWhitespace, isBlockElement, isHiddenElement, walkTree } from '../dom'

// Several times the length of a long recipe page. It bounds the work on a page of several megabytes.
const MAX_LINE_COUNT = 10_000
const SKIPPED_TAG_NAMES = new Set(['nav', 'footer', 'button', 'figcaption', 'dialog'])
const SKIPPED_CLASS_PATTERN =
  /(?:^|\s)(?:comments(?:[-_](?:area|section))?|comment-?list|reviews|sr-only|screen-reader-text|visually-?hidden)(?:\s|$)/i
// The class lists of these elements describe the whole page, such as its tags.
const PAGE_TAG_NAMES = new Set(['html', 'body', 'main', 'article'])
const INGREDIENTS_CLASS_PATTERN = /ingredi|zutaten/i
const STEPS_CLASS_PATTERN = /instruction|(?<!flex-)direction|method|steps?(?![a-z])|preparation|zubereitung/i
const SERVINGS_CLASS_PATTERN = /serv(?:es|ings)|yield|portions?\b|persons?\b/i
// White space that markup does not use for indentation.
const CELL_SEPARATOR = '\v'
const HEADING_PATTERN = /^h[1-6]$/
const CONTENT_PATTERN = /[\p{L}\d]/u

const ROOT_CONTEXT = {
  depth: 0,
  shape: '',
  role: null,
  headingLevel: null,
  listItem: null,
  isBold: false,
  isLink: false,
}

function getClassNames({ name, attribs }) {
  return PAGE_TAG_NAMES.has(name) ? '' : `${attribs.class ?? ''} ${attribs.id ?? ''} ${attribs.itemprop ?? ''}`
}

function getRole(classNames, parentRole) {
  const isIngredients = INGREDIENTS_CLASS_PATTERN.test(classNames)
  if (isIngredients === STEPS_CLASS_PATTERN.test(classNames)) return isIngredients ? 'mixed' : parentRole
  return isIngredients ? 'ingredients' : 'steps'
}

function createContext(element, classNames, parent) {
  const { name } = element
  const depth = parent.depth + 1
  const isBlock = isBlockElement(element) && name !== 'br'
  return {
    depth,
    shape: isBlock ? `${name}@${depth}` : parent.shape,
    role: isBlock ? getRole(classNames, parent.role) : parent.role,
    headingLevel: HEADING_PATTERN.test(name) ? Number(name[1]) : parent.headingLevel,
    listItem: name === 'li' ? element : parent.listItem,
    listItemDepth: name === 'li' ? depth : parent.listItemDepth,
    isBold: parent.isBold || name === 'strong' || name === 'b',
    isLink: parent.isLink || name === 'a',
  }
}

// The field of a servings stepper.
const isCountField = ({ name, attribs }) =>
  name === 'input' && ['number', 'text'].includes(attribs.type) && /^\d{1,2}$/.test(attribs.value)

// Style sheets, not whitespace, separate table cells and the spans of an amount, a unit and a name.
function getSeparator({ name, next }) {
  if (name === 'td' || name === 'th') return CELL_SEPARATOR
  return name === 'span' && next?.name === 'span' ? ' ' : ''
}

/**
 * Returns the visible lines below `root`, without navigation and comments. A line has:
 * - `text`, `index`, `headingLevel`, and `isBold` and `isLink` when all of its text is;
 * - `listItem` and `listItemDepth`: the enclosing li element;
 * - `role`: 'ingredients', 'steps' or 'mixed' (both) when the class names of an enclosing element say so;
 * - `hasServingsClass`: a class name that means servings, such as an icon's, directly precedes the text;
 * - `cellTexts`: the text of each cell, when the line is a table row;
 * - `shape`: equal for lines in the same kind of block element at the same depth, such as the rows of one list;
 * - `sharedDepth`: the depth of the innermost element that also holds the previous line.
 */
export function readPageLines(root) {
  const lines = []
  const contexts = [ROOT_CONTEXT]
  let line = null
  let sharedDepth = 0
  let hasServingsClass = false

  function appendText(text) {
    const context = contexts[contexts.length - 1]
    if (line) line.text += text
    else if (text.trim()) line = { ...context, text, sharedDepth, hasServingsClass, index: lines.length }
    else return

    sharedDepth = context.depth
    if ((line.isBold || line.isLink) && CONTENT_PATTERN.test(text)) {
      line.isBold &&= context.isBold
      line.isLink &&= context.isLink
    }
  }

  function endLine() {
    if (!line) return
    line.text = collapseWhitespace(line.text)
    if (line.text) lines.push(line)
    line = null
    hasServingsClass = false
  }

  walkTree(root, {
    enter(node) {
      if (lines.length >= MAX_LINE_COUNT) return false
      if (node.type === 'text') appendText(node.data)
      if (!node.attribs || isHiddenElement(node) || SKIPPED_TAG_NAMES.has(node.name)) return false

      const classNames = getClassNames(node)
      if (SKIPPED_CLASS_PATTERN.test(classNames)) return false
      if (isBlockElement(node)) endLine()
      if (!line) hasServingsClass ||= SERVINGS_CLASS_PATTERN.test(classNames)
      if (isCountField(node)) appendText(` ${node.attribs.value} `)
      contexts.push(createContext(node, classNames, contexts[contexts.length - 1]))
    },
    exit(node) {
      if (line && node.name === 'tr')
        line.cellTexts = line.text.split(CELL_SEPARATOR).slice(0, -1).map(collapseWhitespace)
      if (isBlockElement(node)) endLine()
      else if (line) line.text += getSeparator(node)
      sharedDepth = Math.min(sharedDepth, contexts.pop().depth - 1)
    },
  })
  endLine()
  return lines
}
