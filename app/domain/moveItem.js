/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. An index out of range changes nothing. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items]
  if (toIndex >= 0 && toIndex < items.length) movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1))
  return movedItems
}
