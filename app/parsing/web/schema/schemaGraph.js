export const isObject = value => typeof value === 'object' && value !== null

/** Returns whether the schema.org `node` has the type `typeName`, given in lowercase, under any prefix or context. */
export function hasType(node, typeName) {
  const types = [node['@type'] ?? node.type].flat()
  return types.some(type => typeof type === 'string' && type.toLowerCase().split(/[/:#]/).pop() === typeName)
}

const isReference = node => '@id' in node && Object.keys(node).every(key => key === '@id' || key === '@type')

function findKey(node, propertyName) {
  const lowercaseName = propertyName.toLowerCase()
  return Object.keys(node).find(key => key.toLowerCase() === lowercaseName)
}

/** Returns every object in `documents`, in document order. A microdata item can be the value of several properties. */
function listNodes(documents) {
  const nodes = new Set()
  const pendingValues = [documents]
  while (pendingValues.length > 0) {
    const value = pendingValues.pop()
    if (nodes.has(value)) continue
    if (!Array.isArray(value)) nodes.add(value)
    for (const child of Object.values(value).reverse()) if (isObject(child)) pendingValues.push(child)
  }
  return [...nodes]
}

/**
 * Indexes schema.org `documents`. Returns their Recipe nodes at any depth, in document order, and
 * `getValues(node, propertyName)`, which returns a property as an array with its `@id` references resolved.
 */
export function createSchemaGraph(documents) {
  const nodes = listNodes(documents)
  const nodeById = new Map(nodes.filter(node => node['@id'] && !isReference(node)).map(node => [node['@id'], node]))
  const resolveReference = value => (isObject(value) && isReference(value) && nodeById.get(value['@id'])) || value

  function getValues(node, propertyName) {
    const values = [node[propertyName] ?? node[findKey(node, propertyName)]].flat(3).map(resolveReference)
    // A node that is referenced many times is read once, which keeps the output no larger than the page.
    const seenNodes = new Set()
    return values.filter(value =>
      isObject(value) ? !seenNodes.has(value) && seenNodes.add(value) : value || value === 0,
    )
  }
  return { recipeNodes: nodes.filter(node => hasType(node, 'recipe')), getValues }
}
