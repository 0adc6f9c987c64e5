/** Returns a Map from each `getKey(item)` to its items, in their given order. Hermes lacks Map.groupBy. */
export function groupByKey(items, getKey) {
  const groups = new Map()
  items.forEach(item => {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  })
  return groups
}
