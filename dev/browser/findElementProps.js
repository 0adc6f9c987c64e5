/** Returns the props of the nearest React element above the DOM `element` that sets `propName`, or null. */
export function findElementProps(element, propName) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'))
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.[propName]) return fiber.memoizedProps
  }
  return null
}
