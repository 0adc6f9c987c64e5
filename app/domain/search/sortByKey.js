/** Returns a copy of `items` in ascending order of `getKey(item)`, a number or a string. Equal items keep their order. */
export function sortByKey(items, getKey) {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ item }) => item)
}
