const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** Returns the 32-bit FNV-1a hash of the text of a recipe. Stored ids contain it, so it must not change. */
function hashContent({ title, ingredientLines, stepLines }) {
  const text = [title, ...[...ingredientLines, ...stepLines].map(line => line.text)].join('\n')
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  return (hash >>> 0).toString(16)
}

/**
 * Returns `fields => id` for one archive. The id derives from the other app's, so that a second import finds the
 * recipe again. Where that is missing, or an earlier entry used it for different content, the content completes it.
 */
export function createRecipeIdGenerator() {
  const hashesById = new Map()
  return function getRecipeId(fields) {
    const id = `${fields.appName}:${fields.sourceId}`
    const hash = hashContent(fields)
    if (!hashesById.has(id)) hashesById.set(id, hash)
    return fields.sourceId && hashesById.get(id) === hash ? id : `${id}:${hash}`
  }
}
