/** Returns a copy of `items` without `item` when it is present, and with `item` appended when it is not. */
export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item]
