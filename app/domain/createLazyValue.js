/** Returns a getter that calls `createValue` on first use and keeps the result. It keeps work out of the start-up. */
export function createLazyValue(createValue) {
  let value
  return () => (value ??= createValue())
}
