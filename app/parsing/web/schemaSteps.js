import { getPlainLines } from './plainText'
import { isObject } from './schemaGraph'

const MAX_SECTION_DEPTH = 5

/** Returns one line per step of the schema.org `recipeNode`. */
export function readStepLines(recipeNode, graph) {
  // References can form a cycle, or name one node many times.
  const visitedNodes = new Set()

  function readValue(value, depth) {
    if (typeof value === 'string') return getPlainLines(value)
    if (!isObject(value) || visitedNodes.has(value) || depth > MAX_SECTION_DEPTH) return []

    visitedNodes.add(value)
    for (const propertyName of ['itemListElement', 'text', 'item', 'description', 'name']) {
      const lines = readProperty(value, propertyName, depth + 1)
      if (lines.length > 0) return lines
    }
    return []
  }

  const readProperty = (node, propertyName, depth) =>
    graph.getValues(node, propertyName).flatMap(value => readValue(value, depth))

  return readProperty(recipeNode, 'recipeInstructions', 0)
}
